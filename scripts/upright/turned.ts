import type { SkImage } from '@shopify/react-native-skia';

import { drawToImage, warpedLayer, type DrawScope } from '@/lib/imaging/drawing/layer';
import { sizeOf } from '@/lib/imaging/drawing/pixels';
import type { Rotation } from '@/lib/imaging/edits';

/** The image, turned clockwise. It lasts as long as the scope. */
export function turned(scope: DrawScope, image: SkImage, turn: Rotation): SkImage {
  const { width, height } = sizeOf(image);
  const rows = {
    0: [1, 0, 0, 0, 1, 0],
    90: [0, -1, height, 1, 0, 0],
    180: [-1, 0, width, 0, -1, height],
    270: [0, 1, 0, -1, 0, width],
  }[turn];
  const size = turn % 180 ? { width: height, height: width } : { width, height };
  return drawToImage(scope, warpedLayer(scope, image, size, [...rows, 0, 0, 1], 'nearest'));
}
