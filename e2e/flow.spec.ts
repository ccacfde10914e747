import { readFileSync } from 'node:fs';

import { readPageSizes } from '@/__tests__/support/pdfReaders';
import { reencodeJpeg } from '@/lib/imaging/drawing/jpeg';
import { loadGraphics } from '@/scripts/support/nodeGraphics';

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
  pickFiles,
  sharedFile,
  tap,
  text,
  typedFile,
} from './support/steps';
import { expect, SAMPLES, test } from './support/test';
import { centreOf } from './support/touch';
import { footerReady, stillnessOf } from './support/waits';

const LOGOS = ['red', 'green', 'blue'];
const repeated = (items, length) => Array.from({ length }, (_, index) => items[index % items.length]);
let photos;

test.beforeAll(async () => {
  const graphics = await loadGraphics();
  photos = SAMPLES.map((path) =>
    typedFile('page.jpg', reencodeJpeg(graphics, readFileSync(path), 800, 90).jpeg),
  );
});
test.beforeEach(({ page }) => page.goto('/'));

test('ten gallery photos are a shared PDF in seven taps, four of them on one spot', async ({ page }) => {
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, { capture: true });
  });
  await tap(page, 'Scan');
  await pickFiles(page, button(page, 'Gallery'), repeated(photos, 10));
  const spot = { ...(await centreOf(button(page, 'Confirm all'))), x: page.viewportSize().width / 2 };
  for (const step of ['Crop', 'Enhance', 'Pages', 'Export']) {
    await heading(page, step).waitFor();
    await footerReady(page);
    await page.touchscreen.tap(spot.x, spot.y);
  }
  const { bytes } = await downloadFrom(page, () => tap(page, /^Share “Scan /));
  expect(await page.evaluate(() => window.taps)).toBe(7);
  expect(logoOrder(bytes)).toEqual(repeated(LOGOS, 10));
});

test('Confirm all shows its progress, can be cancelled, and stops only at an unsure crop', async ({
  page,
}) => {
  const bareDesk = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 300, height: 400 });
    Object.assign(canvas.getContext('2d'), { fillStyle: '#4A3828' }).fillRect(0, 0, 300, 400);
    return canvas.toDataURL().split(',')[1];
  });
  const unsure = typedFile('desk.png', Buffer.from(bareDesk, 'base64'));
  await page.evaluate(() => {
    // Holds the work on the third photo, until the test lets go.
    const { getFile } = FileSystemFileHandle.prototype;
    const released = new Promise((resolve) => (window.release = resolve));
    FileSystemFileHandle.prototype.getFile = async function () {
      if (this.name.startsWith('3-')) await released;
      return getFile.call(this);
    };
  });
  await openTool(page, 'Images to PDF', [...photos, photos[0], unsure, photos[1]]);
  await tap(page, 'Confirm all');
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '33');
  await stillnessOf(page.getByTestId('task'));
  await tap(page, 'Cancel');
  await page.evaluate(() => window.release());
  await expect(text(page, 'Page 4 of 6')).toBeVisible();

  await tap(page, 'Confirm all');
  await expect(text(page, 'Page 5 of 6')).toBeVisible();
  await expect(button(page, 'Confirm all')).toHaveCount(0);
  await confirmCrop(page);
  await expect(heading(page, 'Enhance')).toBeVisible();
});

test('Crop goes to the previous photo and retakes it in its place, and Back leads out', async ({
  page,
  aimCamera,
}) => {
  aimCamera(SAMPLES[2]);
  await openTool(page, 'Images to PDF', photos.slice(0, 2));
  await confirmCrop(page);
  await tap(page, 'Previous photo');
  await expect(text(page, 'Page 1 of 2')).toBeVisible();
  await tap(page, 'Retake');
  await expect(text(page, 'Take that photo again')).toBeVisible();
  await tap(page, 'Back', 'Retake', 'Take photo');
  await expect(text(page, 'Page 1 of 2')).toBeVisible();
  await tap(page, 'Confirm all');

  for (const step of ['Enhance', 'Crop']) {
    await expect(heading(page, step)).toBeVisible();
    await tap(page, 'Back');
  }
  await expect(heading(page, 'Leave without saving?')).toBeVisible();
  await tap(page, 'Keep for later', /^Unsaved scan,/, 'Add page');
  await pickFiles(page, button(page, 'Gallery'), [photos[0]]);
  await confirmCrop(page);
  await expect(heading(page, 'Enhance')).toBeVisible();
  await expect(text(page, 'Page 3 of 3')).toBeVisible();
  await tap(page, 'Next', 'Save');
  await exportAs(page, 'Retaken');
  expect(logoOrder(await sharedFile(page, 'Retaken'))).toEqual(['blue', 'green', 'red']);
});

