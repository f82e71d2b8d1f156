import { CENTER_CELL, createGroup } from "@test/regionFactories";

import { calculateWeekTrend, listWeeks, type WeeklyCounts } from "./regionWeeks";
import { formatUtcDay } from "./signal";

const FETCHED_AT = Date.parse("2027-06-20T12:00:00Z");

test("weeks are listed oldest first, by their first day", () => {
  const weeks = listWeeks(createGroup(CENTER_CELL, []), FETCHED_AT);

  expect(weeks.map(({ startTime }) => formatUtcDay(startTime))).toEqual([
    "2027-05-24",
    "2027-05-31",
    "2027-06-07",
    "2027-06-14",
  ]);
});

test("a week under 3 has no counts, although the cell's total is larger", () => {
  const weeks = listWeeks(createGroup(CENTER_CELL, [{ critical: 2 }, { healthy: 9 }]), FETCHED_AT);

  expect(weeks.at(-1)?.group).toEqual({ type: "small" });
});

describe("subtracting the weeks from the 30 days", () => {
  function listWeekTypes(group: WeeklyCounts) {
    return listWeeks(group, FETCHED_AT).map((week) => week.group.type);
  }

  test("is prevented by withholding the oldest counted week", () => {
    const group = createGroup(CENTER_CELL, [{ treat: 8 }, { healthy: 3 }, { critical: 2 }]);

    expect(listWeekTypes(group)).toEqual(["empty", "small", "withheld", "counted"]);
  });

  test("does not reveal the days before the oldest week", () => {
    const group = { ...createGroup(CENTER_CELL, [{ healthy: 3 }]), critical: 1 };

    expect(listWeekTypes(group)).toEqual(["empty", "empty", "empty", "withheld"]);
  });

  test("is allowed where the small weeks add up to 3", () => {
    const group = createGroup(CENTER_CELL, [{ treat: 8 }, { healthy: 1 }, { critical: 2 }]);

    expect(listWeekTypes(group)).toEqual(["empty", "small", "small", "counted"]);
  });
});

test.each([
  ["worse", [{ treat: 3 }, { healthy: 3 }]],
  ["better", [{ watch: 3 }, { critical: 3 }]],
  [
    "worse",
    [
      { healthy: 3, treat: 2 },
      { healthy: 4, treat: 1 },
    ],
  ],
  [
    "same",
    [
      { healthy: 7, treat: 3 },
      { healthy: 4, treat: 1 },
    ],
  ],
  ["same", [{ healthy: 30 }, { healthy: 3 }]],
  ["worse", [{ treat: 3 }, { healthy: 1 }, { healthy: 1 }, { healthy: 1 }]],
  [null, [{ critical: 2 }, { healthy: 30 }]],
  [null, [{ critical: 30 }, { healthy: 1 }, { healthy: 1 }]],
])("the trend is %s for the weeks %j", (expectedTrend, weeks) => {
  expect(calculateWeekTrend(createGroup(CENTER_CELL, weeks))).toBe(expectedTrend);
});
