import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { cp } from 'node:fs/promises';
import path from 'node:path';

/** Copies files into the Android project. Keys are paths under `res/`, and values are paths under the project root. */
const withAndroidResources: ConfigPlugin<Record<string, string>> = (config, sourcePaths) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      for (const [resourcePath, sourcePath] of Object.entries(sourcePaths)) {
        await cp(path.join(projectRoot, sourcePath), path.join(platformProjectRoot, 'app/src/main/res', resourcePath));
      }
      return modConfig;
    },
  ]);

export default withAndroidResources;
