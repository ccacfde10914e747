import { download } from './download';
import type { OutgoingFile } from './outgoingFile';

export async function saveImagesToDevice(files: OutgoingFile[]): Promise<boolean> {
  await download(files);
  return true;
}

export function savePdfToDevice(file: OutgoingFile): Promise<boolean> {
  return saveImagesToDevice([file]);
}
