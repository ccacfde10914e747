import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { PhotoView } from '@/lib/imaging/editor/handlesView';

const TURN = { duration: 220, easing: Easing.out(Easing.cubic) };

interface TurningFrameProps {
  view: PhotoView;
  /** The view before this one. On mounting, the frame turns and scales from there into place. */
  previous: PhotoView;
  children: ReactNode;
}

export function TurningFrame({ view, previous, children }: TurningFrameProps) {
  const { left, top, width, height } = view;
  const degrees = ((previous.rotation - view.rotation + 540) % 360) - 180;
  const growth = Math.max(previous.width, previous.height) / Math.max(width, height) - 1;
  const remaining = useSharedValue(degrees === 0 ? 0 : 1);
  useEffect(() => remaining.set(withTiming(0, TURN)), [remaining]);
  const pose = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${(degrees * remaining.get()).toFixed(2)}deg` },
      { scale: 1 + growth * remaining.get() },
    ],
  }));

  return (
    <Animated.View testID="crop-photo" style={[styles.frame, { left, top, width, height }, pose]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute' },
});
