import { FINE_FRAME_EDGE, FRAME_EDGE, type CameraFeed } from '@/lib/device/camera/feed';
import { graphics } from '@/lib/device/graphics/graphics';
import { notify } from '@/lib/features/feedback/notices';
import { say } from '@/lib/i18n';
import { detectOutline } from '@/lib/imaging/detect/detector';
import type { Quad } from '@/lib/imaging/geometry';

import { isPageLinedUp } from './handsFree';
import { suspend } from './switches';
import { trackOutline } from './tracking';

/** With `onLinedUp`, the same looks also serve Hands-free. Returns the way to stop. */
export function startOutline(
  feed: CameraFeed,
  onOutline: (corners: Quad | null) => void,
  onLinedUp?: (feed: CameraFeed) => void,
): () => void {
  return trackOutline(feed, {
    frameEdge: onLinedUp ? FINE_FRAME_EDGE : FRAME_EDGE,
    detect(frame) {
      const found = detectOutline(graphics, frame);
      if (onLinedUp && isPageLinedUp(frame, found)) onLinedUp(feed);
      return found;
    },
    onOutline,
    onTooSlow() {
      suspend('liveOutline');
      if (onLinedUp) suspend('handsFree');
      notify('info', say(onLinedUp ? 'camera.handsFree.tooSlow' : 'camera.outlineTooSlow'));
    },
  });
}
