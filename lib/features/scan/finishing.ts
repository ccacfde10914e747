import { graphics } from '@/lib/device/graphics/graphics';
import { TransientError, UserError } from '@/lib/errors';
import { say } from '@/lib/i18n';
import { renderPage } from '@/lib/imaging/page';
import { checkpoint, type Job } from '@/lib/job';
import { PAGE_QUALITY, type Quality } from '@/lib/pdf/options';

import type { Draft } from './draft';
import { photoPath } from './draftFolder';
import { borrowPhoto } from './photoSlot';
import { keptSurvey } from './previews';

/** Renders a draft's pages at full size, one at a time. */
export async function* finishPages(draft: Draft, quality: Quality, job: Job) {
  for (const [index, page] of draft.pages.entries()) {
    await checkpoint(job, index, draft.pages.length);
    const survey = await keptSurvey(page);
    const photo = await borrowPhoto(photoPath(draft, page.id)).catch((error: unknown) => {
      throw error instanceof TransientError
        ? error
        : new UserError(say('pages.unreadable', { number: index + 1 }));
    });
    const rendered = await graphics
      .whileAllowed(() =>
        renderPage(graphics, photo.image, page.crop, page.look, PAGE_QUALITY[quality], survey),
      )
      .finally(photo.release);
    yield { page, index, ...rendered };
  }
}
