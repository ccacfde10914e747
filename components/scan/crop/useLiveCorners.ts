import { useEffect } from 'react';
import { Easing, useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { Crop } from '@/lib/imaging/edits';
import { isConvex, mapQuad } from '@/lib/imaging/geometry';

const GLIDE = { duration: 160, easing: Easing.out(Easing.quad) };

export type LiveCorners = ReturnType<typeof useLiveCorners>;

/** The page's corners on the UI thread. A finger sets them directly; any other change glides in from the draft. */
export function useLiveCorners(crop: Crop) {
  const target = useSharedValue(crop.corners);
  const origin = useSharedValue(crop.corners);
  const progress = useSharedValue(1);
  /** Touches that have begun and whose result the draft does not hold yet. */
  const openTouches = useSharedValue(0);

  const shown = useDerivedValue(() => {
    const [from, left] = [origin.get(), 1 - progress.get()];
    const between = mapQuad(target.get(), ({ x, y }, index) => ({
      x: x + (from[index].x - x) * left,
      y: y + (from[index].y - y) * left,
    }));
    return isConvex(between) ? between : target.get();
  });

  useEffect(() => {
    const { corners } = crop;
    scheduleOnUI(() => {
      'worklet';
      if (openTouches.get() > 0) return;
      origin.set(shown.get());
      target.set(corners);
      progress.set(0);
      progress.set(withTiming(1, GLIDE));
    });
  }, [crop, openTouches, origin, progress, shown, target]);

  return { shown, target, progress, openTouches };
}
