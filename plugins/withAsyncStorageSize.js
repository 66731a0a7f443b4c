const {AndroidConfig, withGradleProperties} = require('expo/config-plugins');

/** Raises Android's 6 MB limit on the AsyncStorage database. */
module.exports = function withAsyncStorageSize(config, {sizeMegabytes}) {
  return withGradleProperties(config, gradleConfig => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMegabytes),
    );
    return gradleConfig;
  });
};
