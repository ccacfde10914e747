import { download } from './download';
import { textFile, type OutgoingFile } from './outgoingFile';

export function shareFiles(files: OutgoingFile[], onOpen: () => void): Promise<void> {
  return download(files, onOpen);
}

export function shareText(name: string, text: string, onOpen: () => void): Promise<void> {
  return download([textFile(name, text)], onOpen);
}
