import {
  describeEncryption,
  opensWith,
  readImages,
  readText,
  rewriteWithQpdf,
} from '@/__tests__/support/pdfReaders';
import { bulkyPdf } from './support/bulkyPdf';

import { logoOrder } from './support/pages';
import {
  button,
  chooseChip,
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
  tap,
  text,
  textDocument,
  typedFile,
} from './support/steps';
import { expect, SAMPLES, test } from './support/test';

const REFUSED = { qpdf: false, poppler: false };
const OPENED = { qpdf: true, poppler: true };
const ONE_PDF = [expect.stringMatching(/^library-\w+\/[\w-]+\.pdf$/)];

test.beforeEach(({ page }) => page.goto('/'));

async function enterPassword(page, password) {
  await field(page, 'Password').fill(password);
  await tap(page, 'Open');
}

async function figure(page, name) {
  const shown = text(page, name).locator('..');
  await expect(shown).toHaveText(/\d/);
  const [, amount, unit] = /([\d.]+) (k|M)B/.exec(await shown.innerText());
  return amount * (unit === 'M' ? 1e6 : 1e3);
}

test('check 5: a mismatch blocks Save, and the saved PDF opens only with its password', async ({ page }) => {
  await importPages(page, [SAMPLES[0]]);
  await tap(page, 'Save');
  await field(page, 'Password (optional)').fill('abc');
  await tap(page, 'Save');
  await expect(text(page, 'Use 4 to 32 characters.')).toBeVisible();
  await field(page, 'Password (optional)').fill('abcd');
  await field(page, 'Confirm password').fill('abce');
  await tap(page, 'Save');
  await expect(text(page, 'The passwords do not match.')).toBeVisible();
  await expect(text(page, /forgotten password cannot be recovered/)).toBeVisible();
  await exportAs(page, 'Payslip', { password: 'abcd', header: 'Salary details' });

  await expect(row(page, 'Payslip')).toContainText('Protected');
  expect(await storedFiles(page)).toEqual(ONE_PDF);
  const pdf = await sharedFile(page, 'Payslip');
  expect([opensWith(pdf), opensWith(pdf, 'abce'), opensWith(pdf, 'abcd')]).toEqual([
    REFUSED,
    REFUSED,
    OPENED,
  ]);
  expect(describeEncryption(pdf, { password: 'abcd' })).toMatch(/R = 6[^]*AESv3/);
  expect(pdf.toString('latin1')).not.toMatch(/Payslip|Salary|JFIF/);
  expect(logoOrder(pdf, 'abcd')).toEqual(['red']);
});

test('Protect leaves no readable copy; viewing, OCR and Compress then need the password', async ({
  page,
}) => {
  const password = 'Łódź пароль';
  await scanDocument(page, 'Contract', [SAMPLES[0]]);
  expect(await storedFiles(page)).toHaveLength(4);
  await row(page, 'Contract').click();
  await tap(page, 'Protect');
  await field(page, 'Password').fill(password);
  await field(page, 'Confirm password').fill(password);
  await tap(page, 'Protect');
  await expect(heading(page, 'This PDF is protected')).toBeVisible();
  expect(await storedFiles(page)).toEqual(ONE_PDF);

  await page.reload();
  await enterPassword(page, 'wrong');
  await expect(text(page, /That password is wrong. Nothing was changed./)).toBeVisible();
  await enterPassword(page, password);
  await expect(control(page, 'img', 'Page 1')).toBeVisible();
  await tap(page, 'OCR');
  await expect(field(page, 'Text')).toHaveValue(/Lease Agreement/, { timeout: 120_000 });
  await tap(page, 'Back', 'Compress');
  await chooseChip(page, 'Replace original');
  await tap(page, 'Compress', 'Done');

  expect(await storedFiles(page)).toEqual(ONE_PDF);
  const { bytes } = await downloadFrom(page, () => tap(page, 'Share'));
  expect([opensWith(bytes), opensWith(bytes, password)]).toEqual([REFUSED, OPENED]);
  expect(readImages(bytes, { password })[0].dpi).toBeLessThanOrEqual(110);
});

