import { advance } from '@/components/scan/advance';
import { ScanFrame } from '@/components/scan/ScanFrame';
import { ButtonRow } from '@/components/ui/controls/ButtonRow';
import { IconButton } from '@/components/ui/controls/IconButton';
import { useDraft } from '@/hooks/useDraft';
import { notify, reportError } from '@/lib/features/feedback/notices';
import { applyLookToAll, markEnhanced } from '@/lib/features/scan/editing';
import type { Origin } from '@/lib/features/scan/nextStep';
import { say } from '@/lib/i18n';
import { formatPageCount } from '@/lib/i18n/format';
import { ACCENTS } from '@/lib/theme/colors';

import { LookEditor } from './LookEditor';

interface EnhanceScreenProps {
  pageId: string;
  from?: Origin;
}

export function EnhanceScreen({ pageId, from }: EnhanceScreenProps) {
  const pages = useDraft()?.pages ?? [];
  const index = pages.findIndex(({ id }) => id === pageId);
  if (index < 0) return null;
  const page = pages[index];

  async function applyToAll() {
    await applyLookToAll(page.look);
    notify('success', say('enhance.applied', { pages: formatPageCount(pages.length) }));
  }

  function next() {
    markEnhanced().catch(reportError);
    return advance({ type: 'enhanceDone' });
  }

  const turnTo = (other: number) => advance({ type: 'turnToPage', pageId: pages[other].id, from });
  return (
    <ScanFrame
      title={say('enhance.title')}
      subtitle={say('common.pageOf', { number: index + 1, count: pages.length })}
      icon="auto-fix"
      accent={ACCENTS.violet}
      onBack={() => advance({ type: 'backFromEnhance', pageId, from })}
      action={
        pages.length > 1 && (
          <>
            <IconButton
              icon="chevron-left"
              label={say('enhance.previousPage')}
              disabled={index === 0}
              onPress={() => turnTo(index - 1)}
            />
            <IconButton
              icon="chevron-right"
              label={say('enhance.nextPage')}
              disabled={index === pages.length - 1}
              onPress={() => turnTo(index + 1)}
            />
          </>
        )
      }
      footer={
        <ButtonRow
          buttons={[
            pages.length > 1 && { kind: 'plain', label: say('enhance.applyToAll'), onPress: applyToAll },
            { icon: 'arrow-right', label: say('enhance.next'), onPress: next },
          ]}
        />
      }
    >
      <LookEditor key={pageId} page={page} />
    </ScanFrame>
  );
}
