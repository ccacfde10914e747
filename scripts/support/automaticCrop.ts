import type { SkImage } from '@shopify/react-native-skia';

import { followPaper } from '@/lib/imaging/bend/followPaper';
import { detectPage } from '@/lib/imaging/detect/detector';
import type { Graphics } from '@/lib/imaging/drawing/graphics';
import type { Crop } from '@/lib/imaging/edits';
import { FULL_FRAME } from '@/lib/imaging/geometry';
import { uprightRotation } from '@/lib/imaging/upright/upright';

/** The corners, the bend and the turn at one go, where the app takes them a step at a time. */
export function automaticCrop(graphics: Graphics, photo: SkImage, focalLength: number | null = null): Crop {
  const corners = detectPage(graphics, photo)?.corners ?? FULL_FRAME;
  const crop = followPaper(graphics, photo, { corners, rotation: 0, focalLength });
  return { ...crop, rotation: uprightRotation(graphics, photo, crop) };
}
