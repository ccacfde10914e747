import { createReader } from 'exifreader/core';
import { avif, heic, jpeg, png, webp } from 'exifreader/formats';
import { FocalLengthIn35mmFilm } from 'exifreader/tags/exif';
import { imageMeta, type ImageMeta } from 'image-meta';

import { UserError } from '@/lib/errors';
import { say } from '@/lib/i18n';

import { findPngChunk } from './pngChunks';

const MAX_MEGABYTES = 100;
const MAX_MEGAPIXELS = 250;
/** From fisheye to super-telephoto. Phones that do not know write 0. */
const LENS_RANGE_MM = { min: 8, max: 1200 };

const SKIA_FORMATS = ['jpg', 'png', 'webp'];
const PLATFORM_FORMATS = ['heic', 'avif'];

const lensReader = createReader({ formats: [jpeg, png, webp, heic, avif], tags: [FocalLengthIn35mmFilm] });

export function refuseOversizedFile(name: string, sizeBytes: number): void {
  if (sizeBytes > MAX_MEGABYTES * 2 ** 20) {
    throw new UserError(say('photo.tooManyBytes', { name, limit: MAX_MEGABYTES }));
  }
}

export function isPlatformFormat({ type = '' }: ImageMeta): boolean {
  return PLATFORM_FORMATS.includes(type);
}

/** The format and size, from the content and never from the name. Refuses what must not be decoded. */
export function readHeader(bytes: Uint8Array, name: string): ImageMeta {
  if (bytes.length === 0) throw new UserError(say('photo.empty', { name }));
  refuseOversizedFile(name, bytes.length);
  let header: ImageMeta;
  try {
    header = imageMeta(bytes);
  } catch {
    throw new UserError(say('photo.unrecognised', { name }));
  }
  const format = header.type ?? '';
  if (!SKIA_FORMATS.includes(format) && !isPlatformFormat(header)) {
    throw new UserError(say('photo.unsupported', { name, format: format.toUpperCase() }));
  }
  if (header.width * header.height > MAX_MEGAPIXELS * 1e6) {
    throw new UserError(say('photo.tooManyPixels', { name, limit: MAX_MEGAPIXELS }));
  }
  return header;
}

/** Of a PNG or WebP. Decoders fill a missing end with grey or nothing, and report success. */
export function isCutShort(bytes: Uint8Array, { type }: ImageMeta): boolean {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (type === 'webp') return 8 + view.getUint32(4, true) > bytes.length;
  return type === 'png' && !findPngChunk(bytes, 'IEND');
}

/** In 35 mm terms. Unreadable metadata is no reason to refuse a picture. */
export async function readFocalLength(bytes: Uint8Array): Promise<number | null> {
  const tags = await lensReader.load(bytes).catch(() => null);
  const lens = Number(tags?.exif?.FocalLengthIn35mmFilm?.value);
  return lens >= LENS_RANGE_MM.min && lens <= LENS_RANGE_MM.max ? lens : null;
}
