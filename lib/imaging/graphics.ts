import type { Skia, SkCanvas, SkImage, SkRuntimeEffect, SkSurface } from '@shopify/react-native-skia';

import type { Size } from './geometry';

export type SkiaApi = typeof Skia;

/** Offscreen drawing on one reused surface: in the browser each surface is a WebGL context that is never freed. */
export interface Graphics {
  skia: SkiaApi;
  /** The compiled form of an SkSL source, compiled once. */
  effect(source: string): SkRuntimeEffect;
  /** Draws on a cleared canvas and returns the picture, which the caller disposes. Calls cannot nest. */
  render(size: Size, draw: (canvas: SkCanvas) => void): SkImage;
}

export function createGraphics(skia: SkiaApi): Graphics {
  const effects = new Map<string, SkRuntimeEffect>();
  let surface: SkSurface | null = null;

  function surfaceFor({ width, height }: Size): SkSurface {
    if (surface && surface.width() >= width && surface.height() >= height) return surface;
    const edge = Math.max(width, height) > 1024 ? 4096 : 1024;
    surface?.dispose();
    surface = skia.Surface.MakeOffscreen(edge, edge);
    if (!surface) throw new Error('Skia could not make a drawing surface');
    return surface;
  }

  return {
    skia,
    effect(source) {
      const effect = effects.get(source) ?? skia.RuntimeEffect.Make(source);
      if (!effect) throw new Error('Skia could not compile a shader');
      effects.set(source, effect);
      return effect;
    },
    render(size, draw) {
      const target = surfaceFor(size);
      const bounds = skia.XYWHRect(0, 0, size.width, size.height);
      const canvas = target.getCanvas();
      const depth = canvas.save();
      try {
        canvas.clipRect(bounds, 1, false);
        canvas.clear(skia.Color('transparent'));
        draw(canvas);
      } finally {
        canvas.restoreToCount(depth);
      }
      target.flush();
      return target.makeImageSnapshot(bounds);
    },
  };
}
