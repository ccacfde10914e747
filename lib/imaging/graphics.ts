import type { Skia, SkCanvas, SkImage, SkRuntimeEffect, SkSurface } from '@shopify/react-native-skia';

import type { Size } from './geometry';

export type SkiaApi = typeof Skia;

/** Offscreen drawing: on the GPU on phones and in the browser, on the CPU in Node. */
export interface Graphics {
  skia: SkiaApi;
  /** The compiled form of an SkSL source, compiled once. */
  effect(source: string): SkRuntimeEffect;
  /**
   * Draws on a clear canvas and returns the picture, which the caller disposes. It lives on the GPU: draw it
   * in another render at any time, but read or encode it before the next `await`, and never put it on screen.
   */
  render(size: Size, draw: (canvas: SkCanvas) => void): SkImage;
  /**
   * Disposes the image and returns its pixels in main memory, where any thread and any `<Canvas>` can draw
   * them. A GPU context belongs to one thread on phones, and to one canvas element in the browser.
   */
  toMemory(image: SkImage): SkImage;
}

type SurfaceMaker = (size: Size) => SkSurface | null;

/** The browser must bring its own `makeSurface`: there, Skia opens a WebGL context for each one. */
export function createGraphics(
  skia: SkiaApi,
  makeSurface: SurfaceMaker = ({ width, height }) => skia.Surface.MakeOffscreen(width, height),
): Graphics {
  const effects = new Map<string, SkRuntimeEffect>();

  return {
    skia,
    effect(source) {
      const effect = effects.get(source) ?? skia.RuntimeEffect.Make(source);
      if (!effect) throw new Error('Skia could not compile a shader');
      effects.set(source, effect);
      return effect;
    },
    render(size, draw) {
      const surface = makeSurface(size);
      if (!surface) throw new Error('Skia could not make a drawing surface');
      try {
        const canvas = surface.getCanvas();
        canvas.clear(new Float32Array(4));
        draw(canvas);
        const image = surface.makeImageSnapshot();
        surface.flush();
        return image;
      } finally {
        surface.dispose();
      }
    },
    toMemory(image) {
      try {
        const copy = image.makeNonTextureImage();
        if (!copy) throw new Error('Skia could not read an image');
        return copy;
      } finally {
        image.dispose();
      }
    },
  };
}
