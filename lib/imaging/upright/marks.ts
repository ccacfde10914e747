import type { Pixels } from '@/lib/imaging/drawing/pixels';
import type { Point } from '@/lib/imaging/geometry';

const TILES = 1500;
/** So that the work is the same however dense the page. */
const MOST_MARKS = 240;
const PROBES_A_SIDE = 4;
const PROBE_PIXELS = 2;
/** In grey levels: a fainter corner is grain, and a stronger one is no likelier to be writing. */
const FAINTEST = 10;
const STRONG = 50;
const GOLDEN_RATIO = 0.6180339887;

/**
 * Places that may be on a letter: the sharpest corner in each tile of a grey page. Strong ones tend to come
 * first, and any run of them is spread over all the writing.
 */
export function findMarks({ rgba, width, height }: Pixels): Point[] {
  const gap = Math.max(2, Math.round(Math.sqrt((width * height) / TILES) / PROBES_A_SIDE));
  const tile = gap * PROBES_A_SIDE;
  const right = 4 * PROBE_PIXELS;
  const below = right * width;
  const marks: (Point & { rank: number })[] = [];
  for (let top = 0; top + tile < height; top += tile) {
    for (let left = 0; left + tile < width; left += tile) {
      let sharpest = 0;
      let markX = 0;
      let markY = 0;
      for (let y = top; y < top + tile; y += gap) {
        for (let x = left; x < left + tile; x += gap) {
          const at = 4 * (y * width + x);
          // Zero on a level or an upright rule.
          const corner = rgba[at] - rgba[at + right] - rgba[at + below] + rgba[at + right + below];
          if (corner * corner <= sharpest) continue;
          sharpest = corner * corner;
          markX = x;
          markY = y;
        }
      }
      if (sharpest < FAINTEST * FAINTEST) continue;
      const rank = Math.min(1, Math.sqrt(sharpest) / STRONG) + ((marks.length * GOLDEN_RATIO) % 1) / 2;
      marks.push({ x: markX + PROBE_PIXELS / 2, y: markY + PROBE_PIXELS / 2, rank });
    }
  }
  return marks.sort((a, b) => b.rank - a.rank).slice(0, MOST_MARKS);
}
