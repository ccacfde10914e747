import type { SkImage } from '@shopify/react-native-skia';

import { refineOutline } from '@/lib/imaging/detect/refine/refine';
import { readStrips } from '@/lib/imaging/detect/refine/strips';
import type { Weights } from '@/lib/imaging/detect/score/scorer';
import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { sizeOf } from '@/lib/imaging/drawing/pixels';

import { readMaps } from './maps';
import { conclude, FULL_EFFORT, LIVE_EFFORT, searchMaps, type Detection } from './search';

export type { Detection } from './search';

/** The page in a photo. Null when there is none, or when the photo is a flat scan already. */
export function detectPage(graphics: Graphics, photo: SkImage, weights?: Weights): Detection | null {
  return conclude(searchMaps(readMaps(graphics, photo), FULL_EFFORT, weights), (outline) =>
    refineOutline(outline, sizeOf(photo), (stretches) => readStrips(graphics, photo, stretches)),
  );
}

/** A quicker, rougher look, for the outline over the camera's preview. */
export function detectOutline(graphics: Graphics, frame: SkImage): Detection | null {
  return conclude(searchMaps(readMaps(graphics, frame), LIVE_EFFORT));
}
