import type { SkImage } from '@shopify/react-native-skia';

import type { Detection } from '@/lib/imaging/detect/detector';
import { overlap } from '@/lib/imaging/detect/overlap';
import type { Quad } from '@/lib/imaging/geometry';
import type { Inspection } from '@/lib/imaging/inspect/inspection';
import type { Print } from '@/lib/imaging/inspect/print';

import { JITTER, movement, TREMOR } from './steadying';

/** The least time between the two inspections that must agree. A phone's looks are further apart than this. */
const STEADY_MS = 400;
/** Of 101 photos of pages, 99 measure 0.43 or more. Blurred by one pixel, none is over 0.37. */
export const SHARP = 0.4;
/** A photo is shrunk by another filter than the frames are, and measures about 15% less. */
const SHARP_PHOTO = 0.34;
/** About one fingertip. */
export const MOST_COVERED = 0.01;

/** What the photo waits for, if anything. */
export type Verdict = 'noPage' | 'covered' | 'blurred' | 'moving' | 'taken' | 'ready';

interface Inspector {
  inspect(frame: SkImage, corners: Quad): Inspection;
  isSamePrint(before: Print, after: Print): boolean;
}

interface SeenPage {
  corners: Quad;
  print: Print;
}

/** The detector pulls a corner that is out of view to the frame's edge. */
const isWhole = (corners: Quad) => corners.every(({ x, y }) => Math.min(x, y, 1 - x, 1 - y) > JITTER);

/** Decides when Hands-free takes a photo. Pages are told apart by their print, so no look need see one turned. */
export function createTrigger({ inspect, isSamePrint }: Inspector) {
  let verdict: Verdict = 'noPage';
  let inspectedAt = -Infinity;
  /** A new page that passed one inspection, and has not moved since. */
  let candidate: SeenPage | null = null;
  /** The one that passed two, until its photo is noted. */
  let linedUp: SeenPage | null = null;
  let hasMissedPage = false;
  /** The last page taken, where it was last seen. `otherPrint` is its print within another outline. */
  let taken: (SeenPage & { otherPrint?: Print }) | null = null;

  function wasTaken(frame: SkImage, { corners, print }: SeenPage): boolean {
    if (!taken) return false;
    const known = [taken.print, taken.otherPrint];
    const isKnown = (seen: Print) => known.some((each) => each && isSamePrint(each, seen));
    if (!isKnown(print)) {
      // A shadow or a curl can move the outline of a page that has not moved, so look where it was too.
      const mayHaveSlipped =
        overlap(taken.corners, corners) > 0.5 && movement(taken.corners, corners) > JITTER;
      if (!mayHaveSlipped || !isKnown(inspect(frame, taken.corners).print)) return false;
      taken.otherPrint = print;
    }
    taken.corners = corners;
    return true;
  }

  function judge(frame: SkImage, corners: Quad): Verdict {
    const { sharpness, covered, print } = inspect(frame, corners);
    const earlier = candidate;
    candidate = null;
    if (covered > MOST_COVERED) return 'covered';
    if (sharpness < SHARP) return 'blurred';
    if (wasTaken(frame, { corners, print })) return 'taken';
    if (earlier && isSamePrint(earlier.print, print)) {
      if (linedUp && !isSamePrint(linedUp.print, print)) hasMissedPage = true;
      linedUp = { corners, print };
      return 'ready';
    }
    candidate = { corners, print };
    return 'moving';
  }

  return {
    /** Gives `ready` for one look only. Unless a photo is then noted, the same page is lined up afresh. */
    look(frame: SkImage, found: Detection | null, now: number): Verdict {
      if (candidate && (!found || movement(candidate.corners, found.corners) > TREMOR)) candidate = null;
      if (now - inspectedAt < STEADY_MS) return verdict === 'ready' ? 'moving' : verdict;
      if (!found?.sure || !isWhole(found.corners)) return (verdict = 'noPage');
      inspectedAt = now;
      return (verdict = judge(frame, found.corners));
    },

    /** A photo comes later than the look that asked for it. Notes it only if it still shows that page well. */
    acceptPhoto(photo: SkImage, found: Detection | null): boolean {
      const page = linedUp;
      if (!page) return false;
      const isGood = [...(found ? [found.corners] : []), page.corners].some((corners) => {
        const { sharpness, covered, print } = inspect(photo, corners);
        return sharpness >= SHARP_PHOTO && covered <= MOST_COVERED && isSamePrint(page.print, print);
      });
      if (isGood) [taken, linedUp] = [page, null];
      return isGood;
    },

    /** Whether a page was lined up, and gave way to another before it had a photo. */
    hasMissedPage: () => hasMissedPage,

    /** Notes a photo that the user took, whatever it shows. */
    notePhoto(photo: SkImage, found: Detection | null): void {
      candidate = linedUp = null;
      if (found) taken = { corners: found.corners, print: inspect(photo, found.corners).print };
    },
  };
}
