import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';

import { exportText } from '@/components/export/TextExportScreen';
import { Banner } from '@/components/ui/content/Banner';
import { ActionBar } from '@/components/ui/controls/ActionBar';
import { Button } from '@/components/ui/controls/Button';
import { TextField } from '@/components/ui/controls/TextField';
import { EditorFrame } from '@/components/ui/frames/EditorFrame';
import { ask } from '@/components/ui/overlays/ask';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { copyText } from '@/lib/device/outgoing/clipboard';
import { attempt, notify } from '@/lib/features/feedback/notices';
import { addNote } from '@/lib/features/notes/notes';
import {
  changeOpenText,
  closeText,
  discardText,
  useOpenText,
  wouldBeLost,
  type OpenText,
} from '@/lib/features/ocr/unsavedText';
import { shareLooseText } from '@/lib/features/sharing/sharing';
import { say } from '@/lib/i18n';
import { ACCENTS } from '@/lib/theme/colors';

async function mayLeave({ id, isStored }: OpenText): Promise<boolean> {
  const keep = { value: 'keep', label: say('common.keepForLater'), kind: 'plain' } as const;
  const discard = { value: 'discard', label: say('common.discard'), kind: 'danger' } as const;
  const answer = await ask<'keep' | 'discard'>({
    title: say('ocr.leaveTitle'),
    message: say(isStored ? 'ocr.leaveMessage' : 'ocr.leaveProtectedMessage'),
    answers: isStored ? [keep, discard] : [discard],
  });
  if (answer === 'discard') await discardText(id);
  return answer !== undefined;
}

interface RecognisedTextProps {
  open: OpenText;
}

function RecognisedText({ open }: RecognisedTextProps) {
  const { id, title, text } = open;
  const [textOnArrival] = useState(text);
  const [noted, setNoted] = useState<string>();
  const disabled = text.trim() === '';
  useLeaveGuard(wouldBeLost(open), () => mayLeave(open));
  useEffect(() => () => void attempt(() => closeText(id)), [id]);

  async function copy() {
    await copyText(text);
    notify('success', say('ocr.copied'));
  }

  async function share() {
    await shareLooseText(title, text);
    await changeOpenText({ safeText: text });
  }

  async function saveAsNote() {
    await addNote(title, text, 'ocr');
    setNoted(text);
    await changeOpenText({ safeText: text });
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
                onPress: share,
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
            onPress={() => exportText({ id, origin: 'ocr', title, text: { kind: 'text', source: text } })}
          />
        </>
      }
    >
      {textOnArrival === '' && <Banner tone="info" text={say('ocr.nothing')} />}
      <TextField
        multiline
        hideLabel
        label={say('notes.bodyField')}
        value={text}
        onChangeText={(typed) => void attempt(() => changeOpenText({ text: typed }))}
      />
    </EditorFrame>
  );
}

export function RecognisedScreen() {
  const open = useOpenText((state) => state.open);
  return open ? <RecognisedText key={open.id} open={open} /> : <Redirect href="/" />;
}