test('check 6: a 5 MB PDF compressed at Small is smaller, and the sheet shows the new size', async ({
  page,
}) => {
  const original = await bulkyPdf(5e6);
  await openTool(page, 'Add PDF', typedFile('Big scan.PDF', original));
  await expect(row(page, 'Big scan')).toBeVisible();
  await openTool(page, 'Compress PDF');
  await row(page, 'Big scan').click();
  await chooseChip(page, 'Small');
  expect(await figure(page, 'Current size')).toBeGreaterThan(5e6);
  const estimate = await figure(page, 'Estimated size');
  await tap(page, 'Compress');
  const shown = await figure(page, 'New size');
  await tap(page, 'Done');
  await page.goto('/');

  const copy = await sharedFile(page, 'Big scan (2)');
  expect(copy.length).toBeLessThan(original.length / 4);
  expect(Math.abs(shown / copy.length - 1)).toBeLessThan(0.01);
  expect(Math.abs(estimate / copy.length - 1)).toBeLessThan(0.15);
  expect((await sharedFile(page, 'Big scan')).equals(original)).toBe(true);
});

test('a text PDF is already at minimum size, has no OCR, and is protected from Tools', async ({ page }) => {
  await textDocument(page, 'Words');
  const files = await storedFiles(page);
  await row(page, 'Words').click();
  await tap(page, 'Compress');
  await expect(heading(page, 'Compress PDF')).toBeVisible();
  await tap(page, 'Compress');
  await expect(text(page, 'Already at minimum size')).toBeVisible();
  expect(await storedFiles(page)).toEqual(files);
  await tap(page, 'Close');
  await expect(button(page, 'OCR')).toHaveCount(0);

  await tap(page, 'Back');
  await openTool(page, 'Protect PDF');
  await row(page, 'Words').click();
  await field(page, 'Password').fill('abcd');
  await field(page, 'Confirm password').fill('abcd');
  await tap(page, 'Protect');
  await expect(heading(page, 'No PDFs to choose from')).toBeVisible();
  await page.goto('/');
  expect(readText(await sharedFile(page, 'Words'), { password: 'abcd' })).toContain('Some words to keep.');
});

test('Add PDF takes a locked PDF, and names a file that is not one', async ({ page }) => {
  await openTool(page, 'Add PDF', typedFile('fake.pdf', 'not a PDF'));
  await expect(page.getByRole('alert')).toContainText('fake.pdf');
  const locked = rewriteWithQpdf(await bulkyPdf(1), '--encrypt', 'open sesame', 'owner', '256', '--');
  await openTool(page, 'Add PDF', typedFile('Bank.pdf', locked));
  await row(page, 'Bank').click();
  await enterPassword(page, 'open sesame');
  await expect(text(page, /Page 1 of 1/)).toBeVisible();
  await expect(control(page, 'img', 'Page 1')).toBeVisible();
});

test('a missing file costs only its own document', async ({ page }) => {
  await textDocument(page, 'Lost');
  const [path] = await storedFiles(page);
  await textDocument(page, 'Safe');
  await page.evaluate(
    async ([folder, name]) =>
      (await (await navigator.storage.getDirectory()).getDirectoryHandle(folder)).removeEntry(name),
    path.split('/'),
  );
  await row(page, 'Lost').click();
  await expect(heading(page, 'File missing')).toBeVisible();
  await tap(page, 'Share');
  await expect(page.getByRole('alert')).toContainText('missing');
  await tap(page, 'More for Lost', 'Delete', 'Delete');
  await expect(row(page, 'Lost')).toHaveCount(0);
  expect(readText(await sharedFile(page, 'Safe'))).toContain('Some words');
});
