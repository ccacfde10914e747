import {
  drawToImage,
  pixelsLayer,
  shaderLayer,
  type DrawScope,
  type Layer,
} from '@/lib/imaging/drawing/layer';
import { readPixels, type Pixels } from '@/lib/imaging/drawing/pixels';

import { findDesk } from './desk';
import { hiddenPaper } from './hiddenPaper';
import type { InkLevels } from './ink';
import type { Cells } from './maps';

/** What is this much fainter than the writing beside it is the camera's halo, or print on the back. */
const GHOST_SHARE = 0.04;

// Bare paper turns white from below its grain, with a level or two to spare in deep shadow. Under a block
// nothing is clipped, or pale shading would go.
const WHITE_POINTS = `
uniform shader ground;
uniform shader hiddenPaper;
uniform shader inks;
uniform half white;

half most(half3 levels) { return max(levels.r, max(levels.g, levels.b)); }

noinline half3 nearBlock(half3 bare, half3 own, half4 hidden) {
  half3 paper = hidden.rgb / hidden.a;
  half block = hidden.a * smoothstep(0.03, 0.06, most(paper - own) / (most(paper) + 0.05));
  half desk = step(0.9, hidden.a) * step(most(paper), 0.5 * most(own));
  return mix(bare, paper * 0.99, block) * (1 - desk);
}

half4 main(float2 at) {
  half3 own = ground.eval(at).rgb;
  half4 hidden = hiddenPaper.eval(at);
  half ghosts = ${GHOST_SHARE} * (1 - inks.eval(at).r);
  half3 point = own * (white - ghosts) - 0.006;
  if (hidden.a > 0.004) point = nearBlock(point, own, hidden);
  return point.rgb1;
}`;

/** The colour that turns white at each place. */
export function whitePointsOf(
  scope: DrawScope,
  ground: Layer,
  cells: Cells,
  bare: Uint8Array,
  { white, local }: InkLevels,
): Pixels {
  const hidden = pixelsLayer(scope, hiddenPaper(cells.ground, bare, findDesk(cells, bare)), ground.size);
  return readPixels(
    drawToImage(
      scope,
      shaderLayer(scope, WHITE_POINTS, [ground, hidden, pixelsLayer(scope, local, ground.size)], [white]),
    ),
  );
}
