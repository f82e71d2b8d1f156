import { screen, waitFor } from "@testing-library/react-native";

import { FakeApi } from "@dev/fake-server/fakeApi";
import { createDeferred } from "@test/deferred";
import { createCareNote, createCheck, createPlant } from "@test/factories";
import { enterText, pressControl, renderApp } from "@test/renderApp";
import { dropRequest, dropResponse, respondWith, runInFlight } from "@test/sync/testNetwork";
import {
  createFakeTransport,
  createTestPhone,
  pairPhone,
  readServerRecords,
  syncPhones,
  type TestPhone,
} from "@test/sync/testPhone";

const LOCATION_SWITCH = /^Back up exact locations/;

let phone: TestPhone;
let plantId: string;

beforeEach(async () => {
  phone = await createTestPhone();
  plantId = await createPlant(phone);
  await createCheck(phone, plantId, { coordinates: { lat: 57.64911, lon: 10.40744 } });
  await phone.runSync();
});

async function openSettings() {
  await renderApp(phone);
  await pressControl("Settings", "tab");
}

async function eraseAllData() {
  await openSettings();
  await pressControl("Erase all data");
  await pressControl("Erase everything");
}

describe("the sync status", () => {
  test("keeps a waiting check's cause, with the next try, after a restart", async () => {
    await createCheck(phone, plantId);
    phone.network.intercept("PUT", respondWith(503));
    await phone.runSync();

    await openSettings();

    expect(await screen.findByText("The server had a problem")).toBeOnTheScreen();
    expect(screen.getByText(/^Next try at /)).toBeOnTheScreen();
  });

  test("names a full journal", async () => {
    phone = await createTestPhone(createFakeTransport(new FakeApi({ maxRecordCount: 1 })));
    await createCheck(phone, await createPlant(phone));

    await openSettings();

    expect(await screen.findByText("Check · This journal is full on the server")).toBeOnTheScreen();
  });
});

test("Retry all sends every failed record", async () => {
  await createPlant(phone, { name: "Mint" });
  await createPlant(phone, { name: "Sage" });
  phone.network.intercept("PUT", respondWith(422));
  await phone.runSync();
  phone.network.clearInterceptors();
  await openSettings();
  await screen.findByText("2 changes failed");

  await pressControl("Retry all");

  await screen.findByText("No changes waiting");
  expect((await readServerRecords(phone)).plants).toHaveLength(3);
});

describe("Erase", () => {
  test("blocks the app until it ends", async () => {
    const response = createDeferred<void>();
    phone.network.intercept(
      "DELETE",
      runInFlight(() => response.promise),
    );

    await eraseAllData();

    await screen.findByRole("progressbar", { name: "Erasing your data" });
    expect(screen.queryByRole("tab", { name: "Garden" })).not.toBeOnTheScreen();
    response.resolve();
    expect(await screen.findByText("No plants yet")).toBeOnTheScreen();
  });

  test("names a server that is down", async () => {
    phone.network.intercept("", dropRequest);

    await eraseAllData();

    expect(
      await screen.findByText("Couldn't reach the server. Nothing was erased."),
    ).toBeOnTheScreen();
  });

  test("names a 503 response", async () => {
    phone.network.intercept("GET", respondWith(503));

    await eraseAllData();

    expect(
      await screen.findByText("The server had a problem. Nothing was erased."),
    ).toBeOnTheScreen();
  });

  test("lets the user keep the journal after a lost response", async () => {
    phone.network.intercept("DELETE", dropResponse);
    await eraseAllData();
    await screen.findByText("The result of the erase is unknown");

    await pressControl("Keep journal");

    await screen.findByText("No changes waiting");
    await waitFor(async () => expect((await readServerRecords(phone)).checks).toHaveLength(1));
  });
});

describe("the location backup", () => {
  beforeEach(async () => {
    await phone.privacy.setBackUpLocations(true);
    await phone.sync.waitUntilIdle();
  });

  test("stays on if its removal is declined", async () => {
    await openSettings();

    await pressControl(LOCATION_SWITCH, "switch");
    await pressControl("Cancel");

    expect(await screen.findByRole("switch", { name: LOCATION_SWITCH })).toBeChecked();
  });

  test("reads Removing, with the error, until the server confirms", async () => {
    phone.network.intercept("DELETE", respondWith(503), 1);
    await openSettings();
    await pressControl(LOCATION_SWITCH, "switch");
    await pressControl("Remove locations");
    await screen.findByText("Removing… The server had a problem");

    await pressControl("Sync now");

    expect(await screen.findByText("Off: they stay on this phone")).toBeOnTheScreen();
  });

  test("is turned on by the answer to a restored phone's question", async () => {
    await renderApp(await pairPhone(phone));

    await pressControl("Keep backed up");
    await pressControl("Settings", "tab");

    expect(
      await screen.findByRole("switch", { name: LOCATION_SWITCH, checked: true }),
    ).toBeOnTheScreen();
  });
});

test("the notice of a lost recovery code stays until it is dismissed", async () => {
  await phone.secureStore.removeItem("credentials");
  await renderApp(phone);
  await screen.findByText("This phone has a new recovery code");

  await pressControl("Dismiss");

  await waitFor(() => expect(screen.queryByText(/new recovery code/)).not.toBeOnTheScreen());
});

test("an open plant form saves only the field that the user changed", async () => {
  const otherPhone = await pairPhone(phone);
  await renderApp(phone);
  await pressControl(/^Basil/);
  await pressControl("Edit plant");
  await enterText("Name", "Sweet basil");
  await otherPhone.plants.updatePlant(plantId, { species: "Ocimum" });
  await syncPhones(otherPhone, phone);

  await pressControl(/^Save/);

  await waitFor(async () =>
    expect(await phone.plants.getPlant(plantId)).toMatchObject({
      name: "Sweet basil",
      species: "Ocimum",
    }),
  );
});

test("a conflict note says where it came from", async () => {
  const noteId = await createCareNote(phone, plantId, "Sprayed");
  await phone.careNotes.updateCareNote(noteId, { text: "Sprayed with soap" }, "An earlier text");
  await renderApp(phone);

  await pressControl(/^Basil/);
  await pressControl("Care plan", "tab");

  expect(
    await screen.findByText("Kept from a note that was changed on two phones"),
  ).toBeOnTheScreen();
});
