import { Redirect } from 'expo-router';
import { useState } from 'react';

import { exportText } from '@/components/export/TextExportScreen';
import { EmptyState } from '@/components/ui/content/EmptyState';
import { ButtonRow } from '@/components/ui/controls/ButtonRow';
import { ScreenFrame } from '@/components/ui/frames/ScreenFrame';
import { notify } from '@/lib/features/feedback/notices';
import { runTask } from '@/lib/features/feedback/tasks';
import { saveFileAsNote, useReading } from '@/lib/features/text/reading';
import { say } from '@/lib/i18n';
import type { ImportedFile } from '@/lib/text/importFile';
import { ACCENTS } from '@/lib/theme/colors';

import { HtmlView } from './HtmlView';
import { PlainText } from './PlainText';

export function ReaderScreen() {
  const { file, html } = useReading();
  const [isNoted, setIsNoted] = useState(false);
  if (!file) return <Redirect href="/" />;
  const isEmpty = !/\S/.test(file.source);

  async function saveAsNote(source: ImportedFile) {
    await runTask(say('common.saving'), (job) => saveFileAsNote(source, job));
    setIsNoted(true);
    notify('success', say('notes.savedAs'));
  }

  const content = html === null ? <PlainText text={file.source} /> : <HtmlView html={html} />;
  return (
    <ScreenFrame
      title={file.name}
      subtitle={say('reader.subtitle')}
      icon="file-code-outline"
      accent={ACCENTS.sky}
      footer={
        <ButtonRow
          buttons={[
            {
              kind: 'plain',
              label: say('notes.saveAs'),
              disabled: isEmpty || isNoted,
              onPress: () => saveAsNote(file),
            },
            {
              icon: 'file-pdf-box',
              label: say('notes.makePdf'),
              disabled: isEmpty,
              onPress: () => exportText({ id: file.title, origin: 'import', title: file.title, text: file }),
            },
          ]}
        />
      }
    >
      {isEmpty ? (
        <EmptyState icon="file-outline" title={say('reader.empty')} line={say('reader.emptyLine')} />
      ) : (
        content
      )}
    </ScreenFrame>
  );
}
