import { join } from 'node:path';

import { FOLDERS, pathOf, place, readPath } from './disk';
import { isIos, nativeError, permission, phone } from './phone';

const readUri = (uri: string) => readPath(pathOf(uri));

export const ExpoSharing = {
  async shareAsync(url: string, { mimeType }) {
    phone.shared.push({ files: [readUri(url)], mimeType });
  },
};

/** react-native-share. The user closes its sheet without choosing an app, which callers must not take as failure. */
export const RNShare = {
  getConstants: () => ({}),
  isBase64File: async (url: string) => url.startsWith('data:'),
  async open({ url, urls = [url], type, saveToFiles }) {
    if (!isIos && !urls.every((one) => pathOf(one).startsWith(FOLDERS.cache))) {
      throw nativeError('EUNSPECIFIED', 'Failed to find configured root');
    }
    const files = urls.map(readUri);
    if (!(isIos && saveToFiles)) {
      phone.shared.push({ files, mimeType: type });
      return { success: false, message: isIos ? '' : 'CANCELED' };
    }
    if (phone.cancelsSaving) throw nativeError('CANCELLED', 'CANCELLED');
    for (const { name, bytes } of files) place(join(FOLDERS.saved, name), bytes);
    return { success: true, message: 'com.apple.DocumentsApp' };
  },
};

/** React Native's own Share, on Android. */
export const ShareModule = {
  async share({ message }) {
    // The intent holds the text twice, in UTF-16, and has to fit a buffer of 1 MB.
    if (message.length * 4 > 1e6) throw nativeError('E_UNABLE_TO_OPEN_DIALOG', 'Failed to open share dialog');
    phone.shared.push({ text: message });
    return { action: 'sharedAction' };
  },
};

/** React Native's own Share, on iOS. */
export const ActionSheetManager = {
  showShareActionSheetWithOptions({ message }, _onFailure, onClose) {
    phone.shared.push({ text: message });
    onClose(false, null);
  },
};

export const ExpoMediaLibraryNext = {
  Album: class {},
  Query: class {},
  Asset: class {
    static async create(uri: string) {
      if (!permission('savingPhotos', { ask: false }).granted) {
        throw nativeError('ERR_FAILED_TO_GRANT_PERMISSIONS', 'Unable to grant permissions');
      }
      // Android's MimeTypeMap gives up on a name with any other character in it.
      if (!(isIos ? /\.(jpe?g|png)$/ : /\/[\w.()%-]+\.(jpe?g|png)$/).test(uri))
        throw nativeError('ERR_FAILED_TO_CREATE_ASSET', 'Unsupported file type');
      phone.gallery.push(readUri(uri));
    }
  },
  async requestPermissionsAsync(writeOnly: boolean) {
    if (!writeOnly) throw nativeError('ERR_PERMISSION', 'The app declares no permission to read photos');
    return permission('savingPhotos', { ask: true });
  },
};
