import type { Maps } from '@/lib/imaging/detect/maps';
import { QUAD_FEATURES, SHAPE_FEATURES, SIDE_FEATURES } from '@/lib/imaging/detect/score/features';
import { contentDescriber } from '@/lib/imaging/detect/score/quadFeatures';
import { describeShape } from '@/lib/imaging/detect/score/shapeFeatures';
import { describeSide, encloseSide } from '@/lib/imaging/detect/score/sideFeatures';
import { FULL_FRAME, mapQuad, type Quad, type Size } from '@/lib/imaging/geometry';

import { contourLines } from './contours';
import { findEdges } from './edges';
import { findLines, frameLines, type Line } from './lines';
import { profileLines } from './profiles';
import { FRAME_LINES, listQuads } from './quads';
import { REGION_CHANNELS, sumRegions } from './regions';

/** How wide the search is. */
export interface Effort {
  lines: number;
  quads: number;
}

/** Every outline that might be the page, described for the scorer. The first is the whole frame. */
export interface Candidates {
  size: Size;
  count: number;
  /** Eight to a candidate: x and y of each corner, clockwise, in pixels from the centre. */
  corners: Float32Array;
  /** Four to a candidate. Candidates share sides, and each side is described once. */
  sideIndex: Int32Array;
  sideFeatures: Float32Array;
  quadFeatures: Float32Array;
}

function coincide(a: Line, b: Line): boolean {
  const sense = Math.sign(a.nx * b.nx + a.ny * b.ny);
  return Math.abs(a.nx * b.ny - a.ny * b.nx) < 0.015 && Math.abs(a.offset - sense * b.offset) < 1;
}

export function findCandidates(maps: Maps, effort: Effort): Candidates {
  const size = { width: maps.width, height: maps.height };
  const edges = findEdges(maps);
  const straight = findLines(edges, size, effort.lines);
  const chords = contourLines(edges, size).filter((chord) => !straight.some((line) => coincide(line, chord)));
  const lines = [...frameLines(size), ...chords, ...straight];
  const regions = sumRegions(maps);
  const profiles = profileLines(lines, maps, edges, regions);
  const { count, sides, sideIndex, corners } = listQuads(lines, profiles, size, effort.quads);

  const sideFeatures = new Float32Array(sides.count * SIDE_FEATURES);
  const enclosed = new Float32Array(sides.count * REGION_CHANNELS);
  const { line, low, high, sense } = sides;
  for (let side = 0; side < sides.count; side++) {
    const profile = profiles[line[side]];
    describeSide(
      profile,
      low[side],
      high[side],
      sense[side],
      line[side] < FRAME_LINES,
      sideFeatures,
      side * SIDE_FEATURES,
    );
    encloseSide(profile, low[side], high[side], sense[side], enclosed, side * REGION_CHANNELS);
  }
  const quadFeatures = new Float32Array(count * QUAD_FEATURES);
  const describeContent = contentDescriber(sideFeatures, enclosed, regions.totals);
  for (let quad = 0; quad < count; quad++) {
    describeShape(corners, 8 * quad, size, quadFeatures, quad * QUAD_FEATURES);
    describeContent(sideIndex, 4 * quad, quadFeatures, quad * QUAD_FEATURES + SHAPE_FEATURES);
  }
  return { size, count, corners, sideIndex, sideFeatures, quadFeatures };
}

/** A candidate's corners as fractions of the photo. They may lie outside it. */
export function outlineOf({ corners, size }: Pick<Candidates, 'corners' | 'size'>, candidate: number): Quad {
  return mapQuad(FULL_FRAME, (_, corner) => ({
    x: corners[8 * candidate + 2 * corner] / size.width + 0.5,
    y: corners[8 * candidate + 2 * corner + 1] / size.height + 0.5,
  }));
}
