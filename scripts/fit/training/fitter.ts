import type { Weights } from '@/lib/imaging/detect/score/scorer';
import type { View } from '@/scripts/fit/pictures/views';
import { seededRandom } from '@/scripts/scenes/random';

import { fitClassifier } from './classifier';
import { makeExample } from './examples';
import { rimCases } from './rimCases';
import { scorerTrainer } from './train';

const RIM_UNITS = 8;
const RIM_DECAY = 0.02;

/**
 * Makes the function that fits the weights without some scenes. What all such fits share, the rim
 * classifier and a rough scorer, comes from wholly drawn pictures, so no labelled photo leaks into them.
 */
export function fitterOn(views: View[]) {
  const random = seededRandom(1);
  const drawn = views.filter(({ groups }) => groups.length === 0);
  const cases = drawn.flatMap(({ maps, truth }) => (truth ? rimCases(maps, truth, random) : []));
  const rim = fitClassifier(cases, RIM_UNITS, RIM_DECAY, random);
  const { slim, finish } = scorerTrainer(
    drawn.filter(() => random.chance(0.25)).map((view) => makeExample(view, rim)),
  );
  const examples = views.map((view) => slim(makeExample(view, rim)));
  return (leftOut: Set<string>): Weights => ({
    rim,
    ...finish(examples.filter((_, at) => !views[at].groups.some((group) => leftOut.has(group)))),
  });
}
