import { createDraft } from "@/domain/checkDraft";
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
