import { Cancelled, TransientError } from '@/lib/errors';
import { checkpoint, partOf, type Job } from '@/lib/job';

import { preparePage } from './ahead';
import { takeCropStep } from './cropSteps';
import type { Draft, DraftPage } from './draft';
import { currentDraft, draftPage } from './draftStore';
import { confirmCrop } from './editing';

const awaitsDetector = ({ pending }: DraftPage) => pending.includes('corners');

/** The photos that wait for Crop, but for those that are already known to need a look. */
export const mayBeSure = ({ pages }: Draft) =>
  pages.filter((page) => !page.isConfirmed && (awaitsDetector(page) || page.detection?.sure));

async function confirmIfSure(pageId: string, job: Job): Promise<void> {
  while (awaitsDetector(draftPage(pageId))) await takeCropStep(pageId);
  const { isConfirmed, detection } = draftPage(pageId);
  if (!detection?.sure) return;
  if (!isConfirmed) await confirmCrop(pageId);
  await preparePage(pageId, job);
}

/**
 * Confirms every waiting photo whose edges the detector is sure of, with its bend and its turn. The others keep
 * waiting, and so does one that cannot be read, which Crop then explains. Cancel keeps what is confirmed so far.
 */
export async function confirmSureCrops(job: Job = {}): Promise<void> {
  const waiting = mayBeSure(currentDraft());
  for (const [index, { id }] of waiting.entries()) {
    await checkpoint(job, index, waiting.length);
    await confirmIfSure(id, job).catch((error: unknown) => {
      if (error instanceof Cancelled || error instanceof TransientError) throw error;
    });
  }
}

/** The crop that the user is looking at, whatever the detector made of it, and then the sure ones. */
export async function confirmAll(pageId: string, job: Job): Promise<void> {
  const share = 1 / (1 + mayBeSure(currentDraft()).filter(({ id }) => id !== pageId).length);
  await confirmCrop(pageId);
  await preparePage(pageId, job);
  await confirmSureCrops(partOf(job, share, 1));
}
