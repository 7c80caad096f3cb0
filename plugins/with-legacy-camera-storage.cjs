const { withAndroidManifest } = require("expo/config-plugins");

const STORAGE_PERMISSION = "android.permission.WRITE_EXTERNAL_STORAGE";
const ANDROID_9_SDK_VERSION = "28";

/**
 * Limits the storage permission to Android 9 and older. It cannot be removed: on those versions
 * expo-image-picker refuses to open the camera without it.
 */
module.exports = function withLegacyCameraStorage(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { $: attributes } = modConfig.modResults.manifest["uses-permission"].find(
      ({ $ }) => $["android:name"] === STORAGE_PERMISSION,
    );
    attributes["android:maxSdkVersion"] = ANDROID_9_SDK_VERSION;
    // The libraries' own manifests declare a higher limit.
    attributes["tools:replace"] = "android:maxSdkVersion";
    return modConfig;
  });
};
