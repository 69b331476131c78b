import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** AsyncStorage stops at 6 MB on Android, and 5,000 full notes in Kannada take about 35. The limit reserves no space. */
const withRoomForRecords: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      '256',
    );
    return mod;
  });

export default withRoomForRecords;
