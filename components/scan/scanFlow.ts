import { router } from 'expo-router';

import { ask } from '@/components/ui/overlays/ask';
import type { PickedFile } from '@/lib/device/files/pickedFile';
import { useBrowsing } from '@/lib/features/documents/browsing';
import { reportProblems } from '@/lib/features/feedback/notices';
import { runTask } from '@/lib/features/feedback/tasks';
import { readDraftText } from '@/lib/features/ocr/recognition';
import { addCapture, addPhotos } from '@/lib/features/scan/capture';
import { MAX_PAGES, nextToCrop, roomLeft, type Purpose } from '@/lib/features/scan/draft';
import type { DraftName } from '@/lib/features/scan/draftFolder';
import {
  closeDraft,
  discardDraft,
  currentDraft,
  retireDraft,
  startDraft,
} from '@/lib/features/scan/draftStore';
import { confirmCrop, removePage } from '@/lib/features/scan/editing';
import { pickFromGallery } from '@/lib/features/scan/gallery';
import { resumeDraft } from '@/lib/features/scan/recovery';
import { say } from '@/lib/i18n';

// Each step replaces the last, so no hidden screen holds the camera or a photo.

/** The step that reopened a page, and that gets it back. */
export type Origin = 'enhance' | 'review';

export const showCamera = () => router.replace('/scan/camera');

export const showCrop = (page: string, from?: Origin) =>
  router.replace({ pathname: '/scan/crop', params: { page, from } });

export const showEnhance = (page: string, from?: Origin) =>
  router.replace({ pathname: '/scan/enhance', params: { page, from } });

const reviewRoute = () => (currentDraft().purpose === 'card' ? '/scan/card' : '/scan/pages');

export const showReview = () => router.replace(reviewRoute());

export const returnTo = (origin: Origin, page: string) =>
  origin === 'enhance' ? showEnhance(page) : showReview();

export function beginCapture(purpose: Purpose): void {
  startDraft(purpose, useBrowsing.getState().folderId);
  router.push('/scan/camera');
}

async function addFiles(files: PickedFile[]): Promise<void> {
  reportProblems(await runTask(say('scan.adding'), (job) => addPhotos(files, job)));
}

export async function beginWithPhotos(): Promise<void> {
  const files = await pickFromGallery(MAX_PAGES);
  if (files.length === 0) return;
  startDraft('scan', useBrowsing.getState().folderId);
  await addFiles(files);
  const first = nextToCrop(currentDraft());
  if (first) router.push({ pathname: '/scan/crop', params: { page: first.id } });
  else await closeDraft();
}

function cropWhatCameIn(): void {
  const first = nextToCrop(currentDraft());
  if (first) showCrop(first.id);
}

export const takeInCapture = (photo: PickedFile) =>
  runTask(say('scan.adding'), () => addCapture(photo)).finally(cropWhatCameIn);

/** Adds photos from the camera screen, and opens Crop on the first that came in whole. */
export async function takeIn(files: PickedFile[]): Promise<void> {
  await addFiles(files);
  cropWhatCameIn();
}

export async function takeInFromGallery(): Promise<void> {
  const files = await pickFromGallery(roomLeft(currentDraft()));
  if (files.length > 0) await takeIn(files);
}

export async function resume(name: DraftName): Promise<void> {
  reportProblems(await runTask(say('scan.resuming'), (job) => resumeDraft(name, job)));
  const draft = currentDraft();
  const page = nextToCrop(draft) ?? (draft.purpose === 'text' ? draft.pages[0] : undefined);
  if (page) router.push({ pathname: '/scan/crop', params: { page: page.id } });
  else router.push(draft.pages.length > 0 ? reviewRoute() : '/scan/camera');
}

/** Done in batch mode, or the last side of a pair. */
export async function finishCapture(): Promise<void> {
  const draft = currentDraft();
  if (draft.purpose === 'card') return showReview();
  if (draft.purpose === 'scan')
    return showEnhance((draft.pages.find((page) => page.isNew) ?? draft.pages[0]).id);
  await runTask(say('ocr.reading'), readDraftText);
  router.replace('/recognised');
  await retireDraft(draft);
}

/** Confirm on a photo that was just taken or picked. */
export async function acceptNewPage(pageId: string): Promise<void> {
  await confirmCrop(pageId);
  const draft = currentDraft();
  const next = nextToCrop(draft);
  if (next) showCrop(next.id);
  else if (draft.mode === 'batch' || (draft.awaitsBack && roomLeft(draft) > 0)) showCamera();
  else await finishCapture();
}

const HOME_TABS = { scan: '/', card: '/wallet', text: '/tools' } as const;

async function keepForLater(): Promise<void> {
  router.dismissTo('/');
  await closeDraft();
}

async function discard(draft: DraftName): Promise<void> {
  router.dismissTo(HOME_TABS[draft.purpose]);
  await discardDraft(draft);
}

const KEEP = { value: 'keep', label: say('common.keepForLater'), kind: 'plain' } as const;

/** Back on a photo that was just taken or picked. */
export async function abandonNewPage(pageId: string): Promise<void> {
  const answer = await ask({
    title: say('scan.dropPhotoTitle'),
    message: say('scan.dropPhotoMessage'),
    answers: [{ value: 'discard', label: say('scan.dropPhoto'), kind: 'danger' }, KEEP],
  });
  if (answer === 'keep') return keepForLater();
  if (answer !== 'discard') return;
  await removePage(pageId);
  const next = nextToCrop(currentDraft());
  if (next) showCrop(next.id);
  else showCamera();
}

export async function leaveScan(): Promise<void> {
  const draft = currentDraft();
  if (draft.pages.length === 0) return discard(draft);
  const answer = await ask({
    title: say('scan.leaveTitle'),
    message: say('scan.leaveMessage'),
    answers: [KEEP, { value: 'discard', label: say('common.discard'), kind: 'danger' }],
  });
  if (answer === 'keep') await keepForLater();
  if (answer === 'discard') await discard(draft);
}

export const leaveCamera = () => (currentDraft().pages.length > 0 ? showReview() : leaveScan());
