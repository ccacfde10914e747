import type { Effort } from '@/lib/imaging/detect/effort';
import type { Maps } from '@/lib/imaging/detect/maps';
import { QUAD_FEATURES, SHAPE_FEATURES, SIDE_FEATURES } from '@/lib/imaging/detect/score/features';
import { classify, type Classifier } from '@/lib/imaging/detect/score/layers';
import { describePhoto } from '@/lib/imaging/detect/score/photoFeatures';
import { contentDescriber } from '@/lib/imaging/detect/score/quadFeatures';
import { describeShape } from '@/lib/imaging/detect/score/shapeFeatures';
import { describeSide, encloseSide } from '@/lib/imaging/detect/score/sideFeatures';
import { FULL_FRAME, mapQuad, type Quad, type Size } from '@/lib/imaging/geometry';

import { withBentLines } from './bentLines';
import { EDGE_LENGTH, findEdges } from './edges';
import { findLines, frameLines } from './lines';
import { takeOverview } from './overview';
import { profileLines } from './profileLines';
import { FRAME_LINES, listQuads } from './quads';
import { REGION_CHANNELS, sumRegions } from './regions';
import { describeEdges } from './rims';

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
  photoFeatures: Float32Array;
}

/** The say that an edge has for its strength alone, since the classifier has not met every kind of rim. */
const BENEFIT_OF_DOUBT = 0.3;

export function findCandidates(maps: Maps, effort: Effort, rimClassifier: Classifier): Candidates {
  const size = { width: maps.width, height: maps.height };
  const longEdge = Math.max(size.width, size.height);
  const edges = findEdges(maps);
  const overview = takeOverview(maps);
  const regions = sumRegions(maps, overview);
  const rims = classify(rimClassifier, describeEdges(edges, maps, overview)).chances;
  const say = new Float32Array(edges.count);
  let rimLength = 0;
  for (let edge = 0; edge < edges.count; edge++) {
    say[edge] = Math.sqrt(rims[edge]) + BENEFIT_OF_DOUBT * edges.weight[edge];
    rimLength += (EDGE_LENGTH * rims[edge]) / longEdge;
  }
  const straight = findLines(edges, say, size, effort.lines);
  const lines = [...frameLines(size), ...withBentLines(straight, edges, say, size, effort.bentLines)];
  const profiles = profileLines(lines, { maps, overview, regions, edges, rims });
  const settings = lines.map(({ nx, ny, bowAt }, at) => ({
    onFrame: at < FRAME_LINES,
    isSquare: Math.abs(nx * ny) < 0.002,
    isBent: bowAt !== undefined,
    longEdge,
  }));
  const { count, sides, sideIndex, corners } = listQuads(lines, profiles, size, overview.focus, effort.quads);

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
      settings[line[side]],
      sideFeatures,
      side * SIDE_FEATURES,
    );
    encloseSide(profile, low[side], high[side], sense[side], enclosed, side * REGION_CHANNELS);
  }
  const quadFeatures = new Float32Array(count * QUAD_FEATURES);
  const describeContent = contentDescriber(sideFeatures, enclosed, regions.totals, rimLength);
  for (let quad = 0; quad < count; quad++) {
    describeShape(corners, 8 * quad, size, quadFeatures, quad * QUAD_FEATURES);
    describeContent(sideIndex, 4 * quad, quadFeatures, quad * QUAD_FEATURES + SHAPE_FEATURES);
  }
  const photoFeatures = describePhoto(overview, edges, regions.totals, rimLength);
  return { size, count, corners, sideIndex, sideFeatures, quadFeatures, photoFeatures };
}

/** A candidate's corners as fractions of the photo. They may lie outside it. */
export function outlineOf({ corners, size }: Pick<Candidates, 'corners' | 'size'>, candidate: number): Quad {
  return mapQuad(FULL_FRAME, (_, corner) => ({
    x: corners[8 * candidate + 2 * corner] / size.width + 0.5,
    y: corners[8 * candidate + 2 * corner + 1] / size.height + 0.5,
  }));
}
