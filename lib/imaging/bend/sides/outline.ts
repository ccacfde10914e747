import { median, valueAt, valueBetween } from '@/lib/imaging/bend/curve';
import { besideSide, lengthOfSide } from '@/lib/imaging/bend/plane';
import { FULL_FRAME, mapQuad, type Point, type Quad, type Size } from '@/lib/imaging/geometry';

import { cutsWriting, paperReaches } from './between';
import { ON_SIDE, STATIONS, alongAt, stationAt, type EdgeMap } from './edgeMap';
import { traceEdge, type Trace } from './trace';

/** An edge is seen where its evidence is at least this, and this share of what is usual along the side. */
const LEAST_EVIDENCE = 0.22;
const OF_THE_USUAL = 0.4;
/** A trace whose slope changes by more than this has jumped to a finger, a pen or another edge. */
const SHARPEST_TURN = 0.4;
/** A run of fewer stations is clutter, and one that is this steep all along is a corner that was folded over. */
const SHORTEST_RUN = 4;
const DOG_EAR_SLOPE = 0.5;
const LEAST_SEEN = 0.35;
/** In pages. An edge that never comes this near to a side is another one. */
const TOUCHING = 0.015;
/** Unless the side stopped at a printed rule, with up to this much of the same paper beyond it. */
const MARGIN = 0.06;

/** How far inside a straight side the paper's edge is at each station, in pages. */
export type Edge = number[];

export interface Side {
  edge: Edge;
  /** The share of its length along which the edge was seen. */
  seen: number;
}

export const UNSEEN: Side = { edge: Array<number>(STATIONS).fill(0), seen: 0 };

/** Where the edge of a side meets that of the side before it, as shares of both sides. */
function meeting(plane: Size, edges: Edge[], side: number): { start: number; end: number } {
  const before = (side + 3) % 4;
  let [start, end] = [0, 1];
  for (let round = 0; round < 6; round++) {
    start = valueAt(edges[before], stationAt(end)) / lengthOfSide(plane, side);
    end = 1 - valueAt(edges[side], stationAt(start)) / lengthOfSide(plane, before);
  }
  return { start, end };
}

function trustedStations({ inward, evidence }: Trace, stride: number, first: number, last: number): number[] {
  const least = Math.max(LEAST_EVIDENCE, OF_THE_USUAL * median(evidence));
  const slopeTo = (station: number) => (inward[station] - inward[station - 1]) / stride;
  const runs: number[][] = [[]];
  for (let station = Math.max(0, first); station <= Math.min(STATIONS - 1, last); station++) {
    const isSeen = evidence[station] >= least;
    if (!isSeen || Math.abs(slopeTo(station + 1) - slopeTo(station - 1)) > SHARPEST_TURN) runs.push([]);
    if (isSeen) runs[runs.length - 1].push(station);
  }
  const isGentle = (station: number) => Math.abs(slopeTo(station)) < DOG_EAR_SLOPE;
  return runs.filter((run) => run.length >= SHORTEST_RUN && run.slice(1).some(isGentle)).flat();
}

/** The edge through the trusted stations: straight across their gaps and onwards from their ends. */
function bridged(inward: number[], stations: number[]): Edge {
  const known = stations.map((station) => inward[station]);
  const onwards = (end: number[], station: number) => {
    const slope = median(end.slice(1).map((each, at) => (inward[each] - inward[end[at]]) / (each - end[at])));
    return median(end.map((each) => inward[each] + slope * (station - each)));
  };
  const whole = inward.map((_, station) => {
    if (station < stations[0]) return onwards(stations.slice(0, 6), station);
    if (station > stations[stations.length - 1]) return onwards(stations.slice(-6), station);
    return valueBetween(stations, known, station);
  });
  return whole.map((_, station) => (valueAt(whole, station - 0.5) + valueAt(whole, station + 0.5)) / 2);
}

/** The paper's edge along each side. Where it is in doubt, or would cut off writing, the straight side stands. */
export function findSides(plane: Size, maps: EdgeMap[], anchoring: number): Side[] {
  const traces = maps.map((map, side) => traceEdge(map.measures, lengthOfSide(plane, side), anchoring));
  const rough = traces.map(({ inward }) => inward);
  return traces.map((trace, side) => {
    const first = Math.ceil(stationAt(meeting(plane, rough, side).start)) + 1;
    const last = Math.floor(stationAt(meeting(plane, rough, (side + 1) % 4).end)) - 1;
    const stations = trustedStations(trace, lengthOfSide(plane, side) / ON_SIDE, first, last);
    if (stations.length < LEAST_SEEN * ON_SIDE) return UNSEEN;
    const edge = bridged(trace.inward, stations);
    const gap = Math.min(...edge.slice(Math.max(0, first - 2), last + 3).map(Math.abs));
    const isOwn = gap < TOUCHING || (gap < MARGIN && median(edge) < 0 && paperReaches(maps[side], edge));
    if (!isOwn || cutsWriting(maps[side], edge)) return UNSEEN;
    return { edge, seen: stations.length / (last - first + 1) };
  });
}

export const cornersOf = (plane: Size, edges: Edge[]): Quad =>
  mapQuad(FULL_FRAME, (_, side) => {
    const { start } = meeting(plane, edges, side);
    return besideSide(plane, side, start, valueAt(edges[side], stationAt(start)));
  });

export const pointsOf = (plane: Size, edge: Edge, side: number): Point[] =>
  edge.map((inward, station) => besideSide(plane, side, alongAt(station), inward));
