import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import publisher from './publisher.json';

const PAGE_COLOR = '#0D1033';

const config: ExpoConfig = {
  name: 'Orbitling',
  slug: 'orbitling',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE_COLOR,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: publisher.iosBundleId, supportsTablet: true },
  android: {
    package: publisher.androidPackage,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: PAGE_COLOR,
    },
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 200, backgroundColor: PAGE_COLOR }],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    [
      'expo-media-library',
      {
        photosPermission: false,
        savePhotosPermission: 'Orbitling saves certificates to your photos.',
        granularPermissions: [],
      },
    ],
  ],
};

export default config;
