import { useEffect, useRef } from 'react';

import { resume } from '@/components/scan/entering';
import { Button } from '@/components/ui/controls/Button';
import type { Action } from '@/components/ui/controls/Tappable';
import { ask } from '@/components/ui/overlays/ask';
import { Dialog } from '@/components/ui/overlays/Dialog';
import { present } from '@/components/ui/overlays/present';
import { useLibraryQuery } from '@/hooks/useLibraryQuery';
import { attempt } from '@/lib/features/feedback/notices';
import { discardDraft } from '@/lib/features/scan/draftStore';
import { findUnsavedDrafts, type UnsavedDraft } from '@/lib/features/scan/recovery';
import { say } from '@/lib/i18n';
import { formatDetails, formatPageCount, formatTime } from '@/lib/i18n/format';

import { UnsavedRow } from './UnsavedRow';

const describe = ({ purpose, pageCount, missingCount, capturedAt, picturePath }: UnsavedDraft) => ({
  title: say(`scan.unsaved.${purpose}`),
  detail: formatDetails(
    formatPageCount(pageCount),
    missingCount > 0 && say('scan.missingCount', { count: missingCount }),
    formatTime(capturedAt),
  ),
  picturePath,
});

async function discard(draft: UnsavedDraft) {
  const isSure = await ask({
    title: say('scan.discardTitle'),
    message: say('common.cannotUndo'),
    subject: <UnsavedRow {...describe(draft)} />,
    answers: [{ value: true, label: say('common.discard'), kind: 'danger' }],
  });
  if (isSure) await discardDraft(draft);
}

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
              onPress={() => close(() => discard(newest))}
            />
          )}
          <Button kind="plain" label={say('scan.later')} onPress={() => close()} />
        </>
      }
    >
      {drafts.map((draft) => (
        <UnsavedRow
          key={draft.id}
          {...describe(draft)}
          onResume={() => close(() => resume(draft))}
          onDiscard={isAlone ? undefined : () => close(() => discard(draft))}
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
      {...describe(draft)}
      onResume={() => resume(draft)}
      onDiscard={() => discard(draft)}
    />
  ));
}
