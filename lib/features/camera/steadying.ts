import { distance, mapQuad, type Quad } from '@/lib/imaging/geometry';

/** A page that the detector saw, in 0-1 fractions of the preview. */
export interface Sighting {
  corners: Quad;
  sure: boolean;
}

export interface Track {
  /** Null once the page has left. */
  shown: Quad | null;
  seenAt: number;
  /** An unsure sighting somewhere new, which counts only if the next one agrees. */
  doubted: Quad | null;
}

export const NO_TRACK: Track = { shown: null, seenAt: 0, doubted: null };

/** About one pixel of the detector's picture: its own noise. */
export const JITTER = 0.005;
/** A hand's tremor is averaged out. Past this the phone is being moved, and the outline keeps up. */
export const TREMOR = 0.03;
const SAME_PAGE = 0.1;
/** Bridges a blurred video frame or two. A phone's stills are further apart, so there one miss is enough. */
export const HOLD_MS = 500;

const gap = (a: Quad, b: Quad) => Math.max(...a.map((corner, index) => distance(corner, b[index])));

/** The same shape, starting from whichever corner keeps the outline from spinning on its way there. */
function alignedWith(reference: Quad, quad: Quad): Quad {
  return [0, 1, 2, 3]
    .map((shift) => mapQuad(quad, (_, index) => quad[(index + shift) % 4]))
    .reduce((best, other) => (gap(reference, other) < gap(reference, best) ? other : best));
}

/** How far the corner that moved most has gone. */
export const movement = (from: Quad, to: Quad) => gap(from, alignedWith(from, to));

const isSamePage = (known: Quad | null, seen: Quad) => known !== null && movement(known, seen) < SAME_PAGE;

function approach(shown: Quad, seen: Quad): Quad {
  const target = alignedWith(shown, seen);
  const away = gap(shown, target);
  if (away < JITTER) return shown;
  if (away > TREMOR) return target;
  return mapQuad(shown, ({ x, y }, index) => ({
    x: (x + target[index].x) / 2,
    y: (y + target[index].y) / 2,
  }));
}

export function follow(track: Track, sighting: Sighting | null, now: number): Track {
  const { shown, seenAt, doubted } = track;
  if (sighting) {
    const { corners, sure } = sighting;
    if (sure || isSamePage(shown, corners) || isSamePage(doubted, corners))
      return { shown: shown ? approach(shown, corners) : corners, seenAt: now, doubted: null };
  }
  return { shown: now - seenAt < HOLD_MS ? shown : null, seenAt, doubted: sighting?.corners ?? null };
}
