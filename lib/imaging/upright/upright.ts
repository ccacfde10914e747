import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { drawToImage, inDrawScope, type DrawScope } from '@/lib/imaging/drawing/layer';
import { readPixels, sizeOf } from '@/lib/imaging/drawing/pixels';
import type { Crop, Rotation } from '@/lib/imaging/edits';
import { flattenedSize } from '@/lib/imaging/flatten/flatten';
import { warpedPage } from '@/lib/imaging/flatten/warp';
import { inWholePixels, scaled } from '@/lib/imaging/geometry';
import { LUMA } from '@/lib/imaging/luma';

import { findMarks } from './marks';
import { activate, beliefOf, type Network } from './network';
import { cutPatches, inkOf } from './patches';
import { findSnippets } from './snippets';
import { electRotation } from './votes';
import stored from './weights.json';

/** A4 at 115 dpi, where 8 pt print can still be read. */
const MOST_PIXELS = 1.3e6;
/** Each way. Only a page that is hard to read has them all asked. */
const MOST_VOTERS = 40;
const TO_GREY = [...LUMA, 0, 0, ...LUMA, 0, 0, ...LUMA, 0, 0, 0, 0, 0, 1, 0];

const typed = (rows: number[][]) => rows.map((row) => new Float32Array(row));
const NETWORK: Network = {
  convolutions: stored.convolutions.map(({ stride, units }) => ({ stride, units: typed(units) })),
  answers: typed(stored.answers),
};

function leaningOf(patch: Uint8Array): number {
  const [upright, upsideDown] = beliefOf(NETWORK, activate(NETWORK, inkOf(patch)));
  return upright - upsideDown;
}

/** A sparse sample of the full page. Averaging a large photo down would cost more than all the rest. */
function greyPage(scope: DrawScope, photo: SkImage, crop: Crop): SkImage {
  const full = flattenedSize(sizeOf(photo), crop);
  const scale = Math.min(1, Math.sqrt(MOST_PIXELS / (full.width * full.height)));
  const page = warpedPage(scope, photo, crop, inWholePixels(scaled(full, scale)));
  return drawToImage(scope, { ...page, colorMatrices: [TO_GREY] });
}

/** The rotation that sets the page upright when its writing says so clearly, and else 0. It ignores the crop's own. */
export function uprightRotation(graphics: Graphics, photo: SkImage, crop: Crop): Rotation {
  return inDrawScope(graphics, (scope) => {
    const page = greyPage(scope, photo, { ...crop, rotation: 0 });
    const pixels = readPixels(page);
    const marks = findMarks(pixels);
    return electRotation((isSideways) => {
      const snippets = findSnippets(pixels, marks, isSideways, MOST_VOTERS).slice(0, MOST_VOTERS);
      const patches = cutPatches(scope, page, snippets);
      const leanings: number[] = [];
      return { snippets, leaningOf: (index) => (leanings[index] ??= leaningOf(patches[index])) };
    });
  });
}
