import { act, fireEvent, screen } from "@testing-library/react-native";

import type { LocationResult } from "@/services/platform/location";
import { createDeferred } from "@test/deferred";
import { enterText, pressControl, type PhoneFixture } from "@test/renderApp";
import { createCachedPhone, openSignals } from "@test/signalSteps";

const AREA_FIELD = "Town, coordinates or geohash";

async function searchArea(phone: PhoneFixture, text: string) {
  await openSignals(phone);
  await pressControl("Choose an area");
  await enterText(AREA_FIELD, text);
}

test("a text that is a town and a geohash offers both, each with its position", async () => {
  await searchArea(await createCachedPhone(), "Denver");

  expect(await screen.findByText("Colorado, United States")).toBeOnTheScreen();
  expect(
    await screen.findByRole("button", { name: /^Geohash denve, No town nearby · .* W$/ }),
  ).toBeOnTheScreen();
});

test("the keyboard's search key chooses nothing", async () => {
  const phone = await createCachedPhone();
  await searchArea(phone, "Bern");
  await screen.findByText("Bern, Switzerland");

  fireEvent(screen.getByLabelText(AREA_FIELD), "submitEditing");

  expect((await phone.services.regionCache.getArea())?.source).toBe("device");
});

test.each([
  ["80202", /^Postcodes can't be looked up/],
  ["Atlantis", /^No town matches “Atlantis”/],
])("%s gets the message %s", async (text, expectedMessage) => {
  await searchArea(await createCachedPhone(), text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("a chosen town does not show another area's cache", async () => {
  await searchArea(await createCachedPhone(), "tromso");

  await pressControl("Tromsø, Norway");

  expect(await screen.findByText("No saved signals")).toBeOnTheScreen();
  expect(screen.queryByText("8 signals")).toBeNull();
});

test("a chosen town is remembered after a restart", async () => {
  const phone = await createCachedPhone();
  await searchArea(phone, "tromso");
  await pressControl("Tromsø, Norway");
  await screen.findByText("No saved signals");
  screen.unmount();

  await openSignals(phone);

  expect(await screen.findByText("Around Tromsø")).toBeOnTheScreen();
});

test("an earlier choice is listed as recent", async () => {
  const phone = await createCachedPhone();
  await phone.services.regionCache.saveArea({ source: "typed", geohash: "u4pru" });
  await searchArea(phone, "Bern");
  await pressControl("Bern, Bern, Switzerland");
  await pressControl("Choose an area");

  await pressControl(/^Geohash u4pru, Near Skagen/);

  expect(await screen.findByText("8 signals")).toBeOnTheScreen();
});

test("a late fix does not replace a typed area", async () => {
  const fix = createDeferred<LocationResult>();
  const phone = await createCachedPhone({ findLocation: () => fix.promise });
  await openSignals(phone);
  await screen.findByText("Finding your area");
  await pressControl("Search for a town");
  await enterText(AREA_FIELD, "u4pru");
  await pressControl(/^Geohash u4pru/);
  await screen.findByText("8 signals");

  await act(async () =>
    fix.resolve({ type: "found", coordinates: { lat: 51.5, lon: 0 }, accuracyMeters: 10 }),
  );

  expect(await phone.services.regionCache.getArea()).toEqual({ source: "typed", geohash: "u4pru" });
});
