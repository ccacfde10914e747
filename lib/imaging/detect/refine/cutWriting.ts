import { distance, type Quad, type Size } from '@/lib/imaging/geometry';
import { LUMA } from '@/lib/imaging/luma';

import { stretchOf } from './refine';
import { DEPTHS, placeOf, STATIONS, STRIP_INPUTS, type ReadStrips, type Strip } from './strips';

// The limits were chosen on the labelled photos, each cropped at its true corners and with a fifth cut off.
/** How far beyond a side to look, as a fraction of the photo's long edge. A deep letterhead fits. */
const REACH = 0.14;
/** The least that counts as writing is a word: this fraction of the photo's long edge, and this many stations. */
const SHORTEST_WORD = 0.035;
const FEWEST_STATIONS = 4;
/** In grey levels, there and back. */
const FAINTEST_INK = 30;
/** Letters swing through most of a word's contrast in each station, and specks through little of it. */
const LEAST_SWING = 0.6;
/** Beside a word, the ground varies by less than this share of the word's own contrast. */
const CALM = 0.15;
/** A line that a side cuts has ink within this many depths on both hands, on paper that varies by less than this share. */
const BESIDE_SIDE = 6;
const SAME_PAPER = 0.15;
/** One may be a pen or a cable. No true side of 157 labelled documents has two. */
const FEWEST_LINES = 2;

// How far brightness goes there and back along the side, and its extremes. Letters do so again and again,
// and an edge does not.
const FLICKER = `${STRIP_INPUTS}
float luma(float2 at) { return dot(photo(at), float3(${LUMA.join()})); }
half4 main(float2 at) {
  float last = luma(at - float2(0.0, 0.5));
  float2 travel = float2(0.0);
  float2 extremes = float2(last, -last);
  for (float tap = 1.0; tap <= 10.0; tap += 1.0) {
    float next = luma(at + float2(0.0, tap / 10.0 - 0.5));
    travel += max(float2(next - last, last - next), 0.0);
    extremes = max(extremes, float2(next, -next));
    last = next;
  }
  return half4(min(travel.x, travel.y), abs(extremes), 1.0);
}`;

/** A run of stations at one depth. */
interface Word {
  first: number;
  end: number;
  depth: number;
}

function measure(samples: Uint8Array, { first, end, depth }: Word) {
  let [flicker, high, low] = [0, 0, 255];
  for (let station = first; station < end; station++) {
    const at = 4 * (station * DEPTHS + depth);
    flicker += samples[at] / (end - first);
    if (samples[at + 1] > high) high = samples[at + 1];
    if (samples[at + 2] < low) low = samples[at + 2];
  }
  return { flicker, high, low };
}

function isInPhoto(strip: Strip, { first, end, depth }: Word): boolean {
  const { x, y } = placeOf(strip, (first + end) / 2, depth);
  return x > 0 && y > 0 && x < strip.photo.width && y < strip.photo.height;
}

/** Writing has the same calm ground above, below and between its letters. Grass, keys and wood grain have not. */
function isWriting(strip: Strip, word: Word): boolean {
  const { flicker, high, low } = measure(strip.samples, word);
  if (flicker < LEAST_SWING * (high - low)) return false;
  const tolerance = CALM * (high - low);
  function groundTowards(way: number): number | undefined {
    for (let depth = word.depth + way, calmRows = 0; depth >= 0 && depth < DEPTHS; depth += way) {
      const row = { first: word.first, end: word.end, depth };
      const ground = measure(strip.samples, row);
      calmRows = ground.high - ground.low < tolerance ? calmRows + 1 : 0;
      if (calmRows === 2 && isInPhoto(strip, row)) return (ground.high + ground.low) / 2;
    }
  }
  const outer = groundTowards(-1);
  if (outer === undefined) return false;
  // The writing may run right up to the side.
  const grounds = [outer, groundTowards(1) ?? outer];
  return [high, low].some((between) => grounds.every((ground) => Math.abs(ground - between) < tolerance));
}

function hasWriting(strip: Strip): boolean {
  const { samples, photo, from, to } = strip;
  const shareOfSide = (SHORTEST_WORD * Math.max(photo.width, photo.height)) / distance(from, to);
  const length = Math.max(FEWEST_STATIONS, Math.round(STATIONS * shareOfSide));
  for (let depth = 0; depth < DEPTHS - 1; depth++) {
    for (let end = 1, run = 0, at = 4 * depth; end <= STATIONS; end++, at += 4 * DEPTHS) {
      run = samples[at] + samples[at + 4] > 2 * FAINTEST_INK ? run + 1 : 0;
      if (run < length) continue;
      if (isWriting(strip, { first: end - length, end, depth })) return true;
      run = 0;
    }
  }
  return false;
}

/** Whether ink runs across the middle of the strip at this station, on the same ground as the page's inside. */
function isCrossed({ samples }: Strip, station: number): boolean {
  const middle = 4 * (station * DEPTHS + DEPTHS / 2);
  let [inkBeyond, inkWithin, lightest, darkest] = [0, 0, 0, 255];
  for (let away = -BESIDE_SIDE; away < BESIDE_SIDE; away++) {
    const at = middle + 4 * away;
    if (samples[at] > FAINTEST_INK && away < 0) inkBeyond++;
    else if (samples[at] > FAINTEST_INK) inkWithin++;
    lightest = Math.max(lightest, samples[at + 1]);
    darkest = Math.min(darkest, samples[at + 1]);
  }
  const inside = samples[4 * (station * DEPTHS + DEPTHS - 1) + 1];
  const unevenness = Math.max(lightest, inside) - Math.min(darkest, inside);
  return 2 * Math.min(inkBeyond, inkWithin) > BESIDE_SIDE && unevenness < SAME_PAPER * inside;
}

function isCrossedByLines(strip: Strip): boolean {
  let lines = 0;
  for (let station = 0; station < STATIONS; station++) if (isCrossed(strip, station)) lines++;
  return lines >= FEWEST_LINES;
}

/** Whether a side runs through lines of writing, or has some just beyond it, as on a letterhead as dark as the desk. */
export function cutsOffWriting(crop: Quad, photo: Size, read: ReadStrips): boolean {
  const sides = crop.map((_, side) => stretchOf(crop, side, photo, REACH / 2));
  const beyond = sides.map((side) => ({
    ...side,
    from: placeOf(side, 0, -1),
    to: placeOf(side, STATIONS, -1),
  }));
  const strips = read([...sides, ...beyond], FLICKER);
  return strips.some((strip, at) => (at < sides.length ? isCrossedByLines(strip) : hasWriting(strip)));
}
