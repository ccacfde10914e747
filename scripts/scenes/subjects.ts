import type { Size } from '@/lib/imaging/geometry';

import { anyColor, tinted } from './colors';
import { handwriting, picture, prose, table, typeset, type Area } from './marks';
import { SHEET_MILLIMETRES, type Paper } from './paper';
import type { Pen } from './pen';
import type { Random } from './random';

export const inset = ({ width, height }: Size, margin: number, x = 0): Area => ({
  x: x + margin,
  y: margin,
  width: width - 2 * margin,
  height: height - 2 * margin,
});
export const white = (random: Random) =>
  tinted(random, random.between(0.72, 0.97), random.pick([0.01, 0.03, 0.06]));
export const ink = (random: Random) => tinted(random, random.between(0.05, 0.4), 0.06);
export const curl = (random: Random, most: number) => [0, 1, 2, 3].map(() => most * random.between(-1, 1));

export function fill(pen: Pen, random: Random, area: Area): void {
  const marks = random.pick([
    [prose],
    [handwriting],
    [prose, prose, table, picture],
    [table],
    [prose, picture],
  ]);
  typeset(pen, random, area, marks, ink(random), random.between(4, 7));
}

/** Each panel of a folded sheet catches the light differently. */
function fold(pen: Pen, random: Random, { width, height }: Size): void {
  const shade = () => tinted(random, 0, 0, random.between(0.03, 0.2));
  pen.box(shade(), -width, height * random.pick([1 / 3, 1 / 2]), 3 * width, height * random.pick([1 / 3, 1]));
  if (random.chance(0.4)) pen.box(shade(), width / 2, -height, width, 3 * height);
}

function page(random: Random): Paper {
  const size = random.pick([SHEET_MILLIMETRES.a4, SHEET_MILLIMETRES.letter]);
  return {
    size,
    color: random.chance(0.1) ? tinted(random, 0.75, 0.2) : white(random),
    curl: curl(random, random.pick([0, 0, 2, 6])),
    decorate(pen) {
      if (random.chance(0.12))
        pen.box(anyColor(random), 0, 0, size.width, size.height * random.between(0.05, 0.25));
      fill(pen, random, inset(size, random.between(8, 28)));
      if (random.chance(0.25)) fold(pen, random, size);
    },
  };
}

function receipt(random: Random): Paper {
  const size = { width: 80, height: random.between(100, 280) };
  return {
    size,
    color: white(random),
    curl: curl(random, random.pick([0, 1, 2.5])),
    decorate(pen) {
      typeset(pen, random, inset(size, random.between(3, 9)), [prose], ink(random), random.between(3.5, 6));
      if (random.chance(0.25)) fold(pen, random, size);
    },
  };
}

function card(random: Random): Paper {
  const size = SHEET_MILLIMETRES.card;
  const isDark = random.chance(0.3);
  return {
    size,
    radius: 3,
    color: tinted(random, isDark ? 0.25 : 0.8, random.pick([0.03, 0.18])),
    decorate(pen) {
      const area = inset(size, 4);
      typeset(
        pen,
        random,
        area,
        [prose, prose, picture],
        isDark ? white(random) : ink(random),
        random.between(3, 6),
      );
      if (random.chance(0.5))
        pen.box(random.pick([ink, anyColor])(random), 0, random.pick([0, 4]), size.width, 11);
    },
  };
}

function openBook(random: Random): Paper {
  const leaf = { width: random.between(130, 170), height: 210 };
  return {
    size: { ...leaf, width: 2 * leaf.width },
    color: white(random),
    curl: curl(random, 4),
    decorate(pen) {
      for (const left of [0, leaf.width]) fill(pen, random, inset(leaf, 13, left));
      const gutter = tinted(random, 0, 0, random.between(0.03, 0.12));
      for (const half of [0.5, 1.5, 3, 6])
        pen.box(gutter, leaf.width - half, -10, 2 * half, leaf.height + 20);
    },
  };
}

function board(random: Random): Paper {
  const size = { width: random.between(250, 480), height: 200 };
  const isDark = random.chance(0.5);
  const slate = random.pick(['#2F4F43', '#3E5A50', '#26292B', '#4F6B60', '#1F4A3C', '#4A5058']);
  return {
    size,
    color: isDark ? slate : tinted(random, random.between(0.6, 0.9), 0.02),
    decorate(pen) {
      const marker = tinted(random, isDark ? 0.9 : 0.2, 0.15, random.between(0.4, 1));
      typeset(pen, random, inset(size, random.between(3, 25)), [handwriting], marker, random.between(4, 9));
    },
  };
}

/** The things that people scan, each in endless variety. */
export const SUBJECTS = { page, receipt, card, openBook, board };
