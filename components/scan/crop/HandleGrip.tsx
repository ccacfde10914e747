import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { usePalette } from '@/hooks/usePalette';
import { endsOf, handlePoint, isCorner, type Handle } from '@/lib/imaging/editor/handles';
import type { Point, Quad } from '@/lib/imaging/geometry';
import { tint } from '@/lib/theme/colors';
import { TOUCH_TARGET } from '@/lib/theme/metrics';

import { handleAccess } from './handleAccess';
import type { Drag } from './useHandleDrag';

const HELD_SCALE = 1.3;

interface HandleGripProps {
  handle: Handle;
  quad: DerivedValue<Quad>;
  drag: DerivedValue<Drag | null>;
  /** Where it rests, in fractions of the photo as shown. */
  position: Point;
  onNudge(by: Point): void;
}

/** What a handle looks like, and how it works without dragging. Touches go to the stage. */
export function HandleGrip({ handle, quad, drag, position, onNudge }: HandleGripProps) {
  const colors = usePalette();
  const placement = useAnimatedStyle(() => {
    const { x, y } = handlePoint(quad.get(), handle);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const pose = useAnimatedStyle(() => {
    const [from, to] = endsOf(quad.get(), handle);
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
