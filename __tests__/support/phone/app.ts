import type * as TestingLibrary from 'expo-router/testing-library';

import { closeDatabases } from './sqlite';

// The library would register its own clean-up hook each time it loads, which Jest forbids inside a test.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';

let running: typeof TestingLibrary | undefined;

function killApp(): void {
  running?.cleanup();
  running = undefined;
  jest.clearAllTimers();
  closeDatabases();
}

afterEach(killApp);

/**
 * Starts the real app from cold, killing any that is running. What is on the phone stays.
 * Every module loads afresh, so take `screen`, `fireEvent` and the rest from the result.
 */
export function launchApp(): typeof TestingLibrary {
  killApp();
  jest.resetModules();
  jest.requireActual('@/lib/device/polyfills');
  const reanimated = jest.requireActual('react-native-reanimated');
  reanimated.setUpTests();
  // It warns of what Jest lacks, such as a gravity sensor.
  reanimated.configureReanimatedLogger({ level: reanimated.ReanimatedLogLevel.error });
  running = jest.requireActual('expo-router/testing-library');
  running.configure({ asyncUtilTimeout: 60_000 });
  running.renderRouter('./app');
  return running;
}
