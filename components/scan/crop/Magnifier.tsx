import type { SkImage } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { LiveImage } from '@/components/scan/liveImage/LiveImage';
import { usePalette } from '@/hooks/usePalette';
import { sizeOf } from '@/lib/imaging/drawing/pixels';
import { imageToView, LENS_RADIUS, type PhotoView } from '@/lib/imaging/editor/handlesView';
import { handleOn, outlineInView } from '@/lib/imaging/editor/outline';

import { Outline } from './Outline';
import type { Drag } from './useHandleDrag';
import type { LiveCrop } from './useLiveCrop';

/** About one pixel of a 12 MP photo to each pixel of a phone's screen. */
const ZOOM = 4;
const LENS = { width: 2 * LENS_RADIUS, height: 2 * LENS_RADIUS };
/** Open in the middle, so that it does not hide the point that it marks. */
const CROSSHAIR = `M${LENS_RADIUS} ${LENS_RADIUS}m-16 0h11m10 0h11m-16 -16v11m0 10v11`;

interface MagnifierProps {
  /** At full size. */
  photo: SkImage;
  view: PhotoView;
  live: LiveCrop;
  drag: DerivedValue<Drag | null>;
}

/** Stays mounted while hidden, so that a phone has the photo on its GPU before the first touch. */
export function Magnifier({ photo, view, live: { corners, sides }, drag }: MagnifierProps) {
  const colors = usePalette();
  const photoSize = sizeOf(photo);
  const outline = useDerivedValue(() => outlineInView(corners.get(), sides.get(), view));
  const shift = useDerivedValue(() => {
    const { x, y } = handleOn(outline.get(), drag.get()?.handle ?? 0);
    return { x: LENS_RADIUS - x * ZOOM, y: LENS_RADIUS - y * ZOOM };
  });
  const placement = useDerivedValue(() => ({ matrix: imageToView(photoSize, view, ZOOM, shift.get()) }));
  const enlarged = useDerivedValue(() => {
    const by = shift.get();
    return outline.get().map((side) => side.map(({ x, y }) => ({ x: x * ZOOM + by.x, y: y * ZOOM + by.y })));
  });
  const pose = useAnimatedStyle(() => {
    const { x, y } = drag.get()?.lens ?? { x: LENS_RADIUS, y: LENS_RADIUS };
    return {
      opacity: drag.get() ? 1 : 0,
      transform: [{ translateX: x - LENS_RADIUS }, { translateY: y - LENS_RADIUS }],
    };
  });

  return (
    <Animated.View
      testID="crop-magnifier"
      aria-hidden
      style={[styles.lens, { backgroundColor: colors.screen }, pose]}
    >
      <LiveImage image={photo} size={LENS} placement={placement} />
      <Outline outline={enlarged} size={LENS} dimming={0.2} />
      <Svg {...LENS} style={StyleSheet.absoluteFill}>
        <Path d={CROSSHAIR} stroke={colors.screen} strokeWidth={3.5} strokeLinecap="round" />
        <Path d={CROSSHAIR} stroke={colors.text} strokeWidth={1.5} strokeLinecap="round" />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.rim, { borderColor: colors.text }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  lens: {
    ...LENS,
    position: 'absolute',
    borderRadius: LENS_RADIUS,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  rim: { borderRadius: LENS_RADIUS, borderWidth: 3 },
});
