import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile, PickedKind } from './pickedFile';

const EXTENSIONS = { text: ['.txt', '.html', '.htm'], pdf: ['.pdf'] };

const fromBlob = (blob: Blob, name: string): PickedFile => ({
  name,
  size: blob.size,
  read: async () => new Uint8Array(await blob.arrayBuffer()),
  release: async () => {},
});

// Photos come this way too: expo-image-picker decodes each one first, and a damaged one must get through by name.
async function choose(type: string[], multiple: boolean): Promise<PickedFile[]> {
  const { assets, output } = await getDocumentAsync({ type, multiple, base64: false });
  assets?.forEach(({ uri }) => URL.revokeObjectURL(uri));
  return Array.from(output ?? [], (file) => fromBlob(file, file.name));
}

export async function fileAtUri(uri: string, name: string): Promise<PickedFile> {
  return fromBlob(await (await fetch(uri)).blob(), name);
}

/** A browser's chooser cannot be given a limit, so all that the user chose comes back for the caller to count. */
export async function pickPhotos(limit: number): Promise<PickedFile[]> {
  return limit < 1 ? [] : choose(['image/*'], limit > 1);
}

export async function pickFile(kind: PickedKind): Promise<PickedFile | null> {
  return (await choose(EXTENSIONS[kind], false))[0] ?? null;
}
