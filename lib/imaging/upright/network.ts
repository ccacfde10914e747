/** Units that slide along a patch. Their number is a multiple of four. */
export interface Convolution {
  /** How many inputs the units move on at each step. */
  stride: number;
  /** Each unit's weights, and then its bias. */
  units: Float32Array[];
}

export interface Network {
  convolutions: Convolution[];
  /** For the answers "upright" and "upside down": a weight for each of the last units, and a bias. */
  answers: Float32Array[];
}

/** Values for a patch as it lies, and for the same patch turned half round. */
export type BothWays = [Float32Array, Float32Array];

/** How likely a patch is to be print that is upright, or upside down. The rest goes to "not print that I know". */
export type Belief = [upright: number, upsideDown: number];

// Four units on both patches at once: Hermes spends most of a plain loop reading arrays, and this is 3.5 times
// as fast. The unary plus tells it that a value is a number.
function convolve({ stride, units }: Convolution, [lying, turned]: BothWays): BothWays {
  const count = units.length;
  const width = units[0].length - 1;
  const steps = Math.floor((lying.length - width) / stride) + 1;
  const lyingOut = new Float32Array(steps * count);
  const turnedOut = new Float32Array(steps * count);
  for (let unit = 0; unit < count; unit += 4) {
    const [unitA, unitB, unitC, unitD] = [units[unit], units[unit + 1], units[unit + 2], units[unit + 3]];
    // prettier-ignore
    for (let step = 0; step < steps; step++) {
      let a = +unitA[width], b = +unitB[width], c = +unitC[width], d = +unitD[width];
      let turnedA = a, turnedB = b, turnedC = c, turnedD = d;
      for (let at = 0, from = step * stride; at < width; at++, from++) {
        const x = +lying[from], y = +turned[from];
        const byA = +unitA[at], byB = +unitB[at], byC = +unitC[at], byD = +unitD[at];
        a += x * byA; turnedA += y * byA;
        b += x * byB; turnedB += y * byB;
        c += x * byC; turnedC += y * byC;
        d += x * byD; turnedD += y * byD;
      }
      const to = step * count + unit;
      if (a > 0) lyingOut[to] = a;
      if (b > 0) lyingOut[to + 1] = b;
      if (c > 0) lyingOut[to + 2] = c;
      if (d > 0) lyingOut[to + 3] = d;
      if (turnedA > 0) turnedOut[to] = turnedA;
      if (turnedB > 0) turnedOut[to + 1] = turnedB;
      if (turnedC > 0) turnedOut[to + 2] = turnedC;
      if (turnedD > 0) turnedOut[to + 3] = turnedD;
    }
  }
  return [lyingOut, turnedOut];
}

/** The ink, and what each convolution makes of it. */
export function activate({ convolutions }: Network, ink: Float32Array): BothWays[] {
  const turned = new Float32Array(ink.length);
  for (let at = 0, from = ink.length - 1; from >= 0; at++, from--) turned[at] = ink[from];
  const stages: BothWays[] = [[ink, turned]];
  convolutions.forEach((convolution, depth) => stages.push(convolve(convolution, stages[depth])));
  return stages;
}

function scoreOf(answer: Float32Array, values: Float32Array): number {
  const units = answer.length - 1;
  const count = values.length;
  let score = answer[units];
  for (let at = 0; at < count; at++) score += answer[at % units] * values[at];
  return score;
}

/** Turning a patch swaps its two beliefs exactly, so the network cannot lean towards either. */
export function beliefOf({ answers }: Network, stages: BothWays[]): Belief {
  const [lying, turned] = stages[stages.length - 1];
  const upright = Math.exp(scoreOf(answers[0], lying) + scoreOf(answers[1], turned));
  const upsideDown = Math.exp(scoreOf(answers[0], turned) + scoreOf(answers[1], lying));
  const total = 1 + upright + upsideDown;
  return [upright / total, upsideDown / total];
}
