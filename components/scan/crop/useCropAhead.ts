import { useEffect } from 'react';

import { useTask } from '@/lib/features/feedback/tasks';
import { takeCropStepAhead } from '@/lib/features/scan/ahead';
import { useDraftStore } from '@/lib/features/scan/draftStore';

import type { LiveCrop } from './useLiveCrop';

/** A step holds the JavaScript thread, so taps get this long between two of them. */
const PAUSE_MS = 120;

/** Works out the next photo's crop while the user looks at this one, but never under a finger. */
export function useCropAhead(pageId: string, isAtRest: boolean, { openTouches }: LiveCrop): void {
  const isBusy = useTask(({ task }) => task !== null);
  const next = useDraftStore(({ draft }) =>
    draft?.pages.find((page) => !page.isConfirmed && page.id !== pageId),
  );

  useEffect(() => {
    if (!isAtRest || isBusy || !next?.pending.length) return;
    const { id } = next;
    let isCurrent = true;
    async function stepWhenFree() {
      // The step's answer changes `next`, which ends this loop and starts another.
      while (isCurrent) {
        await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
        await takeCropStepAhead(id, () => isCurrent && openTouches.get() === 0);
      }
    }
    // The photo's own screen tries again, and explains a failure.
    stepWhenFree().catch(() => {});
    return () => {
      isCurrent = false;
    };
  }, [isAtRest, isBusy, next, openTouches]);
}
