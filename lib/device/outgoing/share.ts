import type { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import MultipleShare from 'react-native-share';

import { copyToCache, deleteCacheCopy, uriForOthers } from '@/lib/device/files/cache';

import { textFile, type OutgoingFile } from './outgoingFile';

// Android passes text between apps in a 1 MB buffer, at two bytes a character and more than once.
const LONGEST_MESSAGE = 50_000;

async function copyAll(files: OutgoingFile[]): Promise<File[]> {
  const copies: File[] = [];
  try {
    for (const file of files) copies.push(await copyToCache(file));
    return copies;
  } catch (error) {
    copies.forEach(deleteCacheCopy);
    throw error;
  }
}

/** The copies stay until `clearCacheCopies`: the receiving app may read them long after the sheet has closed. */
export async function shareFiles(files: OutgoingFile[], onOpen: () => void): Promise<void> {
  const urls = (await copyAll(files)).map(uriForOthers);
  const [{ mimeType }] = files;
  // Both promises settle only when the sheet closes.
  onOpen();
  if (urls.length === 1) await shareAsync(urls[0], { mimeType });
  else await MultipleShare.open({ urls, type: mimeType, failOnCancel: false });
}

export async function shareText(name: string, text: string, onOpen: () => void): Promise<void> {
  if (text.length > LONGEST_MESSAGE) return shareFiles([textFile(name, text)], onOpen);
  onOpen();
  await Share.share({ title: name, message: text }, { subject: name });
}
