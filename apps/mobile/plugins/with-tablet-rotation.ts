import { withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const ANCHOR = 'super.onCreate(null)';
const ROTATION_STATEMENT = `
    if (resources.configuration.smallestScreenWidthDp >= 600) {
      requestedOrientation = android.content.pm.ActivityInfo.SCREEN_ORIENTATION_FULL_USER
    }`;

/** The Android manifest has one orientation for all screen sizes, so a tablet overrides it when the activity starts. */
const withTabletRotation: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    const { contents, path } = modConfig.modResults;
    if (contents.includes(ROTATION_STATEMENT)) return modConfig;
    if (!contents.includes(ANCHOR)) throw new Error(`Expected "${ANCHOR}" in ${path}`);
    modConfig.modResults.contents = contents.replace(ANCHOR, ANCHOR + ROTATION_STATEMENT);
    return modConfig;
  });

export default withTabletRotation;
