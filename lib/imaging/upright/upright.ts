import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { drawToImage, inDrawScope, type DrawScope } from '@/lib/imaging/drawing/layer';
import { readPixels } from '@/lib/imaging/drawing/pixels';
import type { Crop, Rotation } from '@/lib/imaging/edits';
import { flatLayer } from '@/lib/imaging/flatten/flatten';
import { inWholePixels, scaled } from '@/lib/imaging/geometry';
import { LUMA } from '@/lib/imaging/luma';

import { activate, beliefOf, type Network } from './network';
import { cutPatches, inkOf } from './patches';
import { findSnippets } from './snippets';
import { countVotes, electRotation } from './votes';
import stored from './weights.json';

/** A4 at 115 dpi, where 8 pt print can still be read. */
const MOST_PIXELS = 1.3e6;
const TO_GREY = [...LUMA, 0, 0, ...LUMA, 0, 0, ...LUMA, 0, 0, 0, 0, 0, 1, 0];

const typed = (rows: number[][]) => rows.map((row) => new Float32Array(row));
const NETWORK: Network = {
  convolutions: stored.convolutions.map(({ stride, units }) => ({ stride, units: typed(units) })),
  answers: typed(stored.answers),
};

/** A sparse sample of the full page. Averaging a large photo down would cost more than all the rest. */
export function greyPage(scope: DrawScope, photo: SkImage, crop: Crop): SkImage {
  const page = flatLayer(scope, photo, crop);
  const scale = Math.min(1, Math.sqrt(MOST_PIXELS / (page.size.width * page.size.height)));
  return drawToImage(scope, { ...page, colorMatrices: [TO_GREY] }, inWholePixels(scaled(page.size, scale)));
}

/** The rotation that sets the page upright when its writing says so clearly, and else 0. It ignores the crop's own. */
export function uprightRotation(graphics: Graphics, photo: SkImage, crop: Crop): Rotation {
  return inDrawScope(graphics, (scope) => {
    const page = greyPage(scope, photo, { ...crop, rotation: 0 });
    const snippets = findSnippets(readPixels(page));
    const beliefs = cutPatches(scope, page, snippets).map((patch) =>
      beliefOf(NETWORK, activate(NETWORK, inkOf(patch))),
    );
    return electRotation(countVotes(snippets, beliefs));
  });
}
