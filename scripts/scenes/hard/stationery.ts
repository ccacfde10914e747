import { anyColor, tinted } from '@/scripts/scenes/colors';
import { picture, prose, table, typeset } from '@/scripts/scenes/marks';
import { SHEET_MILLIMETRES, type Paper } from '@/scripts/scenes/paper';
import type { Random } from '@/scripts/scenes/random';
import { curl, fill, ink, inset, white } from '@/scripts/scenes/subjects';

const TITLES = ['Northgate Dental', 'INVOICE', 'Annual report 2041', 'Harbour & Sons Ltd', 'Your order'];
const FOOTERS = ['Sheet 2 of 5', 'Ref. 4471-B, keep for your records', 'Registered office: 12 Mill Lane'];

const blank = (random: Random): Paper => ({
  size: random.pick([SHEET_MILLIMETRES.a4, SHEET_MILLIMETRES.letter]),
  color: white(random),
  curl: curl(random, random.pick([0, 0, 2])),
});

/** A band of `color` runs out to the paper's edge, with a name in it. */
export function letterhead(random: Random, color: string): Paper {
  const paper = blank(random);
  const { width, height } = paper.size;
  return {
    ...paper,
    decorate(pen) {
      const [band, margin] = [height * random.between(0.06, 0.2), random.between(10, 25)];
      const [top, foot] = [band + random.between(0, 15), random.chance(0.3) ? random.between(10, 25) : 0];
      const size = Math.min(band / 2, random.between(6, 14));
      pen.box(color, -5, -5, width + 10, band + 5);
      const weight = random.pick(['regular', 'bold'] as const);
      pen.text(white(random), random.pick(TITLES), random.between(10, 60), (band + size) / 2, size, weight);
      fill(pen, random, { ...inset(paper.size, margin), y: top, height: height - top - foot - margin });
      if (foot === 0) return;
      pen.box(color, -5, height - foot, width + 10, foot + 5);
      pen.text(white(random), random.pick(FOOTERS), margin, height - foot / 3, 4.5);
    },
  };
}

/** A printed frame, bolder than the paper's edge, with a footer below it. */
export function framedForm(random: Random): Paper {
  const paper = blank(random);
  return {
    ...paper,
    decorate(pen) {
      const [margin, rule] = [
        random.between(8, 24),
        random.pick([0.6, 1.5, 3, 5]) * random.between(0.8, 1.3),
      ];
      const frame = inset(paper.size, margin);
      const { x, y, width } = frame;
      const height = frame.height - random.between(0, 14);
      pen.box(random.chance(0.7) ? tinted(random, 0.1, 0.05) : anyColor(random), x, y, width, height);
      const inside = random.chance(0.8) ? paper.color : white(random);
      pen.box(inside, x + rule, y + rule, width - 2 * rule, height - 2 * rule);
      const gap = rule + random.between(2, 10);
      fill(pen, random, { x: x + gap, y: y + gap, width: width - 2 * gap, height: height - 2 * gap });
      pen.text(ink(random), random.pick(FOOTERS), x + random.between(0, 60), y + height + 6, 4.5);
      if (margin > 14 && random.chance(0.4)) pen.text(ink(random), random.pick(TITLES), x, y - 3, 7, 'bold');
    },
  };
}

/** Mostly bare paper, with solid bars whose edges are stronger than its own. */
export function invoice(random: Random): Paper {
  const paper = blank(random);
  return {
    ...paper,
    decorate(pen) {
      const { x, y, width, height } = inset(paper.size, random.between(8, 25));
      const [color, accent] = [ink(random), tinted(random, 0.25, 0.2)];
      pen.text(accent, random.pick(TITLES), x + random.between(0, 60), y + 10, random.between(6, 12));
      const end = y + height * random.between(0.5, 0.9);
      for (let top = y + 20; top < end; top += random.between(30, 60)) {
        const indent = width * random.pick([0, 0, 0.6]);
        if (random.chance(0.5)) pen.box(accent, x + indent, top, width - indent, random.pick([0.5, 8, 11]));
        for (let column = indent; column < width - 30; column += random.between(35, 90))
          prose(pen, random, { x: x + column, y: top + 11, width: 32, height: 22 }, color, 4.5);
      }
    },
  };
}

/** The front of a book, a magazine or a pad: colour out to the edges, and often a spine. */
export function cover(random: Random): Paper {
  const size = { width: random.between(130, 170), height: 210 };
  return {
    size,
    color: random.chance(0.5) ? anyColor(random) : tinted(random, 0.8, 0.2),
    radius: random.pick([0, 0, 4]),
    decorate(pen) {
      const color = random.pick([ink, white])(random);
      if (random.chance(0.4)) typeset(pen, random, inset(size, 0), [picture], color, 0.1);
      typeset(pen, random, inset(size, 14), [prose, prose, table], color, random.between(6, 24));
      if (random.chance(0.5)) pen.box(anyColor(random), 0, 0, random.between(5, 16), size.height);
    },
  };
}
