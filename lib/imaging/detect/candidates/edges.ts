import type { Maps } from '@/lib/imaging/detect/maps';

/** Directions are counted in steps of 2°, over half a turn. */
export const ANGLES = 90;
export const COS = Float64Array.from({ length: ANGLES }, (_, angle) => Math.cos((angle * Math.PI) / ANGLES));
export const SIN = Float64Array.from({ length: ANGLES }, (_, angle) => Math.sin((angle * Math.PI) / ANGLES));

/** Thinned edge pixels, sorted by the angle of their normal. Positions are from the centre of the map. */
export interface Edges {
  count: number;
  x: Float32Array;
  y: Float32Array;
  /** 0 to 1. It saturates, so that a faint page edge counts nearly as much as a black one. */
  weight: Float32Array;
  angle: Uint8Array;
  /** 0 to 1: how well the edge keeps its direction for a few pixels each way. */
  straightness: Float32Array;
  /** The index of the pixel in the maps. */
  pixel: Int32Array;
  /** Edges of angle `a` are those from `firstOf[a]` up to `firstOf[a + 1]`. */
  firstOf: Int32Array;
}

/** The pixels of length that each edge stands for. */
export const EDGE_LENGTH = 2;

/** A step of about three grey levels. */
const FAINTEST = 19;
/** An edge that is less straight than this is noise or a letter. */
const LEAST_STRAIGHTNESS = 0.25;
const HALF_WEIGHT = 24;
const ANGLE_OF = Uint8Array.from({ length: 256 }, (_, byte) => Math.round((byte * ANGLES) / 255) % ANGLES);
/** How well two directions agree, by the difference of their bytes: 1 if they are the same, and 0 from 25° apart. */
const AGREEMENT = Float32Array.from({ length: 256 }, (_, apart) =>
  Math.max(0, 1 - (Math.min(apart, 256 - apart) / 36) ** 2),
);

/**
 * Canny's thinning: keeps the pixels that are stronger than both neighbours across the edge.
 * Neighbours along it say much the same, so only those in every other row, or column, are kept.
 */
export function findEdges({ width, height, gradient }: Maps): Edges {
  const across = Int32Array.from(
    COS,
    (cos, angle) => 4 * (Math.round(1.3 * cos) + width * Math.round(1.3 * SIN[angle])),
  );
  const [nearAlong, farAlong] = [2, 4].map((reach) =>
    Int32Array.from(
      COS,
      (cos, angle) => 4 * (width * Math.round(reach * cos) - Math.round(reach * SIN[angle])),
    ),
  );
  const agreements = new Float32Array(width * height);
  const crests = new Int32Array(width * height);
  const firstOf = new Int32Array(ANGLES + 1);
  let count = 0;
  for (let row = 1; row < height - 1; row++) {
    const stride = 1 + (row & 1);
    for (let column = stride; column < width - 1; column += stride) {
      const at = 4 * (row * width + column);
      const strength = gradient[at];
      if (strength < FAINTEST) continue;
      const angle = ANGLE_OF[gradient[at + 1]];
      if ((angle > ANGLES / 4 && angle < (3 * ANGLES) / 4 ? column : row) & 1) continue;
      const step = across[angle];
      if (strength <= gradient[at - step] || strength < gradient[at + step]) continue;
      const direction = gradient[at + 1];
      const near = nearAlong[angle];
      const far = farAlong[angle];
      // Past the map's first or last byte, the difference comes to 0 and counts as agreement.
      const agreement =
        AGREEMENT[(gradient[at + 1 + near] - direction) & 255] +
        AGREEMENT[(gradient[at + 1 - near] - direction) & 255] +
        AGREEMENT[(gradient[at + 1 + far] - direction) & 255] +
        AGREEMENT[(gradient[at + 1 - far] - direction) & 255];
      if (agreement < 4 * LEAST_STRAIGHTNESS) continue;
      agreements[count] = agreement / 4;
      crests[count++] = at;
      firstOf[angle + 1]++;
    }
  }
  for (let angle = 0; angle < ANGLES; angle++) firstOf[angle + 1] += firstOf[angle];

  const [x, y, weight, straightness] = [0, 1, 2, 3].map(() => new Float32Array(count));
  const edges = {
    count,
    x,
    y,
    weight,
    straightness,
    angle: new Uint8Array(count),
    pixel: new Int32Array(count),
    firstOf,
  };
  const nextOf = firstOf.slice();
  for (let crest = 0; crest < count; crest++) {
    const at = crests[crest];
    const angle = ANGLE_OF[gradient[at + 1]];
    const strength = gradient[at];
    const before = gradient[at - across[angle]];
    const after = gradient[at + across[angle]];
    const shift = (after - before) / (2 * (2 * strength - before - after));
    const edge = nextOf[angle]++;
    const pixel = at >> 2;
    const column = pixel % width;
    x[edge] = column + (1 - width) / 2 + shift * COS[angle];
    y[edge] = (pixel - column) / width + (1 - height) / 2 + shift * SIN[angle];
    weight[edge] = (strength * strength) / (strength * strength + HALF_WEIGHT * HALF_WEIGHT);
    straightness[edge] = agreements[crest];
    edges.angle[edge] = angle;
    edges.pixel[edge] = pixel;
  }
  return edges;
}
