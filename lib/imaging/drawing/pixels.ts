import type { SkImage } from '@shopify/react-native-skia';

import type { Size } from '@/lib/imaging/geometry';

import { disposing } from './disposal';
import type { Graphics } from './graphics';
import { AlphaType, ColorType } from './skiaEnums';

/** Four bytes to a pixel, row by row. */
export interface Pixels extends Size {
  rgba: Uint8Array;
}

export function sizeOf(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

function layoutOf({ width, height }: Size) {
  return { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
}

export function readPixels(image: SkImage): Pixels {
  const size = sizeOf(image);
  const rgba = image.readPixels(0, 0, layoutOf(size));
  if (!rgba) throw new Error('Skia could not read an image');
  return { ...size, rgba: rgba as Uint8Array };
}

export function imageFromPixels({ skia }: Graphics, pixels: Pixels): SkImage {
  const image = disposing((disposeLater) =>
    skia.Image.MakeImage(layoutOf(pixels), disposeLater(skia.Data.fromBytes(pixels.rgba)), pixels.width * 4),
  );
  if (!image) throw new Error('Skia could not make an image');
  return image;
}
