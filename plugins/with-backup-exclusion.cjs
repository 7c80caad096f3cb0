const fs = require("node:fs/promises");
const path = require("node:path");

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const RULES_NAME = "data_extraction_rules";

function referenceRules(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  application.$["android:dataExtractionRules"] = `@xml/${RULES_NAME}`;
  return modConfig;
}

async function copyRules(modConfig) {
  const { projectRoot } = modConfig.modRequest;
  const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
  const fileName = `${RULES_NAME}.xml`;
  await fs.cp(path.join(__dirname, fileName), path.join(resourceDirectory, "xml", fileName));
  return modConfig;
}

/**
 * Keeps the session token and the device id on the phone that they were issued to. From Android 12,
 * `allowBackup: false` stops cloud backup but not device-to-device transfer.
 */
module.exports = function withBackupExclusion(config) {
  return withDangerousMod(withAndroidManifest(config, referenceRules), ["android", copyRules]);
};
