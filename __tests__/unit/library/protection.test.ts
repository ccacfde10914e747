import { memoryDevice } from '@/__tests__/support/memoryDevice';
import {
  choices,
  compress,
  draftOf,
  pickedFile,
  protect,
  restart,
  scanOf,
} from '@/__tests__/support/nodeApp';
import { opensWith, readPageSizes } from '@/__tests__/support/pdfReaders';
import { scanPdf } from '@/__tests__/support/samplePdfs';
import { sampleJpeg } from '@/__tests__/support/samplePhotos';
import { signatureVerdicts, signed } from '@/__tests__/support/signedPdf';
import { graphics } from '@/lib/device/graphics/graphics';
import { Cancelled } from '@/lib/errors';
import { addPdf } from '@/lib/features/documents/addPdf';
import { deleteDocument, getDocument, renameDocument } from '@/lib/features/documents/documents';
import { findReadableElsewhere } from '@/lib/features/documents/protection';
import { readPageText } from '@/lib/features/ocr/recognition';
import { changeOpenText, listUnsavedTexts } from '@/lib/features/ocr/unsavedText';
import { draftForm } from '@/lib/features/scan/draftForm';
import { saveScan } from '@/lib/features/scan/saveScan';
import { prepareExport, saveTextPdf, useTextExport } from '@/lib/features/text/textExport';
import { DrawingLost } from '@/lib/imaging/drawing/graphics';
import { library } from '@/lib/storage/library';

jest.mock('@/lib/device/ocr/ocr', () => ({ recogniseText: async () => 'Secret words' }));

let device;
beforeEach(async () => (device = await restart(memoryDevice())));
afterEach(() => jest.restoreAllMocks());

const fileOf = async ({ id }) => device.files.get((await getDocument(id)).filePath);
const everythingStored = () => Buffer.concat([device.dump(), ...device.files.values()]).toString('latin1');
const namesOf = (documents) => documents.map(({ name }) => name).sort();

test('Protect finds the copies of a document, whatever became of their names and of each other', async () => {
  const original = await addPdf(pickedFile('Lease.pdf', await scanPdf([sampleJpeg()])), null, {});
  await compress(await scanOf(1, { name: 'Other' }), 'low', 'copy');
  const first = await compress(original, 'high', 'copy');
  const second = await compress(first, 'medium', 'copy');
  await renameDocument(await compress(second, 'low', 'copy'), 'For email');
  await deleteDocument(first.id);
  expect(await findReadableElsewhere(second)).toMatchObject({ original, copies: [{ name: 'For email' }] });

  const { copies } = await findReadableElsewhere(original);
  expect(namesOf(copies)).toEqual(['For email', 'Lease (2) (2)']);
  const saved = await protect(original, 'abcd', copies);
  for (const document of saved) {
    const pdf = await fileOf(document);
    expect([opensWith(pdf).qpdf, opensWith(pdf, 'abcd').qpdf]).toEqual([false, true]);
  }
  expect(
    device.query("SELECT name FROM ownedFile JOIN document ON id = ownerId WHERE name NOT LIKE 'Other%'"),
  ).toHaveLength(3);
});

describe('a digitally signed PDF', () => {
  let bytes;
  beforeAll(async () => (bytes = await signed(await scanPdf([sampleJpeg()]))));

  test.each([
    ['Protect', async (document) => (await protect(document, 'abcd'))[0]],
    ['Compress with Replace', (document) => compress(document, 'low', 'replace')],
  ])('stays valid after %s, which makes an unsigned copy', async (_, rewrite) => {
    const document = await addPdf(pickedFile('Deed.pdf', bytes), null, {});
    const copy = await rewrite(document);
    expect(await getDocument(document.id)).toEqual(document);
    expect(await signatureVerdicts(await fileOf(document))).toEqual(['Signature is Valid.']);
    expect(copy.name).toBe('Deed (2)');
    const password = copy.isProtected ? 'abcd' : undefined;
    expect(readPageSizes(await fileOf(copy), { password })).toHaveLength(1);
    expect(await signatureVerdicts(await fileOf(copy), password)).toEqual([]);
  });
});

test('Protect reports its progress, and Cancel in the middle leaves the document as it was', async () => {
  const document = await scanOf(3);
  const files = new Map(device.files);
  const stop = new AbortController();
  const shares = [];
  // A slow phone, on which every step is long enough to end with a checkpoint.
  let now = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => (now += 100));
  const onProgress = (done, total) => shares.push(done / total) && done / total > 0.2 && stop.abort();
  await expect(protect(document, 'abcd', [], { signal: stop.signal, onProgress })).rejects.toBeInstanceOf(
    Cancelled,
  );
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect(shares.at(-1)).toBeLessThan(0.9);
  expect([await getDocument(document.id), device.files]).toEqual([document, files]);
});

test.each([0, 0.5, 1])(
  'Protect keeps the readable PDF if a byte at %d of the new one is written wrong',
  async (place) => {
    const document = await scanOf(1);
    const { files } = library();
    const { write } = files;
    jest.spyOn(files, 'write').mockImplementation(async (path, bytes) => {
      await write(path, bytes);
      device.files.get(path)[Math.floor(place * (bytes.length - 1))] ^= 1;
    });
    await expect(protect(document, 'abcd')).rejects.toThrow('could not be protected');
    expect(await getDocument(document.id)).toEqual(document);
  },
);

test('when drawing fails, Compress with Replace gives an error and replaces nothing', async () => {
  const document = await addPdf(pickedFile('a.pdf', await scanPdf([sampleJpeg()])), null, {});
  jest.spyOn(graphics, 'checked').mockImplementation(() => {
    throw new DrawingLost();
  });
  await expect(compress(document, 'low', 'replace')).rejects.toBeInstanceOf(DrawingLost);
  expect(await getDocument(document.id)).toEqual(document);
});

test('an OCR result is stored, but not that of a protected PDF, and goes when its document is protected', async () => {
  const document = await scanOf(1);
  await readPageText(document, 0, undefined, {});
  await changeOpenText({ text: 'Secret words, corrected' });
  expect(await listUnsavedTexts()).toMatchObject([{ text: 'Secret words, corrected' }]);
  expect((await findReadableElsewhere(document)).hasUnsavedText).toBe(true);

  const [locked] = await protect(document, 'abcd');
  await readPageText(locked, 0, 'abcd', {});
  await changeOpenText({ text: 'Secret words again' });
  expect(everythingStored()).not.toContain('Secret words');
});

test('what is typed on Export is stored without its password, and goes with the save', async () => {
  const typed = { header: 'Secret header', password: 'sesame', confirmation: 'sesame' };
  const text = { id: 'List', origin: 'import', title: 'List', text: { kind: 'text', source: 'Milk' } };
  await draftOf(1);
  await draftForm.store(typed);
  await prepareExport(text);
  await useTextExport.getState().pending.form.store(typed);
  await prepareExport(text);
  expect(useTextExport.getState().pending.form.recall()).toEqual({
    header: 'Secret header',
    hadPassword: true,
  });
  expect(everythingStored()).not.toContain('sesame');

  await saveScan(choices(typed), {});
  await saveTextPdf(text, choices(typed), {});
  expect(everythingStored()).not.toMatch(/Secret header|sesame/);
});
