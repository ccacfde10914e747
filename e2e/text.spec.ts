import { once } from 'node:events';
import { createServer } from 'node:http';

import { countInk, readPageSizes, readText, renderPage } from '@/__tests__/support/pdfReaders';

import {
  button,
  confirmCrop,
  control,
  downloadFrom,
  exportAs,
  field,
  heading,
  openTab,
  openTool,
  pickFiles,
  row,
  sharedFile,
  tap,
  text,
  typedFile,
} from './support/steps';
import { expect, test } from './support/test';

const OCR_TIME = { timeout: 120_000 };

test.beforeEach(({ page }) => page.goto('/'));

test('check 7: a photo of print is read, and its text is copied, shared, noted and made a PDF', async ({
  page,
}) => {
  await openTool(page, 'Image to text');
  await tap(page, 'Take photo');
  await confirmCrop(page);
  await expect(field(page, 'Text')).toHaveValue(/Lease Agreement/, OCR_TIME);
  const edited = `${await field(page, 'Text').inputValue()}\nChecked by me`;
  await field(page, 'Text').fill(edited);
  await tap(page, 'Back', 'Cancel', 'Copy');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(edited);
  expect(`${(await downloadFrom(page, () => tap(page, 'Share as text'))).bytes}`).toBe(edited);
  await tap(page, 'Make PDF');
  await exportAs(page, 'Read');

  expect(readText(await sharedFile(page, 'Read'))).toMatch(/Lease Agreement[^]*Checked by me/);
  await expect(row(page, 'Unsaved scan')).toHaveCount(0);
  await openTab(page, 'Shared');
  await row(page, 'Recognised text.txt').click();
  await expect(text(page, /Checked by me/)).toBeVisible();
});

test('a picture with no words says "No text found" and leaves the editor open for typing', async ({
  page,
}) => {
  await page.goto('about:blank');
  const blank = await page.screenshot();
  await page.goto('/');
  await openTool(page, 'Image to text');
  await pickFiles(page, button(page, 'Gallery'), typedFile('blank.png', blank));
  await confirmCrop(page);
  await expect(text(page, 'No text found')).toBeVisible(OCR_TIME);
  await expect(field(page, 'Text')).toHaveValue('');
  await field(page, 'Text').fill('Typed instead');
  await tap(page, 'Save as note');
  await expect(text(page, 'Saved to Notes.')).toBeVisible();
  await tap(page, 'Back');
  await row(page, 'Notes').click();
  await expect(row(page, 'Recognised text')).toContainText('Typed instead');
});

test('check 8: HTML is shown with no script and no request, and becomes a PDF', async ({ page }) => {
  let connections = 0;
  const bait = createServer((_, response) => response.end()).on('connection', () => connections++);
  await once(bait.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${bait.address().port}`;
  const html = `<html><head><meta http-equiv="refresh" content="0;url=${url}/refresh"><base href="${url}/">
    <link rel="stylesheet" href="${url}/style.css"><link rel="preconnect" href="${url}">
    <style>@import "${url}/import.css"; h1 { background: url(${url}/heading.png) }</style><script src="${url}/script.js"></script></head>
    <body onload="fetch('${url}/onload')"><h1>Minutes</h1><p id="state" style="background: url(${url}/inline.png)">Scripts did not run</p>
    <script>document.getElementById('state').textContent = 'Scripts ran'</script>
    <img src="${url}/image.png" srcset="${url}/large.png 2x"><iframe src="${url}/frame"></iframe><object data="${url}/object"></object>
    <video poster="${url}/poster.png"></video><a href="${url}/link" ping="${url}/ping">Further reading</a></body></html>`;

  await openTool(page, 'Import file', typedFile('Minutes.HTML', html));
  const reader = page.frameLocator('iframe');
  await expect(reader.getByRole('heading', { name: 'Minutes' })).toBeVisible();
  await reader.getByText('Further reading').click();
  await (await (await page.locator('iframe').elementHandle()).contentFrame()).waitForLoadState('networkidle');
  await expect(reader.getByText('Scripts did not run')).toBeVisible();
  await tap(page, 'Make PDF');
  await expect(control(page, 'radio', /Images|High|Fit to image/)).toHaveCount(0);
  await exportAs(page, 'Minutes');

  const words = readText(await sharedFile(page, 'Minutes'));
  expect(words).toMatch(/Minutes\s+Scripts did not run[^]*Further reading/);
  expect(words).not.toContain('getElementById');
  bait.close();
  expect(connections).toBe(0);
});

test('text files are refused by type and size, and read whatever their bytes', async ({ page }) => {
  await openTool(page, 'Import file', typedFile('letter.docx', 'words'));
  await expect(page.getByRole('alert')).toContainText('letter.docx');
  await openTool(page, 'Import file', typedFile('huge.txt', Buffer.alloc(5 * 2 ** 20 + 1, 'a')));
  await expect(page.getByRole('alert')).toContainText(/huge\.txt.*5 MB/);

  await openTool(page, 'Import file', typedFile('long.txt', 'A line of text.\n'.repeat(10_000)));
  await tap(page, 'Save as note');
  await expect(page.getByRole('alert')).toContainText('100,000 characters');
  await tap(page, 'Back');

  const bytes = Buffer.concat([Buffer.from('\ufeffŁódź ₹500 Привет\r\nbad '), Buffer.of(0xff)]);
  await openTool(page, 'Import file', typedFile('ODD.TXT', bytes));
  await expect(text(page, /Łódź ₹500 Привет\sbad \ufffd/)).toHaveCSS('font-family', /^monospace/);
  await tap(page, 'Make PDF');
  await exportAs(page, 'Odd');
  const pdf = await sharedFile(page, 'Odd');
  expect(readText(pdf)).toContain('Łódź ₹500 Привет');
  expect(countInk(renderPage(pdf, { dpi: 144 }))).toBeGreaterThan(600);
});

test('a note keeps its typing however it is left, and is shared, exported and deleted', async ({ page }) => {
  const body = 'A sentence that is long enough to need wrapping when it is repeated. '.repeat(200);
  await openTool(page, 'Notes');
  await tap(page, 'New note');
  await field(page, 'Title').pressSequentially("Rob's <list>");
  await field(page, 'Text').fill(body);
  await page.goBack();
  await row(page, "Rob's <list>").click();
  await page.reload();
  await expect(field(page, 'Text')).toHaveValue(body);
  await field(page, 'Text').fill('x'.repeat(100_001));
  await expect(page.getByRole('alert')).toContainText('100,000 characters');
  await expect(field(page, 'Text')).toHaveValue(body);

  expect(`${(await downloadFrom(page, () => tap(page, 'Share text'))).bytes}`).toBe(body);
  await tap(page, 'Export PDF');
  await field(page, 'Password (optional)').fill('abcd');
  await expect(text(page, /note it is made from stays/)).toBeVisible();
  await field(page, 'Password (optional)').fill('');
  await exportAs(page, 'List', { chips: ['Letter'] });
  const pdf = await sharedFile(page, 'List');
  expect(readPageSizes(pdf).length).toBeGreaterThan(1);
  expect(readText(pdf).replace(/\s+/g, ' ')).toBe(body);

  await openTab(page, 'Shared');
  await row(page, "Rob's <list>.txt").click();
  await expect(heading(page, 'Note')).toBeVisible();
  await tap(page, 'Delete', 'Delete');
  await expect(row(page, "Rob's <list>.txt")).toContainText('file missing');
});
