import { useEffect } from 'react';

import { useOverlays } from '@/components/ui/overlays/present';
import { keepAwake } from '@/lib/device/system/keepAwake';
import { beginHandsFree, useHandsFreeState } from '@/lib/features/camera/handsFree';
import { useSwitch } from '@/lib/features/camera/switches';
import { useTask } from '@/lib/features/feedback/tasks';
import type { Draft } from '@/lib/features/scan/draft';

/** A phone that has seen no new page for this long was probably put down, and may lock. */
const AWAKE_MS = 120_000;

export function useHandsFree(draft: Draft) {
  const isOffered = draft.mode === 'batch' && !draft.retakeOf;
  const isOn = useSwitch('handsFree') && isOffered;
  const isPreparing = useHandsFreeState(({ preparing }) => preparing > 0);
  const isAsking = useOverlays(({ overlays }) => overlays.length > 0);
  const isWorking = useTask(({ task }) => task !== null);
  const pageCount = draft.pages.length;

  useEffect(() => {
    if (isOn) beginHandsFree();
  }, [isOn]);

  // Nobody touches the screen, so it would lock between two pages.
  useEffect(() => {
    if (!isOn) return;
    const letSleep = keepAwake();
    const timer = setTimeout(letSleep, AWAKE_MS);
    return () => {
      clearTimeout(timer);
      letSleep();
    };
  }, [isOn, pageCount]);

  return { isOffered, isOn, isResting: isOn && (isPreparing || isAsking || isWorking) };
}
