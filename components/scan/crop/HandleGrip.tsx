import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { usePalette } from '@/hooks/usePalette';
import { isCorner, type Handle } from '@/lib/imaging/editor/handles';
import { handleOn, pointAlong, type Sides } from '@/lib/imaging/editor/outline';
import type { Point } from '@/lib/imaging/geometry';
import { tint } from '@/lib/theme/colors';
import { TOUCH_TARGET } from '@/lib/theme/metrics';

import { handleAccess } from './handleAccess';
import type { Drag } from './useHandleDrag';

const HELD_SCALE = 1.3;
/** The stretch of a side whose direction its handle takes. */
const UNDER_BAR = [0.45, 0.55];

interface HandleGripProps {
  handle: Handle;
  outline: DerivedValue<Sides>;
  drag: DerivedValue<Drag | null>;
  /** Where it rests, in fractions of the photo as shown. */
  position: Point;
  onNudge(by: Point): void;
}

/** What a handle looks like, and how it works without dragging. Touches go to the stage. */
export function HandleGrip({ handle, outline, drag, position, onNudge }: HandleGripProps) {
  const colors = usePalette();
  const placement = useAnimatedStyle(() => {
    const { x, y } = handleOn(outline.get(), handle);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const pose = useAnimatedStyle(() => {
    const [from, to] = UNDER_BAR.map((share) => pointAlong(outline.get()[handle % 4], share));
    const angle = Math.atan2(to.y - from.y, to.x - from.x).toFixed(4);
    return {
      transform: [{ rotate: `${angle}rad` }, { scale: drag.get()?.handle === handle ? HELD_SCALE : 1 }],
    };
  });
  const look = isCorner(handle)
    ? [
        styles.ring,
        { borderColor: colors.text, outlineColor: colors.brand, backgroundColor: tint(colors.brand) },
      ]
    : [styles.bar, { borderColor: colors.brand, backgroundColor: colors.text }];

  return (
    <Animated.View style={[styles.target, placement]} {...handleAccess(handle, position, onNudge)}>
      <Animated.View style={[look, pose]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    left: -TOUCH_TARGET / 2,
    top: -TOUCH_TARGET / 2,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Hollow, so that the paper's corner shows through it.
  ring: { width: 22, height: 22, borderRadius: 11, borderWidth: 2.5, outlineWidth: 2, outlineStyle: 'solid' },
  bar: { width: 28, height: 11, borderRadius: 6, borderWidth: 2 },
});
