import { advance } from '@/components/scan/advance';
import { PageTurner } from '@/components/scan/PageTurner';
import { ScanFrame } from '@/components/scan/ScanFrame';
import { Button } from '@/components/ui/controls/Button';
import { useDraft } from '@/hooks/useDraft';
import { notify } from '@/lib/features/feedback/notices';
import { applyLookToAll } from '@/lib/features/scan/editing';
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

  return (
    <ScanFrame
      title={say('enhance.title')}
      subtitle={say('common.pageOf', { number: index + 1, count: pages.length })}
      icon="auto-fix"
      accent={ACCENTS.violet}
      onBack={() => advance({ type: 'backFromEnhance', pageId, from })}
      action={
        <PageTurner
          noun="page"
          pageIds={pages.map(({ id }) => id)}
          pageId={pageId}
          onTurn={(other) => advance({ type: 'turnToPage', pageId: other, from })}
        />
      }
      footer={
        <Button
          icon="arrow-right"
          label={say('enhance.next')}
          onPress={() => advance({ type: 'enhanceDone' })}
        />
      }
    >
      <LookEditor key={pageId} page={page}>
        {pages.length > 1 && <Button kind="plain" label={say('enhance.applyToAll')} onPress={applyToAll} />}
      </LookEditor>
    </ScanFrame>
  );
}
