import type { Point, Size } from '@/lib/imaging/geometry';

import { radians, type Place } from './camera';
import type { Random } from './random';

/** One way in which a sheet is bent. Angles are in degrees. */
export interface SheetBend {
  /** `liftedEnd` rises at the end that `direction` points to, and `gutter` is bound at the other end. */
  shape: 'arch' | 'liftedEnd' | 'gutter' | 'folded' | 'rumpled';
  /** The paper's steepest slope. About 10 is slight, and 40 is strong. */
  slope: number;
  /** The way along which the slope changes: 0 is left to right, and 90, the default, is top to bottom. */
  direction?: number;
  /** Where a folded sheet is creased, as fractions along `direction`. The default is a letter in thirds. */
  creases?: number[];
}

/** Where each point of the paper is, in millimetres. */
export type Surface = (onPaper: Point) => Place;

/** A bend about parallel lines, whose slope is given from 0 at one end of the sheet to 1 at the other. */
interface Wave {
  direction: number;
  slopeAt(along: number): number;
}

const STEPS = 600;
const RUMPLES = 7;

const zigzag = (creases: number[], along: number) =>
  creases.filter((crease) => crease < along).length % 2 ? -1 : 1;

function wavesOf(bend: SheetBend, random: Random): Wave[] {
  const { shape, slope, direction = 90, creases = [1 / 3, 2 / 3] } = bend;
  if (shape === 'rumpled') {
    return Array.from({ length: RUMPLES }, () => {
      const wrinkles = [0, 1, 2].map((third) => (third + random.between(0.1, 0.9)) / 3);
      return { direction: random.between(0, 360), slopeAt: (along) => (slope / 4) * zigzag(wrinkles, along) };
    });
  }
  const share = {
    arch: (along: number) => 1 - 2 * along,
    liftedEnd: (along: number) => Math.max(0, 2 * along - 1) ** 1.5,
    gutter: (along: number) => 1.16 * Math.exp(-7 * along) - 0.16,
    folded: (along: number) => zigzag(creases, along),
  }[shape];
  return [{ direction, slopeAt: (along) => slope * share(along) }];
}

/** How far the wave moves each point. It walks along the paper in equal steps, and so keeps its lengths. */
function movesOf({ direction, slopeAt }: Wave, { width, height }: Size): Surface {
  const [cos, sin] = [Math.cos(radians(direction)), Math.sin(radians(direction))];
  const step = (Math.abs(cos) * width + Math.abs(sin) * height) / STEPS;
  const [slides, rises] = [[0], [0]];
  for (let at = 0; at < STEPS; at++) {
    const slope = radians(slopeAt((at + 0.5) / STEPS));
    slides.push(slides[at] + step * (Math.cos(slope) - 1));
    rises.push(rises[at] + step * Math.sin(slope));
  }
  return ({ x, y }) => {
    const steps = STEPS / 2 + ((x - width / 2) * cos + (y - height / 2) * sin) / step;
    const at = Math.min(STEPS - 1, Math.max(0, Math.floor(steps)));
    const read = (values: number[]) => values[at] + (steps - at) * (values[at + 1] - values[at]);
    const slide = read(slides) - slides[STEPS] / 2;
    return { x: slide * cos, y: slide * sin, rise: read(rises) };
  };
}

/** The sheet resting on the desk. One curl or set of folds keeps lengths exactly, and several do so nearly. */
export function bendSheet(size: Size, bends: SheetBend[], random: Random): Surface {
  const waves = bends.flatMap((bend) => wavesOf(bend, random)).map((wave) => movesOf(wave, size));
  const moved = (point: Point, rise: number) =>
    waves
      .map((moveOf) => moveOf(point))
      .reduce((a, b) => ({ x: a.x + b.x, y: a.y + b.y, rise: a.rise + b.rise }), { ...point, rise });
  const lowest = Math.min(...gridOver(size, 60).map((point) => moved(point, 0).rise));
  return (point) => moved(point, -lowest);
}

/** The corners of `cells` × `cells` equal cells, row by row. */
export const gridOver = ({ width, height }: Size, cells: number): Point[] =>
  Array.from({ length: (cells + 1) ** 2 }, (_, at) => ({
    x: (width * (at % (cells + 1))) / cells,
    y: (height * Math.floor(at / (cells + 1))) / cells,
  }));
