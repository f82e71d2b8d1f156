import { Severity } from "@/domain/severity";
import type { FindLocation, LocationResult } from "@/services/platform/location";
import { startCheckFlow, waitForLocation } from "@test/checkFlow";
import { createDeferred } from "@test/deferred";
import { createFakePermission } from "@test/fakes/fakePlatform";

const TWENTY_DAYS_MS = 20 * 24 * 3_600_000;
const OXFORD_FIX = { coordinates: { lat: 51.752, lon: -1.258 }, accuracyMeters: 3000 };

describe("a check that is rated again 20 days after its first leaf", () => {
  async function saveResumedCheck() {
    const { services, clock, flow, rateAndAdvance, resumeCheck } = await startCheckFlow();
    await waitForLocation(flow, "found");
    rateAndAdvance(Severity.Treat);
    flow.deactivate();
    clock.advance(TWENTY_DAYS_MS);
    services.findLocation = async () => ({ type: "found", ...OXFORD_FIX });

    const resumed = await resumeCheck();
    resumed.rateAndAdvance(Severity.Watch);
    await waitForLocation(resumed.flow, "found");
    return { check: await resumed.rateAndSave(), time: clock.getTime() };
  }

  test("has the time of its last rating", async () => {
    const { check, time } = await saveResumedCheck();

    expect(check?.checkedAt).toBe(time);
  });

  test("has a fix from then", async () => {
    const { check } = await saveResumedCheck();

    expect(check).toMatchObject({ lat: 51.752, lon: -1.258 });
  });
});

test("a check saved during the search has the best fix so far, with its accuracy", async () => {
  const findLocation: FindLocation = (options) => new Promise(() => options?.onFix?.(OXFORD_FIX));
  const { flow, rateAndSave } = await startCheckFlow({ findLocation });
  await waitForLocation(flow, "found");

  expect(await rateAndSave()).toMatchObject({ lat: 51.752, lon: -1.258, accuracyMeters: 3000 });
});

test("a fix that arrives after the save does not bring the draft back", async () => {
  const { promise, resolve } = createDeferred<LocationResult>();
  const { services, rateAndSave } = await startCheckFlow({ findLocation: () => promise });
  await rateAndSave();

  resolve({ type: "found", ...OXFORD_FIX });
  await promise;

  expect(await services.drafts.listDrafts()).toEqual([]);
});

test.each([
  ["undetermined", true, "noPermission"],
  ["denied", false, "noPermission"],
  ["blocked", true, "noPermission"],
  ["blocked", false, "servicesDisabled"],
] as const)(
  "permission %s with areLocationServicesEnabled %s gives %s",
  async (status, isEnabled, expected) => {
    const { flow } = await startCheckFlow({
      locationPermission: createFakePermission(status),
      areLocationServicesEnabled: async () => isEnabled,
    });

    await new Promise(setImmediate);

    expect(flow.store.getState().draft.location.type).toBe(expected);
  },
);

test.each([
  ["throws", () => Promise.reject(new Error("No permissions module"))],
  ["never ends", () => new Promise<never>(() => {})],
])("a permission read that %s ends as no fix within 10 s", async (_fault, getStatus) => {
  const locationPermission = { ...createFakePermission("granted"), getStatus };
  const { flow, clock } = await startCheckFlow({ locationPermission });

  clock.advance(10_000);
  await new Promise(setImmediate);

  expect(flow.store.getState().draft.location.type).toBe("noFix");
});

test.each([
  [Severity.Critical, ["webbing"]],
  [Severity.Healthy, []],
])("with leaf 1 changed to severity %d, the saved symptoms are %j", async (severity, expected) => {
  const { services, flow, rateAndAdvance } = await startCheckFlow();
  [Severity.Treat, Severity.Healthy, Severity.Healthy].forEach(rateAndAdvance);
  flow.editDraft({ type: "symptomToggled", symptom: "webbing" });
  flow.editDraft({ type: "leafChangeStarted", leafIndex: 1 });
  rateAndAdvance(severity);

  await flow.saveCheck();

  expect((await services.checks.getCheck("check"))?.symptoms).toEqual(expected);
});

test("an edit after the plant's deletion stores no draft", async () => {
  const { services, plantId, rateAndAdvance } = await startCheckFlow();
  await services.plants.deletePlant(plantId);

  rateAndAdvance(Severity.Treat);

  expect(await services.drafts.listDrafts()).toEqual([]);
});
