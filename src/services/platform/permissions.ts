import type { PermissionResponse } from "expo";
import { Camera } from "expo-camera";
import * as Location from "expo-location";

/** "denied" can be requested again; "blocked" changes only in the system settings. */
export type PermissionStatus = "undetermined" | "granted" | "denied" | "blocked";

export interface Permission {
  getStatus: () => Promise<PermissionStatus>;
  request: () => Promise<PermissionStatus>;
}

function toPermissionStatus({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  const permissionStatus: `${typeof status}` = status;
  return permissionStatus === "denied" && !canAskAgain ? "blocked" : permissionStatus;
}

export const expoCameraPermission: Permission = {
  getStatus: async () => toPermissionStatus(await Camera.getCameraPermissionsAsync()),
  request: async () => toPermissionStatus(await Camera.requestCameraPermissionsAsync()),
};

export const expoLocationPermission: Permission = {
  getStatus: async () => toPermissionStatus(await Location.getForegroundPermissionsAsync()),
  request: async () => toPermissionStatus(await Location.requestForegroundPermissionsAsync()),
};
