import type { Maps } from '@/lib/imaging/detect/maps';

import { EDGE_LENGTH, type Edges } from './edges';
import { edgesNear, type Line } from './lines';
import { CELL, type Overview } from './overview';
import { REGION_CHANNELS, type Regions } from './regions';

/** What is measured on the line itself. Steps are positive when the right-hand side is brighter. */
export const ON_LINE = {
  visible: 0,
  edge: 1,
  looseEdge: 2,
  strength: 3,
  ridge: 4,
  step: 5,
  stepSize: 6,
  tintStep: 7,
  farStep: 8,
  rim: 9,
  looseRim: 10,
};
/** What is measured in the band along each side of it. */
export const BAND = {
  luma: 0,
  blue: 1,
  red: 2,
  print: 3,
  chalk: 4,
  farPrint: 5,
  clutter: 6,
  drift: 7,
  writing: 8,
  farWriting: 9,
  unlikeAcross: 10,
  blur: 11,
};
export const BAND_CHANNELS = 12;
export const RIGHT_BAND = 11;
export const LEFT_BAND = RIGHT_BAND + BAND_CHANNELS;
export const ENCLOSED = LEFT_BAND + BAND_CHANNELS;
export const CHANNELS = ENCLOSED + REGION_CHANNELS;

/** Pixels between stations on a line. */
export const STRIDE = 4;
/** How far outside the frame a corner may lie, in pixels. */
export const OVERHANG = 30;
const NEAR = 2.5;
const FAR = 7;
const BEYOND = 16;
const TIGHT_REACH = 1.6;
const LOOSE_REACH = 4;
/** In steps of angle: how far the edges on a bent line may turn from its chord. */
const BENT_SPREAD = 15;

/** Running sums along a line, so that a side costs the same whatever its length. */
export interface Profile {
  /** Indexed by station boundary, then channel. */
  sums: Float32Array;
  /** The position along the line of the first boundary. */
  start: number;
  stations: number;
  /** How far the line lies off its chord at each boundary. */
  bows: Float32Array;
}

/** All that is known of a photo before any line is drawn through it. */
export interface Evidence {
  maps: Maps;
  overview: Overview;
  regions: Regions;
  edges: Edges;
  /** For each edge, the chance that it lies on the paper's rim. */
  rims: Float32Array;
}

export function bowAt({ bows, start, stations }: Profile, along: number): number {
  const place = (along - start) / STRIDE;
  if (place <= 0 || place >= stations) return bows[place <= 0 ? 0 : stations];
  const whole = place | 0;
  return bows[whole] + (place - whole) * (bows[whole + 1] - bows[whole]);
}

/** The stretch of the line that lies within the overhang around the frame. */
function extentOf({ nx, ny, offset }: Line, { width, height }: Maps): { start: number; stations: number } {
  const ends = (from: number, heading: number, size: number) =>
    [-1, 1].map((way) => (way * (size / 2 + OVERHANG) - from) / (heading || 1e-9));
  const [across, down] = [ends(nx * offset, -ny, width), ends(ny * offset, nx, height)];
  const start = Math.max(Math.min(...across), Math.min(...down));
  const end = Math.min(Math.max(...across), Math.max(...down));
  return { start, stations: Math.max(1, Math.ceil((end - start) / STRIDE)) };
}

function markEdges(profile: Profile, line: Line, { maps, edges, rims }: Evidence, found: Int32Array): void {
  const { sums, start, stations } = profile;
  const { nx, ny, offset } = line;
  const { x, y, weight, pixel } = edges;
  const share = EDGE_LENGTH / (STRIDE * Math.max(Math.abs(nx), Math.abs(ny)));
  const isBent = line.bowAt !== undefined;
  const count = isBent
    ? edgesNear(edges, line, OVERHANG, found, BENT_SPREAD)
    : edgesNear(edges, line, LOOSE_REACH, found);
  for (let member = 0; member < count; member++) {
    const edge = found[member];
    const along = y[edge] * nx - x[edge] * ny;
    const away = x[edge] * nx + y[edge] * ny - offset - (isBent ? bowAt(profile, along) : 0);
    const station = (along - start) / STRIDE;
    if (away > LOOSE_REACH || away < -LOOSE_REACH || station < 0 || station >= stations) continue;
    const to = ((station | 0) + 1) * CHANNELS;
    const closeness = 1 - (away * away) / (TIGHT_REACH * TIGHT_REACH);
    sums[to + 2] += share * weight[edge];
    sums[to + 10] += share * rims[edge];
    if (closeness <= 0) continue;
    sums[to + 1] += share * closeness * weight[edge];
    sums[to + 3] += (share * maps.gradient[4 * pixel[edge]]) / 255;
    sums[to + 9] += share * closeness * rims[edge];
  }
}

