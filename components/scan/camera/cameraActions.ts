import { advance } from '@/components/scan/advance';
import { addPickedPhotos } from '@/components/scan/entering';
import type { CameraFeed } from '@/lib/device/camera/feed';
import { SAMPLE_PHOTO_URIS } from '@/lib/device/camera/samplePhotos';
import { fileAtUri } from '@/lib/device/files/pickers';
import { openAppSettings } from '@/lib/device/system/appSettings';
import { notify } from '@/lib/features/feedback/notices';
import { runTask } from '@/lib/features/feedback/tasks';
import { addCapture, setAwaitsBack } from '@/lib/features/scan/capture';
import { roomLeft } from '@/lib/features/scan/draft';
import { currentDraft, useDraftStore } from '@/lib/features/scan/draftStore';
import { pickFromGallery } from '@/lib/features/scan/gallery';
import { say } from '@/lib/i18n';

/** A page cannot open the browser's settings, so there the user is told the way. */
export async function openSettings(): Promise<void> {
  if (!(await openAppSettings())) notify('info', say('camera.allowByHand'));
}

/** Opens Crop if `add` brought a new page, and says whether it did. */
export async function thenCrop(add: () => Promise<unknown>): Promise<boolean> {
  const known = new Set(currentDraft().pages.map(({ id }) => id));
  await add();
  if (!useDraftStore.getState().draft?.pages.some(({ id }) => !known.has(id))) return false;
  await advance({ type: 'photosAdded' });
  return true;
}

export async function takeInCapture(feed: CameraFeed): Promise<void> {
  const photo = await feed.takePhoto();
  await runTask(say('scan.adding'), () => addCapture(photo));
}

export async function takeInFromGallery(): Promise<void> {
  const files = await pickFromGallery(roomLeft(currentDraft()));
  if (files.length > 0) await addPickedPhotos(files);
}

export async function takeInSamples(): Promise<void> {
  const files = SAMPLE_PHOTO_URIS.slice(0, roomLeft(currentDraft())).map((uri, index) =>
    fileAtUri(uri, say('camera.sampleName', { number: index + 1 })),
  );
  await thenCrop(async () => addPickedPhotos(await Promise.all(files)));
}

export async function finishWithoutBack(): Promise<void> {
  await setAwaitsBack(false);
  await advance({ type: 'captureDone' });
}
