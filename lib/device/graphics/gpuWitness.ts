import type { SkCanvas } from '@shopify/react-native-skia';

import { disposing } from '@/lib/imaging/drawing/disposal';
import { drawOn, type SkiaApi } from '@/lib/imaging/drawing/graphics';
import { readPixels } from '@/lib/imaging/drawing/pixels';

let lastLevel = 0;

/**
 * A phone's Skia does not report work that the GPU refused. So one pixel is drawn before the work and copied
 * after it, and its colour comes back only if the GPU was running at both ends.
 */
export function watchGpu(skia: SkiaApi): () => boolean {
  const drawPixel = (draw: (canvas: SkCanvas) => void) => drawOn(skia.Surface.MakeOffscreen(1, 1), draw);
  // A new level each time, as a texture that was never drawn on may hold an earlier one's.
  const level = (lastLevel = (lastLevel % 255) + 1);
  const witness = drawPixel((canvas) => canvas.clear(Float32Array.of(level / 255, 0, 1, 1)));
  return () =>
    disposing((disposeLater) => {
      disposeLater(witness);
      try {
        const { rgba } = readPixels(disposeLater(drawPixel((canvas) => canvas.drawImage(witness, 0, 0))));
        return rgba.join() === [level, 0, 255, 255].join();
      } catch {
        return false;
      }
    });
}
