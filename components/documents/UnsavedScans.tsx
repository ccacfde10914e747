import { useEffect, useRef } from 'react';

import { resume } from '@/components/scan/entering';
import { Button } from '@/components/ui/controls/Button';
import type { Action } from '@/components/ui/controls/Tappable';
import { Dialog } from '@/components/ui/overlays/Dialog';
import { present } from '@/components/ui/overlays/present';
import { useLibraryQuery } from '@/hooks/useLibraryQuery';
import { attempt } from '@/lib/features/feedback/notices';
import { findUnsavedDrafts, type UnsavedDraft } from '@/lib/features/scan/recovery';
import { say } from '@/lib/i18n';

import { describeDraft, offerToDiscard } from './unsavedDrafts';
import { UnsavedRow } from './UnsavedRow';

/** With several scans there is no plain Discard, which would leave in doubt which one goes. */
async function offerToResume(drafts: UnsavedDraft[]) {
  const [newest] = drafts;
  const isAlone = drafts.length === 1;
  const answer = await present<Action>((close) => (
    <Dialog
      title={say('scan.resumeTitle')}
      message={isAlone ? undefined : say('scan.resumeOneOf')}
      buttons={
        <>
          <Button
            label={say(isAlone ? 'scan.resume' : 'scan.resumeNewest')}
            onPress={() => close(() => resume(newest))}
          />
          {isAlone && (
            <Button
              kind="danger"
              label={say('common.discard')}
              onPress={() => close(() => offerToDiscard(newest))}
            />
          )}
          <Button kind="plain" label={say('scan.later')} onPress={() => close()} />
        </>
      }
    >
      {drafts.map((draft) => (
        <UnsavedRow
          key={draft.id}
          {...describeDraft(draft)}
          onResume={() => close(() => resume(draft))}
          onDiscard={isAlone ? undefined : () => close(() => offerToDiscard(draft))}
        />
      ))}
    </Dialog>
  ));
  await answer?.();
}

/** A row for each scan that waits on disk. At launch it also offers to resume one. */
export function UnsavedScans() {
  const drafts = useLibraryQuery(['drafts'], findUnsavedDrafts);
  const hasAsked = useRef(false);

  useEffect(() => {
    if (!drafts || hasAsked.current) return;
    hasAsked.current = true;
    if (drafts.length > 0) void attempt(() => offerToResume(drafts));
  }, [drafts]);

  return drafts?.map((draft) => (
    <UnsavedRow
      key={draft.id}
      {...describeDraft(draft)}
      onResume={() => resume(draft)}
      onDiscard={() => offerToDiscard(draft)}
    />
  ));
}
