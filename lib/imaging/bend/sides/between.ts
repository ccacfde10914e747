import { BEYOND, DEPTHS, ON_SIDE, depthAt, type EdgeMap } from './edgeMap';

/** Out of 255: ink that is an eighth darker than its paper. */
const FAINTEST_STROKE = 70;
/** Strokes at fewer stations than this are specks. */
const SHORTEST_WORD = 3;
/** In depths: how far an edge is blurred, and where the ground beside a stroke is looked for. */
const BLUR = 2;
const BESIDE_STROKE = [3, 5, 8];

const isAlike = (colors: Uint8Array, a: number, b: number) =>
  [0, 1, 2].every(
    (channel) =>
      Math.abs(colors[4 * a + channel] - colors[4 * b + channel]) < 4 + 0.08 * colors[4 * b + channel],
  );

/** Whether the page's own paper reaches, at most stations, to an edge that runs outside the straight side. */
export function paperReaches({ colors }: EdgeMap, edge: number[]): boolean {
  const reached = edge.slice(BEYOND, BEYOND + ON_SIDE).filter((inward, at) => {
    const row = (BEYOND + at) * DEPTHS;
    const withinEdge = row + Math.max(0, Math.round(depthAt(inward))) + BLUR + 1;
    return BESIDE_STROKE.some((away) => isAlike(colors, row + DEPTHS / 2 + away, withinEdge));
  });
  return reached.length > 0.75 * ON_SIDE;
}

/** Whether strokes on the page's own paper lie between the straight side and an edge that runs inside it. */
export function cutsWriting({ colors, measures }: EdgeMap, edge: number[]): boolean {
  let written = 0;
  for (let station = BEYOND; station < BEYOND + ON_SIDE; station++) {
    const row = station * DEPTHS;
    const onEdge = row + Math.min(DEPTHS - BLUR - 2, Math.round(depthAt(edge[station])));
    const isOnPaper = (cell: number) =>
      BESIDE_STROKE.some((away) => isAlike(colors, cell - away, onEdge + BLUR + 1));
    for (let cell = row + DEPTHS / 2; cell < onEdge - BLUR; cell++) {
      if (measures[4 * cell + 2] < FAINTEST_STROKE || !isOnPaper(cell)) continue;
      written++;
      break;
    }
  }
  return written >= SHORTEST_WORD;
}
