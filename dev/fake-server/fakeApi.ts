import { ValidationError, type Schema } from "yup";

import type { HttpRequest, HttpResponse } from "@/services/api/transport";

import { DeviceStore } from "./deviceStore";
import { HttpError } from "./httpError";
import * as schemas from "./requestSchemas";
import { SignalStore } from "./signalStore";

const RECORD_ID = /(?<=^PUT \/[\w-]+\/).+/;

function parseValue<Value>(schema: Schema<Value>, value: unknown): Value {
  return schema.validateSync(value, { stripUnknown: true });
}

/** The API's routes in memory, without a socket. It has no rate limits. */
export class FakeApi {
  readonly devices: DeviceStore;
  readonly signals = new SignalStore();

  constructor({ maxRecordCount = 200_000 } = {}) {
    this.devices = new DeviceStore(maxRecordCount);
  }

  handleRequest(request: HttpRequest): HttpResponse {
    try {
      const body = this.routeRequest(request);
      return body === undefined ? { status: 204 } : { status: 200, body };
    } catch (error) {
      if (error instanceof ValidationError) return { status: 422, body: { detail: error.message } };
      if (!(error instanceof HttpError)) throw error;
      return { status: error.status, body: { detail: error.message, code: error.code } };
    }
  }

  private routeRequest({ method, url, body, accessToken }: HttpRequest): unknown {
    const { devices, signals } = this;
    const { pathname, searchParams } = new URL(url, "http://localhost");
    const getDevice = () => devices.authenticateToken(accessToken);
    const parseRecord = <Value extends { id: string }>(schema: Schema<Value>): Value => {
      const record = parseValue(schema, body);
      if (pathname.endsWith(`/${record.id}`)) return record;
      throw new HttpError(422, "id must equal the id in the path");
    };

    switch (`${method} ${pathname}`.replace(RECORD_ID, ":id")) {
      case "GET /health":
        return { status: "ok" };
      case "POST /auth/device":
        return devices.registerDevice(parseValue(schemas.credentialsSchema, body).deviceId);
      case "POST /auth/restore":
        return devices.restoreDevice(parseValue(schemas.credentialsSchema, body).deviceId);
      case "DELETE /auth/device":
        return devices.deleteDevice(getDevice().id);
      case "PUT /plants/:id":
        return getDevice().journal.putPlant(parseRecord(schemas.plantSchema));
      case "PUT /checks/:id":
        return getDevice().journal.putCheck(parseRecord(schemas.checkSchema));
      case "PUT /care-notes/:id":
        return getDevice().journal.putCareNote(parseRecord(schemas.careNoteSchema));
      case "DELETE /checks/coordinates":
        return getDevice().journal.clearCoordinates();
      case "POST /sync/batch":
        return getDevice().journal.storeBatch(parseValue(schemas.batchSchema, body));
      case "GET /sync/changes": {
        const { journal } = getDevice();
        const query = parseValue(schemas.changesQuerySchema, Object.fromEntries(searchParams));
        return journal.readChanges(query.cursor, query.limit);
      }
      case "POST /signals": {
        const { id } = getDevice();
        return signals.addSignal(parseValue(schemas.signalSchema, body), id);
      }
      case "GET /signals/regions":
        getDevice();
        return signals.countByRegion(
          parseValue(schemas.prefixesSchema, searchParams.getAll("prefix")),
        );
      default:
        throw new HttpError(404, `no route matches ${method} ${pathname}`);
    }
  }
}
