import { useEffect, useEffectEvent, useState } from 'react';

import { EmptyState } from '@/components/ui/content/EmptyState';
import { Button } from '@/components/ui/controls/Button';
import { ScrollBody } from '@/components/ui/frames/ScrollBody';
import { useFileUri } from '@/hooks/useFileUri';
import { changeDocument } from '@/lib/features/documents/documents';
import { attempt } from '@/lib/features/feedback/notices';
import { say } from '@/lib/i18n';
import type { Document } from '@/lib/storage/records';

import { PdfView } from './PdfView';

interface PdfPagesProps {
  document: Document;
  password?: string;
  unlock(): Promise<unknown>;
  onPageChange(index: number): void;
}

export function PdfPages({ document, password, unlock, onPageChange }: PdfPagesProps) {
  const uri = useFileUri(document.filePath);
  const [failedUri, setFailedUri] = useState<string>();
  const isLocked = document.isProtected && password === undefined;

  const [openedLocked] = useState(isLocked);
  const askOnArrival = useEffectEvent(() => void attempt(unlock));
  const hasFile = Boolean(uri);
  useEffect(() => {
    if (openedLocked && hasFile) askOnArrival();
  }, [openedLocked, hasFile]);

  // An added PDF that was locked could not be counted then.
  const learnPageCount = (pageCount: number) =>
    void (document.pageCount === 0 && attempt(() => changeDocument(document.id, { pageCount })));

  if (uri === undefined) return null;
  if (uri && !isLocked && uri !== failedUri) {
    return (
      <PdfView
        uri={uri}
        password={password}
        onPageChange={onPageChange}
        onLoad={learnPageCount}
        onError={() => setFailedUri(uri)}
      />
    );
  }
  return (
    <ScrollBody>
      {uri && isLocked ? (
        <EmptyState icon="lock-outline" title={say('viewer.locked')} line={say('viewer.lockedLine')}>
          <Button kind="plain" icon="key-outline" label={say('password.enter')} onPress={unlock} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="file-alert-outline"
          title={say(uri ? 'viewer.unreadable' : 'viewer.missing')}
          line={say(uri ? 'viewer.unreadableLine' : 'viewer.missingLine')}
        />
      )}
    </ScrollBody>
  );
}
