import type { Step } from './steps';
import { DEPTHS, type Strip } from './strips';

/** The samples to each hand of a step that are searched for bare paper. */
const NEAREST = 2;
const FURTHEST = 14;

/**
 * How much the surfaces on the two hands of an edge differ, in grey levels. Each is known by its brightest
 * sample, so a line of print, which has the same paper on both hands, scores next to nothing.
 */
export function surfaceContrast({ samples }: Strip, chain: Step[]): number {
  function brightest({ station, depth }: Step, hand: number): number {
    const indexAt = (away: number) =>
      4 * (Math.floor(station) * DEPTHS + Math.min(DEPTHS - 1, Math.max(0, Math.floor(depth) + hand * away)));
    let best = indexAt(NEAREST);
    for (let away = NEAREST + 1; away <= FURTHEST; away++) {
      if (samples[indexAt(away)] > samples[best]) best = indexAt(away);
    }
    return best;
  }
  const contrasts = chain.map((step) => {
    const [outer, inner] = [brightest(step, -1), brightest(step, 1)];
    const [luma, blue, red] = [0, 1, 2].map((channel) => samples[inner + channel] - samples[outer + channel]);
    return Math.hypot(luma, 2 * blue, 2 * red);
  });
  return contrasts.sort((a, b) => a - b)[contrasts.length >> 1] ?? 0;
}
