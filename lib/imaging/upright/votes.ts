import { ROTATIONS, type Rotation } from '@/lib/imaging/edits';

import type { Belief } from './network';

/** For each rotation, about how many snippets say that it sets them upright. */
export type Votes = Record<Rotation, number>;

const LEAST_VOTES = 6;
const LEAD = 4;
const UPRIGHT_VETO = 3;

export function countVotes(snippets: { isSideways: boolean }[], beliefs: Belief[]): Votes {
  const votes = { 0: 0, 90: 0, 180: 0, 270: 0 };
  beliefs.forEach(([upright, upsideDown], at) => {
    const rotation = ROTATIONS[(snippets[at].isSideways ? 1 : 0) + (upright > upsideDown ? 0 : 2)];
    // Squared, so that many faint leanings do not add up to a clear one.
    votes[rotation] += (upright - upsideDown) ** 2;
  });
  return votes;
}

/** A page is turned only by a clear lead, and never while some of its writing is upright as it lies. */
export function electRotation(votes: Votes): Rotation {
  const [first, second] = [...ROTATIONS].sort((a, b) => votes[b] - votes[a]);
  const isClear = votes[first] >= LEAST_VOTES && votes[first] >= LEAD * votes[second];
  return isClear && votes[0] < UPRIGHT_VETO ? first : 0;
}
