import { chooseCategory, chooseFolder } from '@/components/organise/choosers';
import type { NamedAction } from '@/components/ui/controls/ActionBar';
import { confirmRisk } from '@/components/ui/overlays/ask';
import { askName } from '@/components/ui/overlays/askText';
import { showMenu } from '@/components/ui/overlays/choose';
import { saveImagesToDevice, savePdfToDevice } from '@/lib/device/outgoing/saveToDevice';
import {
  changeDocument,
  deleteDocument,
  getDocument,
  hasOriginals,
  moveDocument,
  pageImagePaths,
  renameDocument,
} from '@/lib/features/documents/documents';
import { notify } from '@/lib/features/feedback/notices';
import { runTask } from '@/lib/features/feedback/tasks';
import { findWaitingEdit } from '@/lib/features/scan/recovery';
import { documentAsImages, documentAsPdf } from '@/lib/features/sharing/outgoing';
import { shareDocument } from '@/lib/features/sharing/sharing';
import { say } from '@/lib/i18n';
import type { Job } from '@/lib/job';
import type { Document } from '@/lib/storage/records';

import { editPagesAction } from './editPages';

async function move(document: Document) {
  const folderId = await chooseFolder(say('folder.moveTo'), document.folderId);
  if (folderId === undefined || folderId === document.folderId) return;
  await moveDocument(document, folderId);
  notify('success', say('folder.moved', { name: document.name }));
}

async function categorise({ id, categoryId: current }: Document) {
  const categoryId = await chooseCategory(current);
  if (categoryId !== undefined) await changeDocument(id, { categoryId });
}

async function saveToDevice(document: Document) {
  const saving = (save: (job: Job) => Promise<boolean>) => async () => {
    if (await runTask(say('share.preparing'), save)) notify('success', say('share.savedToDevice'));
  };
  const asPdf = saving(async (job) => savePdfToDevice(await documentAsPdf(document, job)));
  const asImages = saving(async (job) => saveImagesToDevice(await documentAsImages(document, job)));
  if ((await pageImagePaths(document.id)).length === 0) return asPdf();
  await showMenu(say('share.toDevice'), [
    { label: say('share.saveAsPdf'), icon: 'file-pdf-box', onPress: asPdf },
    { label: say('share.saveAsImages'), icon: 'image-multiple-outline', onPress: asImages },
  ]);
}

export const share = (document: Document) =>
  runTask(say('share.preparing'), (job) => shareDocument(document, job));

/** What can be done to any document, from the list or the viewer. */
export function documentActions(document: Document, onDeleted?: () => void): NamedAction[] {
  async function remove() {
    const warning = say((await findWaitingEdit(document)) ? 'edit.deletedToo' : 'common.cannotUndo');
    if (!(await confirmRisk(say('common.deleteNamed', { name: document.name }), warning))) return;
    await deleteDocument(document.id);
    onDeleted?.();
  }
  return [
    {
      label: say('common.rename'),
      icon: 'pencil-outline',
      onPress: () => askName(say('common.rename'), document.name, (name) => renameDocument(document, name)),
    },
    { label: say('documents.move'), icon: 'folder-move-outline', onPress: () => move(document) },
    { label: say('category.label'), icon: 'tag-outline', onPress: () => categorise(document) },
    { label: say('share.toDevice'), icon: 'tray-arrow-down', onPress: () => saveToDevice(document) },
    { label: say('common.delete'), icon: 'delete-outline', onPress: remove },
  ];
}

/** A list that has just come back to the front may still show the row as it was, with a file that is gone. */
export async function showDocumentMenu({ id }: Document): Promise<void> {
  const document = await getDocument(id);
  if (!document) return;
  await showMenu(document.name, [
    { label: say('share.action'), icon: 'share-variant-outline', onPress: () => share(document) },
    ...((await hasOriginals(id)) ? [editPagesAction(document)] : []),
    ...documentActions(document),
  ]);
}
