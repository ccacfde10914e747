import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { tint } from '@/lib/theme/colors';
import { RADIUS } from '@/lib/theme/metrics';

import { Icon, type IconName } from './Icon';

const SIZES = { header: 32, row: 42, grid: 52 };

interface IconTileProps {
  icon: IconName;
  /** The brand colour when left out. */
  accent?: string;
  place?: keyof typeof SIZES;
}

export function IconTile({ icon, accent, place = 'row' }: IconTileProps) {
  const colors = usePalette();
  const color = accent ?? colors.brand;
  const size = SIZES[place];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tint(color) }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.chip },
});
