import { renderRouter } from 'expo-router/testing-library';

/** Starts the real app, as index.ts does. It opens whatever this test file has stored on the phone so far. */
export function launchApp() {
  jest.requireActual('@/lib/device/polyfills');
  return renderRouter('./app');
}
