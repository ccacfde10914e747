import { extname, join } from 'node:path';

import { FOLDERS, leaveInCache, place } from './disk';
import { decode } from './images';
import { isIos, nativeError, phone } from './phone';

const CANCELLED = { canceled: true, assets: null };

export const ExponentImagePicker = {
  async launchImageLibraryAsync({
    allowsMultipleSelection,
    selectionLimit = 0,
    orderedSelection,
    quality = 1,
  }) {
    if (!phone.allows.pickingPhotos)
      throw nativeError('ERR_UNEXPECTED', 'SecurityException: Permission Denial');
    if (!isIos && selectionLimit > 100)
      throw nativeError('ERR_UNEXPECTED', 'Max items must be less or equals 100');
    const picked = phone.photosToPick.slice(0, allowsMultipleSelection ? selectionLimit || undefined : 1);
    if (picked.length === 0) return CANCELLED;
    if (!orderedSelection) picked.sort((a, b) => a.name.localeCompare(b.name));
    // Compressing means decoding, and then one bad photo fails the whole pick.
    if (quality < 1) picked.forEach(({ bytes }) => decode(bytes).delete());
    const assets = picked.map(({ name, bytes }) => ({
      uri: leaveInCache('ImagePicker', extname(name), bytes),
      fileName: name || null,
      fileSize: bytes.length,
    }));
    return { canceled: false, assets };
  },
};

export const ExpoDocumentPicker = {
  async getDocumentAsync({ copyToCacheDirectory }) {
    if (!phone.fileToPick) return CANCELLED;
    const { name, bytes } = phone.fileToPick;
    // iOS hands over a copy, and Android the user's own file.
    const given = place(
      join(isIos ? join(FOLDERS.temporary, 'app.flatleaf.scanner-Inbox') : FOLDERS.outside, name),
      bytes,
    );
    const uri = copyToCacheDirectory ? leaveInCache('DocumentPicker', extname(name), bytes) : given;
    return { canceled: false, assets: [{ uri, name, size: bytes.length }] };
  },
};
