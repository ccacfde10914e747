// Stands in for the few device modules that features import, in the unit tests.
import { randomUUID } from 'node:crypto';

jest.mock('@/lib/device/graphics', () => ({ graphics: {} }));
jest.mock('@/lib/device/ids', () => ({ newId: randomUUID }));
jest.mock('@/lib/device/cache', () => ({ clearCacheCopies: async () => {} }));
jest.mock('@/lib/device/photoDecoder', () => ({}));
jest.mock('@/lib/device/pdfFonts', () => ({
  pdfFonts: jest.requireActual('@/scripts/support/nodeFonts').nodeFonts,
}));
jest.mock('@/lib/device/share', () => ({
  shareFiles: async (files, onOpen) => Promise.all(files.map((file) => file.read())).then(onOpen),
  shareText: async (_name, _text, onOpen) => onOpen(),
}));
