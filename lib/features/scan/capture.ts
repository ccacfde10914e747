import type { PickedFile } from '@/lib/device/files/pickedFile';
import { newId } from '@/lib/device/runtime/ids';
import { Cancelled, describeError, TransientError, UserError } from '@/lib/errors';
import { useStoredSettings } from '@/lib/features/settings/settings';
import { say } from '@/lib/i18n';
import { formatNames } from '@/lib/i18n/format';
import { FULL_FRAME } from '@/lib/imaging/geometry';
import { refuseOversizedFile } from '@/lib/imaging/import/photo';
import { checkpoint, partOf, type Job } from '@/lib/job';
import { writeIfItFits } from '@/lib/storage/freeSpace';
import { discardFiles } from '@/lib/storage/library';

import {
  CROP_STEPS,
  lacksFront,
  pageToRetake,
  roomLeft,
  type CaptureMode,
  type Draft,
  type DraftPage,
} from './draft';
import { capturePath, photoPath } from './draftFolder';
import { changeDraft, currentDraft } from './draftStore';
import { filesOfPage } from './keptFiles';
import { storeOriginals, type Original } from './originals';
import { captureNumber, isPiece } from './pageIds';

function nextSide({ mode, awaitsBack }: Draft): DraftPage['side'] {
  if (mode !== 'frontBack') return null;
  return awaitsBack ? 'back' : 'front';
}

function placed(draft: Draft, added: DraftPage[]): Partial<Draft> {
  const retaken = pageToRetake(draft);
  if (retaken) {
    const pages = draft.pages.flatMap((page) => (page === retaken ? added : page));
    return { pages, removedIds: [...draft.removedIds, retaken.id], retakeOf: null };
  }
  const pages = lacksFront(draft) ? [...added, ...draft.pages] : [...draft.pages, ...added];
  return { pages, awaitsBack: pages[pages.length - 1].side === 'front' };
}

export function withNewPages(draft: Draft, originals: Original[]): Partial<Draft> {
  // A card's colours are part of what it proves, so it is left as photographed.
  const boost = useStoredSettings.getState().autoBoost && draft.purpose !== 'card';
  const retaken = pageToRetake(draft);
  const added = originals.map(({ pageId, focalLength }): DraftPage => ({
    id: pageId,
    crop: { corners: FULL_FRAME, rotation: 0, focalLength },
    look: retaken?.look ?? { filter: boost ? 'auto' : 'original', brightness: 0, contrast: 0 },
    side: retaken ? retaken.side : nextSide(draft),
    setByUser: { corners: false, rotation: false },
    flattensCurves: true,
    pending: [...CROP_STEPS],
    isConfirmed: false,
    isNew: true,
    // All of a piece is page. The detector would crop it to any card that it shows.
    ...(isPiece(pageId) && { side: null, detection: { corners: FULL_FRAME, sure: true }, pending: [] }),
  }));
  return { ...placed(draft, added), captures: Math.max(draft.captures, captureNumber(added[0].id)) };
}

const newPageId = (number: number) => `${number}-${newId()}`;

async function addPhoto(file: PickedFile, pageId: string, job?: Job): Promise<void> {
  const draft = currentDraft();
  if (roomLeft(draft) <= 0) throw new UserError(say('scan.noRoomFor', { name: file.name }));
  refuseOversizedFile(file.name, file.size);
  let originals: Original[];
  try {
    const bytes = await file.read();
    await writeIfItFits(capturePath(draft, pageId), bytes);
    originals = await storeOriginals(draft, { id: pageId, name: file.name, bytes }, job);
  } catch (error) {
    await discardFiles([photoPath(draft, pageId), capturePath(draft, pageId)]);
    if (error instanceof Cancelled) throw error;
    // A message about the file names it already.
    if (error instanceof UserError && !(error instanceof TransientError)) throw error;
    throw new UserError(say('scan.notAdded', { name: file.name, reason: describeError(error) }));
  }
  await changeDraft((current) => withNewPages(current, originals));
  await discardFiles([capturePath(draft, pageId)]);
  const retaken = pageToRetake(draft);
  if (retaken) await discardFiles(filesOfPage(draft, retaken));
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
  function note(error: unknown) {
    if (error instanceof Cancelled) throw error;
    problems.add(describeError(error));
  }
  let tried = 0;
  try {
    // If even this cannot be written, each photo will say so for itself.
    await changeDraft(() => ({ picked, captures: captures + files.length })).catch(() => {});
    for (; tried < files.length; tried++) {
      if (files.length > 1) await checkpoint(job, tried, files.length);
      const part = partOf(job, tried / files.length, (tried + 1) / files.length);
      await addPhoto(files[tried], picked[tried].pageId, part).catch(note);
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

/** The page stays until another photo has arrived to take its place, its side and its look. */
export const setRetake = (pageId: string | null) => changeDraft(() => ({ retakeOf: pageId }));
