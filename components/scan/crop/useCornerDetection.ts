import { useEffect, useState } from 'react';

import type { DraftPage } from '@/lib/features/scan/draft';
import { detectCorners } from '@/lib/features/scan/editing';

/** The detector holds the JavaScript thread, so the stage is first measured, laid out and drawn. */
const FRAMES_TO_PAINT = 4;

/** Looks for the page once the photo shows, and returns whether that is over. A failure leaves the full frame. */
export function useCornerDetection({ id, detection }: DraftPage, photoShows: boolean): boolean {
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!photoShows) return;
    let frame = 0;
    function wait(frames: number) {
      if (frames > 0) frame = requestAnimationFrame(() => wait(frames - 1));
      else detectCorners(id).catch(() => setHasFailed(true));
    }
    wait(FRAMES_TO_PAINT);
    return () => cancelAnimationFrame(frame);
  }, [id, photoShows]);

  return hasFailed || detection !== undefined;
}
