import type { SkImage } from '@shopify/react-native-skia';

import { readStrips, type ReadStrips } from '@/lib/imaging/detect/refine/strips';
import type { Weights } from '@/lib/imaging/detect/score/scorer';
import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { sizeOf } from '@/lib/imaging/drawing/pixels';

import { FULL_EFFORT, LIVE_EFFORT } from './effort';
import { readMaps } from './maps';
import { findOutline, findPage, type Detection } from './search';

export type { Detection } from './search';

/** The page in a photo, or null when none is found. A flat scan or a screenshot gives `FULL_FRAME`, and is sure. */
export function detectPage(graphics: Graphics, photo: SkImage, weights?: Weights): Detection | null {
  const read: ReadStrips = (stretches, shader) => readStrips(graphics, photo, stretches, shader);
  return findPage(readMaps(graphics, photo, FULL_EFFORT.mapEdge), sizeOf(photo), read, weights);
}

/** A quicker, rougher look, for the outline over the camera's preview. Null when there is nothing to crop. */
export function detectOutline(graphics: Graphics, frame: SkImage, weights?: Weights): Detection | null {
  return findOutline(readMaps(graphics, frame, LIVE_EFFORT.mapEdge), weights);
}
