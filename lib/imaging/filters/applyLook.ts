import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { drawLayer, imageLayer, inDrawScope, type Layer, type DrawScope } from '@/lib/imaging/drawing/layer';
import type { Filter, Look } from '@/lib/imaging/edits';
import { MAX_PAGE_EDGE } from '@/lib/imaging/flatten/flatten';

import { autoBoost } from './autoBoost';
import { color } from './color';
import { denoise } from './denoise';
import { light } from './light';
import { toneMatrix } from './tone';

const FILTER_LAYERS: Record<Filter, (scope: DrawScope, page: Layer, fullEdge: number) => Layer> = {
  original: (_, page) => page,
  auto: autoBoost,
  color,
  light,
  denoise,
};

export function lookLayer(
  scope: DrawScope,
  page: Layer,
  { filter, brightness, contrast }: Look,
  fullEdge = Math.max(page.size.width, page.size.height),
): Layer {
  const filtered = FILTER_LAYERS[filter](scope, page, fullEdge);
  if (brightness === 0 && contrast === 0) return filtered;
  return {
    ...filtered,
    colorMatrices: [...(filtered.colorMatrices ?? []), toneMatrix(brightness, contrast)],
  };
}

/**
 * A flattened page of any size with its filter and sliders, ready for the screen. The caller disposes it.
 * `fullEdge` is the long edge of the finished page that this one stands for.
 */
export function applyLook(graphics: Graphics, flat: SkImage, look: Look, fullEdge = MAX_PAGE_EDGE): SkImage {
  return inDrawScope(graphics, (scope) =>
    graphics.toMemory(drawLayer(graphics, lookLayer(scope, imageLayer(scope, flat), look, fullEdge))),
  );
}
