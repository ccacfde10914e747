import { fromBase64 } from '@exodus/bytes/base64.js';

import { TransientError } from '@/lib/errors';
import { disposing } from '@/lib/imaging/drawing/disposal';
import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { encodeJpeg } from '@/lib/imaging/drawing/jpeg';
import { fitInside } from '@/lib/imaging/geometry';
import { openPhoto } from '@/lib/imaging/import/photo';
import { describeJpeg, type Jpeg } from '@/lib/pdf/build/jpegHeader';
import { MARGIN } from '@/lib/pdf/build/pageLayout';
import type { Writer } from '@/lib/pdf/build/writer';
import { JPEG_QUALITY } from '@/lib/pdf/options';
import type { Picture } from '@/lib/text/blocks';

import type { Flow } from './flow';
import type { Steps } from './textBlocks';

const POINTS_PER_CSS_PIXEL = 0.75;
/** 200 dpi down a whole page. */
const MAX_EDGE = 2200;

/** Upright, on white and without metadata, like any photo. Null if it cannot be decoded. */
export async function decodePicture(graphics: Graphics, { base64, text }: Picture): Promise<Jpeg | null> {
  try {
    const bytes = fromBase64(decodeURIComponent(base64).replace(/\s+/g, ''));
    const { image } = await openPhoto(graphics, bytes, text, MAX_EDGE);
    return await describeJpeg(
      disposing((disposeLater) => encodeJpeg(disposeLater(image), JPEG_QUALITY.high)),
    );
  } catch (error) {
    if (error instanceof TransientError) throw error;
    return null;
  }
}

export function* setPicture(flow: Flow, writer: Writer, jpeg: Jpeg, width = jpeg.width): Steps {
  const size = fitInside(jpeg, flow.room, (POINTS_PER_CSS_PIXEL * width) / jpeg.width);
  const y = flow.take(size.height);
  flow.sheet.drawImage(writer.addJpeg(jpeg), { x: MARGIN, y, ...size });
  yield;
}
