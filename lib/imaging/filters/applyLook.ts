import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { drawLayer, imageLayer, inDrawScope, type Layer, type DrawScope } from '@/lib/imaging/drawing/layer';
import type { Filter, Look } from '@/lib/imaging/edits';
import type { Survey } from '@/lib/imaging/survey/survey';

import { autoBoost } from './autoBoost';
import { color } from './color';
import { denoise } from './denoise';
import { light } from './light';
import { toneMatrix } from './tone';

interface PageFacts {
  /** The long edge of the finished page, which a preview stands for. */
  fullEdge: number;
  /** Called only by the filters that need it. */
  survey(): Survey;
}

const FILTER_LAYERS: Record<Filter, (scope: DrawScope, page: Layer, facts: PageFacts) => Layer> = {
  original: (_, page) => page,
  auto: (scope, page, { survey }) => autoBoost(scope, page, survey()),
  color: (scope, page, { survey }) => color(scope, page, survey()),
  light: (scope, page, { survey }) => light(scope, page, survey()),
  denoise: (scope, page, { fullEdge }) => denoise(scope, page, fullEdge),
};

export function lookLayer(
  scope: DrawScope,
  page: Layer,
  { filter, brightness, contrast }: Look,
  facts: PageFacts,
): Layer {
  const filtered = FILTER_LAYERS[filter](scope, page, facts);
  if (brightness === 0 && contrast === 0) return filtered;
  return {
    ...filtered,
    colorMatrices: [...(filtered.colorMatrices ?? []), toneMatrix(brightness, contrast)],
  };
}

/** A flattened page at screen size with no filter, and the survey that its file will be drawn from too. */
export interface Preview {
  image: SkImage;
  survey: Survey;
}

export const previewLayer = (scope: DrawScope, { image, survey }: Preview, look: Look) =>
  lookLayer(scope, imageLayer(scope, image), look, { fullEdge: survey.fullEdge, survey: () => survey });

/** The preview with its filter and sliders, ready for the screen. The caller disposes it. */
export function applyLook(graphics: Graphics, preview: Preview, look: Look): SkImage {
  return inDrawScope(graphics, (scope) =>
    graphics.toMemory(drawLayer(graphics, previewLayer(scope, preview, look))),
  );
}
