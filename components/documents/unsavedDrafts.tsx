import { ask } from '@/components/ui/overlays/ask';
import { discardDraft } from '@/lib/features/scan/draftStore';
import type { UnsavedDraft } from '@/lib/features/scan/recovery';
import { say } from '@/lib/i18n';
import { formatDetails, formatPageCount, formatTime } from '@/lib/i18n/format';

import { UnsavedRow } from './UnsavedRow';

export const describeDraft = ({
  purpose,
  edited,
  pageCount,
  missingCount,
  capturedAt,
  picturePath,
}: UnsavedDraft) => ({
  title: edited ? say('edit.unsaved', { name: edited.name }) : say(`scan.unsaved.${purpose}`),
  detail: formatDetails(
    formatPageCount(pageCount),
    missingCount > 0 && say('scan.missingCount', { count: missingCount }),
    formatTime(capturedAt),
  ),
  picturePath,
});

/** True if the draft was discarded. */
export async function offerToDiscard(draft: UnsavedDraft): Promise<boolean> {
  const isSure = await ask({
    title: say(draft.edited ? 'edit.discardTitle' : 'scan.discardTitle'),
    message: say(draft.edited ? 'edit.discardMessage' : 'common.cannotUndo'),
    subject: <UnsavedRow {...describeDraft(draft)} />,
    answers: [{ value: true, label: say('common.discard'), kind: 'danger' }],
  });
  if (isSure) await discardDraft(draft);
  return isSure ?? false;
}
