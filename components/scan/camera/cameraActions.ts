import { finishCapture, takeIn } from '@/components/scan/scanFlow';
import { SAMPLE_PHOTO_URIS } from '@/lib/device/camera/samplePhotos';
import { fileAtUri } from '@/lib/device/files/pickers';
import { openAppSettings } from '@/lib/device/system/appSettings';
import { notify } from '@/lib/features/feedback/notices';
import { setAwaitsBack } from '@/lib/features/scan/capture';
import { roomLeft } from '@/lib/features/scan/draft';
import { currentDraft } from '@/lib/features/scan/draftStore';
import { say } from '@/lib/i18n';

/** A page cannot open the browser's settings, so there the user is told the way. */
export async function openSettings(): Promise<void> {
  if (!(await openAppSettings())) notify('info', say('camera.allowByHand'));
}

export async function takeInSamples(): Promise<void> {
  const files = SAMPLE_PHOTO_URIS.slice(0, roomLeft(currentDraft())).map((uri, index) =>
    fileAtUri(uri, say('camera.sampleName', { number: index + 1 })),
  );
  await takeIn(await Promise.all(files));
}

export async function finishWithoutBack(): Promise<void> {
  await setAwaitsBack(false);
  await finishCapture();
}
