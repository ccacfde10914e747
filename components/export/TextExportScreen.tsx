import { Redirect, router } from 'expo-router';

import { Banner } from '@/components/ui/content/Banner';
import { useBrowsing } from '@/lib/features/documents/browsing';
import { defaultChoices } from '@/lib/features/documents/exportChoices';
import { prepareExport, saveTextPdf, useTextExport, type TextExport } from '@/lib/features/text/textExport';
import { say } from '@/lib/i18n';

import { ExportForm } from './ExportForm';

export async function exportText(text: TextExport): Promise<void> {
  await prepareExport(text);
  router.navigate('/export');
}

export function TextExportScreen() {
  const pending = useTextExport((state) => state.pending);
  const folderId = useBrowsing((state) => state.folderId);
  if (!pending) return <Redirect href="/" />;
  const defaults = defaultChoices(folderId, pending.title);
  return (
    <ExportForm
      subtitle={pending.title}
      initial={{ ...defaults, pageSize: defaults.pageSize === 'Fit' ? 'A4' : defaults.pageSize }}
      keeper={pending.form}
      hasImages={false}
      passwordCaveat={pending.origin === 'note' && <Banner tone="info" text={say('export.noteStays')} />}
      save={(choices, job) => saveTextPdf(pending, choices, job)}
    />
  );
}
