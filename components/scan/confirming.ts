import { runTask } from '@/lib/features/feedback/tasks';
import { confirmSureCrops, mayBeSure } from '@/lib/features/scan/confirming';
import { currentDraft } from '@/lib/features/scan/draftStore';
import { say } from '@/lib/i18n';

import { advance } from './advance';

/** Done on the camera. Of the photos that have not been through Crop, only the unsure ones open there. */
export async function finishCapturing(): Promise<void> {
  if (mayBeSure(currentDraft()).length > 0) await runTask(say('crop.confirming'), confirmSureCrops);
  await advance({ type: 'captureDone' });
}
