import type { SkImage } from '@shopify/react-native-skia';

import { drawToImage, nearestLayer, shaderLayer, type DrawScope } from '@/lib/imaging/drawing/layer';
import { readPixels } from '@/lib/imaging/drawing/pixels';
import { FULL_FRAME, mapQuad } from '@/lib/imaging/geometry';

import { besideSide, type Plane } from './plane';
import { slicesOf } from './slices';

/** Stations along a side, and beyond each of its ends, where the paper's real corner may be. */
export const ON_SIDE = 60;
export const BEYOND = 7;
export const STATIONS = ON_SIDE + 2 * BEYOND;
/** Places across a side, from outside to inside, and the pages between them: half a millimetre of A4. */
export const DEPTHS = 140;
export const DEPTH_STEP = 0.002;

export const alongAt = (station: number) => (station + 0.5 - BEYOND) / ON_SIDE;
export const inwardAt = (depth: number) => (depth + 0.5 - DEPTHS / 2) * DEPTH_STEP;
export const stationAt = (along: number) => along * ON_SIDE + BEYOND - 0.5;
export const depthAt = (inward: number) => inward / DEPTH_STEP + DEPTHS / 2 - 0.5;

const EVIDENCE = `
uniform shader strip;

float3 level(float2 at, float inward) { return log(strip.eval(at + float2(inward, 0)).rgb + 0.12); }
float mean(float3 levels) { return dot(levels, float3(1.0 / 3)); }
float contrast(float3 rise) { return max(mean(rise), ${-0.4} * mean(rise)) + ${1} * length(rise - mean(rise)); }
float belief(float amount, float even) { return amount * amount / (amount * amount + even * even); }

half4 main(float2 at) {
  float3 in1 = level(at, 1), in2 = level(at, 2), in3 = level(at, 3), in5 = level(at, 5), in8 = level(at, 8);
  float3 out1 = level(at, -1), out2 = level(at, -2), out3 = level(at, -3), out5 = level(at, -5), out8 = level(at, -8);
  float rise = contrast(in1 - out1);
  float unrest = length(in5 - in2) * 0.58;
  float sharp = max(0, rise - ${1} * unrest);
  float parted = min(1.5 * sharp, contrast(max(max(in2, in3), max(in5, in8)) - max(max(out2, out3), max(out5, out8))));
  float edge = ${0.4} * belief(sharp, ${0.025}) + ${0.6} * parted / (parted + ${0.12});
  float ink = mean(min(max(in3, max(in5, in8)), max(out3, max(out5, out8))) - level(at, 0));
  float shows = step(0.99, strip.eval(at - float2(1, 0)).a);
  return half4(shows > 0 ? edge : ${0.2}, shows * saturate(sqrt(rise / 2)), shows * saturate(2 * ink), 1);
}`;

/** The photo along a side, a row to each station and four bytes to each depth. */
export interface EdgeMap {
  colors: Uint8Array;
  /** How much a place looks like the paper's edge, how steep the change there is, and how dark a stroke it is. */
  measures: Uint8Array;
}

export function readEdgeMap(scope: DrawScope, photo: SkImage, plane: Plane, side: number): EdgeMap {
  const part = mapQuad(FULL_FRAME, ({ x, y }) =>
    besideSide(plane, side, alongAt(y * STATIONS - 0.5), inwardAt(x * DEPTHS - 0.5)),
  );
  const strip = slicesOf(scope, photo, plane, part, { width: DEPTHS, height: STATIONS });
  const measures = drawToImage(scope, shaderLayer(scope, EVIDENCE, [nearestLayer(scope, strip)]));
  return { colors: readPixels(strip).rgba, measures: readPixels(measures).rgba };
}
