import { act, screen } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";
import { subDays } from "date-fns/subDays";

import { Severity } from "@/domain/severity";
import { createCareNote, createCheck, createPlant } from "@test/factories";
import { createPhoneWithGardenHook } from "@test/gardenReads";
import {
  createPhone,
  enterText,
  pressControl,
  renderApp,
  type PhoneFixture,
} from "@test/renderApp";

const { Healthy, Critical } = Severity;

/** Rose is due; Basil is not. */
async function renderGarden(givenPhone?: PhoneFixture) {
  const phone = givenPhone ?? (await createPhone());
  const { services } = phone;
  const basilId = await createPlant(services, { name: "Basil", locationLabel: "Balcón" });
  const roseId = await createPlant(services, { name: "Rose", species: "Rosa canina" });
  await createCheck(services, basilId);
  await createCheck(services, roseId, {
    leaves: [Healthy, Healthy, Critical],
    checkedAt: subDays(Date.now(), 1).getTime(),
  });
  await renderApp(phone);
  await screen.findByText("Basil");
  return phone;
}

function getPlantNames() {
  return screen.queryAllByText(/^(Basil|Rose)$/).map((element) => element.children[0]);
}

afterEach(() => jest.restoreAllMocks());

test("an empty garden offers to add a plant", async () => {
  await renderApp(await createPhone());

  expect(await screen.findByText("No plants yet")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Add plant" })).toBeOnTheScreen();
});

test("a row announces the species, status, check date, due date and sync state", async () => {
  await renderGarden();

  expect(
    screen.getByRole("button", {
      name: "Rose, Rosa canina, Critical, Checked yesterday, Due today, Waiting to sync",
    }),
  ).toBeOnTheScreen();
});

test("a plant without a species or a location shows its latest note", async () => {
  const phone = await createPhone();
  await createCareNote(phone.services, await createPlant(phone.services), "Repotted");
  await renderApp(phone);

  expect(await screen.findByText("Repotted")).toBeOnTheScreen();
});

test("the priority order has a heading for each kind of plant", async () => {
  const phone = await createPhone();
  await createPlant(phone.services, { name: "Lemon" });
  await renderGarden(phone);

  expect(screen.getAllByRole("heading").map(({ children }) => children[0])).toEqual([
    "My garden",
    "Needs attention",
    "Not checked yet",
    "Later",
  ]);
});

test("the top card counts the unchecked plants", async () => {
  const phone = await createPhone();
  await createPlant(phone.services, { name: "Lemon" });
  await renderGarden(phone);

  expect(screen.getByLabelText("1 Not checked")).toBeOnTheScreen();
});

test("the top card tells plants of one name apart by the selected location label", async () => {
  const phone = await createPhone();
  await createPlant(phone.services, { name: "Tomato", locationLabel: "Bed 1" });
  await createPlant(phone.services, { name: "Tomato", locationLabel: "Bed 2" });
  await renderApp(phone);
  await pressControl("Bed 2", "radio");

  expect(screen.getByRole("button", { name: "Start check of Tomato (Bed 2)" })).toBeOnTheScreen();
});

test("Check all starts a round of that location label", async () => {
  const phone = await createPhone();
  await createPlant(phone.services, { name: "Fig", locationLabel: "Balcón" });
  await renderGarden(phone);
  await pressControl("Sort plants");
  await pressControl("Place", "radio");
  await pressControl("Check all in Balcón");

  expect(await screen.findByText("Plant 1 of 2")).toBeOnTheScreen();
});

test("a second plant with the same name and location label is numbered", async () => {
  const phone = await createPhone();
  await createPlant(phone.services, { name: "Tomato" });
  await createPlant(phone.services, { name: "Tomato" });
  await renderApp(phone);

  expect(await screen.findByText("Tomato #2")).toBeOnTheScreen();
});

test("the Due chip hides plants that are not due", async () => {
  await renderGarden();
  await pressControl("Due", "radio");

  expect(getPlantNames()).toEqual(["Rose"]);
});

test("a location chip hides plants that grow elsewhere", async () => {
  await renderGarden();
  await pressControl("Balcón", "radio");

  expect(getPlantNames()).toEqual(["Basil"]);
});

test("search ignores case and accents", async () => {
  await renderGarden();
  await pressControl("Search");
  await enterText("Search plants", "BALCON");

  expect(getPlantNames()).toEqual(["Basil"]);
});

test("search looks past the selected chip", async () => {
  await renderGarden();
  await pressControl("Balcón", "radio");
  await pressControl("Search");
  await enterText("Search plants", "rose");

  expect(getPlantNames()).toEqual(["Rose"]);
});

test("search shows the note that matches", async () => {
  const phone = await createPhone();
  const plantId = await createPlant(phone.services, { name: "Potato", species: "Charlotte" });
  await createCheck(phone.services, plantId, { note: "Sprayed with copper" });
  await renderGarden(phone);
  await pressControl("Search");
  await enterText("Search plants", "copper");

  expect(
    await screen.findByRole("button", { name: /^Potato.*Note: Sprayed with copper$/ }),
  ).toBeOnTheScreen();
});

test("a search without results leads back to all plants", async () => {
  await renderGarden();
  await pressControl("Search");
  await enterText("Search plants", "cactus");
  await pressControl("Show all plants");

  expect(await screen.findByText("2 plants")).toBeOnTheScreen();
});

test("the sort order survives a restart", async () => {
  const phone = await renderGarden();
  await pressControl("Sort plants");
  await pressControl("Name", "radio");
  screen.unmount();
  await renderApp(phone);
  await screen.findByText("Basil");

  expect(getPlantNames()).toEqual(["Basil", "Rose"]);
});

test("due dates roll over when the app returns on a later day", async () => {
  const { platform } = await renderGarden();
  act(() => platform.isInForeground.setValue(false));
  jest.spyOn(Date, "now").mockReturnValue(addDays(new Date(), 14).getTime());
  act(() => platform.isInForeground.setValue(true));

  expect(screen.getByText("2 plants are due today")).toBeOnTheScreen();
});

test("the offline banner shows without a connection", async () => {
  await renderGarden();

  expect(screen.getByText("Offline. Your checks are safe on this phone.")).toBeOnTheScreen();
});

test("Android's Back closes the search", async () => {
  const interceptBackButton = jest.fn((_listener: () => void) => () => {});
  await renderGarden(await createPhone({ interceptBackButton }));
  await pressControl("Search");
  act(() => interceptBackButton.mock.lastCall?.[0]());

  expect(screen.queryByLabelText("Search plants")).not.toBeOnTheScreen();
});

test("a plant added outside the selected location filter shows in the list", async () => {
  await renderGarden();
  await pressControl("Balcón", "radio");
  await pressControl("Add plant");
  await enterText("Name", "Fig");
  await enterText("Where it grows", "");
  await pressControl("Save");

  expect(await screen.findByRole("button", { name: /^Fig, Not checked yet/ })).toBeOnTheScreen();
});

test("Retry after a failed refresh shows the change", async () => {
  const onGardenRead = jest.fn(async () => {});
  await renderGarden(await createPhoneWithGardenHook(onGardenRead));
  await pressControl("Add plant");
  await enterText("Name", "Fig");
  onGardenRead.mockRejectedValue(new Error("SQLITE_IOERR"));
  await pressControl("Save");
  await screen.findByText("Couldn't refresh your garden");
  onGardenRead.mockResolvedValue();
  await pressControl("Retry");

  expect(await screen.findByText("3 plants")).toBeOnTheScreen();
});

test("the toast for a new plant does not follow into the camera", async () => {
  await renderApp(await createPhone());
  await pressControl("Add plant");
  await enterText("Name", "Fig");
  await pressControl("Save");
  await screen.findByText("Added to your garden");
  await pressControl(/^Start check of/);
  await screen.findByRole("button", { name: "Take photo" });

  expect(screen.queryByText("Added to your garden")).not.toBeOnTheScreen();
});
