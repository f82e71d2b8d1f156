import { act, fireEvent, screen } from "@testing-library/react-native";

import { Severity } from "@/domain/severity";
import type { FindLocation } from "@/services/platform/location";
import { createPressGuard } from "@/services/pressGuard";
import { findHeading, selectSeverity } from "@test/checkSteps";
import { createCheck, createPlant } from "@test/factories";
import { pressControl, renderApp } from "@test/renderApp";
import { createPhoneWithBed, findVisit, saveHealthyPlant, startRound } from "@test/roundSteps";
import { createTestClock } from "@test/sync/testClock";

const { Treat } = Severity;

test("a selected location label has a round of its own plants, due or not", async () => {
  const phone = await createPhoneWithBed();
  await createPlant(phone.services, { name: "Basil", locationLabel: "Allotment" });
  await createCheck(phone.services, phone.basilId);
  await renderApp(phone);
  await pressControl("Bed 1", "radio");

  await pressControl(/^Start round/);

  expect(await findVisit("Basil", "1 of 3")).toBeOnTheScreen();
});

test("a round of the plants without a location label is not named after due plants", async () => {
  const phone = await createPhoneWithBed();
  await createCheck(phone.services, await createPlant(phone.services, { name: "Fig" }));
  await createCheck(phone.services, await createPlant(phone.services, { name: "Mint" }));
  await renderApp(phone);
  await pressControl("Sort plants");
  await pressControl("Place", "radio");
  await pressControl("Check all in No place");

  await pressControl("All three look healthy");
  await pressControl("Leave round");

  expect(await screen.findByText("Your round")).toBeOnTheScreen();
});

describe("the end of a round", () => {
  async function finishRound() {
    const phone = await createPhoneWithBed();
    await createCheck(phone.services, phone.kaleId, { leaves: [Treat, 0, 0], checkedAt: 1000 });
    await startRound(phone);
    await pressControl("Skip");
    await findVisit("Kale", "2 of 3");
    await saveHealthyPlant();
    await saveHealthyPlant();
    await findHeading("Your round is done");
  }

  test("has the counts and what changed", async () => {
    await finishRound();

    expect(screen.getByText("2 plants checked, 1 skipped")).toBeOnTheScreen();
    expect(await screen.findByLabelText("Kale (Bed 1), Healthy, Was Treat")).toBeOnTheScreen();
  });

  test("leads back to the skipped plants", async () => {
    await finishRound();

    await pressControl("Check 1 skipped plant");

    expect(await findVisit("Basil", "3 of 3")).toBeOnTheScreen();
  });

  test("leaves nothing to resume after Done", async () => {
    await finishRound();

    await pressControl("Done");

    // Only the skipped plant is still unchecked, and this button gives way to a resumable round.
    expect(await screen.findByRole("button", { name: /^Start check of Basil/ })).toBeOnTheScreen();
  });
});

test("Skip asks before it discards a rating", async () => {
  const phone = await createPhoneWithBed();
  await startRound(phone);
  await pressControl("No photos");
  await selectSeverity("Treat");

  await pressControl("Skip");
  await pressControl("Discard check");

  await findVisit("Kale", "2 of 3");
  expect(await phone.services.drafts.listDrafts()).toEqual([]);
});

describe("a second tap before the next plant appears", () => {
  async function pressTwice(name: string) {
    const button = await screen.findByRole("button", { name });
    await act(async () => [button, button].forEach((target) => fireEvent.press(target)));
  }

  test("skips one plant", async () => {
    await startRound(await createPhoneWithBed());

    await pressTwice("Skip");

    expect(await findVisit("Kale", "2 of 3")).toBeOnTheScreen();
  });

  test("saves one check", async () => {
    const phone = await createPhoneWithBed();
    await startRound(phone);
    await pressControl("All three look healthy");

    await pressTwice("Save and next");

    await findVisit("Kale", "2 of 3");
    expect(await phone.services.checks.listAllChecks()).toHaveLength(1);
  });
});

test("the next plant takes no press during its transition", async () => {
  const clock = createTestClock();
  await startRound(await createPhoneWithBed({ pressGuard: createPressGuard(clock) }));
  await findVisit("Basil", "1 of 3");
  act(() => clock.advance(1000));

  await pressControl("Skip");
  await findVisit("Kale", "2 of 3");
  act(() => clock.advance(200));

  expect(screen.getByTestId("pressBlocker")).toBeOnTheScreen();
});

describe("the location", () => {
  test("is where the plant was rated, not where the previous one was saved", async () => {
    let lat = 50;
    const findLocation: FindLocation = async () => ({
      type: "found",
      coordinates: { lat, lon: 10 },
      accuracyMeters: 4,
    });
    const phone = await createPhoneWithBed({ findLocation });
    await startRound(phone);
    await findVisit("Basil", "1 of 3");

    lat = 51;
    await saveHealthyPlant();

    await findVisit("Kale", "2 of 3");
    expect(await phone.services.checks.listAllChecks()).toMatchObject([{ lat: 51 }]);
  });

  test("is watched only while the round is in the foreground", async () => {
    const events: string[] = [];
    const watchLocation = () => {
      events.push("start");
      return () => void events.push("stop");
    };
    const phone = await createPhoneWithBed({ watchLocation });
    await startRound(phone);
    await saveHealthyPlant();
    await findVisit("Kale", "2 of 3");

    await act(async () => phone.platform.isInForeground.setValue(false));

    expect(events).toEqual(["start", "stop"]);
  });
});
