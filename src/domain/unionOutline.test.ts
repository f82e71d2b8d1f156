import { listUnionOutlines } from "./unionOutline";

function formatOutlines(...squares: [x: number, y: number, side: number][]) {
  const boxes = squares.map(([x, y, side]) => ({ x, y, width: side, height: side }));
  return listUnionOutlines(boxes).map((corners) =>
    corners.map(({ x, y }) => `${x},${y}`).join(" "),
  );
}

test("overlapping squares share one outline", () => {
  expect(formatOutlines([0, 0, 3], [1, 1, 3])).toEqual(["0,0 3,0 3,1 4,1 4,4 1,4 1,3 0,3"]);
});

test("a square inside another adds no corner", () => {
  expect(formatOutlines([0, 0, 3], [2, 1, 1])).toEqual(["0,0 3,0 3,3 0,3"]);
});

test("separate squares have an outline each", () => {
  expect(formatOutlines([0, 0, 1], [2, 2, 1])).toEqual(["0,0 1,0 1,1 0,1", "2,2 3,2 3,3 2,3"]);
});
