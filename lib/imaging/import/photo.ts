import type { SkImage } from '@shopify/react-native-skia';

import { TransientError, UserError } from '@/lib/errors';
import { say } from '@/lib/i18n';
import { MAX_TEXTURE_EDGE, type Graphics } from '@/lib/imaging/drawing/graphics';
import { encodeJpeg } from '@/lib/imaging/drawing/jpeg';

import { decodeWhenAllowed } from './decode';
import { isOrdinaryJpeg, joinWithoutMetadata, splitJpeg } from './jpegSegments';
import { isCutShort, isPlatformFormat, readFocalLength, readHeader } from './photoFile';

export { decodeImage } from './decode';
export { refuseOversizedFile } from './photoFile';

const STORED_QUALITY = 95;

/** Returns bytes that Skia can read, with a long edge of at most `maxEdge`. */
export type PlatformDecoder = (bytes: Uint8Array, maxEdge: number) => Promise<Uint8Array>;

export interface OpenedPhoto {
  /** Upright and opaque. The caller disposes it. */
  image: SkImage;
  focalLength: number | null;
  /** The file without its metadata, if it was a JPEG that needed no other change. */
  jpeg: Uint8Array | null;
}

export interface ImportedPhoto extends OpenedPhoto {
  jpeg: Uint8Array;
}

/**
 * Checks a file, has the platform convert or shrink it if need be, and gives it to `decode`, along with the same
 * without metadata if it is a JPEG within `maxEdge`. Whatever fails gives a UserError that names the file.
 */
export async function readPhotoFile<Decoded>(
  bytes: Uint8Array,
  name: string,
  maxEdge: number,
  decode: (bytes: Uint8Array, jpeg: Uint8Array | null) => Promise<Decoded>,
  platformDecoder?: PlatformDecoder,
): Promise<Decoded> {
  const header = readHeader(bytes, name);
  const segments = header.type === 'jpg' ? splitJpeg(bytes) : undefined;
  if (segments === null || isCutShort(bytes, header)) throw new UserError(say('photo.cutShort', { name }));
  const needsPlatform = isPlatformFormat(header);
  const isLarge = Math.max(header.width, header.height) > maxEdge;
  try {
    if (platformDecoder && (needsPlatform || isLarge)) {
      return await readPhotoFile(await platformDecoder(bytes, maxEdge), name, maxEdge, decode);
    }
    return await decode(
      bytes,
      segments && !isLarge ? joinWithoutMetadata(segments, header.orientation) : null,
    );
  } catch (cause) {
    if (cause instanceof TransientError) throw cause;
    const format = header.type?.toUpperCase() ?? '';
    const message = needsPlatform ? say('photo.noDecoder', { name, format }) : say('photo.damaged', { name });
    throw new UserError(message, { cause });
  }
}

/** Decodes a picked or captured file. A file that cannot be read gives a UserError that names it. */
export async function openPhoto(
  graphics: Graphics,
  bytes: Uint8Array,
  name: string,
  maxEdge: number,
  platformDecoder?: PlatformDecoder,
): Promise<OpenedPhoto> {
  const decode = async (file: Uint8Array, jpeg: Uint8Array | null) => ({
    image: await decodeWhenAllowed(graphics, jpeg ?? file, maxEdge),
    jpeg,
  });
  const pixels = await readPhotoFile(bytes, name, maxEdge, decode, platformDecoder);
  return { ...pixels, focalLength: await readFocalLength(bytes) };
}

export const encodeOriginal = (image: SkImage) => encodeJpeg(image, STORED_QUALITY);

/** Opens a file, and gives the JPEG to store as the page's original. */
export async function importPhoto(
  graphics: Graphics,
  bytes: Uint8Array,
  name: string,
  platformDecoder?: PlatformDecoder,
): Promise<ImportedPhoto> {
  const photo = await openPhoto(graphics, bytes, name, MAX_TEXTURE_EDGE, platformDecoder);
  try {
    return { ...photo, jpeg: photo.jpeg ?? encodeOriginal(photo.image) };
  } catch (error) {
    photo.image.dispose();
    throw error;
  }
}

/** The same without its pixels, for an ordinary JPEG that is whole and needs no shrinking. Null for any other file. */
export async function importWithoutDecoding(bytes: Uint8Array, name: string) {
  const { type, width, height, orientation } = readHeader(bytes, name);
  const segments = type === 'jpg' && Math.max(width, height) <= MAX_TEXTURE_EDGE && splitJpeg(bytes);
  if (!segments || width * height === 0 || !isOrdinaryJpeg(segments)) return null;
  return { jpeg: joinWithoutMetadata(segments, orientation), focalLength: await readFocalLength(bytes) };
}
