import {
  BAND,
  BAND_CHANNELS,
  CHANNELS,
  ENCLOSED,
  LEFT_BAND,
  ON_LINE,
  RIGHT_BAND,
  STRIDE,
  sumUpTo,
  type Profile,
} from '@/lib/imaging/detect/candidates/profiles';
import { REGION_CHANNELS } from '@/lib/imaging/detect/candidates/regions';

import { SIDE } from './features';

/** In stations: the stretch next to a corner, and the gap left at the corner itself. */
const CORNER_STRETCH = 3;
const CORNER_GAP = 0.5;

/** How a line lies in its map. */
export interface Setting {
  onFrame: boolean;
  /** Whether it runs exactly along the rows or the columns. */
  isSquare: boolean;
  isBent: boolean;
  longEdge: number;
}

function stretch(profile: Profile, from: number, length: number, channel: number): number {
  return (sumUpTo(profile, from + length, channel) - sumUpTo(profile, from, channel)) / length;
}

/** 0 to 1: how far a bent side strays from an even arch, as where it has wandered onto another edge. */
function kinkOf(bows: Float32Array, first: number, last: number, bow: number): number {
  let most = 0;
  for (let at = first + 1; at < last; at += 2) {
    const part = (at - first) / (last - first);
    const stray = bows[at] - bows[first] - part * (bows[last] - bows[first] + 4 * bow * (1 - part));
    if (stray * stray > most) most = stray * stray;
  }
  return most / (most + 9);
}

/**
 * Describes the stretch of a line between two stations, as a side with the page on its right
 * (`sense` 1) or its left (-1). Nothing here changes when the photo is turned or mirrored.
 */
export function describeSide(
  profile: Profile,
  low: number,
  high: number,
  sense: number,
  { onFrame, isSquare, isBent, longEdge }: Setting,
  out: Float32Array,
  at: number,
): void {
  const { sums, stations, bows } = profile;
  const from = ((low + 0.5) | 0) * CHANNELS;
  const to = ((high + 0.5) | 0) * CHANNELS;
  const visible = sums[to] - sums[from];
  const each = 1 / (visible || 1);
  const length = (visible * STRIDE) / longEdge;
  const edge = (sums[to + ON_LINE.edge] - sums[from + ON_LINE.edge]) * each;
  const step = sense * (sums[to + ON_LINE.step] - sums[from + ON_LINE.step]) * each;
  const runBefore = stretch(profile, low - CORNER_GAP - CORNER_STRETCH, CORNER_STRETCH, ON_LINE.edge);
  const runAfter = stretch(profile, high + CORNER_GAP, CORNER_STRETCH, ON_LINE.edge);
  out[at++] = onFrame ? 1 : 0;
  out[at++] = length;
  out[at++] = edge;
  out[at++] = (sums[to + ON_LINE.looseEdge] - sums[from + ON_LINE.looseEdge]) * each;
  out[at++] = step;
  out[at++] = runBefore > runAfter ? runBefore : runAfter;

  const inside = at;
  for (
    let hand = 0, band = sense > 0 ? RIGHT_BAND : LEFT_BAND;
    hand < 2;
    hand++, band = RIGHT_BAND + LEFT_BAND - band
  ) {
    for (let channel = band; channel < band + BAND_CHANNELS; channel++)
      out[at++] = (sums[to + channel] - sums[from + channel]) * each;
  }
  const outside = inside + SIDE.outsideLuma - SIDE.insideLuma;
  const blue = out[inside + BAND.blue] - out[outside + BAND.blue];
  const red = out[inside + BAND.red] - out[outside + BAND.red];
  out[at++] = blue / (Math.abs(blue) + 0.02);
  out[at++] = red / (Math.abs(red) + 0.02);

  out[at++] = (sums[to + ON_LINE.strength] - sums[from + ON_LINE.strength]) * each;
  out[at++] = (sums[to + ON_LINE.ridge] - sums[from + ON_LINE.ridge]) * each;
  out[at++] = (sums[to + ON_LINE.stepSize] - sums[from + ON_LINE.stepSize]) * each;
  out[at++] = (sums[to + ON_LINE.tintStep] - sums[from + ON_LINE.tintStep]) * each;
  out[at++] = sense * (sums[to + ON_LINE.farStep] - sums[from + ON_LINE.farStep]) * each;
  out[at++] = step < 0 ? -step : step;
  out[at++] = edge * length;
  out[at++] = visible / (high - low);

  const first = stretch(profile, low + CORNER_GAP, CORNER_STRETCH, ON_LINE.edge);
  const last = stretch(profile, high - CORNER_GAP - CORNER_STRETCH, CORNER_STRETCH, ON_LINE.edge);
  out[at++] = first < last ? first : last;
  out[at++] = first + last;
  out[at++] = runBefore + runAfter;
  out[at++] = ((sums[stations * CHANNELS + ON_LINE.edge] - edge * visible) * STRIDE) / longEdge;

  // A step that carries on past a corner means that the page does too.
  const polarity = step * sense < 0 ? -1 : 1;
  const stepBefore =
    polarity * stretch(profile, low - CORNER_GAP - CORNER_STRETCH, CORNER_STRETCH, ON_LINE.step);
  const stepAfter = polarity * stretch(profile, high + CORNER_GAP, CORNER_STRETCH, ON_LINE.step);
  out[at++] = stepBefore > stepAfter ? stepBefore : stepAfter;
  out[at++] = stepBefore + stepAfter;

  const rim = (sums[to + ON_LINE.rim] - sums[from + ON_LINE.rim]) * each;
  const middle = ((low + high + 1) / 2) | 0;
  const firstHalf = (sums[middle * CHANNELS + ON_LINE.rim] - sums[from + ON_LINE.rim]) * each;
  const bow = bows[middle] - (bows[from / CHANNELS] + bows[to / CHANNELS]) / 2;
  out[at++] = rim;
  out[at++] = (sums[to + ON_LINE.looseRim] - sums[from + ON_LINE.looseRim]) * each;
  out[at++] = rim * length;
  out[at++] = 2 * firstHalf < rim ? firstHalf : rim - firstHalf;
  out[at++] = ((sums[stations * CHANNELS + ON_LINE.rim] - rim * visible) * STRIDE) / longEdge;
  out[at++] = (bow * bow) / (bow * bow + 16);
  out[at++] = isBent ? kinkOf(bows, from / CHANNELS, to / CHANNELS, bow) : 0;
  out[at++] = isBent ? 1 : 0;
  out[at] = isSquare ? 1 : 0;
}

/** The side's share of the sums over the inside of any candidate that it belongs to. */
export function encloseSide(
  { sums }: Profile,
  low: number,
  high: number,
  sense: number,
  out: Float32Array,
  at: number,
): void {
  const lowPart = low - (low | 0);
  const highPart = high - (high | 0);
  let from = (low | 0) * CHANNELS + ENCLOSED;
  let to = (high | 0) * CHANNELS + ENCLOSED;
  for (const end = at + REGION_CHANNELS; at < end; at++, from++, to++) {
    const upper = sums[to] + highPart * (sums[to + CHANNELS] - sums[to]);
    out[at] = sense * (upper - sums[from] - lowPart * (sums[from + CHANNELS] - sums[from]));
  }
}
