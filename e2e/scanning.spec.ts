import { readFileSync } from 'node:fs';

import {
  checkStructure,
  colourAt,
  countInk,
  readPageSizes,
  readWords,
  renderPage,
} from '@/__tests__/support/pdfReaders';

import { logoOrder } from './support/pages';
import {
  button,
  chooseChip,
  confirmCrop,
  control,
  downloadFrom,
  exportAs,
  field,
  heading,
  importPages,
  openTool,
  row,
  scanDocument,
  sharedFile,
  storedFiles,
  storedManifest,
  tap,
  text,
  typedFile,
} from './support/steps';
import { expect, SAMPLES, test } from './support/test';
import { centreOf, drag } from './support/touch';
import { footerReady, stillnessOf } from './support/waits';

test.beforeEach(({ page }) => page.goto('/'));

/** The camera starts afresh after each Confirm, so the next page is put under it just before. */
async function photographBatch(page, aimCamera, photos) {
  aimCamera(photos[0]);
  await tap(page, 'Scan');
  await chooseChip(page, 'Batch');
  for (const next of [...photos.slice(1), photos[0]]) {
    await tap(page, 'Take photo');
    await expect(heading(page, 'Crop')).toBeVisible();
    aimCamera(next);
    await confirmCrop(page);
  }
}

