import { QUAD_FEATURES, SIDE_FEATURES } from '@/lib/imaging/detect/score/features';
import type { Layer, Weights } from '@/lib/imaging/detect/score/scorer';

import type { Example } from './examples';

function scalerOf(tables: Float32Array[], width: number) {
  const [sums, squares] = [new Float64Array(width), new Float64Array(width)];
  let rows = 0;
  for (const table of tables) {
    rows += table.length / width;
    for (let at = 0; at < table.length; at++) {
      sums[at % width] += table[at];
      squares[at % width] += table[at] ** 2;
    }
  }
  const means = sums.map((sum) => sum / rows);
  const spreads = squares.map((sum, at) => Math.sqrt(Math.max(0, sum / rows - means[at] ** 2)) + 0.02);
  return {
    scale: (table: Float32Array) =>
      table.map((value, at) => (value - means[at % width]) / spreads[at % width]),
    absorb: (layer: Layer) =>
      layer.map((unit) => {
        const row = unit.slice(0, width).map((weight, at) => weight / spreads[at]);
        return [...row, row.reduce((bias, weight, at) => bias - weight * means[at], unit[width])];
      }),
  };
}

/** Training sees features of equal spread. The app does not pay for that: it is folded into the weights. */
export function standardise(examples: Example[]) {
  const sides = scalerOf(
    examples.map(({ sideFeatures }) => sideFeatures),
    SIDE_FEATURES,
  );
  const quads = scalerOf(
    examples.map(({ quadFeatures }) => quadFeatures),
    QUAD_FEATURES,
  );
  return {
    scaled: (example: Example): Example => ({
      ...example,
      sideFeatures: sides.scale(example.sideFeatures),
      quadFeatures: quads.scale(example.quadFeatures),
    }),
    forRawFeatures: (weights: Weights): Weights => ({
      ...weights,
      side: sides.absorb(weights.side),
      quad: quads.absorb(weights.quad),
    }),
  };
}
