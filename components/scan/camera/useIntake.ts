import { useCallback, useRef, useState } from 'react';

import type { CameraFeed } from '@/lib/device/camera/feed';
import { GalleryDenied } from '@/lib/device/files/pickedFile';
import { tick } from '@/lib/device/system/haptics';
import { takeLinedUpPage, takePageAsItIs } from '@/lib/features/camera/handsFree';
import { reportError } from '@/lib/features/feedback/notices';

import { takeInCapture, takeInFromGallery, thenCrop } from './cameraActions';

type Source = 'shutter' | 'gallery';

/** The ways in for a photo, and which of them is under way. With `handsFree` its Crop waits for Done. */
export function useIntake(handsFree: boolean) {
  const [busyWith, setBusyWith] = useState<Source>();
  // A tap and Hands-free can come within one render.
  const isBusy = useRef(false);

  const receive = useCallback(
    async (source: Source, add: () => Promise<void>) => {
      if (isBusy.current) return;
      isBusy.current = true;
      setBusyWith(source);
      // The screen has its own banner for a denied gallery.
      const addOrReport = () => add().catch((error) => error instanceof GalleryDenied || reportError(error));
      if (handsFree) await addOrReport();
      // This screen stays up while Crop fades in, and a tap then must not make a second page.
      else if (await thenCrop(addOrReport)) return;
      isBusy.current = false;
      setBusyWith(undefined);
    },
    [handsFree],
  );

  return {
    busyWith,
    shoot(feed: CameraFeed) {
      tick();
      return receive('shutter', () => (handsFree ? takePageAsItIs(feed) : takeInCapture(feed)));
    },
    shootLinedUp: useCallback(
      (feed: CameraFeed) => void receive('shutter', () => takeLinedUpPage(feed)),
      [receive],
    ),
    pick: () => receive('gallery', takeInFromGallery),
  };
}
