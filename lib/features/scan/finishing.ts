import { graphics } from '@/lib/device/graphics/graphics';
import { TransientError, UserError } from '@/lib/errors';
import { say } from '@/lib/i18n';
import { renderPage } from '@/lib/imaging/page';
import type { Survey } from '@/lib/imaging/survey/survey';
import { checkpoint, type Job } from '@/lib/job';
import { PAGE_QUALITY, type Quality } from '@/lib/pdf/options';

import { completeCrop } from './cropSteps';
import { editsKey, type Draft, type DraftPage } from './draft';
import { originalPath } from './draftFolder';
import { currentDraft } from './draftStore';
import { keptPath, readKept } from './keptFiles';
import { borrowPhoto, withPhoto } from './photoSlot';
import { keptSurvey } from './previews';
import { savedJpeg } from './savedPages';

export const drawPage = ({ id, crop, look }: DraftPage, quality: Quality, survey?: Survey) =>
  withPhoto(originalPath(currentDraft(), id), (photo) =>
    renderPage(graphics, photo, crop, look, PAGE_QUALITY[quality], survey),
  );

async function finishedAhead(page: DraftPage, quality: Quality) {
  const edits = editsKey(page);
  const jpeg = page.pending.length === 0 && (await readKept(keptPath(page, 'finished', { edits, quality })));
  return jpeg && { page, jpeg, thumbnail: await readKept(keptPath(page, 'thumbnail', { edits })) };
}

async function finishNow(draft: Draft, index: number, quality: Quality) {
  const { id } = draft.pages[index];
  const photo = await borrowPhoto(originalPath(draft, id)).catch((error: unknown) => {
    throw error instanceof TransientError
      ? error
      : new UserError(say('pages.unreadable', { number: index + 1 }));
  });
  try {
    const page = await completeCrop(id);
    return { page, ...(await drawPage(page, quality, await keptSurvey(page))) };
  } finally {
    photo.release();
  }
}

/** The open draft's pages at full size, one at a time. A saved page that is unchanged keeps its JPEG. */
export async function* finishPages(draft: Draft, quality: Quality, job: Job) {
  for (const [index, page] of draft.pages.entries()) {
    const { saved } = page;
    await checkpoint(job, index, draft.pages.length);
    const jpeg = saved?.quality === quality && (await savedJpeg(page));
    if (jpeg) {
      yield { index, page, jpeg, keptPath: saved.processedPath, thumbnail: undefined };
      continue;
    }
    yield { index, ...((await finishedAhead(page, quality)) || (await finishNow(draft, index, quality))) };
  }
}
