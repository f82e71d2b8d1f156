import { setImmediate as flushPromises } from "node:timers/promises";

import { respondWith } from "@test/sync/testNetwork";
import { createTestPhone, type TestPhone } from "@test/sync/testPhone";

let phone: TestPhone;
const onChange = jest.fn();
const onStatusChange = jest.fn();

beforeEach(async () => {
  jest.clearAllMocks();
  phone = await createTestPhone();
});

async function subscribe() {
  const unsubscribe = phone.api.subscribeToRegions(["u4pr"], { onChange, onStatusChange });
  await flushPromises();
  return unsubscribe;
}

function receiveMessage(type: string) {
  phone.platform.sockets.at(-1)?.onMessage(JSON.stringify({ type }));
}

async function receiveClosure(code = 1006, reason = "") {
  phone.platform.sockets.at(-1)?.onClose({ code, reason });
  await flushPromises();
}

async function advanceClock(durationMs: number) {
  phone.clock.advance(durationMs);
  await flushPromises();
}

function listClosedStates() {
  return phone.platform.sockets.map((socket) => socket.isClosedByApp);
}

test("the subscription requests a heartbeat", async () => {
  await subscribe();

  expect(JSON.parse(phone.platform.sockets[0]?.firstMessage ?? "")).toMatchObject({
    prefixes: ["u4pr"],
    heartbeat: true,
  });
});

test.each([
  ["subscribed", 1],
  ["regionsChanged", 1],
  ["heartbeat", 0],
])("a %s message calls onChange %i times", async (type, expectedCallCount) => {
  await subscribe();

  receiveMessage(type);

  expect(onChange).toHaveBeenCalledTimes(expectedCallCount);
});

describe("the idle timeout", () => {
  test("ends the live status 45 s after the last message", async () => {
    await subscribe();
    receiveMessage("subscribed");

    await advanceClock(45_000);

    expect(onStatusChange.mock.calls).toEqual([["live"], ["disconnected"]]);
  });

  test("restarts on a heartbeat", async () => {
    await subscribe();
    await advanceClock(44_999);

    receiveMessage("heartbeat");
    await advanceClock(44_999);

    expect(onStatusChange.mock.calls).toEqual([["live"]]);
  });

  test("replaces a socket that never connects", async () => {
    await subscribe();

    await advanceClock(45_000);
    await advanceClock(1000);

    expect(listClosedStates()).toEqual([true, false]);
  });
});

describe("a closure by the server", () => {
  test.each([
    [1013, "Too many sockets", "socketLimit"],
    [1013, "Database unavailable", "disconnected"],
    [1006, "", "disconnected"],
  ])("with %i %j gives the status %s", async (code, reason, expectedStatus) => {
    await subscribe();

    await receiveClosure(code, reason);

    expect(onStatusChange.mock.calls).toEqual([[expectedStatus]]);
  });

  test.each([
    [1013, "Too many sockets", 1],
    [1008, "Invalid token", 2],
  ])("with %i %j reconnects after %i sign-ins in all", async (code, reason, expectedCount) => {
    await subscribe();

    await receiveClosure(code, reason);
    await advanceClock(1000);

    expect(phone.platform.sockets).toHaveLength(2);
    expect(phone.network.listRoutes("POST /auth/device")).toHaveLength(expectedCount);
  });
});

test("a failed sign-in is reported", async () => {
  phone.network.intercept("POST /auth/device", respondWith(503));

  await subscribe();

  expect(phone.platform.reportedErrors).toMatchObject([{ error: { status: 503 } }]);
});

test("a failed sign-in is retried", async () => {
  phone.network.intercept("POST /auth/device", respondWith(503), 1);
  await subscribe();

  await advanceClock(1000);

  expect(phone.platform.sockets).toHaveLength(1);
});

describe("the delay before reconnecting", () => {
  beforeEach(async () => {
    await subscribe();
    await receiveClosure();
    await advanceClock(1000);
  });

  test("doubles", async () => {
    await receiveClosure();

    await advanceClock(1999);
    expect(phone.platform.sockets).toHaveLength(2);
    await advanceClock(1);
    expect(phone.platform.sockets).toHaveLength(3);
  });

  test("is reset by a message", async () => {
    receiveMessage("subscribed");

    await receiveClosure();
    await advanceClock(1000);

    expect(phone.platform.sockets).toHaveLength(3);
  });
});

describe("unsubscribing", () => {
  test("closes the socket", async () => {
    const unsubscribe = await subscribe();

    unsubscribe();

    expect(listClosedStates()).toEqual([true]);
  });

  test("cancels a pending reconnection", async () => {
    const unsubscribe = await subscribe();
    await receiveClosure();

    unsubscribe();
    await advanceClock(60_000);

    expect(phone.platform.sockets).toHaveLength(1);
  });

  test("during sign-in opens no socket", async () => {
    phone.api.subscribeToRegions(["u4pr"], { onChange })();
    await flushPromises();

    expect(phone.platform.sockets).toEqual([]);
  });
});
