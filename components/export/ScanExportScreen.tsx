import { useState } from 'react';

import { ReadableElsewhereFields } from '@/components/documents/ReadableElsewhereFields';
import { Gone } from '@/components/ui/frames/Gone';
import { NotLoaded } from '@/components/ui/frames/NotLoaded';
import { useDraft } from '@/hooks/useDraft';
import { useLibraryQuery } from '@/hooks/useLibraryQuery';
import { getDocument } from '@/lib/features/documents/documents';
import { choicesOf, defaultChoices } from '@/lib/features/documents/exportChoices';
import { findReadableElsewhere } from '@/lib/features/documents/protection';
import { draftForm } from '@/lib/features/scan/draftForm';
import { saveScan } from '@/lib/features/scan/saveScan';
import { say } from '@/lib/i18n';
import { formatDetails, formatPageCount } from '@/lib/i18n/format';

import { ExportForm } from './ExportForm';

async function loadEdited(id: string) {
  const document = await getDocument(id);
  return document && { document, elsewhere: await findReadableElsewhere(document) };
}

interface EditExportProps {
  documentId: string;
  subtitle: string;
}

/** Starts from the document as it is now, since it may have been renamed or moved while its edit waited. */
function EditExport({ documentId, subtitle }: EditExportProps) {
  const edited = useLibraryQuery(['edited', documentId], () => loadEdited(documentId));
  const [includesCopies, setIncludesCopies] = useState(true);
  if (!edited) return edited === null ? <Gone /> : <NotLoaded />;
  const { document, elsewhere } = edited;
  return (
    <ExportForm
      subtitle={formatDetails(subtitle, say('edit.replaces', { name: document.name }))}
      initial={choicesOf(document)}
      keeper={draftForm}
      hasImages
      passwordCaveat={
        <ReadableElsewhereFields
          elsewhere={elsewhere}
          includesCopies={includesCopies}
          onChange={setIncludesCopies}
        />
      }
      save={(choices, job) => saveScan(choices, job, includesCopies ? elsewhere.copies : [])}
    />
  );
}

export function ScanExportScreen() {
  const draft = useDraft();
  if (!draft) return null;
  const subtitle = formatPageCount(draft.pages.length);
  return draft.editOf ? (
    <EditExport documentId={draft.editOf.documentId} subtitle={subtitle} />
  ) : (
    <ExportForm
      subtitle={subtitle}
      initial={defaultChoices(draft.folderId)}
      keeper={draftForm}
      hasImages
      save={saveScan}
    />
  );
}
