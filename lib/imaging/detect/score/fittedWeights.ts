import { FEATURE_NAMES } from './features';
import type { Weights } from './scorer';
import stored from './weights.json';

/** Weights as they are stored, with the names of the features that they were fitted to. */
export interface NamedWeights extends Weights {
  features: Record<keyof typeof FEATURE_NAMES, readonly string[]>;
}

/** Weights fitted to other features would still give scores, and wrong crops with them. */
export function checkFeatures(weights: NamedWeights): Weights {
  const layers = { ...weights, rim: weights.rim.hidden };
  for (const layer of ['rim', 'side', 'photo', 'quad'] as const) {
    const [fitted, described] = [weights.features[layer], FEATURE_NAMES[layer]];
    const at = [...described, undefined].findIndex((name, place) => name !== fitted[place]);
    const problem =
      at >= 0
        ? `${layer} feature ${at} is ${described[at] ?? 'gone'}, and was fitted as ${fitted[at] ?? 'nothing'}`
        : layers[layer].some((unit) => unit.length !== fitted.length + 1) &&
          `the ${layer} layer has another width`;
    if (problem)
      throw new Error(`The detector's weights do not match its features: ${problem}. Run npm run fit.`);
  }
  return weights;
}

export const FITTED_WEIGHTS = checkFeatures(stored);
