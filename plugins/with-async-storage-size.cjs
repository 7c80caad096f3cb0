const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/**
 * Raises the limit of AsyncStorage's Android database from 6 MB to `sizeMb`. A project of 100,000
 * events takes about 70 MB. The limit reserves no disk space.
 */
module.exports = function withAsyncStorageSize(config, { sizeMb }) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(sizeMb),
    );
    return modConfig;
  });
};
