import type { Maps } from '@/lib/imaging/detect/maps';

import type { Edges } from './edges';
import { edgesNear, type Line } from './lines';
import { CELL, REGION_CHANNELS, type Regions } from './regions';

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
};
/** What is measured in the band along each side of it. */
export const BAND = { luma: 0, blue: 1, red: 2, print: 3, chalk: 4, farPrint: 5, clutter: 6, drift: 7 };
export const RIGHT_BAND = 9;
export const LEFT_BAND = 17;
export const ENCLOSED = 25;
export const CHANNELS = ENCLOSED + REGION_CHANNELS;

/** Pixels between stations on a line. */
export const STRIDE = 3;
/** How far outside the frame a corner may lie, in pixels. */
export const OVERHANG = 30;
const NEAR = 2.5;
const FAR = 7;
const TIGHT_REACH = 1.6;
const LOOSE_REACH = 4;

/** Running sums along a line, so that a side costs the same whatever its length. */
export interface Profile {
  /** Indexed by station boundary, then channel. */
  sums: Float32Array;
  /** The position along the line of the first boundary. */
  start: number;
  stations: number;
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

function markEdges(
  { sums, start }: Profile,
  line: Line,
  { gradient }: Maps,
  edges: Edges,
  found: Int32Array,
): void {
  const { nx, ny, offset } = line;
  const { x, y, weight, pixel } = edges;
  const share = 1 / (STRIDE * Math.max(Math.abs(nx), Math.abs(ny)));
  for (let member = edgesNear(edges, line, LOOSE_REACH, found) - 1; member >= 0; member--) {
    const edge = found[member];
    const to = ((((y[edge] * nx - x[edge] * ny - start) / STRIDE) | 0) + 1) * CHANNELS;
    const away = (x[edge] * nx + y[edge] * ny - offset) / TIGHT_REACH;
    const closeness = 1 - away * away;
    sums[to + 2] += share * weight[edge];
    if (closeness <= 0) continue;
    sums[to + 1] += share * closeness * weight[edge];
    sums[to + 3] += (share * gradient[4 * pixel[edge]]) / 255;
  }
}

function sampleBands({ sums, start, stations }: Profile, { nx, ny, offset }: Line, maps: Maps): void {
  const { width, height, gradient, ink, color } = maps;
  function pixelAt(x: number, y: number): number {
    return (
      4 *
      ((y < 0 ? 0 : y >= height ? height - 1 : y | 0) * width + (x < 0 ? 0 : x >= width ? width - 1 : x | 0))
    );
  }
  function sampleBand(to: number, near: number, far: number): void {
    const blue = color[near + 1] - color[far + 1];
    const red = color[near + 2] - color[far + 2];
    const luma = ink[near + 2] - ink[far + 2];
    const drift = luma * luma + 4 * (blue * blue + red * red);
    sums[to] = ink[near + 2] / 255 - 0.5;
    sums[to + 1] = color[near + 1] / 255 - 0.5;
    sums[to + 2] = color[near + 2] / 255 - 0.5;
    sums[to + 3] = ink[near] / 255;
    sums[to + 4] = (ink[near + 1] + ink[far + 1]) / 510;
    sums[to + 5] = ink[far] / 255;
    sums[to + 6] = gradient[far] / 255;
    sums[to + 7] = drift / (drift + 300);
  }
  for (let station = 0, to = CHANNELS; station < stations; station++, to += CHANNELS) {
    const along = start + (station + 0.5) * STRIDE;
    const x = width / 2 + nx * offset - ny * along;
    const y = height / 2 + ny * offset + nx * along;
    if (x < 0 || y < 0 || x > width || y > height) continue;
    const right = pixelAt(x - NEAR * nx, y - NEAR * ny);
    const left = pixelAt(x + NEAR * nx, y + NEAR * ny);
    const farRight = pixelAt(x - FAR * nx, y - FAR * ny);
    const farLeft = pixelAt(x + FAR * nx, y + FAR * ny);
    sampleBand(to + RIGHT_BAND, right, farRight);
    sampleBand(to + LEFT_BAND, left, farLeft);
    const step = ink[right + 2] - ink[left + 2];
    const stepSize = step < 0 ? -step : step;
    const farStep = ink[farRight + 2] - ink[farLeft + 2];
    const blue = color[right + 1] - color[left + 1];
    const red = color[right + 2] - color[left + 2];
    const tint = blue * blue + red * red;
    sums[to] = 1;
    if (sums[to + 1] > 1) sums[to + 1] = 1;
    if (sums[to + 2] > 1) sums[to + 2] = 1;
    sums[to + 4] = ink[pixelAt(x, y)] / 255;
    sums[to + 5] = step / (stepSize + 15);
    sums[to + 6] = stepSize / (stepSize + 15);
    sums[to + 7] = tint / (tint + 60);
    sums[to + 8] = farStep / ((farStep < 0 ? -farStep : farStep) + 15);
  }
}

function accumulate(
  { sums, start, stations }: Profile,
  { nx, ny, offset }: Line,
  maps: Maps,
  regions: Regions,
): void {
  const { rows, columns, sums: rowSums } = regions;
  for (let station = 0, to = CHANNELS; station < stations; station++) {
    const along = start + (station + 0.5) * STRIDE;
    const x = (maps.width / 2 + nx * offset - ny * along) / CELL + 0.5;
    const y = (maps.height / 2 + ny * offset + nx * along) / CELL;
    const inRows = y >= 0 && y < rows;
    const descent = inRows ? nx * STRIDE : 0;
    let from = inRows
      ? ((y | 0) * (columns + 1) + (x < 0 ? 0 : x > columns ? columns : x | 0)) * REGION_CHANNELS
      : 0;
    for (const end = to + ENCLOSED; to < end; to++) sums[to] += sums[to - CHANNELS];
    for (const end = to + REGION_CHANNELS; to < end; to++)
      sums[to] = sums[to - CHANNELS] + descent * rowSums[from++];
  }
}

export function profileLines(lines: Line[], maps: Maps, edges: Edges, regions: Regions): Profile[] {
  const found = new Int32Array(edges.count);
  return lines.map((line) => {
    const { start, stations } = extentOf(line, maps);
    const profile = { sums: new Float32Array((stations + 1) * CHANNELS), start, stations };
    markEdges(profile, line, maps, edges, found);
    sampleBands(profile, line, maps);
    accumulate(profile, line, maps, regions);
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
