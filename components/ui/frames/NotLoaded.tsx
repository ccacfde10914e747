import { say } from '@/lib/i18n';

import { ScreenFrame } from './ScreenFrame';
import { useLoadFailure } from './useLoadFailure';

/** For a screen that has no frame of its own until its record is loaded. */
export function NotLoaded() {
  return useLoadFailure() && <ScreenFrame title={say('error.notLoadedTitle')} icon="alert-circle-outline" />;
}
