import { frameBoard } from '@/scripts/scenes/clutter';
import { anyColor, tinted } from '@/scripts/scenes/colors';
import { handwriting, picture, prose, typeset } from '@/scripts/scenes/marks';
import type { Paper } from '@/scripts/scenes/paper';
import type { Pen } from '@/scripts/scenes/pen';
import type { Random } from '@/scripts/scenes/random';
import { ink, inset } from '@/scripts/scenes/subjects';

/** The wall around a board: rails, posters, doors, the floor and the board's own wings. */
export function furnishWall(pen: Pen, random: Random, { size, color }: Paper): void {
  const { width, height } = size;
  const anyFinish = () =>
    random.chance(0.5) ? anyColor(random) : tinted(random, random.between(0.5, 0.95), 0.03);
  for (let count = random.pick([2, 4, 7]); count > 0; count--) {
    const [gap, breadth] = [random.between(0.05, 0.7) * height, random.pick([2, 5, 20, 400])];
    const isUpright = random.chance(0.35);
    const start = random.chance(0.5) ? -gap - breadth : gap + (isUpright ? width : height);
    if (isUpright) pen.box(anyFinish(), start, -2 * height, breadth, 5 * height);
    else pen.box(anyFinish(), -2 * width, start, 5 * width, breadth);
  }
  for (let count = random.pick([0, 1, 3]); count > 0; count--) {
    const [x, y] = [random.between(-0.3, 1.2) * width, random.between(-130, -70)];
    const poster = { x, y, width: random.between(25, 80), height: random.between(25, 60) };
    pen.box(anyFinish(), x, y, poster.width, poster.height);
    typeset(pen, random, poster, [prose, picture], ink(random), 8);
  }
  for (const wing of [-1, 1].filter(() => random.chance(0.3))) {
    const left = wing * (width + random.between(3, 8));
    pen.box(tinted(random, 0.6, 0.02), left - 3, -3, width + 6, height + 6);
    pen.box(color, left, 0, width, height);
    if (random.chance(0.3)) handwriting(pen, random, inset(size, 20, left), anyColor(random), 7);
  }
  frameBoard(pen, random, size);
}

/** Heads and laptops in front of the board's lower edge. */
export function seatClass(pen: Pen, random: Random, { size: { width, height } }: Paper): void {
  for (let count = random.pick([0, 0, 1, 2, 4]); count > 0; count--) {
    const [x, y] = [random.between(-0.2, 1) * width, random.between(0.8, 1.15) * height];
    const head = random.between(35, 110);
    pen.box(anyColor(random), x - head / 2, y + head, 2 * head, 3 * head, head / 3);
    pen.box(
      tinted(random, random.between(0.03, 0.3), 0.05),
      x,
      y,
      head,
      1.2 * head,
      random.pick([3, head, head]),
    );
  }
}
