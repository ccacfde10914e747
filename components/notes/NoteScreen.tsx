import { exportText } from '@/components/export/TextExportScreen';
import { ActionBar } from '@/components/ui/controls/ActionBar';
import { Button } from '@/components/ui/controls/Button';
import { TextField } from '@/components/ui/controls/TextField';
import { EditorFrame } from '@/components/ui/frames/EditorFrame';
import { NotLoaded } from '@/components/ui/frames/NotLoaded';
import { goBack } from '@/components/ui/frames/ScreenFrame';
import { confirmRisk } from '@/components/ui/overlays/ask';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useLibraryQuery } from '@/hooks/useLibraryQuery';
import { describeError } from '@/lib/errors';
import { notify } from '@/lib/features/feedback/notices';
import { deleteNote, getNote, noteTitle, type NoteText } from '@/lib/features/notes/notes';
import { shareNote } from '@/lib/features/sharing/sharing';
import { say } from '@/lib/i18n';
import { ACCENTS } from '@/lib/theme/colors';

import { useNoteText } from './useNoteText';

const BLANK: NoteText = { title: '', body: '' };

interface NoteEditorProps {
  id: string;
  stored: NoteText;
}

function NoteEditor({ id, stored }: NoteEditorProps) {
  const { text, refusal, hasFailed, change, flush } = useNoteText(id, stored);
  const name = noteTitle(text);
  const isEmpty = text.body.trim() === '';
  const isUnwritten = text === BLANK;

  useLeaveGuard(hasFailed, () =>
    flush().then(
      () => true,
      (error: unknown) =>
        confirmRisk(say('notes.unsavedTitle'), describeError(error), say('notes.leaveAnyway')),
    ),
  );

  async function save() {
    await flush();
    notify('success', say('common.saved', { name }));
    goBack();
  }

  async function share() {
    await flush();
    await shareNote(id, text);
  }

  async function remove() {
    if (!(await confirmRisk(say('common.deleteNamed', { name }), say('common.cannotUndo')))) return;
    await deleteNote(id);
    goBack();
  }

  const toPdf = () =>
    exportText({ id, origin: 'note', title: name, text: { kind: 'text', source: text.body } });
  return (
    <EditorFrame
      title={say('notes.editor')}
      subtitle={say('notes.savedAsYouType')}
      icon="note-edit-outline"
      accent={ACCENTS.amber}
      footer={
        <>
          <ActionBar
            actions={[
              {
                label: say('notes.shareText'),
                icon: 'share-variant-outline',
                disabled: isEmpty,
                onPress: share,
              },
              { label: say('notes.exportPdf'), icon: 'file-pdf-box', disabled: isEmpty, onPress: toPdf },
              { label: say('common.delete'), icon: 'delete-outline', disabled: isUnwritten, onPress: remove },
            ]}
          />
          <Button icon="check" label={say('common.save')} disabled={isUnwritten} onPress={save} />
        </>
      }
    >
      <TextField
        label={say('notes.titleField')}
        value={text.title}
        error={refusal.title}
        onChangeText={(value) => change('title', value)}
      />
      <TextField
        multiline
        label={say('notes.bodyField')}
        value={text.body}
        error={refusal.body}
        onChangeText={(value) => change('body', value)}
      />
    </EditorFrame>
  );
}

interface NoteScreenProps {
  /** A note that does not exist yet is made by the first thing typed. */
  id: string;
}

export function NoteScreen({ id }: NoteScreenProps) {
  const note = useLibraryQuery(['note', id], () => getNote(id));
  return note === undefined ? <NotLoaded /> : <NoteEditor key={id} id={id} stored={note ?? BLANK} />;
}
