import type { Pixels } from '@/lib/imaging/drawing/pixels';

import { bandAt, readingOf, type Band, type Reading } from './band';
import { findMarks } from './marks';

/** About five letters of a line, in pixels along it and across it. */
export interface Snippet extends Pick<Band, 'middle' | 'height'> {
  isSideways: boolean;
  along: number;
  slope: number;
  /** Highest where the line is long, even, clear of others and large enough to read. */
  promise: number;
}

const MOST_MARKS_TRIED = 260;
const MOST_SNIPPETS = 48;
const SNIPPETS_EACH_WAY = 8;
const FIRST_SPAN = 36;
const LEAST_SPAN = 13;
const READABLE_HEIGHT = 6;
const READABLE_CONTRAST = 20;
/** In heights of the line. */
const SPAN = 1.8;
const MOST_DRIFT = 0.7;
const MOST_HEIGHT_RATIO = 1.6;
const LEAST_CONTRAST_RATIO = 0.35;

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

function isCovered(snippets: Snippet[], x: number, y: number): boolean {
  for (let at = 0; at < snippets.length; at++) {
    const { isSideways, middle, height } = snippets[at];
    const across = (isSideways ? x : y) - middle;
    if (across > height || across < -height) continue;
    if (Math.abs((isSideways ? y : x) - snippets[at].along) < SPAN * height) return true;
  }
  return false;
}

/** The best, with some of each direction, so that a few lines that cross the rest are heard too. */
function shortlist(snippets: Snippet[]): Snippet[] {
  const ranked = snippets.sort((a, b) => b.promise - a.promise);
  const bestOf = (isSideways: boolean) =>
    ranked.filter((snippet) => snippet.isSideways === isSideways).slice(0, SNIPPETS_EACH_WAY);
  return [...new Set([...bestOf(false), ...bestOf(true), ...ranked])].slice(0, MOST_SNIPPETS);
}

/** Pieces of the lines of a grey page, whichever way they run. The work is the same however dense the page. */
export function findSnippets(page: Pixels): Snippet[] {
  const [rows, columns] = [readingOf(page, false), readingOf(page, true)];
  const snippets: Snippet[] = [];
  for (const { x, y } of findMarks(page).slice(0, MOST_MARKS_TRIED)) {
    if (isCovered(snippets, x, y)) continue;
    const level = snippetAt(rows, false, x, y);
    const sideways = snippetAt(columns, true, y, x);
    const better = (sideways?.promise ?? 0) > (level?.promise ?? 0) ? sideways : level;
    if (better) snippets.push(better);
  }
  return shortlist(snippets);
}
