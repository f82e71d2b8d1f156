import { screen, waitFor } from "@testing-library/react-native";

import { loadSettings, saveSettings } from "@/services/settings";
import { createPhoneWithBasil, openReview, photographAndRate, saveCheck } from "@test/checkSteps";
import { createFakePermission } from "@test/fakes/fakePlatform";
import { pressControl } from "@test/renderApp";
import { createCachedPhone, openSignals, rejectWrites } from "@test/signalSteps";

const OFFER = /^Help gardeners near you/;

/** Reminders have been offered already, so sharing is next. */
async function runCheck(phone: Awaited<ReturnType<typeof createPhoneWithBasil>>) {
  await saveSettings(phone.services.settings, { hasOfferedReminders: true });
  await openReview(phone);
  await saveCheck(phone);
}

describe("the offer after a check", () => {
  test("turns sharing on when it is accepted", async () => {
    await runCheck(await createPhoneWithBasil());

    await pressControl(OFFER);
    await pressControl("Start sharing");

    expect(await screen.findByText("Sharing is on for your next checks")).toBeOnTheScreen();
  });

  test("waits for the check after the one that offered reminders", async () => {
    const phone = await createPhoneWithBasil();
    await openReview(phone);
    await saveCheck(phone);
    await screen.findByText("Remind me of due plants");
    expect(screen.queryByText(OFFER)).toBeNull();

    await pressControl("Start check");
    await pressControl("All three look healthy");
    await pressControl("Save");

    expect(await screen.findByText(OFFER)).toBeOnTheScreen();
  });

  test("is not repeated, even if it was ignored", async () => {
    const phone = await createPhoneWithBasil();
    await runCheck(phone);
    await screen.findByText(OFFER);

    await pressControl("Start check");
    await photographAndRate("Healthy", "Healthy", "Healthy");
    await pressControl("Save");

    await waitFor(() =>
      expect(screen.getAllByRole("button", { name: /confidence, leaves/ })).toHaveLength(2),
    );
    expect(screen.queryByText(OFFER)).toBeNull();
  });

  test("is not used up by a check without a location", async () => {
    const phone = await createPhoneWithBasil({
      locationPermission: createFakePermission("blocked"),
    });

    await runCheck(phone);

    expect(screen.queryByText(OFFER)).toBeNull();
    expect((await loadSettings(phone.platform)).getState().hasOfferedSharing).toBe(false);
  });
});

describe("the consent sheet", () => {
  async function openConsentSheet() {
    const phone = await createCachedPhone({}, []);
    await openSignals(phone);
    await pressControl("Share anonymous signals");
    return phone;
  }

  test("leaves sharing off when it is declined", async () => {
    const phone = await openConsentSheet();

    await pressControl("Not now");

    expect((await loadSettings(phone.platform)).getState().shareSignals).toBe(false);
  });

  test("returns after the Privacy screen", async () => {
    await openConsentSheet();
    await pressControl("More about privacy");
    await screen.findByText("What the server keeps");

    await pressControl("Back");

    expect(await screen.findByText("Start sharing")).toBeOnTheScreen();
  });

  test("reports a failed write", async () => {
    rejectWrites(await openConsentSheet(), "settings");

    await pressControl("Start sharing");

    expect(await screen.findByText(/^Couldn't turn sharing on/)).toBeOnTheScreen();
  });
});
