import { BEYOND, DEPTHS, ON_SIDE, depthAt, type EdgeMap } from './edgeMap';

/** Whether strokes on the page's own paper lie between the straight side and an edge that runs inside it. */
export function cutsWriting({ colors, measures }: EdgeMap, edge: number[]): boolean {
  const isAlike = (a: number, b: number) =>
    [0, 1, 2].every(
      (channel) =>
        Math.abs(colors[4 * a + channel] - colors[4 * b + channel]) < 4 + 0.08 * colors[4 * b + channel],
    );
  let written = 0;
  for (let station = BEYOND; station < BEYOND + ON_SIDE; station++) {
    const row = station * DEPTHS;
    const onEdge = row + Math.min(DEPTHS - 4, Math.round(depthAt(edge[station])));
    for (let cell = row + DEPTHS / 2; cell < onEdge - 2; cell++) {
      if (measures[4 * cell + 2] < 70 || ![3, 5, 8].some((away) => isAlike(cell - away, onEdge + 3)))
        continue;
      written++;
      break;
    }
  }
  return written >= 3;
}
