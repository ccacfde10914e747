import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Button } from '@/components/ui/controls/Button';
import { usePalette } from '@/hooks/usePalette';
import { useSystemBack } from '@/hooks/useSystemBack';
import { useTask } from '@/lib/features/feedback/tasks';
import { say } from '@/lib/i18n';
import { SPACE } from '@/lib/theme/metrics';

import { Dialog } from './Dialog';

const HIDDEN_MS = 350;
// Quick work never shows the card. The fade and the spinner run off the JavaScript thread, which drawing holds.
const APPEAR_LATE = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDelay: HIDDEN_MS,
  animationDuration: 150,
  animationFillMode: 'backwards',
} as const;

export function TaskCard() {
  const colors = usePalette();
  const task = useTask((state) => state.task);
  const [startedAt] = useState(Date.now);
  // Before that, a tap there is the second half of a double tap.
  const cancelOnceVisible = () => Date.now() - startedAt > HIDDEN_MS && task?.cancel();
  useSystemBack(cancelOnceVisible);
  if (!task) return null;

  const percent = task.progress && Math.round((100 * task.progress.done) / Math.max(1, task.progress.total));
  return (
    // iOS gives no touches to a view that is still transparent, so a plain one holds them from the start.
    <View testID="task" collapsable={false} style={StyleSheet.absoluteFill}>
      <Animated.View style={[StyleSheet.absoluteFill, APPEAR_LATE]}>
        <Dialog
          title={task.label}
          buttons={<Button label={say('common.cancel')} kind="plain" onPress={cancelOnceVisible} />}
        >
          <View style={styles.status}>
            <ActivityIndicator aria-hidden color={colors.brand} />
            <View
              accessible
              role="progressbar"
              aria-label={task.label}
              aria-valuenow={percent}
              style={[styles.track, { backgroundColor: colors.hairline }]}
            >
              <View style={[styles.done, { width: `${percent ?? 0}%`, backgroundColor: colors.brand }]} />
            </View>
          </View>
        </Dialog>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACE.l },
  track: { flex: 1, height: 6, borderRadius: 3, overflow: 'hidden' },
  done: { flex: 1 },
});
