import { JsiSkImage } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkImage';
import { JsiSkSurface } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';
import type { CanvasKit, GrDirectContext } from 'canvaskit-wasm';

import { createGraphics, type Graphics, type SkiaApi } from '@/lib/imaging/drawing/graphics';

import { copyWithinHeap } from './copyWithinHeap';

interface SharedContext {
  skia: GrDirectContext | null;
  isLost(): boolean;
}

/** Every surface shares one WebGL context: a page may hold only a few, and images cannot cross between them. */
export function createGraphicsOnWebGl(skia: SkiaApi, canvasKit: CanvasKit): Graphics {
  let shared: SharedContext | undefined;

  function openContext(): SharedContext {
    const canvas = new OffscreenCanvas(1, 1);
    const handle = canvasKit.GetWebGLContext(canvas as unknown as HTMLCanvasElement);
    return {
      skia: canvasKit.MakeWebGLContext(handle),
      isLost: () => (canvas.getContext('webgl2') ?? canvas.getContext('webgl'))?.isContextLost() ?? true,
    };
  }

  return createGraphics(skia, {
    makeSurface({ width, height }) {
      shared ??= openContext();
      const surface = shared.skia && canvasKit.MakeRenderTarget(shared.skia, width, height);
      return surface && new JsiSkSurface(canvasKit, surface);
    },
    copyToMemory: (image) =>
      new JsiSkImage(canvasKit, copyWithinHeap(canvasKit, JsiSkImage.fromValue(image))),
    // Browsers take a context away at any moment. It is replaced only here, so that no work spans two.
    watch() {
      if (shared?.isLost()) shared = undefined;
      return () => !shared?.isLost();
    },
  });
}
