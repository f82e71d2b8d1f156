import type { RestoreOutcome } from "@/domain/syncSummary";

import type { TestPhone } from "./testPhone";

/** Syncs `oldPhone`, and enters `code`, by default its recovery code, on `newPhone`. */
export async function restoreJournal(
  oldPhone: TestPhone,
  newPhone: TestPhone,
  code?: string,
): Promise<RestoreOutcome> {
  await oldPhone.runSync();
  const outcome = await newPhone.restore.restoreJournal(
    code ?? (await oldPhone.restore.getRecoveryCode()),
    { allowsMerge: true },
  );
  await newPhone.sync.waitUntilIdle();
  return outcome;
}

export async function listPlantNames(phone: TestPhone): Promise<string[]> {
  return (await phone.plants.listGardenPlants()).map(({ name }) => name).sort();
}
