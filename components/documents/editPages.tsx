import { resume } from '@/components/scan/entering';
import type { NamedAction } from '@/components/ui/controls/ActionBar';
import { ask } from '@/components/ui/overlays/ask';
import { notify, useNotice } from '@/lib/features/feedback/notices';
import { editName } from '@/lib/features/scan/editDraft';
import { findWaitingEdit } from '@/lib/features/scan/recovery';
import { say } from '@/lib/i18n';
import type { Document } from '@/lib/storage/records';

import { describeDraft, offerToDiscard } from './unsavedDrafts';
import { UnsavedRow } from './UnsavedRow';

async function editPages(document: Document): Promise<void> {
  const waiting = await findWaitingEdit(document);
  await resume(editName(document));
  // Pages then differs from the document. A problem with resuming matters more, though.
  if (waiting && !useNotice.getState().notice) notify('info', say('edit.resumed'));
}

export const editPagesAction = (document: Document): NamedAction => ({
  label: say('edit.action'),
  icon: 'file-edit-outline',
  onPress: () => editPages(document),
});

/** Stands in for Edit pages where there are no originals. */
export function whyNotEditableAction({ kind, isProtected }: Document): NamedAction {
  const reason = kind !== 'scan' ? 'notScanned' : isProtected ? 'protected' : 'compressed';
  const title = say('edit.whyNot');
  return {
    label: title,
    icon: 'help-circle-outline',
    onPress: () =>
      ask({ title, message: say(`edit.whyNot.${reason}`), answers: [], cancelLabel: say('common.close') }),
  };
}

/** Asks about any unsaved edit of a scan that is about to lose its originals. True once there is none. */
export async function mayDropOriginals(document: Document): Promise<boolean> {
  const waiting = await findWaitingEdit(document);
  if (!waiting) return true;
  const answer = await ask({
    title: say('edit.waitsTitle'),
    message: say('edit.waits', { name: document.name }),
    subject: <UnsavedRow {...describeDraft(waiting)} />,
    answers: [
      { value: 'resume', label: say('edit.resume') },
      { value: 'discard', label: say('edit.discard'), kind: 'danger' },
    ],
  });
  if (answer === 'resume') await resume(waiting);
  return answer === 'discard' && offerToDiscard(waiting);
}
