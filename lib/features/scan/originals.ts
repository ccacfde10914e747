import { decodeOnDevice } from '@/lib/device/files/photoDecoder';
import { graphics } from '@/lib/device/graphics/graphics';
import { UserError } from '@/lib/errors';
import { say } from '@/lib/i18n';
import { cutLongPicture, isLongPicture } from '@/lib/imaging/cut/longPicture';
import { disposing } from '@/lib/imaging/drawing/disposal';
import { MAX_TEXTURE_EDGE } from '@/lib/imaging/drawing/graphics';
import { encodeOriginal, importPhoto, importWithoutDecoding } from '@/lib/imaging/import/photo';
import { readHeader } from '@/lib/imaging/import/photoFile';
import { checkpoint, type Job } from '@/lib/job';
import { writeIfItFits } from '@/lib/storage/freeSpace';
import { discardFiles } from '@/lib/storage/library';

import { MAX_PAGES, nextToCrop, type Draft } from './draft';
import { photoPath } from './draftFolder';
import { pieceId } from './pageIds';
import { forgetPhoto, holdPhoto } from './photoSlot';

export interface Capture {
  id: string;
  name: string;
  bytes: Uint8Array;
}

/** A page's photo on disk, with the lens that its EXIF named. */
export interface Original {
  pageId: string;
  focalLength: number | null;
}

async function importAndHold(path: string, { name, bytes }: Capture) {
  forgetPhoto();
  const photo = await importPhoto(graphics, bytes, name, decodeOnDevice);
  holdPhoto(path, photo.image);
  return photo;
}

async function storeWhole(draft: Draft, capture: Capture): Promise<Original> {
  const path = photoPath(draft, capture.id);
  // The pixels of a photo that queues behind another would be gone before Crop opened on it.
  const queues = nextToCrop(draft) && !draft.retakeOf;
  const { jpeg, focalLength } =
    (queues && (await importWithoutDecoding(capture.bytes, capture.name))) ||
    (await importAndHold(path, capture));
  await writeIfItFits(path, jpeg);
  return { pageId: capture.id, focalLength };
}

/** All of the pieces or none, so that a picture never loses its end unnoticed. */
async function storePieces(draft: Draft, { id, name, bytes }: Capture, job: Job): Promise<Original[]> {
  forgetPhoto();
  const pieces = await cutLongPicture(graphics, bytes, name, decodeOnDevice);
  const count = pieces.length;
  if (draft.pages.length + count > MAX_PAGES)
    throw new UserError(
      say(count > MAX_PAGES ? 'scan.tooLong' : 'scan.noRoomForPieces', { name, count, max: MAX_PAGES }),
    );
  const pageIds = pieces.map((_, index) => pieceId(id, index));
  try {
    for (const [index, drawPiece] of pieces.entries()) {
      await checkpoint(job, index, count);
      const image = await drawPiece();
      const jpeg = disposing((disposeLater) => encodeOriginal(disposeLater(image)));
      await writeIfItFits(photoPath(draft, pageIds[index]), jpeg);
    }
  } catch (error) {
    await discardFiles(pageIds.map((pageId) => photoPath(draft, pageId)));
    throw error;
  }
  return pageIds.map((pageId) => ({ pageId, focalLength: null }));
}

/** Turns a capture into the original of one page, or of several if it is a long picture. */
export async function storeOriginals(draft: Draft, capture: Capture, job: Job = {}): Promise<Original[]> {
  const { name, bytes } = capture;
  const header = readHeader(bytes, name);
  if (isLongPicture(header)) {
    if (draft.purpose !== 'card') return storePieces(draft, capture, job);
    // A side of a card is one picture, and this one would be shrunk until it could not be read.
    if (Math.max(header.width, header.height) > MAX_TEXTURE_EDGE)
      throw new UserError(say('scan.tooLongForCard', { name }));
  }
  return [await storeWhole(draft, capture)];
}
