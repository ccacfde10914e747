import { Redirect } from 'expo-router';
import { useState } from 'react';

import { ActionBar } from '@/components/ActionBar';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EditorFrame } from '@/components/EditorFrame';
import { exportText } from '@/components/export/TextExportScreen';
import { confirmDelete } from '@/components/overlays/ask';
import { TextField } from '@/components/TextField';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { copyText } from '@/lib/device/clipboard';
import { notify } from '@/lib/features/feedback/notices';
import { addNote } from '@/lib/features/notes/notes';
import { useRecognition } from '@/lib/features/ocr/recognition';
import { shareLooseText } from '@/lib/features/sharing/sharing';
import { say } from '@/lib/i18n';
import { ACCENTS } from '@/lib/theme/colors';

interface RecognisedTextProps {
  title: string;
  text: string;
}

function RecognisedText({ title, text: recognised }: RecognisedTextProps) {
  const [text, setText] = useState(recognised);
  const [noted, setNoted] = useState<string>();
  const disabled = text.trim() === '';
  useLeaveGuard(text !== recognised && text !== noted, () =>
    confirmDelete(say('ocr.discardTitle'), say('ocr.discardMessage'), say('common.discard')),
  );

  async function copy() {
    await copyText(text);
    notify('success', say('ocr.copied'));
  }

  async function saveAsNote() {
    await addNote(title, text, 'ocr');
    setNoted(text);
    notify('success', say('notes.savedAs'));
  }

  return (
    <EditorFrame
      title={say('ocr.title')}
      subtitle={say('ocr.subtitle')}
      icon="text-recognition"
      accent={ACCENTS.violet}
      footer={
        <>
          <ActionBar
            actions={[
              { label: say('ocr.copy'), icon: 'content-copy', disabled, onPress: copy },
              {
                label: say('ocr.share'),
                icon: 'share-variant-outline',
                disabled,
                onPress: () => shareLooseText(title, text),
              },
              {
                label: say('notes.saveAs'),
                icon: 'note-plus-outline',
                disabled: disabled || text === noted,
                onPress: saveAsNote,
              },
            ]}
          />
          <Button
            icon="file-pdf-box"
            label={say('notes.makePdf')}
            disabled={disabled}
            onPress={() => exportText({ origin: 'ocr', title, text: { kind: 'text', source: text } })}
          />
        </>
      }
    >
      {recognised === '' && <Banner tone="info" text={say('ocr.nothing')} />}
      <TextField multiline hideLabel label={say('notes.bodyField')} value={text} onChangeText={setText} />
    </EditorFrame>
  );
}

export function RecognisedScreen() {
  const result = useRecognition((state) => state.result);
  return result ? <RecognisedText {...result} /> : <Redirect href="/" />;
}
