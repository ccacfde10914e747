import { useEffect, useState } from 'react';

import type { CameraState } from '@/lib/device/camera/feed';

/** A slow phone starts its camera in about 3 s. */
const START_MS = 10_000;

/** What the preview reports. A camera that is busy or broken may report nothing, so silence becomes a problem too. */
export function useCameraState(active: boolean) {
  const [{ feed, problem }, onState] = useState<CameraState>({});
  const [tries, setTries] = useState(0);
  const isStarting = active && !feed && !problem;

  useEffect(() => {
    if (!isStarting) return;
    const timer = setTimeout(() => onState({ problem: 'silent' }), START_MS);
    return () => clearTimeout(timer);
  }, [isStarting]);

  function retry() {
    onState({});
    setTries(tries + 1);
  }

  return { feed, problem, onState, tries, retry };
}