function sampleBands(
  { sums, start, stations, bows }: Profile,
  { nx, ny, offset }: Line,
  evidence: Evidence,
): void {
  const { width, height, gradient, ink, color } = evidence.maps;
  const { columns, rows, writingAround } = evidence.overview;
  function writingAt(x: number, y: number): number {
    const isOutside = x < 0 || y < 0 || x >= columns * CELL || y >= rows * CELL;
    return isOutside ? 0 : writingAround[((y / CELL) | 0) * columns + ((x / CELL) | 0)];
  }
  function unlikeness(a: number, b: number): number {
    const blue = color[a + 1] - color[b + 1];
    const red = color[a + 2] - color[b + 2];
    const luma = ink[a + 2] - ink[b + 2];
    const squared = luma * luma + 4 * (blue * blue + red * red);
    return squared / (squared + 300);
  }
  function pixelAt(x: number, y: number): number {
    return (
      4 *
      ((y < 0 ? 0 : y >= height ? height - 1 : y | 0) * width + (x < 0 ? 0 : x >= width ? width - 1 : x | 0))
    );
  }
  function sampleBand(to: number, near: number, far: number, on: number, across: number): void {
    sums[to] = ink[near + 2] / 255 - 0.5;
    sums[to + 1] = color[near + 1] / 255 - 0.5;
    sums[to + 2] = color[near + 2] / 255 - 0.5;
    sums[to + 3] = ink[near] / 255;
    sums[to + 4] = (ink[near + 1] + ink[far + 1]) / 510;
    sums[to + 5] = ink[far] / 255;
    sums[to + 6] = gradient[far] / 255;
    sums[to + 7] = unlikeness(near, far);
    sums[to + 10] = unlikeness(across, far);
    sums[to + 11] = gradient[near] / (gradient[near] + gradient[on] + 10);
  }
  for (let station = 0, to = CHANNELS; station < stations; station++, to += CHANNELS) {
    const along = start + (station + 0.5) * STRIDE;
    const away = offset + (bows[station] + bows[station + 1]) / 2;
    const x = width / 2 + nx * away - ny * along;
    const y = height / 2 + ny * away + nx * along;
    if (x < 0 || y < 0 || x > width || y > height) continue;
    const on = pixelAt(x, y);
    const right = pixelAt(x - NEAR * nx, y - NEAR * ny);
    const left = pixelAt(x + NEAR * nx, y + NEAR * ny);
    const farRight = pixelAt(x - FAR * nx, y - FAR * ny);
    const farLeft = pixelAt(x + FAR * nx, y + FAR * ny);
    sampleBand(to + RIGHT_BAND, right, farRight, on, left);
    sampleBand(to + LEFT_BAND, left, farLeft, on, right);
    sums[to + RIGHT_BAND + 8] = writingAt(x - FAR * nx, y - FAR * ny);
    sums[to + RIGHT_BAND + 9] = writingAt(x - BEYOND * nx, y - BEYOND * ny);
    sums[to + LEFT_BAND + 8] = writingAt(x + FAR * nx, y + FAR * ny);
    sums[to + LEFT_BAND + 9] = writingAt(x + BEYOND * nx, y + BEYOND * ny);
    const step = ink[right + 2] - ink[left + 2];
    const stepSize = step < 0 ? -step : step;
    const farStep = ink[farRight + 2] - ink[farLeft + 2];
    const blue = color[right + 1] - color[left + 1];
    const red = color[right + 2] - color[left + 2];
    const tint = blue * blue + red * red;
    sums[to] = 1;
    if (sums[to + 1] > 1) sums[to + 1] = 1;
    if (sums[to + 2] > 1) sums[to + 2] = 1;
    sums[to + 4] = ink[on] / 255;
    sums[to + 5] = step / (stepSize + 15);
    sums[to + 6] = stepSize / (stepSize + 15);
    sums[to + 7] = tint / (tint + 60);
    sums[to + 8] = farStep / ((farStep < 0 ? -farStep : farStep) + 15);
  }
}

function accumulate(
  { sums, start, stations, bows }: Profile,
  { nx, ny, offset }: Line,
  { maps, regions }: Evidence,
): void {
  const { rows, columns, sums: rowSums } = regions;
  for (let station = 0, to = CHANNELS; station < stations; station++) {
    const along = start + (station + 0.5) * STRIDE;
    const swerve = bows[station + 1] - bows[station];
    const away = offset + bows[station] + swerve / 2;
    const x = (maps.width / 2 + nx * away - ny * along) / CELL + 0.5;
    const y = (maps.height / 2 + ny * away + nx * along) / CELL;
    const inRows = y >= 0 && y < rows;
    const descent = inRows ? nx * STRIDE + ny * swerve : 0;
    let from = inRows
      ? ((y | 0) * (columns + 1) + (x < 0 ? 0 : x > columns ? columns : x | 0)) * REGION_CHANNELS
      : 0;
    for (const end = to + ENCLOSED; to < end; to++) sums[to] += sums[to - CHANNELS];
    for (const end = to + REGION_CHANNELS; to < end; to++)
      sums[to] = sums[to - CHANNELS] + descent * rowSums[from++];
  }
}

export function profileLines(lines: Line[], evidence: Evidence): Profile[] {
  const found = new Int32Array(evidence.edges.count);
  return lines.map((line) => {
    const { start, stations } = extentOf(line, evidence.maps);
    const bows = new Float32Array(stations + 1);
    for (let at = 0; line.bowAt && at <= stations; at++) bows[at] = line.bowAt(start + at * STRIDE);
    const profile = { sums: new Float32Array((stations + 1) * CHANNELS), start, stations, bows };
    markEdges(profile, line, evidence, found);
    sampleBands(profile, line, evidence);
    accumulate(profile, line, evidence);
    return profile;
  });
}

/** One channel's running sum at a position given in stations, which may lie between or beyond them. */
export function sumUpTo({ sums, stations }: Profile, position: number, channel: number): number {
  if (position <= 0) return 0;
  if (position >= stations) return sums[stations * CHANNELS + channel];
  const whole = position | 0;
  const at = whole * CHANNELS + channel;
  return sums[at] + (position - whole) * (sums[at + CHANNELS] - sums[at]);
}
