import type { Rotation } from '@/lib/imaging/edits';

import { areInLine, type Snippet } from './snippets';

/** The snippets that run one way, the most promising first. */
export interface Voters {
  snippets: Snippet[];
  /** From 1, surely upright, to -1, surely upside down. The first asking is slow, so few are asked. */
  leaningOf(index: number): number;
}

interface Tally {
  /** About how many snippets are sure of each. */
  upright: number;
  upsideDown: number;
  /** The sum of all leanings, either way, in which handwriting and unfamiliar scripts count too. */
  writing: number;
  /** The part of that sum that was too faint to vote. It is large where a script is being misread. */
  unsure: number;
}

// Of 250 settings tried on drawn sheets, those near these turned the most print while leaving about a vote
// between the likeliest wrong turns and the bar.
const FAINTEST_LEANING = 0.4;
const MOST_VOTES_A_LINE = 1.25;
const LEAST_VOTES = 3;
const COST_OF_UNSURE = 0.2;
const UPRIGHT_VETO = 3;
/** Asking stops at this surplus, or when the first voters have yielded next to nothing. */
const AMPLE_SURPLUS = 1.5;
const FIRST_VOTERS = 8;
const LEAST_YIELD = 0.05;

const NO_VOTES: Tally = { upright: 0, upsideDown: 0, writing: 0, unsure: 0 };

/** How many votes the commoner answer has to spare. All the writing that crosses its lines counts against it. */
const surplusOf = ({ upright, upsideDown, unsure }: Tally, crossing: Tally) =>
  Math.abs(upright - upsideDown) - LEAST_VOTES - COST_OF_UNSURE * unsure - crossing.writing;

function tally({ snippets, leaningOf }: Voters, isSettled: (soFar: Tally) => boolean): Tally {
  const sums = { ...NO_VOTES };
  const votes: number[] = [];
  for (const snippet of snippets) {
    const leaning = leaningOf(votes.length);
    const sureness = Math.max(0, (Math.abs(leaning) - FAINTEST_LEANING) / (1 - FAINTEST_LEANING));
    const castByLine = votes.reduce(
      (sum, vote, at) => (areInLine(snippet, snippets[at]) ? sum + vote : sum),
      0,
    );
    const vote = Math.max(0, Math.min(sureness, MOST_VOTES_A_LINE - castByLine));
    votes.push(vote);
    sums[leaning > 0 ? 'upright' : 'upsideDown'] += vote;
    sums.writing += Math.abs(leaning);
    sums.unsure += Math.abs(leaning) - sureness;
    const isFruitless =
      votes.length >= FIRST_VOTERS && sums.upright + sums.upsideDown < LEAST_YIELD * votes.length;
    if (isFruitless || isSettled(sums)) break;
  }
  return sums;
}

/** A page is turned only with votes to spare, and never while a few lines of its print are upright as it lies. */
export function electRotation(votersOf: (isSideways: boolean) => Voters): Rotation {
  const levelVoters = votersOf(false);
  const isUpright = ({ upright }: Tally) => upright >= UPRIGHT_VETO;
  const tallyLevel = (crossing: Tally) =>
    tally(levelVoters, (soFar) => isUpright(soFar) || surplusOf(soFar, crossing) >= AMPLE_SURPLUS);
  const level = tallyLevel(NO_VOTES);
  if (isUpright(level)) return 0;
  const sideways = tally(votersOf(true), (soFar) => surplusOf(soFar, level) >= AMPLE_SURPLUS);
  if (surplusOf(sideways, level) >= 0) return sideways.upright > sideways.upsideDown ? 90 : 270;
  // The sideways writing now counts against the level lines, so more of them may have to be asked.
  const recount = tallyLevel(sideways);
  return !isUpright(recount) && surplusOf(recount, sideways) >= 0 ? 180 : 0;
}
