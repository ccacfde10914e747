import { outlineOf, type Candidates } from '@/lib/imaging/detect/candidates/candidates';
import type { Quad } from '@/lib/imaging/geometry';

import { overlap } from './overlap';

export interface Choice {
  /** Null when no page is found. For a flat scan it is the whole frame. */
  outline: Quad | null;
  /** The share of all belief that is in outlines which agree with this one. */
  confidence: number;
}

const CONTENDERS = 32;
const FINALISTS = 8;
const NEGLIGIBLE = 0.002;
/** The fit spreads belief over near misses, and this gathers it again. It and those below were chosen by cross-validation. */
const SHARPNESS = 1.5;
const SCORE_OF_NO_PAGE = 1.5;
/** An outline with less belief than this is seldom a page. */
const LEAST_BELIEF = 0.42;
/** Between outlines that the same belief agrees with, their own decides. */
const OWN_BELIEF = 0.15;

/** 1 for outlines that are the same, falling to 0 where one would be no use for the other. */
const agreement = (a: Quad, b: Quad) => Math.min(1, Math.max(0, (overlap(a, b) - 0.86) / 0.09));

/** Near-identical candidates split the vote, so the winner is the one that most belief agrees with. */
export function choose(candidates: Pick<Candidates, 'corners' | 'size'>, scores: Float32Array): Choice {
  const top = scores.reduce((best, score) => Math.max(best, score), SCORE_OF_NO_PAGE);
  const oddsOf = (score: number) => Math.exp(SHARPNESS * (score - top));
  const odds = Array.from(scores, oddsOf);
  const total = odds.reduce((sum, value) => sum + value, oddsOf(SCORE_OF_NO_PAGE));
  const contenders = [...odds.keys()]
    .filter((at) => odds[at] > NEGLIGIBLE * total)
    .sort((a, b) => odds[b] - odds[a])
    .slice(0, CONTENDERS)
    .map((at) => ({ outline: outlineOf(candidates, at), belief: odds[at] / total }));
  const beliefIn = (outline: Quad) =>
    contenders.reduce((sum, other) => sum + other.belief * agreement(outline, other.outline), 0);
  const [best] = contenders
    .slice(0, FINALISTS)
    .map(({ outline, belief }) => {
      const confidence = beliefIn(outline);
      return { outline, confidence, merit: confidence + OWN_BELIEF * belief };
    })
    .sort((a, b) => b.merit - a.merit);
  const noPage = oddsOf(SCORE_OF_NO_PAGE) / total;
  return best && best.confidence > Math.max(noPage, LEAST_BELIEF)
    ? best
    : { outline: null, confidence: noPage };
}
