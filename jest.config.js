const SUPPORT_DIRECTORY = '<rootDir>/apps/mobile/test/support';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/react-native-skia',
  'phosphor-react-native',
  'react-error-boundary',
  '@noble',
  'uisfx',
];

const sharedConfig = {
  roots: ['<rootDir>/apps', '<rootDir>/packages'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createScreenProject(platform, testMatch) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: `${SUPPORT_DIRECTORY}/screen-environment.js`,
    resolver: `${SUPPORT_DIRECTORY}/resolver.js`,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['@shopify/react-native-skia/jestSetup.js', `${SUPPORT_DIRECTORY}/setup.js`],
  };
}

// `*.test.ts` runs in plain Node. `*.test.tsx` renders with React Native, and the acceptance checks do so twice.
module.exports = {
  testTimeout: 120_000,
  // The default leaves one core free, which halves the speed on two.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      testEnvironment: `${SUPPORT_DIRECTORY}/logic-environment.js`,
    },
    createScreenProject('ios', ['**/*.test.tsx']),
    createScreenProject('android', ['**/test/acceptance/*.test.tsx']),
  ],
};
