// Stands in for the few device modules that features import, in the unit tests.
import { randomUUID } from 'node:crypto';

jest.mock('@/lib/device/graphics/graphics', () => ({ graphics: {} }));
jest.mock('@/lib/device/runtime/ids', () => ({ newId: randomUUID }));
jest.mock('@/lib/device/files/cache', () => ({ clearCacheCopies: async () => {} }));
jest.mock('@/lib/device/files/photoDecoder', () => ({}));
jest.mock('@/lib/device/pdf/pdfFonts', () => ({
  pdfFonts: jest.requireActual('@/scripts/support/nodeFonts').nodeFonts,
}));
jest.mock('@/lib/device/outgoing/share', () => ({
  shareFiles: async (files, onOpen) => Promise.all(files.map((file) => file.read())).then(onOpen),
  shareText: async (_name, _text, onOpen) => onOpen(),
}));
