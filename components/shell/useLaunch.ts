import { useEffect } from 'react';
import { create } from 'zustand';

import { launch } from '@/lib/features/launch';
import { openDeviceStorage } from '@/lib/storage/deviceStorage';

type LaunchState =
  | { stage: 'starting' }
  | { stage: 'waiting' }
  | { stage: 'ready' }
  | { stage: 'failed'; error: unknown; retry(): Promise<void> };

// Kept outside React: Android can recreate the activity, and so mount the root again, while JavaScript lives on.
const useLaunchState = create<LaunchState>(() => ({ stage: 'starting' }));
let hasStarted = false;

const enter = (state: LaunchState) => useLaunchState.setState(state, true);

function start(): Promise<void> {
  hasStarted = true;
  return openDeviceStorage(() => enter({ stage: 'waiting' }))
    .then(launch)
    .then(
      () => enter({ stage: 'ready' }),
      (error: unknown) => enter({ stage: 'failed', error, retry: start }),
    );
}

/** Opens the library, once for the process. */
export function useLaunch(): LaunchState {
  useEffect(() => {
    if (!hasStarted) void start();
  }, []);
  return useLaunchState();
}
