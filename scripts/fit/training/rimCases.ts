import { COS, findEdges, SIN } from '@/lib/imaging/detect/candidates/edges';
import { takeOverview } from '@/lib/imaging/detect/candidates/overview';
import { describeEdges } from '@/lib/imaging/detect/candidates/rims';
import type { Maps } from '@/lib/imaging/detect/maps';
import { RIM_FEATURES } from '@/lib/imaging/detect/score/features';
import { distance, mapQuad, type Quad } from '@/lib/imaging/geometry';
import type { Random } from '@/scripts/scenes/random';

import type { Case } from './classifier';

/** In pixels from a true side. An edge in between may be that side bending, and teaches nothing. */
const ON_RIM = 1.8;
const OFF_RIM = 4;
/** The sine of the most that an edge on the rim may differ from its side. */
const ASKEW = 0.35;
/** Neighbouring edges are much alike, so a sample of them will do. */
const SHARE_KEPT = 0.1;

/** Edge pixels of a picture, and whether each lies on the paper's rim. */
export function rimCases(maps: Maps, truth: Quad, random: Random): Case[] {
  const edges = findEdges(maps);
  const table = describeEdges(edges, maps, takeOverview(maps));
  const corners = mapQuad(truth, ({ x, y }) => ({ x: (x - 0.5) * maps.width, y: (y - 0.5) * maps.height }));
  function gapTo(side: number, edge: number): number {
    const [from, to] = [corners[side], corners[(side + 1) % 4]];
    const length = distance(from, to);
    const [dx, dy] = [(to.x - from.x) / length, (to.y - from.y) / length];
    if (Math.abs(dx * COS[edges.angle[edge]] + dy * SIN[edges.angle[edge]]) > ASKEW) return Infinity;
    const [x, y] = [edges.x[edge] - from.x, edges.y[edge] - from.y];
    const along = x * dx + y * dy;
    return Math.hypot(y * dx - x * dy, Math.max(0, -along, along - length));
  }
  const cases: Case[] = [];
  for (let edge = 0; edge < edges.count; edge++) {
    if (!random.chance(SHARE_KEPT)) continue;
    const gap = Math.min(...corners.map((_, side) => gapTo(side, edge)));
    if (gap > ON_RIM && gap < OFF_RIM) continue;
    cases.push({
      features: table.slice(edge * RIM_FEATURES, (edge + 1) * RIM_FEATURES),
      isYes: gap <= ON_RIM,
    });
  }
  return cases;
}
