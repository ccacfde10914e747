import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { drawLayer, inDrawScope, samplingFor, type Layer, type DrawScope } from '@/lib/imaging/drawing/layer';
import { sizeOf } from '@/lib/imaging/drawing/pixels';
import { shrunk, smoothlyHalved } from '@/lib/imaging/drawing/shrink';
import type { Crop } from '@/lib/imaging/edits';
import { distance, inWholePixels, scaled, type Size } from '@/lib/imaging/geometry';

import { pageCorners, trueAspect } from './perspective';
import { warpedPage } from './warp';

/** A4 at 300 dpi. */
export const MAX_PAGE_EDGE = 3508;
/** Previews shrink further, and are averaged down first: on the CPU, Skia uses no mipmaps under perspective. */
const MOST_SHRINKING_IN_ONE_STEP = 2.5;
/** The warp itself averages nothing, so a page that is smaller still is drawn at twice its size first. */
const MOST_SHRINKING_IN_TWO_STEPS = 4;

/** The longer of the page's two widths in the photo, and the longer of its two heights. */
function extentInPhoto(photo: Size, crop: Crop): Size {
  const [a, b, c, d] = pageCorners(photo, crop);
  return {
    width: Math.max(distance(a, b), distance(d, c)),
    height: Math.max(distance(a, d), distance(b, c)),
  };
}

/** In true proportions, with a long edge no longer than the page's longest side in the photo. */
export function flattenedSize(photo: Size, crop: Crop, maxEdge = MAX_PAGE_EDGE): Size {
  const extent = extentInPhoto(photo, crop);
  const longEdge = Math.min(maxEdge, Math.max(extent.width, extent.height));
  const aspect = trueAspect(photo, crop);
  return inWholePixels({ width: longEdge * Math.min(1, aspect), height: longEdge / Math.max(1, aspect) });
}

function pageAtSize(scope: DrawScope, photo: SkImage, crop: Crop, size: Size): Layer {
  const photoSize = sizeOf(photo);
  const extent = extentInPhoto(photoSize, crop);
  const shrinking = Math.max(extent.width / size.width, extent.height / size.height);
  if (shrinking < MOST_SHRINKING_IN_ONE_STEP)
    return warpedPage(scope, photo, crop, size, samplingFor(shrinking));
  if (shrinking > MOST_SHRINKING_IN_TWO_STEPS)
    return smoothlyHalved(scope, pageAtSize(scope, photo, crop, scaled(size, 2)));
  const smaller = shrunk(
    scope,
    photo,
    (Math.max(photoSize.width, photoSize.height) * Math.SQRT2) / shrinking,
  );
  return warpedPage(scope, smaller, crop, size);
}

export const flatLayer = (scope: DrawScope, photo: SkImage, crop: Crop, maxEdge?: number) =>
  pageAtSize(scope, photo, crop, flattenedSize(sizeOf(photo), crop, maxEdge));

/** The page seen straight on, ready for the screen. The caller disposes it. */
export function flatten(graphics: Graphics, photo: SkImage, crop: Crop, maxEdge?: number): SkImage {
  return inDrawScope(graphics, (scope) =>
    graphics.toMemory(drawLayer(graphics, flatLayer(scope, photo, crop, maxEdge))),
  );
}
