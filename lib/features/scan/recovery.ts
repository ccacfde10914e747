import { UserError } from '@/lib/errors';
import { say } from '@/lib/i18n';
import { checkpoint, type Job } from '@/lib/job';
import { StorageFull } from '@/lib/storage/freeSpace';
import { discardFiles, library, query } from '@/lib/storage/library';

import { storeOriginal, withNewPage } from './capture';
import { emptyDraft, type Draft } from './draft';
import {
  capturePath,
  listDrafts,
  listPhotoIds,
  photoPath,
  readManifest,
  removeDraftFolder,
  type DraftName,
} from './draftFolder';
import { changeDraft, useDraftStore } from './draftStore';

export interface UnsavedDraft extends DraftName {
  pageCount: number;
}

async function survey(name: DraftName) {
  const manifest = await readManifest(name);
  const photoIds = (await listPhotoIds(name)).filter((id) => !manifest?.removedIds.includes(id));
  return { manifest, photoIds };
}

const wasSaved = ({ id }: DraftName) =>
  query(async ({ documents, cards }) => Boolean((await documents.get(id)) ?? (await cards.get(id))));

/** The drafts that wait on disk. Those that were saved, or hold no photo, are cleared away. */
export async function findUnsavedDrafts(): Promise<UnsavedDraft[]> {
  const unsaved: UnsavedDraft[] = [];
  for (const name of await listDrafts()) {
    const { photoIds } = await survey(name);
    const saved = await wasSaved(name);
    if (useDraftStore.getState().draft?.id === name.id) continue;
    if (saved || photoIds.length === 0) await removeDraftFolder(name).catch(() => {});
    else unsaved.push({ ...name, pageCount: photoIds.length });
  }
  return unsaved;
}

/** Imports a photo that the manifest never heard of. A kill may have left its original half written. */
async function adopt(draft: Draft, pageId: string): Promise<Draft> {
  const { files } = library();
  const capture = capturePath(draft, pageId);
  const focalLength = (await files.exists(capture))
    ? await storeOriginal(draft, pageId, await files.read(capture), say('scan.recoveredPhoto'))
    : null;
  return { ...draft, ...withNewPage(draft, pageId, focalLength) };
}

/** Opens a draft from disk with every photo that can be had, and returns what the user should know. */
export async function resumeDraft(name: DraftName, job: Job = {}): Promise<string[]> {
  const { manifest, photoIds } = await survey(name);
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
      if (!(error instanceof UserError) || error instanceof StorageFull) throw error;
      draft = { ...draft, removedIds: [...draft.removedIds, pageId] };
      lost++;
    }
  }

  useDraftStore.setState({ draft });
  await changeDraft(() => ({}));
  const stalePhotos = draft.removedIds.map((id) => photoPath(draft, id));
  await discardFiles([...photoIds.map((id) => capturePath(draft, id)), ...stalePhotos]);
  return [
    ...(lost > 0 ? [say('scan.photosLost', { count: lost })] : []),
    ...(!manifest && strays.length > 1 ? [say('scan.editsLost')] : []),
  ];
}
