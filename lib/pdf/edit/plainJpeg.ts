import { PdfArray, PdfDict, PdfName, type PDF, type PdfRef, type PdfStream } from '@libpdf/core';

import type { Size } from '@/lib/imaging/geometry';
import { joinWithoutMetadata, splitJpeg } from '@/lib/imaging/import/jpegSegments';

/** A JPEG in a PDF whose pixels are its picture, with nothing in its dictionary to reinterpret them. */
export interface PlainJpeg extends Size {
  stream: PdfStream;
  isGrey: boolean;
}

/** Below this on its shorter side, an image is an icon or a line of text: no page, and nothing to save on. */
const SMALLEST_EDGE = 100;
const CHANNELS: Record<string, number | undefined> = { DeviceGray: 1, CalGray: 1, DeviceRGB: 3, CalRGB: 3 };

export function asPlainJpeg(document: PDF, stream: PdfStream): PlainJpeg | null {
  const resolve = (ref: PdfRef) => document.getObject(ref);
  const listAt = (key: string) => {
    const value = stream.get(key, resolve);
    if (value instanceof PdfArray)
      return Array.from({ length: value.length }, (_, index) => value.at(index, resolve));
    return value ? [value] : [];
  };
  const nameOf = (value: unknown) => (value instanceof PdfName ? value.value : '');
  const dictHas = (value: unknown, key: string) => value instanceof PdfDict && value.has(key);

  if (listAt('Filter').map(nameOf).join() !== 'DCTDecode') return null;
  const [family, profile] = listAt('ColorSpace');
  const isProfiled = nameOf(family) === 'ICCBased' && profile instanceof PdfDict;
  const channels = isProfiled ? profile.getNumber('N', resolve)?.value : CHANNELS[nameOf(family)];
  const isReinterpreted =
    listAt('Decode').some((bound, index) => bound?.type !== 'number' || bound.value !== index % 2) ||
    stream.has('Mask') ||
    dictHas(listAt('DecodeParms')[0], 'ColorTransform') ||
    dictHas(stream.get('SMask', resolve), 'Matte');
  const [width, height] = ['Width', 'Height'].map((key) => stream.getNumber(key, resolve)?.value ?? 0);
  if ((channels !== 1 && channels !== 3) || isReinterpreted || Math.min(width, height) < SMALLEST_EDGE)
    return null;
  return { stream, width, height, isGrey: channels === 1 };
}

const PROFILE_SEGMENT = 0xe2;
const EXIF_ORIENTATIONS = [1, 6, 3, 8];

/**
 * The JPEG as a file of its own, or null if it is cut short. A PDF reader ignores the orientation and colour
 * profile inside a JPEG and an image decoder obeys them, so they are taken out. `quarterTurns` is clockwise.
 */
export function extractJpeg({ stream }: PlainJpeg, quarterTurns = 0): Uint8Array | null {
  const segments = splitJpeg(stream.data)?.filter((segment) => segment[1] !== PROFILE_SEGMENT);
  return segments?.length ? joinWithoutMetadata(segments, EXIF_ORIENTATIONS[quarterTurns]) : null;
}
