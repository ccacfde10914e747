import type { File } from 'expo-file-system';

/** When the disk fills, Android writes what fits and reports nothing. */
export function writeWhole(file: File, bytes: Uint8Array): void {
  file.write(bytes);
  if (file.size !== bytes.length) throw new Error('No space left on device');
}
