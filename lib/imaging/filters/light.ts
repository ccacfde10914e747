import { imageLayer, settle, shaderLayer, shrunk, type Layer, type Studio } from '@/lib/imaging/layer';

import { findPaper } from './paper';
import { LUMA } from './tone';

/** The local mean is taken over about two lines of print. */
const MEAN_EDGE = 48;

const LUMA_OF = `half luma(half4 color) { return dot(color.rgb, half3(${LUMA.join()})); }`;

// Relative to the paper, so that the mean does not straddle the edge of a shadow.
const SHARE_OF_PAPER = `${LUMA_OF}
uniform shader overview;
uniform shader paper;
uniform shader hidden;

half4 main(float2 at) {
  half share = saturate(luma(overview.eval(at)) / (luma(paper.eval(at)) + 0.002));
  return half4(half3(mix(share, 1, hidden.eval(at).a)), 1);
}`;

// Red holds the level that turns black and green the level that turns white.
const THRESHOLDS = `${LUMA_OF}
uniform shader paper;
uniform shader mean;
uniform shader hidden;

half4 main(float2 at) {
  half local = mean.eval(at).r;
  half2 forWriting = half2(0.62 * local * local, 0.45 + 0.45 * local);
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
export function light(studio: Studio, page: Layer): Layer {
  const { board, overview, color, hidden } = findPaper(studio, page);
  const shares = settle(studio, shaderLayer(studio, SHARE_OF_PAPER, [overview, color, hidden]));
  const mean = imageLayer(studio, shrunk(studio, shares, MEAN_EDGE), overview.size);
  const thresholds = settle(studio, shaderLayer(studio, THRESHOLDS, [color, mean, hidden]));
  const weights = board ? [...LUMA.map((weight) => -weight), 1] : [...LUMA, 0];
  return shaderLayer(studio, SOFT_THRESHOLD, [page, imageLayer(studio, thresholds, page.size)], weights);
}
