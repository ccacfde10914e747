import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/hooks/usePalette';
import type { CameraFeed } from '@/lib/device/camera/feed';
import { startOutline } from '@/lib/features/camera/liveOutline';
import { FULL_FRAME, type Quad, type Size } from '@/lib/imaging/geometry';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const GLIDE = { duration: 250, easing: Easing.out(Easing.quad) };
const FADE = { duration: 250 };

const coordinatesOf = (corners: Quad) => corners.flatMap(({ x, y }) => [x, y]);

interface LiveOutlineProps {
  /** Without one the outline fades, and nothing is polled. */
  feed?: CameraFeed;
  /** Hands-free needs the looks even when the outline is off. */
  drawn: boolean;
  box: Size;
  onLinedUp?(feed: CameraFeed): void;
}

export function LiveOutline({ feed, drawn, box: { width, height }, onLinedUp }: LiveOutlineProps) {
  const colors = usePalette();
  const coordinates = useSharedValue(coordinatesOf(FULL_FRAME));
  const opacity = useSharedValue(0);

  useEffect(() => {
    if (!feed) return;
    let visible = false;
    function show(corners: Quad | null) {
      // A page that comes into view fades in where it is, rather than flying in from where the last one left.
      if (corners)
        coordinates.set(visible ? withTiming(coordinatesOf(corners), GLIDE) : coordinatesOf(corners));
      if (visible !== Boolean(corners)) opacity.set(withTiming(corners ? 1 : 0, FADE));
      visible = Boolean(corners);
    }
    const stop = startOutline(feed, (corners) => drawn && show(corners), onLinedUp);
    return () => {
      stop();
      show(null);
    };
  }, [feed, drawn, onLinedUp, coordinates, opacity]);

  const fading = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const shape = useAnimatedProps(() => {
    const pixels = coordinates.get().map((value, index) => (value * (index % 2 ? height : width)).toFixed(1));
    return { d: `M${pixels.join(' ')}Z` };
  });

  return (
    <Animated.View testID="live-outline" aria-hidden style={[styles.layer, fading]}>
      <Svg width={width} height={height}>
        <AnimatedPath
          animatedProps={shape}
          fill={colors.brand}
          fillOpacity={0.16}
          stroke={colors.brand}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
