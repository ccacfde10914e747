import { IconTile } from '@/components/ui/content/IconTile';
import { Row } from '@/components/ui/content/Row';
import type { Action } from '@/components/ui/controls/Tappable';
import { confirmRisk } from '@/components/ui/overlays/ask';
import { askName } from '@/components/ui/overlays/askText';
import { showMenu } from '@/components/ui/overlays/choose';
import { notify } from '@/lib/features/feedback/notices';
import { runTask } from '@/lib/features/feedback/tasks';
import {
  createFolder,
  deleteFolder,
  folderContents,
  moveFolder,
  renameFolder,
} from '@/lib/features/organise/folders';
import { say } from '@/lib/i18n';
import type { Folder } from '@/lib/storage/records';
import { ACCENTS } from '@/lib/theme/colors';

import { chooseFolder } from './choosers';

export const askNewFolder = (parentId: string | null) =>
  askName(say('folder.new'), '', (name) => createFolder(name, parentId));

async function move(folder: Folder) {
  const parentId = await chooseFolder(say('folder.moveTo'), folder.parentId, folder.id);
  if (parentId === undefined || parentId === folder.parentId) return;
  await moveFolder(folder, parentId);
  notify('success', say('folder.moved', { name: folder.name }));
}

async function remove(folder: Folder) {
  const { id, name } = folder;
  const { folderIds, documentIds } = await folderContents(id);
  const subfolderCount = folderIds.length - 1;
  const message = say('folder.deleteMessage', { folders: subfolderCount, documents: documentIds.length });
  const isEmpty = subfolderCount + documentIds.length === 0;
  if (isEmpty || (await confirmRisk(say('common.deleteNamed', { name }), message))) {
    await runTask(say('documents.deleting'), () => deleteFolder(folder));
  }
}

interface FolderRowProps {
  folder: Folder;
  /** Opens the menu when left out. */
  onPress?: Action;
}

export function FolderRow({ folder, onPress }: FolderRowProps) {
  const openMenu = () =>
    showMenu(folder.name, [
      { label: say('folder.newInside'), icon: 'folder-plus-outline', onPress: () => askNewFolder(folder.id) },
      {
        label: say('common.rename'),
        icon: 'pencil-outline',
        onPress: () => askName(say('common.rename'), folder.name, (name) => renameFolder(folder, name)),
      },
      { label: say('documents.move'), icon: 'folder-move-outline', onPress: () => move(folder) },
      { label: say('common.delete'), icon: 'delete-outline', onPress: () => remove(folder) },
    ]);
  return (
    <Row
      leading={<IconTile icon="folder" accent={ACCENTS.amber} />}
      title={folder.name}
      onPress={onPress ?? openMenu}
      onMenu={openMenu}
    />
  );
}
