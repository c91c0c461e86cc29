const resolveWorklets = require('react-native-worklets/jest/resolver');

// Jest takes one resolver, so this one adds what React Native's does: it lets the preset mock files that `exports` hides.
module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    packageFilter: (manifest) => (manifest.name === 'react-native' ? { ...manifest, exports: undefined } : manifest),
  });
