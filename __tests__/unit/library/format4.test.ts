import { inspectPage } from '@/__tests__/support/curledPage';
import { choices, restart } from '@/__tests__/support/nodeApp';
import { readPageJpegs, renderPage } from '@/__tests__/support/pdfReaders';
import { takePixels } from '@/__tests__/support/pictures';
import { deviceInFormat } from '@/__tests__/support/storedLibrary';
import { graphics } from '@/lib/device/graphics/graphics';
import { choicesOf } from '@/lib/features/documents/exportChoices';
import { readPdf } from '@/lib/features/documents/reading';
import { AUTOMATIC } from '@/lib/features/scan/cropChoice';
import { completeCrop } from '@/lib/features/scan/cropSteps';
import { currentDraft } from '@/lib/features/scan/draftStore';
import { editCrop } from '@/lib/features/scan/editing';
import { findUnsavedDrafts, resumeDraft } from '@/lib/features/scan/recovery';
import { saveScan } from '@/lib/features/scan/saveScan';
import { flatten } from '@/lib/imaging/flatten/flatten';
import { decodeImage } from '@/lib/imaging/import/decode';
import { query, readFile } from '@/lib/storage/library';

const BENT = { shifts: expect.any(String) };
const unsavedScan = async () => (await findUnsavedDrafts()).find(({ edited }) => !edited);
const resume = async () => resumeDraft(await unsavedScan());
const savedPages = (where?) => query(({ pages }) => pages.list(where));

function expectFlatAndUpright({ logoAt, ruleBow }) {
  expect(logoAt).toBe('top left');
  expect(ruleBow).toBeLessThan(2);
}

test('opening it keeps every file, and a saved page can be flattened again from its row', async () => {
  const device = await restart(deviceInFormat(4));
  expect(device.files.size).toBe(deviceInFormat(4).files.size);
  const [bent, plain] = await savedPages();
  expect(plain).toMatchObject({ bend: null, flattensCurves: false });
  const pixels = takePixels(
    flatten(graphics, decodeImage(graphics, await readFile(bent.originalPath)), bent),
  );
  expectFlatAndUpright(inspectPage(pixels, pixels.rgba, 4));
});

test('the draft resumes with a bent page, one switched off and one half worked out, and saves', async () => {
  await restart(deviceInFormat(4));
  expect(await resume()).toEqual([]);
  const { crop } = currentDraft().pages[0];
  const scan = await saveScan(choices(), {});
  expect(await savedPages({ documentId: scan.id })).toMatchObject([
    { ...crop, flattensCurves: true },
    { bend: null, flattensCurves: false },
    { bend: BENT, rotation: 270 },
  ]);
  const sheet = renderPage(await readPdf(scan));
  expectFlatAndUpright(inspectPage(sheet, sheet.rgb, 3));
});

test('the edit resumes with a page that is kept, one that is changed and a new one, and replaces its scan', async () => {
  await restart(deviceInFormat(4));
  const edit = (await findUnsavedDrafts()).find(({ edited }) => edited);
  const [bent] = readPageJpegs(await readPdf(edit.edited));
  expect(await resumeDraft(edit)).toEqual([]);
  const scan = await saveScan(choicesOf(edit.edited), {});
  expect(await savedPages()).toMatchObject([
    { filter: 'light' },
    { bend: BENT },
    { documentId: edit.edited.id },
  ]);
  expect(readPageJpegs(await readPdf(scan))[1].equals(bent)).toBe(true);
});

test.each([1, 2, 3])('saved pages in format %d have no bend', async (version) => {
  await restart(deviceInFormat(version));
  expect((await savedPages())[0]).toMatchObject({ bend: null, flattensCurves: true });
});

test.each([1, 4])('a draft in format %d keeps its preview', async (version) => {
  await restart(deviceInFormat(version));
  expect((await unsavedScan()).picturePath).toContain('previews/');
});

describe('a curled, sideways page in a draft of an earlier format', () => {
  async function resumeWith(stage, changes = {}) {
    const device = deviceInFormat(4);
    const path = [...device.files.keys()].find((each) => /^[^_]+\.json$/.test(each));
    const manifest = JSON.parse(`${Buffer.from(device.files.get(path))}`);
    const { id, crop, look, detection } = manifest.pages[2];
    const page = { id, crop, look, detection, side: null, stage, isNew: true, ...changes };
    device.files.set(path, Buffer.from(JSON.stringify({ ...manifest, pages: [page] })));
    await restart(device);
    await resume();
    return page;
  }

  test.each(['fresh', 'edited', 'confirmed'])('stays as it was if it is %s', async (stage) => {
    const { id, crop } = await resumeWith(stage);
    const page = await completeCrop(id);
    expect([page.crop, page.isConfirmed]).toEqual([crop, stage === 'confirmed']);
  });

  test('is bent and turned on Reset', async () => {
    const { id } = await resumeWith('fresh');
    await editCrop(id, AUTOMATIC);
    expect((await completeCrop(id)).crop).toMatchObject({ bend: BENT, rotation: 270 });
  });

  test('is bent and turned if the detector never saw it', async () => {
    const { id } = await resumeWith('fresh', { detection: undefined });
    expect((await completeCrop(id)).crop).toMatchObject({ bend: BENT, rotation: 270 });
  });
});
