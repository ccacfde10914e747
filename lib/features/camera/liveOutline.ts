import { create } from 'zustand';

import type { CameraFeed } from '@/lib/device/camera/feed';
import { graphics } from '@/lib/device/graphics/graphics';
import { notify } from '@/lib/features/feedback/notices';
import { changeSettings, useStoredSettings } from '@/lib/features/settings/settings';
import { say } from '@/lib/i18n';
import { detectOutline } from '@/lib/imaging/detect/detector';
import type { Quad } from '@/lib/imaging/geometry';

import { trackOutline } from './tracking';

// Not stored: a phone that was only hot or busy gets another try at the next launch.
const useTooSlow = create(() => false);

export function useOutlineOn(): boolean {
  const tooSlow = useTooSlow();
  return useStoredSettings((settings) => settings.liveOutline) && !tooSlow;
}

export async function chooseOutline(on: boolean): Promise<void> {
  useTooSlow.setState(false);
  await changeSettings({ liveOutline: on });
}

/** Returns the way to stop. */
export function startOutline(feed: CameraFeed, onOutline: (corners: Quad | null) => void): () => void {
  return trackOutline(feed, {
    detect: (frame) => detectOutline(graphics, frame),
    onOutline,
    onTooSlow() {
      useTooSlow.setState(true);
      notify('info', say('camera.outlineTooSlow'));
    },
  });
}
