import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from "expo/config-plugins";
import { cp } from "node:fs/promises";
import path from "node:path";

const RESOURCE_DIRECTORY = "plugins/androidBackupRules";

const withResources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const outputDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      await cp(path.join(projectRoot, RESOURCE_DIRECTORY), outputDirectory, { recursive: true });
      return modConfig;
    },
  ]);

/** Adds the database and the photos to a device-to-device transfer, but not to the cloud backup. */
const withAndroidBackupRules: ConfigPlugin = (config) =>
  withAndroidManifest(withResources(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:fullBackupContent"] = "@xml/backup_rules";
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return modConfig;
  });

export default withAndroidBackupRules;
