import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { encodeJpeg } from '@/lib/imaging/drawing/jpeg';
import { imageLayer, inDrawScope, drawToImage, shrunk } from '@/lib/imaging/drawing/layer';
import { sizeOf } from '@/lib/imaging/drawing/pixels';
import { flatLayer, MAX_PAGE_EDGE } from '@/lib/imaging/flatten/flatten';
import { trueAspect } from '@/lib/imaging/flatten/perspective';

import type { Crop, Look } from './edits';
import { lookLayer } from './filters/applyLook';
import { shrinkToEdge } from './geometry';
import { longestEdgeAt, type PageQuality } from './pageQuality';

export const THUMBNAIL_EDGE = 256;
const THUMBNAIL_QUALITY = 80;

export interface RenderedPage {
  jpeg: Uint8Array;
  thumbnail: Uint8Array;
}

/** The finished page at its quality's size, resampled once from the photo. */
export function renderPage(
  graphics: Graphics,
  photo: SkImage,
  crop: Crop,
  look: Look,
  quality: PageQuality,
): RenderedPage {
  const maxEdge = longestEdgeAt(quality, trueAspect(sizeOf(photo), crop));
  return inDrawScope(graphics, (scope) => {
    const layer = lookLayer(scope, flatLayer(scope, photo, crop, maxEdge), look);
    const page = drawToImage(scope, layer);
    // Nine samples to each thumbnail pixel are plenty, and cheaper than mipmaps of the whole page.
    const sample = drawToImage(scope, imageLayer(scope, page), shrinkToEdge(layer.size, 3 * THUMBNAIL_EDGE));
    return {
      jpeg: encodeJpeg(page, quality.jpegQuality),
      thumbnail: encodeJpeg(shrunk(scope, sample, THUMBNAIL_EDGE), THUMBNAIL_QUALITY),
    };
  });
}

/** A JPEG of a flattened preview in a look. It is filtered first and shrunk after, or print would blur and skew the filter. */
export function renderThumbnail(graphics: Graphics, flat: SkImage, look: Look, edge: number): Uint8Array {
  return inDrawScope(graphics, (scope) => {
    const filtered = drawToImage(scope, lookLayer(scope, imageLayer(scope, flat), look, MAX_PAGE_EDGE));
    return encodeJpeg(shrunk(scope, filtered, edge), THUMBNAIL_QUALITY);
  });
}
