import { formatRecoveryCode } from "@/domain/recoveryCode";
import type { RestoreOutcome } from "@/domain/syncSummary";
import { createLargeGarden } from "@dev/demo/createLargeGarden";
import { createPlant } from "@test/factories";
import { listPlantNames, restoreJournal } from "@test/sync/restoreSteps";
import { startStalledRestore } from "@test/sync/stalledRestore";
import { dropRequest, dropResponse, respondWith, respondWithHtml } from "@test/sync/testNetwork";
import { createTestPhone, restartApp, type TestPhone } from "@test/sync/testPhone";

const UNKNOWN_CODE = formatRecoveryCode("00000000-0000-4000-8000-000000000001");

let oldPhone: TestPhone;
let newPhone: TestPhone;

beforeEach(async () => {
  oldPhone = await createTestPhone();
  await createPlant(oldPhone);
  newPhone = await createTestPhone(oldPhone.server);
});

test.each([
  { outcome: { type: "invalidCode" }, code: "ABCD", prepare: () => {} },
  { outcome: { type: "unknownCode" }, code: UNKNOWN_CODE, prepare: () => {} },
  {
    outcome: { type: "failed", cause: "offline" },
    prepare: () => newPhone.platform.isOnline.setValue(false),
  },
  {
    outcome: { type: "failed", cause: "unreachable" },
    prepare: () => newPhone.network.intercept("", dropRequest),
  },
  {
    outcome: { type: "failed", cause: "serverError" },
    prepare: () => newPhone.network.intercept("GET", respondWith(503)),
  },
  {
    outcome: { type: "failed", cause: "unexpectedResponse" },
    prepare: () => newPhone.network.intercept("", respondWithHtml(404)),
  },
])("the outcome $outcome keeps the phone's identity", async ({ outcome, code, prepare }) => {
  const ownCode = await newPhone.restore.getRecoveryCode();
  prepare();

  expect(await restoreJournal(oldPhone, newPhone, code)).toEqual(outcome);
  expect(await newPhone.restore.getRecoveryCode()).toBe(ownCode);
});

describe("when the response to the previous journal's deletion is lost", () => {
  let outcome: RestoreOutcome;

  beforeEach(async () => {
    await createPlant(newPhone, { name: "Mint" });
    newPhone.network.intercept("DELETE", dropResponse, 1);
    outcome = await restoreJournal(oldPhone, newPhone);
    newPhone = await restartApp(newPhone);
  });

  test("the result is unknown", async () => {
    expect(outcome).toEqual({ type: "unknown", cause: "unreachable" });
    expect(await newPhone.syncNotices.listNotices()).toEqual([
      { type: "unknownResult", operation: "restore" },
    ]);
  });

  test("trying again needs no code", async () => {
    await newPhone.restore.retryRestore();

    expect(await listPlantNames(newPhone)).toEqual(["Basil", "Mint"]);
  });
});

test("an erase does not wait for a stalled download", async () => {
  await oldPhone.runSync();
  await startStalledRestore(newPhone, await oldPhone.restore.getRecoveryCode());

  expect(await newPhone.erase.eraseAllData()).toEqual({ type: "erased" });
});

describe("an interrupted download", () => {
  beforeEach(async () => {
    await createLargeGarden(oldPhone, { plantCount: 6, checksPerPlant: 100 });
    newPhone.network.intercept("GET /sync/changes?cursor=500", dropRequest);
    await restoreJournal(oldPhone, newPhone);
    newPhone = await restartApp(newPhone);
  });

  test("resumes at its page", async () => {
    await newPhone.runSync();

    expect(newPhone.network.listRoutes("GET")).toEqual(["GET /sync/changes?cursor=500&limit=500"]);
    expect(await newPhone.checks.listAllChecks()).toHaveLength(600);
  });

  test("has a notice with what has arrived", async () => {
    expect(await newPhone.syncNotices.listNotices()).toEqual([
      { type: "unfinishedRestore", counts: { plant: 7, check: 493, careNote: 0 } },
    ]);
  });

  test("is finished by entering the code again", async () => {
    expect(await restoreJournal(oldPhone, newPhone)).toEqual({
      type: "restored",
      counts: { plant: 7, check: 600, careNote: 6 },
    });
  });
});
