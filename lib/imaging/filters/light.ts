import {
  imageLayer,
  drawToImage,
  shaderLayer,
  shrunk,
  type Layer,
  type DrawScope,
} from '@/lib/imaging/drawing/layer';
import { LUMA, SKSL_LUMA } from '@/lib/imaging/luma';

import { findPaper, PAPER_SHARE } from './paper';

/** The local mean is taken over about two lines of print. */
const MEAN_EDGE = 48;

// Red holds the level that turns black and green the level that turns white. The mean is of shares of the
// paper, so that it does not straddle the edge of a shadow. Dense print lowers both, which keeps letters open.
const THRESHOLDS = `${SKSL_LUMA}
uniform shader paper;
uniform shader meanShare;
uniform shader hidden;
uniform half black;
uniform half white;

half4 main(float2 at) {
  half mean = clamp(meanShare.eval(at).r / ${PAPER_SHARE}, 0.75, 1);
  half2 forWriting = half2(black * mean, white * (0.6 + 0.4 * mean));
  half2 forPictures = half2(0.15, 0.85);
  return half4(luma(paper.eval(at)) * mix(forWriting, forPictures, hidden.eval(at).a), 0, 1);
}`;

const SOFT_THRESHOLD = `
uniform shader page;
uniform shader thresholds;
uniform half4 weights;

half4 main(float2 at) {
  half2 range = thresholds.eval(at).rg;
  return half4(half3(saturate((dot(page.eval(at), weights) - range.r) / (range.g - range.r + 0.002))), 1);
}`;

/** Black on white, by a soft threshold that follows the local mean. Pictures keep their greys. */
export function light(scope: DrawScope, page: Layer): Layer {
  const { board, color, shares, hidden, ink, white } = findPaper(scope, page);
  const mean = imageLayer(scope, shrunk(scope, drawToImage(scope, shares), MEAN_EDGE), shares.size);
  const black = ink + 0.4 * (white - ink);
  const thresholds = drawToImage(
    scope,
    shaderLayer(scope, THRESHOLDS, [color, mean, hidden], [black, white]),
  );
  const weights = board ? [...LUMA.map((weight) => -weight), 1] : [...LUMA, 0];
  return shaderLayer(scope, SOFT_THRESHOLD, [page, imageLayer(scope, thresholds, page.size)], weights);
}
