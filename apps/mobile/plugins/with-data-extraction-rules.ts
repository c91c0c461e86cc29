import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** Since Android 12, `allowBackup="false"` does not stop a transfer to another device. These rules do. */
const withDataExtractionRules: ConfigPlugin = (config) => {
  if (config.android?.allowBackup !== false) {
    throw new Error('android.allowBackup must be false, because Android 11 and earlier ignore dataExtractionRules');
  }
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
};

export default withDataExtractionRules;
