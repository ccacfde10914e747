import { drawScreenshot, linesOfWords, THEMES } from '@/__tests__/support/longPictures';
import { countInk, readImages, renderPage } from '@/__tests__/support/pdfReaders';
import { readByOcr, shareOfWords } from '@/__tests__/support/readingBack';
import { loadGraphics } from '@/scripts/support/nodeGraphics';

import {
  chooseChip,
  control,
  exportAs,
  field,
  importPages,
  openTool,
  sharedFile,
  tap,
  typedFile,
} from './support/steps';
import { expect, SAMPLES, test } from './support/test';

test('a scrolling screenshot fills its sheets and reads to its end, and the switch is remembered', async ({
  page,
}) => {
  const lines = linesOfWords(100, 4);
  const png = drawScreenshot(await loadGraphics(), lines, 900, THEMES.dark).encodeToBytes();
  const fill = control(page, 'switch', 'Fill the page');
  await page.goto('/');
  await importPages(page, [typedFile('chat.png', png)]);
  await tap(page, 'Save');
  await expect(fill).not.toBeChecked();
  await fill.click();
  await exportAs(page, 'Chat');
  const pdf = await sharedFile(page, 'Chat');
  expect(readImages(pdf)).toMatchObject(Array(4).fill({ width: 900 }));
  expect(countInk(renderPage(pdf), { left: 1, top: 1, right: 11, bottom: 11 })).toBe(100);
  expect(shareOfWords(lines, await readByOcr(pdf, 100))).toBeGreaterThanOrEqual(0.95);

  await page.reload();
  await importPages(page, [SAMPLES[0]]);
  await tap(page, 'Save');
  await expect(fill).toBeChecked();
  await chooseChip(page, 'Images');
  await expect(fill).toHaveCount(0);
  await exportAs(page, 'Pictures');

  await openTool(page, 'Import file', typedFile('words.txt', 'Some words.'));
  await tap(page, 'Make PDF');
  await expect(field(page, 'Header (optional)')).toBeVisible();
  await expect(fill).toHaveCount(0);
});
