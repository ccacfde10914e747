import { JsiSkSurface } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';
import type { CanvasKit, GrDirectContext } from 'canvaskit-wasm';

import { createGraphics, type Graphics, type SkiaApi } from '@/lib/imaging/graphics';

interface SharedContext {
  canvas: OffscreenCanvas;
  skia: GrDirectContext | null;
}

/** Every surface shares one WebGL context: a page may hold only a few, and images cannot cross between them. */
export function createGraphicsOnWebGl(skia: SkiaApi, canvasKit: CanvasKit): Graphics {
  let shared: SharedContext | undefined;

  function openContext(): SharedContext {
    const canvas = new OffscreenCanvas(1, 1);
    const handle = canvasKit.GetWebGLContext(canvas as unknown as HTMLCanvasElement);
    return { canvas, skia: canvasKit.MakeWebGLContext(handle) };
  }

  return createGraphics(skia, ({ width, height }) => {
    // Browsers take the oldest context away when they run short, and a lost one draws nothing without a word.
    if (!shared || shared.canvas.getContext('webgl2')?.isContextLost()) shared = openContext();
    const surface = shared.skia && canvasKit.MakeRenderTarget(shared.skia, width, height);
    return surface && new JsiSkSurface(canvasKit, surface);
  });
}
