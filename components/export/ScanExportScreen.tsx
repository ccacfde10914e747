import { useDraft } from '@/hooks/useDraft';
import { defaultChoices } from '@/lib/features/documents/exportChoices';
import { draftForm } from '@/lib/features/scan/draftForm';
import { saveScan } from '@/lib/features/scan/saveScan';
import { formatPageCount } from '@/lib/i18n/format';

import { ExportForm } from './ExportForm';

export function ScanExportScreen() {
  const draft = useDraft();
  return (
    draft && (
      <ExportForm
        subtitle={formatPageCount(draft.pages.length)}
        initial={defaultChoices(draft.folderId)}
        keeper={draftForm}
        hasImages
        save={saveScan}
      />
    )
  );
}
