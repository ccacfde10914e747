import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/content/Icon';
import { Label } from '@/components/ui/content/Label';
import { usePalette } from '@/hooks/usePalette';
import { useHandsFreeState } from '@/lib/features/camera/handsFree';
import { roomLeft, type Draft } from '@/lib/features/scan/draft';
import { originalPath } from '@/lib/features/scan/draftFolder';
import { say } from '@/lib/i18n';
import { formatPageCount } from '@/lib/i18n/format';
import { RADIUS, SPACE } from '@/lib/theme/metrics';

import { LastPage } from './LastPage';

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
  handsFree: boolean;
  isShooting: boolean;
  /** Over the preview, where it takes no room. */
  floating: boolean;
}

const HOLD_STILL = { icon: 'camera-iris', text: say('camera.holdStill') } as const;

/** The batch's counter, the side that comes next, or that the photo is on its way. Hands-free adds what it waits for. */
export function Prompt({ draft, handsFree, isShooting, floating }: PromptProps) {
  const colors = usePalette();
  const { verdict, pageId } = useHandsFreeState();
  const advises = handsFree && floating && roomLeft(draft) > 0;
  const prompt = isShooting && !handsFree ? HOLD_STILL : promptFor(draft);
  if (!prompt) return null;
  return (
    <View style={[styles.place, floating && styles.floating, handsFree && styles.atStart]}>
      {handsFree && pageId && <LastPage path={originalPath(draft, pageId)} />}
      <View style={[styles.pill, { backgroundColor: colors.surface }]}>
        <Icon name={prompt.icon} size={18} color={colors.brandText} />
        <View style={styles.text}>
          <Label role="status" aria-live="polite" preset="control">
            {prompt.text}
          </Label>
          {advises && (
            <Label aria-live="polite" preset="caption">
              {say(`camera.handsFree.${isShooting ? 'ready' : verdict}`)}
            </Label>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'flex-end',
    gap: SPACE.l,
    padding: SPACE.m,
    pointerEvents: 'none',
  },
  // The advice keeps changing its length, and the thumbnail must not move with it.
  atStart: { justifyContent: 'flex-start' },
  floating: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.chip,
  },
  text: { flexShrink: 1 },
});
