import { StyleSheet, View } from 'react-native';

import { chooseCategory, chooseFolder } from '@/components/organise/choosers';
import { Card } from '@/components/ui/content/Card';
import { Icon } from '@/components/ui/content/Icon';
import { Label } from '@/components/ui/content/Label';
import { Tappable, type Action } from '@/components/ui/controls/Tappable';
import { useLibraryQuery } from '@/hooks/useLibraryQuery';
import { listCategories } from '@/lib/features/organise/categories';
import { listFolders } from '@/lib/features/organise/folders';
import { say } from '@/lib/i18n';
import { SPACE } from '@/lib/theme/metrics';

interface PickerFieldProps {
  label: string;
  value: string;
  onPress: Action;
}

function PickerField({ label, value, onPress }: PickerFieldProps) {
  return (
    <View style={styles.field}>
      <Label preset="control">{label}</Label>
      <Card>
        <Tappable label={`${label}, ${value}`} onPress={onPress} style={styles.picker}>
          <Label numberOfLines={1} style={styles.value}>
            {value}
          </Label>
          <Icon name="chevron-down" size={18} />
        </Tappable>
      </Card>
    </View>
  );
}

interface PlaceFieldsProps {
  folderId: string | null;
  categoryId: string | null;
  onChange(field: 'folderId' | 'categoryId', id: string | null): void;
}

export function PlaceFields({ folderId, categoryId, onChange }: PlaceFieldsProps) {
  const folder = useLibraryQuery(['folders'], listFolders)?.find(({ id }) => id === folderId);
  const category = useLibraryQuery(['categories'], listCategories)?.find(({ id }) => id === categoryId);

  async function change(field: 'folderId' | 'categoryId', choice: Promise<string | null | undefined>) {
    const id = await choice;
    if (id !== undefined) onChange(field, id);
  }

  return (
    <View style={styles.row}>
      <PickerField
        label={say('folder.label')}
        value={folder?.name ?? say('folder.top')}
        onPress={() => change('folderId', chooseFolder(say('folder.label'), folderId))}
      />
      <PickerField
        label={say('category.label')}
        value={category?.name ?? say('category.none')}
        onPress={() => change('categoryId', chooseCategory(categoryId))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.l },
  field: { flexGrow: 1, maxWidth: '100%', gap: SPACE.s },
  picker: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingHorizontal: SPACE.l },
  value: { flexGrow: 1, flexShrink: 1 },
});
