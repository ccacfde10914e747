import { compress } from '@/components/documents/compress';
import { DocumentRow } from '@/components/documents/DocumentRow';
import { protect } from '@/components/documents/protect';
import { EmptyState } from '@/components/ui/content/EmptyState';
import { ItemList } from '@/components/ui/frames/ItemList';
import { ScreenFrame } from '@/components/ui/frames/ScreenFrame';
import { usePagedList } from '@/hooks/usePagedList';
import { listPdfs, listUnprotectedPdfs } from '@/lib/features/documents/browsing';
import { say } from '@/lib/i18n';

import { TOOLS } from './tools';

const JOBS = {
  compress: { load: listPdfs, run: compress },
  protect: { load: listUnprotectedPdfs, run: protect },
};

interface ChooseDocumentScreenProps {
  tool: keyof typeof JOBS;
}

export function ChooseDocumentScreen({ tool }: ChooseDocumentScreenProps) {
  const { label, icon, accent } = TOOLS[tool];
  const list = usePagedList(['pdfs', tool], JOBS[tool].load);
  return (
    <ScreenFrame title={label} subtitle={say('tools.pick')} icon={icon} accent={accent}>
      <ItemList
        {...list}
        ListEmptyComponent={
          list.data && (
            <EmptyState icon="file-pdf-box" title={say('tools.noPdfs')} line={say('tools.noPdfsLine')} />
          )
        }
        renderItem={({ item }) => <DocumentRow document={item} onPress={() => JOBS[tool].run(item)} />}
      />
    </ScreenFrame>
  );
}
