import { View } from 'react-native';

import { IconTile } from '@/components/ui/content/IconTile';
import { Row } from '@/components/ui/content/Row';
import { Section } from '@/components/ui/content/Section';
import { Button } from '@/components/ui/controls/Button';
import { IconButton } from '@/components/ui/controls/IconButton';
import { ScreenFrame } from '@/components/ui/frames/ScreenFrame';
import { ScrollBody } from '@/components/ui/frames/ScrollBody';
import { confirmRisk } from '@/components/ui/overlays/ask';
import { useLibraryQuery } from '@/hooks/useLibraryQuery';
import { deleteCategory, listCategories } from '@/lib/features/organise/categories';
import { listFolders } from '@/lib/features/organise/folders';
import { nestFolders } from '@/lib/features/organise/folderTree';
import { say } from '@/lib/i18n';
import type { Category } from '@/lib/storage/records';
import { ACCENTS } from '@/lib/theme/colors';
import { indentFor } from '@/lib/theme/metrics';

import { askCategory } from './askCategory';
import { askNewFolder, FolderRow } from './FolderRow';

async function remove({ id, name }: Category) {
  if (await confirmRisk(say('common.deleteNamed', { name }), say('category.deleteMessage')))
    await deleteCategory(id);
}

export function OrganiseScreen() {
  const folders = useLibraryQuery(['folders'], listFolders) ?? [];
  const categories = useLibraryQuery(['categories'], listCategories) ?? [];
  return (
    <ScreenFrame
      title={say('organise.title')}
      subtitle={say('organise.subtitle')}
      icon="folder-cog-outline"
      accent={ACCENTS.amber}
    >
      <ScrollBody>
        <Section title={say('folder.all')}>
          {nestFolders(folders).map(({ folder, depth }) => (
            <View key={folder.id} style={{ paddingLeft: indentFor(depth) }}>
              <FolderRow folder={folder} />
            </View>
          ))}
          <Button
            kind="add"
            icon="folder-plus-outline"
            label={say('folder.new')}
            onPress={() => askNewFolder(null)}
          />
        </Section>
        <Section title={say('category.all')}>
          {categories.map((category) => (
            <Row
              key={category.id}
              leading={<IconTile icon="tag" accent={category.color} />}
              title={category.name}
              onPress={() => askCategory(category)}
              trailing={
                <IconButton
                  icon="delete-outline"
                  label={say('category.delete', { name: category.name })}
                  onPress={() => remove(category)}
                />
              }
            />
          ))}
          <Button
            kind="add"
            icon="tag-plus-outline"
            label={say('category.new')}
            onPress={() => askCategory()}
          />
        </Section>
      </ScrollBody>
    </ScreenFrame>
  );
}
