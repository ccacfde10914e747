import type { SkImage } from '@shopify/react-native-skia';

import { disposing } from './disposal';
import { shrinkToEdge } from './geometry';
import type { Graphics } from './graphics';
import { imageLayer, inStudio } from './layer';
import { sizeOf } from './pixels';

const OPAQUE = 1;
const RGBA_8888 = 4;
const BGRA_8888 = 6;

/** Only the header is read here: Skia decodes the pixels again for every draw that misses its cache. */
function openEncoded({ skia }: Graphics, bytes: Uint8Array): SkImage {
  // On phones Skia reads the whole underlying buffer, whatever the view.
  const whole = bytes.byteLength === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes);
  const image = disposing((keep) => skia.Image.MakeImageFromEncoded(keep(skia.Data.fromBytes(whole))));
  if (!image) throw new Error('Skia could not decode an image');
  return image;
}

function drawOnWhite(graphics: Graphics, image: SkImage, maxEdge: number): SkImage {
  return inStudio(graphics, (studio) => {
    const { size, shader } = imageLayer(studio, image, shrinkToEdge(sizeOf(image), maxEdge));
    const paint = studio.keep(graphics.skia.Paint());
    paint.setShader(shader);
    return graphics.render(size, (canvas) => {
      canvas.clear(graphics.skia.Color('white'));
      canvas.drawPaint(paint);
    });
  });
}

/** Upright, opaque pixels in main memory, with a long edge of at most `maxEdge`. The caller disposes them. */
export function decodeImage(graphics: Graphics, bytes: Uint8Array, maxEdge = Infinity): SkImage {
  const encoded = openEncoded(graphics, bytes);
  const { width, height, alphaType, colorType } = encoded.getImageInfo();
  const isPlain = alphaType === OPAQUE && (colorType === RGBA_8888 || colorType === BGRA_8888);
  if (isPlain && Math.max(width, height) <= maxEdge) return graphics.toMemory(encoded);
  return disposing((keep) => graphics.toMemory(drawOnWhite(graphics, keep(encoded), maxEdge)));
}
