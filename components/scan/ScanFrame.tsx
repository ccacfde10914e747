import { useIsFocused } from 'expo-router';

import { ScreenFrame, type ScreenFrameProps } from '@/components/ScreenFrame';
import type { Action } from '@/components/Tappable';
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
