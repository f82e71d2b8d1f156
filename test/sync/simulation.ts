import type { Transport } from "@/services/api/transport";

import { createCareNote, createCheck, createPlant } from "../factories";
import type { Edit, RequestEvent, ScheduleEvent } from "./schedule";
import {
  dropRequest,
  dropResponse,
  respondWith,
  runInFlight,
  timeOutRequest,
  type Interceptor,
} from "./testNetwork";
import { createTestPhone, pairPhone, resetServer, restartApp, type TestPhone } from "./testPhone";
import { readLocalVersions, type Version } from "./versions";

/** A version that a user's edit produced, and the one that it replaced on their phone. */
export interface Write {
  phoneIndex: 0 | 1;
  version: Version;
  previousVersion: Version | undefined;
}

const BATCH_THRESHOLD = 21;
const MAX_SETTLE_ROUND_COUNT = 6;

async function applyEdit(phone: TestPhone, { action, targetIndex }: Edit, text: string) {
  const values = { name: text, species: "", locationLabel: "" };
  if (action === "createPlant") return createPlant(phone, values);

  const candidates: { id: string }[] = await (action.startsWith("create") ||
  action.endsWith("Plant")
    ? phone.plants.listGardenPlants()
    : action.endsWith("Check")
      ? phone.checks.listAllChecks()
      : phone.careNotes.listCareNotes());
  const id = candidates[targetIndex % candidates.length]?.id;
  if (id === undefined) return;
  return {
    updatePlant: () => phone.plants.updatePlant(id, values),
    deletePlant: () => phone.plants.deletePlant(id),
    createCheck: () => createCheck(phone, id, { note: text, checkedAt: phone.clock.getTime() }),
    updateCheck: () => phone.checks.updateCheckNote(id, text),
    deleteCheck: () => phone.checks.deleteCheck(id),
    createCareNote: () => createCareNote(phone, id, text),
    updateCareNote: () => phone.careNotes.updateCareNote(id, { text }),
    deleteCareNote: () => phone.careNotes.deleteCareNote(id),
  }[action]();
}

/** Two phones with the real engine on one journal. Their clocks start equal, so that edits tie. */
export class Simulation {
  readonly writes: Write[] = [];

  private constructor(readonly phones: [TestPhone, TestPhone]) {}

  static async start(server: Transport): Promise<Simulation> {
    const firstPhone = await createTestPhone(server);
    const plantId = await createPlant(firstPhone);
    await createCheck(firstPhone, plantId, { checkedAt: firstPhone.clock.getTime() });
    await createCareNote(firstPhone, plantId);
    const simulation = new Simulation([firstPhone, await pairPhone(firstPhone)]);
    for (const version of await readLocalVersions(firstPhone)) {
      simulation.writes.push({ phoneIndex: 0, version, previousVersion: undefined });
    }
    return simulation;
  }

  async applyEvent(phoneIndex: 0 | 1, event: ScheduleEvent): Promise<void> {
    const phone = this.phones[phoneIndex];
    switch (event.type) {
      case "edit":
        return this.editRecord(phone, event.edit);
      case "fillBatch":
        return this.recordWrites(phone, async () => {
          const plantId = await createPlant(phone);
          for (let index = 0; index < BATCH_THRESHOLD; index += 1) {
            await createCareNote(phone, plantId);
          }
        });
      case "shiftClock":
        return phone.clock.shift(event.offsetMs);
      case "serverReset":
        return resetServer(phone);
      case "sync":
        for (const requestEvent of event.requestEvents) {
          phone.network.intercept("", this.createInterceptor(phone, requestEvent), 1);
        }
        await phone.runSync();
        phone.network.clearInterceptors();
        if (event.requestEvents.includes("appKilled")) {
          this.phones[phoneIndex] = await restartApp(phone);
        }
        return;
      case "restart":
        this.phones[phoneIndex] = await restartApp(phone);
    }
  }

  /** Syncs both phones without faults, until a round in which neither uploads anything. */
  async settle(): Promise<void> {
    for (let round = 0; round < MAX_SETTLE_ROUND_COUNT; round += 1) {
      for (const phone of this.phones) {
        phone.network.requests.length = 0;
        await phone.sync.syncNow();
      }
      if (this.phones.every(({ network }) => network.listRoutes("P").length === 0)) return;
    }
    throw new Error(`the phones still upload after ${MAX_SETTLE_ROUND_COUNT} rounds`);
  }

  private createInterceptor(phone: TestPhone, event: RequestEvent): Interceptor {
    if (typeof event === "object") return runInFlight(() => this.editRecord(phone, event));
    return {
      none: runInFlight(() => {}),
      lostRequest: dropRequest,
      lostResponse: dropResponse,
      timeout: timeOutRequest,
      unauthorized: respondWith(401),
      serverError: respondWith(503),
      serverReset: runInFlight(() => resetServer(phone)),
      appKilled: runInFlight(() => void phone.sync.close()),
    }[event];
  }

  private editRecord(phone: TestPhone, edit: Edit): Promise<void> {
    return this.recordWrites(phone, () => applyEdit(phone, edit, `Edit ${this.writes.length}`));
  }

  private async recordWrites(phone: TestPhone, write: () => Promise<unknown>): Promise<void> {
    const phoneIndex = phone === this.phones[0] ? 0 : 1;
    const previousVersions = await readLocalVersions(phone);
    await write();
    for (const version of await readLocalVersions(phone)) {
      const previousVersion = previousVersions.find(({ id }) => id === version.id);
      if (previousVersion?.updatedAt === version.updatedAt) continue;
      this.writes.push({ phoneIndex, version, previousVersion });
    }
  }
}
