import { screen } from "@testing-library/react-native";
import { subDays } from "date-fns/subDays";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { Severity } from "@/domain/severity";
import type { NewCheck } from "@/services/database/checkRepository";
import { createCheck, createPlant } from "@test/factories";
import { createPhone, enterText, pressControl, renderApp } from "@test/renderApp";

const { Healthy, Watch, Treat } = Severity;

/** Opens today's Treat check. Yesterday's check rated every leaf Watch. */
async function openCheck(overrides: Partial<NewCheck> = {}) {
  const phone = await createPhone();
  const plantId = await createPlant(phone.services);
  await createCheck(phone.services, plantId, {
    leaves: [Watch, Watch, Watch],
    checkedAt: subDays(Date.now(), 1).getTime(),
  });
  await createCheck(phone.services, plantId, { leaves: [Healthy, Treat, Watch], ...overrides });
  await renderApp(phone);
  await pressControl(/^Basil/);
  await pressControl(/^Today, .*Treat/);
  await screen.findByText("Field note");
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

test("an edited note shows on the check", async () => {
  await openCheck({ note: "Spots" });
  await pressControl("Edit note");
  await enterText("Field note", "Spots, spreading");
  await pressControl("Save");

  expect(await screen.findByText("Spots, spreading")).toBeOnTheScreen();
});

test("a deleted check leaves the journal", async () => {
  await openCheck();
  await pressControl("Delete check");
  await pressControl("Delete");

  expect(await screen.findByText("First check")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Today, / })).not.toBeOnTheScreen();
});

test("a leaf is set beside the same leaf of the previous check", async () => {
  await openCheck();
  await pressControl("Leaf 2", "radio");

  expect(screen.getByLabelText("Previous, yesterday, leaf 2, Watch")).toBeOnTheScreen();
  expect(screen.getByLabelText("This check, today, leaf 2, Treat")).toBeOnTheScreen();
});

describe("photo viewer", () => {
  beforeEach(async () => {
    await openCheck({ photos: [{ leafIndex: 2, path: "leaf-2.jpg" }] });
    await pressControl("View leaf 2, Treat");
  });

  test("opens on the selected leaf", () => {
    expect(screen.getByLabelText("Photo of leaf 2")).toBeOnTheScreen();
  });

  test("a leaf without a photo says so", async () => {
    await pressControl("Next leaf");

    expect(screen.getByText("No photo of this leaf on this phone")).toBeOnTheScreen();
  });

  test("a swipe to the right shows the previous leaf", async () => {
    fireGestureHandler(getByGestureTestId("photoSwipe"), [{ translationX: 300 }]);

    expect(await screen.findByText("Leaf 1 of 3")).toBeOnTheScreen();
  });

  test("a pinch zooms no further than four times", async () => {
    fireGestureHandler(getByGestureTestId("photoPinch"), [{ scale: 9 }]);

    expect(await screen.findByText("4×")).toBeOnTheScreen();
  });

  test("turning the page resets the zoom", async () => {
    await pressControl("Zoom in");
    await screen.findByText("2×");
    await pressControl("Previous leaf");

    expect(screen.getByText("1×")).toBeOnTheScreen();
  });
});
