import type { ExpoConfig } from 'expo/config';
import path from 'node:path';
import { version } from './package.json';
import publisher from './publisher.json';

const PAGE_COLOR = '#0D1033';
const ICON_BACKGROUND_COLOR = '#3F26A4';

// Notifee ships its Android core in a local Maven repository, which Gradle does not find in a workspace.
const NOTIFEE_REPOSITORY = path.join(
  path.dirname(require.resolve('@notifee/react-native/package.json')),
  'android/libs',
);

/** The project template or a library declares these, and the app does not use them. */
const BLOCKED_PERMISSIONS = [
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.RECORD_AUDIO',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

const config: ExpoConfig = {
  name: 'Orbitling',
  slug: 'orbitling',
  version,
  platforms: ['ios', 'android'],
  // Tablets rotate through ios.supportsTablet and with-tablet-rotation.
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: publisher.iosBundleId,
    buildNumber: String(publisher.buildNumber),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription: 'Orbitling finds quiz games on your Wi-Fi so that you can play together.',
      NSBonjourServices: ['_orbitling._tcp'],
    },
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
  },
  android: {
    package: publisher.androidPackage,
    versionCode: publisher.buildNumber,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 200, backgroundColor: PAGE_COLOR }],
    ['expo-build-properties', { android: { extraMavenRepos: [NOTIFEE_REPOSITORY] } }],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    [
      'expo-camera',
      {
        cameraPermission: "Orbitling uses the camera to scan a game's join code. It saves no pictures.",
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: false,
        savePhotosPermission: 'Orbitling saves certificates to your photos.',
        granularPermissions: [],
      },
    ],
    [
      './plugins/with-android-resources.ts',
      {
        'drawable-xxxhdpi/notification_icon.png': './assets/notification-icon.png',
        'xml/data_extraction_rules.xml': './plugins/data-extraction-rules.xml',
      },
    ],
    './plugins/with-data-extraction-rules.ts',
    './plugins/with-tablet-rotation.ts',
    './plugins/without-metrics-upload.ts',
  ],
};

export default config;
