import { FULL_FRAME, crossProduct, type Point, type Quad } from '@/lib/imaging/geometry';

/** Positive for a clockwise polygon. */
export function polygonArea(polygon: readonly Point[]): number {
  let doubled = 0;
  for (let at = 2; at < polygon.length; at++)
    doubled += crossProduct(polygon[0], polygon[at - 1], polygon[at]);
  return doubled / 2;
}

/** The part of a convex polygon that lies inside a quadrilateral. */
export function clipTo(window: Quad, polygon: readonly Point[]): readonly Point[] {
  for (let side = 0; side < 4 && polygon.length > 0; side++) {
    const kept: Point[] = [];
    let last = polygon[polygon.length - 1];
    let lastDepth = crossProduct(window[side], window[(side + 1) % 4], last);
    for (let at = 0; at < polygon.length; at++) {
      const point = polygon[at];
      const depth = crossProduct(window[side], window[(side + 1) % 4], point);
      if (depth < 0 !== lastDepth < 0) {
        const part = lastDepth / (lastDepth - depth);
        kept.push({ x: last.x + part * (point.x - last.x), y: last.y + part * (point.y - last.y) });
      }
      if (depth >= 0) kept.push(point);
      last = point;
      lastDepth = depth;
    }
    polygon = kept;
  }
  return polygon;
}

/** Intersection over union of the parts of two outlines that lie inside the photo. */
export function overlap(a: Quad, b: Quad): number {
  const visible = clipTo(FULL_FRAME, a);
  const shared = polygonArea(clipTo(b, visible));
  return shared > 0 ? shared / (polygonArea(visible) + polygonArea(clipTo(FULL_FRAME, b)) - shared) : 0;
}
