import { createTestClock } from "@test/sync/testClock";

import type { Position, PositionSource } from "./location";
import { createLocationServices } from "./locationWatch";

function startWatch(overrides: Partial<PositionSource> = {}) {
  const clock = createTestClock();
  const listeners = new Set<(position: Position) => void>();
  const reportError = jest.fn();
  const source: PositionSource = {
    areServicesEnabled: async () => true,
    getLastKnownPosition: async () => null,
    watchPosition: async (listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    ...overrides,
  };
  const { findLocation, watchLocation } = createLocationServices(source, clock, reportError);
  return {
    clock,
    listeners,
    reportError,
    stopWatch: watchLocation(),
    emitLatitude: (latitude: number) => {
      const coords = { latitude, longitude: 10, accuracy: 12 };
      listeners.forEach((listener) => listener({ coords, timestamp: clock.getTime() }));
    },
    /** Returns the latitudes that a search has before the receiver reports again. */
    listImmediateLatitudes: async () => {
      const latitudes: number[] = [];
      void findLocation({ onFix: ({ coordinates }) => latitudes.push(coordinates.lat) });
      await new Promise(setImmediate);
      return latitudes;
    },
  };
}

test("a search has the latest watched position at once", async () => {
  const { emitLatitude, listImmediateLatitudes } = startWatch();
  emitLatitude(57);
  emitLatitude(58);

  expect(await listImmediateLatitudes()).toEqual([58]);
});

test("a watched position is not used after a minute without a newer one", async () => {
  const { clock, emitLatitude, listImmediateLatitudes } = startWatch();
  emitLatitude(57);

  clock.advance(61_000);

  expect(await listImmediateLatitudes()).toEqual([]);
});

test("a watch that is stopped before it has started turns the receiver off", async () => {
  const { listeners, stopWatch } = startWatch();

  stopWatch();
  await new Promise(setImmediate);

  expect(listeners.size).toBe(0);
});

test("a watch that cannot start is reported", async () => {
  const error = new Error("location services are off");
  const { reportError } = startWatch({ watchPosition: () => Promise.reject(error) });

  await new Promise(setImmediate);

  expect(reportError).toHaveBeenCalledWith("watchLocation", error);
});
