import { router } from 'expo-router';

import { beginCapture, beginWithPhotos } from '@/components/scan/entering';
import type { NamedAction } from '@/components/ui/controls/ActionBar';
import type { PickedFile, PickedKind } from '@/lib/device/files/pickedFile';
import { pickFile } from '@/lib/device/files/pickers';
import { addPdf } from '@/lib/features/documents/addPdf';
import { browseFolder, useBrowsing } from '@/lib/features/documents/browsing';
import { notify } from '@/lib/features/feedback/notices';
import { runTask } from '@/lib/features/feedback/tasks';
import { useGallery } from '@/lib/features/scan/gallery';
import { openForReading } from '@/lib/features/text/reading';
import { say } from '@/lib/i18n';
import { ACCENTS } from '@/lib/theme/colors';

export interface Tool extends NamedAction {
  detail: string;
  accent: string;
}

async function withPickedFile(kind: PickedKind, work: (file: PickedFile) => Promise<void>) {
  const file = await pickFile(kind);
  if (file) await work(file).finally(() => file.release());
}

async function read(file: PickedFile) {
  await runTask(say('reader.opening'), (job) => openForReading(file, job));
  router.navigate('/reader');
}

async function add(file: PickedFile) {
  const document = await runTask(say('tools.addingPdf'), (job) =>
    addPdf(file, useBrowsing.getState().folderId, job),
  );
  browseFolder(document.folderId);
  notify('success', say('common.saved', { name: document.name }));
  router.navigate('/');
}

export const TOOLS = {
  images: {
    label: say('tools.images'),
    detail: say('tools.imagesDetail'),
    icon: 'image-multiple-outline',
    accent: ACCENTS.red,
    onPress: beginWithPhotos,
  },
  ocr: {
    label: say('tools.ocr'),
    detail: say('tools.ocrDetail'),
    icon: 'text-recognition',
    accent: ACCENTS.violet,
    onPress: () => beginCapture('text'),
  },
  notes: {
    label: say('notes.title'),
    detail: say('notes.subtitle'),
    icon: 'note-edit-outline',
    accent: ACCENTS.amber,
    onPress: () => router.navigate('/notes'),
  },
  importFile: {
    label: say('tools.import'),
    detail: say('tools.importDetail'),
    icon: 'file-code-outline',
    accent: ACCENTS.sky,
    onPress: () => withPickedFile('text', read),
  },
  addPdf: {
    label: say('tools.addPdf'),
    detail: say('tools.addPdfDetail'),
    icon: 'file-plus-outline',
    accent: ACCENTS.red,
    onPress: () => withPickedFile('pdf', add),
  },
  compress: {
    label: say('tools.compress'),
    detail: say('tools.compressDetail'),
    icon: 'zip-box-outline',
    accent: ACCENTS.indigo,
    onPress: () => router.navigate('/choose/compress'),
  },
  protect: {
    label: say('tools.protect'),
    detail: say('tools.protectDetail'),
    icon: 'lock-outline',
    accent: ACCENTS.green,
    onPress: () => router.navigate('/choose/protect'),
  },
  organise: {
    label: say('organise.title'),
    detail: say('organise.subtitle'),
    icon: 'folder-cog-outline',
    accent: ACCENTS.amber,
    onPress: () => router.navigate('/organise'),
  },
} satisfies Record<string, Tool>;

/** The tools as they stand now: picking photos is off while the system refuses the gallery. */
export function useTools(): Record<keyof typeof TOOLS, Tool> {
  const isDenied = useGallery((state) => state.isDenied);
  return isDenied
    ? { ...TOOLS, images: { ...TOOLS.images, detail: say('device.galleryDenied'), disabled: true } }
    : TOOLS;
}
