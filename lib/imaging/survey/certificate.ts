import type { Cells } from './maps';
import { colorBetween } from './sample';

/** How far apart the channels of cream or pastel stock are. More than this is a coloured lamp. */
const TINTED_STOCK = [0.08, 0.32];
/** In cells. A frame that only touches the side may be desk. */
const FRAME_DEPTHS = Array.from({ length: 14 }, (_, index) => 3 + index);
const COLOURED_INK = 0.25;
const LEAST_OF_A_SIDE = 0.6;

/** Tinted stock with a coloured frame along all four sides. The tint alone could be a lamp's. */
export function isCertificate({ width, height, sample: { rgba }, ground }: Cells): boolean {
  const [red, green, blue] = colorBetween(ground, 0.5, 0.9).map((level) => 255 * level + 1);
  const tint = 1 - Math.min(red, green, blue) / Math.max(red, green, blue);
  if (tint < TINTED_STOCK[0] || tint > TINTED_STOCK[1]) return false;
  function isColoured(cell: number): boolean {
    const r = rgba[4 * cell] / red;
    const g = rgba[4 * cell + 1] / green;
    const b = rgba[4 * cell + 2] / blue;
    return Math.max(r, g, b) - Math.min(r, g, b) > COLOURED_INK;
  }
  const sides = [
    { first: 0, along: 1, length: width, inward: width },
    { first: width * (height - 1), along: 1, length: width, inward: -width },
    { first: 0, along: width, length: height, inward: 1 },
    { first: width - 1, along: width, length: height, inward: -1 },
  ];
  return sides.every(({ first, along, length, inward }) =>
    FRAME_DEPTHS.some((depth) => {
      let framed = 0;
      for (let at = 0, cell = first + depth * inward; at < length; at++, cell += along) {
        if (isColoured(cell) || isColoured(cell + inward)) framed++;
      }
      return framed > LEAST_OF_A_SIDE * length;
    }),
  );
}
