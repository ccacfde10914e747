import { source as axe } from 'axe-core';

import {
  button,
  chooseChip,
  confirmCrop,
  control,
  downloadFrom,
  enterName,
  exportAs,
  field,
  heading,
  openTab,
  openTool,
  pickFiles,
  row,
  tap,
  text,
  typedFile,
} from './support/steps';
import { expect, SAMPLES, test } from './support/test';
import { stillnessOf } from './support/waits';

// Walks through every screen. With SCREENSHOTS set to a folder, it also saves a picture of each.

const SETUPS = [
  { name: 'small-dark-large-text', viewport: { width: 360, height: 640 }, colorScheme: 'dark', textSize: 24 },
  { name: 'large-light', viewport: { width: 430, height: 932 }, colorScheme: 'light', textSize: 16 },
];

function findFaults() {
  const reachable = [
    ...document.querySelectorAll('[role=button], [role=radio], [role=tab], [role=switch], input, textarea'),
  ].filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'));
  const small = reachable.filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44);
  return window.axe
    .run({ iframes: false, resultTypes: ['violations'] })
    .then(({ violations }) => [
      ...violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      ...small.map((element) => `small target: ${element.ariaLabel}`),
      ...(document.documentElement.scrollWidth > innerWidth ? ['scrolls sideways'] : []),
    ]);
}

for (const { name, viewport, colorScheme, textSize } of SETUPS) {
  test.describe(name, () => {
    test.use({ viewport, colorScheme });

    test('every screen passes axe and has targets a thumb can hit', async ({ page }) => {
      test.slow();
      await (
        await page.context().newCDPSession(page)
      ).send('Page.setFontSizes', { fontSizes: { standard: textSize } });
      await page.addInitScript(axe);
      let count = 0;
      async function inspect(screen, landmark) {
        await expect(landmark).toBeVisible({ timeout: 120_000 });
        // The live outline never rests, so it alone is left out.
        await stillnessOf(screen === 'camera' ? landmark : page.locator('body'));
        const folder = process.env.SCREENSHOTS;
        if (folder)
          await page.screenshot({
            path: `${folder}/${name}/${String(++count).padStart(2, '0')}-${screen}.png`,
          });
        expect.soft(await page.evaluate(findFaults), screen).toEqual([]);
      }

      await page.goto('/');
      await inspect('empty', heading(page, 'No documents yet'));
      await tap(page, 'Scan');
      await inspect('camera', button(page, 'Take photo').and(page.locator(':enabled')));
      await pickFiles(page, button(page, 'Gallery'), SAMPLES);
      await inspect('crop', page.locator('[data-testid=crop-editor][aria-busy=false]'));
      await tap(page, 'Enlarge the preview');
      await inspect('preview', control(page, 'img', 'The flattened page').locator('canvas'));
      await tap(page, 'Close');
      for (let left = SAMPLES.length; left > 0; left--) await confirmCrop(page);
      await chooseChip(page, 'Colour');
      await inspect('enhance', control(page, 'radio', 'Denoise').locator('img').last());
      await tap(page, 'Apply to all pages', 'Next');
      await inspect('pages', page.getByTestId('page-3').locator('img').last());
      await page.reload();
      await inspect('resume', heading(page, 'Resume unsaved scan?'));
      await tap(page, 'Resume', 'Save', /^Category,/, 'New category');
      await inspect('category', heading(page, 'New category'));
      await enterName(page, 'Home');
      await inspect('export', button(page, 'Category, Home'));
      await exportAs(page, 'Lease for the flat');
      await row(page, 'Lease for the flat').click();
      await inspect('viewer', control(page, 'img', 'Page 1').locator('canvas'));
      await tap(page, 'Compress');
      await inspect('compress', text(page, 'Estimated size').locator('..').getByText(/B$/));
      await tap(page, 'Compress');
      await inspect('compressed', button(page, 'Done'));
      await tap(page, 'Done', 'OCR', 'Page 1');
      await inspect('recognised', heading(page, 'Recognised text'));
      await tap(page, 'Save as note', 'Back');
      await downloadFrom(page, () => tap(page, 'Share'));
      await tap(page, 'Protect');
      await inspect('protect', heading(page, 'Protect with a password'));
      await field(page, 'Password').fill('abcd');
      await field(page, 'Confirm password').fill('abcd');
      await tap(page, 'Protect');
      await inspect('locked', heading(page, 'This PDF is protected'));
      await tap(page, 'Back', 'Folders and categories', 'New folder');
      await enterName(page, 'Receipts');
      await inspect('organise', row(page, 'Receipts'));
      await tap(page, 'Back');
      await inspect('documents', row(page, 'Receipts'));
      await tap(page, 'More for Lease for the flat');
      await inspect('menu', button(page, 'Rename'));
      await tap(page, 'Close', 'Settings');
      await inspect('settings', heading(page, 'Settings'));
      await tap(page, 'Back');

      await openTab(page, 'Wallet');
      await inspect('wallet-empty', heading(page, 'No cards yet'));
      await tap(page, 'Add card', 'Take photo');
      await confirmCrop(page);
      await tap(page, 'Skip');
      await inspect('new-card', button(page, 'Recrop: Front').locator('img').last());
      await enterName(page, 'Identity card');
      await inspect('wallet', row(page, 'Identity card'));
      await row(page, 'Identity card').click();
      await inspect('card', control(page, 'img', 'Front'));
      await tap(page, 'Back');
      await openTab(page, 'Shared');
      await inspect('shared', row(page, 'Lease for the flat.pdf'));

      await openTab(page, 'Tools');
      await inspect('tools', heading(page, 'Tools'));
      await openTool(page, 'Compress PDF');
      await inspect('choose', row(page, 'Lease for the flat'));
      await tap(page, 'Back');
      await openTool(
        page,
        'Import file',
        typedFile('Shopping.html', '<h1>Shopping</h1><ul><li>Tea<li>Rice</ul>'),
      );
      await inspect('reader-html', heading(page, 'Shopping.html'));
      await tap(page, 'Back');
      await openTool(page, 'Import file', typedFile('Shopping.txt', 'Tea\t2\nRice\t1'));
      await inspect('reader-text', heading(page, 'Shopping.txt'));
      await tap(page, 'Back');
      await openTool(page, 'Notes');
      await inspect('notes', row(page, 'Lease for the flat'));
      await row(page, 'Lease for the flat').click();
      await inspect('note', heading(page, 'Note'));
    });
  });
}
