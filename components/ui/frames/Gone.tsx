import { EmptyState } from '@/components/ui/content/EmptyState';
import { say } from '@/lib/i18n';

import { ScreenFrame } from './ScreenFrame';

/** For an address whose document or card has been deleted. */
export function Gone() {
  return (
    <ScreenFrame title={say('viewer.missing')} icon="file-question-outline">
      <EmptyState icon="file-question-outline" title={say('common.gone')} line={say('common.goneLine')} />
    </ScreenFrame>
  );
}
