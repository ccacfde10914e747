import { useEffect, useState } from 'react';

import { launch } from '@/lib/features/launch';
import { openDeviceStorage } from '@/lib/storage/deviceStorage';

type LaunchState =
  | { stage: 'starting' }
  | { stage: 'waiting' }
  | { stage: 'ready' }
  | { stage: 'failed'; error: unknown; retry(): void };

export function useLaunch(): LaunchState {
  const [state, setState] = useState<LaunchState>({ stage: 'starting' });

  useEffect(() => {
    function start() {
      openDeviceStorage(() => setState({ stage: 'waiting' }))
        .then(launch)
        .then(
          () => setState({ stage: 'ready' }),
          (error: unknown) => setState({ stage: 'failed', error, retry: start }),
        );
    }
    start();
  }, []);

  return state;
}
