/** The value at a fractional index. Beyond the ends it is the end's. */
export function valueAt(values: ArrayLike<number>, index: number): number {
  const within = Math.min(values.length - 1, Math.max(0, index));
  const before = Math.min(values.length - 2, Math.floor(within));
  return values[before] + (within - before) * (values[before + 1] - values[before]);
}

/** The value at `place` on the broken line through `values` at the rising `places`. */
export function valueBetween(places: number[], values: number[], place: number): number {
  let before = 0;
  while (before < places.length - 2 && places[before + 1] < place) before++;
  return valueAt(values, before + (place - places[before]) / (places[before + 1] - places[before]));
}

export const median = (values: number[]) => [...values].sort((a, b) => a - b)[values.length >> 1];
