import type * as TestingLibrary from 'expo-router/testing-library';

import { resetAppState } from './appState';
import { closeDatabases } from './sqlite';

// The library would register its own clean-up hook each time it loads, which Jest forbids inside a test.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';

let running: typeof TestingLibrary | undefined;
let remount: () => void;

function killApp(): void {
  running?.cleanup();
  running = undefined;
  jest.clearAllTimers();
  closeDatabases();
  resetAppState();
}

afterEach(killApp);

/**
 * Starts the real app from cold, killing any that is running. What is on the phone stays.
 * Every module loads afresh, so take `screen`, `fireEvent` and the rest from the result.
 */
export function launchApp(): typeof TestingLibrary {
  killApp();
  jest.resetModules();
  jest.requireActual('@/lib/device/runtime/polyfills');
  const reanimated = jest.requireActual('react-native-reanimated');
  reanimated.setUpTests();
  // It warns of what Jest lacks, such as a gravity sensor.
  reanimated.configureReanimatedLogger({ level: reanimated.ReanimatedLogLevel.error });
  running = jest.requireActual('expo-router/testing-library');
  running.configure({ asyncUtilTimeout: 60_000 });
  const { createElement, Fragment, useReducer } = jest.requireActual('react');
  function Activity({ children }) {
    const [key, next] = useReducer((count) => count + 1, 0);
    remount = next;
    return createElement(Fragment, { key }, children);
  }
  running.renderRouter('./app', { wrapper: Activity });
  return running;
}

/** As Android does after a change of language or font size: the root mounts again while JavaScript lives on. */
export const recreateActivity = () => running.act(async () => remount());
