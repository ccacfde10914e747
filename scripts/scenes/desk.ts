import type { Size } from '@/lib/imaging/geometry';

import type { Pen } from './pen';
import type { Random } from './random';

export const DESK_PATTERNS = ['plain', 'wood', 'cloth', 'stone', 'tiles'] as const;

export interface Desk {
  pattern: (typeof DESK_PATTERNS)[number];
  color: string;
}

const shade = (random: Random, most: number) =>
  `rgba(${random.chance(0.6) ? '20,10,0' : '255,245,230'},${random.between(most / 5, most).toFixed(3)})`;

function rule(pen: Pen, color: string, width: number, offset: number, reach: number, upright: boolean): void {
  if (upright) pen.box(color, offset, -reach, width, 2 * reach);
  else pen.box(color, -reach, offset, 2 * reach, width);
}

const PATTERNS: Record<Desk['pattern'], (pen: Pen, random: Random, reach: number) => void> = {
  plain() {},
  wood(pen, random, reach) {
    const phase = random.between(0, 6);
    for (let y = -reach; y < reach; y += reach * random.between(0.001, 0.008)) {
      const grain = Array.from({ length: 41 }, (_, step) => ({
        x: reach * (step / 20 - 1),
        y: y + reach * 0.012 * Math.sin(step * 0.35 + phase + (y / reach) * 9) * Math.cos((y / reach) * 14),
      }));
      pen.stroke(shade(random, 0.11), reach * random.between(0.0008, 0.007), grain);
    }
    const plank = reach * random.between(0.25, 0.6);
    for (let y = -reach; y < reach; y += plank) rule(pen, 'rgba(20,10,0,0.35)', reach / 500, y, reach, false);
  },
  cloth(pen, random, reach) {
    for (let offset = -reach; offset < reach; offset += reach / 260) {
      for (const upright of [true, false])
        rule(pen, shade(random, 0.09), reach / 500, offset, reach, upright);
    }
  },
  stone(pen, random, reach) {
    for (let fleck = 0; fleck < 5000; fleck++) {
      const size = reach * 0.002 * 12 ** (random.between(0, 1) ** 2);
      const [x, y] = [random.between(-reach, reach) * 0.7, random.between(-reach, reach) * 0.7];
      pen.box(shade(random, 0.13), x, y, size * random.between(0.6, 1.6), size, size);
    }
  },
  tiles(pen, random, reach) {
    const [pitch, grout] = [reach * random.between(0.08, 0.5), shade(random, 0.5)];
    for (let offset = -reach; offset < reach; offset += pitch) {
      for (const upright of [true, false]) rule(pen, grout, reach / 200, offset, reach, upright);
    }
  },
};

/** Draws the surface around the paper, in the paper's millimetres. */
export function drawDesk(pen: Pen, desk: Desk, paper: Size, random: Random): void {
  pen.canvas.drawColor(pen.skia.Color(desk.color));
  pen.canvas.save();
  pen.canvas.translate(paper.width / 2, paper.height / 2);
  pen.canvas.rotate(random.between(0, 180), 0, 0);
  PATTERNS[desk.pattern](pen, random, 1.2 * Math.hypot(paper.width, paper.height));
  pen.canvas.restore();
}
