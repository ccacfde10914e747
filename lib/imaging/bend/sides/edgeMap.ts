import type { SkImage } from '@shopify/react-native-skia';

import { besideSide, type Plane } from '@/lib/imaging/bend/plane';
import {
  drawToImage,
  nearestLayer,
  shaderLayer,
  warpedLayer,
  type DrawScope,
} from '@/lib/imaging/drawing/layer';
import { readPixels } from '@/lib/imaging/drawing/pixels';
import { fromUnitSquare, invert, project } from '@/lib/imaging/flatten/perspective';
import { FULL_FRAME, mapQuad } from '@/lib/imaging/geometry';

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

// A pixel's samples are spread along the side, which evens out letters and the grain of a desk.
const STRIP = `
uniform shader photo;

half4 main(float2 at) {
  half4 sum = half4(0);
  for (float tap = 0.5; tap < 8; tap++) sum += photo.eval(at + float2(fract(tap * 0.375) - 0.5, tap / 16 - 0.25));
  return sum / 8;
}`;

// The paper's edge is a sharp step with calm paper inside it, and it parts two surfaces, which a printed rule does
// not. Paper that is darker than its desk counts for less. Beyond the photo, the edge may be anywhere.
const EVIDENCE = `
uniform shader strip;

float3 level(float2 at, float inward) { return log(strip.eval(at + float2(inward, 0)).rgb + 0.12); }
float mean(float3 levels) { return dot(levels, float3(1.0 / 3)); }
float contrast(float3 rise) { return max(mean(rise), -0.4 * mean(rise)) + length(rise - mean(rise)); }
float belief(float amount, float even) { return amount * amount / (amount * amount + even * even); }

half4 main(float2 at) {
  float3 in1 = level(at, 1), in2 = level(at, 2), in3 = level(at, 3), in5 = level(at, 5), in8 = level(at, 8);
  float3 out1 = level(at, -1), out2 = level(at, -2), out3 = level(at, -3), out5 = level(at, -5), out8 = level(at, -8);
  float3 inside = max(in3, max(in5, in8)), outside = max(out3, max(out5, out8));
  float rise = contrast(in1 - out1);
  float sharp = max(0, rise - 0.58 * length(in5 - in2));
  float parted = min(1.5 * sharp, contrast(max(in2, inside) - max(out2, outside)));
  float edge = 0.4 * belief(sharp, 0.025) + 0.6 * parted / (parted + 0.12);
  float ink = mean(min(inside, outside) - level(at, 0));
  float inPhoto = step(0.99, strip.eval(at - float2(1, 0)).a);
  return half4(mix(0.2, edge, inPhoto), inPhoto * saturate(float2(sqrt(rise / 2), 2 * ink)), 1);
}`;

/** The photo along a side, a row to each station and four bytes to each depth. */
export interface EdgeMap {
  colors: Uint8Array;
  /** How much a place looks like the paper's edge, how steep the change there is, and how dark a stroke it is. */
  measures: Uint8Array;
}

export function readEdgeMap(scope: DrawScope, photo: SkImage, plane: Plane, side: number): EdgeMap {
  const inPhoto = mapQuad(FULL_FRAME, ({ x, y }) =>
    project(plane.toPhoto, besideSide(plane, side, alongAt(y * STATIONS - 0.5), inwardAt(x * DEPTHS - 0.5))),
  );
  const toStrip = invert(fromUnitSquare(inPhoto)).map(
    (value, at) => value * [DEPTHS, STATIONS, 1][Math.floor(at / 3)],
  );
  const warped = warpedLayer(scope, photo, { width: DEPTHS, height: STATIONS }, toStrip, 'bilinear', 'Decal');
  const strip = drawToImage(scope, shaderLayer(scope, STRIP, [warped]));
  const measures = drawToImage(scope, shaderLayer(scope, EVIDENCE, [nearestLayer(scope, strip)]));
  return { colors: readPixels(strip).rgba, measures: readPixels(measures).rgba };
}
