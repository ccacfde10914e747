import type { SkImage } from '@shopify/react-native-skia';

import type { Filter, Look } from '@/lib/imaging/edits';
import type { Graphics } from '@/lib/imaging/graphics';
import { drawLayer, imageLayer, inStudio, type Layer, type Studio } from '@/lib/imaging/layer';

import { autoBoost } from './autoBoost';
import { color } from './color';
import { denoise } from './denoise';
import { light } from './light';
import { toneMatrix } from './tone';

const FILTER_LAYERS: Record<Filter, (studio: Studio, page: Layer) => Layer> = {
  original: (_, page) => page,
  auto: autoBoost,
  color,
  light,
  denoise,
};

export function lookLayer(studio: Studio, page: Layer, { filter, brightness, contrast }: Look): Layer {
  const filtered = FILTER_LAYERS[filter](studio, page);
  if (brightness === 0 && contrast === 0) return filtered;
  return {
    ...filtered,
    colorMatrices: [...(filtered.colorMatrices ?? []), toneMatrix(brightness, contrast)],
  };
}

/** A flattened page of any size with its filter and sliders, ready for the screen. The caller disposes it. */
export function applyLook(graphics: Graphics, flat: SkImage, look: Look): SkImage {
  return inStudio(graphics, (studio) =>
    graphics.toMemory(drawLayer(graphics, lookLayer(studio, imageLayer(studio, flat), look))),
  );
}
