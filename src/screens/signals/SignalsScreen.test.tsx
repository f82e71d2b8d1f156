import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { millisecondsInDay } from "date-fns/constants";
import { RefreshControl } from "react-native";

import type { LocationResult } from "@/services/platform/location";
import { createPlant } from "@test/factories";
import { createFakePermission, createFakePlatform } from "@test/fakes/fakePlatform";
import storedValues from "@test/fixtures/signals-1.0.0.json";
import { CENTER_CELL, createGroup, getOffsetCell } from "@test/regionFactories";
import { createPhone, pressControl, renderApp } from "@test/renderApp";
import { createCachedPhone, createOnlinePhone, openSignals, rejectWrites } from "@test/signalSteps";

const OUTBREAK = createGroup(
  getOffsetCell({ east: 3 }),
  [{ treat: 6, critical: 2 }, { watch: 2, treat: 1 }, { healthy: 2 }],
  3,
);

function createFix(lat: number, lon: number): LocationResult {
  return { type: "found", coordinates: { lat, lon }, accuracyMeters: 10 };
}

async function pullToRefresh() {
  await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh"));
}

describe("the area", () => {
  test("is stored at precision 5 once the permission is granted", async () => {
    const locationPermission = createFakePermission("undetermined", "granted");
    const phone = await createCachedPhone({ locationPermission });
    await openSignals(phone);

    await pressControl("Use my location");

    expect(await screen.findByText("8 signals")).toBeOnTheScreen();
    expect(await phone.services.regionCache.getArea()).toEqual({
      source: "device",
      geohash: "u4pru",
    });
  });

  test("is the last one without a fix, and the screen says so", async () => {
    const phone = await createCachedPhone({ findLocation: async () => ({ type: "noFix" }) });
    await phone.services.regionCache.saveArea({ source: "device", geohash: "u4pru" });

    await openSignals(phone);

    expect(await screen.findByText(/^Couldn't find your location\. Showing/)).toBeOnTheScreen();
    expect(await screen.findByText("8 signals")).toBeOnTheScreen();
  });

  test("follows the device on a pull", async () => {
    const findLocation = jest.fn(createFakePlatform().findLocation);
    await openSignals(await createOnlinePhone({ findLocation }));
    await screen.findByText("3 signals");
    findLocation.mockResolvedValue(createFix(51.82, -1.29));

    await pullToRefresh();

    expect(await screen.findByText(/^Around Kidlington/)).toBeOnTheScreen();
  });
});

describe("the alert", () => {
  test("leads to the garden", async () => {
    await openSignals(await createCachedPhone({}, [OUTBREAK]));

    await pressControl(/^Trouble this week, 8\skm\seast\. .* Check my plants$/);

    expect(await screen.findByRole("tab", { name: "Garden", selected: true })).toBeOnTheScreen();
  });

  test("leads to all plants, whichever chip was selected", async () => {
    const phone = await createCachedPhone({}, [OUTBREAK]);
    await createPlant(phone.services, { locationLabel: "Bed 1" });
    await renderApp(phone);
    await pressControl("Bed 1", "radio");
    await pressControl("Signals", "tab");

    await pressControl(/Check my plants$/);

    expect(await screen.findByRole("radio", { name: "All", checked: true })).toBeOnTheScreen();
  });

  test("is told to a screen reader on the cards that the map outlines", async () => {
    await openSignals(await createCachedPhone({}, [OUTBREAK]));

    expect(await screen.findByRole("button", { name: /outline$/ })).toHaveAccessibleName(
      /^8 km east, .*13 signals/,
    );
  });

  test("of yesterday's response is not called this week's", async () => {
    await openSignals(await createCachedPhone({}, [OUTBREAK], Date.now() - millisecondsInDay));

    await pressControl(/^8 km east/);

    expect(await screen.findByText(/^Worse in the week to /)).toBeOnTheScreen();
    expect(screen.queryByText(/this week/i)).toBeNull();
  });
});

describe("counts", () => {
  test("of 7 days replace those of 30 days", async () => {
    await openSignals(await createCachedPhone({}, [OUTBREAK]));
    await screen.findByText("13 signals");

    await pressControl("7 days", "radio");

    expect(await screen.findByText("8 signals")).toBeOnTheScreen();
  });

  test("of a week under 3 are hidden in a cell's sheet", async () => {
    await openSignals(await createCachedPhone({}, [OUTBREAK]));

    await pressControl(/^8 km east/);

    expect(await screen.findAllByRole("img", { name: /, fewer than 3$/ })).toHaveLength(2);
  });

  test("that would reveal a small week by subtraction are withheld", async () => {
    await openSignals(await createCachedPhone({}, [OUTBREAK]));

    await pressControl(/^8 km east/);

    expect(
      await screen.findByRole("img", { name: /, 3 or more: Typically Watch$/ }),
    ).toBeOnTheScreen();
  });

  test("under 3 share one line, which opens", async () => {
    await openSignals(await createCachedPhone());

    await pressControl("1 area with fewer than 3 signals");
    await pressControl("5 km south, Near Skagen, fewer than 3");

    expect(await screen.findByText(/^Counts under 3 stay hidden/)).toBeOnTheScreen();
  });

  test("are loaded again on a pull", async () => {
    const phone = await createOnlinePhone();
    await openSignals(phone);
    await screen.findByText("3 signals");
    phone.api.signals.addSignals({ geohash5: CENTER_CELL, counts: [1, 0, 0, 0] });

    await pullToRefresh();

    expect(await screen.findByText("4 signals")).toBeOnTheScreen();
  });
});

describe("offline", () => {
  test("the cache answers after a move across a prefix border", async () => {
    await openSignals(
      await createCachedPhone({ findLocation: async () => createFix(57.66, 10.41) }),
    );

    expect(
      await screen.findByRole("button", { name: /^5 km south, .*8 signals/ }),
    ).toBeOnTheScreen();
  });

  test("a response that 1.0.0 cached shows its counts and nothing about weeks", async () => {
    const phone = await createPhone();
    for (const [key, json] of Object.entries(storedValues)) {
      await phone.platform.keyValueStore.setItem(key, json);
    }
    await openSignals(phone);

    await pressControl(/^6 km north-east, .*14 signals/);

    expect(await screen.findByText(/^30 days to /)).toBeOnTheScreen();
    expect(screen.queryByText(/week|7 days/i)).toBeNull();
  });
});

describe("the connection", () => {
  test("shows the time of the counts until the socket connects", async () => {
    await openSignals(await createOnlinePhone());
    await screen.findByText("3 signals");

    expect(screen.getByText(/Last updated today/)).toBeOnTheScreen();
  });

  test("recovers by itself from one failed live refetch", async () => {
    const phone = await createOnlinePhone();
    await openSignals(phone);
    await screen.findByText("3 signals");
    phone.setResponseStatus(503);
    await act(async () => phone.platform.sockets.at(-1)?.onMessage('{"type":"regionsChanged"}'));
    await screen.findByText(/^Couldn't load signals/);

    phone.setResponseStatus(null);

    expect(await screen.findByText("Around Skagen · live")).toBeOnTheScreen();
  });

  test("is tried again on Retry", async () => {
    const phone = await createOnlinePhone();
    // The wait that a 429 asks for outlasts the test, so only Retry can load the counts.
    phone.setResponseStatus(429);
    await openSignals(phone);
    await screen.findByText("Couldn't load signals");
    phone.setResponseStatus(null);

    await pressControl("Retry");

    expect(await screen.findByText("3 signals")).toBeOnTheScreen();
  });

  test("names the socket limit", async () => {
    const phone = await createOnlinePhone();
    await openSignals(phone);
    await waitFor(() => expect(phone.platform.sockets).toHaveLength(1));

    await act(async () =>
      phone.platform.sockets[0]?.onClose({ code: 1013, reason: "Too many sockets" }),
    );

    expect(await screen.findByText(/^Live updates are paused/)).toBeOnTheScreen();
  });
});

test.each([
  ["regionCache", "Couldn't save these signals for offline use."],
  ["signalsArea", "Couldn't remember this area."],
])("a failed write of %s is reported beside the counts", async (key, expectedMessage) => {
  const phone = await createOnlinePhone();
  rejectWrites(phone, key);

  await openSignals(phone);

  expect(await screen.findByText(expectedMessage, { exact: false })).toBeOnTheScreen();
  expect(await screen.findByText("3 signals")).toBeOnTheScreen();
});
