import type { Pixels } from '@/lib/imaging/drawing/pixels';
import type { Point } from '@/lib/imaging/geometry';

import { bandAt, readingOf, type Band, type Reading } from './band';

/** About five letters of a line, in pixels along it and across it. */
export interface Snippet extends Pick<Band, 'middle' | 'height'> {
  isSideways: boolean;
  along: number;
  slope: number;
  /** Up to 3, where the line is long, even, clear of others and large enough to read. */
  promise: number;
}

/** Lines of real print reach this often, and runs of letters across the lines seldom. */
const GOOD_PROMISE = 2;
/** In pixels. First spans of up to 96, alone or mixed, did no better on real pages, receipts and cards. */
const FIRST_SPAN = 36;
const LEAST_SPAN = 13;
const READABLE_HEIGHT = 6;
const READABLE_CONTRAST = 20;
/** In heights of the line. */
const SPAN = 1.8;
const MOST_DRIFT = 0.7;
const MOST_HEIGHT_RATIO = 1.6;
const LEAST_CONTRAST_RATIO = 0.35;
/** What a flattened page may leave of a line's slope. */
const LINE_SLOPE = 0.02;

const continues = (band: Band, next: Band | null): next is Band =>
  next !== null &&
  Math.abs(next.middle - band.middle) < MOST_DRIFT * band.height &&
  next.height < MOST_HEIGHT_RATIO * band.height &&
  band.height < MOST_HEIGHT_RATIO * next.height &&
  next.contrast > LEAST_CONTRAST_RATIO * band.contrast;

/** A band that goes on to at least one side. */
function snippetAt(reading: Reading, isSideways: boolean, along: number, across: number): Snippet | null {
  const band = bandAt(reading, along, across, FIRST_SPAN);
  if (!band) return null;
  const span = Math.max(LEAST_SPAN, SPAN * band.height);
  const before = bandAt(reading, along - span, band.middle, span);
  const after = bandAt(reading, along + span, band.middle, span);
  const parts = [band];
  if (continues(band, before)) parts.unshift(before);
  if (continues(band, after)) parts.push(after);
  const last = parts.length - 1;
  if (last === 0) return null;
  const sum = (measure: keyof Band) => parts.reduce((total, part) => total + part[measure], 0);
  const mean = (measure: keyof Band) => sum(measure) / parts.length;
  const most = (measure: keyof Band) => Math.max(parts[0][measure], band[measure], parts[last][measure]);
  const evenness = Math.sqrt(mean('contrast') / most('contrast')) * (mean('height') / most('height'));
  const legibility =
    Math.min(1, mean('height') / READABLE_HEIGHT) * Math.min(1, mean('contrast') / READABLE_CONTRAST);
  return {
    isSideways,
    along: along + span * (last / 2 - parts.indexOf(band)),
    slope: (parts[last].middle - parts[0].middle) / (last * span),
    middle: mean('middle'),
    height: mean('height'),
    promise: sum('clearness') * evenness * legibility,
  };
}

export const areInLine = (a: Snippet, b: Snippet) =>
  Math.abs(a.middle - b.middle) < Math.max(a.height, b.height) + LINE_SLOPE * Math.abs(a.along - b.along);

function isCovered(snippets: Snippet[], along: number, across: number): boolean {
  for (let at = snippets.length - 1; at >= 0; at--) {
    const { middle, height } = snippets[at];
    if (across - middle > height || middle - across > height) continue;
    if (Math.abs(along - snippets[at].along) < SPAN * height) return true;
  }
  return false;
}

/**
 * Pieces of the lines that run one way through the marks of a grey page, the most promising first. The search
 * ends once `enough` of them are good.
 */
export function findSnippets(page: Pixels, marks: Point[], isSideways: boolean, enough: number): Snippet[] {
  const reading = readingOf(page, isSideways);
  const snippets: Snippet[] = [];
  for (let at = 0, good = 0; at < marks.length && good < enough; at++) {
    const { x, y } = marks[at];
    const along = isSideways ? y : x;
    const across = isSideways ? x : y;
    if (isCovered(snippets, along, across)) continue;
    const snippet = snippetAt(reading, isSideways, along, across);
    if (!snippet) continue;
    snippets.push(snippet);
    if (snippet.promise >= GOOD_PROMISE) good++;
  }
  return snippets.sort((a, b) => b.promise - a.promise);
}
