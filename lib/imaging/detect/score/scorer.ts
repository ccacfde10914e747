import type { Candidates } from '@/lib/imaging/detect/candidates/candidates';

/** A row of weights for each unit, its bias last. The number of units is a multiple of four. */
export type Layer = number[][];

/** Each side is summarised once. A candidate adds its four summaries to its own features' units. */
export interface Weights {
  side: Layer;
  summary: Layer;
  quad: Layer;
  score: number[];
}

/** Applies a layer to every row of `input`. */
export function applyLayer(layer: Layer, input: Float32Array): Float32Array {
  const units = layer.length;
  const width = layer[0].length - 1;
  const output = new Float32Array((input.length / width) * units);
  // Four units share each read of the input, which saves a third of the time where there is no JIT.
  for (let unit = 0; unit < units; unit += 4) {
    const [a, b, c, d] = layer.slice(unit, unit + 4);
    for (let from = 0, to = unit, end = input.length; from < end; to += units) {
      let sumA = a[width];
      let sumB = b[width];
      let sumC = c[width];
      let sumD = d[width];
      for (let feature = 0; feature < width; feature++) {
        const value = input[from++];
        if (value === 0) continue;
        sumA += a[feature] * value;
        sumB += b[feature] * value;
        sumC += c[feature] * value;
        sumD += d[feature] * value;
      }
      output[to] = sumA;
      output[to + 1] = sumB;
      output[to + 2] = sumC;
      output[to + 3] = sumD;
    }
  }
  return output;
}

export type Described = Pick<Candidates, 'count' | 'sideIndex' | 'sideFeatures' | 'quadFeatures'>;

/** One score for every candidate, in one pass: the log of its odds against there being no document. */
export function scoreCandidates(
  { count, sideIndex, sideFeatures, quadFeatures }: Described,
  weights: Weights,
) {
  const sideUnits = applyLayer(weights.side, sideFeatures);
  for (let at = 0, end = sideUnits.length; at < end; at++) if (sideUnits[at] < 0) sideUnits[at] = 0;
  const summaries = applyLayer(weights.summary, sideUnits);
  const quadUnits = applyLayer(weights.quad, quadFeatures);
  const { score } = weights;
  const units = score.length;
  const scores = new Float32Array(count);
  for (let quad = 0, at = 0; quad < count; quad++) {
    const a = sideIndex[4 * quad] * units;
    const b = sideIndex[4 * quad + 1] * units;
    const c = sideIndex[4 * quad + 2] * units;
    const d = sideIndex[4 * quad + 3] * units;
    let sum = 0;
    for (let unit = 0; unit < units; unit++, at++) {
      const value =
        quadUnits[at] + summaries[a + unit] + summaries[b + unit] + summaries[c + unit] + summaries[d + unit];
      // The first unit is never cut off, which keeps a plain linear score underneath the rest.
      sum += score[unit] * (quadUnits[at] = value > 0 || unit === 0 ? value : 0);
    }
    scores[quad] = sum;
  }
  return { scores, sideUnits, quadUnits };
}
