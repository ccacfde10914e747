import type { Size } from '@/lib/imaging/geometry';

import { anyColor, tinted } from '@/scripts/scenes/colors';
import { handwriting } from '@/scripts/scenes/marks';
import type { Paper } from '@/scripts/scenes/paper';
import type { Pen } from '@/scripts/scenes/pen';
import type { Random } from '@/scripts/scenes/random';
import { dropShadow, shadeAcross } from './shading';
import { fill, inset, white } from '@/scripts/scenes/subjects';

/** One page of an open book, and the rest of the book, which lies under it and beside it. */
export function leafOfBook(random: Random): { paper: Paper; rest(pen: Pen): void } {
  const size = { width: random.between(125, 165), height: 210 };
  const { width, height } = size;
  const color = white(random);
  /** 1 when the facing page is on the right. */
  const facing = random.pick([-1, 1]);
  const gutter = facing > 0 ? width : 0;
  const [depth, breadth] = [tinted(random, random.between(0.45, 0.9), 0.02), random.between(4, 25)];
  const shadeGutter = (pen: Pen, reach: number) =>
    shadeAcross(pen, [depth, '#EEE', 'white'], { x: gutter, y: -2, width: reach, height: height + 4 });
  return {
    paper: {
      size,
      color,
      lift: random.between(0.03, 0.25),
      curl: [random.between(-2, 7), 0, random.between(-4, 6), 0],
      decorate(pen) {
        fill(pen, random, inset(size, random.between(8, 18)));
        shadeGutter(pen, -facing * breadth);
      },
    },
    rest(pen) {
      const [left, block, rim] = [gutter - width, random.between(0, 7), random.pick([0, 0, 3])];
      pen.box(anyColor(random), left - block - rim, -rim, 2 * (width + block + rim), height + 2 * rim);
      pen.box(color, left - block, 0, 2 * (width + block), height);
      pen.box(
        tinted(random, 0.1, 0.1, random.between(0.1, 0.35)),
        left - block,
        0,
        2 * (width + block),
        height,
      );
      pen.box(color, left, 0, 2 * width, height);
      fill(pen, random, inset(size, random.between(8, 18), facing * width));
      pen.box(tinted(random, 0, 0, random.between(0, 0.15)), facing * width, 0, width, height);
      shadeGutter(pen, facing * breadth * random.between(0.4, 1.5));
    },
  };
}

/** The thickness of a pad or a closed book, as it shows beyond two sides of the top sheet. */
export function thicken(pen: Pen, random: Random, { width, height }: Size): void {
  const [across, down] = [random.between(-14, 8), random.between(1, 12)];
  const color = tinted(random, random.between(0.15, 0.7), 0.04);
  if (random.chance(0.7)) dropShadow(pen, random, { width, height });
  for (const part of [1, 0.75, 0.5, 0.25]) pen.box(color, part * across, part * down, width, height);
}

/** A wire binding down the left side. */
export function bindWithWire(pen: Pen, random: Random, { height }: Size): void {
  const [color, pitch] = [tinted(random, random.between(0.05, 0.6), 0.03), random.between(5, 9)];
  const overhang = random.between(2, 12);
  for (let y = pitch; y < height - pitch; y += pitch)
    pen.box(color, -overhang, y, overhang + 6, pitch / 2.5, 1);
}

/** Other sheets that stick out from under the page. */
export function stackSheets(pen: Pen, random: Random, { size, color }: Paper): void {
  for (let count = random.pick([1, 2, 3]); count > 0; count--) {
    const stray = random.pick([0.05, 0.15, 0.7]);
    pen.canvas.save();
    pen.canvas.translate(
      size.width * random.between(-stray, stray),
      size.height * random.between(-stray, stray),
    );
    pen.canvas.rotate(random.between(-20, 20), size.width / 2, size.height / 2);
    pen.box('rgba(0,0,0,0.15)', -0.4, -0.4, size.width + 1.2, size.height + 1.2);
    pen.box(random.chance(0.6) ? color : white(random), 0, 0, size.width, size.height);
    if (random.chance(0.5)) fill(pen, random, inset(size, 20));
    pen.box(tinted(random, 0, 0, random.between(0.01, 0.1)), 0, 0, size.width, size.height);
    pen.canvas.restore();
  }
}

/** The edge of a thick pad's pages, seen through a spiral that stands out from its left side. */
export function windSpiral(pen: Pen, random: Random, { height }: Size): void {
  const [depth, pitch] = [random.between(6, 18), random.between(5, 9)];
  const [wire, lean] = [tinted(random, random.between(0.03, 0.3), 0.03), random.between(-4, 4)];
  pen.box(tinted(random, random.between(0.2, 0.7), 0.04), -depth, 0, depth, height);
  for (let y = pitch; y < height - pitch / 2; y += pitch) {
    pen.box(wire, 1, y - 2, 4, 4, 2);
    pen.stroke(wire, pitch / 4, [
      { x: 2, y },
      { x: -depth, y: y + lean },
    ]);
  }
}

/** A closed notebook with nothing written on it. Its taped spine is nearer the colour of the desk. */
export function tapedNotebook(random: Random, tape: string): Paper {
  const size = { width: random.between(130, 170), height: 210 };
  const color = tinted(random, random.between(0.4, 0.9), 0.2);
  function decorate(pen: Pen): void {
    const pattern = tinted(random, random.between(0.4, 1), 0.1, random.between(0.1, 0.6));
    handwriting(pen, random, inset(size, -20), pattern, random.between(5, 16));
    pen.box(tape, 0, 0, random.between(6, 16), size.height);
  }
  return { size, color, decorate };
}
