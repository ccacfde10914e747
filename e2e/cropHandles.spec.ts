import { distance, isConvex } from '@/lib/imaging/geometry';

import {
  colourNamer,
  CORNERS,
  dragHandle,
  expectAt,
  expectCorners,
  handle,
  onPhoto,
  openCrop,
  PAPER,
  placeOf,
  shifted,
  stillness,
  STRIPES,
  WHOLE,
} from './support/crop';
import { button, tap } from './support/steps';
import { expect, test } from './support/test';
import { centreOf, drag, press } from './support/touch';
import { footerReady } from './support/waits';

const [TOP_LEFT, TOP_RIGHT] = CORNERS;
const magnifier = (page) => page.getByTestId('crop-magnifier');

async function pixelsOf(page, holder) {
  await stillness(page);
  return holder.locator('canvas').evaluate((canvas) => {
    const { width, height, data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
    return { width, height, rgba: [...data] };
  });
}

test('a touch beside a handle grabs it without a jump, and React renders nothing while it moves', async ({
  page,
}) => {
  await page.addInitScript(() => {
    window.commits = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => window.commits++,
    };
  });
  const commits = () => page.evaluate(() => window.commits);
  await openCrop(page);
  const start = await placeOf(page, TOP_LEFT);
  await footerReady(page);
  await stillness(page);
  const before = await commits();

  const finger = await press(page, shifted(start, -30, -25));
  await expectAt(page, TOP_LEFT, start);
  await finger.moveTo(shifted(start, 10, 15), 30);
  await expectAt(page, TOP_LEFT, shifted(start, 40, 40));
  expect(await commits()).toBe(before);

  await finger.lift();
  await expect.poll(commits).toBeGreaterThan(before);
});

