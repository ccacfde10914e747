import { outlineOf, type Candidates } from '@/lib/imaging/detect/candidates/candidates';
import { FULL_FRAME, type Quad } from '@/lib/imaging/geometry';

import { overlap } from './overlap';

export interface Choice {
  /** Null when the photo is best left whole. */
  outline: Quad | null;
  /** The share of all belief that is in outlines which agree with this one. */
  confidence: number;
}

const CONTENDERS = 16;
const NEGLIGIBLE = 0.003;

/** 1 for outlines that are the same, falling to 0 where one would be no use for the other. */
const agreement = (a: Quad, b: Quad) => Math.min(1, Math.max(0, (overlap(a, b) - 0.86) / 0.09));

/** Near-identical candidates split the vote, so the winner is the one that most belief agrees with. */
export function choose(candidates: Pick<Candidates, 'corners' | 'size'>, scores: Float32Array): Choice {
  const top = scores.reduce((best, score) => Math.max(best, score), 0);
  const odds = scores.map((score) => Math.exp(score - top));
  const total = odds.reduce((sum, value) => sum + value, Math.exp(-top));
  const likely = [{ outline: FULL_FRAME, belief: (Math.exp(-top) + (odds[0] ?? 0)) / total }];
  for (let at = 1; at < odds.length; at++) {
    if (odds[at] > NEGLIGIBLE * total)
      likely.push({ outline: outlineOf(candidates, at), belief: odds[at] / total });
  }
  const contenders = likely.sort((a, b) => b.belief - a.belief).slice(0, CONTENDERS);
  const [best] = contenders
    .slice(0, 4)
    .map(({ outline, belief }) => {
      const confidence = contenders.reduce(
        (sum, other) => sum + other.belief * agreement(outline, other.outline),
        0,
      );
      return { outline, confidence, merit: confidence + belief / 2 };
    })
    .sort((a, b) => b.merit - a.merit);
  return { outline: best.outline === FULL_FRAME ? null : best.outline, confidence: best.confidence };
}
