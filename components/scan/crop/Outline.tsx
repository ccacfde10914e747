import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/hooks/usePalette';
import type { Quad, Size } from '@/lib/imaging/geometry';

const AnimatedPath = Animated.createAnimatedComponent(Path);

function pathOf(quad: Quad): string {
  'worklet';
  return `M${quad.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}Z`;
}

interface OutlineProps {
  quad: DerivedValue<Quad>;
  size: Size;
  /** How dark the outside is, from 0 to 1. */
  dimming: number;
}

export function Outline({ quad, size: { width, height }, dimming }: OutlineProps) {
  const colors = usePalette();
  const outside = useAnimatedProps(() => ({ d: `M0 0H${width}V${height}H0Z${pathOf(quad.get())}` }));
  const edge = useAnimatedProps(() => ({ d: pathOf(quad.get()) }));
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
