import { activate, beliefOf, type Convolution, type Network } from '@/lib/imaging/upright/network';

/** Adds to the gradient of one convolution, and returns the slopes of its inputs if they are wanted. */
function backThrough(
  { stride, units }: Convolution,
  gradient: Convolution,
  inputs: Float32Array,
  slopes: Float32Array,
  wanted: boolean,
): Float32Array {
  const inputSlopes = new Float32Array(wanted ? inputs.length : 0);
  const width = units[0].length - 1;
  for (let output = 0; output < slopes.length; output++) {
    const slope = slopes[output];
    if (slope === 0) continue;
    const from = Math.floor(output / units.length) * stride;
    const weights = units[output % units.length];
    const sums = gradient.units[output % units.length];
    for (let at = 0; at < width; at++) sums[at] += slope * inputs[from + at];
    sums[width] += slope;
    if (wanted) for (let at = 0; at < width; at++) inputSlopes[from + at] += slope * weights[at];
  }
  return inputSlopes;
}

/** Back-propagates the cross-entropy of one upright patch that should get `belief`. */
export function addGradient(network: Network, gradient: Network, ink: Float32Array, belief: number): void {
  const stages = activate(network, ink);
  const [upright, upsideDown] = beliefOf(network, stages);
  const errors = [upright - belief, upsideDown];
  const units = network.answers[0].length - 1;
  for (const way of [0, 1]) {
    const last = stages[stages.length - 1][way];
    let slopes: Float32Array = new Float32Array(last.length);
    for (const answer of [0, 1]) {
      const error = errors[(answer + way) % 2];
      for (let at = 0; at < last.length; at++) {
        gradient.answers[answer][at % units] += error * last[at];
        slopes[at] += error * network.answers[answer][at % units];
      }
      gradient.answers[answer][units] += error;
    }
    for (let depth = network.convolutions.length - 1; depth >= 0; depth--) {
      const outputs = stages[depth + 1][way];
      for (let at = 0; at < slopes.length; at++) if (outputs[at] === 0) slopes[at] = 0;
      slopes = backThrough(
        network.convolutions[depth],
        gradient.convolutions[depth],
        stages[depth][way],
        slopes,
        depth > 0,
      );
    }
  }
}