test('Pages shows nine at once, keeps its place through an edit, and rotates a page', async ({ page }) => {
  const tile = (number) => control(page, 'radio', `Page ${number}`);
  await importPages(page, repeated(photos, 10));
  await expect(tile(9)).toBeInViewport({ ratio: 1 });

  await page.setViewportSize({ width: 390, height: 480 });
  await page.getByRole('radiogroup').evaluate((grid) => (grid.scrollTop = 250));
  await chooseChip(page, 'Page 8');
  await stillnessOf(page.locator('body'));
  const place = await tile(8).boundingBox();
  await expect(tile(1)).not.toBeInViewport();
  await tap(page, 'Rotate page 8', 'Filter page 8', 'Next');
  await expect(tile(8)).toBeChecked();
  await expect.poll(() => tile(8).boundingBox()).toEqual(place);

  await tap(page, 'Move page 8', 'Move to first');
  await expect(tile(1)).toBeInViewport({ ratio: 1 });
  await tap(page, 'Save');
  await exportAs(page, 'Turned');
  const sheets = readPageSizes(await sharedFile(page, 'Turned'));
  expect(sheets.map(({ width, height }) => width > height)).toEqual([true, ...Array(9).fill(false)]);
});

test('the next photo is read while this one shows, and no thumbnail is drawn during a scroll', async ({
  page,
}) => {
  await page.evaluate(() => {
    const { getFile } = FileSystemFileHandle.prototype;
    window.photosRead = [];
    FileSystemFileHandle.prototype.getFile = function () {
      if (/^\d-.*jpg$/.test(this.name)) window.photosRead.push(parseInt(this.name, 10));
      return getFile.call(this);
    };
  });
  const photosRead = () => page.evaluate(() => window.photosRead);
  await page.setViewportSize({ width: 390, height: 480 });
  await openTool(page, 'Images to PDF', repeated(photos, 7));
  await expect.poll(photosRead).toEqual([2]);
  await tap(page, 'Confirm all');
  await chooseChip(page, 'Original');
  expect(await photosRead()).toEqual([2, 3, 4, 5, 6, 7]);

  const scrolling = page.evaluate(async () => {
    const counts = new Set();
    for (let frame = 0; frame < 90; await new Promise(requestAnimationFrame)) {
      const grid = document.querySelector('[role=radiogroup][aria-label=Pages]');
      if (!grid || grid.scrollHeight <= grid.clientHeight) continue;
      grid.scrollTop = ++frame % 2 ? 2 : 0;
      counts.add(window.photosRead.length);
    }
    return counts.size;
  });
  await tap(page, 'Apply to all pages', 'Next');
  // One page may have been begun before the scroll.
  expect(await scrolling).toBeLessThanOrEqual(2);
  await expect(page.getByTestId('page-6').locator('[aria-busy=false]')).toBeVisible();
  await expect(page.getByTestId('page-7').locator('[aria-busy=true] img')).toBeAttached();
});

test('"Passwords do not match" goes when the first field is corrected', async ({ page }) => {
  await openTool(page, 'Import file', typedFile('words.txt', 'Some words to keep.'));
  await tap(page, 'Make PDF');
  async function mistype(first, submit) {
    await field(page, first).fill('abcx');
    await field(page, 'Confirm password').fill('abcd');
    await tap(page, submit);
    await expect(text(page, /do not match/)).toBeVisible();
    await field(page, first).fill('abcd');
    await expect(text(page, /do not match/)).toHaveCount(0);
  }
  await mistype('Password (optional)', 'Save');
  for (const name of ['Confirm password', 'Password (optional)']) await field(page, name).clear();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await exportAs(page, 'Words');
  await tap(page, /^Words,/, 'Protect');
  await mistype('Password', 'Protect');
});
