import pLimit from 'p-limit';
import { create } from 'zustand';

import { newId } from '@/lib/device/runtime/ids';
import { Cancelled } from '@/lib/errors';
import { say } from '@/lib/i18n';
import { writeIfItFits } from '@/lib/storage/freeSpace';
import { announceChange } from '@/lib/storage/library';
import { StorageFull } from '@/lib/storage/storageFull';

import { emptyDraft, type Draft, type DraftPage, type Purpose } from './draft';
import { removeDraftFolder, writeManifest, type DraftName } from './draftFolder';
import { forgetPhoto } from './photoSlot';

/** The draft that the scan screens are working on. Others wait on disk. */
export const useDraftStore = create<{ draft: Draft | null }>(() => ({ draft: null }));

/** Every write to a draft's folder takes its turn here, so that none lands after the folder is removed. */
const inTurn = pLimit(1);
let lastWritten: Draft | null = null;

export function currentDraft(): Draft {
  const { draft } = useDraftStore.getState();
  // Work that outlives its scan has nothing left to do.
  if (!draft) throw new Cancelled();
  return draft;
}

export function draftPage(pageId: string): DraftPage {
  const page = currentDraft().pages.find(({ id }) => id === pageId);
  if (!page) throw new Cancelled();
  return page;
}

/** Nothing reaches the disk until the first photo. */
export function startDraft(purpose: Purpose, folderId: string | null = null): void {
  useDraftStore.setState({ draft: { ...emptyDraft(newId(), purpose), folderId } });
}

/** Changes the draft at once, and resolves when the change is on disk. Quick changes share one write. */
export function changeDraft(change: (draft: Draft) => Partial<Draft>): Promise<void> {
  const draft = { ...currentDraft(), ...change(currentDraft()) };
  useDraftStore.setState({ draft });
  return inTurn(async () => {
    const current = useDraftStore.getState().draft;
    const newest = current?.id === draft.id ? current : draft;
    if (newest === lastWritten || newest.captures === 0) return;
    await writeManifest(newest).catch((error: unknown) => {
      // The change stands on screen, and the next write that succeeds stores it too.
      throw error instanceof StorageFull ? new StorageFull(say('scan.changeNotStored')) : error;
    });
    lastWritten = newest;
  });
}

const withPageChanged = (
  { pages }: Draft,
  pageId: string,
  change: (page: DraftPage) => Partial<DraftPage>,
) => ({
  pages: pages.map((page) => (page.id === pageId ? { ...page, ...change(page) } : page)),
});

export function changePage(pageId: string, change: (page: DraftPage) => Partial<DraftPage>): Promise<void> {
  return changeDraft((draft) => withPageChanged(draft, pageId, change));
}

/** For what can be worked out again. It reaches the disk with the next change that does. */
export function changePageInMemory(pageId: string, changes: Partial<DraftPage>): void {
  const draft = currentDraft();
  useDraftStore.setState({ draft: { ...draft, ...withPageChanged(draft, pageId, () => changes) } });
}

/** Adds a file to a draft's folder, unless the draft has closed by its turn. */
export function writeIntoDraft(draft: DraftName, path: string, bytes: Uint8Array): Promise<void> {
  return inTurn(async () => {
    if (currentDraft().id === draft.id) await writeIfItFits(path, bytes);
  });
}

export const afterDraftWrites = () => inTurn(() => {});

function forgetDraft(): void {
  useDraftStore.setState({ draft: null });
  forgetPhoto();
}

/** Leaves the draft on disk for later. */
export async function closeDraft(): Promise<void> {
  forgetDraft();
  await inTurn(announceChange);
}

export async function discardDraft(draft: DraftName): Promise<void> {
  if (useDraftStore.getState().draft?.id === draft.id) forgetDraft();
  await inTurn(() => removeDraftFolder(draft)).finally(announceChange);
}

/** After a save. A folder that will not go is removed at the next launch, so the save still stands. */
export const retireDraft = (draft: DraftName) => discardDraft(draft).catch(() => {});
