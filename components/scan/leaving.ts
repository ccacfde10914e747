import { router } from 'expo-router';

import { goBack } from '@/components/ui/frames/ScreenFrame';
import { ask } from '@/components/ui/overlays/ask';
import type { Draft } from '@/lib/features/scan/draft';
import { closeDraft, currentDraft, discardDraft } from '@/lib/features/scan/draftStore';
import { removePhoto } from '@/lib/features/scan/editing';
import { changesNothing } from '@/lib/features/scan/savedPages';
import { say } from '@/lib/i18n';

const HOME_TABS = { scan: '/', card: '/wallet', text: '/tools' } as const;
const KEEP = { value: 'keep', label: say('common.keepForLater'), kind: 'plain' } as const;

async function keepForLater(): Promise<void> {
  router.dismissTo('/');
  await closeDraft();
}

async function discard(draft: Draft): Promise<void> {
  // An edit may have been opened from the viewer.
  if (draft.editOf) goBack();
  else router.dismissTo(HOME_TABS[draft.purpose]);
  await discardDraft(draft);
}

/** Back on a photo that was just taken or picked. True if the photo was discarded and the scan goes on. */
export async function offerToDiscardPhoto(pageId: string): Promise<boolean> {
  const answer = await ask({
    title: say('scan.dropPhotoTitle'),
    message: say('scan.dropPhotoMessage'),
    answers: [{ value: 'discard', label: say('scan.dropPhoto'), kind: 'danger' }, KEEP],
  });
  if (answer === 'keep') await keepForLater();
  if (answer === 'discard') await removePhoto(pageId);
  return answer === 'discard';
}

export async function leaveScan(): Promise<void> {
  const draft = currentDraft();
  if (draft.pages.length === 0 || changesNothing(draft)) return discard(draft);
  const answer = await ask({
    title: say('scan.leaveTitle'),
    message: say(draft.editOf ? 'edit.leaveMessage' : 'scan.leaveMessage'),
    answers: [KEEP, { value: 'discard', label: say('common.discard'), kind: 'danger' }],
  });
  if (answer === 'keep') await keepForLater();
  if (answer === 'discard') await discard(draft);
}
