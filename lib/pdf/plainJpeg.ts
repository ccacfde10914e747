import { PdfArray, PdfDict, PdfName, type PDF, type PdfRef, type PdfStream } from '@libpdf/core';

import type { Size } from '@/lib/imaging/geometry';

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

const EXIF_SEGMENT = 0xe1;
const PROFILE_SEGMENT = 0xe2;
const START_OF_SCAN = 0xda;
const EXIF_ORIENTATIONS = [1, 6, 3, 8];

function orientationSegment(quarterTurns: number): number[] {
  const exif = [0x45, 0x78, 0x69, 0x66, 0, 0];
  const tiffHeader = [0x4d, 0x4d, 0, 42, 0, 0, 0, 8];
  const directory = [
    0,
    1,
    0x01,
    0x12,
    0,
    3,
    0,
    0,
    0,
    1,
    0,
    EXIF_ORIENTATIONS[quarterTurns],
    0,
    0,
    0,
    0,
    0,
    0,
  ];
  const body = [...exif, ...tiffHeader, ...directory];
  return [0xff, EXIF_SEGMENT, 0, body.length + 2, ...body];
}

/**
 * The JPEG as a file of its own. A PDF reader ignores the EXIF and colour profile inside a JPEG and an image
 * decoder obeys them, so they are taken out. `quarterTurns`, clockwise, is written as the new orientation.
 */
export function extractJpeg({ stream: { data } }: PlainJpeg, quarterTurns = 0): Uint8Array {
  const parts: ArrayLike<number>[] = [
    data.subarray(0, 2),
    quarterTurns ? orientationSegment(quarterTurns) : [],
  ];
  let start = 2;
  while (data[start] === 0xff && data[start + 1] !== START_OF_SCAN && data[start + 1] !== 0xff) {
    const end = start + 2 + (data[start + 2] << 8) + data[start + 3];
    const marker = data[start + 1];
    if (marker !== EXIF_SEGMENT && marker !== PROFILE_SEGMENT) parts.push(data.subarray(start, end));
    start = end;
  }
  parts.push(data.subarray(start));
  const file = new Uint8Array(parts.reduce((total, part) => total + part.length, 0));
  parts.reduce((offset, part) => (file.set(part, offset), offset + part.length), 0);
  return file;
}
