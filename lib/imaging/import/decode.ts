import type { SkCanvas, SkImage, SurfaceOptions } from '@shopify/react-native-skia';

import { disposing } from '@/lib/imaging/drawing/disposal';
import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { drawLayer, imageLayer, inDrawScope, shaderLayer, type DrawScope } from '@/lib/imaging/drawing/layer';
import { shrunkLayer } from '@/lib/imaging/drawing/shrink';
import { AlphaType, ColorType } from '@/lib/imaging/drawing/skiaEnums';

import { isSrgbJpeg, P3_TO_SRGB } from './colorSpace';

/** On phones only the header is read here, and Skia decodes the pixels again for every draw that misses its cache. */
export function openEncoded({ skia }: Graphics, bytes: Uint8Array): SkImage {
  // On phones Skia reads the whole underlying buffer, whatever the view.
  const whole = bytes.byteLength === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes);
  const image = disposing((disposeLater) =>
    skia.Image.MakeImageFromEncoded(disposeLater(skia.Data.fromBytes(whole))),
  );
  if (!image) throw new Error('Skia could not decode an image');
  return image;
}

export function drawOnWhite(
  scope: DrawScope,
  image: SkImage,
  maxEdge: number,
  options?: SurfaceOptions,
): SkImage {
  const { graphics, disposeLater } = scope;
  const { size, shader } = shrunkLayer(scope, image, maxEdge);
  const paint = disposeLater(graphics.skia.Paint());
  paint.setShader(shader);
  const draw = (canvas: SkCanvas) => {
    canvas.clear(graphics.skia.Color('white'));
    canvas.drawPaint(paint);
  };
  return graphics.render(size, draw, options);
}

export const fromP3 = (scope: DrawScope, image: SkImage): SkImage =>
  drawLayer(scope.graphics, shaderLayer(scope, P3_TO_SRGB, [imageLayer(scope, image)]));

/** Display P3 is the one surface on which a phone's Skia obeys a picture's profile, whatever that is. */
function drawThroughP3(scope: DrawScope, image: SkImage, maxEdge: number): SkImage {
  const inP3 = scope.disposeLater(drawOnWhite(scope, image, maxEdge, { colorSpace: 'display-p3' }));
  return fromP3(scope, inP3);
}

/** Upright, opaque pixels in main memory, with a long edge of at most `maxEdge`. The caller disposes them. */
export function decodeImage(graphics: Graphics, bytes: Uint8Array, maxEdge = Infinity): SkImage {
  const encoded = openEncoded(graphics, bytes);
  const { width, height, alphaType, colorType } = encoded.getImageInfo();
  const isPlain =
    alphaType === AlphaType.Opaque &&
    (colorType === ColorType.RGBA_8888 || colorType === ColorType.BGRA_8888);
  const needsConverting = !graphics.managesColor && !isSrgbJpeg(bytes);
  if (isPlain && !needsConverting && Math.max(width, height) <= maxEdge)
    return graphics.decodesLazily ? graphics.toMemory(encoded) : encoded;
  const draw = needsConverting ? drawThroughP3 : drawOnWhite;
  try {
    return inDrawScope(graphics, (scope) => graphics.toMemory(draw(scope, encoded, maxEdge)));
  } finally {
    encoded.dispose();
  }
}

/** For a picture that must not fail because the app happens to be in the background. */
export const decodeWhenAllowed = (graphics: Graphics, bytes: Uint8Array, maxEdge?: number) =>
  graphics.whileAllowed(() => decodeImage(graphics, bytes, maxEdge));
