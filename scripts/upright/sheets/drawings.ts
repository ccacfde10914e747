import { DESK_PATTERNS, drawDesk } from '@/scripts/scenes/desk';
import { handwriting, picture, typeset } from '@/scripts/scenes/marks';

import { MUSIC_FAMILY } from './typefaces';
import { setText, type Sheet } from './writing';

const NOTES = [...'\u{1D15E}\u{1D15F}\u{1D15F}\u{1D160}\u{1D161}\u{1D13D}\u{1D13E}♭♯'];

export function music(sheet: Sheet): void {
  const { pen, random, width, height } = sheet;
  const gap = Math.round(random.between(5, 10));
  for (let top = 3 * gap; top < height; top += 11 * gap) {
    for (let line = 0; line < 5; line++) pen.box('black', 0, top + line * gap, width, gap / 8);
    for (let x = 0; x < width; x += gap * random.between(2, 4)) {
      const y = top + (gap / 2) * Math.round(random.between(-10, -2));
      if (random.chance(0.12)) pen.box('black', x, top, gap / 6, 4 * gap);
      else setText(sheet, random.pick(NOTES), x, y, { family: MUSIC_FAMILY, size: 4 * gap });
    }
  }
}

/** Bar codes and square codes. */
function codes({ pen, random, width, height }: Sheet): void {
  const across = random.between(2, 10);
  const down = random.pick([across, across, random.between(2, 50)]);
  const pitch = down + random.pick([0, random.between(4, 30)]);
  for (let y = 0; y < height; y += pitch)
    for (let x = 0; x < width; x += across) if (random.chance(0.5)) pen.box('black', x, y, across, down);
}

/** One motif over and over, as on cloth, a keyboard or a border. */
function ornament({ pen, random, width, height }: Sheet): void {
  for (let y = 0; y < height; y += random.between(30, 60)) {
    const [pitch, thickness] = [random.between(8, 36), random.between(1, 7)];
    const motif = Array.from({ length: random.pick([2, 3, 5]) }, () => ({
      x: random.between(0, pitch),
      y: y + random.between(0, 26),
    }));
    for (let left = 0; left < width; left += pitch)
      pen.stroke(
        'black',
        thickness,
        motif.map((point) => ({ ...point, x: left + point.x })),
      );
  }
}

function rules({ pen, random, width, height }: Sheet): void {
  for (let y = 10; y < height; y += random.between(20, 50)) {
    const dash = random.pick([width, random.between(2, 16)]);
    const [gap, thickness] = [random.between(2, 8), random.between(1, 6)];
    for (let x = 0; x < width; x += dash + gap) pen.box('black', x, y, dash, thickness);
  }
}

function doodles({ pen, random, width, height }: Sheet): void {
  const marks = [handwriting, handwriting, picture];
  typeset(pen, random, { x: 0, y: 0, width, height }, marks, 'black', random.between(10, 26));
}

function desk(sheet: Sheet): void {
  drawDesk(sheet.pen, { pattern: sheet.random.pick(DESK_PATTERNS), color: '#BBBBBB' }, sheet, sheet.random);
}

export const noWriting = (sheet: Sheet) => sheet.random.pick([codes, rules, ornament, doodles, desk])(sheet);
