import {
  drawToImage,
  imageLayer,
  nearestLayer,
  shaderLayer,
  type DrawScope,
  type Layer,
  type Sampling,
} from '@/lib/imaging/drawing/layer';
import type { SkImage } from '@shopify/react-native-skia';

import { square, VIEW_EDGE } from './pageView';

/** All of the page but its rim. */
export const TILED_EDGE = 240;
/** Shifts are stored in a byte, which spans this many pixels. */
const SHIFT_SPAN = 20;
/** Marks weaker than this, out of 1, count for little. A third less, and grain under a shadow changes tiles. */
const GRAIN = 0.009;
/** A rough match up to this is chance. A blank tile that followed one could dodge a new line of print. */
const CHANCE = 0.3;

/** Each count is along one side of a square. */
export interface Search {
  tiles: number;
  samples: number;
  shifts: number;
  /** Pixels between shifts. */
  spacing: number;
  sampling: Sampling;
  /** The correlation of two blank tiles. */
  ofBlanks: 0 | 1;
  /** SkSL that makes one score of the correlations of `each` channel of the marks. */
  score: string;
}

/** The cosine and sine of the angle from one view to the other. */
export type Turn = readonly [number, number];

// Each pixel is the correlation of one tile at one shift.
const correlations = ({ tiles, samples, shifts, spacing, ofBlanks }: Search) => `
uniform shader before;
uniform shader after;
uniform shader starts;
uniform float2 turn;

half4 main(float2 at) {
  const float count = ${samples ** 2};
  const float least = count * ${GRAIN ** 2};
  float2 tile = floor(at / ${shifts});
  float2 shift = (at - (tile + 0.5) * ${shifts}) * ${spacing} + (starts.eval(tile + 0.5).rg - 0.5) * ${SHIFT_SPAN};
  float2x2 turned = float2x2(turn, -turn.y, turn.x);
  float3 a = float3(0), b = a, aa = a, bb = a, ab = a;
  for (int y = 0; y < ${samples}; y++) {
    for (int x = 0; x < ${samples}; x++) {
      // Staggered, so that no line of print falls between the rows.
      float2 within = (float2(x, y) + fract(float2(y, x) / 2)) * ${TILED_EDGE / tiles / samples};
      float2 place = tile * ${TILED_EDGE / tiles} + within - ${TILED_EDGE / 2 - 0.5};
      float3 one = before.eval(${VIEW_EDGE / 2} + place).rgb - 0.5;
      float3 other = after.eval(${VIEW_EDGE / 2} + turned * (place + shift)).rgb - 0.5;
      other.rg = other.rg * turned;
      a += one; b += other; aa += one * one; bb += other * other; ab += one * other;
    }
  }
  float3 spread = (aa - a * a / count + least) * (bb - b * b / count + least);
  return half4(saturate((ab - a * b / count + ${ofBlanks} * least) * inversesqrt(spread)), 1);
}`;

// A tile that fits anywhere, as a blank one does, stays where it started.
const bestShifts = ({ shifts, spacing, score }: Search) => `
uniform shader correlations;
uniform shader starts;

half4 main(float2 at) {
  float3 best = float3(0, 0, -1);
  for (int y = 0; y < ${shifts}; y++) {
    for (int x = 0; x < ${shifts}; x++) {
      float2 shift = float2(x, y) - ${(shifts - 1) / 2};
      half4 each = correlations.eval(at * ${shifts} + shift);
      float score = ${score} - 0.005 * length(shift);
      if (score > best.z) best = float3(shift, score);
    }
  }
  return half4(saturate(half3(starts.eval(at).rg + best.xy * ${spacing / SHIFT_SPAN}, best.z)), 1);
}`;

// A rough tile may match the next line of print instead of its own, but less well than its neighbours match theirs.
const smoothedShifts = (roughTiles: number, tiles: number) => `
uniform shader rough;

half4 main(float2 at) {
  float3 sum = float3(0.5, 0.5, 1) * 1e-6;
  for (int y = 0; y < ${roughTiles}; y++) {
    for (int x = 0; x < ${roughTiles}; x++) {
      float2 centre = float2(x, y) + 0.5;
      float2 away = centre - at * ${roughTiles / tiles};
      float3 found = rough.eval(centre).rgb;
      float trust = max(found.b - ${CHANCE}, 0);
      sum += float3(found.rg, 1) * trust * trust * trust * exp(-dot(away, away));
    }
  }
  return half4(sum.xy / sum.z, 0, 1);
}`;

/**
 * Looks for each tile of one page's marks in another's, around where a `rough` match found it.
 * Gives a pixel for each tile. Red and green: its shift. Blue: how alike the two are there.
 */
export function matchTiles(
  scope: DrawScope,
  [before, after]: SkImage[],
  turn: Turn,
  search: Search,
  rough?: SkImage,
): SkImage {
  const { graphics, disposeLater } = scope;
  const pass = (edge: number, shader: string, inputs: Layer[], uniforms?: number[]) =>
    drawToImage(scope, { ...shaderLayer(scope, shader, inputs, uniforms), size: square(edge) });
  const size = square(search.tiles);
  const starts = rough
    ? nearestLayer(
        scope,
        pass(search.tiles, smoothedShifts(rough.width(), search.tiles), [nearestLayer(scope, rough)]),
      )
    : { size, shader: disposeLater(graphics.skia.Shader.MakeColor(Float32Array.of(0.5, 0.5, 0, 1))) };
  const inputs = [nearestLayer(scope, before), imageLayer(scope, after, undefined, search.sampling), starts];
  const all = pass(search.tiles * search.shifts, correlations(search), inputs, [...turn]);
  return pass(search.tiles, bestShifts(search), [nearestLayer(scope, all), starts]);
}