test('check 1: a fresh install is empty and asks for no login', async ({ page }) => {
  await expect(heading(page, 'No documents yet')).toBeVisible();
  await expect(button(page, 'Scan')).toBeVisible();
  await expect(button(page, 'Import')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText([/Documents/, /Wallet/, /Tools/, /Shared/]);
  await expect(page.getByText(/log ?in|sign ?(in|up)|account/i)).toHaveCount(0);
});

test('the first screen shows without the PDF, encryption or OCR code', async ({ page }) => {
  const scripts = await page.locator('script[defer]').evaluateAll((tags) => tags.map(({ src }) => src));
  for (const url of scripts) {
    const code = await (await page.request.get(url)).text();
    expect(/PDFDocument|AESV3|tessedit/.exec(code)?.[0]).toBeUndefined();
  }
  await page.route('**/*.js', (route) =>
    scripts.includes(route.request().url()) || /worker/.test(route.request().url()) ? route.continue() : null,
  );
  await page.reload({ waitUntil: 'commit' });
  await expect(heading(page, 'No documents yet')).toBeVisible();
});

test('check 2: a batch of three becomes "Lease", three A4 pages that survive a reload', async ({
  page,
  aimCamera,
}) => {
  await photographBatch(page, aimCamera, SAMPLES);
  await tap(page, 'Done', 'Next', 'Save');
  await expect(field(page, 'Name')).toHaveValue(/^Scan \d{4}-\d\d-\d\d \d{4}$/);
  await exportAs(page, 'Lease', { chips: ['A4'] });
  await page.reload();

  await expect(row(page, 'Lease')).toContainText('3 pages');
  const pdf = await sharedFile(page, 'Lease');
  checkStructure(pdf);
  expect(readPageSizes(pdf)).toEqual(Array(3).fill({ width: 595, height: 842 }));
  expect(logoOrder(pdf)).toEqual(['red', 'green', 'blue']);
  expect((await storedFiles(page)).filter((path) => path.startsWith('drafts'))).toEqual([]);

  await row(page, 'Lease').click();
  await expect(text(page, /Page 1 of 3/)).toBeVisible();
  await expect(control(page, 'img', 'Page 1')).toBeVisible();
});

test('checks 3 and 4: page 3 dragged to the front is first, and the header tops every page', async ({
  page,
}) => {
  await importPages(page, SAMPLES);
  const picture = (number) => page.getByTestId(`page-${number}`).locator('img').last();
  await expect(picture(3)).toBeVisible();
  await stillnessOf(page.locator('body'));
  const widthOf = async (number) => (await page.getByTestId(`page-${number}`).first().boundingBox()).width;
  const isLifted = () =>
    expect.poll(async () => (await widthOf(3)) / (await widthOf(1))).toBeGreaterThan(1.04);
  await drag(page, await centreOf(picture(3)), await centreOf(picture(1)), { heldUntil: isLifted });
  await tap(page, 'Save');
  await exportAs(page, 'Chemistry', { header: 'Chem notes' });

  const pdf = await sharedFile(page, 'Chemistry');
  expect(logoOrder(pdf)).toEqual(['blue', 'red', 'green']);
  for (const number of [1, 2, 3]) {
    const words = readWords(pdf, { page: number });
    expect(words.map((word) => word.text)).toEqual(['Chem', 'notes']);
    const [sheet, { bottom }] = [renderPage(pdf, { page: number }), words[0]];
    expect(countInk(sheet, { bottom: 12 })).toBe(0);
    expect(countInk(sheet, { bottom: 23 })).toBeGreaterThan(50);
    expect(countInk(sheet, { top: bottom + 1, bottom: bottom + 5 })).toBe(0);
  }
});

test('check 10: a page is scanned and saved in flight mode', async ({ page, context }) => {
  await page.waitForResponse(/pdfAndHtml/).then((response) => response.finished());
  await context.setOffline(true);
  await tap(page, 'Scan', 'Take photo');
  await confirmCrop(page);
  await tap(page, 'Next', 'Save');
  await exportAs(page, 'In the air');
  expect(logoOrder(await sharedFile(page, 'In the air'))).toEqual(['red']);
});

test('a reload in the middle of a batch brings back every page with its edits', async ({
  page,
  aimCamera,
}) => {
  await photographBatch(page, aimCamera, SAMPLES.slice(0, 2));
  await tap(page, 'Done');
  await chooseChip(page, 'Light/B&W');
  await control(page, 'slider', 'Contrast').press('ArrowRight');
  aimCamera(SAMPLES[2]);
  await tap(page, 'Next', 'Add page', 'Take photo');
  await expect(page.locator('[data-testid=crop-editor][aria-busy=false]')).toBeVisible();
  await tap(page, 'Rotate 90°');
  await expect.poll(() => storedManifest(page)).toContain('"rotation":90');
  await page.reload();

  await expect(heading(page, 'Resume unsaved scan?')).toBeVisible();
  await tap(page, 'Resume');
  await confirmCrop(page);
  await tap(page, 'Done', 'Next');
  await chooseChip(page, 'Page 1');
  await tap(page, 'Filter page 1');
  await expect(control(page, 'radio', 'Light/B&W')).toBeChecked();
  await expect(control(page, 'slider', 'Contrast')).toHaveAttribute('aria-valuenow', '5');
  await tap(page, 'Next', 'Save');
  await exportAs(page, 'Resumed', { chips: ['Fit to image'] });

  const pdf = await sharedFile(page, 'Resumed');
  expect(logoOrder(pdf).slice(0, 2)).toEqual(['none', 'green']);
  expect(readPageSizes(pdf).map(({ width, height }) => width > height)).toEqual([false, false, true]);
});

test('pages move and go without dragging, and the sliders reach every page', async ({ page }) => {
  await importPages(page, SAMPLES);
  await tap(page, 'Move page 1', 'Move to last');
  await chooseChip(page, 'Page 1');
  await tap(page, 'Delete page 1', 'Delete', 'Filter page 1');
  const preview = control(page, 'img', 'Preview of the page');
  await expect(preview.locator('canvas')).toBeVisible();
  const before = await preview.screenshot();
  const track = await centreOf(control(page, 'slider', 'Brightness'));
  await drag(page, { x: track.x + 20, y: track.y }, { x: track.x - 35, y: track.y });
  await expect(control(page, 'slider', 'Brightness')).toHaveAttribute('aria-valuenow', /^-[4-7]\d$/);
  expect((await preview.screenshot()).equals(before)).toBe(false);
  await tap(page, 'Apply to all pages', 'Next', 'Save');
  await exportAs(page, 'Dim');

  const pdf = await sharedFile(page, 'Dim');
  expect(logoOrder(pdf)).toEqual(['blue', 'red']);
  for (const number of [1, 2])
    expect(Math.max(...colourAt(renderPage(pdf, { page: number }), 300, 45))).toBeLessThan(215);
});

test('bad images are named, and the other pages stay', async ({ page }) => {
  const good = readFileSync(SAMPLES[1]);
  await openTool(page, 'Images to PDF', [
    typedFile('empty.jpg', ''),
    typedFile('good.jpg', good),
    typedFile('cut short.jpg', good.subarray(0, 9000)),
    typedFile('words.png', 'not a picture'),
  ]);
  await expect(heading(page, 'Crop')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText(/empty\.jpg[^]*cut short\.jpg[^]*words\.png/);
  await confirmCrop(page);
  await tap(page, 'Next');
  await expect(text(page, /^1 page$/)).toBeVisible();
});

test('"Not enough storage" keeps the draft, and a double tap on Save then makes one document', async ({
  page,
}) => {
  const leaveFree = (megabytes) =>
    page.evaluate(
      (quota) => void (navigator.storage.estimate = async () => ({ quota, usage: 0 })),
      megabytes * 2 ** 20,
    );
  await importPages(page, [SAMPLES[0]]);
  await tap(page, 'Save');
  await field(page, 'Name').fill('Tight');
  await leaveFree(49);
  await tap(page, 'Save');
  await expect(text(page, /Not enough storage/)).toBeVisible();

  await tap(page, 'Back', 'Save');
  await expect(field(page, 'Name')).toHaveValue('Tight');
  await leaveFree(60);
  await button(page, 'Save').dblclick();
  await expect(row(page, 'Tight')).toBeVisible();
  await expect(text(page, /^Tight/)).toHaveCount(1);
});

test('a double tap on Confirm confirms one page', async ({ page }) => {
  await openTool(page, 'Images to PDF', SAMPLES.slice(0, 2));
  await expect(page.locator('[data-testid=crop-editor][aria-busy=false]')).toBeVisible();
  await button(page, 'Confirm').dblclick({ delay: 60 });
  await expect(text(page, 'Page 2 of 2')).toBeVisible();
  await footerReady(page);
  await expect.poll(async () => (await storedManifest(page)).match(/"isConfirmed":true/g)).toHaveLength(1);
  await confirmCrop(page);
  await expect(text(page, 'Page 1 of 2')).toBeVisible();
});

test('Cancel stops a save and keeps the scan, which then waits on Documents', async ({ page }) => {
  await importPages(page, [...SAMPLES, ...SAMPLES]);
  await page.evaluate(() => {
    // Holds the save on its second page, until the test lets go.
    const estimate = navigator.storage.estimate.bind(navigator.storage);
    const released = new Promise((resolve) => (window.release = resolve));
    const hasBegun = () => document.querySelector('[role=progressbar][aria-valuenow]')?.ariaValueNow > 0;
    navigator.storage.estimate = () => (hasBegun() ? released.then(estimate) : estimate());
  });
  await tap(page, 'Save', 'Save');
  await expect
    .poll(async () => Number(await page.getByRole('progressbar').getAttribute('aria-valuenow')))
    .toBeGreaterThan(0);
  await stillnessOf(page.getByTestId('task'));
  await tap(page, 'Cancel');
  await page.evaluate(() => window.release());
  await tap(page, 'Back', 'Back', 'Keep for later');
  await expect(row(page, 'Unsaved scan')).toContainText('6 pages');
  expect((await storedFiles(page)).filter((path) => !path.startsWith('drafts'))).toEqual([]);

  await tap(page, 'Discard', 'Discard');
  await expect.poll(() => storedFiles(page)).toEqual([]);
});

test('an images document has no password, Compress or Protect, and saves as images or as a PDF', async ({
  page,
}) => {
  await importPages(page, [SAMPLES[2]]);
  await tap(page, 'Save');
  await chooseChip(page, 'Images');
  await expect(field(page, 'Password (optional)')).toHaveCount(0);
  await exportAs(page, 'a/b: photo');
  await row(page, 'a/b: photo').click();
  await expect(control(page, 'img', 'Page 1')).toBeVisible();
  await expect(button(page, /Compress|Protect/)).toHaveCount(0);

  const save = (form) => downloadFrom(page, () => tap(page, 'More for a/b: photo', 'Save to device', form));
  const image = await save('Save as images');
  expect([image.name, image.bytes.toString('hex', 0, 2)]).toEqual(['a-b- photo.jpg', 'ffd8']);
  expect(logoOrder((await save('Save as PDF')).bytes)).toEqual(['blue']);
});

test('Settings choose what a new scan starts with', async ({ page }) => {
  await tap(page, 'Settings');
  await control(page, 'switch', 'Auto boost').click();
  await chooseChip(page, 'Legal');
  await chooseChip(page, 'Low');
  await expect(control(page, 'radio', 'Low')).toBeChecked();
  await page.goto('/');
  await importPages(page, [SAMPLES[0]]);
  await tap(page, 'Filter page 1');
  await expect(control(page, 'radio', 'Original')).toBeChecked();
  await tap(page, 'Next', 'Save');
  await expect(control(page, 'radio', 'Legal')).toBeChecked();
  await expect(control(page, 'radio', 'Low')).toBeChecked();
});

test('a second tab waits, and takes over when the first closes', async ({ page, context }) => {
  await scanDocument(page, 'Mine', [SAMPLES[0]]);
  const second = await context.newPage();
  await second.goto('/');
  await expect(heading(second, 'Flatleaf is open in another tab')).toBeVisible();
  await page.close();
  expect(logoOrder(await sharedFile(second, 'Mine'))).toEqual(['red']);
});
