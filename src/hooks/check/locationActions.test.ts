import { createDraft } from "@/domain/checkDraft";
import { Severity } from "@/domain/severity";
import type { LocationResult } from "@/services/platform/location";
import { startCheckFlow } from "@test/checkFlow";
import { createDeferred } from "@test/deferred";
import { createFakePermission } from "@test/fakes/fakePlatform";

import { createCheckFlow } from "./checkFlow";

const ORIGIN_FIX = {
  type: "found",
  coordinates: { lat: 0, lon: 0 },
  isApproximate: false,
} as const;

async function startCheckWithPendingFix() {
  const check = await startCheckFlow();
  const { promise, resolve } = createDeferred<LocationResult>();
  check.services.findLocation = () => promise;
  const request = check.flow.findLocation();
  async function deliverFix() {
    resolve(ORIGIN_FIX);
    await request;
  }
  return { ...check, deliverFix };
}

afterEach(() => jest.restoreAllMocks());

test("latitude 0 and longitude 0 are saved as a location", async () => {
  const { deliverFix, rateAndSave } = await startCheckWithPendingFix();

  await deliverFix();

  expect(await rateAndSave()).toMatchObject({ lat: 0, lon: 0, geohash: "7zzzzzz" });
});

test("a fix that arrives after saving changes neither the check nor the next one", async () => {
  const { services, plantId, deliverFix, rateAndSave } = await startCheckWithPendingFix();
  await rateAndSave();
  const nextFlow = createCheckFlow(services, createDraft("next", plantId, 0));

  await deliverFix();

  expect(await services.checks.getCheck("check")).toMatchObject({ geohash: null });
  expect(nextFlow.store.getState().draft.location.type).toBe("pending");
  expect(await services.drafts.listDrafts()).toEqual([]);
});

test("a fix that arrives after the location was removed is ignored", async () => {
  const { flow, deliverFix, rateAndSave } = await startCheckWithPendingFix();
  flow.removeLocation();

  await deliverFix();

  expect(await rateAndSave()).toMatchObject({ lat: null, lon: null, geohash: null });
});

test("a first rating an hour after the fix replaces that fix", async () => {
  const { services, flow, rateAndSave } = await startCheckFlow();
  await flow.findLocation();
  services.findLocation = async () => ORIGIN_FIX;
  jest.spyOn(Date, "now").mockReturnValue(Date.now() + 3_600_000);

  flow.setSeverity(1, Severity.Healthy);
  await new Promise(setImmediate);

  expect(await rateAndSave()).toMatchObject({ lat: 0, lon: 0 });
});

test.each([
  ["undetermined", true, "noPermission"],
  ["denied", false, "noPermission"],
  ["blocked", true, "noPermission"],
  ["blocked", false, "servicesDisabled"],
] as const)(
  "permission %s with areLocationServicesEnabled %s gives %s",
  async (status, isEnabled, expected) => {
    const { services, flow } = await startCheckFlow();
    services.locationPermission = createFakePermission(status);
    services.areLocationServicesEnabled = async () => isEnabled;

    await flow.findLocation();

    expect(flow.store.getState().draft.location.type).toBe(expected);
  },
);
