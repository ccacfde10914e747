const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

// Jest takes one resolver. The second runs worklets on the JavaScript thread.
module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    defaultResolver: (path, narrowed) =>
      resolveReactNative(path, { ...narrowed, defaultResolver: options.defaultResolver }),
  });
