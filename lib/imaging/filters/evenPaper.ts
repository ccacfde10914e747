import type { SkImage } from '@shopify/react-native-skia';

import {
  blendedLayer,
  drawToImage,
  imageLayer,
  nearestLayer,
  negativeOf,
  type DrawScope,
  type Layer,
} from '@/lib/imaging/drawing/layer';
import { shrinkToEdge } from '@/lib/imaging/geometry';
import type { Survey } from '@/lib/imaging/survey/survey';

import { greyed, paperLevels } from './paperLevels';

/** The maps are smoothed up to these sizes, where their steps no longer show, and not for each pixel of the page. */
const WHITE_EDGE = 960;
const DEPTH_EDGE = 480;
/** A dodge leaves a channel of 0 as it is, so a black desk would not turn white. */
const ABOVE_BLACK = [0.002, 0.002, 0.002, 1];

/** The page between its white and black points. A dodge divides by the first, and a burn takes off the second. */
export function evenPaper(scope: DrawScope, page: Layer, survey: Survey, blackOf: string): Layer {
  function overPage(map: SkImage, edge: number): Layer {
    const smoothed = drawToImage(scope, imageLayer(scope, map), shrinkToEdge(page.size, edge));
    return nearestLayer(scope, smoothed, page.size);
  }
  const { white, depth } = paperLevels(scope, survey, blackOf);
  const dodge = overPage(drawToImage(scope, negativeOf(scope, white)), WHITE_EDGE);
  const burn = overPage(depth, DEPTH_EDGE);
  const written = greyed(scope, survey.board ? negativeOf(scope, page) : page, survey.greying);
  const lifted = blendedLayer(scope, written, 'Plus', ABOVE_BLACK);
  return blendedLayer(scope, blendedLayer(scope, lifted, 'ColorDodge', dodge), 'ColorBurn', burn);
}
