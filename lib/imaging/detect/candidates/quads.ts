import type { Point, Size } from '@/lib/imaging/geometry';

import type { Line } from './lines';
import { bowAt, CHANNELS, ON_LINE, OVERHANG, STRIDE, type Profile } from './profiles';

/** The frame's own sides come first among the lines. */
export const FRAME_LINES = 4;

/** A stretch of a line, in stations, with the page on its right (`sense` 1) or left (-1). */
export interface Sides {
  count: number;
  line: Int32Array;
  sense: Int8Array;
  low: Float32Array;
  high: Float32Array;
}

/** Convex quadrilaterals, each as four sides and four corners, clockwise, in pixels from the centre. */
export interface Quads {
  count: number;
  sides: Sides;
  sideIndex: Int32Array;
  corners: Float32Array;
}

/** Lines that meet at less than about 25° make no corner. */
const SHARPEST = 0.42;
const SHORTEST_SIDE = 14 / STRIDE;
const SMALLEST_SHARE = 0.025;
/** A stretch with edges along less of it than this is not a side. */
const LEAST_EDGE = 0.3;
/** In pixels: a side that leaves the middle of the writing further out than this faces the wrong way. */
const STRAY_FOCUS = 20;

function crossLines(lines: Line[], profiles: Profile[], { width, height }: Size) {
  const count = lines.length;
  const [x, y, station] = [0, 1, 2].map(() => new Float32Array(count * count));
  /** 1 where turning right from the first line runs forwards on the second, -1 backwards, 0 for no corner. */
  const bend = new Int8Array(count * count);
  for (let a = 0; a < count; a++) {
    const { nx, ny, offset } = lines[a];
    for (let b = 0, pair = a * count; b < a; b++, pair++) {
      const other = lines[b];
      const sine = nx * other.ny - ny * other.nx;
      if (sine < SHARPEST && sine > -SHARPEST) continue;
      let [atX, atY, here, there] = [0, 0, offset, other.offset];
      // Bent lines cross near where their chords do, and each round comes nearer.
      for (let round = lines[a].bowAt || other.bowAt ? 4 : 1; round > 0; round--) {
        atX = (here * other.ny - there * ny) / sine;
        atY = (nx * there - other.nx * here) / sine;
        if (round === 1) break;
        here = offset + bowAt(profiles[a], atY * nx - atX * ny);
        there = other.offset + bowAt(profiles[b], atY * other.nx - atX * other.ny);
      }
      if (Math.abs(atX) > width / 2 + OVERHANG - 1 || Math.abs(atY) > height / 2 + OVERHANG - 1) continue;
      const along = (atY * nx - atX * ny - profiles[a].start) / STRIDE;
      const alongOther = (atY * other.nx - atX * other.ny - profiles[b].start) / STRIDE;
      if (along < 0 || along >= profiles[a].stations || alongOther < 0 || alongOther >= profiles[b].stations)
        continue;
      const mirrored = b * count + a;
      x[pair] = x[mirrored] = atX;
      y[pair] = y[mirrored] = atY;
      station[pair] = along;
      station[mirrored] = alongOther;
      bend[mirrored] = sine > 0 ? -1 : 1;
      bend[pair] = sine > 0 ? 1 : -1;
    }
  }
  return { x, y, station, bend };
}

/** Every convex quadrilateral of the lines. Lines join in their order, until there are `most`. */
export function listQuads(lines: Line[], profiles: Profile[], size: Size, focus: Point, most: number): Quads {
  const total = lines.length;
  const { x, y, station, bend } = crossLines(lines, profiles, size);
  const sideIndex = new Int32Array(4 * most);
  const corners = new Float32Array(8 * most);
  const [low, high] = [new Float32Array(4 * most), new Float32Array(4 * most)];
  const sides = { count: 0, line: new Int32Array(4 * most), sense: new Int8Array(4 * most), low, high };
  const known = new Int16Array(total * total * total);
  const smallest = 2 * SMALLEST_SHARE * size.width * size.height;
  const depthOfFocus = lines.map(({ nx, ny, offset }) => offset - focus.x * nx - focus.y * ny);
  let count = 0;

  /** Whether the line, between its crossings with two others, is a side when run in this sense. */
  function isSide(before: number, line: number, after: number, sense: number): boolean {
    const from = station[line * total + before];
    const to = station[line * total + after];
    if (sense * (to - from) < SHORTEST_SIDE) return false;
    if (line < FRAME_LINES) return sense > 0;
    if (sense * depthOfFocus[line] < -STRAY_FOCUS) return false;
    const { sums } = profiles[line];
    const first = ((from + 0.5) | 0) * CHANNELS;
    const last = ((to + 0.5) | 0) * CHANNELS;
    const edge = sense * (sums[last + ON_LINE.looseEdge] - sums[first + ON_LINE.looseEdge]);
    return edge > LEAST_EDGE * sense * (sums[last] - sums[first]) + 0.75;
  }

  function addSide(slot: number, before: number, line: number, after: number, sense: number): void {
    const key = (before * total + line) * total + after;
    if (known[key] === 0) {
      sides.line[sides.count] = line;
      sides.sense[sides.count] = sense;
      low[sides.count] = station[line * total + (sense > 0 ? before : after)];
      high[sides.count] = station[line * total + (sense > 0 ? after : before)];
      known[key] = ++sides.count;
    }
    sideIndex[slot] = known[key] - 1;
    corners[2 * slot] = x[line * total + before];
    corners[2 * slot + 1] = y[line * total + before];
  }

  for (let a = FRAME_LINES - 1; a < total; a++) {
    for (let d = 0; d < a; d++) {
      const da = d * total + a;
      for (let b = 0; b < a && bend[da] !== 0; b++) {
        const ab = a * total + b;
        if (bend[ab] === 0) continue;
        const sense = station[ab] > station[a * total + d] ? 1 : -1;
        if (!isSide(d, a, b, sense)) continue;
        const senseB = sense * bend[ab];
        const senseD = sense * bend[da];
        for (let c = 0; c < a; c++) {
          const bc = b * total + c;
          const cd = c * total + d;
          const senseC = senseB * bend[bc];
          if (senseC * bend[cd] !== senseD) continue;
          if (!isSide(a, b, c, senseB) || !isSide(c, d, a, senseD) || !isSide(b, c, d, senseC)) continue;
          if ((x[bc] - x[da]) * (y[cd] - y[ab]) - (y[bc] - y[da]) * (x[cd] - x[ab]) < smallest) continue;
          addSide(4 * count, d, a, b, sense);
          addSide(4 * count + 1, a, b, c, senseB);
          addSide(4 * count + 2, b, c, d, senseC);
          addSide(4 * count + 3, c, d, a, senseD);
          if (++count === most) return { count, sides, sideIndex, corners };
        }
      }
    }
  }
  return { count, sides, sideIndex, corners };
}
