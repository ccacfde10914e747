import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/hooks/usePalette';
import type { Sides } from '@/lib/imaging/editor/outline';
import type { Size } from '@/lib/imaging/geometry';

const AnimatedPath = Animated.createAnimatedComponent(Path);

function pathOf(outline: Sides): string {
  'worklet';
  const points = outline.flatMap((side) => side.slice(0, -1));
  return `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}Z`;
}

interface OutlineProps {
  outline: DerivedValue<Sides>;
  size: Size;
  /** How dark the outside is, from 0 to 1. */
  dimming: number;
}

export function Outline({ outline, size: { width, height }, dimming }: OutlineProps) {
  const colors = usePalette();
  const path = useDerivedValue(() => pathOf(outline.get()));
  const outside = useAnimatedProps(() => ({ d: `M0 0H${width}V${height}H0Z${path.get()}` }));
  const edge = useAnimatedProps(() => ({ d: path.get() }));
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill} aria-hidden>
      <AnimatedPath animatedProps={outside} fill={colors.screen} fillOpacity={dimming} fillRule="evenodd" />
      <AnimatedPath
        animatedProps={edge}
        fill="none"
        stroke={colors.brand}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
