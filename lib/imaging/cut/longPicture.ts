import type { SkImage } from '@shopify/react-native-skia';
import type { ImageMeta } from 'image-meta';

import { MAX_TEXTURE_EDGE, type Graphics } from '@/lib/imaging/drawing/graphics';
import { MAX_PAGE_EDGE } from '@/lib/imaging/flatten/flatten';
import type { Size } from '@/lib/imaging/geometry';
import { readPhotoFile, type PlatformDecoder } from '@/lib/imaging/import/photo';
import { readHeader } from '@/lib/imaging/import/photoFile';

import { findGap, isBlank } from './gaps';
import { drawPiece } from './piece';
import { decodeStrip, type Stretch, type Strip } from './strip';

/** A piece's length over its breadth: from just past square up to A4. The last may run on, to spare a page. */
const SHAPE = { shortest: 1.05, sheet: Math.SQRT2, longestLast: 1.55 };
/** A narrower picture is cut as if it were this broad, or a sliver would make hundreds of pages. */
const MIN_BREADTH = 256;
const MAX_BREADTH = MAX_PAGE_EDGE / SHAPE.sheet;
/** 200 MB when decoded. */
const MAX_PIXELS = 50e6;
/** Platform decoders hand over a JPEG, which can be no longer. */
const MAX_JPEG_EDGE = 65500;
const FIRST_SIDEWAYS_ORIENTATION = 5;

/** Draws one page of a long picture, which the caller disposes. */
export type Piece = () => Promise<SkImage>;

/** No phone's screen is 3 times as tall as it is wide, and past 4 times a sheet shows it smaller than the phone did. */
export function isLongPicture(header: ImageMeta): boolean {
  const isSideways = (header.orientation ?? 1) >= FIRST_SIDEWAYS_ORIENTATION;
  const [width, height] = isSideways ? [header.height, header.width] : [header.width, header.height];
  // A wide one is most often a few lines of text, which read best in one piece unless that shrinks them.
  if (width > height) return width > Math.max(4 * height, MAX_TEXTURE_EDGE);
  return height > Math.max(3 * width, MAX_PAGE_EDGE) || height > 4 * Math.max(width, MIN_BREADTH);
}

function lengthToDecode({ width, height }: Size): number {
  const scale = Math.min(MAX_BREADTH / Math.min(width, height), Math.sqrt(MAX_PIXELS / (width * height)));
  const length = Math.max(width, height);
  return scale >= 1 ? length : Math.min(MAX_JPEG_EDGE, Math.floor(length * scale));
}

const lengthOf = (shape: keyof typeof SHAPE, { breadth }: Strip) =>
  Math.round(SHAPE[shape] * Math.max(breadth, MIN_BREADTH));

function findStretches(graphics: Graphics, strip: Strip): Stretch[] {
  const stretches: Stretch[] = [];
  let start = 0;
  while (strip.length - start > lengthOf('longestLast', strip)) {
    const within = { start: start + lengthOf('shortest', strip), end: start + lengthOf('sheet', strip) };
    const end = findGap(graphics, strip, within);
    stretches.push({ start, end });
    start = end;
  }
  const rest = { start, end: strip.length };
  return start > 0 && isBlank(graphics, strip, rest) ? stretches : [...stretches, rest];
}

/** Cuts a long picture between its lines. The pieces are drawn on demand, so only one need be in memory. */
export async function cutLongPicture(
  graphics: Graphics,
  bytes: Uint8Array,
  name: string,
  platformDecoder?: PlatformDecoder,
): Promise<Piece[]> {
  const maxEdge = lengthToDecode(readHeader(bytes, name));
  const decode = async (file: Uint8Array) => decodeStrip(graphics, file);
  const strip = await readPhotoFile(bytes, name, maxEdge, decode, platformDecoder);
  const stretches = await graphics.whileAllowed(() => findStretches(graphics, strip));
  return stretches.map((stretch) => {
    // Each is as long as a sheet, so that all print at one scale, and a short last one turns no sheet.
    const length = Math.max(stretch.end - stretch.start, lengthOf('sheet', strip));
    return () => graphics.whileAllowed(() => drawPiece(graphics, strip, stretch, length));
  });
}
