const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

const withTimeZone = require('./withTimeZone');

/** Adds Skia's WebAssembly build to React Native's environment, so that tests draw and read real pixels. */
module.exports = class SkiaEnvironment extends withTimeZone(ReactNativeEnvironment) {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await initializeCanvasKit();
  }
};
