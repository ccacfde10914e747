import { graphics } from '@/lib/device/graphics/graphics';
import { reencodeJpeg } from '@/lib/imaging/drawing/jpeg';
import { THUMBNAIL_EDGE } from '@/lib/imaging/page';
import { JPEG_QUALITY } from '@/lib/pdf/options';

/** Of a page that is already finished. */
export const thumbnailOfJpeg = (jpeg: Uint8Array, edge = THUMBNAIL_EDGE) =>
  graphics.whileAllowed(() => reencodeJpeg(graphics, jpeg, edge, JPEG_QUALITY.high).jpeg);
