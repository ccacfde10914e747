import { BAND } from '@/lib/imaging/detect/candidates/profiles';
import { REGION, REGION_CHANNELS } from '@/lib/imaging/detect/candidates/regions';

import { SIDE, SIDE_FEATURES } from './features';

/** Stands in for the outside of a candidate that fills the frame, in pixels of the photo's average. */
const PRIOR_AREA = 200;

/** Squashes a squared colour distance into 0-1. */
const apart = (squared: number) => squared / (squared + 0.01);

/**
 * Makes the function that describes what a candidate holds: its inside against its outside,
 * and whether its four sides agree.
 */
export function contentDescriber(
  sideFeatures: Float32Array,
  enclosed: Float32Array,
  totals: Float64Array,
  allRim: number,
) {
  const inner = new Float64Array(REGION_CHANNELS);
  const outer = new Float64Array(REGION_CHANNELS);
  const prior = totals.map((total) => (total * PRIOR_AREA) / totals[REGION.area]);
  const {
    luma: LUMA,
    blue: BLUE,
    red: RED,
    lumaSquared,
    tintSquared,
    print,
    chalk,
    clutter,
    writing,
  } = REGION;
  const {
    onFrame,
    edge,
    looseEdge,
    step,
    runOn,
    rim,
    rimLength,
    insideLuma: inside,
    outsideLuma: outside,
  } = SIDE;
  const { blue: bandBlue, red: bandRed } = BAND;

  return (sideIndex: Int32Array, first: number, out: Float32Array, at: number): void => {
    const a = sideIndex[first] * REGION_CHANNELS;
    const b = sideIndex[first + 1] * REGION_CHANNELS;
    const c = sideIndex[first + 2] * REGION_CHANNELS;
    const d = sideIndex[first + 3] * REGION_CHANNELS;
    const area = enclosed[a] + enclosed[b] + enclosed[c] + enclosed[d];
    const innerArea = area > PRIOR_AREA ? area : PRIOR_AREA;
    const outerArea = (totals[0] > area ? totals[0] - area : 0) + PRIOR_AREA;
    for (let channel = 1; channel < REGION_CHANNELS; channel++) {
      const sum =
        enclosed[a + channel] + enclosed[b + channel] + enclosed[c + channel] + enclosed[d + channel];
      inner[channel] = sum / innerArea;
      outer[channel] =
        (outerArea > 3 * PRIOR_AREA
          ? totals[channel] - sum + prior[channel]
          : (prior[channel] * outerArea) / PRIOR_AREA) / outerArea;
    }
    const luma = inner[LUMA];
    const blue = inner[BLUE];
    const red = inner[RED];
    const tint = blue * blue + red * red;
    const brighter = luma - outer[LUMA];
    const bluer = blue - outer[BLUE];
    const redder = red - outer[RED];
    const lumaSpread = inner[lumaSquared] - luma * luma;
    const tintSpread = inner[tintSquared] - tint;
    out[at++] = luma;
    out[at++] = tint / (tint + 0.005);
    out[at++] = brighter;
    out[at++] = apart(16 * (bluer * bluer + redder * redder));
    out[at++] = lumaSpread > 0 ? apart(lumaSpread) : 0;
    out[at++] = tintSpread > 0 ? apart(16 * tintSpread) : 0;
    out[at++] = inner[print];
    out[at++] = outer[print];
    out[at++] = inner[chalk];
    out[at++] = outer[chalk];
    out[at++] = inner[clutter];
    out[at++] = outer[clutter];
    out[at++] = (inner[print] * innerArea) / (totals[print] + 20);
    out[at++] = (inner[chalk] * innerArea) / (totals[chalk] + 20);
    const written = inner[writing] > 0 ? inner[writing] : 0;
    const leftOut = totals[writing] - written * innerArea;
    out[at++] = written / (written + 0.1);
    out[at++] = leftOut > 0 ? leftOut / (leftOut + 150) : 0;
    out[at++] = (written * innerArea) / (totals[writing] + 20);

    let frames = 0;
    let weakest = 1;
    let loosest = 1;
    let weakestRim = 1;
    let ownRim = 0;
    let leastStep = 1;
    let mostStep = -1;
    let mostRunOn = 0;
    let oddestInside = 0;
    let allInside = 0;
    let likestOutside = 1;
    let allOutside = 0;
    for (let slot = first; slot < first + 4; slot++) {
      const side = sideIndex[slot] * SIDE_FEATURES;
      let dl = sideFeatures[side + inside] - luma;
      let db = sideFeatures[side + inside + bandBlue] - blue;
      let dr = sideFeatures[side + inside + bandRed] - red;
      const oddness = apart(dl * dl + 9 * (db * db + dr * dr));
      allInside += oddness;
      if (oddness > oddestInside) oddestInside = oddness;
      if (sideFeatures[side + onFrame] > 0) {
        frames++;
        continue;
      }
      dl = sideFeatures[side + outside] - luma;
      db = sideFeatures[side + outside + bandBlue] - blue;
      dr = sideFeatures[side + outside + bandRed] - red;
      const difference = apart(dl * dl + 9 * (db * db + dr * dr));
      allOutside += difference;
      if (difference < likestOutside) likestOutside = difference;
      if (sideFeatures[side + edge] < weakest) weakest = sideFeatures[side + edge];
      if (sideFeatures[side + looseEdge] < loosest) loosest = sideFeatures[side + looseEdge];
      if (sideFeatures[side + rim] < weakestRim) weakestRim = sideFeatures[side + rim];
      ownRim += sideFeatures[side + rimLength];
      if (sideFeatures[side + step] < leastStep) leastStep = sideFeatures[side + step];
      if (sideFeatures[side + step] > mostStep) mostStep = sideFeatures[side + step];
      if (sideFeatures[side + runOn] > mostRunOn) mostRunOn = sideFeatures[side + runOn];
    }
    out[at++] = frames === 4 ? 1 : 0;
    out[at++] = weakest;
    out[at++] = loosest;
    out[at++] = weakestRim;
    out[at++] = ownRim / (allRim + 0.1);
    out[at++] = frames === 4 ? 0 : leastStep;
    out[at++] = frames === 4 ? 0 : mostStep;
    out[at++] = mostRunOn;
    out[at++] = oddestInside;
    out[at++] = allInside;
    out[at++] = likestOutside;
    out[at] = allOutside;
  };
}
