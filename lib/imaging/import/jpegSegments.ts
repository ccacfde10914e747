import { joinBytes } from '@/lib/bytes';

const MARKER = 0xff;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const QUANTISATION_TABLES = 0xdb;
/** Baseline, extended and progressive. */
const COMMON_FRAMES = [0xc0, 0xc1, 0xc2];
const COMMENT = 0xfe;
const JFIF = 0xe0;
const COLOR_PROFILE = 0xe2;
const ADOBE = 0xee;
const JFIF_WITHOUT_THUMBNAIL = 18;
const UPRIGHT = 1;

/** Stuffing, padding and restart markers belong to the compressed data around them. */
const isInsideScan = (code: number) => code === 0 || code === MARKER || (code >= 0xd0 && code <= 0xd7);

function nextMarker(jpeg: Uint8Array, from: number): number {
  let at = jpeg.indexOf(MARKER, from);
  while (at >= 0 && isInsideScan(jpeg[at + 1])) at = jpeg.indexOf(MARKER, at + 1);
  return at;
}

const endOfSegment = (jpeg: Uint8Array, at: number) =>
  at + 2 + (jpeg[at + 2] << 8) + (jpeg[at + 3] ?? jpeg.length);

/** Every segment between the start and end markers, each scan with its data. Null if the end never comes. */
export function splitJpeg(jpeg: Uint8Array): Uint8Array[] | null {
  const segments: Uint8Array[] = [];
  let at = nextMarker(jpeg, 2);
  while (at >= 0 && jpeg[at + 1] !== END_OF_IMAGE) {
    const end = endOfSegment(jpeg, at);
    if (!(end <= jpeg.length)) return null;
    const next = nextMarker(jpeg, end);
    segments.push(jpeg.subarray(at, jpeg[at + 1] === START_OF_SCAN ? next : end));
    at = next;
  }
  return at < 0 ? null : segments;
}

/** Has all that a decoder needs, in a coding that every decoder reads. */
export const isOrdinaryJpeg = (segments: Uint8Array[]) =>
  segments.some((segment) => COMMON_FRAMES.includes(segment[1]) && segment[4] === 8) &&
  [QUANTISATION_TABLES, START_OF_SCAN].every((code) => segments.some((segment) => segment[1] === code));

export const isProfile = (segment: Uint8Array) =>
  segment[1] === COLOR_PROFILE && String.fromCharCode(...segment.subarray(4, 15)) === 'ICC_PROFILE';

/** The segments before the picture, which are quick to find however large that is. */
export function headerSegments(jpeg: Uint8Array): Uint8Array[] {
  const segments: Uint8Array[] = [];
  let at = nextMarker(jpeg, 2);
  for (; at >= 0 && jpeg[at + 1] !== START_OF_SCAN; at = nextMarker(jpeg, endOfSegment(jpeg, at)))
    segments.push(jpeg.subarray(at, endOfSegment(jpeg, at)));
  return segments;
}

function shapesPixels(segment: Uint8Array): boolean {
  const code = segment[1];
  if (code === JFIF) return segment.length === JFIF_WITHOUT_THUMBNAIL;
  if (code === COLOR_PROFILE) return isProfile(segment);
  return code === ADOBE || (code !== COMMENT && (code & 0xf0) !== 0xe0);
}

function exifWithOnly(orientation: number): Uint8Array {
  // prettier-ignore
  return Uint8Array.of(
    MARKER, 0xe1, 0, 34, 0x45, 0x78, 0x69, 0x66, 0, 0,     // "Exif"
    0x4d, 0x4d, 0, 42, 0, 0, 0, 8,                         // big-endian TIFF
    0, 1, 0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, // one tag
    0, 0, 0, 0,                                            // no further directory
  );
}

/** The same picture, bit for bit, with no metadata but its orientation and colour profile. */
export function joinWithoutMetadata(segments: Uint8Array[], orientation = UPRIGHT): Uint8Array {
  const kept = segments.filter(shapesPixels);
  if (orientation !== UPRIGHT) kept.splice(kept[0][1] === JFIF ? 1 : 0, 0, exifWithOnly(orientation));
  return joinBytes([Uint8Array.of(MARKER, 0xd8), ...kept, Uint8Array.of(MARKER, END_OF_IMAGE)]);
}
