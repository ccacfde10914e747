import { useEffect, useRef } from 'react';

import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ask, confirmDelete } from '@/components/overlays/ask';
import { Row } from '@/components/Row';
import { resume } from '@/components/scan/scanFlow';
import { useLibraryData } from '@/hooks/useLibraryData';
import { attempt } from '@/lib/features/feedback/notices';
import { discardDraft } from '@/lib/features/scan/draftStore';
import { findUnsavedDrafts, type UnsavedDraft } from '@/lib/features/scan/recovery';
import { say } from '@/lib/i18n';
import { formatPageCount } from '@/lib/i18n/format';
import { ACCENTS } from '@/lib/theme/colors';

const describe = ({ pageCount }: UnsavedDraft) =>
  say('scan.resumeMessage', { pages: formatPageCount(pageCount) });

async function discard(draft: UnsavedDraft) {
  if (await confirmDelete(say('scan.discardTitle'), say('common.cannotUndo'), say('common.discard')))
    await discardDraft(draft);
}

async function offerToResume(draft: UnsavedDraft) {
  const answer = await ask({
    title: say('scan.resumeTitle'),
    message: describe(draft),
    answers: [
      { value: resume, label: say('scan.resume') },
      { value: discard, label: say('common.discard'), kind: 'danger' },
    ],
    cancelLabel: say('scan.later'),
  });
  await answer?.(draft);
}

/** A row for each scan that waits on disk. At launch it also offers to resume one. */
export function UnsavedScans() {
  const drafts = useLibraryData(findUnsavedDrafts);
  const hasAsked = useRef(false);

  useEffect(() => {
    if (!drafts || hasAsked.current) return;
    hasAsked.current = true;
    if (drafts.length > 0) void attempt(() => offerToResume(drafts[0]));
  }, [drafts]);

  return drafts?.map((draft) => (
    <Row
      key={draft.id}
      leading={<IconTile icon="file-clock-outline" accent={ACCENTS.amber} />}
      title={say(`scan.unsaved.${draft.purpose}`)}
      detail={describe(draft)}
      onPress={() => resume(draft)}
      trailing={
        <IconButton icon="delete-outline" label={say('common.discard')} onPress={() => discard(draft)} />
      }
    />
  ));
}
