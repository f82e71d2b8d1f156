import { createHash, randomUUID } from "node:crypto";
import { createStore } from "zustand/vanilla";

import { ApiError } from "@/services/api/apiError";
import type { DateTimePicker } from "@/services/platform/dateTimePicker";
import type { FileSharing } from "@/services/platform/fileSharing";
import type { KeyValueStore } from "@/services/platform/keyValueStore";
import type { Permission, PermissionStatus } from "@/services/platform/permissions";
import type { PhotoFiles } from "@/services/platform/photoFiles";
import type { PlatformServices } from "@/services/platform/platformServices";
import { createFakeNotifications, type FakeNotifications } from "@dev/fakes/notifications";
import { inertPressGuard } from "@dev/fakes/pressGuard";

import { createFakeBackupFiles, type FakeBackupFiles } from "./fakeBackupFiles";
import { createFakeSockets, type FakeSockets } from "./fakeSocket";
import { openNodeConnection } from "./nodeConnection";
import { openTestTownConnection } from "./testTowns";
import { listWorkbookTexts } from "../spreadsheet";

function createFakeObservable(initialValue: boolean) {
  const store = createStore(() => initialValue);
  return {
    getValue: store.getState,
    subscribe: store.subscribe,
    setValue: (value: boolean) => store.setState(value),
  };
}

function createFakeKeyValueStore(): KeyValueStore {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

interface FakePermission extends Permission {
  status: PermissionStatus;
  requestCount: number;
}

/** `request` changes `status` to `requestedStatus`, as the user's answer to the prompt would. */
export function createFakePermission(
  status: PermissionStatus,
  requestedStatus: PermissionStatus = status,
): FakePermission {
  const permission: FakePermission = {
    status,
    requestCount: 0,
    getStatus: async () => permission.status,
    request: async () => {
      permission.requestCount += 1;
      permission.status = requestedStatus;
      return permission.status;
    },
  };
  return permission;
}

/** The content of a saved file is the URI that it was saved from. */
function createFakePhotoFiles(temporaryUris: Set<string>): PhotoFiles {
  const files = new Map<string, string>();
  return {
    saveFile: async (sourceUri, path) => {
      temporaryUris.delete(sourceUri);
      files.set(path, sourceUri);
    },
    copyFile: async (sourceUri, path) => void files.set(path, sourceUri),
    getUri: (path) => `file:///documents/photos/${path}`,
    readBase64: async (path) => {
      const content = files.get(path);
      return content === undefined ? null : btoa(content);
    },
    readBytes: async (path) => {
      const content = files.get(path);
      return content === undefined ? null : Buffer.from(content, "latin1");
    },
    getTotalByteCount: async () => [...files.values()].reduce((sum, { length }) => sum + length, 0),
    listPaths: async () => [...files.keys()],
    deleteFiles: async (paths) => paths.forEach((path) => files.delete(path)),
    deleteTemporaryFile: async (uri) => void temporaryUris.delete(uri),
    listTemporaryUris: async () => [...temporaryUris],
    isStorageFull: () => false,
  };
}

interface FakeFileSharing extends FileSharing {
  /** The latest export. The content of a PDF is its HTML, and that of a workbook its texts. */
  sharedFile: { fileName: string; content: string } | null;
}

function createFakeFileSharing(): FakeFileSharing {
  async function shareFile(fileName: string, content: string): Promise<void> {
    fileSharing.sharedFile = { fileName, content };
  }
  const fileSharing: FakeFileSharing = {
    sharedFile: null,
    sharePdf: shareFile,
    shareXlsx: (fileName, workbook) => shareFile(fileName, listWorkbookTexts(workbook).join("\n")),
    deleteFiles: async () => {
      fileSharing.sharedFile = null;
    },
  };
  return fileSharing;
}

/** A dialog in which the user picks `time`, or which the user dismisses if it is null. */
export function createFakeDateTimePicker(time: number | null): DateTimePicker {
  return { type: "dialog", openDialog: async () => time };
}

export interface FakePlatform extends PlatformServices, FakeSockets {
  /** The files in the cache directories of the camera and the compressor. */
  temporaryUris: Set<string>;
  /** The arguments of each call to `reportError`. */
  reportedErrors: { operation: string; error: unknown }[];
  fileSharing: FakeFileSharing;
  notifications: FakeNotifications;
  backupFiles: FakeBackupFiles;
  isOnline: ReturnType<typeof createFakeObservable>;
  isInForeground: ReturnType<typeof createFakeObservable>;
}

/** A phone that is offline at first. Its storage outlives an app instance, as a real one's does. */
export function createFakePlatform(): FakePlatform {
  const connection = openNodeConnection();
  const temporaryUris = new Set<string>();
  const reportedErrors: FakePlatform["reportedErrors"] = [];
  return {
    temporaryUris,
    reportedErrors,
    reportError: (operation, error) => void reportedErrors.push({ operation, error }),
    pressGuard: inertPressGuard,
    apiUrl: "http://127.0.0.1:0",
    transport: () => Promise.reject(new ApiError("the fake platform has no server")),
    digestText: async (text) => createHash("sha256").update(text).digest("hex"),
    ...createFakeSockets(),
    createId: randomUUID,
    openConnection: async () => ({ ...connection, close: async () => {} }),
    openTownConnection: openTestTownConnection,
    keyValueStore: createFakeKeyValueStore(),
    secureStore: createFakeKeyValueStore(),
    isOnline: createFakeObservable(false),
    isInForeground: createFakeObservable(true),
    cameraPermission: createFakePermission("granted"),
    locationPermission: createFakePermission("granted"),
    notificationPermission: createFakePermission("undetermined", "granted"),
    notifications: createFakeNotifications(),
    openSystemSettings: async () => {},
    areLocationServicesEnabled: async () => true,
    findLocation: async () => ({
      type: "found",
      coordinates: { lat: 57.64911, lon: 10.40744 },
      accuracyMeters: 12,
    }),
    watchLocation: () => () => {},
    getDistanceUnit: () => "km",
    getTimeSettings: () => ({}),
    getCameraZoom: (magnification) => (magnification - 1) / 5,
    compressPhoto: async (sourceUri) => {
      const uri = `${sourceUri}.compressed`;
      temporaryUris.add(uri);
      return uri;
    },
    backupFiles: createFakeBackupFiles(),
    photoFiles: createFakePhotoFiles(temporaryUris),
    photoPicker: {
      pickPhoto: async (source) => {
        temporaryUris.add(source);
        return source;
      },
      recoverPhoto: async () => null,
    },
    fileSharing: createFakeFileSharing(),
    dateTimePicker: createFakeDateTimePicker(null),
    haptics: { playImpact: () => {}, playSelection: () => {}, playSuccess: () => {} },
    interceptBackButton: () => () => {},
    setNativeAppearance: () => {},
    copyText: async () => {},
  };
}
