import { Directory } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import MultipleShare from 'react-native-share';

import { withCacheCopy } from '@/lib/device/files/cache';
import { GalleryDenied } from '@/lib/device/files/pickedFile';
import { writeInPieces } from '@/lib/device/files/wholeFiles';
import { rethrowIfFull } from '@/lib/storage/storageFull';

import { safeFileName, type OutgoingFile } from './outgoingFile';

// Both pickers report Cancel as an error: Android's folder picker, then iOS's Save to Files.
const CANCEL_CODES: unknown[] = ['ERR_PICKER_CANCELLED', 'CANCELLED'];

async function saveToChosenFolder(file: OutgoingFile): Promise<void> {
  const folder = await Directory.pickDirectoryAsync();
  const bytes = await file.read();
  // The system numbers a name that is taken, so nothing is overwritten.
  const saved = folder.createFile(safeFileName(file.name), file.mimeType);
  try {
    writeInPieces(saved, bytes);
  } catch (error) {
    saved.delete();
    rethrowIfFull(error);
  }
}

const saveToFiles = (file: OutgoingFile) =>
  withCacheCopy(file, (url) => MultipleShare.open({ url, saveToFiles: true }));

/** False when the user cancels. */
export async function savePdfToDevice(file: OutgoingFile): Promise<boolean> {
  try {
    await (Platform.OS === 'ios' ? saveToFiles(file) : saveToChosenFolder(file));
    return true;
  } catch (error) {
    if (CANCEL_CODES.includes((error as { code?: unknown }).code)) return false;
    throw error;
  }
}

export async function saveImagesToDevice(files: OutgoingFile[]): Promise<boolean> {
  const writeOnly = true;
  const { granted } = await requestPermissionsAsync(writeOnly, []);
  if (!granted) throw new GalleryDenied();
  for (const file of files) await withCacheCopy(file, (uri) => Asset.create(uri));
  return true;
}
