import { graphics } from '@/lib/device/graphics/graphics';
import { TransientError } from '@/lib/errors';
import { detectPage } from '@/lib/imaging/detect/detector';
import { isSameCrop, type Look, type Rotation } from '@/lib/imaging/edits';
import { FULL_FRAME, type Quad } from '@/lib/imaging/geometry';
import { discardFiles } from '@/lib/storage/library';

import { pagesOfSamePhoto, type DraftPage } from './draft';
import { photoPath } from './draftFolder';
import { changeDraft, changePage, draftPage, currentDraft } from './draftStore';
import { withPhoto } from './photoSlot';
import { flatPreview } from './previews';

/** Runs the detector once for a page. Its corners become the crop unless the user has set their own. */
export async function detectCorners(pageId: string): Promise<void> {
  if (draftPage(pageId).detection !== undefined) return;
  const detection = await withPhoto(photoPath(currentDraft(), pageId), (photo) =>
    detectPage(graphics, photo),
  );
  await changePage(pageId, ({ crop, stage }) => ({
    detection,
    crop: detection && stage === 'fresh' ? { ...crop, corners: detection.corners } : crop,
  }));
}

/** The user's say in a crop. Null corners are left to the detector, whenever it answers. */
export interface CropChoice {
  corners: Quad | null;
  rotation: Rotation;
}

export const cropChoiceOf = ({ crop: { corners, rotation }, stage }: DraftPage): CropChoice => ({
  corners: stage === 'fresh' ? null : corners,
  rotation,
});

export const editCrop = (pageId: string, changes: Partial<CropChoice>) =>
  changePage(pageId, (page) => {
    const { corners, rotation } = { ...cropChoiceOf(page), ...changes };
    const unconfirmed = corners ? 'edited' : 'fresh';
    return {
      crop: { ...page.crop, rotation, corners: corners ?? page.detection?.corners ?? FULL_FRAME },
      stage: page.stage === 'confirmed' ? page.stage : unconfirmed,
    };
  });

export async function confirmCrop(pageId: string): Promise<void> {
  // Confirm can come before the detector has answered. A page that it fails on is kept whole, as Crop shows it.
  if (draftPage(pageId).stage === 'fresh') {
    await detectCorners(pageId).catch((error: unknown) => {
      if (error instanceof TransientError) throw error;
    });
  }
  // One Confirm does for all the pieces of a long picture, unless this one was cropped or turned.
  const { crop } = draftPage(pageId);
  const alike = pagesOfSamePhoto(currentDraft(), pageId).filter((page) => isSameCrop(page.crop, crop));
  await changeDraft(({ pages }) => ({
    pages: pages.map((page) => (alike.includes(page) ? { ...page, stage: 'confirmed' } : page)),
  }));
  // Flattening now, while the photo is in memory, saves decoding it again for Enhance and Pages.
  (await flatPreview(pageId)).image.dispose();
}

export const markEnhanced = () =>
  changeDraft(({ pages }) => ({ pages: pages.map((page) => ({ ...page, isNew: false })) }));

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
  await changeDraft(() => ({
    pages: draft.pages.filter((page) => !removed.includes(page)),
    removedIds: [...draft.removedIds, ...ids],
    // Retaking either side of a pair asks for that same side again.
    awaitsBack: removed.includes(last)
      ? draft.mode === 'frontBack' && last.side === 'back'
      : draft.awaitsBack,
  }));
  await discardFiles(ids.map((id) => photoPath(draft, id)));
}

export const removePage = async (pageId: string) => removePages([draftPage(pageId)]);

/** Removes a page, and any others that were cut from the same picture. */
export const removePhoto = async (pageId: string) => removePages(pagesOfSamePhoto(currentDraft(), pageId));
