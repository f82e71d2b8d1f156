import { act, screen } from "@testing-library/react-native";

import { createPressGuard } from "@/services/pressGuard";
import {
  createPhoneWithBasil,
  findHeading,
  openReview,
  selectSeverity,
  startCheck,
} from "@test/checkSteps";
import { createFakePermission, type FakePlatform } from "@test/fakes/fakePlatform";
import { pressControl } from "@test/renderApp";
import { createTestClock } from "@test/sync/testClock";

async function createGuardedPhone(overrides?: Partial<FakePlatform>) {
  const clock = createTestClock();
  const phone = await createPhoneWithBasil({ pressGuard: createPressGuard(clock), ...overrides });

  /** Returns whether a second tap, 200 ms after the press that shows `heading`, is blocked. */
  async function isSecondTapBlocked(name: string, heading: string): Promise<boolean> {
    await screen.findByRole("button", { name, disabled: false });
    act(() => clock.advance(1000));
    await pressControl(name);
    await findHeading(heading);
    act(() => clock.advance(200));
    return screen.queryByTestId("pressBlocker") !== null;
  }

  return { ...phone, isSecondTapBlocked };
}

describe("a second tap is blocked", () => {
  test("after Next", async () => {
    const phone = await createGuardedPhone();
    await startCheck(phone);
    await pressControl("No photos");
    await selectSeverity("Treat");

    expect(await phone.isSecondTapBlocked("Next", "Leaf 2 of 3")).toBe(true);
  });

  test("after Done", async () => {
    const phone = await createGuardedPhone();
    await openReview(phone);
    await pressControl("Change leaf 1, Healthy");

    expect(await phone.isSecondTapBlocked("Done", "Review check")).toBe(true);
  });

  test("after Not now", async () => {
    const locationPermission = createFakePermission("undetermined");
    const phone = await createGuardedPhone({ locationPermission });
    await startCheck(phone);

    expect(await phone.isSecondTapBlocked("Not now", "Leaf 1 of 3")).toBe(true);
  });

  test("after a retake's shutter", async () => {
    const phone = await createGuardedPhone();
    await startCheck(phone);
    await pressControl("Take photo");
    await pressControl("Retake");

    expect(await phone.isSecondTapBlocked("Take photo", "How does it look?")).toBe(true);
  });
});
