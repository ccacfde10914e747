import { randomFillSync, randomUUID } from 'node:crypto';
import { join } from 'node:path';

import { getAssetByID } from '@react-native/assets-registry/registry';

import { FOLDERS, pathOf, place, readPath } from './disk';
import { phone } from './phone';

export const ExpoCrypto = { randomUUID: () => randomUUID(), getRandomValues: randomFillSync };

export const ExpoAsset = {
  async downloadAsync(_url: string, hash: string, type: string) {
    let id = 1;
    while (getAssetByID(id).hash !== hash) id++;
    const { fileSystemLocation, name } = getAssetByID(id);
    const { bytes } = readPath(join(fileSystemLocation, `${name}.${type}`));
    return place(join(FOLDERS.cache, `ExponentAsset-${hash}.${type}`), bytes);
  },
};

const fonts = new Set<string>();
export const ExpoFontLoader = {
  getLoadedFonts: () => [...fonts],
  async loadAsync(family: string, uri: string) {
    readPath(pathOf(uri));
    fonts.add(family);
  },
};

export const ExpoClipboard = {
  async setStringAsync(text: string) {
    phone.clipboard = text;
    return true;
  },
};

const countTick = async () => void phone.ticks++;
export const ExpoHaptics = { selectionAsync: countTick, performHapticsAsync: countTick };

export const ExpoKeepAwake = {
  activate: async (tag: string) => void phone.awakeFor.add(tag),
  deactivate: async (tag: string) => void phone.awakeFor.delete(tag),
};
