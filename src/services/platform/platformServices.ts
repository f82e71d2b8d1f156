import { setStringAsync } from "expo-clipboard";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import { openSettings } from "expo-linking";

import { createHttpTransport, type Transport } from "@/services/api/transport";

import { setNativeAppearance } from "./appearance";
import { interceptBackButton } from "./backButton";
import { expoBackupFiles, type BackupFiles } from "./backupFiles";
import { getCameraZoom } from "./cameraZoom";
import { nativeDateTimePicker, type DateTimePicker } from "./dateTimePicker";
import { reportErrorToDeviceLog, type ReportError } from "./errorLog";
import { expoFileSharing, type FileSharing } from "./fileSharing";
import { foregroundMonitor } from "./foreground";
import { expoHaptics, type Haptics } from "./haptics";
import { asyncKeyValueStore, expoSecureStore, type KeyValueStore } from "./keyValueStore";
import { getDistanceUnit, getTimeSettings } from "./locale";
import { createLocationServices, type LocationServices } from "./locationWatch";
import { createOnlineMonitor } from "./network";
import { createNotifications, notificationPermission, type Notifications } from "./notifications";
import type { Observable } from "./observable";
import { expoCameraPermission, expoLocationPermission, type Permission } from "./permissions";
import { compressExpoPhoto, type CompressPhoto } from "./photoCompressor";
import { expoPhotoFiles, type PhotoFiles } from "./photoFiles";
import { expoPhotoPicker, type PhotoPicker } from "./photoPicker";
import { expoPositionSource } from "./positionSource";
import { openWebSocket, type OpenSocket } from "./socket";
import { openExpoConnection, type SqlConnection } from "./sqlite";
import { openExpoTownConnection } from "./townAsset";
import { systemClock } from "../clock";
import { createPressGuard, type PressGuard } from "../pressGuard";

/** Everything that touches the device. An entry point passes these to `<App>`. */
export interface PlatformServices extends LocationServices {
  apiUrl: string;
  transport: Transport;
  openSocket: OpenSocket;
  createId: () => string;
  /** Returns the SHA-256 digest in hexadecimal. */
  digestText: (text: string) => Promise<string>;
  reportError: ReportError;
  pressGuard: PressGuard;
  openConnection: () => Promise<SqlConnection>;
  openTownConnection: () => Promise<SqlConnection>;
  keyValueStore: KeyValueStore;
  secureStore: KeyValueStore;
  isOnline: Observable<boolean>;
  isInForeground: Observable<boolean>;
  cameraPermission: Permission;
  locationPermission: Permission;
  notificationPermission: Permission;
  notifications: Notifications;
  openSystemSettings: () => Promise<void>;
  areLocationServicesEnabled: () => Promise<boolean>;
  getDistanceUnit: typeof getDistanceUnit;
  getTimeSettings: typeof getTimeSettings;
  getCameraZoom: typeof getCameraZoom;
  compressPhoto: CompressPhoto;
  backupFiles: BackupFiles;
  photoFiles: PhotoFiles;
  photoPicker: PhotoPicker;
  fileSharing: FileSharing;
  dateTimePicker: DateTimePicker;
  haptics: Haptics;
  interceptBackButton: typeof interceptBackButton;
  setNativeAppearance: typeof setNativeAppearance;
  copyText: (text: string) => Promise<unknown>;
}

export function createPlatformServices(apiUrl: string): PlatformServices {
  return {
    apiUrl,
    transport: createHttpTransport(apiUrl),
    openSocket: openWebSocket,
    createId: randomUUID,
    digestText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    reportError: reportErrorToDeviceLog,
    pressGuard: createPressGuard(systemClock),
    openConnection: openExpoConnection,
    openTownConnection: openExpoTownConnection,
    keyValueStore: asyncKeyValueStore,
    secureStore: expoSecureStore,
    isOnline: createOnlineMonitor(),
    isInForeground: foregroundMonitor,
    cameraPermission: expoCameraPermission,
    locationPermission: expoLocationPermission,
    notificationPermission,
    notifications: createNotifications(reportErrorToDeviceLog),
    openSystemSettings: openSettings,
    areLocationServicesEnabled: expoPositionSource.areServicesEnabled,
    ...createLocationServices(expoPositionSource, systemClock, reportErrorToDeviceLog),
    getDistanceUnit,
    getTimeSettings,
    getCameraZoom,
    compressPhoto: compressExpoPhoto,
    backupFiles: expoBackupFiles,
    photoFiles: expoPhotoFiles,
    photoPicker: expoPhotoPicker,
    fileSharing: expoFileSharing,
    dateTimePicker: nativeDateTimePicker,
    haptics: expoHaptics,
    interceptBackButton,
    setNativeAppearance,
    copyText: setStringAsync,
  };
}
