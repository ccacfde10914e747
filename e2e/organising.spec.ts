import { logoOrder } from './support/pages';
import {
  button,
  chooseChip,
  confirmCrop,
  control,
  downloadFrom,
  enterName,
  field,
  heading,
  importPages,
  openTab,
  openTool,
  row,
  sharedFile,
  storedFiles,
  tap,
  text,
  textDocument,
} from './support/steps';
import { expect, SAMPLES, test } from './support/test';
import { centreOf, drag } from './support/touch';

test.beforeEach(({ page }) => page.goto('/'));

test('check 9: a licence flips, shares as a two-page PDF and shows in Shared', async ({
  page,
  aimCamera,
}) => {
  await importPages(page, [SAMPLES[2]]);
  await tap(page, 'Back', 'Keep for later');
  await openTab(page, 'Wallet');
  await tap(page, 'Add card', 'Take photo');
  await expect(heading(page, 'Crop')).toBeVisible();
  aimCamera(SAMPLES[1]);
  await confirmCrop(page);
  await tap(page, 'Take photo');
  await confirmCrop(page);
  await chooseChip(page, 'Licence');
  await enterName(page, 'Driving');

  await row(page, 'Driving').click();
  await expect(control(page, 'img', 'Front')).toBeVisible();
  await tap(page, 'Flip');
  await expect(control(page, 'img', 'Back')).toBeVisible();
  await expect(control(page, 'img', 'Front')).toHaveCount(0);
  const { name, bytes } = await downloadFrom(page, () => tap(page, 'Share', 'Share as PDF'));
  expect([name, logoOrder(bytes)]).toEqual(['Driving.pdf', ['red', 'green']]);

  await tap(page, 'Back');
  await openTab(page, 'Shared');
  await row(page, 'Driving.pdf').click();
  await tap(page, 'Delete', 'Delete');
  await expect(row(page, 'Driving.pdf')).toContainText('file missing');
  await openTab(page, 'Documents');
  await expect(row(page, 'Unsaved scan')).toContainText('1 page');
  expect((await storedFiles(page)).filter((path) => !path.startsWith('drafts/scan-'))).toEqual([]);
});

test('a card needs no back', async ({ page }) => {
  await openTab(page, 'Wallet');
  await tap(page, 'Add card', 'Take photo');
  await confirmCrop(page);
  await tap(page, 'Skip', 'Add the back');
  await expect(text(page, 'Now the back side')).toBeVisible();
  await tap(page, 'Skip');
  await enterName(page, 'Library');
  await row(page, 'Library').click();
  const { name } = await downloadFrom(page, () => tap(page, 'Share', 'Share as images'));
  expect(name).toBe('Library.jpg');
  await expect(button(page, 'Flip')).toHaveCount(0);
});

test('check 11: deleting a folder takes its subfolder and document, and Shared says "file missing"', async ({
  page,
}) => {
  await openTool(page, 'Folders and categories');
  await tap(page, 'New folder');
  await enterName(page, 'A');
  await tap(page, 'More for A', 'New subfolder');
  await enterName(page, 'B');
  await tap(page, 'More for A', 'Move');
  await expect(button(page, 'B')).toBeDisabled();
  await tap(page, 'Close', 'Back');
  await textDocument(page, 'Deed', { folder: 'B' });
  await expect(heading(page, 'B')).toBeVisible();
  await sharedFile(page, 'Deed');

  await tap(page, 'All documents', 'More for A', 'Delete');
  await expect(text(page, /subfolders: 1, documents: 1/)).toBeVisible();
  await tap(page, 'Delete');
  await expect(heading(page, 'No documents yet')).toBeVisible();
  expect(await storedFiles(page)).toEqual([]);
  await openTab(page, 'Shared');
  const entry = row(page, 'Deed.pdf');
  await expect(entry).toContainText('file missing');

  const middle = await centreOf(entry);
  await drag(page, { ...middle, x: 320 }, { ...middle, x: 40 });
  await expect(heading(page, 'Nothing shared yet')).toBeVisible();
});

test('documents are renamed by the rules, categorised, filtered, moved and found', async ({ page }) => {
  await textDocument(page, 'Café 100%');
  await textDocument(page, 'Tax');
  await row(page, 'Tax').click({ delay: 1500 });
  await tap(page, 'Rename');
  await enterName(page, ' /:* ');
  await expect(page.getByRole('alert')).toContainText('A name needs more');
  await enterName(page, '  Café 100%  ');
  await tap(page, 'More for Café 100% (2)', 'Category', 'New category');
  await chooseChip(page, 'Green');
  await enterName(page, 'Bills');
  await chooseChip(page, 'Bills');
  await expect(row(page, 'Café 100%')).toHaveCount(0);
  await expect(row(page, 'Café 100% (2)')).toContainText('Bills');
  await chooseChip(page, 'All');

  await tap(page, 'Folders and categories', 'New folder');
  await enterName(page, 'Home');
  await tap(page, 'Delete Bills', 'Delete', 'Back', 'More for Café 100%', 'Move');
  // The folder's own row has the same name, until the sheet covers it.
  await page.getByRole('dialog').getByRole('button', { name: 'Home' }).click();
  await expect(row(page, 'Café 100%')).toHaveCount(0);
  await expect(row(page, 'Café 100% (2)')).not.toContainText('Bills');
  await field(page, 'Search documents').fill('CAFE');
  await expect(row(page, 'Café 100%')).toBeVisible();
  await field(page, 'Search documents').fill('c%');
  await expect(heading(page, 'No matching documents')).toBeVisible();
});
