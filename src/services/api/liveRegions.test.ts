import { setImmediate as flushPromises } from "node:timers/promises";

import { createTestPhone, type TestPhone } from "@test/sync/testPhone";

let sockets: FakeSocket[];
let phone: TestPhone;

class FakeSocket {
  close = jest.fn();
  send = jest.fn();
  onopen = () => {};
  onclose = (_event: { code: number }) => {};
  onmessage = () => {};

  constructor() {
    sockets.push(this);
  }
}

beforeEach(async () => {
  sockets = [];
  Object.assign(globalThis, { WebSocket: FakeSocket });
  phone = await createTestPhone();
});

async function subscribe() {
  const unsubscribe = phone.api.subscribeToRegions(["u4pr"], { onChange: () => {} });
  await flushPromises();
  return unsubscribe;
}

async function dropSocketAndWait(durationMs: number) {
  sockets.at(-1)?.onclose({ code: 1006 });
  await flushPromises();
  phone.clock.advance(durationMs);
  await flushPromises();
}

test("the delay before reconnecting doubles", async () => {
  await subscribe();

  await dropSocketAndWait(1000);
  expect(sockets).toHaveLength(2);
  await dropSocketAndWait(1999);
  expect(sockets).toHaveLength(2);
  await dropSocketAndWait(1);
  expect(sockets).toHaveLength(3);
});

test("a message resets the delay", async () => {
  await subscribe();
  await dropSocketAndWait(1000);

  sockets[1]?.onmessage();
  await dropSocketAndWait(1000);

  expect(sockets).toHaveLength(3);
});

test("unsubscribing closes the socket and opens no other", async () => {
  (await subscribe())();
  await dropSocketAndWait(60_000);

  expect(sockets).toHaveLength(1);
  expect(sockets[0]?.close).toHaveBeenCalled();
});

test("unsubscribing during sign-in opens no socket", async () => {
  phone.api.subscribeToRegions(["u4pr"], { onChange: () => {} })();
  await flushPromises();

  expect(sockets).toEqual([]);
});

test("a socket that opens after unsubscribing is closed without a subscription", async () => {
  (await subscribe())();

  sockets[0]?.onopen();

  expect(sockets[0]?.close).toHaveBeenCalledTimes(2);
  expect(sockets[0]?.send).not.toHaveBeenCalled();
});
