import { QUAD_FEATURES, SIDE_FEATURES } from '@/lib/imaging/detect/score/features';
import { scoreCandidates, type Layer, type Weights } from '@/lib/imaging/detect/score/scorer';
import { seededRandom, type Random } from '@/scripts/scenes/random';

import { keepOnly, type Example } from './examples';
import { addGradient } from './gradient';
import { standardise } from './standardise';

// Cross-validation found no gain in more units or epochs, and the live pass has no time for more units.
const SIDE_UNITS = 12;
const QUAD_UNITS = 24;
const EPOCHS = 20;
const RATE = 0.01;
const DECAY = 0.1;
const BATCH = 16;
/** Between looks at all of an example's candidates, only this many rivals of the truth are trained on. */
const RIVALS = 40;
const EPOCHS_PER_LOOK = 4;

const rowsOf = ({ side, summary, quad, score }: Weights) => [...side, ...summary, ...quad, score];

function makeWeights(fill: (inputs: number) => number): Weights {
  const row = (inputs: number) => Array.from({ length: inputs }, () => fill(inputs));
  const layer = (units: number, inputs: number): Layer =>
    Array.from({ length: units }, () => [...row(inputs), 0]);
  return {
    side: layer(SIDE_UNITS, SIDE_FEATURES),
    summary: layer(QUAD_UNITS, SIDE_UNITS),
    quad: layer(QUAD_UNITS, QUAD_FEATURES),
    score: row(QUAD_UNITS),
  };
}

/** Adam with decoupled weight decay. A step uses the gradient up. */
function optimiser(weights: Weights, gradient: Weights) {
  const [values, slopes] = [rowsOf(weights), rowsOf(gradient)];
  const [means, squares] = [0, 1].map(() => rowsOf(makeWeights(() => 0)));
  let steps = 0;
  return (rate: number) => {
    const warmth = 1 - 0.99 ** ++steps;
    values.forEach((row, r) => {
      for (let at = 0; at < row.length; at++) {
        means[r][at] += 0.1 * (slopes[r][at] - means[r][at]);
        squares[r][at] += 0.01 * (slopes[r][at] ** 2 - squares[r][at]);
        row[at] -= rate * (means[r][at] / (Math.sqrt(squares[r][at] / warmth) + 1e-6) + DECAY * row[at]);
      }
      slopes[r].fill(0);
    });
  };
}

function withRivals(example: Example, weights: Weights, random: Random): Example {
  const { scores } = scoreCandidates(example, weights);
  const best = (values: Float32Array, count: number) =>
    [...values.keys()].sort((a, b) => values[b] - values[a]).slice(0, count);
  const jostled = scores.map((score) => score + random.between(0, 3));
  return keepOnly(example, [...new Set([0, ...best(example.overlaps, 8), ...best(jostled, RIVALS)])]);
}

/** Fits the scorer so that, in each example, belief goes to the candidates that overlap the truth. */
export function train(rawExamples: Example[], seed: number): Weights {
  const random = seededRandom(seed);
  const { scaled, forRawFeatures } = standardise(rawExamples);
  const weights = makeWeights((inputs) => random.between(-1, 1) / Math.sqrt(inputs));
  const gradient = makeWeights(() => 0);
  const step = optimiser(weights, gradient);
  let examples: Example[] = [];
  for (let epoch = 0; epoch < EPOCHS; epoch++) {
    if (epoch === 1 || epoch % EPOCHS_PER_LOOK === 0) {
      const current = forRawFeatures(weights);
      examples = rawExamples.map((example) => scaled(withRivals(example, current, random)));
    }
    for (let drawn = 1; drawn <= examples.length; drawn++) {
      addGradient(random.pick(examples), weights, gradient);
      const progress = (epoch + drawn / examples.length) / EPOCHS;
      if (drawn % BATCH === 0) step(RATE * (1 - progress));
    }
  }
  return forRawFeatures(weights);
}
