const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const withTimeZone = require('./with-time-zone');

let canvasKitPromise;

/** Skia's Jest mock runs the real Skia API on CanvasKit, so an invalid path or shader fails a test. */
module.exports = class ScreenEnvironment extends withTimeZone(ReactNativeEnvironment) {
  async setup() {
    await super.setup();
    canvasKitPromise ??= initializeCanvasKit();
    this.global.CanvasKit = await canvasKitPromise;
    // CanvasKit recognizes a gradient's colors with instanceof, so the test realm shares its constructor.
    this.global.Float32Array = Float32Array;
  }
};
