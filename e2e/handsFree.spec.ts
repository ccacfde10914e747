import { chooseChip, confirmCrop, control, heading, storedOriginals, tap, text } from './support/steps';
import { expect, test } from './support/test';
import { filmTurnedPages, shotIn } from './support/turnedPages';

const PAGES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

test('ten turned pages are each taken once, sharp and with no tap, and Done stops only at an unsure crop', async ({
  page,
}) => {
  const handsFree = control(page, 'switch', 'Hands-free');
  const show = await filmTurnedPages(page);
  await page.addInitScript(() => {
    window.ticks = 0;
    navigator.vibrate = () => Boolean(++window.ticks);
  });
  await page.goto('/');
  await tap(page, 'Scan');
  await expect(control(page, 'switch', 'Live outline')).toContainText('Live outline');
  await expect(handsFree).toHaveCount(0);
  await chooseChip(page, 'Batch');
  await expect(handsFree).not.toBeChecked();
  await handsFree.click();

  for (const number of PAGES) {
    // An odd page takes the place of the last between two frames.
    if (number % 2 === 0) await show(number, 'turning', 3);
    if (number === 4) await show(number, 'under a hand', 3);
    if (number === 6) await show(number, 'blurred', 3);
    await show(number, 'clear');
    await page.waitForFunction((count) => window.ticks >= count, number, { polling: 100 });
    if (number === 7) await show(number, 'shaded', 3);
  }
  await expect(text(page, /^10 pages$/)).toBeVisible();
  await expect(control(page, 'img', 'The last page taken')).toBeVisible();

  await show(0, 'bare desk', 2);
  await tap(page, 'Take photo');
  await expect(text(page, /^11 pages$/)).toBeVisible();
  const shots = await Promise.all((await storedOriginals(page)).map((path) => shotIn(page, path)));
  expect(shots).toEqual([...PAGES.map((number) => `${number}, clear`), '0, bare desk']);

  await tap(page, 'Done');
  await expect(text(page, /11 of 11/)).toBeVisible();
  await confirmCrop(page);
  await expect(heading(page, 'Enhance')).toBeVisible();

  await page.goto('/');
  await tap(page, 'Resume', 'Add page');
  await expect(handsFree).toBeChecked();
});
