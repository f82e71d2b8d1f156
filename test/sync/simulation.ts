import type { RecordBatch, RecordBatchInput } from "@/services/api/apiTypes";
import type { Transport } from "@/services/api/transport";
import { careNotes, checks, plants } from "@/services/database/schema";
import { formatCareNote, formatCheck, formatPlant } from "@/services/sync/recordMapping";

import { createCareNote, createCheck, createPlant } from "../factories";
import type { Edit, RequestEvent, ScheduleEvent } from "./schedule";
import {
  createTestPhone,
  loseRequest,
  loseResponse,
  pairPhone,
  resetServer,
  respondWith,
  restartApp,
  runInFlight,
  type Interceptor,
  type TestPhone,
} from "./testPhone";

export interface Version {
  id: string;
  plantId?: string;
  updatedAt: string;
  deletedAt: string | null;
}

const BATCH_THRESHOLD = 21;
const MAX_SETTLE_ROUND_COUNT = 6;

export function listVersions(records: RecordBatch | RecordBatchInput): Version[] {
  const checksWithoutLocation = records.checks.map(({ lat, lon, ...check }) => check);
  return [...records.plants, ...checksWithoutLocation, ...records.careNotes].sort((first, second) =>
    first.id.localeCompare(second.id),
  );
}

/** Returns every row of `phone`, tombstones included, in the API's format. */
export function readLocalVersions(phone: TestPhone): Promise<Version[]> {
  return phone.database.read(async (session) =>
    listVersions({
      plants: (await session.select().from(plants)).map(formatPlant),
      checks: (await session.select().from(checks)).map((row) => formatCheck(row, false)),
      careNotes: (await session.select().from(careNotes)).map(formatCareNote),
    }),
  );
}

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
    updateCareNote: () => phone.careNotes.updateCareNote(id, text),
    deleteCareNote: () => phone.careNotes.deleteCareNote(id),
  }[action]();
}

/** Two phones with the real engine on one journal. Their clocks start equal, so that edits tie. */
export class Simulation {
  /** Every version that a user's edit produced. */
  readonly writes: Version[] = [];

  private constructor(readonly phones: [TestPhone, TestPhone]) {}

  static async start(server: Transport): Promise<Simulation> {
    const firstPhone = await createTestPhone(server);
    const plantId = await createPlant(firstPhone);
    await createCheck(firstPhone, plantId, { checkedAt: firstPhone.clock.getTime() });
    await createCareNote(firstPhone, plantId);
    const simulation = new Simulation([firstPhone, await pairPhone(firstPhone)]);
    simulation.writes.push(...(await readLocalVersions(firstPhone)));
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
      lostRequest: loseRequest,
      lostResponse: loseResponse,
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
    const previousRows = new Set(
      (await readLocalVersions(phone)).map((row) => JSON.stringify(row)),
    );
    await write();
    const rows = await readLocalVersions(phone);
    this.writes.push(...rows.filter((row) => !previousRows.has(JSON.stringify(row))));
  }
}
