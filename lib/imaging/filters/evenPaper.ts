import type { SkImage } from '@shopify/react-native-skia';

import {
  blendedLayer,
  drawToImage,
  imageLayer,
  nearestLayer,
  negativeOf,
  pixelsLayer,
  shaderLayer,
  type DrawScope,
  type Layer,
} from '@/lib/imaging/drawing/layer';
import { shrinkToEdge } from '@/lib/imaging/geometry';
import { SKSL_LUMA } from '@/lib/imaging/luma';
import type { Survey } from '@/lib/imaging/survey/survey';

/** A picture's shadows hold detail, so its black point stays below the ink's. */
const BLACKEST_IN_PICTURES = 0.15;
/** The maps are smoothed up to these sizes, where their steps no longer show, and not for each pixel of the page. */
const WHITE_EDGE = 960;
const BLACK_EDGE = 480;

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

/** The page between its white and black points. A dodge divides by the first, and a burn takes off the second. */
export function evenPaper(scope: DrawScope, page: Layer, survey: Survey, blackOf: string): Layer {
  const { board, greying, black, cast, maps } = survey;
  const greyed = (layer: Layer) =>
    greying ? blendedLayer(scope, layer, 'Color', [0, 0, 0, greying]) : layer;
  function overPage(map: SkImage, edge: number): Layer {
    const smoothed = drawToImage(scope, imageLayer(scope, map), shrinkToEdge(page.size, edge));
    return nearestLayer(scope, smoothed, page.size);
  }
  const blocks = pixelsLayer(scope, maps.blocks);
  const white = greyed(pixelsLayer(scope, maps.white));
  const inputs = [
    blocks,
    imageLayer(scope, drawToImage(scope, white, blocks.size)),
    pixelsLayer(scope, maps.ink, blocks.size),
  ];
  const blacks = drawToImage(scope, shaderLayer(scope, blackPoints(blackOf), inputs, [black, cast]));
  const dodge = overPage(drawToImage(scope, negativeOf(scope, white)), WHITE_EDGE);
  const burn = overPage(blacks, BLACK_EDGE);
  const written = greyed(board ? negativeOf(scope, page) : page);
  return blendedLayer(scope, blendedLayer(scope, written, 'ColorDodge', dodge), 'ColorBurn', burn);
}
