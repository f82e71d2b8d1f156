import { readFileSync } from "node:fs";

import { formatTownDivision } from "@/domain/towns";
import { openNodeConnection } from "@test/fakes/nodeConnection";
import { openTestTownConnection } from "@test/fakes/testTowns";

import { createTownLookup } from "./townLookup";
import { TOWN_DATABASE_PATH } from "../../../scripts/paths";
import { buildTownDatabase } from "../../../scripts/towns/buildTownDatabase";

/** The table that `npm ci` generates. */
const towns = createTownLookup(async () => openNodeConnection(readFileSync(TOWN_DATABASE_PATH)));

function createLookupWithTown(lat: number, lon: number) {
  const town = { id: 1, name: "Test", division: null, country: "Test", population: 1, lat, lon };
  return createTownLookup(async () => openNodeConnection(buildTownDatabase([town])));
}

async function searchLabels(text: string): Promise<string[]> {
  return (await towns.search(text)).map((town) => `${town.name}, ${formatTownDivision(town)}`);
}

describe("findNearest", () => {
  it("prefers the nearest town to a larger one", async () => {
    expect(await towns.findNearest({ lat: 51.82, lon: -1.29 })).toMatchObject({
      name: "Kidlington",
      division: "England",
      country: "United Kingdom",
    });
  });

  it.each([
    { distance: "24 km north", lat: 60.216, lon: 10, expectedName: "Test" },
    { distance: "26 km north", lat: 60.234, lon: 10, expectedName: undefined },
    { distance: "24 km east", lat: 60, lon: 10.432, expectedName: "Test" },
    { distance: "26 km east", lat: 60, lon: 10.468, expectedName: undefined },
  ])("returns $expectedName at $distance", async ({ lat, lon, expectedName }) => {
    const town = await createLookupWithTown(60, 10).findNearest({ lat, lon });

    expect(town?.name).toBe(expectedName);
  });

  it("finds a town across the date line", async () => {
    const town = await createLookupWithTown(-16.8, -179.95).findNearest({ lat: -16.8, lon: 179.9 });

    expect(town?.name).toBe("Test");
  });

  it("returns null at a pole", async () => {
    expect(await towns.findNearest({ lat: 90, lon: 0 })).toBeNull();
  });
});

describe("listInBounds", () => {
  it("lists the largest towns first, up to the limit", async () => {
    const list = await towns.listInBounds({ south: 51.7, west: -1.4, north: 51.85, east: -1.2 }, 2);

    expect(list.map(({ name }) => name)).toEqual(["Oxford", "Cowley"]);
  });

  it.each([
    { west: 178, east: -174 },
    { west: 178, east: 186 },
    { west: -182, east: -174 },
  ])("crosses the date line from $west to $east", async ({ west, east }) => {
    const list = await towns.listInBounds({ south: -22, west, north: -13, east }, 3);

    expect(list.map(({ name }) => name)).toEqual(["Suva", "Labasa", "Nuku‘alofa"]);
  });

  it("accepts bounds that pass a pole and span every longitude", async () => {
    const list = await towns.listInBounds({ south: 78, west: -200, north: 95, east: 200 }, 5);

    expect(list.map(({ name }) => name)).toEqual(["Longyearbyen"]);
  });
});

describe("search", () => {
  it.each([
    ["st. louis", "St. Louis, Missouri, United States"],
    ["Saint Louis", "St. Louis, Missouri, United States"],
    ["  PARIS ", "Paris, Île-de-France, France"],
    ["Paris, Texas", "Paris, Texas, United States"],
    ["paris tx", "Paris, Texas, United States"],
    ["London, ON", "London, Ontario, Canada"],
    ["Perth, UK", "Perth, Scotland, United Kingdom"],
    ["Billings, MT 59101", "Billings, Montana, United States"],
    ["Kidlington, Oxfordshire", "Kidlington, England, United Kingdom"],
    ["sao paulo", "São Paulo, São Paulo, Brazil"],
    ["Koeln", "Köln, North Rhine-Westphalia, Germany"],
    ["München, Deutschland", "Munich, Bavaria, Germany"],
    ["st johns", "St. John's, Newfoundland and Labrador, Canada"],
    ["la fayette", "Lafayette, Louisiana, United States"],
    ["Washington DC", "Washington, D.C., District of Columbia, United States"],
    ["new yo", "New York City, New York, United States"],
    ["Singapore", "Singapore, Singapore"],
  ])("finds %j first as %s", async (text, expectedLabel) => {
    expect((await searchLabels(text))[0]).toBe(expectedLabel);
  });

  it("lists a whole name before larger towns that begin with it", async () => {
    expect((await towns.search("Bern")).slice(0, 3).map(({ name }) => name)).toEqual([
      "Bern",
      "New Bern",
      "São Bernardo do Campo",
    ]);
  });

  it("reads a last word both as part of the name and as a division", async () => {
    expect(await searchLabels("franklin pa")).toEqual(
      expect.arrayContaining([
        "Franklin Park, Illinois, United States",
        "Franklin, Pennsylvania, United States",
      ]),
    );
  });

  it("returns at most 20 towns", async () => {
    expect(await towns.search("san")).toHaveLength(20);
  });

  it.each(["", " , ", "80202", "51.8, -1.3", "%", "_", "🌱", "q".repeat(100_000)])(
    "finds nothing for text %#",
    async (text) => {
      expect(await towns.search(text)).toEqual([]);
    },
  );
});

describe("the connection", () => {
  it("opens once, on first use", async () => {
    const openConnection = jest.fn(openTestTownConnection);
    const lookup = createTownLookup(openConnection);
    expect(openConnection).not.toHaveBeenCalled();

    await Promise.all([lookup.search("Bern"), lookup.search("Denver")]);

    expect(openConnection).toHaveBeenCalledTimes(1);
  });

  it("opens again after a failure", async () => {
    const openConnection = jest.fn(openTestTownConnection);
    const lookup = createTownLookup(openConnection.mockRejectedValueOnce(new Error("No space")));
    await expect(lookup.search("Bern")).rejects.toThrow("No space");

    expect(await lookup.search("Bern")).toHaveLength(1);
  });
});
