import type { SkImage } from '@shopify/react-native-skia';

import type { Size } from '@/lib/imaging/geometry';
import { decodeImage } from '@/lib/imaging/import/decode';

import { disposing } from './disposal';
import type { Graphics } from './graphics';
import { sizeOf } from './pixels';
import { ImageFormat } from './skiaEnums';

export function encodeJpeg(image: SkImage, quality: number): Uint8Array {
  // Typed as bytes, but null on phones when the encoder fails.
  const jpeg: Uint8Array | null = image.encodeToBytes(ImageFormat.JPEG, quality);
  if (!jpeg) throw new Error('Skia could not encode an image');
  return jpeg;
}

/** Shrinks to `maxEdge` if the image is larger, and never enlarges. */
export function reencodeJpeg(
  graphics: Graphics,
  bytes: Uint8Array,
  maxEdge: number,
  quality: number,
): { jpeg: Uint8Array; size: Size } {
  return disposing((disposeLater) => {
    const image = disposeLater(decodeImage(graphics, bytes, maxEdge));
    return { jpeg: encodeJpeg(image, quality), size: sizeOf(image) };
  });
}
