// Config plugin. Android caps AsyncStorage at 6 MB unless this Gradle property raises it.
const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => ({
    ...gradle,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    ),
  }));
