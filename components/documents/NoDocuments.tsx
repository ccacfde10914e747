import { useTools } from '@/components/tools/tools';
import { EmptyState } from '@/components/ui/content/EmptyState';
import { Button } from '@/components/ui/controls/Button';
import { showMenu } from '@/components/ui/overlays/choose';
import { useBrowsing } from '@/lib/features/documents/browsing';
import { say } from '@/lib/i18n';

import { ScanButton } from './ScanButton';

export function NoDocuments() {
  const isTop = useBrowsing((state) => state.folderId === null);
  const { images, importFile, addPdf } = useTools();
  return (
    <EmptyState
      icon={isTop ? 'file-document-outline' : 'folder-open-outline'}
      title={say(isTop ? 'documents.empty' : 'documents.emptyFolder')}
      line={say(isTop ? 'documents.emptyLine' : 'documents.emptyFolderLine')}
    >
      <ScanButton />
      <Button
        kind="plain"
        icon="import"
        label={say('documents.import')}
        onPress={() => showMenu(say('documents.import'), [images, importFile, addPdf])}
      />
    </EmptyState>
  );
}
