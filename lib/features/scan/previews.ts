import { toBase64 } from '@exodus/bytes/base64.js';
import type { SkImage } from '@shopify/react-native-skia';
import pLimit from 'p-limit';

import { graphics } from '@/lib/device/graphics/graphics';
import { newId } from '@/lib/device/runtime/ids';
import { encodeJpeg } from '@/lib/imaging/drawing/jpeg';
import type { Crop, Look } from '@/lib/imaging/edits';
import { flatten } from '@/lib/imaging/flatten/flatten';
import { decodeImage } from '@/lib/imaging/import/photo';
import { renderThumbnail } from '@/lib/imaging/page';
import { checkpoint } from '@/lib/job';
import { readFile } from '@/lib/storage/library';

import { currentPreviewPath, type DraftPage } from './draft';
import { photoPath, previewPath } from './draftFolder';
import { changePage, draftPage, currentDraft, writeIntoDraft } from './draftStore';
import { withPhoto } from './photoSlot';

const PREVIEW_EDGE = 1280;
const PREVIEW_QUALITY = 90;

async function keptPreview(page: DraftPage): Promise<SkImage | null> {
  const path = currentPreviewPath(page);
  return path ? decodeImage(graphics, await readFile(path)) : null;
}

async function keepPreview({ id, crop }: DraftPage, flat: SkImage): Promise<void> {
  const draft = currentDraft();
  const path = previewPath(draft, newId());
  await writeIntoDraft(draft, path, encodeJpeg(flat, PREVIEW_QUALITY));
  await changePage(id, () => ({ preview: { path, crop: JSON.stringify(crop) } }));
}

/** The page flattened at screen size with no filter, which the caller disposes. */
export async function flatPreview(pageId: string): Promise<SkImage> {
  const page = draftPage(pageId);
  // The copy on disk only saves time, so failing to read or write it costs nothing else.
  const kept = await keptPreview(page).catch(() => null);
  if (kept) return kept;
  const flat = await withPhoto(photoPath(currentDraft(), pageId), (photo) =>
    flatten(graphics, photo, page.crop, PREVIEW_EDGE),
  );
  await keepPreview(page, flat).catch(() => {});
  return flat;
}

/** A small picture of a flattened page in each look, as data URIs. */
export function thumbnailsOf(flat: SkImage, edge: number, looks: Look[]): string[] {
  return looks.map(
    (look) => `data:image/jpeg;base64,${toBase64(renderThumbnail(graphics, flat, look, edge))}`,
  );
}

const GRID_EDGE = 420;
const oneByOne = pLimit(1);
/** Keyed by the crop object, so that an entry goes when its page does. */
const gridThumbnails = new WeakMap<Crop, { look: Look; uri: string }>();

export function knownThumbnail({ crop, look }: Pick<DraftPage, 'crop' | 'look'>): string | undefined {
  const known = gridThumbnails.get(crop);
  return known?.look === look ? known.uri : undefined;
}

/** Draws a page for the Pages grid, one page at a time with a pause between, so that the grid keeps scrolling. */
export function drawThumbnail(pageId: string, signal: AbortSignal): Promise<string> {
  return oneByOne(async () => {
    await checkpoint({ signal }, 0, 1);
    const { crop, look } = draftPage(pageId);
    const flat = await flatPreview(pageId);
    const [uri] = await graphics
      .whileAllowed(() => thumbnailsOf(flat, GRID_EDGE, [look]))
      .finally(() => flat.dispose());
    gridThumbnails.set(crop, { look, uri });
    return uri;
  });
}
