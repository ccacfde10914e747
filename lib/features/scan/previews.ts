import { toBase64 } from '@exodus/bytes/base64.js';
import pLimit from 'p-limit';

import { graphics } from '@/lib/device/graphics/graphics';
import { newId } from '@/lib/device/runtime/ids';
import { thumbnailOfJpeg } from '@/lib/features/documents/thumbnail';
import { encodeJpeg } from '@/lib/imaging/drawing/jpeg';
import type { Crop, Look, Rotation } from '@/lib/imaging/edits';
import type { Preview } from '@/lib/imaging/filters/applyLook';
import { flatten } from '@/lib/imaging/flatten/flatten';
import { decodeImage } from '@/lib/imaging/import/photo';
import { renderThumbnail } from '@/lib/imaging/page';
import { surveyPage, type Survey } from '@/lib/imaging/survey/survey';
import { decodeSurvey, encodeSurvey } from '@/lib/imaging/survey/surveyFile';
import { checkpoint } from '@/lib/job';
import { readFile } from '@/lib/storage/library';

import { completeCrop } from './cropSteps';
import { cropKey, currentPreviewPath, type DraftPage } from './draft';
import { originalPath, previewPath } from './draftFolder';
import { changePage, draftPage, currentDraft, writeIntoDraft } from './draftStore';
import { withPhoto } from './photoSlot';
import { savedJpeg } from './savedPages';

const PREVIEW_EDGE = 1280;
const PREVIEW_QUALITY = 90;

const surveyPath = (preview: string) => `${preview}.survey`;

// The copies on disk only save time, so failing to read or write them costs nothing else.

/** The survey that the page's previews were drawn from, if it is on disk and of the crop that the page has now. */
export async function keptSurvey(page: DraftPage): Promise<Survey | undefined> {
  const path = currentPreviewPath(page);
  if (!path) return undefined;
  return readFile(surveyPath(path))
    .then(decodeSurvey)
    .catch(() => undefined);
}

async function keptPreview(page: DraftPage): Promise<Preview | null> {
  const [path, survey] = [currentPreviewPath(page), await keptSurvey(page)];
  return path && survey ? { image: decodeImage(graphics, await readFile(path)), survey } : null;
}

async function keepPreview({ id, crop }: DraftPage, { image, survey }: Preview): Promise<void> {
  const draft = currentDraft();
  const path = previewPath(draft, newId());
  await writeIntoDraft(draft, path, encodeJpeg(image, PREVIEW_QUALITY));
  await writeIntoDraft(draft, surveyPath(path), encodeSurvey(survey));
  await changePage(id, () => ({ preview: { path, crop: cropKey(crop) } }));
}

/** The caller disposes its image. */
export async function flatPreview(pageId: string): Promise<Preview> {
  const page = await completeCrop(pageId);
  const kept = await keptPreview(page).catch(() => null);
  if (kept) return kept;
  const path = originalPath(currentDraft(), pageId);
  const survey = await withPhoto(path, (photo) => surveyPage(graphics, photo, page.crop));
  const image = await withPhoto(path, (photo) => flatten(graphics, photo, page.crop, PREVIEW_EDGE));
  await keepPreview(page, { image, survey }).catch(() => {});
  return { image, survey };
}

const asDataUri = (jpeg: Uint8Array) => `data:image/jpeg;base64,${toBase64(jpeg)}`;

/** A small picture of a flattened page in each look, as data URIs. */
export function thumbnailsOf(flat: Preview, edge: number, looks: Look[]): string[] {
  return looks.map((look) => asDataUri(renderThumbnail(graphics, flat, look, edge)));
}

const GRID_EDGE = 420;
const oneByOne = pLimit(1);

export interface Thumbnail {
  uri: string;
  look: Look;
  rotation: Rotation;
}

/** Keyed by the crop object, so that an entry goes when its page does. */
const gridThumbnails = new WeakMap<Crop, Thumbnail>();

export function knownThumbnail({ crop, look }: Pick<DraftPage, 'crop' | 'look'>): Thumbnail | undefined {
  const known = gridThumbnails.get(crop);
  return known?.look === look ? known : undefined;
}

async function gridPicture(page: DraftPage): Promise<string> {
  const finished = await savedJpeg(page);
  if (finished) return asDataUri(await thumbnailOfJpeg(finished, GRID_EDGE));
  const flat = await flatPreview(page.id);
  return graphics
    .whileAllowed(() => thumbnailsOf(flat, GRID_EDGE, [page.look])[0])
    .finally(() => flat.image.dispose());
}

/** Draws a page for the Pages grid, one page at a time with a pause between, so that the grid keeps scrolling. */
export function drawThumbnail(pageId: string, signal: AbortSignal): Promise<Thumbnail> {
  return oneByOne(async () => {
    await checkpoint({ signal }, 0, 1);
    const page = draftPage(pageId);
    const thumbnail = { uri: await gridPicture(page), look: page.look, rotation: page.crop.rotation };
    gridThumbnails.set(page.crop, thumbnail);
    return thumbnail;
  });
}
