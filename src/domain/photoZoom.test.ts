import { calculatePageStep, clampOffset, clampScale } from "./photoZoom";

test.each([
  [0.4, 1],
  [2.5, 2.5],
  [9, 4],
])("clampScale turns %d into %d", (scale, expected) => {
  expect(clampScale(scale)).toBe(expected);
});

test.each([
  { offset: 50, scale: 1, expected: 0 },
  { offset: 50, scale: 2, expected: 50 },
  { offset: -900, scale: 2, expected: -200 },
])("clampOffset turns $offset into $expected at scale $scale", ({ offset, scale, expected }) => {
  expect(clampOffset(offset, 400, scale)).toBe(expected);
});

test.each([
  { gesture: "a long drag to the left", translation: -150, velocity: 0, expected: 1 },
  { gesture: "a fast flick to the right", translation: 30, velocity: 900, expected: -1 },
  { gesture: "a short, slow drag", translation: -40, velocity: -50, expected: 0 },
])("$gesture moves by $expected pages", ({ translation, velocity, expected }) => {
  expect(calculatePageStep(translation, velocity, 400)).toBe(expected);
});
