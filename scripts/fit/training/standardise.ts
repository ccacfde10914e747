import { FEATURE_NAMES } from '@/lib/imaging/detect/score/features';
import type { Layer } from '@/lib/imaging/detect/score/layers';
import type { Scorer } from '@/lib/imaging/detect/score/scorer';

import type { Example } from './examples';

export function scalerOf(tables: Float32Array[], width: number) {
  const [sums, squares] = [new Float64Array(width), new Float64Array(width)];
  let rows = 0;
  for (const table of tables) {
    rows += table.length / width;
    for (let at = 0, column = 0; at < table.length; at++, column = column + 1 < width ? column + 1 : 0) {
      sums[column] += table[at];
      squares[column] += table[at] * table[at];
    }
  }
  const means = sums.map((sum) => sum / rows);
  const spreads = squares.map((sum, at) => Math.sqrt(Math.max(0, sum / rows - means[at] ** 2)) + 0.02);
  return {
    scale(table: Float32Array) {
      const scaled = new Float32Array(table.length);
      for (let at = 0; at < table.length;)
        for (let column = 0; column < width; column++, at++)
          scaled[at] = (table[at] - means[column]) / spreads[column];
      return scaled;
    },
    absorb: (layer: Layer) =>
      layer.map((unit) => {
        const row = unit.slice(0, width).map((weight, at) => weight / spreads[at]);
        return [...row, row.reduce((bias, weight, at) => bias - weight * means[at], unit[width])];
      }),
  };
}

/** Training sees features of equal spread. The app does not pay for that: it is folded into the weights. */
export function standardise(examples: Example[]) {
  const [side, quad, photo] = (['side', 'quad', 'photo'] as const).map((part) =>
    scalerOf(
      examples.map((example) => example[`${part}Features`]),
      FEATURE_NAMES[part].length,
    ),
  );
  return {
    scaled: (example: Example): Example => ({
      ...example,
      sideFeatures: side.scale(example.sideFeatures),
      quadFeatures: quad.scale(example.quadFeatures),
      photoFeatures: photo.scale(example.photoFeatures),
    }),
    forRawFeatures: (scorer: Scorer): Scorer => ({
      ...structuredClone(scorer),
      side: side.absorb(scorer.side),
      quad: quad.absorb(scorer.quad),
      photo: photo.absorb(scorer.photo),
    }),
  };
}
