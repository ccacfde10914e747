import type { Size } from '@/lib/imaging/geometry';

import { anyColor, tinted } from './colors';
import type { Pen } from './pen';
import type { Random } from './random';

export interface Area extends Size {
  x: number;
  y: number;
}

/** Fills an area with one kind of content. `line` is the height of a line of text. */
type Mark = (pen: Pen, random: Random, area: Area, ink: string, line: number) => void;

const WORDS =
  'the of invoice total and page a with 2041 number for delivery is Section 17.50 to results in'.split(' ');

export const prose: Mark = (pen, random, { x, y, width, height }, ink, line) => {
  const [weight, ragged] = [random.chance(0.2) ? 'bold' : 'regular', random.pick([0.03, 0.2, 0.7])] as const;
  for (let baseline = y + line; baseline <= y + height; baseline += line * (random.chance(0.12) ? 2 : 1)) {
    const letters = Math.floor((width / line) * 2.9 * random.between(1 - ragged, 1));
    const words = Array.from({ length: Math.ceil(letters / 4) }, () => random.pick(WORDS));
    pen.text(ink, words.join(' ').slice(0, letters), x, baseline, line * 0.7, weight);
  }
};

export const handwriting: Mark = (pen, random, { x, y, width, height }, ink, line) => {
  const thickness = line * random.between(0.06, 0.16);
  for (let baseline = y + line; baseline < y + height; baseline += line * random.between(1.6, 4)) {
    const end = x + width * random.between(0.3, 1) - 3 * line;
    for (let left = x + random.between(0, 3 * line); left < end; left += line * random.between(3, 5)) {
      const word = Array.from({ length: 14 }, (_, step) => ({
        x: left + line * (step * 0.2 + random.between(-0.2, 0.2)),
        y: baseline - line * random.between(0, 1),
      }));
      pen.stroke(ink, thickness, word);
    }
  }
};

export const table: Mark = (pen, random, area, ink, line) => {
  const { x, y, width, height } = area;
  const [columns, rows] = [
    random.pick([1, 1, 3, 4, 6]),
    random.chance(0.3) ? 1 : Math.ceil(height / line / 2),
  ];
  const [rule, stripe] = [
    line * random.between(0.03, 0.14),
    tinted(random, random.between(0.3, 0.8), 0.15, 0.6),
  ];
  const every = random.pick([2, 99, 99]);
  for (let row = 0; row <= rows; row++) {
    if (row % every === 0 && row < rows - 1)
      pen.box(stripe, x, y + (row * height) / rows, width, height / rows);
    pen.box(ink, x, y + (row * height) / rows, width, rule);
  }
  for (let column = 0; column <= columns; column++)
    pen.box(ink, x + (column * width) / columns, y, rule, height);
  prose(pen, random, { ...area, x: x + line / 2, width: width * random.between(0.3, 0.9) }, ink, line);
};

export const picture: Mark = (pen, random, { x, y, width, height }) => {
  pen.box(anyColor(random), x, y, width, height);
  for (let blob = random.pick([0, 6, 30]); blob > 0; blob--) {
    const [across, down] = [width * random.between(0.05, 0.5), height * random.between(0.05, 0.5)];
    const color = tinted(random, random.between(0, 1), 0.2, 0.6);
    pen.box(
      color,
      x + random.between(0, width - across),
      y + random.between(0, height - down),
      across,
      down,
      across,
    );
  }
};

/** Fills an area with blocks of content, one under another. */
export function typeset(
  pen: Pen,
  random: Random,
  area: Area,
  marks: Mark[],
  ink: string,
  line: number,
): void {
  const bottom = area.y + area.height;
  for (let y = area.y; y < bottom - line;) {
    const height = Math.min(bottom - y, area.height * random.between(0.1, 0.9));
    const columns = random.pick([1, 1, 2]);
    for (let column = 0; column < columns; column++) {
      const block = {
        x: area.x + (column * (area.width + line)) / columns,
        y,
        width: (area.width + line) / columns - line,
        height,
      };
      if (random.chance(0.9)) random.pick(marks)(pen, random, block, ink, line);
    }
    y += height + line;
  }
}
