import type { PickedFile } from '@/lib/device/files/pickedFile';
import { useBrowsing } from '@/lib/features/documents/browsing';
import { reportProblems } from '@/lib/features/feedback/notices';
import { runTask } from '@/lib/features/feedback/tasks';
import { addPhotos } from '@/lib/features/scan/capture';
import { MAX_PAGES, type Purpose } from '@/lib/features/scan/draft';
import type { DraftName } from '@/lib/features/scan/draftFolder';
import { closeDraft, currentDraft, startDraft } from '@/lib/features/scan/draftStore';
import { pickFromGallery } from '@/lib/features/scan/gallery';
import { resumeDraft } from '@/lib/features/scan/recovery';
import { say } from '@/lib/i18n';

import { advance } from './advance';

export async function addPickedPhotos(files: PickedFile[]): Promise<void> {
  reportProblems(await runTask(say('scan.adding'), (job) => addPhotos(files, job)));
}

export function beginCapture(purpose: Purpose): Promise<void> {
  startDraft(purpose, useBrowsing.getState().folderId);
  return advance({ type: 'openCamera' }, 'push');
}

export async function beginWithPhotos(): Promise<void> {
  const files = await pickFromGallery(MAX_PAGES);
  if (files.length === 0) return;
  startDraft('scan', useBrowsing.getState().folderId);
  await addPickedPhotos(files);
  await (currentDraft().pages.length > 0 ? advance({ type: 'photosAdded' }, 'push') : closeDraft());
}

export async function resume(name: DraftName): Promise<void> {
  reportProblems(await runTask(say('scan.resuming'), (job) => resumeDraft(name, job)));
  await advance({ type: 'resumed' }, 'push');
}
