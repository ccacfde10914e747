import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { encodeJpeg } from '@/lib/imaging/drawing/jpeg';
import { imageLayer, inDrawScope, drawToImage } from '@/lib/imaging/drawing/layer';
import { sizeOf } from '@/lib/imaging/drawing/pixels';
import { shrunk } from '@/lib/imaging/drawing/shrink';
import { flatLayer } from '@/lib/imaging/flatten/flatten';
import { trueAspect } from '@/lib/imaging/flatten/perspective';

import type { Crop, Look } from './edits';
import { lookLayer, previewLayer, type Preview } from './filters/applyLook';
import { shrinkToEdge } from './geometry';
import { longestEdgeAt, type PageQuality } from './pageQuality';
import { surveyPage, type Survey } from './survey/survey';

export const THUMBNAIL_EDGE = 256;
const THUMBNAIL_QUALITY = 80;

export interface RenderedPage {
  jpeg: Uint8Array;
  thumbnail: Uint8Array;
}

/** The finished page at its quality's size, resampled once from the photo. `survey` saves working it out again. */
export function renderPage(
  graphics: Graphics,
  photo: SkImage,
  crop: Crop,
  look: Look,
  quality: PageQuality,
  survey?: Survey,
): RenderedPage {
  const maxEdge = longestEdgeAt(quality, trueAspect(sizeOf(photo), crop));
  return inDrawScope(graphics, (scope) => {
    const flat = flatLayer(scope, photo, crop, maxEdge);
    const layer = lookLayer(scope, flat, look, {
      fullEdge: Math.max(flat.size.width, flat.size.height),
      survey: () => survey ?? surveyPage(graphics, photo, crop),
    });
    const page = drawToImage(scope, layer);
    // Nine samples to each thumbnail pixel are plenty, and cheaper than mipmaps of the whole page.
    const sample = drawToImage(scope, imageLayer(scope, page), shrinkToEdge(layer.size, 3 * THUMBNAIL_EDGE));
    return {
      jpeg: encodeJpeg(page, quality.jpegQuality),
      thumbnail: encodeJpeg(shrunk(scope, sample, THUMBNAIL_EDGE), THUMBNAIL_QUALITY),
    };
  });
}

/** A JPEG of a preview in a look. It is filtered first and shrunk after, or print would come out paler. */
export function renderThumbnail(graphics: Graphics, preview: Preview, look: Look, edge: number): Uint8Array {
  return inDrawScope(graphics, (scope) => {
    const filtered = drawToImage(scope, previewLayer(scope, preview, look));
    return encodeJpeg(shrunk(scope, filtered, edge), THUMBNAIL_QUALITY);
  });
}
