const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const Sqlite = require('better-sqlite3');
const startCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** Skia and SQLite start out here, because they need parts of Node that the tests' sandbox goes without. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    Object.assign(this.global, { CanvasKit: await startCanvasKit(), Sqlite });
  }
};
