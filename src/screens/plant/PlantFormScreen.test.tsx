import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { App } from "@/App";
import { createPlant } from "@test/factories";
import { createFakePermission } from "@test/fakes/fakePlatform";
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

describe("adding plants", () => {
  test("the form starts with the selected location label", async () => {
    const phone = await createPhone();
    await createPlant(phone.services, { locationLabel: "Bed 1" });
    await renderApp(phone);
    await pressControl("Bed 1", "radio");
    await pressControl("Add plant");

    expect(await screen.findByLabelText("Where it grows")).toHaveDisplayValue("Bed 1");
  });

  test("How many names the plants before they are saved", async () => {
    await openNewPlantForm(await createPhone());
    await enterText("Name", "Tomato");
    await enterText("How many?", "5");
    await pressControl("More plants");

    expect(await screen.findByText("Tomato 1 to Tomato 6")).toBeOnTheScreen();
  });

  test("Save adds that many plants", async () => {
    await openNewPlantForm(await createPhone());
    await enterText("Name", "Tomato");
    await enterText("How many?", "6");
    await pressControl("Save");

    expect(await screen.findByRole("button", { name: /^Tomato 6/ })).toBeOnTheScreen();
  });

  test.each([
    ["Tomato", "51", "Enter a number from 1 to 50."],
    ["x".repeat(59), "2", "With its number, this is 1 character too long."],
  ])("%s times %s is refused with: %s", async (name, count, expected) => {
    await openNewPlantForm(await createPhone());
    await enterText("Name", name);
    await enterText("How many?", count);
    await pressControl("Save");

    expect(await screen.findByRole("alert")).toHaveTextContent(expected);
  });
});

describe("the plant's photo", () => {
  async function readCoverPhoto({ services }: PhoneFixture) {
    const [path = ""] = await services.plants.listCoverPhotoPaths();
    return atob((await services.photoFiles.readBase64(path)) ?? "");
  }

  async function pickLibraryPhoto(phone: PhoneFixture) {
    await openNewPlantForm(phone);
    await enterText("Name", "Basil");
    await pressControl("Choose from your library");
    await screen.findByLabelText("Photo of the plant");
    return phone;
  }

  test("is stored compressed", async () => {
    const phone = await pickLibraryPhoto(await createPhone());
    await pressControl("Save");
    await screen.findByText("1 plant");

    expect(await readCoverPhoto(phone)).toBe("library.compressed");
  });

  test("leaves no temporary file after the form is discarded", async () => {
    const { platform } = await pickLibraryPhoto(await createPhone());
    await pressControl("Close");
    await pressControl("Discard");

    await waitFor(() => expect([...platform.temporaryUris]).toEqual([]));
  });

  test("leads to the settings if the camera is blocked", async () => {
    const openSystemSettings = jest.fn(async () => {});
    await openNewPlantForm(
      await createPhone({ cameraPermission: createFakePermission("blocked"), openSystemSettings }),
    );
    await pressControl("Take a photo");
    await pressControl("Open settings");

    await waitFor(() => expect(openSystemSettings).toHaveBeenCalled());
  });

  test("is reported if it cannot be read", async () => {
    await openNewPlantForm(
      await createPhone({ compressPhoto: () => Promise.reject(new Error("decode")) }),
    );
    await pressControl("Choose from your library");

    expect(await screen.findByText("Couldn't add the photo. Try again.")).toBeOnTheScreen();
  });

  test("returns with the typed name after the system ended the app behind the camera", async () => {
    const pickPhoto = jest.fn(() => new Promise<null>(() => {}));
    const phone = await createPhone({ photoPicker: { pickPhoto, recoverPhoto: async () => null } });
    await openNewPlantForm(phone);
    await enterText("Name", "Fig");
    await pressControl("Take a photo");
    await waitFor(() => expect(pickPhoto).toHaveBeenCalled());
    screen.unmount();
    phone.platform.photoPicker.recoverPhoto = async () => "pending";
    render(<App services={phone.platform} />);
    await screen.findByLabelText("Photo of the plant");
    await pressControl("Save");
    await screen.findByRole("button", { name: /^Fig/ });

    expect(await readCoverPhoto(phone)).toBe("pending.compressed");
  });
});
