import type { SkImage } from '@shopify/react-native-skia';

import { graphics } from '@/lib/device/graphics/graphics';
import { TransientError, UserError } from '@/lib/errors';
import { say } from '@/lib/i18n';
import { renderPage } from '@/lib/imaging/page';
import { checkpoint, type Job } from '@/lib/job';
import { PAGE_QUALITY, type Quality } from '@/lib/pdf/options';

import { completeCrop } from './cropSteps';
import type { Draft } from './draft';
import { originalPath } from './draftFolder';
import { borrowPhoto } from './photoSlot';
import { keptSurvey } from './previews';
import { savedJpeg } from './savedPages';

async function finishPage(pageId: string, photo: SkImage, quality: Quality) {
  const page = await completeCrop(pageId);
  const survey = await keptSurvey(page);
  const rendered = await graphics.whileAllowed(() =>
    renderPage(graphics, photo, page.crop, page.look, PAGE_QUALITY[quality], survey),
  );
  return { page, ...rendered };
}

/** Renders the open draft's pages at full size, one at a time. A saved page that is unchanged keeps its JPEG. */
export async function* finishPages(draft: Draft, quality: Quality, job: Job) {
  for (const [index, page] of draft.pages.entries()) {
    const { id, saved } = page;
    await checkpoint(job, index, draft.pages.length);
    const jpeg = saved?.quality === quality && (await savedJpeg(page));
    if (jpeg) {
      yield { index, page, jpeg, keptPath: saved.processedPath, thumbnail: undefined };
      continue;
    }
    const photo = await borrowPhoto(originalPath(draft, id)).catch((error: unknown) => {
      throw error instanceof TransientError
        ? error
        : new UserError(say('pages.unreadable', { number: index + 1 }));
    });
    yield { index, ...(await finishPage(id, photo.image, quality).finally(photo.release)) };
  }
}
