import { ApiError } from "./apiError";
import type {
  CareNoteInput,
  CareNoteRecord,
  ChangePage,
  CheckInput,
  CheckRecord,
  DeviceToken,
  PlantInput,
  PlantRecord,
  RecordBatch,
  RecordBatchInput,
  RegionCounts,
  SignalRecord,
} from "./apiTypes";
import {
  isCareNoteRecord,
  isChangePage,
  isCheckRecord,
  isDeviceToken,
  isPlantRecord,
  isRecordBatch,
  isRegionList,
  type Guard,
} from "./responseGuards";
import type { HttpRequest, HttpResponse, Transport } from "./transport";

/** One function a route. Each rejects with an `ApiError` unless the response has the right shape. */
export interface Endpoints {
  registerDevice: (deviceId: string) => Promise<DeviceToken>;
  restoreDevice: (deviceId: string) => Promise<DeviceToken>;
  deleteDevice: () => Promise<void>;
  putPlant: (plant: PlantInput) => Promise<PlantRecord>;
  putCheck: (check: CheckInput) => Promise<CheckRecord>;
  putCareNote: (careNote: CareNoteInput) => Promise<CareNoteRecord>;
  deleteCoordinates: () => Promise<void>;
  postBatch: (batch: RecordBatchInput) => Promise<RecordBatch>;
  getChanges: (cursor: number) => Promise<ChangePage>;
  postSignal: (signal: SignalRecord) => Promise<void>;
  getRegions: (prefixes: string[]) => Promise<RegionCounts[]>;
}

/** The most records in one batch or one page of changes. */
export const MAX_BATCH_SIZE = 500;

export function createEndpoints(
  transport: Transport,
  options: Pick<HttpRequest, "accessToken" | "signal"> = {},
): Endpoints {
  async function sendRequest(request: HttpRequest): Promise<HttpResponse> {
    const response = await transport({ ...request, ...options });
    const { status, retryAfter } = response;
    if (status >= 400) throw new ApiError(`response status is ${status}`, status, retryAfter);
    return response;
  }

  async function requestBody<Body>(isBody: Guard<Body>, request: HttpRequest): Promise<Body> {
    const { body } = await sendRequest(request);
    if (!isBody(body)) throw new ApiError("response body does not match the API schema");
    return body;
  }

  async function requestNoContent(request: HttpRequest): Promise<void> {
    const { status } = await sendRequest(request);
    if (status !== 204) throw new ApiError(`response status is ${status}, expected 204`);
  }

  return {
    registerDevice: (deviceId) =>
      requestBody(isDeviceToken, { method: "POST", url: "/auth/device", body: { deviceId } }),
    restoreDevice: (deviceId) =>
      requestBody(isDeviceToken, { method: "POST", url: "/auth/restore", body: { deviceId } }),
    deleteDevice: () => requestNoContent({ method: "DELETE", url: "/auth/device" }),
    putPlant: (body) =>
      requestBody(isPlantRecord, { method: "PUT", url: `/plants/${body.id}`, body }),
    putCheck: (body) =>
      requestBody(isCheckRecord, { method: "PUT", url: `/checks/${body.id}`, body }),
    putCareNote: (body) =>
      requestBody(isCareNoteRecord, { method: "PUT", url: `/care-notes/${body.id}`, body }),
    deleteCoordinates: () => requestNoContent({ method: "DELETE", url: "/checks/coordinates" }),
    postBatch: (body) => requestBody(isRecordBatch, { method: "POST", url: "/sync/batch", body }),
    getChanges: (cursor) =>
      requestBody(isChangePage, {
        method: "GET",
        url: `/sync/changes?cursor=${cursor}&limit=${MAX_BATCH_SIZE}`,
      }),
    postSignal: (body) => requestNoContent({ method: "POST", url: "/signals", body }),
    getRegions: (prefixes) => {
      const query = prefixes.map((prefix) => `prefix=${encodeURIComponent(prefix)}`).join("&");
      return requestBody(isRegionList, { method: "GET", url: `/signals/regions?${query}` });
    },
  };
}
