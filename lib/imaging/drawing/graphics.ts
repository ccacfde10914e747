import type {
  Skia,
  SkCanvas,
  SkImage,
  SkRuntimeEffect,
  SkSurface,
  SurfaceOptions,
} from '@shopify/react-native-skia';

import { TransientError } from '@/lib/errors';
import { say } from '@/lib/i18n';
import type { Size } from '@/lib/imaging/geometry';

import { disposeIfImage } from './disposal';

export type SkiaApi = typeof Skia;

/** The largest texture that every phone's GPU takes, and so the longest edge of any picture here. */
export const MAX_TEXTURE_EDGE = 4096;

/** The GPU dropped a piece of work. */
export class DrawingLost extends TransientError {
  constructor() {
    super(say('drawing.lost'));
  }
}

/** How one platform's surfaces differ from Node's, which are on the CPU and never fail. */
export interface Backend {
  makeSurface(size: Size, options?: SurfaceOptions): SkSurface | null;
  copyToMemory(image: SkImage): SkImage | null;
  /** Whether a picture with a colour profile is converted to sRGB as it is drawn. */
  managesColor: boolean;
  /** Whether opening a file reads only its header. CanvasKit decodes all of it at once. */
  decodesLazily: boolean;
  /** Called before a piece of work. What it returns says, after the work, whether the GPU did all of it. */
  watch(): () => boolean;
  /** Waits until the app may draw. `work` runs again if that right was lost meanwhile, after `discard`. */
  whileAllowed<Result>(
    work: () => Result | Promise<Result>,
    discard?: (spoilt: Result) => void,
  ): Promise<Result>;
}

/** Offscreen drawing: on the GPU on phones and in the browser, on the CPU in Node. */
export interface Graphics extends Pick<Backend, 'managesColor' | 'decodesLazily' | 'whileAllowed'> {
  skia: SkiaApi;
  /** The compiled form of an SkSL source, compiled once. */
  effect(source: string): SkRuntimeEffect;
  /**
   * Runs work that draws and reads the pixels back. A GPU that fails gives black pixels and no error, so the
   * work is checked when it ends, and done once more on a new context before it throws `DrawingLost`.
   */
  checked<Result>(work: () => Result): Result;
  /**
   * Draws on a clear canvas and returns the picture, which the caller disposes. It lives on the GPU: use it
   * only within the same `checked` work, and never put it on screen.
   */
  render(size: Size, draw: (canvas: SkCanvas) => void, options?: SurfaceOptions): SkImage;
  /**
   * Disposes the image and returns its pixels in main memory, where any thread and any `<Canvas>` can draw
   * them. A GPU context belongs to one thread on phones, and to one canvas element in the browser.
   */
  toMemory(image: SkImage): SkImage;
}

const DRAWING_ATTEMPTS = 2;

export function createGraphics(skia: SkiaApi, differences: Partial<Backend> = {}): Graphics {
  const { makeSurface, copyToMemory, managesColor, decodesLazily, watch, whileAllowed }: Backend = {
    makeSurface: ({ width, height }, options) => skia.Surface.MakeOffscreen(width, height, options),
    copyToMemory: (image) => image.makeNonTextureImage(),
    managesColor: true,
    decodesLazily: false,
    watch: () => () => true,
    whileAllowed: async (work) => work(),
    ...differences,
  };
  const effects = new Map<string, SkRuntimeEffect>();
  let isWatching = false;

  function drawUntilWhole<Result>(work: () => Result): Result {
    for (let attempt = 0; attempt < DRAWING_ATTEMPTS; attempt++) {
      const wasDone = watch();
      let result: Result;
      try {
        result = work();
      } catch (error) {
        if (wasDone()) throw error;
        continue;
      }
      if (wasDone()) return result;
      disposeIfImage(result);
    }
    throw new DrawingLost();
  }

  return {
    skia,
    managesColor,
    decodesLazily,
    whileAllowed,
    effect(source) {
      const effect = effects.get(source) ?? skia.RuntimeEffect.Make(source);
      if (!effect) throw new Error('Skia could not compile a shader');
      effects.set(source, effect);
      return effect;
    },
    checked(work) {
      // Work within work may hold pictures of the outer context, so only the outermost can start again.
      if (isWatching) return work();
      isWatching = true;
      try {
        return drawUntilWhole(work);
      } finally {
        isWatching = false;
      }
    },
    render: (size, draw, options) => drawOn(makeSurface(size, options), draw),
    toMemory(image) {
      try {
        const copy = copyToMemory(image);
        if (!copy) throw new Error('Skia could not read an image');
        return copy;
      } finally {
        image.dispose();
      }
    },
  };
}

/** The picture that `draw` makes on the surface, which is disposed. */
export function drawOn(surface: SkSurface | null, draw: (canvas: SkCanvas) => void): SkImage {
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
}
