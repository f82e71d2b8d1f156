import { act, screen } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";
import { subDays } from "date-fns/subDays";

import { Severity } from "@/domain/severity";
import * as gardenQuery from "@/services/database/gardenQuery";
import { createCareNote, createCheck, createPlant } from "@test/factories";
import type { FakePlatform } from "@test/fakes/fakePlatform";
import { createPhone, enterText, pressControl, renderApp } from "@test/renderApp";

const { Healthy, Critical } = Severity;

/** Rose is due; Basil is not. */
async function renderGarden(overrides: Partial<FakePlatform> = {}) {
  const phone = await createPhone(overrides);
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

test("the summary card names the most urgent plant", async () => {
  await renderGarden();

  expect(
    screen.getByRole("button", { name: /^1 plant is due for a check.*Start with Rose$/ }),
  ).toBeOnTheScreen();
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

  expect(screen.getByText("2 plants are due for a check")).toBeOnTheScreen();
});

test("the offline banner shows without a connection", async () => {
  await renderGarden();

  expect(screen.getByText("Offline. Your checks are safe on this phone.")).toBeOnTheScreen();
});

test("Android's Back closes the search", async () => {
  const interceptBackButton = jest.fn((_listener: () => void) => () => {});
  await renderGarden({ interceptBackButton });
  await pressControl("Search");
  act(() => interceptBackButton.mock.lastCall?.[0]());

  expect(screen.queryByLabelText("Search plants")).not.toBeOnTheScreen();
});

test("a plant added while a chip is selected shows in the list", async () => {
  await renderGarden();
  await pressControl("Due", "radio");
  await pressControl("Add plant");
  await enterText("Name", "Fig");
  await pressControl("Save");

  expect(await screen.findByRole("button", { name: /^Fig, Not checked yet/ })).toBeOnTheScreen();
});

test("Retry after a failed refresh shows the change", async () => {
  const selectSpy = jest.spyOn(gardenQuery, "selectGardenPlants");
  await renderGarden();
  await pressControl("Add plant");
  await enterText("Name", "Fig");
  selectSpy.mockRejectedValue(new Error("SQLITE_IOERR"));
  await pressControl("Save");
  await screen.findByText("Couldn't refresh your garden");
  selectSpy.mockRestore();
  await pressControl("Retry");

  expect(await screen.findByText("3 plants")).toBeOnTheScreen();
});
