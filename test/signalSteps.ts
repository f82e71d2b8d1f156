import type { WeeklyCounts } from "@/domain/regionWeeks";
import type { Transport } from "@/services/api/transport";
import { FakeApi } from "@dev/fake-server/fakeApi";

import type { FakePlatform } from "./fakes/fakePlatform";
import { CENTER_CELL, createGroup } from "./regionFactories";
import { createPhone, pressControl, renderApp, type PhoneFixture } from "./renderApp";
import { createFakeTransport } from "./sync/testPhone";

const DEFAULT_GROUPS = [
  createGroup(CENTER_CELL, [{ healthy: 5, watch: 2, critical: 1 }], 1),
  createGroup("u4prs", [{ critical: 2 }], 1),
];

/** An offline phone whose cache holds the surroundings of u4pr. */
export async function createCachedPhone(
  overrides: Partial<FakePlatform> = {},
  groups: WeeklyCounts[] = DEFAULT_GROUPS,
  fetchedAt = Date.now(),
): Promise<PhoneFixture> {
  const phone = await createPhone(overrides);
  await phone.services.regionCache.saveSnapshot({ geohashPrefix: "u4pr", fetchedAt, groups });
  return phone;
}

/** An online phone whose server has three signals in its cell. The test connects its socket. */
export async function createOnlinePhone(overrides: Partial<FakePlatform> = {}) {
  const api = new FakeApi();
  api.signals.addSignals({ geohash5: CENTER_CELL, counts: [3, 0, 0, 0] });
  const apiTransport = createFakeTransport(api);
  let regionStatus: number | null = null;
  const transport: Transport = async (request) =>
    regionStatus !== null && request.url.startsWith("/signals/regions")
      ? { status: regionStatus, body: { detail: "Test fault" } }
      : apiTransport(request);

  const phone = await createPhone({ transport, ...overrides });
  phone.platform.isOnline.setValue(true);
  /** Answers region requests with `status`, or normally again for null. */
  const setResponseStatus = (status: number | null) => void (regionStatus = status);
  return { ...phone, api, setResponseStatus };
}

export function rejectWrites({ platform: { keyValueStore } }: PhoneFixture, rejectedKey: string) {
  const { setItem } = keyValueStore;
  keyValueStore.setItem = (key, value) =>
    key === rejectedKey ? Promise.reject(new Error("disk full")) : setItem(key, value);
}

export async function openSignals(phone: PhoneFixture): Promise<void> {
  await renderApp(phone);
  await pressControl("Signals", "tab");
}
