import { TransientError, UserError } from '@/lib/errors';
import { say } from '@/lib/i18n';
import { checkpoint, type Job } from '@/lib/job';
import { discardFiles, library, query } from '@/lib/storage/library';
import type { Document } from '@/lib/storage/records';

import { describeMissing, withNewPages } from './capture';
import { emptyDraft, missingFromPick, type Draft } from './draft';
import {
  capturePath,
  lastCapturedAt,
  listDrafts,
  listPhotoIds,
  photoPath,
  previewFolder,
  readManifest,
  removeDraftFolder,
  type DraftName,
} from './draftFolder';
import { afterDraftWrites, changeDraft, useDraftStore } from './draftStore';
import { editedDocument, editName, freshEdit, withoutDocument } from './editDraft';
import { storeOriginals } from './originals';
import { captureOf, isPiece } from './pageIds';
import { changesNothing } from './savedPages';

export interface UnsavedDraft extends DraftName {
  pageCount: number;
  /** Photos of a pick that an interruption kept from arriving. */
  missingCount: number;
  /** Of its first page. */
  picturePath: string | null;
  capturedAt: number;
  /** The saved scan that it changes. */
  edited: Document | null;
}

/** What is known of a draft apart from its photos. An edit with no manifest is its document as it was saved. */
async function recall(name: DraftName): Promise<Draft | null> {
  const [manifest, document] = [await readManifest(name), await editedDocument(name)];
  if (document) return manifest ?? freshEdit(document);
  if (!manifest?.editOf) return manifest;
  // They show the pages of the deleted document.
  await discardFiles([previewFolder(name)]);
  return withoutDocument(manifest);
}

async function survey(name: DraftName) {
  const manifest = await recall(name);
  const onDisk = await listPhotoIds(name);
  const removedIds = manifest?.removedIds ?? [];
  const listedIds = [...(manifest?.pages.map(({ id }) => id) ?? []), ...removedIds];
  // A long picture is its capture until a manifest lists its pieces, and its pieces from then on.
  const cutIds = listedIds.filter(isPiece).map(captureOf);
  const halfCutIds = onDisk.filter(
    (id) => isPiece(id) && !listedIds.includes(id) && onDisk.includes(captureOf(id)),
  );
  const passedOver = new Set([...removedIds, ...cutIds, ...halfCutIds]);
  const savedIds = manifest?.pages.filter(({ saved }) => saved).map(({ id }) => id) ?? [];
  const photoIds = [...savedIds, ...onDisk.filter((id) => !passedOver.has(id))];
  return { manifest, onDisk, halfCutIds, photoIds };
}

async function wasSaved({ id }: DraftName, edited: Document | null): Promise<boolean> {
  if (edited) return editName(edited).id !== id;
  return query(async ({ documents, cards, unsavedTexts }) =>
    Boolean((await documents.get(id)) ?? (await cards.get(id)) ?? (await unsavedTexts.get(id))),
  );
}

function firstPicture(name: DraftName, manifest: Draft | null, photoIds: string[]): string | null {
  const page = manifest?.pages.find(({ id }) => photoIds.includes(id));
  const pageId = page?.id ?? photoIds.at(0);
  return (
    (page?.thumbnail ?? page?.preview)?.path ??
    page?.saved?.processedPath ??
    (pageId ? photoPath(name, pageId) : null)
  );
}

/** The drafts that wait on disk, newest first. Those that were saved, or hold nothing new, are cleared away. */
export async function findUnsavedDrafts(): Promise<UnsavedDraft[]> {
  const unsaved: UnsavedDraft[] = [];
  const isOpen = ({ id }: DraftName) => useDraftStore.getState().draft?.id === id;
  const closed = (await listDrafts()).filter((name) => !isOpen(name));
  // One that has only just closed may look unchanged until its last write lands.
  await afterDraftWrites();
  for (const name of closed) {
    const { manifest, photoIds } = await survey(name);
    const missingCount = manifest ? missingFromPick(manifest, photoIds).length : 0;
    const edited = await editedDocument(name);
    const saved = await wasSaved(name, edited);
    if (isOpen(name)) continue;
    const unchangedCount = manifest && changesNothing(manifest) ? manifest.pages.length : 0;
    if (saved || photoIds.length + missingCount === unchangedCount) {
      await removeDraftFolder(name).catch(() => {});
      continue;
    }
    // A draft that is discarded meanwhile has no time, and is gone from the next listing.
    const capturedAt = await lastCapturedAt(name).catch(() => 0);
    const picturePath = firstPicture(name, manifest, photoIds);
    unsaved.push({ ...name, pageCount: photoIds.length, missingCount, picturePath, capturedAt, edited });
  }
  return unsaved.sort((a, b) => b.capturedAt - a.capturedAt);
}

export const findWaitingEdit = async ({ id }: Document) =>
  (await findUnsavedDrafts()).find(({ edited }) => edited?.id === id);

/** Call before dropping a scan's originals: an edit needs them, and holds readable previews of them. */
export async function refuseWhileEditWaits(document: Document): Promise<void> {
  if (await findWaitingEdit(document)) throw new UserError(say('edit.waits', { name: document.name }));
}

/** Imports a photo that the manifest never heard of. A kill may have left its original half written. */
async function adopt(draft: Draft, pageId: string): Promise<Draft> {
  const { files } = library();
  const capture = capturePath(draft, pageId);
  const name = say('scan.recoveredPhoto');
  const originals = (await files.exists(capture))
    ? await storeOriginals(draft, { id: pageId, name, bytes: await files.read(capture) })
    : [{ pageId, focalLength: null }];
  return { ...draft, ...withNewPages(draft, originals) };
}

/** Opens a draft from disk with every photo that can be had, and returns what the user should know. */
export async function resumeDraft(name: DraftName, job: Job = {}): Promise<string[]> {
  const { manifest, onDisk, halfCutIds, photoIds } = await survey(name);
  await discardFiles(halfCutIds.map((id) => photoPath(name, id)));
  const known = manifest?.pages ?? [];
  const pages = known.filter(({ id }) => photoIds.includes(id));
  const strays = photoIds.filter((id) => !known.some((page) => page.id === id));
  let draft = { ...(manifest ?? emptyDraft(name.id, name.purpose)), pages };
  let lost = known.length - pages.length;

  for (const [index, pageId] of strays.entries()) {
    await checkpoint(job, index, strays.length);
    try {
      draft = await adopt(draft, pageId);
    } catch (error) {
      // Only an unreadable photo is given up. Anything else, a full disk for one, may pass.
      if (!(error instanceof UserError) || error instanceof TransientError) throw error;
      draft = { ...draft, removedIds: [...draft.removedIds, pageId] };
      // A picked photo that was cut short is named with the others that did not arrive.
      if (!draft.picked.some((photo) => photo.pageId === pageId)) lost++;
    }
  }

  const missing = missingFromPick(
    draft,
    draft.pages.map(({ id }) => id),
  );
  useDraftStore.setState({ draft });
  // A scan must open on a full disk too, since deleting its pages is a way to make room.
  const wasStored = await changeDraft(() => ({ picked: [], retakeOf: null })).then(
    () => true,
    () => false,
  );
  const stalePhotos = draft.removedIds.map((id) => photoPath(draft, id));
  if (wasStored) await discardFiles([...onDisk.map((id) => capturePath(draft, id)), ...stalePhotos]);
  return [
    ...(missing.length > 0 ? [describeMissing(missing)] : []),
    ...(lost > 0 ? [say('scan.photosLost', { count: lost })] : []),
    ...(!manifest && strays.length > 1 ? [say('scan.editsLost')] : []),
  ];
}
