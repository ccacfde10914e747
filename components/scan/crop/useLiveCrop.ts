import { useEffect, useState } from 'react';
import { Easing, useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { sidesOf } from '@/lib/imaging/bend/bend';
import { blendSides } from '@/lib/imaging/editor/outline';
import type { Crop } from '@/lib/imaging/edits';
import { isConvex, mapQuad } from '@/lib/imaging/geometry';

const GLIDE = { duration: 160, easing: Easing.out(Easing.quad) };

export type LiveCrop = ReturnType<typeof useLiveCrop>;

/**
 * The page's crop on the UI thread. A finger sets the corners directly. Any other change glides in from the
 * draft, and waits while a finger is down. While the sides are traced anew, the last curves stay on show.
 */
export function useLiveCrop(crop: Crop, isTracing: boolean) {
  const [firstSides] = useState(() => sidesOf(crop.bend));
  const target = useSharedValue(crop.corners);
  const targetSides = useSharedValue(firstSides);
  const targetRotation = useSharedValue(crop.rotation);
  const origin = useSharedValue({ corners: crop.corners, sides: firstSides });
  const progress = useSharedValue(1);
  /** Touches that have begun and whose result the draft does not hold yet. */
  const openTouches = useSharedValue(0);
  const [rotation, setRotation] = useState(crop.rotation);

  const corners = useDerivedValue(() => {
    const [from, left] = [origin.get().corners, 1 - progress.get()];
    const between = mapQuad(target.get(), ({ x, y }, index) => ({
      x: x + (from[index].x - x) * left,
      y: y + (from[index].y - y) * left,
    }));
    return isConvex(between) ? between : target.get();
  });
  const sides = useDerivedValue(() => blendSides(origin.get().sides, targetSides.get(), progress.get()));

  useEffect(() => {
    const next = {
      corners: crop.corners,
      rotation: crop.rotation,
      sides: isTracing ? null : sidesOf(crop.bend),
    };
    scheduleOnUI(() => {
      'worklet';
      if (openTouches.get() > 0) return;
      origin.set({ corners: corners.get(), sides: sides.get() });
      target.set(next.corners);
      if (next.sides) targetSides.set(next.sides);
      progress.set(0);
      progress.set(withTiming(1, GLIDE));
      if (targetRotation.get() === next.rotation) return;
      targetRotation.set(next.rotation);
      scheduleOnRN(setRotation, next.rotation);
    });
  }, [crop, isTracing, corners, openTouches, origin, progress, sides, target, targetRotation, targetSides]);

  return { corners, sides, rotation, target, targetSides, targetRotation, progress, openTouches };
}
