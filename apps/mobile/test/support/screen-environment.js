const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const withTimeZone = require('./with-time-zone');

let canvasKitPromise;

/** CanvasKit tests `colors instanceof Array`, which is false for an array from a test's realm. */
function acceptForeignColorArrays(canvasKit) {
  for (const name of ['MakeLinearGradient', 'MakeRadialGradient']) {
    const makeGradient = canvasKit.Shader[name];
    canvasKit.Shader[name] = (first, second, colors, ...rest) => makeGradient(first, second, [...colors], ...rest);
  }
  return canvasKit;
}

/** Skia's Jest mock runs the real Skia API on CanvasKit, so an invalid path or shader fails a test. */
module.exports = class ScreenEnvironment extends withTimeZone(ReactNativeEnvironment) {
  async setup() {
    await super.setup();
    canvasKitPromise ??= initializeCanvasKit().then(acceptForeignColorArrays);
    this.global.CanvasKit = await canvasKitPromise;
    // CanvasKit recognizes a gradient's colors with instanceof, so the test realm shares its constructor.
    this.global.Float32Array = Float32Array;
  }
};
