import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { drawToImage, imageLayer, inDrawScope, type DrawScope } from '@/lib/imaging/drawing/layer';
import { readPixels } from '@/lib/imaging/drawing/pixels';

import { drawStretch, type Stretch, type Strip } from './strip';

const SAMPLE = { width: 15, height: 15 };

function medianColor(scope: DrawScope, image: SkImage): Float32Array {
  const { rgba } = readPixels(drawToImage(scope, imageLayer(scope, image), SAMPLE));
  const colors = Array.from({ length: rgba.length / 4 }, (_, index) =>
    rgba.subarray(4 * index, 4 * index + 4),
  );
  colors.sort((a, b) => a[0] + a[1] + a[2] - b[0] - b[1] - b[2]);
  return Float32Array.from(colors[colors.length >> 1], (level) => level / 255);
}

/** A stretch of the strip, made up to `length` with the colour that it ends in. The caller disposes it. */
export function drawPiece(graphics: Graphics, strip: Strip, stretch: Stretch, length: number): SkImage {
  const { isTall, breadth } = strip;
  const size = isTall ? { width: breadth, height: length } : { width: length, height: breadth };
  return inDrawScope(graphics, (scope) => {
    const background = medianColor(scope, drawStretch(scope, strip, { ...stretch, start: stretch.end - 1 }));
    const picture = drawStretch(scope, strip, stretch);
    return graphics.toMemory(
      graphics.render(size, (canvas) => {
        canvas.clear(background);
        canvas.drawImage(picture, 0, 0);
      }),
    );
  });
}
