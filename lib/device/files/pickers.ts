import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

import { say } from '@/lib/i18n';

import { readThroughCache } from './cache';
import { GalleryDenied, type PickedFile, type PickedKind } from './pickedFile';
import { readWhole } from './wholeFiles';

const MIME_TYPES = { text: ['text/plain', 'text/html'], pdf: ['application/pdf'] };
// Android's picker throws when it is asked for more.
const MOST_PHOTOS = 100;

export async function fileAtUri(uri: string, name: string): Promise<PickedFile> {
  const file = new File(uri);
  // A content:// URI is the user's own file, not a copy.
  const isCopy = uri.startsWith('file:');
  return {
    name,
    size: file.size ?? 0,
    read: () => (isCopy ? readWhole(file) : readThroughCache(file)),
    release: async () => {
      if (isCopy && file.exists) file.delete();
    },
  };
}

export async function pickPhotos(limit: number): Promise<PickedFile[]> {
  // To the system, a limit of 0 means no limit.
  if (limit < 1) return [];
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: Math.min(limit, MOST_PHOTOS),
    orderedSelection: true,
    // With these two the file is copied as it is. Otherwise the picker decodes it, and one bad photo fails the pick.
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  }).catch((error: unknown) => {
    // The picker has no error code for a refusal: it passes on the system's own words.
    throw /permission/i.test(String(error)) ? new GalleryDenied() : error;
  });
  return Promise.all(
    (assets ?? []).map(({ uri, fileName }, index) =>
      fileAtUri(uri, fileName ?? say('device.unnamedPhoto', { number: index + 1 })),
    ),
  );
}

export async function pickFile(kind: PickedKind): Promise<PickedFile | null> {
  // Android would copy a file of any size on its main thread, and iOS hands over a copy anyway.
  const { assets } = await getDocumentAsync({ type: MIME_TYPES[kind], copyToCacheDirectory: false });
  return assets ? fileAtUri(assets[0].uri, assets[0].name) : null;
}
