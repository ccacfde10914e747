import { checkStructure, readPageJpegs, readPageSizes, readText } from '@/__tests__/support/pdfReaders';

import { logoOrder } from './support/pages';
import {
  button,
  chooseChip,
  confirmCrop,
  field,
  heading,
  openTab,
  pickFiles,
  row,
  sharedFile,
  storedFiles,
  tap,
  text,
} from './support/steps';
import { openLibraryInFormat } from './support/storedLibrary';
import { expect, SAMPLES, test } from './support/test';

const NAME = 'Lease Łódź';

test('a scan saved in format 1 is edited, and keeps its untouched JPEG, its place and its Shared entry', async ({
  page,
  origin,
}) => {
  await openLibraryInFormat(page, origin, 1);
  await tap(page, 'Later');
  await field(page, 'Search documents').fill('lodz');
  await expect(row(page, NAME)).toContainText(/17\.1 kB.*55\.7 kB with originals/);
  const before = await sharedFile(page, NAME);

  await row(page, NAME).click();
  await tap(page, 'Edit pages');
  await expect(page.getByTestId('page-2').locator('img').last()).toBeVisible();
  await tap(page, 'Back');
  await expect(heading(page, NAME)).toBeVisible();
  await tap(page, 'Back', `More for ${NAME}`, 'Edit pages', 'Add page');
  await pickFiles(page, button(page, 'Gallery'), [SAMPLES[2]]);
  await confirmCrop(page);
  await tap(page, 'Next');
  await expect(page.getByTestId('page-3')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('dialog')).toContainText(`Unsaved changes to “${NAME}”3 pages`);
  await tap(page, 'Later');
  await openTab(page, 'Shared');
  await row(page, `${NAME}.pdf`).last().click();
  await expect(text(page, /^Page 1 of 2/)).toBeVisible();
  await tap(page, 'Edit pages');
  await expect(text(page, 'Your unsaved changes are back.')).toBeVisible();
  // Looking at a crop changes nothing.
  await tap(page, 'Recrop page 1');
  await confirmCrop(page);
  await page.getByTestId('page-2').click();
  await tap(page, 'Rotate page 2', 'Move page 2', 'Move to last');
  await tap(page, 'Save');
  await expect(field(page, 'Name')).toHaveValue(NAME);
  await expect(button(page, 'Folder, Flat')).toBeVisible();
  await tap(page, 'Save');
  await expect(row(page, NAME)).toContainText(/3 pages.*Contracts/);
  await expect(text(page, /^Unsaved/)).toHaveText(['Unsaved scan']);

  const after = await sharedFile(page, NAME);
  checkStructure(after);
  expect(readPageJpegs(after)[0].equals(readPageJpegs(before)[0])).toBe(true);
  expect(logoOrder(after)[1]).toBe('blue');
  expect(readPageSizes(after).map(({ width }) => width)).toEqual([595, 595, 842]);
  expect(readText(after, { page: 3 })).toContain('Signed copy');

  await openTab(page, 'Shared');
  await row(page, `${NAME}.pdf`).last().click();
  await expect(text(page, /^Page 1 of 3/)).toBeVisible();
  const { length: fileCount } = await storedFiles(page);
  await tap(page, 'Compress');
  await chooseChip(page, 'Replace original');
  await expect(text(page, /also deletes the original photos/)).toBeVisible();
  await tap(page, 'Compress', 'Done');
  expect(await storedFiles(page)).toHaveLength(fileCount - 6);
  await expect(button(page, 'Protect')).toBeVisible();
  await expect(button(page, 'Edit pages')).toHaveCount(0);
  await tap(page, `More for ${NAME}`, 'Why can’t I edit its pages?');
  await expect(text(page, /not kept for a compressed PDF/)).toBeVisible();
});
