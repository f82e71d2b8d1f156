import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { subDays } from "date-fns/subDays";

import { Severity } from "@/domain/severity";
import type { NewCheck } from "@/services/database/checkRepository";
import { createCheck, createPlant } from "@test/factories";
import type { FakePlatform } from "@test/fakes/fakePlatform";
import { createPhoneAtCurrentTime, goOnline, openPlant } from "@test/plantSteps";
import { createPhone, enterText, pressControl, renderApp } from "@test/renderApp";
import { pairPhone } from "@test/sync/testPhone";

const { Healthy, Watch, Treat } = Severity;
const SKAGEN_FIX = { coordinates: { lat: 57.64911, lon: 10.40744 }, accuracyMeters: 8 };

/** Opens today's Treat check. Yesterday's check rated every leaf Watch. */
async function openCheck(overrides: Partial<NewCheck> = {}, platform: Partial<FakePlatform> = {}) {
  const phone = await createPhone(platform);
  const plantId = await createPlant(phone.services, { locationLabel: "Balcony" });
  await createCheck(phone.services, plantId, {
    leaves: [Watch, Watch, Watch],
    checkedAt: subDays(Date.now(), 1).getTime(),
  });
  await createCheck(phone.services, plantId, { leaves: [Healthy, Treat, Watch], ...overrides });
  await renderApp(phone);
  await pressControl(/^Basil/);
  await pressControl(/, Treat, Low confidence/);
  await screen.findByText("Delete check");
}

test("a check without a location shows no geohash", async () => {
  await openCheck();

  expect(screen.getByText("No location")).toBeOnTheScreen();
  expect(screen.queryByText(/Geohash/)).not.toBeOnTheScreen();
});

test("latitude 0 and longitude 0 are shown as a location", async () => {
  await openCheck({ coordinates: { lat: 0, lon: 0 } });

  expect(screen.getByText("Geohash 7zzzzzz")).toBeOnTheScreen();
});

test("a located check names its town", async () => {
  await openCheck(SKAGEN_FIX);

  expect(await screen.findByText("Near Skagen")).toBeOnTheScreen();
});

test("the geohash names the location if the towns cannot be opened", async () => {
  const openTownConnection = jest.fn().mockRejectedValue(new Error("ENOSPC"));
  await openCheck(SKAGEN_FIX, { openTownConnection });
  await waitFor(() => expect(openTownConnection).toHaveBeenCalled());

  expect(screen.getByText("Geohash u4pruyd")).toBeOnTheScreen();
});

test("a check dated next week says that it is in the future", async () => {
  await openCheck({ checkedAt: subDays(Date.now(), -7).getTime() });

  expect(screen.getByText(/^A clock was wrong/)).toBeOnTheScreen();
});

test("a symptom opens its sheet", async () => {
  await openCheck({ symptoms: ["webbing"] });
  await pressControl("Webbing, common causes and first steps");

  expect(await screen.findByText("Spider mites")).toBeOnTheScreen();
});

test("the journal row lists the symptoms", async () => {
  await openCheck({ symptoms: ["spots", "yellowing"] });
  await pressControl("Back");

  expect(
    await screen.findByRole("button", { name: /, Spots, Yellowing, Pending$/ }),
  ).toBeOnTheScreen();
});

test("an edited note shows on the check", async () => {
  await openCheck({ note: "Spots" });
  await pressControl("Edit note");
  await enterText("Field note", "Spots, spreading");
  await pressControl("Save");

  expect(await screen.findByText("Spots, spreading")).toBeOnTheScreen();
});

test("a note being typed stays on screen when sync deletes its check", async () => {
  const phone = await createPhoneAtCurrentTime();
  const checkId = await createCheck(phone, await createPlant(phone));
  const secondPhone = await pairPhone(phone);
  await secondPhone.checks.deleteCheck(checkId);
  await secondPhone.runSync();
  await openPlant(phone);
  await pressControl(/confidence, leaves/);
  await pressControl("Add note");
  await enterText("Field note", "Aphids");

  goOnline(phone);

  expect(await screen.findByText("Deleted on another phone")).toBeOnTheScreen();
  expect(screen.getByLabelText("Field note")).toHaveDisplayValue("Aphids");
});

test("a deleted check leaves the journal", async () => {
  await openCheck();
  await pressControl("Delete check");
  await pressControl("Delete");

  await screen.findByRole("tab", { name: "Journal" });
  await waitFor(() =>
    expect(screen.getAllByRole("button", { name: /confidence/ })).toHaveLength(1),
  );
  expect(screen.queryByRole("button", { name: /^Today, / })).not.toBeOnTheScreen();
});

test("the worst leaf is selected at first", async () => {
  await openCheck();

  expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName("Leaf 2, Treat");
});

test("a leaf is set beside the same leaf of the previous check", async () => {
  await openCheck();
  await pressControl("Leaf 1, Healthy", "radio");

  expect(
    screen.getByLabelText("View leaf 1 of the previous check, yesterday, Watch"),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("View leaf 1 of this check, Healthy")).toBeOnTheScreen();
});

describe("photo viewer", () => {
  beforeEach(async () => {
    await openCheck({ photos: [{ leafIndex: 2, path: "leaf-2.jpg" }] });
    await pressControl("View leaf 2 of this check, Treat");
  });

  test("opens on the selected leaf", () => {
    expect(screen.getByLabelText("Photo of leaf 2")).toBeOnTheScreen();
  });

  test("a leaf without a photo says so", async () => {
    await pressControl("Next leaf");

    expect(screen.getByText("No photo of this leaf on this phone")).toBeOnTheScreen();
  });

  test("Zoom in doubles a loaded photo", async () => {
    const photo = screen.getByLabelText("Photo of leaf 2");
    fireEvent(photo, "layout", { nativeEvent: { layout: { width: 390, height: 700 } } });
    fireEvent(photo, "load", { nativeEvent: { source: { width: 960, height: 1280 } } });
    await pressControl("Zoom in");

    expect(await screen.findByText("2×")).toBeOnTheScreen();
  });
});
