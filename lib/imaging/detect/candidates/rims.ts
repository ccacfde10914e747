import type { Maps } from '@/lib/imaging/detect/maps';
import { RIM_FEATURES } from '@/lib/imaging/detect/score/features';

import { COS, SIN, type Edges } from './edges';
import { CELL, type Overview } from './overview';

/** In pixels from the edge: where the surfaces on its hands are looked at, and where their writing is. */
const NEAR = 2.5;
const FAR = 6.5;
const BEYOND = 16;

/**
 * Describes each edge pixel for the classifier that says whether it lies on the paper's rim.
 * Its inner hand is the one that faces the middle of the writing.
 */
export function describeEdges(edges: Edges, maps: Maps, overview: Overview): Float32Array {
  const { width, height, gradient, ink, color } = maps;
  const { columns, rows, writingAround, clutterAround, focus, paper } = overview;
  const { count, x: xs, y: ys, angle, pixel, straightness } = edges;
  const out = new Float32Array(count * RIM_FEATURES);
  const [lastX, lastY] = [columns * CELL - 1, rows * CELL - 1];
  const longEdge = Math.max(width, height);
  for (let edge = 0, at = 0; edge < count; edge++) {
    const cos = COS[angle[edge]];
    const sin = SIN[angle[edge]];
    const away = (xs[edge] - focus.x) * cos + (ys[edge] - focus.y) * sin;
    const along = (ys[edge] - focus.y) * cos - (xs[edge] - focus.x) * sin;
    const x = xs[edge] + width / 2;
    const y = ys[edge] + height / 2;
    let step = 0;
    let bluer = 0;
    let redder = 0;
    for (let hand = 1; hand >= -1; hand -= 2) {
      const dx = away * hand > 0 ? -cos : cos;
      const dy = away * hand > 0 ? -sin : sin;
      let u = x + NEAR * dx;
      let v = y + NEAR * dy;
      const near =
        4 * ((v < 0 ? 0 : v > lastY ? lastY : v | 0) * width + (u < 0 ? 0 : u > lastX ? lastX : u | 0));
      u = x + FAR * dx;
      v = y + FAR * dy;
      u = u < 0 ? 0 : u > lastX ? lastX : u | 0;
      v = v < 0 ? 0 : v > lastY ? lastY : v | 0;
      const far = 4 * (v * width + u);
      const cell = ((v / CELL) | 0) * columns + ((u / CELL) | 0);
      const luma = ink[near + 2];
      const blue = color[near + 1];
      const red = color[near + 2];
      step += hand * luma;
      bluer += hand * blue;
      redder += hand * red;
      let dl = luma - ink[far + 2];
      let db = blue - color[far + 1];
      let dr = red - color[far + 2];
      const drift = dl * dl + 4 * (db * db + dr * dr);
      dl = luma - paper.luma;
      db = blue - paper.blue;
      dr = red - paper.red;
      const offTint = db * db + dr * dr;
      u = x + BEYOND * dx;
      v = y + BEYOND * dy;
      out[at++] = drift / (drift + 150);
      out[at++] = (dl * dl) / (dl * dl + 1200);
      out[at++] = offTint / (offTint + 60);
      out[at++] = gradient[near] / 255;
      out[at++] = clutterAround[cell];
      out[at++] = writingAround[cell];
      out[at++] =
        u < 0 || v < 0 || u > lastX || v > lastY
          ? 0
          : writingAround[((v / CELL) | 0) * columns + ((u / CELL) | 0)];
    }
    const here = 4 * pixel[edge];
    const tintStep = bluer * bluer + redder * redder;
    out[at++] = gradient[here] / 255;
    out[at++] = ink[here] / 255;
    out[at++] = straightness[edge];
    out[at++] = step / ((step < 0 ? -step : step) + 10);
    out[at++] = (step * step) / (step * step + 100);
    out[at++] = tintStep / (tintStep + 40);
    out[at++] = (away < 0 ? -away : away) / longEdge;
    out[at++] = (along < 0 ? -along : along) / longEdge;
    out[at++] = paper.luma / 255;
  }
  return out;
}
