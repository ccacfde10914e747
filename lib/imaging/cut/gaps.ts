import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { drawToImage, imageLayer, inDrawScope, shaderLayer } from '@/lib/imaging/drawing/layer';
import { readPixels } from '@/lib/imaging/drawing/pixels';

import { drawStretch, type Stretch, type Strip } from './strip';

const PIXELS_TO_A_CELL = 64;
/** How much of a row's print still counts one row further on. */
const FADING = 0.5;
/** What is left of a line's print some 10 rows away. Gaps with more room than that are equally good. */
const CLEAR = 1e-3;

// Print is where neighbours differ, be it dark on light or light on dark. Squaring drowns grain and wallpaper,
// and the root keeps faint print within eight bits.
const PRINT_IN_CELL = `
uniform shader picture;
uniform float2 across;

half4 main(float2 cell) {
  float2 at = across * (floor(cell.x) * ${PIXELS_TO_A_CELL}.0 + 0.5) + across.yx * cell.y;
  float3 last = picture.eval(at).rgb;
  float sum = 0.0;
  for (int i = 1; i <= ${PIXELS_TO_A_CELL}; i++) {
    float3 next = picture.eval(at + across * float(i)).rgb;
    sum += dot(next - last, next - last);
    last = next;
  }
  return half4(half3(sqrt(sum / ${PIXELS_TO_A_CELL}.0)), 1.0);
}`;

/** How much print each row across the strip runs through. */
function printByRow(graphics: Graphics, strip: Strip, stretch: Stretch): number[] {
  const size = { width: Math.ceil(strip.breadth / PIXELS_TO_A_CELL), height: stretch.end - stretch.start };
  const { rgba } = inDrawScope(graphics, (scope) => {
    const picture = imageLayer(scope, drawStretch(scope, strip, stretch));
    const cells = shaderLayer(scope, PRINT_IN_CELL, [picture], strip.isTall ? [1, 0] : [0, 1]);
    return readPixels(drawToImage(scope, { ...cells, size }));
  });
  return Array.from({ length: size.height }, (_, row) => {
    let print = 0;
    for (let cell = row * size.width; cell < (row + 1) * size.width; cell++)
      print += (rgba[4 * cell] / 255) ** 2;
    return print;
  });
}

export const isBlank = (graphics: Graphics, strip: Strip, stretch: Stretch) =>
  printByRow(graphics, strip, stretch).every((print) => print === 0);

/** The place in a stretch that is clearest of print, and of those that are equally clear, the last. */
export function findGap(graphics: Graphics, strip: Strip, stretch: Stretch): number {
  const print = printByRow(graphics, strip, stretch);
  // Borders run through every row alike.
  const [least, most] = [Math.min(...print), Math.max(...print)];
  const fade = (rows: number[]) => {
    // A line may lie just outside the stretch.
    let near = most - least;
    return rows.map((inRow) => (near = near * FADING + inRow - least));
  };
  const fromBelow = fade([...print].reverse()).reverse();
  const nearby = fade(print).map((fromAbove, row) => Math.max(CLEAR, fromAbove + fromBelow[row]));
  return stretch.start + nearby.lastIndexOf(Math.min(...nearby));
}
