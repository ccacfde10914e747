import {
  drawToImage,
  imageLayer,
  negativeOf,
  shaderLayer,
  type DrawScope,
  type Layer,
} from '@/lib/imaging/drawing/layer';
import { SKSL_LUMA } from '@/lib/imaging/luma';
import type { Survey } from '@/lib/imaging/survey/survey';

import { paperLevels } from './paperLevels';

// Dense print lowers the threshold, which keeps its letters open.
const THRESHOLD = 'mix(ink, 1, 0.4) * max(mean, 0.75)';

// Grey levels need one channel each, so the page reads one map and not two.
const WHITE_AND_SPAN = `
uniform shader white;
uniform shader depth;

half4 main(float2 at) {
  half paper = white.eval(at).r;
  half span = max(paper * depth.eval(at).r, 0.004);
  return half4(paper, span, 0, 1);
}`;

const SOFT_THRESHOLD = `${SKSL_LUMA}
uniform shader page;
uniform shader whiteAndSpan;

half4 main(float2 at) {
  half2 levels = whiteAndSpan.eval(at).rg;
  return saturate(1 + (luma(page.eval(at)) - levels.r) / levels.g).rrr1;
}`;

/** Black on white, by a soft threshold that follows the local mean. Pictures keep their greys. */
export function light(scope: DrawScope, page: Layer, survey: Survey): Layer {
  const { white, depth } = paperLevels(scope, { ...survey, greying: 1 }, THRESHOLD);
  const levels = shaderLayer(scope, WHITE_AND_SPAN, [white, imageLayer(scope, depth, white.size)]);
  const written = survey.board ? negativeOf(scope, page) : page;
  return shaderLayer(scope, SOFT_THRESHOLD, [
    written,
    imageLayer(scope, drawToImage(scope, levels), page.size),
  ]);
}
