import { useIsFocused } from 'expo-router';

import type { Action } from '@/components/ui/controls/Tappable';
import { ScreenFrame, type ScreenFrameProps } from '@/components/ui/frames/ScreenFrame';
import { useSystemBack } from '@/hooks/useSystemBack';
import { attempt } from '@/lib/features/feedback/notices';

interface ScanFrameProps extends ScreenFrameProps {
  onBack: Action;
}

/** The frame of a scan step, where the system's Back does what the arrow does. */
export function ScanFrame(props: ScanFrameProps) {
  useSystemBack(() => void attempt(props.onBack), useIsFocused());
  return <ScreenFrame {...props} />;
}
