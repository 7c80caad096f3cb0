import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import sharp from "sharp";

const PROJECT_DIRECTORY = new URL("..", import.meta.url);

const config = JSON.parse(
  execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: "1" },
  }),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const applicationAttributes = manifest.application[0].$;
const requestedPermissions = new Map(
  manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => [$["android:name"].replace("android.permission.", ""), $]),
);

const readProjectFile = (path) => readFileSync(new URL(path, PROJECT_DIRECTORY));

test("names the app TrapTally", () => {
  const appName = android.strings.resources.string.find(({ $ }) => $.name === "app_name");

  assert.equal(appName._, "TrapTally");
  assert.equal(ios.infoPlist.CFBundleDisplayName, "TrapTally");
});

test("uses one bundle identifier on both platforms", () => {
  assert.equal(config.android.package, "org.traptally.app");
  assert.equal(config.ios.bundleIdentifier, config.android.package);
});

test("registers the traptally URL scheme", () => {
  assert.ok(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes.includes("traptally"));
});

test("supports the iPad", () => {
  assert.equal(config.ios.supportsTablet, true);
});

test("keeps the light interface style in dark mode", () => {
  assert.equal(ios.infoPlist.UIUserInterfaceStyle, "Light");
});

test("has a 1024 px image for each icon and the splash screen", async () => {
  const { foregroundImage, monochromeImage } = config.android.adaptiveIcon;
  const [, splashOptions] = config.plugins.find(([name]) => name === "expo-splash-screen");

  for (const path of [config.icon, foregroundImage, monochromeImage, splashOptions.image]) {
    const { width, height } = await sharp(readProjectFile(path)).metadata();
    assert.deepEqual([width, height], [1024, 1024], path);
  }
});

test("requests only the Android permissions in use", () => {
  assert.deepEqual([...requestedPermissions.keys()].sort(), [
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "CAMERA",
    "INTERNET",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("requests the storage permission only up to Android 9", () => {
  assert.equal(requestedPermissions.get("WRITE_EXTERNAL_STORAGE")["android:maxSdkVersion"], "28");
});

const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));

test("declares only the iOS permissions in use", () => {
  assert.deepEqual(usageKeys.toSorted(), [
    "NSCameraUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    "NSPhotoLibraryAddUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
});

test("replaces each default iOS permission text", () => {
  for (const key of usageKeys) assert.match(ios.infoPlist[key], /^TrapTally /, key);
});

test("raises Android's storage limit to 1024 MB", () => {
  const property = android.gradleProperties.find(({ key }) => key === "AsyncStorage_db_size_in_MB");

  assert.equal(property.value, "1024");
});

test("excludes the session from cloud backup", () => {
  assert.equal(applicationAttributes["android:allowBackup"], "false");
  assert.equal(ios.infoPlist.RCTAsyncStorageExcludeFromBackup, true);
});

test("excludes the session from Android's device transfer", () => {
  assert.equal(applicationAttributes["android:dataExtractionRules"], "@xml/data_extraction_rules");
  assert.match(
    readProjectFile("plugins/data_extraction_rules.xml").toString(),
    /<device-transfer>.*<exclude domain="database" path="\." \/>.*<\/device-transfer>/s,
  );
});
