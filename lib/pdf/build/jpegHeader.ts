import { JpegEmbedder } from 'pdf-lib';

import type { Size } from '@/lib/imaging/geometry';

/** A JPEG that the app encoded, with what a PDF has to declare about it. */
export interface Jpeg extends Size {
  bytes: Uint8Array;
  colorSpace: string;
}

export async function describeJpeg(jpeg: Uint8Array): Promise<Jpeg> {
  // pdf-lib reads the header from the start of the underlying buffer.
  const bytes = jpeg.byteOffset === 0 ? jpeg : new Uint8Array(jpeg);
  const { width, height, colorSpace } = await JpegEmbedder.for(bytes);
  return { bytes, width, height, colorSpace };
}
