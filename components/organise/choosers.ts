import { choose } from '@/components/ui/overlays/choose';
import { listCategories } from '@/lib/features/organise/categories';
import { listFolders } from '@/lib/features/organise/folders';
import { folderAndBelow, nestFolders } from '@/lib/features/organise/folderTree';
import { say } from '@/lib/i18n';
import { ACCENTS } from '@/lib/theme/colors';

import { askCategory } from './askCategory';

/** Null is the top level, and undefined means that the user backed out. */
export async function chooseFolder(title: string, current: string | null, movingFolderId?: string) {
  const folders = await listFolders();
  const closed = movingFolderId ? folderAndBelow(folders, movingFolderId) : [];
  const nested = nestFolders(folders).map(({ folder, depth }) => ({
    value: folder.id,
    label: folder.name,
    icon: 'folder' as const,
    accent: ACCENTS.amber,
    depth: depth + 1,
    disabled: closed.includes(folder.id),
  }));
  return choose<string | null>(
    title,
    [{ value: null, label: say('folder.top'), icon: 'home-outline' }, ...nested],
    current,
  );
}

const NEW = Symbol('new category');

/** Null is no category, and undefined means that the user backed out. */
export async function chooseCategory(current: string | null): Promise<string | null | undefined> {
  const categories = await listCategories();
  const chosen = await choose<string | null | typeof NEW>(
    say('category.label'),
    [
      { value: null, label: say('category.none'), icon: 'tag-off-outline' },
      ...categories.map(({ id, name, color }) => ({
        value: id,
        label: name,
        icon: 'tag' as const,
        accent: color,
      })),
      { value: NEW, label: say('category.new'), icon: 'plus' },
    ],
    current,
  );
  return chosen === NEW ? askCategory() : chosen;
}
