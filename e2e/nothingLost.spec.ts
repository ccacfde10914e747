import { opensWith, readText } from '@/__tests__/support/pdfReaders';
import { signatureVerdicts, signed } from '@/__tests__/support/signedPdf';

import { bulkyPdf } from './support/bulkyPdf';
import {
  chart,
  dragHandle,
  editorReady,
  expectCorners,
  onPhoto,
  openCrop,
  openCropBeforeDetection,
  PAPER,
  WHOLE,
} from './support/crop';
import { logoOrder } from './support/pages';
import {
  button,
  chooseChip,
  confirmCrop,
  control,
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

test.beforeEach(({ page }) => page.goto('/'));

/** Takes the WebGL context away at the `first` read-back of a whole page from now, and at `count` in all. */
const loseContext = (page, { first, count }) =>
  page.evaluate(
    ([first, count]) => {
      const { prototype } = WebGL2RenderingContext;
      window.realReadPixels ??= prototype.readPixels;
      let seen = 0;
      window.losses = 0;
      prototype.readPixels = function (...args) {
        if (args[2] > 500 && ++seen >= first && window.losses < count) {
          window.losses++;
          this.getExtension('WEBGL_lose_context')?.loseContext();
        }
        return window.realReadPixels.apply(this, args);
      };
    },
    [first, count],
  );

async function typePassword(page, label, password) {
  await field(page, label).fill(password);
  await field(page, 'Confirm password').fill(password);
}

test('a page whose context is lost is drawn again, and if that fails too nothing is saved or replaced', async ({
  page,
}) => {
  // The pages are then drawn ahead at another quality, so that Save has them to draw.
  await tap(page, 'Settings');
  await chooseChip(page, 'Low');
  await tap(page, 'Back');
  await importPages(page, SAMPLES);
  await tap(page, 'Save');
  await chooseChip(page, 'High');
  await loseContext(page, { first: 2, count: 99 });
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('stopped drawing');
  expect((await storedFiles(page)).filter((path) => !path.startsWith('drafts'))).toEqual([]);

  await loseContext(page, { first: 2, count: 1 });
  await exportAs(page, 'Whole');
  expect(await page.evaluate(() => window.losses)).toBe(1);
  const pdf = await sharedFile(page, 'Whole');
  expect(logoOrder(pdf)).toEqual(['red', 'green', 'blue']);

  await row(page, 'Whole').click();
  await tap(page, 'Compress');
  await chooseChip(page, 'Replace original');
  await expect(text(page, 'Estimated size').locator('..')).toHaveText(/\d/);
  await loseContext(page, { first: 2, count: 99 });
  await tap(page, 'Compress');
  await expect(page.getByRole('alert')).toContainText('stopped drawing');
  await loseContext(page, { first: 2, count: 1 });
  await tap(page, 'Compress', 'Done', 'Back');
  expect(await page.evaluate(() => window.losses)).toBe(1);
  const smaller = await sharedFile(page, 'Whole');
  expect(smaller.length).toBeLessThan(pdf.length);
  expect(logoOrder(smaller)).toEqual(['red', 'green', 'blue']);
});

test('the password and header outlast a look at Images, which says that it cannot be protected', async ({
  page,
}) => {
  await importPages(page, [SAMPLES[0]]);
  await tap(page, 'Save');
  await field(page, 'Header (optional)').fill('Salary details');
  await typePassword(page, 'Password (optional)', 'abcd');
  await chooseChip(page, 'Images');
  await tap(page, 'Save');
  await expect(heading(page, 'Images cannot be protected')).toBeVisible();
  await tap(page, 'Cancel');
  await exportAs(page, 'Payslip', { chips: ['PDF'] });
  const pdf = await sharedFile(page, 'Payslip');
  expect(opensWith(pdf).qpdf).toBe(false);
  expect(readText(pdf, { password: 'abcd' })).toContain('Salary details');
});

test('Export is as it was left after a reload, and asks for its password again', async ({ page }) => {
  await importPages(page, [SAMPLES[0]]);
  await tap(page, 'Save');
  await field(page, 'Name').fill('Payslip');
  await chooseChip(page, 'Legal');
  await typePassword(page, 'Password (optional)', 'sesame');
  await field(page, 'Header (optional)').fill('Salary details');
  await expect.poll(() => storedManifest(page)).toContain('Salary details');
  expect(await storedManifest(page)).not.toContain('sesame');

  await page.reload();
  await tap(page, 'Resume', 'Save');
  await expect(field(page, 'Name')).toHaveValue('Payslip');
  await expect(field(page, 'Header (optional)')).toHaveValue('Salary details');
  await expect(control(page, 'radio', 'Legal')).toBeChecked();
  await expect(field(page, 'Password (optional)')).toHaveValue('');
  await tap(page, 'Save');
  await expect(heading(page, 'Save without a password?')).toBeVisible();
  await tap(page, 'Save without a password');
  await expect(row(page, 'Payslip')).toBeVisible();
});

test('several unsaved scans are offered newest first, each with its page and its time', async ({ page }) => {
  for (const count of [1, 3, 2]) {
    await openTool(page, 'Images to PDF', SAMPLES.slice(-count));
    await tap(page, 'Back', 'Keep for later');
  }
  await page.reload();
  const offered = page.getByRole('dialog').getByRole('button', { name: /^Unsaved scan/ });
  await expect(offered).toHaveText([/2 pages · .* \d\d:\d\d/, /3 pages/, /1 page/]);
  await expect(offered.locator('img')).toHaveCount(3);
  await button(page, 'Discard').nth(1).click();
  await expect(page.getByRole('dialog')).toContainText(/Discard this scan\?.*3 pages/);
  await tap(page, 'Discard');
  await expect(row(page, 'Unsaved scan')).toHaveText([/2 pages/, /1 page/]);
});

test('Rotate and Confirm before the detector has answered keep its crop', async ({ page }) => {
  await openCropBeforeDetection(page, await chart(page));
  for (const name of ['Rotate 90°', 'Rotate 90°', 'Undo', 'Undo', 'Confirm'])
    await button(page, name).dispatchEvent('click');
  await page.clock.resume();

  await tap(page, 'Next', 'Recrop page 1');
  await editorReady(page);
  await expectCorners(page, PAPER);
});

test('Back on Recrop asks before it drops moved corners', async ({ page }) => {
  await openCrop(page);
  await confirmCrop(page);
  await tap(page, 'Next', 'Recrop page 1', 'Back', 'Recrop page 1');
  await editorReady(page);
  await dragHandle(page, 'Top left corner', await onPhoto(page, { x: 0.05, y: 0.05 }));
  await tap(page, 'Back', 'Cancel', 'Back', 'Discard changes', 'Recrop page 1');
  await editorReady(page);
  await expectCorners(page, PAPER);
  await tap(page, 'Full image', 'Back', 'Keep changes', 'Recrop page 1');
  await editorReady(page);
  await expectCorners(page, WHOLE);
});

test('a corrected OCR result outlasts the browser’s Back and a reload, and so does its Export form', async ({
  page,
}) => {
  await scanDocument(page, 'Lease', [SAMPLES[0]]);
  await row(page, 'Lease').click();
  await tap(page, 'OCR');
  await expect(field(page, 'Text')).toHaveValue(/Lease Agreement/);
  await field(page, 'Text').fill('Corrected by me');
  await page.evaluate(() => history.back());
  await tap(page, 'Keep for later', 'Back');
  await row(page, 'Unsaved text').click();
  await tap(page, 'Make PDF');
  await field(page, 'Header (optional)').fill('My header');
  await tap(page, 'Back', 'Back', 'Keep for later');
  await expect(row(page, 'Unsaved text')).toBeVisible();

  await page.reload();
  await row(page, 'Unsaved text').click();
  await tap(page, 'Make PDF');
  await exportAs(page, 'Read');
  expect(readText(await sharedFile(page, 'Read'))).toMatch(/My header\s+Corrected by me/);
  await expect(row(page, 'Unsaved text')).toHaveCount(0);
});

test('an interrupted pick names the photos that did not arrive', async ({ page }) => {
  await page.evaluate(() => {
    const { arrayBuffer } = File.prototype;
    File.prototype.arrayBuffer = function () {
      if (this.name !== 'page-2.jpg') return arrayBuffer.call(this);
      window.isStuck = true;
      return new Promise(() => {});
    };
  });
  await openTool(page, 'Images to PDF', SAMPLES);
  await page.waitForFunction(() => window.isStuck);
  await page.goto('/');
  await expect(page.getByRole('dialog')).toContainText('1 page · 2 did not arrive');
  await tap(page, 'Resume');
  await expect(heading(page, 'Crop')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('did not arrive: “page-2.jpg”, “page-3.jpg”');
});

test('a signed PDF is only copied, and Protect names its copies and protects them too', async ({ page }) => {
  const deed = Buffer.from(await signed(new Uint8Array(await bulkyPdf(1))));
  await openTool(page, 'Add PDF', typedFile('Deed.pdf', deed));
  await row(page, 'Deed').click();
  await tap(page, 'Compress');
  await expect(text(page, /copy is unsigned, and the signed original stays/)).toBeVisible();
  await expect(control(page, 'radio', 'Replace original')).toHaveCount(0);
  await tap(page, 'Compress', 'Done', 'Protect');
  await expect(text(page, /digitally signed/)).toBeVisible();
  await expect(control(page, 'switch', 'Protect its compressed copies too')).toBeChecked();
  await expect(control(page, 'switch', 'Protect its compressed copies too')).toContainText('Deed (2)');
  await typePassword(page, 'Password', 'abcd');
  await tap(page, 'Protect');
  await expect(text(page, /“Deed \(3\)”, “Deed \(2\)” are protected/)).toBeVisible();
  await tap(page, 'Back');

  expect(await signatureVerdicts(await sharedFile(page, 'Deed'))).toEqual(['Signature is Valid.']);
  for (const name of ['Deed (2)', 'Deed (3)'])
    expect(opensWith(await sharedFile(page, name)).qpdf).toBe(false);
});

test('a quota that runs out in the middle of a write is "Not enough storage"', async ({
  page,
  context,
  origin,
}) => {
  await importPages(page, SAMPLES.slice(0, 2));
  await expect(page.getByTestId('page-2').locator('img')).toBeVisible();
  await tap(page, 'Save');
  const session = await context.newCDPSession(page);
  async function leaveFree(bytes) {
    const { usage } = await session.send('Storage.getUsageAndQuota', { origin });
    await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage + bytes });
  }
  // Browsers report a made-up quota, so that sites cannot tell a private window by it.
  await page.evaluate(() => void (navigator.storage.estimate = async () => ({ quota: 1e10, usage: 0 })));
  await leaveFree(500_000);
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Not enough storage. Free up some space and try again.');
  expect((await storedFiles(page)).filter((path) => !path.startsWith('drafts'))).toEqual([]);

  await leaveFree(1e9);
  await exportAs(page, 'Tight');
  expect(logoOrder(await sharedFile(page, 'Tight'))).toEqual(['red', 'green']);
  await tap(page, 'More for Tight', 'Rename');
  await field(page, 'Name').fill('Renamed');
  await leaveFree(0);
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Not enough storage');
  await leaveFree(1e9);
  await tap(page, 'Save');
  await expect(row(page, 'Renamed')).toBeVisible();
});
