import type { Guard } from "@/domain/guards";
import { MAX_TRANSFER_SIZE } from "@/domain/transferSize";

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
  isErrorBody,
  isPlantRecord,
  isRecordBatch,
  isRegionList,
} from "./responseGuards";
import { buildRequest, type RouteRequest } from "./routes";
import type { HttpRequest, HttpResponse, Transport } from "./transport";

/** One function per route. Each rejects with an `ApiError` unless the response has the right shape. */
export interface Endpoints {
  registerDevice: (deviceId: string) => Promise<DeviceToken>;
  restoreDevice: (deviceId: string) => Promise<DeviceToken>;
  deleteDevice: () => Promise<void>;
  putPlant: (plant: PlantInput) => Promise<PlantRecord>;
  putCheck: (check: CheckInput) => Promise<CheckRecord>;
  putCareNote: (careNote: CareNoteInput) => Promise<CareNoteRecord>;
  deleteCoordinates: () => Promise<void>;
  postBatch: (batch: RecordBatchInput) => Promise<RecordBatch>;
  getChanges: (cursor: number, limit?: number) => Promise<ChangePage>;
  postSignal: (signal: SignalRecord) => Promise<void>;
  getRegions: (prefixes: string[]) => Promise<RegionCounts[]>;
}

/** These mean the same from a proxy as from the API. */
const PROXY_STATUSES = [408, 413, 429];

function createResponseError({ status, body, retryAfter }: HttpResponse): ApiError {
  const message = `response with status ${status} is not the route's success response`;
  if (status >= 400 && isErrorBody(body)) {
    return new ApiError(message, status, { code: body.code, retryAfter });
  }
  return status >= 500 || PROXY_STATUSES.includes(status)
    ? new ApiError(message, status, { retryAfter })
    : new ApiError(message, status, { failureCause: "unexpectedResponse" });
}

export function createEndpoints(
  transport: Transport,
  options: Pick<HttpRequest, "accessToken" | "signal"> = {},
): Endpoints {
  async function requestBody<Body>(
    request: RouteRequest<Body>,
    isBody: Guard<Body>,
  ): Promise<Body> {
    const response = await transport({ ...request, ...options });
    if (response.status === 200 && isBody(response.body)) return response.body;
    throw createResponseError(response);
  }

  async function requestNoContent(request: RouteRequest<undefined>): Promise<void> {
    const response = await transport({ ...request, ...options });
    if (response.status !== 204) throw createResponseError(response);
  }

  return {
    registerDevice: (deviceId) =>
      requestBody(buildRequest("POST", "/auth/device", { body: { deviceId } }), isDeviceToken),
    restoreDevice: (deviceId) =>
      requestBody(buildRequest("POST", "/auth/restore", { body: { deviceId } }), isDeviceToken),
    deleteDevice: () => requestNoContent(buildRequest("DELETE", "/auth/device", {})),
    putPlant: (body) =>
      requestBody(buildRequest("PUT", "/plants/{id}", { path: body, body }), isPlantRecord),
    putCheck: (body) =>
      requestBody(buildRequest("PUT", "/checks/{id}", { path: body, body }), isCheckRecord),
    putCareNote: (body) =>
      requestBody(buildRequest("PUT", "/care-notes/{id}", { path: body, body }), isCareNoteRecord),
    deleteCoordinates: () => requestNoContent(buildRequest("DELETE", "/checks/coordinates", {})),
    postBatch: (body) => requestBody(buildRequest("POST", "/sync/batch", { body }), isRecordBatch),
    getChanges: (cursor, limit = MAX_TRANSFER_SIZE) =>
      requestBody(buildRequest("GET", "/sync/changes", { query: { cursor, limit } }), isChangePage),
    postSignal: (body) => requestNoContent(buildRequest("POST", "/signals", { body })),
    getRegions: (prefix) =>
      requestBody(buildRequest("GET", "/signals/regions", { query: { prefix } }), isRegionList),
  };
}
