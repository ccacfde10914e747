// An A4 page with one of each mark that a filter could lose.
import type { Area } from '@/scripts/scenes/marks';
import type { Pen } from '@/scripts/scenes/pen';
import { seededRandom } from '@/scripts/scenes/random';

const INK = '#1E1E1E';
const LINE = 'The tenant shall keep every room in good order and return all keys before noon';
const HIGHLIGHTERS = ['#F5EE50', '#F5A5C8', '#96EB96'];

export const area = (x: number, y: number, width: number, height: number): Area => ({ x, y, width, height });

/** In millimetres. */
export const AREAS = {
  print: area(20, 20, 170, 45),
  highlighted: area(20, 68, 170, 38),
  highlighters: HIGHLIGHTERS.map((_, index) => area(24, 71.5 + 13 * index, 100, 3)),
  pencil: area(20, 112, 170, 14),
  shadedRows: [0, 2, 4].map((row) => area(95, 135.5 + 8 * row, 90, 5)),
  table: area(20, 134, 100, 40),
  photograph: area(20, 190, 75, 55),
  stamp: area(120, 200, 62, 30),
  blank: [area(4, 4, 202, 12), area(4, 178, 202, 8), area(4, 252, 202, 41), area(194, 4, 12, 289)],
};

/** Hills under a pale sky, with bushes and stones. */
export function drawLandscape(pen: Pen, { x, y, width, height }: Area): void {
  const random = seededRandom(3);
  for (let band = 0; band < 40; band++) {
    const sky = `rgb(${110 + 2 * band}, ${160 + band}, 220)`;
    pen.box(sky, x, y + (band * height) / 80, width, height / 2);
  }
  ['#6F8794', '#5C7F48', '#A08A50'].forEach((color, hill) => {
    const ridge = Array.from({ length: 41 }, (_, step) => ({
      x: x + (step * width) / 40,
      y: y + height * (0.4 + 0.17 * hill + 0.06 * Math.sin(step / 4 + 2 * hill)),
    }));
    pen.shape(color, [...ridge, { x: x + width, y: y + height }, { x, y: y + height }]);
  });
  for (let thing = 0; thing < 90; thing++) {
    const size = height * random.between(0.02, 0.1);
    const [left, top] = [random.between(0, width - size), random.between(height / 2, height - size)];
    pen.box(random.pick(['#27401F', '#3F6330', '#B8B0A0', '#8A3B2A']), x + left, y + top, size, size, size);
  }
}

export function drawMarks(pen: Pen): void {
  HIGHLIGHTERS.forEach((color, index) => pen.box(color, 20, 70.5 + 13 * index, 110, 5));
  for (let row = 0; row < 13; row++) pen.text(INK, LINE, 20, 22.3 + 6.5 * row, 4.2);
  pen.text('#B4B4B4', 'a remark in pencil about the total of 4820', 22, 121, 6);
  for (let row = 0; row < 5; row++) {
    if (row % 2 === 0) pen.box('#D6D5D0', 20, 134 + 8 * row, 170, 8);
    pen.text(INK, `Room ${row + 1} was painted and cleaned`, 23, 139.5 + 8 * row, 4);
  }
  drawLandscape(pen, AREAS.photograph);
  const frame = [
    [124, 208],
    [176, 203],
    [178, 222],
    [126, 227],
    [124, 208],
  ];
  pen.stroke(
    '#D8707A',
    1,
    frame.map(([x, y]) => ({ x, y })),
  );
  pen.text('#D8707A', 'PAID', 137, 219.5, 12, 'bold');
}
