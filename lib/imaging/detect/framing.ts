import { FULL_FRAME, isConvex, mapQuad, quadArea, type Point, type Quad } from '@/lib/imaging/geometry';

import { clipTo, polygonArea } from './overlap';

/** Losing a piece of the page is this many times worse than taking in as much of the desk. */
const COST_OF_CUTTING = 2;

export function clampToFrame({ x, y }: Point): Point {
  return { x: Math.min(1, Math.max(0, x)), y: Math.min(1, Math.max(0, y)) };
}

/** Moves each corner that lies outside the photo to the place inside that keeps the most of the page. */
function pullInside(outline: Quad): Quad {
  const visible = clipTo(FULL_FRAME, outline);
  const cost = (quad: Quad) => quadArea(quad) - (1 + COST_OF_CUTTING) * polygonArea(clipTo(quad, visible));
  let best = mapQuad(outline, clampToFrame);
  outline.forEach((corner, index) => {
    if (corner.x === best[index].x && corner.y === best[index].y) return;
    for (const place of [...visible, ...FULL_FRAME]) {
      const moved = mapQuad(best, (kept, at) => (at === index ? clampToFrame(place) : kept));
      if (isConvex(moved) && cost(moved) < cost(best)) best = moved;
    }
  });
  return best;
}

/** The outline as a crop: inside the photo and starting at the top left. Null if no convex shape is left. */
export function toCrop(outline: Quad): Quad | null {
  const inside = pullInside(outline);
  const rightwards = inside.map((corner, index) => {
    const [next, opposite, last] = [1, 2, 3].map((ahead) => inside[(index + ahead) % 4]);
    return next.x - corner.x + opposite.x - last.x + last.y - corner.y + opposite.y - next.y;
  });
  const first = rightwards.indexOf(Math.max(...rightwards));
  return isConvex(inside) ? mapQuad(inside, (_, index) => inside[(first + index) % 4]) : null;
}
