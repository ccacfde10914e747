import type { SkImage } from '@shopify/react-native-skia';

import { attempt } from '@/lib/features/feedback/notices';
import { draftPage } from '@/lib/features/scan/draftStore';
import type { Point, Quad } from '@/lib/imaging/geometry';
import { moveHandle, type Handle } from '@/lib/imaging/handles';
import { fromView, toView, type PhotoView } from '@/lib/imaging/handlesView';

import type { EditCrop } from './useCropHistory';

/** Turns what was done to a handle into an edit of the page. */
export function useHandleEdits(pageId: string, photo: SkImage, view: PhotoView, edit: EditCrop) {
  function drop(handle: Handle, start: Quad, dropped: Quad) {
    void attempt(() => edit({ corners: dropped }));
  }

  function nudge(handle: Handle, by: Point) {
    void attempt(() => {
      const quad = moveHandle(toView(draftPage(pageId).crop.corners, view), handle, by, view);
      return edit({ corners: fromView(quad, view) }, `nudge ${handle}`);
    });
  }

  return { drop, nudge };
}
