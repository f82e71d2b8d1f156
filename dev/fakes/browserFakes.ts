import { systemClock } from "@/services/clock";
import { reportErrorToDeviceLog } from "@/services/platform/errorLog";
import { createLocationServices } from "@/services/platform/locationWatch";
import { expoPhotoPicker } from "@/services/platform/photoPicker";
import type { PlatformServices } from "@/services/platform/platformServices";

import { browserBackupFiles } from "./backupFiles";
import { browserDateTimePicker } from "./dateTimePicker";
import { browserFileSharing } from "./fileSharing";
import { installFontScale } from "./fontScale";
import { browserPositionSource } from "./geolocation";
import { createFakeNotifications, grantedPermission } from "./notifications";
import { openBrowserPhotoFiles } from "./photoFiles";
import { browserSecureStore } from "./secureStore";
import { loadBrowserTownAsset } from "./townAsset";

/** Returns replacements for the services that a browser lacks. */
export async function createBrowserFakes(): Promise<Partial<PlatformServices>> {
  installFontScale();
  globalThis.trefoilNotifications = createFakeNotifications();
  return {
    notifications: globalThis.trefoilNotifications,
    notificationPermission: grantedPermission,
    ...createLocationServices(browserPositionSource, systemClock, reportErrorToDeviceLog),
    backupFiles: browserBackupFiles,
    secureStore: browserSecureStore,
    photoFiles: await openBrowserPhotoFiles(),
    photoPicker: { ...expoPhotoPicker, recoverPhoto: async () => null },
    openTownConnection: await loadBrowserTownAsset(),
    fileSharing: browserFileSharing,
    dateTimePicker: browserDateTimePicker,
    interceptBackButton: () => () => {},
    setNativeAppearance: () => {},
    openSystemSettings: async () =>
      alert("A phone opens its Settings here. In a browser, change this site's permissions."),
  };
}
