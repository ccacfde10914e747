import type { Maps } from '@/lib/imaging/detect/maps';

import { sampleBands } from './bands';
import { EDGE_LENGTH, type Edges } from './edges';
import { edgesNear, type Line } from './lines';
import { CELL, type Overview } from './overview';
import { bowAt, CHANNELS, ENCLOSED, OVERHANG, STRIDE, type Profile } from './profiles';
import { REGION_CHANNELS, type Regions } from './regions';

/** In pixels from the line. */
const TIGHT_REACH = 1.6;
const LOOSE_REACH = 4;
/** In steps of angle: how far the edges on a bent line may turn from its chord. */
const BENT_SPREAD = 15;

/** All that is known of a photo before any line is drawn through it. */
interface Evidence {
  maps: Maps;
  overview: Overview;
  regions: Regions;
  edges: Edges;
  /** For each edge, the chance that it lies on the paper's rim. */
  rims: Float32Array;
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
