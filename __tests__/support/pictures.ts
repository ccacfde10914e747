// Small pictures made from a function of x and y, and ways to look at the pixels that come back.
import type { SkImage } from '@shopify/react-native-skia';

import { disposing } from '@/lib/imaging/drawing/disposal';
import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { imageFromPixels, readPixels, type Pixels } from '@/lib/imaging/drawing/pixels';
import type { Size } from '@/lib/imaging/geometry';
import { decodeImage } from '@/lib/imaging/import/decode';

/** `colourOf` gives a grey level, or red, green, blue and perhaps alpha. */
export function paintPicture(
  graphics: Graphics,
  size: Size,
  colourOf: (x: number, y: number) => number | number[],
): SkImage {
  const rgba = new Uint8ClampedArray(size.width * size.height * 4).fill(255);
  for (let i = 0; i < rgba.length / 4; i++) {
    const colour = colourOf(i % size.width, Math.floor(i / size.width));
    rgba.set(Array.isArray(colour) ? colour : [colour, colour, colour], 4 * i);
  }
  return imageFromPixels(graphics, { ...size, rgba: new Uint8Array(rgba.buffer) });
}

/** Disposes the image. */
export const takePixels = (image: SkImage): Pixels =>
  disposing((disposeLater) => readPixels(disposeLater(image)));

export const decodePixels = (graphics: Graphics, bytes: Uint8Array) =>
  takePixels(decodeImage(graphics, bytes));

/** At fractions of the picture's width and height. */
export function colourNear({ width, height, rgba }: Pixels, x: number, y: number): number[] {
  const start = 4 * (Math.floor(y * height) * width + Math.floor(x * width));
  return [...rgba.subarray(start, start + 3)];
}

/** The green levels inside a box given in fractions, darkest first. */
export function levelsIn(
  { width, height, rgba }: Pixels,
  left = 0,
  top = 0,
  right = 1,
  bottom = 1,
): Uint8Array {
  const levels: number[] = [];
  for (let y = Math.floor(top * height); y < bottom * height; y++) {
    for (let x = Math.floor(left * width); x < right * width; x++) levels.push(rgba[4 * (y * width + x) + 1]);
  }
  return Uint8Array.from(levels).sort();
}

export const levelAt = (levels: Uint8Array, share: number) => levels[Math.floor(share * (levels.length - 1))];

export function meanDifference(a: Pixels, b: Pixels): number {
  expect([a.width, a.height]).toEqual([b.width, b.height]);
  return a.rgba.reduce((sum, level, i) => sum + Math.abs(level - b.rgba[i]), 0) / (a.width * a.height * 3);
}
