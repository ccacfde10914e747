type Row = number[] | Float32Array;

/** Adam with decoupled weight decay, over rows of weights and of their slopes. A step uses the slopes up. */
export function optimiser(values: Row[], slopes: Row[], decay: number) {
  const [means, squares] = [0, 1].map(() => values.map((row) => new Float64Array(row.length)));
  let steps = 0;
  return (rate: number) => {
    const warmth = 1 - 0.99 ** ++steps;
    values.forEach((row, r) => {
      for (let at = 0; at < row.length; at++) {
        means[r][at] += 0.1 * (slopes[r][at] - means[r][at]);
        squares[r][at] += 0.01 * (slopes[r][at] ** 2 - squares[r][at]);
        row[at] -= rate * (means[r][at] / (Math.sqrt(squares[r][at] / warmth) + 1e-6) + decay * row[at]);
      }
      slopes[r].fill(0);
    });
  };
}

/** Adds to a unit's slopes what one row of its inputs contributes. */
export function addToUnit(slopes: number[], slope: number, inputs: Float32Array, row: number): void {
  const width = slopes.length - 1;
  for (let at = 0; at < width; at++) slopes[at] += slope * inputs[row * width + at];
  slopes[width] += slope;
}
