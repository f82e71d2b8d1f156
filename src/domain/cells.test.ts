import fc from "fast-check";

import { getCellGrid, getCenterCell, getNeighborPrefixes } from "./cells";
import { encodeGeohash, getRegionGeohash } from "./geohash";

test("a query names the precision-4 cell and its eight neighbours", () => {
  expect(getNeighborPrefixes("u4pru").join(" ")).toBe(
    "u4r0 u4r2 u4r8 u4pp u4pr u4px u4pn u4pq u4pw",
  );
});

test("a query for a three-character area names that prefix alone", () => {
  expect(getNeighborPrefixes("u4p")).toEqual(["u4p"]);
});

test("the grid crosses the equator and the prime meridian", () => {
  expect(getCellGrid("s0000", 3, 3)).toEqual([
    ["ebpbr", "s0002", "s0003"],
    ["ebpbp", "s0000", "s0001"],
    ["7zzzz", "kpbpb", "kpbpc"],
  ]);
});

test("the grid crosses the antimeridian in both directions", () => {
  expect(getCellGrid("xbpbp", 1, 3)).toEqual([["xbpbn", "xbpbp", "80000"]]);
  expect(getCellGrid("80000", 1, 3)).toEqual([["xbpbp", "80000", "80001"]]);
});

test("the grid has no cells beyond a pole", () => {
  expect(getCellGrid("zzzzz", 3, 1)).toEqual([["zzzzz"], ["zzzzx"]]);
  expect(getCellGrid("00000", 3, 1)).toEqual([["00002"], ["00000"]]);
});

test("a query at a pole repeats no prefix", () => {
  expect(getNeighborPrefixes("zzzzz").join(" ")).toBe("zzzx zzzz bpbp zzzw zzzy bpbn");
});

test("the query covers every cell of the map, anywhere and for any prefix length", () => {
  const lat = fc.double({ min: -90, max: 90, noNaN: true });
  const lon = fc.double({ min: -180, max: 180, noNaN: true });
  fc.assert(
    fc.property(fc.record({ lat, lon }), fc.integer({ min: 3, max: 5 }), (coordinates, length) => {
      const geohash = getRegionGeohash(encodeGeohash(coordinates)).slice(0, length);
      const prefixes = getNeighborPrefixes(geohash);
      return getCellGrid(getCenterCell(geohash), 5, 7)
        .flat()
        .every((cell) => prefixes.some((prefix) => cell.startsWith(prefix)));
    }),
  );
});
