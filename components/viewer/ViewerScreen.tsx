import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';

import { askPassword } from '@/components/documents/askPassword';
import { compress } from '@/components/documents/compress';
import { documentActions, share } from '@/components/documents/documentActions';
import { editPagesAction, whyNotEditableAction } from '@/components/documents/editPages';
import { protect } from '@/components/documents/protect';
import { ActionBar } from '@/components/ui/controls/ActionBar';
import { Button } from '@/components/ui/controls/Button';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Gone } from '@/components/ui/frames/Gone';
import { NotLoaded } from '@/components/ui/frames/NotLoaded';
import { goBack, ScreenFrame } from '@/components/ui/frames/ScreenFrame';
import { choose, showMenu } from '@/components/ui/overlays/choose';
import { useLibraryQuery } from '@/hooks/useLibraryQuery';
import { getDocument, hasOriginals } from '@/lib/features/documents/documents';
import { runTask } from '@/lib/features/feedback/tasks';
import { readablePages, readPageText } from '@/lib/features/ocr/recognition';
import { say } from '@/lib/i18n';
import { formatDetails, formatSize } from '@/lib/i18n/format';
import type { Document } from '@/lib/storage/records';
import { ACCENTS } from '@/lib/theme/colors';

import { ImagePages } from './ImagePages';
import { PdfPages } from './PdfPages';

/** Asked, because several short pages can be in view at once. The one being read comes first. */
async function choosePage(readable: boolean[], shown: number): Promise<number | undefined> {
  const indexes = [...new Set([shown, ...readable.keys()])].filter((index) => readable[index]);
  const options = indexes.map((value) => ({ value, label: say('common.page', { number: value + 1 }) }));
  return indexes.length > 1 ? choose(say('ocr.whichPage'), options, shown) : indexes[0];
}

interface ViewerProps {
  document: Document;
  isEditable: boolean;
}

function Viewer({ document, isEditable }: ViewerProps) {
  const { id, name, filePath, pageCount, isProtected } = document;
  const isPdf = document.format === 'pdf';
  const [password, setPassword] = useState<string>();
  const [shownIndex, setShownIndex] = useState(0);
  const index = Math.min(shownIndex, Math.max(0, pageCount - 1));
  // A stored file never changes under its name, so it is parsed once however many commits follow.
  const { data: readable } = useQuery({
    queryKey: ['readablePages', filePath, pageCount],
    queryFn: () => readablePages(document),
    staleTime: Infinity,
  });

  async function unlock() {
    const known = isProtected ? (password ?? (await askPassword(document))) : undefined;
    setPassword(known);
    return known;
  }

  async function readText() {
    const chosen = await choosePage(readable ?? [], index);
    if (chosen === undefined) return;
    const known = await unlock();
    await runTask(say('ocr.reading'), (job) => readPageText(document, chosen, known, job));
    router.navigate('/recognised');
  }

  const menu = [
    ...documentActions(document, goBack),
    ...(isEditable ? [] : [whyNotEditableAction(document)]),
  ];
  return (
    <ScreenFrame
      title={name}
      subtitle={formatDetails(
        pageCount > 0 && say('common.pageOf', { number: index + 1, count: pageCount }),
        formatSize(document.sizeBytes),
      )}
      icon={isPdf ? (isProtected ? 'lock' : 'file-pdf-box') : 'image-multiple-outline'}
      accent={isProtected ? ACCENTS.green : ACCENTS.red}
      action={
        <IconButton
          icon="dots-vertical"
          label={say('common.menuFor', { name })}
          onPress={() => showMenu(name, menu)}
        />
      }
      footer={
        <>
          <ActionBar
            actions={[
              isEditable && editPagesAction(document),
              isPdf && {
                label: say('compress.action'),
                icon: 'zip-box-outline',
                onPress: async () => compress(document, await unlock()),
              },
              isPdf &&
                !isProtected && {
                  label: say('protect.action'),
                  icon: 'lock-outline',
                  onPress: () => protect(document),
                },
              readable?.includes(true) === true && {
                label: say('ocr.action'),
                icon: 'text-recognition',
                onPress: readText,
              },
            ]}
          />
          <Button icon="share-variant-outline" label={say('share.action')} onPress={() => share(document)} />
        </>
      }
    >
      {isPdf ? (
        <PdfPages document={document} password={password} unlock={unlock} onPageChange={setShownIndex} />
      ) : (
        <ImagePages documentId={id} onPageChange={setShownIndex} />
      )}
    </ScreenFrame>
  );
}

interface ViewerScreenProps {
  id: string;
}

export function ViewerScreen({ id }: ViewerScreenProps) {
  const document = useLibraryQuery(['document', id], () => getDocument(id));
  const isEditable = useLibraryQuery(['hasOriginals', id], () => hasOriginals(id));
  if (document === undefined || isEditable === undefined) return <NotLoaded />;
  return document ? <Viewer key={id} document={document} isEditable={isEditable} /> : <Gone />;
}
