import type { Network } from '@/lib/imaging/upright/network';
import { inkOf, PATCH } from '@/lib/imaging/upright/patches';
import { optimiser } from '@/scripts/fit/training/optimiser';
import { seededRandom } from '@/scripts/scenes/random';

import type { Example } from './examples';
import { addGradient } from './gradient';

/** Each layer's units see `reach` columns of the one before, and move on by two. Hermes has no time for more. */
const LAYERS = [
  { units: 16, reach: 4 },
  { units: 24, reach: 3 },
  { units: 32, reach: 3 },
];
const EPOCHS = 18;
const BATCH = 32;
const RATE = 0.005;
const DECAY = 0.02;

const rowsOf = ({ convolutions, answers }: Network) => [
  ...convolutions.flatMap(({ units }) => units),
  ...answers,
];

function makeNetwork(fill: (inputs: number) => number): Network {
  const rows = (count: number, inputs: number) =>
    Array.from({ length: count }, () =>
      new Float32Array(inputs + 1).map((_, at) => (at < inputs ? fill(inputs) : 0)),
    );
  const columnSizes = [PATCH.height, ...LAYERS.map(({ units }) => units)];
  return {
    convolutions: LAYERS.map(({ units, reach }, depth) => ({
      stride: 2 * columnSizes[depth],
      units: rows(units, reach * columnSizes[depth]),
    })),
    answers: rows(2, columnSizes[LAYERS.length]),
  };
}

export function train(examples: Example[], seed: number): Network {
  const random = seededRandom(seed);
  const network = makeNetwork((inputs) => random.between(-1, 1) * Math.sqrt(3 / inputs));
  const gradient = makeNetwork(() => 0);
  const step = optimiser(rowsOf(network), rowsOf(gradient), DECAY);
  const draws = EPOCHS * examples.length;
  for (let drawn = 1; drawn <= draws; drawn++) {
    const { patch, belief } = random.pick(examples);
    addGradient(network, gradient, inkOf(patch), belief);
    if (drawn % BATCH === 0) step(RATE * (1 - drawn / draws));
  }
  return network;
}
