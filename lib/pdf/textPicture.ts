import { fromBase64 } from '@exodus/bytes/base64.js';

import { disposing } from '@/lib/imaging/disposal';
import { DrawingLost, type Graphics } from '@/lib/imaging/graphics';
import { encodeJpeg } from '@/lib/imaging/jpeg';
import { openPhoto } from '@/lib/imaging/photo';
import type { Picture } from '@/lib/text/blocks';

import type { Flow } from './flow';
import { describeJpeg, type Jpeg } from './jpegHeader';
import { JPEG_QUALITY } from './options';
import { MARGIN, scaleToFit } from './pageLayout';
import type { Steps } from './textBlocks';
import type { Writer } from './writer';

const POINTS_PER_CSS_PIXEL = 0.75;
/** 200 dpi down a whole page. */
const MAX_EDGE = 2200;

/** Upright, on white and without metadata, like any photo. Null if it cannot be decoded. */
export async function decodePicture(graphics: Graphics, { base64, text }: Picture): Promise<Jpeg | null> {
  try {
    const bytes = fromBase64(decodeURIComponent(base64).replace(/\s+/g, ''));
    const { image } = await openPhoto(graphics, bytes, text, MAX_EDGE);
    return await describeJpeg(disposing((keep) => encodeJpeg(keep(image), JPEG_QUALITY.high)));
  } catch (error) {
    if (error instanceof DrawingLost) throw error;
    return null;
  }
}

export function* setPicture(flow: Flow, writer: Writer, jpeg: Jpeg, width = jpeg.width): Steps {
  const size = scaleToFit(jpeg, flow.room, (POINTS_PER_CSS_PIXEL * width) / jpeg.width);
  const y = flow.take(size.height);
  flow.sheet.drawImage(writer.addJpeg(jpeg), { x: MARGIN, y, ...size });
  yield;
}
