import { FEATURE_NAMES } from '@/lib/imaging/detect/score/features';
import type { Layer } from '@/lib/imaging/detect/score/layers';
import { scoreCandidates, type Scorer } from '@/lib/imaging/detect/score/scorer';
import { seededRandom, type Random } from '@/scripts/scenes/random';

import { keepOnly, type Example } from './examples';
import { addGradient } from './gradient';
import { optimiser } from './optimiser';
import { standardise } from './standardise';

// In cross-validation, more epochs or less decay did no better. Hermes has no time for more units.
const SIDE_UNITS = 24;
const QUAD_UNITS = 24;
const EPOCHS = { first: 6, final: 9 };
const RATE = 0.008;
const DECAY = 0.3;
const BATCH = 32;
/** Of an example's candidates, how many rivals of the truth are kept, and how many are trained on between looks. */
const RIVALS = { kept: 120, trainedOn: 24 };
const EPOCHS_PER_LOOK = 3;
const SEED = 1;

const rowsOf = ({ side, summary, photo, quad, score }: Scorer) => [
  ...side,
  ...summary,
  ...photo,
  ...quad,
  score,
];

function makeScorer(fill: (inputs: number) => number): Scorer {
  const row = (inputs: number) => Array.from({ length: inputs }, () => fill(inputs));
  const layer = (units: number, inputs: number): Layer =>
    Array.from({ length: units }, () => row(inputs + 1));
  return {
    side: layer(SIDE_UNITS, FEATURE_NAMES.side.length),
    summary: layer(QUAD_UNITS, SIDE_UNITS),
    photo: layer(QUAD_UNITS, FEATURE_NAMES.photo.length),
    quad: layer(QUAD_UNITS, FEATURE_NAMES.quad.length),
    score: row(QUAD_UNITS),
  };
}

/** `applyLayer` remembers each layer that it has met, so weights that have changed need new layers. */
const renewed = ({ side, summary, photo, quad, score }: Scorer): Scorer => ({
  side: [...side],
  summary: [...summary],
  photo: [...photo],
  quad: [...quad],
  score,
});

function placesOfBest(values: Float32Array, count: number): number[] {
  const least = values.slice().sort()[Math.max(0, values.length - count)];
  const places: number[] = [];
  for (let at = 0; at < values.length; at++) if (values[at] > least) places.push(at);
  return [...places, values.indexOf(least)];
}

/** The whole frame, the candidates nearest the truth, and those that the scorer is most taken with. */
function withRivals(example: Example, scorer: Scorer, rivals: number, random: Random): Example {
  if (example.count <= rivals) return example;
  const jostled = scoreCandidates(example, scorer).scores.map((score) => score + random.between(0, 3));
  const truest = placesOfBest(example.worths.subarray(0, -1), 6);
  return keepOnly(example, [...new Set([0, ...truest, ...placesOfBest(jostled, rivals)])]);
}

/**
 * Roughs a scorer out on `first`, and makes the function that finishes it on other examples,
 * so that in each example belief goes to the candidates that overlap the truth.
 */
export function scorerTrainer(first: Example[]) {
  const { scaled, forRawFeatures } = standardise(first);

  function improved(start: Scorer, rawExamples: Example[], epochs: number): Scorer {
    const random = seededRandom(SEED);
    const scorer = makeScorer(() => 0.5);
    const startRows = rowsOf(start);
    rowsOf(scorer).forEach((row, at) => Object.assign(row, startRows[at]));
    const gradient = makeScorer(() => -0);
    const step = optimiser(rowsOf(scorer), rowsOf(gradient), DECAY);
    let examples: Example[] = [];
    for (let epoch = 0; epoch < epochs; epoch++) {
      if (epoch % EPOCHS_PER_LOOK === 0) {
        const current = forRawFeatures(scorer);
        examples = rawExamples.map((example) =>
          scaled(withRivals(example, current, RIVALS.trainedOn, random)),
        );
      }
      for (let drawn = 0; drawn < examples.length; drawn += BATCH) {
        const current = renewed(scorer);
        for (let member = 0; member < BATCH; member++) addGradient(random.pick(examples), current, gradient);
        step(RATE * (1 - (epoch + drawn / examples.length) / epochs));
      }
    }
    return scorer;
  }

  const random = seededRandom(SEED);
  const untrained = makeScorer((inputs) => random.between(-1, 1) / Math.sqrt(inputs));
  const rough = improved(improved(untrained, first, 2), first, EPOCHS.first);
  const judge = forRawFeatures(rough);
  return {
    /** Leaves out the hopeless candidates, which would fill the memory and teach nothing. */
    slim: (example: Example) => withRivals(example, judge, RIVALS.kept, random),
    finish: (examples: Example[]) => forRawFeatures(improved(rough, examples, EPOCHS.final)),
  };
}
