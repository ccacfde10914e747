import { shrinkToEdge } from '@/lib/imaging/geometry';
import type { PlatformDecoder } from '@/lib/imaging/import/photo';

const QUALITY = 0.95;

/** The browser's decoders work off the main thread and outside Skia's heap. Only Safari's read HEIC. */
export const decodeOnDevice: PlatformDecoder = async (bytes, maxEdge) => {
  const bitmap = await createImageBitmap(new Blob([bytes as Uint8Array<ArrayBuffer>]));
  try {
    const { width, height } = shrinkToEdge(bitmap, maxEdge);
    const canvas = new OffscreenCanvas(width, height);
    // On the CPU, where a bitmap may be larger than any texture.
    const context = canvas.getContext('2d', { willReadFrequently: true });
    if (!context) throw new Error('The browser could not make a canvas');
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: QUALITY });
    return new Uint8Array(await jpeg.arrayBuffer());
  } finally {
    bitmap.close();
  }
};
