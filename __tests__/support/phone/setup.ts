// Fakes stand in for native code only: each library's own JavaScript runs on top of them.
import 'react-native-gesture-handler/jestSetup';

import * as assetRegistry from '@react-native/assets-registry/registry';
import { Linking, NativeModules } from 'react-native';

import { AppState } from './appState';
import { ExpoCamera, NativeCamera } from './camera';
import { formatDisk, removeDisk } from './disk';
import { FileSystem } from './fileSystem';
import { ExpoImage, ExpoImageManipulator } from './images';
import { NativePdfView } from './pdfView';
import { isIos, phone } from './phone';
import * as pickers from './pickers';
import { ExpoTextExtractor, TextRecognition } from './recognisers';
import * as services from './services';
import { ActionSheetManager, ExpoMediaLibraryNext, ExpoSharing, RNShare, ShareModule } from './sharing';
import { nativeSkia } from './skia';
import { closeDatabases, ExpoSQLite } from './sqlite';

// jest-expo's registry holds one made-up asset.
jest.unmock('@react-native/assets-registry/registry');

const EXPO_MODULES = {
  ...pickers,
  ...services,
  ExpoCamera,
  ExpoImage,
  ExpoImageManipulator,
  ExpoMediaLibraryNext,
  ExpoSharing,
  ExpoSQLite,
  FileSystem,
  ...(isIos && { ExpoTextExtractor }),
};

/** These modules stay as they are now when a test restarts the app with `jest.resetModules`. */
function outlastRestarts(modules: object) {
  for (const [name, loaded] of Object.entries(modules)) {
    jest.doMock(name, () => loaded);
  }
}

const core = jest.requireMock('expo-modules-core');
const { requireNativeModule, requireOptionalNativeModule, requireNativeViewManager } = core;
Object.assign(core, {
  requireNativeModule: (name) => EXPO_MODULES[name] ?? requireNativeModule(name),
  requireOptionalNativeModule: (name) => EXPO_MODULES[name] ?? requireOptionalNativeModule(name),
  requireNativeViewManager: (name, ...rest) =>
    name === 'ExpoCamera' ? NativeCamera : requireNativeViewManager(name, ...rest),
});
outlastRestarts({ 'expo-modules-core': core, '@react-native/assets-registry/registry': assetRegistry });

Object.assign(NativeModules, {
  RNShare,
  RNCWebViewModule: { shouldStartLoadWithLockIdentifier: jest.fn() },
  ...(isIos ? { ActionSheetManager } : { ShareModule, TextRecognition }),
});
jest.mocked(Linking.openSettings).mockImplementation(async () => void phone.settingsOpened++);
outlastRestarts({ 'react-native/Libraries/Linking/Linking': { __esModule: true, default: Linking } });

outlastRestarts({ 'react-native/Libraries/AppState/AppState': { __esModule: true, default: AppState } });

jest.doMock('react-native-pdf/fabric/RNPDFPdfNativeComponent', () => ({
  __esModule: true,
  default: NativePdfView,
}));
jest.doMock('react-native-blob-util', () => ({ fs: { dirs: {}, unlink: async () => {} } }));
// Under their own names, so that a test can count the views that make room for the keyboard.
jest.doMock('react-native-keyboard-controller', () => ({
  ...jest.requireActual('react-native-keyboard-controller/jest'),
  KeyboardAvoidingView: 'KeyboardAvoidingView',
  KeyboardAwareScrollView: 'KeyboardAwareScrollView',
}));
jest.doMock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.doMock('@/node_modules/expo-sqlite/build/SQLiteDevToolsClient', () => ({
  registerDatabaseForDevToolsAsync() {},
  unregisterDatabaseForDevToolsAsync() {},
}));
// These would swap the real Reanimated for a stub.
jest.doMock('expo-router/build/testing-library/mocks', () => ({}));
jest.doMock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  return {
    ...actual,
    __esModule: true,
    default: { ...actual.default, expoConfig: jest.requireActual('@/app.config').default },
  };
});

jest.doMock('@shopify/react-native-skia', nativeSkia);

globalThis.fetch = async (url) => {
  throw new Error(`A release build has no network, and the app asked for ${url}`);
};

formatDisk();
afterAll(() => {
  closeDatabases();
  removeDisk();
});
