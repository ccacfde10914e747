import type { SkImage } from '@shopify/react-native-skia';

import { disposing } from '@/lib/imaging/drawing/disposal';
import type { Graphics } from '@/lib/imaging/drawing/graphics';
import type { DrawScope } from '@/lib/imaging/drawing/layer';
import { imageFromPixels, readPixels, type Pixels } from '@/lib/imaging/drawing/pixels';
import { isDisplayP3 } from '@/lib/imaging/import/colorSpace';
import { drawOnWhite, fromP3, openEncoded } from '@/lib/imaging/import/decode';

/** A decoded picture that may be too long for a texture. The GPU only ever gets a stretch of it. */
export interface Strip {
  pixels: Pixels;
  isTall: boolean;
  length: number;
  breadth: number;
  /** A phone's Skia gives a picture's numbers as they are stored. */
  isInP3: boolean;
}

/** In pixels along a strip. */
export interface Stretch {
  start: number;
  end: number;
}

export function decodeStrip(graphics: Graphics, bytes: Uint8Array): Strip {
  // Read once and whole: Skia would decode the file again for every stretch.
  const pixels = disposing((disposeLater) => readPixels(disposeLater(openEncoded(graphics, bytes))));
  const { width, height } = pixels;
  return {
    pixels,
    isTall: height > width,
    length: Math.max(width, height),
    breadth: Math.min(width, height),
    isInP3: !graphics.managesColor && isDisplayP3(bytes),
  };
}

function copyStretch({ pixels: { width, height, rgba }, isTall }: Strip, { start, end }: Stretch): Pixels {
  const length = end - start;
  if (isTall) return { width, height: length, rgba: rgba.slice(4 * width * start, 4 * width * end) };
  const copy = new Uint8Array(4 * length * height);
  for (let y = 0; y < height; y++)
    copy.set(rgba.subarray(4 * (y * width + start), 4 * (y * width + end)), 4 * y * length);
  return { width: length, height, rgba: copy };
}

/** Opaque and in sRGB. It lasts as long as the scope. */
export function drawStretch(scope: DrawScope, strip: Strip, stretch: Stretch): SkImage {
  const { graphics, disposeLater } = scope;
  const stored = disposeLater(imageFromPixels(graphics, copyStretch(strip, stretch)));
  const opaque = disposeLater(drawOnWhite(scope, stored, Infinity));
  return strip.isInP3 ? disposeLater(fromP3(scope, opaque)) : opaque;
}
