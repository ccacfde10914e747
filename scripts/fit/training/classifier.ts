import { classify, type Classifier } from '@/lib/imaging/detect/score/layers';
import type { Random } from '@/scripts/scenes/random';

import { addToUnit, optimiser } from './optimiser';
import { scalerOf } from './standardise';

export interface Case {
  features: Float32Array;
  isYes: boolean;
}

const STEPS = 12000;
const BATCH = 128;
const RATE = 0.01;

/** Fits a classifier by cross-entropy. */
export function fitClassifier(cases: Case[], units: number, decay: number, random: Random): Classifier {
  const width = cases[0].features.length;
  const scaler = scalerOf(
    cases.map(({ features }) => features),
    width,
  );
  const row = (inputs: number) =>
    Array.from({ length: inputs + 1 }, () => random.between(-1, 1) / Math.sqrt(inputs));
  const [output, hidden] = [row(units), Array.from({ length: units }, () => row(width))];
  const [outputSlopes, ...hiddenSlopes] = [output, ...hidden].map((weights) => weights.map(() => 0));
  const step = optimiser([output, ...hidden], [outputSlopes, ...hiddenSlopes], decay);
  const raw = new Float32Array(BATCH * width);
  for (let done = 0; done < STEPS; done++) {
    const batch = Array.from({ length: BATCH }, () => random.pick(cases));
    batch.forEach(({ features }, at) => raw.set(features, at * width));
    const input = scaler.scale(raw);
    const seen = classify({ hidden: [...hidden], output }, input);
    batch.forEach(({ isYes }, at) => {
      const error = seen.chances[at] - Number(isYes);
      outputSlopes[units] += error;
      hiddenSlopes.forEach((slopes, unit) => {
        const value = seen.units[at * units + unit];
        if (value <= 0) return;
        outputSlopes[unit] += error * value;
        addToUnit(slopes, error * output[unit], input, at);
      });
    });
    step(RATE * (1 - done / STEPS));
  }
  return { hidden: scaler.absorb(hidden), output };
}
