import pLimit from 'p-limit';

import { graphics } from '@/lib/device/graphics/graphics';
import { thumbnailOfJpeg } from '@/lib/features/documents/thumbnail';
import { useStoredSettings } from '@/lib/features/settings/settings';
import type { Rotation } from '@/lib/imaging/edits';
import { renderThumbnail, THUMBNAIL_EDGE } from '@/lib/imaging/page';
import { checkpoint, type Job } from '@/lib/job';
import { QUALITIES, type Quality } from '@/lib/pdf/options';

import { completeCrop, takeCropStep } from './cropSteps';
import { editsKey, type Draft, type DraftPage } from './draft';
import { originalPath } from './draftFolder';
import { currentDraft, draftPage } from './draftStore';
import { drawPage } from './finishing';
import { keep, keptPath, readKept, type FilesToKeep } from './keptFiles';
import { borrowPhoto, isInMemory } from './photoSlot';
import { asDataUri, flatPreview, previewPath, surveyOf } from './previews';
import { savedJpeg } from './savedPages';

// Work that is done before Save asks for it, so that each photo is decoded once.

/** Each piece of this work holds a photo, so only one runs at a time. */
const oneByOne = pLimit(1);

/** Long enough for the next screen to fade in and start taking taps. */
const ARRIVAL_MS = 400;

export interface Thumbnail {
  uri: string;
  /** The `editsKey` and the rotation of the page that it shows. */
  edits: string;
  rotation: Rotation;
}

/** What Export will open with. */
function likelyQuality({ purpose, typed, pages }: Draft): Quality {
  if (purpose !== 'scan') return 'high';
  return (
    QUALITIES.find((quality) => quality === typed.quality) ??
    pages.find(({ saved }) => saved)?.saved?.quality ??
    useStoredSettings.getState().defaultQuality
  );
}

/** The last one that was drawn, which may be of earlier edits. */
export async function keptThumbnail(page: DraftPage): Promise<Thumbnail | null> {
  const bytes = await readKept(keptPath(page, 'thumbnail', {}));
  return bytes && page.thumbnail ? { ...page.thumbnail, uri: asDataUri(bytes) } : null;
}

async function keepThumbnail(page: DraftPage, bytes: Uint8Array, others?: FilesToKeep): Promise<Thumbnail> {
  const shown = { edits: editsKey(page), rotation: page.crop.rotation };
  await keep(page.id, { ...others, thumbnail: { ...shown, bytes } });
  return { ...shown, uri: asDataUri(bytes) };
}

/** Lets the screen draw, and is where the work can be stopped. */
const pause = (signal?: AbortSignal) => checkpoint({ signal }, 0, 1);

/** Keeps the page as Save will want it. */
async function finishAhead(page: DraftPage, signal?: AbortSignal): Promise<void> {
  const [survey, files] = await surveyOf(page);
  await pause(signal);
  const quality = likelyQuality(currentDraft());
  const { jpeg, thumbnail } = await drawPage(page, quality, survey);
  await keepThumbnail(page, thumbnail, {
    ...files,
    finished: { edits: editsKey(page), quality, bytes: jpeg },
  });
}

/** By way of the preview, in steps: finishing the page would hold the thread twice as long as any of them. */
async function redrawThumbnail(page: DraftPage, signal?: AbortSignal): Promise<Uint8Array> {
  const saved = await savedJpeg(page);
  if (saved) return thumbnailOfJpeg(saved);
  if (!previewPath(page)) (await borrowPhoto(originalPath(currentDraft(), page.id))).release();
  await pause(signal);
  const flat = await flatPreview(page.id);
  try {
    await pause(signal);
    return await graphics.whileAllowed(() => renderThumbnail(graphics, flat, page.look, THUMBNAIL_EDGE));
  } finally {
    flat.image.dispose();
  }
}

export function drawThumbnail(pageId: string, signal?: AbortSignal): Promise<Thumbnail> {
  return oneByOne(async () => {
    await pause(signal);
    const page = await completeCrop(pageId);
    const kept = await keptThumbnail(page);
    return kept?.edits === editsKey(page) ? kept : keepThumbnail(page, await redrawThumbnail(page, signal));
  });
}

/** Draws what the later steps need of a confirmed page, if its photo is in memory. They redo what fails. */
export async function preparePage(pageId: string, { signal }: Job = {}, delayMs = 0): Promise<void> {
  const draft = currentDraft();
  const [first, ...others] = draft.pages.filter(({ isNew }) => isNew);
  // A lone photo stays in memory until it is needed, and its filter may yet change.
  if (draft.purpose === 'text' || (draft.mode === 'single' && others.length === 0)) return;
  const [page, path] = [draftPage(pageId), originalPath(draft, pageId)];
  if (!isInMemory(path) || keptPath(page, 'finished', { edits: editsKey(page) })) return;
  const loan = borrowPhoto(path).catch(() => null);
  await oneByOne(async () => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (draft.purpose === 'scan' && first?.id === pageId) (await flatPreview(pageId)).image.dispose();
    await finishAhead(await completeCrop(pageId), signal);
  }).catch(() => {});
  (await loan)?.release();
}

/** The same, behind the next screen. It waits only for earlier pages, so that quick taps pile up no photos. */
export async function preparePageLater(pageId: string): Promise<void> {
  await oneByOne(() => {});
  void preparePage(pageId, {}, ARRIVAL_MS).catch(() => {});
}

/** One step of the crop of a photo that has yet to open. */
export const takeCropStepAhead = (pageId: string, isWanted: () => boolean) =>
  oneByOne(async () => isWanted() && takeCropStep(pageId));
