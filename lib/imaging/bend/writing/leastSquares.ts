/** Weighted linear equations in which only unknowns at most `reach` places apart occur together. */
export interface Equations {
  reach: number;
  /** The lower band of the normal matrix, where row `r` and column `c` are at `(r + 1) * reach + c`. */
  band: Float64Array;
  sums: Float64Array;
}

export const noEquations = (unknowns: number, reach: number): Equations => ({
  reach,
  band: new Float64Array(unknowns * (reach + 1)),
  sums: new Float64Array(unknowns),
});

export const copyOf = ({ reach, band, sums }: Equations): Equations => ({
  reach,
  band: band.slice(),
  sums: sums.slice(),
});

/** Asks that the unknowns at `first` plus the rising `offsets`, times `factors`, add up to `value`. */
export function addEquation(
  { reach, band, sums }: Equations,
  first: number,
  offsets: number[],
  factors: number[],
  value: number,
  weight: number,
): void {
  for (let a = 0; a < offsets.length; a++) {
    const row = first + offsets[a];
    const weighted = weight * factors[a];
    const start = (row + 1) * reach + first;
    sums[row] += weighted * value;
    for (let b = 0; b <= a; b++) band[start + offsets[b]] += weighted * factors[b];
  }
}

/** The unknowns with the least squared error, by Cholesky's method. It uses up the equations. */
export function solve({ reach, band, sums }: Equations): Float64Array {
  for (let row = 0; row < sums.length; row++) {
    const first = Math.max(0, row - reach);
    const own = (row + 1) * reach;
    let pivot = band[own + row];
    let sum = sums[row];
    for (let column = first; column < row; column++) {
      const other = (column + 1) * reach;
      let rest = band[own + column];
      for (let at = first; at < column; at++) rest -= band[own + at] * band[other + at];
      rest /= band[other + column];
      band[own + column] = rest;
      pivot -= rest * rest;
      sum -= rest * sums[column];
    }
    band[own + row] = Math.sqrt(pivot);
    sums[row] = sum / band[own + row];
  }
  for (let row = sums.length - 1; row >= 0; row--) {
    const own = (row + 1) * reach;
    const value = (sums[row] /= band[own + row]);
    for (let column = Math.max(0, row - reach); column < row; column++)
      sums[column] -= band[own + column] * value;
  }
  return sums;
}
