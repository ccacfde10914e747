const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

// As Metro does. In a library's CommonJS build, a worklet would capture whole modules.
const preferSource = (manifest) =>
  typeof manifest['react-native'] === 'string' ? { ...manifest, main: manifest['react-native'] } : manifest;

// Jest takes one resolver, so these are chained. The worklets' one runs them on the JavaScript thread.
module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    defaultResolver: (path, narrowed) =>
      resolveReactNative(path, {
        ...narrowed,
        defaultResolver: options.defaultResolver,
        packageFilter: preferSource,
      }),
  });
