import { isSameCrop, turnedRight, type Look } from '@/lib/imaging/edits';
import { discardFiles } from '@/lib/storage/library';

import { afterChoice, type CropChoice, type CropState } from './cropChoice';
import { completeCrop } from './cropSteps';
import { pagesOfSamePhoto, type DraftPage } from './draft';
import { changeDraft, changePage, draftPage, currentDraft } from './draftStore';
import { filesOfPage } from './keptFiles';

export const editCrop = (pageId: string, changes: Partial<CropChoice>) =>
  changePage(pageId, (page) => afterChoice(page, changes));

export const rotatePage = (pageId: string) =>
  editCrop(pageId, { rotation: turnedRight(draftPage(pageId).crop.rotation) });

export const restoreCrop = (pageId: string, { crop, setByUser, flattensCurves, pending }: CropState) =>
  changePage(pageId, () => ({ crop, setByUser, flattensCurves, pending }));

export async function confirmCrop(pageId: string): Promise<void> {
  const { crop } = await completeCrop(pageId);
  // One Confirm does for all the pieces of a long picture, unless this one was cropped or turned.
  const alike = pagesOfSamePhoto(currentDraft(), pageId).filter((page) => isSameCrop(page.crop, crop));
  await changeDraft(({ pages }) => ({
    pages: pages.map((page) => (alike.includes(page) ? { ...page, isConfirmed: true } : page)),
  }));
}

/** The next photo then starts afresh: Enhance opens on it, and in front/back mode it is a front. */
export async function markReviewed(): Promise<void> {
  const { pages, awaitsBack } = currentDraft();
  const arrived = pages.filter(({ isNew, isConfirmed }) => isNew && isConfirmed);
  if (arrived.length === 0 && !awaitsBack) return;
  await changeDraft(() => ({
    pages: pages.map((page) => (arrived.includes(page) ? { ...page, isNew: false } : page)),
    awaitsBack: false,
  }));
}

export const editLook = (pageId: string, changes: Partial<Look>) =>
  changePage(pageId, ({ look }) => ({ look: { ...look, ...changes } }));

export const applyLookToAll = (look: Look) =>
  changeDraft(({ pages }) => ({ pages: pages.map((page) => ({ ...page, look })) }));

export function movePage(pageId: string, toIndex: number): Promise<void> {
  return changeDraft(({ pages }) => {
    const reordered = pages.filter(({ id }) => id !== pageId);
    reordered.splice(toIndex, 0, draftPage(pageId));
    return { pages: reordered };
  });
}

async function removePages(removed: DraftPage[]): Promise<void> {
  const draft = currentDraft();
  const ids = removed.map(({ id }) => id);
  const last = draft.pages[draft.pages.length - 1];
  const pages = draft.pages.filter((page) => !removed.includes(page));
  // A back that is discarded as soon as it is taken is asked for again, as long as its front is there.
  const asksAgain =
    draft.mode === 'frontBack' && last.isNew && last.side === 'back' && pages.at(-1)?.side === 'front';
  await changeDraft(() => ({
    pages,
    removedIds: [...draft.removedIds, ...ids],
    awaitsBack: removed.includes(last) ? asksAgain : draft.awaitsBack,
  }));
  await discardFiles(removed.flatMap((page) => filesOfPage(draft, page)));
}

export const removePage = async (pageId: string) => removePages([draftPage(pageId)]);

/** Removes a page, and any others that were cut from the same picture. */
export const removePhoto = async (pageId: string) => removePages(pagesOfSamePhoto(currentDraft(), pageId));
