import { createTestClock } from "@test/sync/testClock";

import { createPressGuard } from "./pressGuard";

test.each([
  [349, true],
  [350, false],
])("%d ms after a transition starts, isBlocking is %s", (elapsedMs, expected) => {
  const clock = createTestClock();
  const guard = createPressGuard(clock);
  guard.blockPresses();
  clock.advance(elapsedMs);

  expect(guard.isBlocking.getValue()).toBe(expected);
});

test("a second transition is blocked for its whole length", () => {
  const clock = createTestClock();
  const guard = createPressGuard(clock);
  guard.blockPresses();
  clock.advance(200);
  guard.blockPresses();
  clock.advance(349);

  expect(guard.isBlocking.getValue()).toBe(true);
});
