import { screen } from "@testing-library/react-native";

import { findHeading } from "@test/checkSteps";
import { createPlant } from "@test/factories";
import { createPhone, pressControl, renderApp } from "@test/renderApp";

async function openTomatoOfBed2() {
  const phone = await createPhone();
  await createPlant(phone.services, { name: "Tomato", locationLabel: "Bed 1" });
  await createPlant(phone.services, { name: "Tomato", locationLabel: "Bed 2" });
  await renderApp(phone);
  await pressControl(/^Tomato.*Bed 2/);
  return phone;
}

describe("with two plants named Tomato, where it grows is shown", () => {
  test("on the camera", async () => {
    await openTomatoOfBed2();

    await pressControl("Start check");

    expect(await screen.findByLabelText("Tomato (Bed 2)")).toBeOnTheScreen();
  });

  test("on the review", async () => {
    await openTomatoOfBed2();
    await pressControl("Start check");

    await pressControl("All three look healthy");

    await findHeading("Review check");
    expect(screen.getByLabelText("Tomato (Bed 2)")).toBeOnTheScreen();
  });

  test("on an unfinished check", async () => {
    const phone = await openTomatoOfBed2();
    await pressControl("Start check");
    await pressControl("All three look healthy");
    screen.unmount();

    await renderApp(phone);

    expect(await screen.findByText("Unfinished check of Tomato (Bed 2)")).toBeOnTheScreen();
  });

  test("in the delete dialog", async () => {
    await openTomatoOfBed2();
    await pressControl("Edit plant");

    await pressControl("Delete plant");

    expect(await screen.findByText("Delete Tomato (Bed 2)?")).toBeOnTheScreen();
  });
});
