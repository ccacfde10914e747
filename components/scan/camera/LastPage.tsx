import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Icon } from '@/components/ui/content/Icon';
import { StoredImage } from '@/components/ui/content/StoredImage';
import { usePalette } from '@/hooks/usePalette';
import { say } from '@/lib/i18n';
import { ACCENTS } from '@/lib/theme/colors';
import { RADIUS, SPACE } from '@/lib/theme/metrics';

const BADGE = 20;
const ARRIVE = {
  animationName: { from: { opacity: 0, transform: [{ scale: 1.6 }] } },
  animationDuration: 250,
};

/** The photo that Hands-free took last, with a tick. */
export function LastPage({ path }: { path: string }) {
  const colors = usePalette();
  return (
    <Animated.View key={path} style={ARRIVE}>
      <StoredImage
        path={path}
        label={say('camera.handsFree.lastPage')}
        fit="cover"
        style={[styles.photo, { borderColor: colors.text, backgroundColor: colors.surface }]}
      />
      <View style={styles.badge}>
        <Icon name="check-bold" size={14} color={colors.screen} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  photo: { width: 48, height: 64, borderWidth: 2, borderRadius: RADIUS.chip },
  badge: {
    position: 'absolute',
    top: -SPACE.s,
    right: -SPACE.s,
    width: BADGE,
    height: BADGE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BADGE / 2,
    backgroundColor: ACCENTS.green,
  },
});
