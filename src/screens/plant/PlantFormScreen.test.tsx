import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { createCareNote, createCheck, createPlant } from "@test/factories";
import { createFakePlatform } from "@test/fakes/fakePlatform";
import {
  createPhone,
  enterText,
  pressControl,
  renderApp,
  type PhoneFixture,
} from "@test/renderApp";

async function openNewPlantForm(phone: PhoneFixture) {
  await renderApp(phone);
  await pressControl("Add plant");
  return phone;
}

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

/** Returns a phone that calls `onGardenRead`, and waits for it, before each garden query. */
async function createPhoneWithGardenHook(onGardenRead: () => Promise<void>) {
  const connection = await createFakePlatform().openConnection();
  return createPhone({
    openConnection: async () => ({
      ...connection,
      executeStatement: async (sql, parameters) => {
        if (sql.includes("latest_check")) await onGardenRead();
        return connection.executeStatement(sql, parameters);
      },
    }),
  });
}

test("a saved plant appears in the garden with its text cleaned", async () => {
  await openNewPlantForm(await createPhone());
  await enterText("Name", "  Thai\nbasil ");
  await pressControl("Save");

  expect(
    await screen.findByRole("button", { name: /^Thai basil, Not checked yet/ }),
  ).toBeOnTheScreen();
});

test("a double tap on Save creates one plant", async () => {
  const { services } = await openNewPlantForm(await createPhone());
  await enterText("Name", "Basil");
  const saveButton = await screen.findByRole("button", { name: "Save" });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await screen.findByText("1 plant");

  expect(await services.plants.listGardenPlants()).toHaveLength(1);
});

test("Save closes the form without waiting for the garden's refetch", async () => {
  const onGardenRead = jest.fn(async () => {});
  await openBasilForm(await createPhoneWithGardenHook(onGardenRead));
  onGardenRead.mockReturnValue(new Promise(() => {}));
  await enterText("Name", "Thai basil");
  await pressControl("Save");

  expect(await screen.findByRole("button", { name: "Start check" })).toBeOnTheScreen();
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

test("a missing name is reported beside its field", async () => {
  await openNewPlantForm(await createPhone());
  await pressControl("Save");

  expect(await screen.findByRole("alert")).toHaveTextContent("Give your plant a name.");
});

test("an error is announced to screen readers", async () => {
  const announceSpy = jest.spyOn(AccessibilityInfo, "announceForAccessibility").mockClear();
  await openNewPlantForm(await createPhone());
  await pressControl("Save");

  await waitFor(() => expect(announceSpy).toHaveBeenCalledWith("Give your plant a name."));
});

test("the counter counts a run of spaces as the one space that is saved", async () => {
  await openNewPlantForm(await createPhone());
  await enterText("Name", "Thai    basil");

  expect(await screen.findByLabelText("10 of 60 characters")).toBeOnTheScreen();
});

test("a failed save keeps the form and says so", async () => {
  const { platform } = await openNewPlantForm(await createPhone());
  await (await platform.openConnection()).executeScript("PRAGMA query_only = ON");
  await enterText("Name", "Basil");
  await pressControl("Save");

  expect(await screen.findByText(/^Couldn't save the plant/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Basil");
});

test("a suggestion fills in a location that is already in use", async () => {
  const phone = await createPhone();
  await createPlant(phone.services, { locationLabel: "Greenhouse" });
  await openNewPlantForm(phone);
  await pressControl("Greenhouse", "radio");

  await waitFor(() =>
    expect(screen.getByLabelText("Where it grows")).toHaveDisplayValue("Greenhouse"),
  );
});

test("closing with unsaved edits asks first and can be cancelled", async () => {
  await openNewPlantForm(await createPhone());
  await enterText("Name", "Basil");
  await pressControl("Close");
  await pressControl("Keep editing");

  expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Basil");
});

test("an edited name shows on the plant's screen", async () => {
  await openBasilForm(await createPhone());
  await enterText("Name", "Holy basil");
  await pressControl("Save");

  expect(await screen.findByRole("heading", { name: "Holy basil" })).toBeOnTheScreen();
});

test("the delete confirmation counts the checks and notes", async () => {
  await openBasilForm(await createPhone());
  await pressControl("Delete plant");

  expect(await screen.findByText(/^Its 2 checks and 1 care note go with it/)).toBeOnTheScreen();
});

test("the delete confirmation says where the plant grows", async () => {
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
