import type { SkImage, SkShader } from '@shopify/react-native-skia';

import { scaled, type Size } from '@/lib/imaging/geometry';

import { disposing, type DisposeLater } from './disposal';
import type { Graphics } from './graphics';
import { imageFromPixels, sizeOf, type Pixels } from './pixels';
import { BlendMode, FilterMode, MipmapMode, TileMode } from './skiaEnums';

/** Up to this much shrinking, bilinear sampling still reads every pixel, and a GPU would use no mipmap. */
const MOST_SHRINKING_WITHOUT_MIPMAPS = Math.SQRT2;

/**
 * A picture that is described but not yet drawn. Warp, filter and sliders stack up as one layer and cost one
 * pass over the pixels, and a small sample of a layer costs only the pixels of the sample.
 */
export interface Layer {
  size: Size;
  shader: SkShader;
  /** 4×5 colour matrices, applied in order after the shader. */
  colorMatrices?: number[][];
  /** A GPU cannot choose a mipmap within a branch, so such a layer must not be sampled there. */
  hasMipmaps?: boolean;
}

/** What one piece of drawing work needs: Skia, and somewhere to leave what it allocates. */
export interface DrawScope {
  graphics: Graphics;
  disposeLater: DisposeLater;
}

export function inDrawScope<Result>(graphics: Graphics, work: (scope: DrawScope) => Result): Result {
  return graphics.checked(() => disposing((disposeLater) => work({ graphics, disposeLater })));
}

const SAMPLINGS = {
  nearest: [FilterMode.Nearest, MipmapMode.None],
  bilinear: [FilterMode.Linear, MipmapMode.None],
  mipmaps: [FilterMode.Linear, MipmapMode.Linear],
} as const;
export type Sampling = keyof typeof SAMPLINGS;

/** For a picture of which no part shrinks more than `shrinking` times. */
export const samplingFor = (shrinking: number): Sampling =>
  shrinking > MOST_SHRINKING_WITHOUT_MIPMAPS ? 'mipmaps' : 'bilinear';

/** The image through a 3×3 matrix. */
export function warpedLayer(
  { graphics, disposeLater }: DrawScope,
  image: SkImage,
  size: Size,
  matrix: number[],
  sampling: Sampling = 'bilinear',
  beyond: keyof typeof TileMode = 'Clamp',
): Layer {
  const [filter, mipmaps] = SAMPLINGS[sampling];
  const placement = disposeLater(graphics.skia.Matrix(matrix));
  return {
    size,
    hasMipmaps: sampling === 'mipmaps',
    shader: disposeLater(
      image.makeShaderOptions(TileMode[beyond], TileMode[beyond], filter, mipmaps, placement),
    ),
  };
}

/** The image, stretched to `size`. */
export function imageLayer(
  scope: DrawScope,
  image: SkImage,
  size = sizeOf(image),
  sampling?: Sampling,
): Layer {
  const [across, down] = [size.width / image.width(), size.height / image.height()];
  const matrix = [across, 0, 0, 0, down, 0, 0, 0, 1];
  return warpedLayer(scope, image, size, matrix, sampling ?? samplingFor(1 / Math.min(across, down)));
}

/** The same with no pixels mixed, which is cheaper on the CPU. */
export const nearestLayer = (scope: DrawScope, image: SkImage, size?: Size) =>
  imageLayer(scope, image, size, 'nearest');

/** The mean of each four pixels, which one bilinear sample gives. */
export const halvedLayer = (scope: DrawScope, image: SkImage) =>
  warpedLayer(scope, image, scaled(sizeOf(image), 0.5), [0.5, 0, 0, 0, 0.5, 0, 0, 0, 1]);

/** The image, moved by whole pixels. */
export const shiftedLayer = (scope: DrawScope, image: SkImage, x: number, y: number) =>
  warpedLayer(scope, image, sizeOf(image), [1, 0, x, 0, 1, y, 0, 0, 1], 'nearest');

/** The pixels, stretched to `size`. */
export const pixelsLayer = (scope: DrawScope, pixels: Pixels, size?: Size) =>
  imageLayer(scope, scope.disposeLater(imageFromPixels(scope.graphics, pixels)), size);

/** An SkSL shader over layers of one size. Their colour matrices are not applied. */
export function shaderLayer(
  scope: DrawScope,
  source: string,
  inputs: Layer[],
  uniforms: number[] = [],
): Layer {
  const children = inputs.map(({ shader }) => shader);
  const shader = scope.graphics.effect(source).makeShaderWithChildren(uniforms, children);
  return { size: inputs[0].size, shader: scope.disposeLater(shader) };
}

/** `top`, a layer or a colour, blended onto `base`. On the CPU this costs about half of the same sum in SkSL. */
export function blendedLayer(
  { graphics: { skia }, disposeLater }: DrawScope,
  base: Layer,
  mode: keyof typeof BlendMode,
  top: Layer | number[],
): Layer {
  const source = Array.isArray(top)
    ? disposeLater(skia.Shader.MakeColor(Float32Array.from(top)))
    : top.shader;
  return {
    size: base.size,
    shader: disposeLater(skia.Shader.MakeBlend(BlendMode[mode], base.shader, source)),
  };
}

export const negativeOf = (scope: DrawScope, layer: Layer) =>
  blendedLayer(scope, layer, 'Difference', [1, 1, 1, 1]);

/** The caller disposes the result. At a smaller `size` it is a sparse sample, not an average. */
export function drawLayer(graphics: Graphics, layer: Layer, size = layer.size): SkImage {
  const { skia } = graphics;
  return disposing((disposeLater) => {
    const paint = disposeLater(skia.Paint());
    paint.setBlendMode(BlendMode.Src);
    paint.setShader(layer.shader);
    const filters = layer.colorMatrices?.map((matrix) => disposeLater(skia.ColorFilter.MakeMatrix(matrix)));
    if (filters?.length) {
      paint.setColorFilter(
        filters.reduce((first, then) => disposeLater(skia.ColorFilter.MakeCompose(then, first))),
      );
    }
    return graphics.render(size, (canvas) => {
      canvas.scale(size.width / layer.size.width, size.height / layer.size.height);
      canvas.drawPaint(paint);
    });
  });
}

/** The layer drawn into an image that lasts as long as the scope. */
export function drawToImage({ graphics, disposeLater }: DrawScope, layer: Layer, size = layer.size): SkImage {
  return disposeLater(drawLayer(graphics, layer, size));
}
