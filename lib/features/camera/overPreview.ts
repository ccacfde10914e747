import type { Rotation } from '@/lib/imaging/edits';
import { mapQuad, type Point, type Quad } from '@/lib/imaging/geometry';

const ROTATED: Record<Rotation, (point: Point) => Point> = {
  0: (point) => point,
  90: ({ x, y }) => ({ x: 1 - y, y: x }),
  180: ({ x, y }) => ({ x: 1 - x, y: 1 - y }),
  270: ({ x, y }) => ({ x: y, y: 1 - x }),
};

/** From fractions of a frame to fractions of the preview. */
export const overPreview = (corners: Quad, rotation: Rotation): Quad => mapQuad(corners, ROTATED[rotation]);
