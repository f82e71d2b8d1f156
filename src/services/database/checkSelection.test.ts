import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

import { Severity } from "@/domain/severity";
import { createCheck, createPlant } from "@test/factories";
import { createTestPhone, type TestPhone } from "@test/sync/testPhone";

let phone: TestPhone;
let plantId: string;

function saveCheck(note: string, offsetMs: number, severity: Severity = Severity.Healthy) {
  return createCheck(phone, plantId, {
    note,
    checkedAt: phone.clock.getTime() + offsetMs,
    leaves: [severity, severity, severity],
    photos: [{ leafIndex: 1, path: `${note}.jpg` }],
  });
}

beforeEach(async () => {
  phone = await createTestPhone();
  plantId = await createPlant(phone);
  await saveCheck("next year", 365 * millisecondsInDay);
});

test("a check dated in the future is not the plant's latest", async () => {
  await saveCheck("today", 0, Severity.Critical);

  expect(await phone.plants.listGardenPlants()).toMatchObject([
    { latestCheck: { status: Severity.Critical }, latestPhotoPath: "today.jpg" },
  ]);
});

test("a plant's only check is its latest, whatever its date", async () => {
  expect(await phone.plants.listGardenPlants()).toMatchObject([
    { latestCheck: { status: Severity.Healthy } },
  ]);
});

test("a check from a phone that is a minute ahead is the latest", async () => {
  await saveCheck("today", 0);
  await saveCheck("ahead", millisecondsInMinute);

  expect(await phone.plants.listGardenPlants()).toMatchObject([{ latestPhotoPath: "ahead.jpg" }]);
});

test("the checks dated in the future are listed last", async () => {
  await saveCheck("tomorrow", millisecondsInDay);
  await saveCheck("yesterday", -millisecondsInDay);
  await saveCheck("today", 0);

  const checks = await phone.checks.listAllChecks(plantId);

  expect(checks.map(({ note }) => note)).toEqual(["today", "yesterday", "next year", "tomorrow"]);
});
