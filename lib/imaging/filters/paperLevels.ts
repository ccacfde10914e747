import type { SkImage } from '@shopify/react-native-skia';

import {
  blendedLayer,
  drawToImage,
  imageLayer,
  pixelsLayer,
  shaderLayer,
  type DrawScope,
  type Layer,
} from '@/lib/imaging/drawing/layer';
import { SKSL_LUMA } from '@/lib/imaging/luma';
import type { Survey } from '@/lib/imaging/survey/survey';

/** A picture's shadows hold detail, so its black point stays below the ink's. */
const BLACKEST_IN_PICTURES = 0.15;

/** `blackOf` is an SkSL expression in the darkest `ink` nearby, the `mean` nearby and the whole page's `pageInk`. */
const blackPoints = (blackOf: string) => `${SKSL_LUMA}
uniform shader blocks;
uniform shader white;
uniform shader inks;
uniform half pageInk;
uniform half lampCast;

half4 main(float2 at) {
  half4 paper = white.eval(at);
  half2 nearby = inks.eval(at).rg;
  half ink = nearby.r;
  half mean = nearby.g;
  half3 tint = (paper.rgb + 0.004) / (luma(paper) + 0.004) - 1;
  half black = mix(${blackOf}, min(pageInk, ${BLACKEST_IN_PICTURES}), saturate(3 * blocks.eval(at).a));
  return half4(1 - clamp(black + lampCast * tint, 0, 0.85), 1);
}`;

export const greyed = (scope: DrawScope, layer: Layer, greying: number) =>
  greying ? blendedLayer(scope, layer, 'Color', [0, 0, 0, greying]) : layer;

interface PaperLevels {
  /** A map of the colour that turns white. */
  white: Layer;
  /** A map of how far below that, as a share of it, a colour turns black. */
  depth: SkImage;
}

export function paperLevels(
  scope: DrawScope,
  { greying, black, cast, maps }: Survey,
  blackOf: string,
): PaperLevels {
  const blocks = pixelsLayer(scope, maps.blocks);
  const white = greyed(scope, pixelsLayer(scope, maps.white), greying);
  const inputs = [
    blocks,
    imageLayer(scope, drawToImage(scope, white, blocks.size)),
    pixelsLayer(scope, maps.ink, blocks.size),
  ];
  return {
    white,
    depth: drawToImage(scope, shaderLayer(scope, blackPoints(blackOf), inputs, [black, cast])),
  };
}
