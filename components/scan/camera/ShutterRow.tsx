import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/content/Icon';
import { Label } from '@/components/ui/content/Label';
import { Button, type ButtonProps } from '@/components/ui/controls/Button';
import { Tappable, type Action } from '@/components/ui/controls/Tappable';
import { usePalette } from '@/hooks/usePalette';
import { say } from '@/lib/i18n';
import { SPACE } from '@/lib/theme/metrics';

const SHUTTER = 68;

interface Control {
  onPress: Action;
  disabled: boolean;
}

interface ShutterRowProps {
  gallery: Control;
  shutter: Control;
  isShooting: boolean;
  /** Done or Skip, where the mode has one. */
  finish?: ButtonProps;
}

export function ShutterRow({ gallery, shutter, isShooting, finish }: ShutterRowProps) {
  const colors = usePalette();
  return (
    <View style={styles.row}>
      <View style={styles.side}>
        <Tappable label={say('camera.gallery')} style={styles.gallery} {...gallery}>
          <Icon name="image-multiple-outline" size={26} />
          <Label preset="smallControl">{say('camera.gallery')}</Label>
        </Tappable>
      </View>
      <Tappable
        label={say('camera.shutter')}
        style={[styles.ring, { borderColor: colors.text }]}
        {...shutter}
      >
        <View style={[styles.disc, { backgroundColor: colors.text }]}>
          {isShooting && <ActivityIndicator aria-hidden color={colors.screen} />}
        </View>
      </Tappable>
      <View style={styles.side}>{finish && <Button {...finish} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  side: { flex: 1, alignItems: 'center' },
  gallery: { alignItems: 'center', gap: SPACE.xxs, paddingHorizontal: SPACE.l, paddingVertical: SPACE.xs },
  ring: { width: SHUTTER, height: SHUTTER, padding: SPACE.xs, borderWidth: 3, borderRadius: SHUTTER / 2 },
  disc: { flex: 1, justifyContent: 'center', borderRadius: SHUTTER / 2 },
});
