import { clampTransform, zoomAtFocus } from "./zoomTransform";

const UNZOOMED = { x: 0, y: 0, scale: 1 };

describe("zoomAtFocus", () => {
  it("keeps the point under the fingers in place", () => {
    const focus = { x: 100, y: -50 };

    expect(zoomAtFocus(UNZOOMED, 3, focus, focus)).toEqual({ x: -200, y: 100, scale: 3 });
  });

  it("follows fingers that move", () => {
    const start = { x: -100, y: 0, scale: 2 };

    expect(zoomAtFocus(start, 2, { x: 0, y: 0 }, { x: 30, y: 40 })).toEqual({
      x: -70,
      y: 40,
      scale: 2,
    });
  });

  it.each([
    [9, { x: -300, y: 0, scale: 4 }],
    [0.2, UNZOOMED],
  ])("limits a scale of %d without drifting", (scale, expectedTransform) => {
    const focus = { x: 100, y: 0 };

    expect(zoomAtFocus(UNZOOMED, scale, focus, focus)).toEqual(expectedTransform);
  });
});

describe("clampTransform", () => {
  // At a scale of 1 the photo is 400 by 300.
  const layout = { frame: { width: 400, height: 800 }, photo: { width: 1280, height: 960 } };

  it("stops where the photo's edge meets the frame's", () => {
    expect(clampTransform({ x: -5000, y: 5000, scale: 4 }, layout)).toEqual({
      x: -600,
      y: 200,
      scale: 4,
    });
  });

  it("centres the photo on an axis that it does not fill", () => {
    expect(clampTransform({ x: 150, y: 150, scale: 2 }, layout)).toEqual({
      x: 150,
      y: 0,
      scale: 2,
    });
  });
});
