import { mapQuad } from '@/lib/imaging/geometry';
import type { Quality } from '@/lib/pdf/options';
import { library } from '@/lib/storage/library';
import type { Page } from '@/lib/storage/records';

import { editsKey, type Draft, type DraftPage } from './draft';
import { captureNumber } from './pageIds';

/** A saved page as a draft holds it. Its crop counts as the user's, so nothing bends or turns it unasked. */
export function pageFromRow(row: Page, quality: Quality | null): DraftPage {
  const { originalPath, processedPath, rotation, focalLength, bend, filter, brightness, contrast } = row;
  // In the form that a manifest gives back, so that the key still matches after a restart.
  const corners = mapQuad(row.corners, ({ x, y }) => ({ x, y }));
  const crop = { corners, rotation, focalLength, ...(bend && { bend }) };
  const look = { filter, brightness, contrast };
  return {
    id: `${row.index + 1}-${row.id}`,
    crop,
    look,
    side: row.side,
    setByUser: { corners: true, rotation: true },
    flattensCurves: row.flattensCurves,
    pending: [],
    isConfirmed: true,
    isNew: false,
    saved: { originalPath, processedPath, edits: editsKey({ crop, look }), quality },
  };
}

const isAsSaved = (page: DraftPage) => page.saved !== undefined && page.saved.edits === editsKey(page);

/** True of an edit that would leave its document as it is. */
export const changesNothing = ({ editOf, pages, typed }: Draft) =>
  pages.length === editOf?.pageCount &&
  pages.every((page, index) => isAsSaved(page) && captureNumber(page.id) === index + 1) &&
  Object.keys(typed).length === 0;

/** The finished image of a saved page that has not been changed. One that has gone missing can be drawn again. */
export async function savedJpeg(page: DraftPage): Promise<Uint8Array | null> {
  const { files } = library();
  const path = isAsSaved(page) && page.saved?.processedPath;
  return path && (await files.exists(path)) ? files.read(path) : null;
}
