import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useRef } from 'react';

import { graphics } from '@/lib/device/graphics/graphics';
import { tick } from '@/lib/device/system/haptics';
import { attempt } from '@/lib/features/feedback/notices';
import type { DraftPage } from '@/lib/features/scan/draft';
import { draftPage } from '@/lib/features/scan/draftStore';
import { editCrop } from '@/lib/features/scan/editing';
import type { Bend } from '@/lib/imaging/bend/bend';
import { snapCorner, snapSide } from '@/lib/imaging/detect/refine/snap';
import { snapOnBentSheet } from '@/lib/imaging/editor/bentSnap';
import { handlePoint, isAllowed, isCorner, moveHandle, type Handle } from '@/lib/imaging/editor/handles';
import { SNAP_REACH, welcomesSnap } from '@/lib/imaging/editor/handlesRelease';
import { fromView, storedHandle, toView, type PhotoView } from '@/lib/imaging/editor/handlesView';
import { distance, isSameQuad, type Point, type Quad } from '@/lib/imaging/geometry';

import type { EditCrop } from './useCropHistory';

/** The corners with the handle on a real edge close by, or null. A drop stands even if the search fails. */
function findEdge(photo: SkImage, view: PhotoView, handle: Handle, corners: Quad, bend?: Bend): Quad | null {
  const snap = isCorner(handle) ? snapCorner : snapSide;
  const reach = SNAP_REACH / Math.max(view.width, view.height);
  const stored = storedHandle(handle, view);
  try {
    const snapped = bend
      ? snapOnBentSheet(graphics, photo, corners, bend, stored, reach)
      : snap(graphics, photo, corners, stored % 4, reach);
    return snapped && isAllowed(toView(snapped, view), toView(corners, view), view) ? snapped : null;
  } catch {
    return null;
  }
}

/** Turns what was done to a handle into an edit of the page. */
export function useHandleEdits(page: DraftPage, photo: SkImage, view: PhotoView, edit: EditCrop) {
  const { id: pageId, flattensCurves } = page;
  /** The handles that had an edge within reach when they were last dropped. */
  const offered = useRef(new Set<number>());
  /** The sheet is still bent while the crop is off its edges. */
  const lastBend = useRef<Bend>(undefined);
  useEffect(() => {
    lastBend.current = page.crop.bend ?? lastBend.current;
  }, [page.crop.bend]);

  function snapOnDrop(handle: Handle, start: Quad, dropped: Quad): Quad {
    const placeIn = (corners: Quad) => handlePoint(toView(corners, view), handle);
    if (distance(placeIn(start), placeIn(dropped)) < 1e-6) return start;
    const key = storedHandle(handle, view);
    const wasOffered = offered.current.delete(key);
    const snapped = findEdge(photo, view, handle, dropped, flattensCurves ? lastBend.current : undefined);
    if (!snapped) return dropped;
    offered.current.add(key);
    if (!welcomesSnap(placeIn(start), placeIn(dropped), placeIn(snapped), wasOffered)) return dropped;
    tick();
    return snapped;
  }

  function drop(handle: Handle, start: Quad, dropped: Quad) {
    void attempt(() => {
      const corners = snapOnDrop(handle, start, dropped);
      // A mere tap sets no corners, but the handles must still catch up with a result that came during it.
      if (corners === start) return edit({});
      // After such a result, Undo leads back to what the user saw.
      const { crop } = draftPage(pageId);
      const restored = isSameQuad(crop.corners, start) || editCrop(pageId, { corners: start });
      edit({ corners });
      return restored;
    });
  }

  function nudge(handle: Handle, by: Point) {
    void attempt(() => {
      const quad = moveHandle(toView(draftPage(pageId).crop.corners, view), handle, by, view);
      edit({ corners: fromView(quad, view) }, `nudge ${handle}`);
    });
  }

  return { drop, nudge };
}
