import type { Point, Size } from '@/lib/imaging/geometry';

import { anyColor, tinted } from './colors';
import type { Pen } from './pen';
import type { Random } from './random';

/** Draws around the origin. `scale` is the paper's mean side. */
type Thing = (pen: Pen, random: Random, scale: number) => void;

const pencil: Thing = (pen, random, scale) => {
  const length = scale * random.between(0.3, 0.6);
  pen.box(anyColor(random), -length / 2, 0, length, scale * random.between(0.02, 0.05), scale * 0.01);
};

const cable: Thing = (pen, random, scale) => {
  const [sway, waves] = [random.between(0.05, 0.3), random.between(2, 7)];
  const path = Array.from({ length: 30 }, (_, step) => ({
    x: scale * (step / 15 - 1),
    y: scale * sway * Math.sin((step / 30) * waves),
  }));
  pen.stroke(tinted(random, random.pick([0.1, 0.1, 0.9]), 0.03), scale * random.between(0.008, 0.02), path);
};

const thumb: Thing = (pen, random, scale) => {
  const skin = random.pick(['#D9A585', '#B97F5E', '#7C4F36', '#E8BFA6']);
  pen.box(skin, -scale * 0.1, -scale * 0.04, scale * 0.3, scale * 0.09, scale);
};

const mug: Thing = (pen, random, scale) => {
  for (const width of [0.3, 0.24])
    pen.box(
      anyColor(random),
      (-width * scale) / 2,
      (-width * scale) / 2,
      width * scale,
      width * scale,
      scale,
    );
};

const slab: Thing = (pen, random, scale) => {
  const [width, height] = [scale * random.between(0.25, 1.2), scale * random.between(0.4, 1)];
  pen.box(anyColor(random), -width / 2, -height / 2, width, height, scale * random.pick([0, 0.03]));
};

const keyboard: Thing = (pen, random, scale) => {
  const [key, color] = [scale * 0.08, anyColor(random)];
  pen.box(anyColor(random), -6.3 * key, -2.3 * key, 12.5 * key, random.pick([5.5, 9]) * key, key / 3);
  for (let row = 0; row < 5; row++) {
    for (let column = 0; column < 12; column++)
      pen.box(color, (column - 6) * key, (row - 2) * key, key * 0.85, key * 0.85, key / 8);
  }
};

function place(pen: Pen, random: Random, thing: Thing, at: Point, scale: number): void {
  pen.canvas.save();
  pen.canvas.translate(at.x, at.y);
  pen.canvas.rotate(random.chance(0.4) ? random.between(-5, 5) : random.between(0, 360), 0, 0);
  thing(pen, random, scale);
  pen.canvas.restore();
}

/** A point on the paper's outline, pushed out from its centre by a factor. */
function around(random: Random, { width, height }: Size, factor: number): Point {
  const [along, across] = [random.between(-1, 1), random.pick([-1, 1])];
  const [x, y] = random.chance(0.5) ? [along, across] : [across, along];
  return { x: ((1 + x * factor) * width) / 2, y: ((1 + y * factor) * height) / 2 };
}

/** The floor beyond a table or a mat that the paper lies on. */
function edgeOfTable(pen: Pen, random: Random, { width, height }: Size, scale: number): void {
  const floor = anyColor(random);
  pen.canvas.save();
  pen.canvas.translate(width / 2, height / 2);
  pen.canvas.rotate(random.between(-12, 12), 0, 0);
  for (const half of [height / 2, width / 2, height / 2, width / 2]) {
    if (random.chance(0.8))
      pen.box(floor, -2 * scale, half + scale * random.between(0.12, 0.5), 4 * scale, scale);
    pen.canvas.rotate(90, 0, 0);
  }
  pen.canvas.restore();
}

export function clutterDesk(pen: Pen, random: Random, paper: Size): void {
  const scale = Math.sqrt(paper.width * paper.height);
  if (random.chance(0.3)) edgeOfTable(pen, random, paper, scale);
  for (let count = random.pick([0, 0, 1, 2, 5]); count > 0; count--) {
    const thing = random.pick([pencil, cable, mug, slab, slab, keyboard]);
    place(pen, random, thing, around(random, paper, random.between(1.1, 2)), scale);
  }
}

export function clutterPaper(pen: Pen, random: Random, paper: Size): void {
  for (let count = random.pick([0, 0, 0, 0, 1, 1, 3]); count > 0; count--) {
    const thing = random.pick([pencil, pencil, cable, thumb, thumb, mug]);
    place(
      pen,
      random,
      thing,
      around(random, paper, random.between(0.7, 1.1)),
      Math.sqrt(paper.width * paper.height),
    );
  }
}

/** A board's frame and tray, and the lines of the wall around it. */
export function frameBoard(pen: Pen, random: Random, { width, height }: Size): void {
  for (let count = random.pick([0, 1, 3]); count > 0; count--) {
    const y = random.pick([-1, 1]) * height * random.between(0.6, 1) + height / 2;
    pen.box(anyColor(random), -width, y, 3 * width, height * random.pick([0.02, 0.06, 0.1]));
  }
  const rim = random.between(1.5, 5);
  pen.box(
    'rgba(0,0,0,0.3)',
    -rim - 0.6,
    -rim - 0.4,
    width + 2 * rim + 1.2,
    height + 2 * rim + random.between(1, 5),
  );
  pen.box(tinted(random, random.between(0.4, 0.85), 0.03), -rim, -rim, width + 2 * rim, height + 2 * rim);
}

/** Pens, cables, fingers and larger things that lie right across the paper's edges. */
export function crossEdges(pen: Pen, random: Random, paper: Size): void {
  const scale = Math.sqrt(paper.width * paper.height);
  for (let count = random.pick([1, 2, 3, 5]); count > 0; count--) {
    const thing = random.pick([pencil, pencil, cable, cable, thumb, mug]);
    place(
      pen,
      random,
      thing,
      around(random, paper, random.between(0.85, 1.15)),
      scale * random.between(1, 1.7),
    );
  }
}

/** Things that lie where the paper would, and a table that ends there. */
export function strew(pen: Pen, random: Random, paper: Size): void {
  const scale = Math.sqrt(paper.width * paper.height);
  const floor: Thing = () =>
    pen.box(anyColor(random), -5 * scale, 0, 10 * scale, scale * random.pick([0.1, 3]));
  for (let count = random.pick([0, 1, 2, 4, 7]); count > 0; count--) {
    const thing = random.pick([pencil, cable, mug, slab, keyboard, floor, floor]);
    place(
      pen,
      random,
      thing,
      around(random, paper, random.between(0.4, 1.3)),
      scale * random.between(0.8, 2),
    );
  }
}
