import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/content/Icon';
import { Label } from '@/components/ui/content/Label';
import { usePalette } from '@/hooks/usePalette';
import type { Draft } from '@/lib/features/scan/draft';
import { say } from '@/lib/i18n';
import { formatPageCount } from '@/lib/i18n/format';
import { RADIUS, SPACE } from '@/lib/theme/metrics';

function promptFor({ mode, awaitsBack, pages, retakeOf }: Draft): { icon: IconName; text: string } | null {
  if (retakeOf) return { icon: 'camera-retake-outline', text: say('camera.promptRetake') };
  if (mode === 'batch') return { icon: 'file-multiple-outline', text: formatPageCount(pages.length) };
  if (mode === 'single') return null;
  return awaitsBack
    ? { icon: 'rotate-3d-variant', text: say('camera.promptBack') }
    : { icon: 'card-account-details-outline', text: say('camera.promptFront') };
}

interface PromptProps {
  draft: Draft;
  isShooting: boolean;
  /** Over the preview, where it takes no room. */
  floating: boolean;
}

const HOLD_STILL = { icon: 'camera-iris', text: say('camera.holdStill') } as const;

/** The batch's counter, the side that comes next, or that the photo is on its way. */
export function Prompt({ draft, isShooting, floating }: PromptProps) {
  const colors = usePalette();
  const prompt = isShooting ? HOLD_STILL : promptFor(draft);
  if (!prompt) return null;
  return (
    <View style={[styles.place, floating && styles.floating]}>
      <View style={[styles.pill, { backgroundColor: colors.surface }]}>
        <Icon name={prompt.icon} size={18} color={colors.brandText} />
        <Label role="status" aria-live="polite" preset="control" style={styles.text}>
          {prompt.text}
        </Label>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { alignItems: 'center', padding: SPACE.m, pointerEvents: 'none' },
  floating: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.chip,
  },
  text: { flexShrink: 1 },
});
