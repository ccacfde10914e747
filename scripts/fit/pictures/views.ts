import { FULL_EFFORT, LIVE_EFFORT } from '@/lib/imaging/detect/effort';
import type { Maps } from '@/lib/imaging/detect/maps';
import { disposing } from '@/lib/imaging/drawing/disposal';
import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { readPixels, type Pixels } from '@/lib/imaging/drawing/pixels';
import { mapQuad, toPixels, type Quad } from '@/lib/imaging/geometry';
import { decodeImage } from '@/lib/imaging/import/photo';
import type { Truth } from '@/scripts/fit/labels';
import type { Random } from '@/scripts/scenes/random';

import { quickMaps } from './quickMaps';

interface MadeUp extends Truth {
  jpeg: Uint8Array;
  /** The scenes of the labelled photos that went into it. */
  groups: string[];
}

/** What one of the passes sees in a picture. */
export interface View extends Omit<MadeUp, 'jpeg'> {
  maps: Maps;
  isLive: boolean;
}

const SHARE_SEEN_LIVE = 0.25;
const SHARE_SEEN_CLOSE = 0.2;

/** The part of the picture that only just holds the page. */
function closeUp(photo: Pixels, truth: Quad, random: Random): { photo: Pixels; truth: Quad } {
  const corners = toPixels(truth, photo);
  function span(places: number[], limit: number): number[] {
    const [least, most] = [Math.min(...places), Math.max(...places)];
    const margin = () => (most - least) * random.between(0, 0.06);
    const start = Math.max(0, Math.round(least - margin()));
    return [start, Math.min(limit, Math.round(most + margin())) - start];
  }
  const [left, width] = span(
    corners.map(({ x }) => x),
    photo.width,
  );
  const [top, height] = span(
    corners.map(({ y }) => y),
    photo.height,
  );
  const rgba = new Uint8Array(4 * width * height);
  for (let row = 0; row < height; row++) {
    const from = 4 * ((top + row) * photo.width + left);
    rgba.set(photo.rgba.subarray(from, from + 4 * width), 4 * width * row);
  }
  return {
    photo: { width, height, rgba },
    truth: mapQuad(corners, ({ x, y }) => ({ x: (x - left) / width, y: (y - top) / height })),
  };
}

/** Drawing a picture costs far more than looking at it, so some are looked at again in another way. */
export function viewsOf(graphics: Graphics, { jpeg, ...known }: MadeUp, random: Random): View[] {
  const photo = disposing((disposeLater) => readPixels(disposeLater(decodeImage(graphics, jpeg))));
  const views = [{ ...known, maps: quickMaps(photo, FULL_EFFORT.mapEdge), isLive: false }];
  if (random.chance(SHARE_SEEN_LIVE))
    views.push({ ...known, maps: quickMaps(photo, LIVE_EFFORT.mapEdge), isLive: true });
  if (known.truth && random.chance(SHARE_SEEN_CLOSE)) {
    const close = closeUp(photo, known.truth, random);
    views.push({
      ...known,
      truth: close.truth,
      maps: quickMaps(close.photo, FULL_EFFORT.mapEdge),
      isLive: false,
    });
  }
  return views;
}
