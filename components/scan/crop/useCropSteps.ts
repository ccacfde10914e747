import { useEffect, useState } from 'react';

import { takeCropStep } from '@/lib/features/scan/cropSteps';
import type { CropStep, DraftPage } from '@/lib/features/scan/draft';
import type { Crop } from '@/lib/imaging/edits';

/** A step holds the JavaScript thread, so what is known so far is first laid out and drawn. */
const FRAMES_TO_PAINT = 4;

/**
 * Works out the crop step by step once the photo shows, and returns the steps still to come. After a failure
 * there are none, until the next edit or Confirm tries again.
 */
export function useCropSteps({ id, crop, pending }: DraftPage, photoShows: boolean): CropStep[] {
  const [failedOn, setFailedOn] = useState<Crop>();

  useEffect(() => {
    if (!photoShows || pending.length === 0) return;
    let frame = 0;
    function wait(frames: number) {
      if (frames > 0) frame = requestAnimationFrame(() => wait(frames - 1));
      else takeCropStep(id).catch(() => setFailedOn(crop));
    }
    wait(FRAMES_TO_PAINT);
    return () => cancelAnimationFrame(frame);
  }, [id, crop, pending, photoShows]);

  return failedOn === crop ? [] : pending;
}
