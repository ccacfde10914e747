import { DEPTHS, STATIONS, type Strip } from './strips';

/** A place in a strip where the colour changes sharply from outside to inside. */
export interface Step {
  station: number;
  depth: number;
  /** 0 to 1: how much it looks like the edge of a surface, not a mark on one. */
  weight: number;
  /** Whether the inside is the brighter hand. */
  rising: boolean;
}

const STEPS_PER_STATION = 5;
/** Squared contrasts, in grey levels. */
const FAINTEST = 9;
/** How far to each hand the change must last, in samples. */
const LASTING = 6;
/** The contrast, in grey levels, that gets half the weight. */
const HALF_WEIGHT = 10;
/** What a step loses if the change does not last, as at a printed line. */
const MARK_DISCOUNT = 0.4;

/** The strongest steps of each station, in the order of the stations. */
export function findSteps({ samples }: Strip): Step[] {
  const steps: Step[] = [];
  const contrasts = new Float32Array(DEPTHS);
  function contrast(outer: number, inner: number): number {
    const luma = samples[inner] - samples[outer];
    const blue = samples[inner + 1] - samples[outer + 1];
    const red = samples[inner + 2] - samples[outer + 2];
    return luma * luma + 4 * (blue * blue + red * red);
  }
  const saturate = (squared: number) => Math.sqrt(squared) / (Math.sqrt(squared) + HALF_WEIGHT);
  for (let station = 0; station < STATIONS; station++) {
    const row = station * DEPTHS * 4;
    for (let depth = 1; depth < DEPTHS - 1; depth++)
      contrasts[depth] = contrast(row + 4 * depth - 4, row + 4 * depth + 4);
    const found: Step[] = [];
    for (let depth = 2; depth < DEPTHS - 2; depth++) {
      const here = contrasts[depth];
      if (here < FAINTEST || here <= contrasts[depth - 1] || here < contrasts[depth + 1]) continue;
      const at = row + 4 * depth;
      const lasting = contrast(
        Math.max(row, at - 4 * LASTING),
        Math.min(row + 4 * (DEPTHS - 1), at + 4 * LASTING),
      );
      const before = contrasts[depth - 1];
      const after = contrasts[depth + 1];
      found.push({
        station: station + 0.5,
        depth: depth + 0.5 + (after - before) / (2 * (2 * here - before - after)),
        weight: saturate(here) * (1 - MARK_DISCOUNT * (1 - saturate(lasting))),
        rising: samples[at + 4] > samples[at - 4],
      });
    }
    steps.push(...found.sort((a, b) => b.weight - a.weight).slice(0, STEPS_PER_STATION));
  }
  return steps;
}
