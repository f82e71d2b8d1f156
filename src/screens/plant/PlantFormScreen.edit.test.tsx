import { fireEvent, screen } from "@testing-library/react-native";

import { createCareNote, createCheck, createPlant } from "@test/factories";
import { createPhoneWithGardenHook } from "@test/gardenReads";
import { createPhoneAtCurrentTime, goOnline, openPlant } from "@test/plantSteps";
import {
  createPhone,
  enterText,
  pressControl,
  renderApp,
  type PhoneFixture,
} from "@test/renderApp";
import { pairPhone } from "@test/sync/testPhone";

/** Basil has two checks and one care note. */
async function openBasilForm(phone: PhoneFixture) {
  const plantId = await createPlant(phone.services, { name: "Basil" });
  await createCheck(phone.services, plantId);
  await createCheck(phone.services, plantId);
  await createCareNote(phone.services, plantId);
  await renderApp(phone);
  await pressControl(/^Basil/);
  await pressControl("Edit plant");
}

test("Save closes the form without waiting for the garden's refetch", async () => {
  const onGardenRead = jest.fn(async () => {});
  await openBasilForm(await createPhoneWithGardenHook(onGardenRead));
  onGardenRead.mockReturnValue(new Promise(() => {}));
  await enterText("Name", "Thai basil");
  await pressControl("Save");

  expect(await screen.findByRole("button", { name: "Start check" })).toBeOnTheScreen();
});

test("an edited name shows on the plant's screen", async () => {
  await openBasilForm(await createPhone());
  await enterText("Name", "Holy basil");
  await pressControl("Save");

  expect(await screen.findByRole("heading", { name: "Holy basil" })).toBeOnTheScreen();
});

test("declining the deletion does not refetch the garden", async () => {
  const onGardenRead = jest.fn(async () => {});
  await openBasilForm(await createPhoneWithGardenHook(onGardenRead));
  onGardenRead.mockClear();
  await pressControl("Delete plant");
  await pressControl("Cancel");
  await pressControl("Close");
  await screen.findByRole("button", { name: "Start check" });

  expect(onGardenRead).not.toHaveBeenCalled();
});

test("the delete confirmation counts the checks and notes", async () => {
  await openBasilForm(await createPhone());
  await pressControl("Delete plant");

  expect(await screen.findByText(/^Its 2 checks and 1 care note go with it/)).toBeOnTheScreen();
});

test("the delete confirmation names the location label", async () => {
  const phone = await createPhone();
  await createPlant(phone.services, { name: "Tomato", locationLabel: "Bed 1" });
  await createPlant(phone.services, { name: "Tomato", locationLabel: "Bed 2" });
  await renderApp(phone);
  await pressControl(/^Tomato, Bed 2/);
  await pressControl("Edit plant");
  await pressControl("Delete plant");

  expect(await screen.findByText("Delete Tomato (Bed 2)?")).toBeOnTheScreen();
});

test("deleting the last plant returns to the empty garden", async () => {
  await openBasilForm(await createPhone());
  await pressControl("Delete plant");
  await pressControl("Delete");

  expect(await screen.findByText("No plants yet")).toBeOnTheScreen();
});

test("Delete plant works again after another question replaced its confirmation", async () => {
  await openBasilForm(await createPhone());
  await enterText("Name", "Holy basil");
  const closeButton = screen.getByRole("button", { name: "Close" });
  await pressControl("Delete plant");
  await screen.findByText("Delete Basil?");
  fireEvent.press(closeButton);
  await pressControl("Keep editing");
  await pressControl("Delete plant");

  expect(await screen.findByText("Delete Basil?")).toBeOnTheScreen();
});

test("a plant that sync deletes during editing can be added again", async () => {
  const phone = await createPhoneAtCurrentTime();
  const plantId = await createPlant(phone);
  const secondPhone = await pairPhone(phone);
  await secondPhone.plants.deletePlant(plantId);
  await secondPhone.runSync();
  await openPlant(phone);
  await pressControl("Edit plant");
  await enterText("Name", "Holy basil");
  goOnline(phone);

  await pressControl("Add as a new plant");

  expect(await screen.findByRole("button", { name: /^Holy basil/ })).toBeOnTheScreen();
});

describe("past plants", () => {
  async function harvestBasil() {
    await openBasilForm(await createPhone());
    await pressControl("Move to past plants");
    await pressControl("Harvested", "radio");
    await screen.findByText("Harvested today");
  }

  test("a past plant is listed under its chip", async () => {
    await harvestBasil();
    await pressControl("Back");
    await screen.findByText("Ready for a new season");
    await pressControl("Past plants", "radio");

    expect(screen.getByRole("button", { name: /^Basil.*Harvested today/ })).toBeOnTheScreen();
  });

  test("Move back returns it to the garden", async () => {
    await harvestBasil();
    await pressControl("Move back");
    await pressControl("Back");

    expect(await screen.findByRole("button", { name: /^Basil.*Healthy/ })).toBeOnTheScreen();
  });

  test("moving a plant also saves the form's edits", async () => {
    await openBasilForm(await createPhone());
    await enterText("Name", "Holy basil");
    await pressControl("Move to past plants");
    await pressControl("Died", "radio");

    expect(await screen.findByRole("heading", { name: "Holy basil" })).toBeOnTheScreen();
  });

  test("the delete confirmation suggests past plants", async () => {
    await openBasilForm(await createPhone());
    await pressControl("Delete plant");

    expect(await screen.findByRole("button", { name: "Keep as a past plant" })).toBeOnTheScreen();
  });
});
