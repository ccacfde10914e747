import { percentile, type Sample } from './sample';

/** The share of a picture in which a channel may clip. Any more would bleach the coloured ground of a card. */
const MOST_CLIPPED = 0.2;

/** The 1st and 99th percentile of the brightness, from 0 to 1. */
export function rangeOf({ rgba, luma }: Sample): number[] {
  const strongest = luma.map((_, cell) => Math.max(rgba[4 * cell], rgba[4 * cell + 1], rgba[4 * cell + 2]));
  const high = Math.max(percentile(luma, 0.99), percentile(strongest, 1 - MOST_CLIPPED));
  return [percentile(luma, 0.01) / 255, high / 255];
}