test('a tap, or a drag far from every handle, changes nothing', async ({ page }) => {
  await openCrop(page);
  await page.touchscreen.tap(...Object.values(shifted(await placeOf(page, TOP_LEFT), 9, 9)));
  const middle = await onPhoto(page, { x: 0.5, y: 0.5 });
  await drag(page, middle, shifted(middle, 30, 30));
  await expectCorners(page, PAPER);
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('the magnifier shows the real detail at the handle, and keeps away from the finger', async ({
  page,
}) => {
  await openCrop(page, { width: 3000 });
  await expect(magnifier(page)).toHaveCSS('opacity', '0');
  const finger = await press(page, await placeOf(page, TOP_LEFT));
  await expect(magnifier(page)).toHaveCSS('opacity', '1');
  const corner = await pixelsOf(page, magnifier(page));
  const colourAt = colourNamer(corner, corner.rgba, 4);
  expect([colourAt(0.55, 0.55), colourAt(0.45, 0.55), colourAt(0.55, 0.45)]).toEqual([
    'paper',
    'desk',
    'desk',
  ]);

  await finger.moveTo(await onPhoto(page, STRIPES));
  const { width, height, rgba } = await pixelsOf(page, magnifier(page));
  const greys = Array.from({ length: 20 }, (_, x) => rgba[4 * ((height / 2) * width + width / 2 - 10 + x)]);
  expect(Math.max(...greys) - Math.min(...greys)).toBeGreaterThan(180);

  for (const x of [0.6, 0.95, 0.5, 0.05]) {
    const point = await onPhoto(page, { x, y: 0.08 });
    await finger.moveTo(point);
    await stillness(page);
    const radius = (await magnifier(page).boundingBox()).width / 2;
    expect(distance(await centreOf(magnifier(page)), point)).toBeGreaterThan(radius + 30);
  }
  await finger.lift();
  await expect(magnifier(page)).toHaveCSS('opacity', '0');
});

test('the preview follows the finger, and the outside is dimmed', async ({ page }) => {
  await openCrop(page);
  const preview = button(page, 'Enlarge the preview');
  async function nearTopLeft() {
    const pixels = await pixelsOf(page, preview);
    return colourNamer(pixels, pixels.rgba, 4)(0.3, 0.04);
  }
  const paperShot = async () =>
    page.screenshot({ clip: { ...(await onPhoto(page, { x: 0.6, y: 0.3 })), width: 4, height: 4 } });
  expect(await nearTopLeft()).toBe('paper');
  const undimmed = await paperShot();

  const start = await placeOf(page, 'Top side');
  const finger = await press(page, start);
  await finger.moveTo(shifted(start, 0, -45));
  expect(await nearTopLeft()).toBe('desk');
  expect(await paperShot()).toEqual(undimmed);
  await finger.moveTo(shifted(start, 0, 90));
  expect(await paperShot()).not.toEqual(undimmed);
});

test('a corner snaps to the paper with a tick, and stays where it is then dragged', async ({ page }) => {
  await page.addInitScript(() => {
    window.ticks = 0;
    navigator.vibrate = () => window.ticks++;
  });
  await openCrop(page);
  await tap(page, 'Full image');
  const paperCorner = await onPhoto(page, PAPER[0]);
  await dragHandle(page, TOP_LEFT, shifted(paperCorner, -6, 5));
  await expectAt(page, TOP_LEFT, paperCorner);
  expect(await page.evaluate(() => window.ticks)).toBe(1);

  for (const away of [-7, -4]) {
    await dragHandle(page, TOP_LEFT, shifted(paperCorner, away, away));
    await expectAt(page, TOP_LEFT, shifted(paperCorner, away, away));
  }
  expect(await page.evaluate(() => window.ticks)).toBe(1);
});

test('a side moves without turning, snaps to the paper, and does not fight', async ({ page }) => {
  await openCrop(page);
  await tap(page, 'Rotate 90°');
  const slope = async () => {
    const [left, right] = [await placeOf(page, TOP_LEFT), await placeOf(page, TOP_RIGHT)];
    return (right.y - left.y) / (right.x - left.x);
  };
  const [edge, before] = [await placeOf(page, 'Top side'), await slope()];
  await dragHandle(page, 'Top side', shifted(edge, 25, -28));
  expect((await placeOf(page, 'Top side')).y).toBeLessThan(edge.y - 20);
  expect(await slope()).toBeCloseTo(before, 2);

  await dragHandle(page, 'Top side', shifted(edge, 0, -7));
  await expectAt(page, 'Top side', edge);
  await dragHandle(page, 'Top side', shifted(edge, 0, -7));
  await expectAt(page, 'Top side', shifted(edge, 0, -7));
});

test('lifting the finger does not nudge the handle', async ({ page }) => {
  await page.clock.setFixedTime(1_800_000_000_000);
  await openCrop(page);
  const aim = await onPhoto(page, { x: 0.08, y: 0.06 });
  const finger = await press(page, await placeOf(page, TOP_LEFT));
  await finger.moveTo(aim);
  await page.clock.setFixedTime(1_800_000_000_500);
  await finger.moveTo(shifted(aim, 3, 3), 2);
  await expectAt(page, TOP_LEFT, shifted(aim, 3, 3));
  await finger.lift();
  await expectAt(page, TOP_LEFT, aim);
});

test('the shape stays convex, inside the photo and clear of the sides of the screen', async ({ page }) => {
  await openCrop(page);
  await tap(page, 'Full image');
  await expectCorners(page, WHOLE);
  await dragHandle(page, TOP_RIGHT, { x: page.viewportSize().width - 1, y: 60 });
  await dragHandle(page, TOP_LEFT, await onPhoto(page, WHOLE[2]));
  await dragHandle(page, 'Bottom side', await onPhoto(page, { x: 0.5, y: 0 }));

  const quad = [];
  for (const name of CORNERS) quad.push(await placeOf(page, name));
  expect(isConvex(quad)).toBe(true);
  expect(distance(quad[0], await onPhoto(page, WHOLE[0]))).toBeGreaterThan(50);
  for (const [index, corner] of quad.entries()) {
    expect(distance(corner, quad[(index + 1) % 4])).toBeGreaterThan(27);
    expect(Math.min(corner.x, page.viewportSize().width - corner.x)).toBeGreaterThanOrEqual(32);
  }
});

test('arrow keys move a handle, and Undo takes back the whole run', async ({ page }) => {
  await openCrop(page);
  await tap(page, 'Full image', 'Rotate 90°');
  const [start, side] = [await placeOf(page, TOP_LEFT), await placeOf(page, 'Right side')];
  await handle(page, TOP_LEFT).focus();
  for (const key of ['ArrowRight', 'ArrowRight', 'Shift+ArrowDown', 'Shift+ArrowDown'])
    await page.keyboard.press(key);
  await expectAt(page, TOP_LEFT, shifted(start, 2, 16), 0.2);
  await expect(handle(page, TOP_LEFT)).toHaveAttribute('aria-valuetext', '1% across, 7% down');
  await tap(page, 'Undo');
  await expectAt(page, TOP_LEFT, start, 0.2);

  await handle(page, 'Right side').press('Shift+ArrowLeft');
  await expectAt(page, 'Right side', shifted(side, -8, 0), 0.2);
});
