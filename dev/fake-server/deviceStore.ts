import { randomUUID } from "node:crypto";

import type { DeviceToken } from "@/services/api/apiTypes";

import { HttpError } from "./httpError";
import { Journal } from "./journal";

interface Device {
  id: string;
  syncEpoch: string;
  journal: Journal;
}

export class DeviceStore {
  private readonly devicesById = new Map<string, Device>();
  private readonly devicesByToken = new Map<string, Device>();

  constructor(private readonly maxRecordCount: number) {}

  registerDevice(id: string): DeviceToken {
    if (!this.devicesById.has(id)) {
      this.devicesById.set(id, {
        id,
        syncEpoch: randomUUID(),
        journal: new Journal(this.maxRecordCount),
      });
    }
    return this.restoreDevice(id);
  }

  restoreDevice(id: string): DeviceToken {
    const device = this.devicesById.get(id);
    if (!device) throw new HttpError(404, "deviceId does not name a device", "unknown_device");
    const accessToken = randomUUID();
    this.devicesByToken.set(accessToken, device);
    return { accessToken, syncEpoch: device.syncEpoch };
  }

  authenticateToken(accessToken = ""): Device {
    const device = this.devicesByToken.get(accessToken);
    if (!device || this.devicesById.get(device.id) !== device) {
      throw new HttpError(401, "the bearer token is missing or invalid", "invalid_token");
    }
    return device;
  }

  deleteDevice(id: string): void {
    this.devicesById.delete(id);
  }

  deleteAllDevices(): void {
    this.devicesById.clear();
  }

  expireTokens(): void {
    this.devicesByToken.clear();
  }
}
