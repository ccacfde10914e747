import type { Size } from '@/lib/imaging/geometry';

import { anyColor, tinted } from '@/scripts/scenes/colors';
import type { Pen } from '@/scripts/scenes/pen';
import type { Random } from '@/scripts/scenes/random';
import { crumple } from './shading';

/** Draws around the origin, out to `reach`. */
type Cloth = (pen: Pen, random: Random, reach: number) => void;

function weave(pen: Pen, random: Random, reach: number, directions: number): void {
  const pitch = reach * random.between(0.03, random.pick([0.1, 0.3]));
  const threads = Array.from({ length: random.pick([1, 1, 2, 3]) }, (_, thread) => ({
    color: tinted(random, random.between(0.1, 0.7), random.pick([0.03, 0.4]), random.between(0.3, 0.7)),
    width: pitch * (thread === 0 && random.chance(0.7) ? 0.5 : random.between(0.04, 0.3)),
    start: pitch * random.between(0, 1) - reach,
  }));
  for (let direction = 0; direction < directions; direction++) {
    for (const { color, width, start } of threads)
      for (let x = start; x < reach; x += pitch) pen.box(color, x, -reach, width, 2 * reach);
    pen.canvas.rotate(90, 0, 0);
  }
}

export const CLOTHS = {
  checked: (pen, random, reach) => weave(pen, random, reach, 2),
  striped: (pen, random, reach) => weave(pen, random, reach, 1),
  flowered(pen, random, reach) {
    const colors = [anyColor(random), anyColor(random), anyColor(random)];
    const petal = reach * random.between(0.01, 0.09);
    for (let count = Math.min(1200, 0.6 * (reach / petal) ** 2); count > 0; count--) {
      const [length, width] = [petal * random.between(1, 3), petal * random.between(0.3, 1)];
      pen.canvas.rotate(random.between(0, 360), 0, 0);
      const [x, y] = [random.between(0, 0.7 * reach), random.between(0, 0.7 * reach)];
      pen.box(random.pick(colors), x, y, length, width, petal);
    }
  },
  crumpled: (pen, random, reach) => crumple(pen, random, 0.7 * reach, random.pick([60, 160])),
} satisfies Record<string, Cloth>;

/** Spreads a cloth under the paper. People tend to lay a page square to its pattern. */
export function spreadCloth(pen: Pen, random: Random, cloth: Cloth, paper: Size): void {
  pen.canvas.save();
  pen.canvas.translate(paper.width / 2, paper.height / 2);
  pen.canvas.rotate(random.between(-1, 1) * random.pick([4, 15, 90]), 0, 0);
  cloth(pen, random, 1.3 * Math.hypot(paper.width, paper.height));
  pen.canvas.restore();
}
