import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import { JsiSkImage } from '@shopify/react-native-skia/lib/commonjs/skia/web/JsiSkImage';
import startCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';

import { copyWithinHeap } from '@/lib/device/graphics/copyWithinHeap';
import { createGraphics, type Graphics } from '@/lib/imaging/drawing/graphics';

/** The app's Skia on a CPU surface, for scripts and tests. */
export async function loadGraphics(): Promise<Graphics> {
  const canvasKit = await startCanvasKit();
  // A few of the wrapper's methods read the global instead of the instance they were given.
  Object.assign(globalThis, { CanvasKit: canvasKit });
  return createGraphics(JsiSkApi(canvasKit), {
    copyToMemory: (image) =>
      new JsiSkImage(canvasKit, copyWithinHeap(canvasKit, JsiSkImage.fromValue(image))),
  });
}
