import fc from "fast-check";

import { CENTER_CELL, createGroup, getOffsetCell } from "@test/regionFactories";

import { getCellCenter, getCellGrid, getQueryBounds, getQueryPrefix } from "./cells";
import { calculateMapLayout, findTappedCell, type MapContent } from "./mapLayout";
import { calculateMapScale, createNearProjection, fitProjection } from "./mapProjection";
import { selectInitialZoom } from "./mapZoom";
import { areOverlapping, getRectangleCenter, isInsideCanvas } from "./rectangles";
import { assessWeek } from "./regionAlert";
import type { WeeklyCounts } from "./regionWeeks";
import { listRegions } from "./regions";
import { Severity } from "./severity";
import type { Town } from "./towns";

const SIZE = { width: 358, height: 310 };
const FONT_SIZE = 12;
const NEAR_PROJECTION = createNearProjection(CENTER_CELL, SIZE);

function createContent(groups: WeeklyCounts[], centerCell = CENTER_CELL): MapContent {
  const assessment = assessWeek(centerCell, groups);
  return {
    centerCell,
    queryBounds: getQueryBounds(getQueryPrefix(centerCell)),
    regions: listRegions(centerCell, groups),
    alert: assessment.type === "alert" ? assessment : null,
  };
}

function createTown(name: string, cell: string): Town {
  return { id: 1, name, division: null, country: "", population: 1, ...getCellCenter(cell) };
}

function calculateNearLayout(content: MapContent, towns: Town[] = []) {
  const projection = createNearProjection(content.centerCell, SIZE);
  return calculateMapLayout(content, projection, towns, FONT_SIZE);
}

function calculateWideLayout(content: MapContent, towns: Town[] = []) {
  return calculateMapLayout(content, fitProjection(content.queryBounds, SIZE), towns, FONT_SIZE);
}

describe("the projection", () => {
  test.each([
    ["s0000", 60],
    ["u4pru", 32.1],
    ["zzzzz", 12],
  ])("draws the cell %s 60 points high and %d wide", (cell, expectedWidth) => {
    const { width, height } = calculateNearLayout(createContent([], cell)).centerBox;

    expect(width).toBeCloseTo(expectedWidth, 1);
    expect(height).toBeCloseTo(60);
  });

  test.each([
    ["Longyearbyen", "umgjk", false],
    ["the North Pole", "zzzzz", true],
    ["the South Pole", "00000", true],
  ])("at %s (%s) reports isStretched as %s", (_name, cell, isStretched) => {
    expect(createNearProjection(cell, SIZE).isStretched).toBe(isStretched);
  });

  test("puts a cell beyond the date line beside the centre", () => {
    const { cells } = calculateNearLayout(
      createContent([createGroup("80000", [{ watch: 1 }])], "xbpbp"),
    );

    expect(cells.map(({ box }) => Math.round(box.x))).toEqual([149, 209]);
  });

  test.each([
    ["km", 5, 61],
    ["mi", 3, 59],
  ] as const)("has a scale bar in %s of %i that is %i points long", (unit, distance, length) => {
    const scale = calculateMapScale(NEAR_PROJECTION, unit);

    expect([scale.distance, Math.round(scale.length)]).toEqual([distance, length]);
  });

  test.each(["u4pru", "s0000", "xbpbp", "zzzzz", "00000"])(
    "shows the whole query of %s when zoomed out",
    (cell) => {
      expect(isInsideCanvas(calculateWideLayout(createContent([], cell)).queryBox, SIZE)).toBe(
        true,
      );
    },
  );
});

describe("the initial zoom", () => {
  const nearGroup = createGroup(CENTER_CELL, [{ healthy: 3 }]);
  const farCell = getOffsetCell({ east: -8 });

  test.each([
    ["no signals", [], "near"],
    ["signals near and far", [nearGroup, createGroup(farCell, [{ healthy: 3 }])], "near"],
    ["far signals only", [createGroup(farCell, [{ healthy: 1 }])], "wide"],
    [
      "a small group near and a counted one far",
      [createGroup(CENTER_CELL, [{ healthy: 1 }]), createGroup(farCell, [{ healthy: 3 }])],
      "wide",
    ],
    ["an alert 21 km west", [nearGroup, createGroup(farCell, [{ treat: 3 }], 3)], "wide"],
  ])("with %s", (_situation, groups, expectedZoom) => {
    expect(selectInitialZoom(createContent(groups), NEAR_PROJECTION)).toBe(expectedZoom);
  });
});

describe("town names in a dense city", () => {
  const cells = getCellGrid(CENTER_CELL, 9, 17).flat();
  const content = createContent(
    cells.map((cell, index) => createGroup(cell, [index % 7 ? { healthy: 40 } : { treat: 40 }])),
  );
  const townsArbitrary = fc.array(
    fc
      .tuple(fc.stringMatching(/^[A-Z][a-z ]{2,24}$/), fc.constantFrom(...cells))
      .map(([name, cell]) => createTown(name, cell)),
    { minLength: 30, maxLength: 60 },
  );

  test("overlap neither each other nor a mark", () => {
    fc.assert(
      fc.property(townsArbitrary, (towns) => {
        const { labels, marks } = calculateWideLayout(content, towns);
        const boxes = [...labels, ...marks].map(({ box }) => box);
        return labels.every(
          (label) => boxes.filter((box) => areOverlapping(box, label.box)).length === 1,
        );
      }),
    );
  });

  test("stay inside the map", () => {
    fc.assert(
      fc.property(townsArbitrary, (towns) =>
        calculateNearLayout(content, towns).labels.every(({ box }) => isInsideCanvas(box, SIZE)),
      ),
    );
  });

  test("never displace a Treat mark", () => {
    fc.assert(
      fc.property(townsArbitrary, (towns) => {
        const { marks } = calculateWideLayout(content, towns);
        return marks.filter(({ severity }) => severity === Severity.Treat).length === 22;
      }),
    );
  });

  test("keep the more important of two towns at one position", () => {
    const towns = [createTown("Manhattan", CENTER_CELL), createTown("Midtown", CENTER_CELL)];

    expect(calculateNearLayout(content, towns).labels.map(({ text }) => text)).toEqual([
      "Manhattan",
    ]);
  });
});

test("names displace no mark of a sparse map", () => {
  const cells = getCellGrid(CENTER_CELL, 3, 5).flat();
  const content = createContent(cells.map((cell) => createGroup(cell, [{ watch: 9 }])));

  const { marks } = calculateWideLayout(content, [createTown("Shoreham-by-Sea", CENTER_CELL)]);

  expect(marks).toHaveLength(15);
});

test("a small group gets no mark, which would tell its severity", () => {
  const { marks } = calculateNearLayout(
    createContent([createGroup(CENTER_CELL, [{ critical: 2 }])]),
  );

  expect(marks).toEqual([]);
});

test("a withheld group keeps its mark", () => {
  const regions = listRegions(CENTER_CELL, [createGroup(CENTER_CELL, [])], () => ({
    type: "withheld",
    severity: Severity.Critical,
  }));

  const { marks } = calculateNearLayout({ ...createContent([]), regions });

  expect(marks).toMatchObject([{ severity: Severity.Critical }]);
});

test.each([
  [0, CENTER_CELL],
  [35, CENTER_CELL],
  [45, undefined],
])("a tap %i points beside the only cell's centre selects %s", (offsetX, expectedCell) => {
  const { cells, centerBox } = calculateNearLayout(createContent([]));
  const { x, y } = getRectangleCenter(centerBox);

  expect(findTappedCell(cells, { x: x + offsetX, y })?.region.geohash).toBe(expectedCell);
});
