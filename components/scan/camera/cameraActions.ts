import { advance } from '@/components/scan/advance';
import { addPickedPhotos } from '@/components/scan/entering';
import { SAMPLE_PHOTO_URIS } from '@/lib/device/camera/samplePhotos';
import type { PickedFile } from '@/lib/device/files/pickedFile';
import { fileAtUri } from '@/lib/device/files/pickers';
import { openAppSettings } from '@/lib/device/system/appSettings';
import { notify } from '@/lib/features/feedback/notices';
import { runTask } from '@/lib/features/feedback/tasks';
import { addCapture, setAwaitsBack } from '@/lib/features/scan/capture';
import { roomLeft } from '@/lib/features/scan/draft';
import { currentDraft } from '@/lib/features/scan/draftStore';
import { pickFromGallery } from '@/lib/features/scan/gallery';
import { say } from '@/lib/i18n';

/** A page cannot open the browser's settings, so there the user is told the way. */
export async function openSettings(): Promise<void> {
  if (!(await openAppSettings())) notify('info', say('camera.allowByHand'));
}

async function takeIn(files: PickedFile[]): Promise<void> {
  await addPickedPhotos(files);
  await advance({ type: 'photosAdded' });
}

/** A photo whose draft could not be written is still a page, so Crop opens after an error too. */
export const takeInCapture = (photo: PickedFile) =>
  runTask(say('scan.adding'), () => addCapture(photo)).finally(() => advance({ type: 'photosAdded' }));

export async function takeInFromGallery(): Promise<void> {
  const files = await pickFromGallery(roomLeft(currentDraft()));
  if (files.length > 0) await takeIn(files);
}

export async function takeInSamples(): Promise<void> {
  const files = SAMPLE_PHOTO_URIS.slice(0, roomLeft(currentDraft())).map((uri, index) =>
    fileAtUri(uri, say('camera.sampleName', { number: index + 1 })),
  );
  await takeIn(await Promise.all(files));
}

export async function finishWithoutBack(): Promise<void> {
  await setAwaitsBack(false);
  await advance({ type: 'captureDone' });
}
