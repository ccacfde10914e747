import { router } from 'expo-router';

import { TOOLS } from '@/components/tools/tools';
import { EmptyState } from '@/components/ui/content/EmptyState';
import { IconTile } from '@/components/ui/content/IconTile';
import { Row } from '@/components/ui/content/Row';
import { Button } from '@/components/ui/controls/Button';
import { ItemList } from '@/components/ui/frames/ItemList';
import { ScreenFrame } from '@/components/ui/frames/ScreenFrame';
import { usePagedList } from '@/hooks/usePagedList';
import { newId } from '@/lib/device/runtime/ids';
import { excerptOf } from '@/lib/features/names';
import { listNotes, noteTitle } from '@/lib/features/notes/notes';
import { say } from '@/lib/i18n';
import { formatDate, formatDetails } from '@/lib/i18n/format';

const openNote = (id: string) => router.navigate(`/note/${id}`);

export function NotesScreen() {
  const list = usePagedList(['notes'], listNotes);
  const { label, detail, icon, accent } = TOOLS.notes;
  return (
    <ScreenFrame
      title={label}
      subtitle={detail}
      icon={icon}
      accent={accent}
      footer={<Button icon="plus" label={say('notes.new')} onPress={() => openNote(newId())} />}
    >
      <ItemList
        {...list}
        ListEmptyComponent={
          list.data && <EmptyState icon={icon} title={say('notes.empty')} line={say('notes.emptyLine')} />
        }
        renderItem={({ item }) => (
          <Row
            leading={<IconTile icon="note-text-outline" accent={accent} />}
            title={noteTitle(item)}
            detail={formatDetails(formatDate(item.updatedAt), excerptOf(item.body))}
            onPress={() => openNote(item.id)}
          />
        )}
      />
    </ScreenFrame>
  );
}
