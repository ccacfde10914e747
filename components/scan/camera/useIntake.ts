import { useState } from 'react';

import type { CameraFeed } from '@/lib/device/camera/feed';
import { GalleryDenied } from '@/lib/device/files/pickedFile';
import { tick } from '@/lib/device/system/haptics';
import { reportError } from '@/lib/features/feedback/notices';
import { nextToCrop } from '@/lib/features/scan/draft';
import { useDraftStore } from '@/lib/features/scan/draftStore';

import { takeInCapture, takeInFromGallery } from './cameraActions';

function isLeavingForCrop(): boolean {
  const { draft } = useDraftStore.getState();
  return Boolean(draft && nextToCrop(draft));
}

/** The two ways in for a photo, and which of them is under way. */
export function useIntake() {
  const [busyWith, setBusyWith] = useState<'shutter' | 'gallery'>();

  async function receive(source: typeof busyWith, work: () => Promise<void>): Promise<void> {
    setBusyWith(source);
    try {
      await work();
      // This screen stays up while Crop fades in, and a tap then must not make a second page.
      if (isLeavingForCrop()) return;
    } catch (error) {
      // The screen has its own banner for that.
      if (!(error instanceof GalleryDenied)) reportError(error);
    }
    setBusyWith(undefined);
  }

  return {
    busyWith,
    shoot(feed: CameraFeed) {
      tick();
      return receive('shutter', async () => takeInCapture(await feed.takePhoto()));
    },
    pick: () => receive('gallery', takeInFromGallery),
  };
}
