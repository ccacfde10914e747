import { decodeOnDevice } from '@/lib/device/files/photoDecoder';
import type { PickedFile } from '@/lib/device/files/pickedFile';
import { graphics } from '@/lib/device/graphics/graphics';
import { newId } from '@/lib/device/runtime/ids';
import { Cancelled, describeError, TransientError, UserError } from '@/lib/errors';
import { useStoredSettings } from '@/lib/features/settings/settings';
import { say } from '@/lib/i18n';
import { formatNames } from '@/lib/i18n/format';
import { FULL_FRAME } from '@/lib/imaging/geometry';
import { importPhoto, refuseOversizedFile } from '@/lib/imaging/import/photo';
import { checkpoint, type Job } from '@/lib/job';
import { writeIfItFits } from '@/lib/storage/freeSpace';
import { discardFiles } from '@/lib/storage/library';

import { roomLeft, type CaptureMode, type Draft, type DraftPage } from './draft';
import { capturePath, photoPath } from './draftFolder';
import { changeDraft, currentDraft } from './draftStore';
import { forgetPhoto, holdPhoto } from './photoSlot';

export function withNewPage(draft: Draft, id: string, focalLength: number | null): Partial<Draft> {
  // A card's colours are part of what it proves, so it is left as photographed.
  const boost = useStoredSettings.getState().autoBoost && draft.purpose !== 'card';
  const nextSide = draft.awaitsBack ? 'back' : 'front';
  const page: DraftPage = {
    id,
    crop: { corners: FULL_FRAME, rotation: 0, focalLength },
    look: { filter: boost ? 'auto' : 'original', brightness: 0, contrast: 0 },
    side: draft.mode === 'frontBack' ? nextSide : null,
    stage: 'fresh',
    isNew: true,
  };
  return {
    pages: [...draft.pages, page],
    captures: Math.max(draft.captures, parseInt(id, 10)),
    awaitsBack: page.side === 'front',
  };
}

/** Turns a capture into the page's original, and returns the lens that its EXIF named. */
export async function storeOriginal(draft: Draft, pageId: string, bytes: Uint8Array, name: string) {
  forgetPhoto();
  const { jpeg, image, focalLength } = await importPhoto(graphics, bytes, name, decodeOnDevice);
  holdPhoto(photoPath(draft, pageId), image);
  await writeIfItFits(photoPath(draft, pageId), jpeg);
  return focalLength;
}

const newPageId = (number: number) => `${number}-${newId()}`;

async function addPhoto(file: PickedFile, pageId: string): Promise<void> {
  const draft = currentDraft();
  if (roomLeft(draft) <= 0) throw new UserError(say('scan.noRoomFor', { name: file.name }));
  refuseOversizedFile(file.name, file.size);
  let focalLength: number | null;
  try {
    const bytes = await file.read();
    await writeIfItFits(capturePath(draft, pageId), bytes);
    focalLength = await storeOriginal(draft, pageId, bytes, file.name);
  } catch (error) {
    await discardFiles([photoPath(draft, pageId), capturePath(draft, pageId)]);
    // A message about the file names it already.
    if (error instanceof UserError && !(error instanceof TransientError)) throw error;
    throw new UserError(say('scan.notAdded', { name: file.name, reason: describeError(error) }));
  }
  await changeDraft((current) => withNewPage(current, pageId, focalLength));
  await discardFiles([capturePath(draft, pageId)]);
}

/** Adds a photo from the camera to the open draft. It is the first thing written. */
export const addCapture = (file: PickedFile) =>
  addPhoto(file, newPageId(currentDraft().captures + 1)).finally(file.release);

export const describeMissing = (names: string[]) => say('scan.didNotArrive', { names: formatNames(names) });

/**
 * Adds picked photos to the open draft in order, and returns a message for each one that could not be added.
 * Cancel keeps those that are already in.
 */
export async function addPhotos(files: PickedFile[], job: Job = {}): Promise<string[]> {
  const { captures } = currentDraft();
  const picked = files.map(({ name }, index) => ({ pageId: newPageId(captures + index + 1), name }));
  const problems = new Set<string>();
  const note = (error: unknown) => void problems.add(describeError(error));
  let tried = 0;
  try {
    // If even this cannot be written, each photo will say so for itself.
    await changeDraft(() => ({ picked, captures: captures + files.length })).catch(() => {});
    for (; tried < files.length; tried++) {
      if (files.length > 1) await checkpoint(job, tried, files.length);
      await addPhoto(files[tried], picked[tried].pageId).catch(note);
    }
  } catch (error) {
    if (!(error instanceof Cancelled)) throw error;
    problems.add(describeMissing(files.slice(tried).map(({ name }) => name)));
  } finally {
    await Promise.allSettled(files.map((file) => file.release()));
  }
  await changeDraft(() => ({ picked: [] })).catch(() => {});
  return [...problems];
}

export const setCaptureMode = (mode: CaptureMode) => changeDraft(() => ({ mode, awaitsBack: false }));

export const setAwaitsBack = (awaitsBack: boolean) => changeDraft(() => ({ awaitsBack }));
