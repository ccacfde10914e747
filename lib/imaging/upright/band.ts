import type { Pixels } from '@/lib/imaging/drawing/pixels';

/** A grey page, read along its rows or along its columns. */
export interface Reading {
  rgba: Uint8Array;
  /** Pixels along a line of writing, and across the lines. */
  length: number;
  breadth: number;
  /** Bytes from one pixel to the next, each way. */
  alongStep: number;
  acrossStep: number;
}

/** Where a line of writing lies, in pixels across the lines. */
export interface Band {
  middle: number;
  /** About that of the capitals, or a little more than that of the small letters. */
  height: number;
  /** The mean step in grey between its samples. */
  contrast: number;
  /** From 0 to 1: how bare the paper is on both sides of it. */
  clearness: number;
}

const SAMPLES = 12;
const MOST_REACH = 48;
/** Shares of the band's peak: below the first the line may have ended, and below the second it has. */
const FADING = 0.55;
const FADED = 0.1;
/** A rise by this share of the peak, after fading, is the next line. */
const NEXT_LINE = 0.15;
const LEAST_HEIGHT = 2;

export const readingOf = ({ rgba, width, height }: Pixels, isSideways: boolean): Reading =>
  isSideways
    ? { rgba, length: height, breadth: width, alongStep: 4 * width, acrossStep: 4 }
    : { rgba, length: width, breadth: height, alongStep: 4, acrossStep: 4 * width };

const strokes = new Float32Array(2 * MOST_REACH + 1);

/** The band that has the mean and the spread of these rows of `strokes`, above their floor. */
function bandOver(first: number, last: number, origin: number, peak: number): Band | null {
  const floor = Math.max(strokes[first], strokes[last]);
  let [total, sum, squares] = [0, 0, 0];
  for (let row = first; row <= last; row++) {
    const weight = strokes[row] - floor;
    if (weight <= 0) continue;
    total += weight;
    sum += weight * row;
    squares += weight * row * row;
  }
  const mean = sum / total;
  const height = Math.sqrt(12 * (squares / total - mean * mean) + 1);
  return height >= LEAST_HEIGHT
    ? { middle: origin + mean + 0.5, height, contrast: total / height / SAMPLES, clearness: 1 - floor / peak }
    : null;
}

/**
 * The line through a point, seen over `span` pixels. Letters change the grey along a row, while paper, shadows
 * and underlines do not, so the line ends at the rows where that change fades.
 */
export function bandAt(reading: Reading, along: number, across: number, span: number): Band | null {
  const { rgba, length, breadth, alongStep, acrossStep } = reading;
  const stride = Math.ceil(span / SAMPLES);
  const from = Math.round(along - (stride * SAMPLES) / 2);
  if (from < 0 || from + stride * SAMPLES >= length) return null;
  const origin = Math.floor(across) - MOST_REACH;
  const reach = Math.min(MOST_REACH, span);
  const step = stride * alongStep;
  const ends = [];
  let peak = 0;
  for (let way = -1; way <= 1; way += 2) {
    let lowest = Infinity;
    let end = -1;
    for (let away = 0; away <= reach; away++) {
      const row = MOST_REACH + way * away;
      if (origin + row < 0 || origin + row >= breadth) break;
      let at = from * alongStep + (origin + row) * acrossStep;
      let before = rgba[at];
      let change = 0;
      for (let sample = 0; sample < SAMPLES; sample++) {
        const grey = rgba[(at += step)];
        change += grey > before ? grey - before : before - grey;
        before = grey;
      }
      strokes[row] = change;
      if (change > lowest + NEXT_LINE * peak) break;
      if (change > peak) peak = change;
      if (change < FADING * peak && change < lowest - 0.02 * peak) {
        lowest = change;
        end = row;
      }
      if (change < FADED * peak || (end >= 0 && way * (row - end) > 2)) break;
    }
    if (end < 0) return null;
    ends.push(end);
  }
  return bandOver(ends[0], ends[1], origin, peak);
}
