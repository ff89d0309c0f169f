/** Raises AsyncStorage's 6 MB limit on Android, which a long day of offline sales can reach. */
const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

const DATABASE_SIZE_MEGABYTES = 64;

module.exports = function withStorageLimit(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(DATABASE_SIZE_MEGABYTES),
    );
    return gradleConfig;
  });
};
