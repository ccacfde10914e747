import { FULL_FRAME, mapQuad, type Point, type Quad, type Size } from '@/lib/imaging/geometry';

import { median, valueAt, valueBetween } from './curve';
import { cutsWriting } from './cutOff';
import { ON_SIDE, STATIONS, alongAt, stationAt, type EdgeMap } from './edgeMap';
import { besideSide, lengthOfSide } from './plane';
import { traceEdge, type Trace } from './trace';

/** How far inside a straight side the paper's edge is at each station, in pages. */
export type Edge = number[];

export const STRAIGHT: Edge = Array<number>(STATIONS).fill(0);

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
  const least = Math.max(0.22, 0.4 * median(evidence));
  const runs: number[][] = [[]];
  for (let station = Math.max(0, first); station <= Math.min(STATIONS - 1, last); station++) {
    const isSeen = evidence[station] >= least;
    if (!isSeen || Math.abs(inward[station] - inward[station - 1]) > 0.45 * stride) runs.push([]);
    if (isSeen) runs[runs.length - 1].push(station);
  }
  return runs.filter((run) => run.length >= 5).flat();
}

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

export function findEdges(plane: Size, maps: EdgeMap[], anchoring: number): Edge[] {
  const traces = maps.map((map, side) => traceEdge(map.measures, lengthOfSide(plane, side), anchoring));
  const rough = traces.map(({ inward }) => inward);
  return traces.map((trace, side) => {
    const first = Math.ceil(stationAt(meeting(plane, rough, side).start) + 1);
    const last = Math.floor(stationAt(meeting(plane, rough, (side + 1) % 4).end) - 1);
    const stations = trustedStations(trace, lengthOfSide(plane, side) / ON_SIDE, first, last);
    if (stations.length < 0.5 * ON_SIDE) return STRAIGHT;
    const edge = bridged(trace.inward, stations);
    const touchesSide = edge
      .slice(Math.max(0, first - 2), last + 3)
      .some((inward) => Math.abs(inward) < 0.015);
    return touchesSide && !cutsWriting(maps[side], edge) ? edge : STRAIGHT;
  });
}

export const cornersOf = (plane: Size, edges: Edge[]): Quad =>
  mapQuad(FULL_FRAME, (_, side) => {
    const { start } = meeting(plane, edges, side);
    return besideSide(plane, side, start, valueAt(edges[side], stationAt(start)));
  });

export const pointsOf = (plane: Size, edge: Edge, side: number): Point[] =>
  edge.map((inward, station) => besideSide(plane, side, alongAt(station), inward));
