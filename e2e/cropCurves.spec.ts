import { curledPhoto, inspectPage } from '@/__tests__/support/curledPage';
import { loadGraphics } from '@/scripts/support/nodeGraphics';

import {
  dragHandle,
  editorReady,
  expectAt,
  handle,
  onPhoto,
  openCropBeforeDetection,
  openCropOn,
  placeOf,
  savedPicture,
  shifted,
  stillness,
  toPages,
} from './support/crop';
import { screenPixels } from './support/screenPixels';
import { button, control, heading, tap, text, typedFile } from './support/steps';
import { expect, test } from './support/test';
import { centreOf, press } from './support/touch';

const TOP_LEFT = 'Top left corner';
/** Millimetres along the paper's edge, clear of the handles. */
const ALONG = [35, 65, 145, 175];
const [TOP, BOTTOM] = [0, 297];

const curves = (page) => control(page, 'switch', 'Flatten curves');
const largePage = (page) => control(page, 'img', 'The flattened page');
const isOutline = ([red, , blue]) => blue > 200 && red < 110;

async function curled(spin = 0) {
  const scene = curledPhoto(await loadGraphics(), { spin });
  return { ...scene, file: typedFile('curled.jpg', scene.jpeg) };
}

async function photoBox(page) {
  await stillness(page);
  return page.getByTestId('crop-photo').boundingBox();
}

/** At how many of those places the outline is drawn on the paper's edge, or `lower` points below it. */
async function placesOutlined(page, { locate }, edge, lower = 0) {
  await editorReady(page);
  const box = await photoBox(page);
  const { colourAt } = await screenPixels(page);
  const inwards = edge === TOP ? 4 : -4;
  return ALONG.filter((along) => {
    const { x, y } = locate({ x: along, y: edge });
    const below = (down) => colourAt(shifted(box, x * box.width, y * box.height + lower + down));
    const partsLightFromDim = below(inwards)[0] > 160 && below(-inwards)[0] < 120;
    return partsLightFromDim && [-1.5, -0.5, 0.5, 1.5].map(below).some(isOutline);
  }).length;
}

async function seenOn(canvas) {
  const pixels = await screenPixels(canvas);
  return { width: pixels.width, ...inspectPage(pixels, pixels.rgba, 4) };
}

async function savedPage(page) {
  const { sheet } = await savedPicture(page);
  return inspectPage(sheet, sheet.rgb, 3);
}

test('a curved outline rides with the finger, is traced again after each move, and gives a flat PDF', async ({
  page,
}) => {
  const scene = await curled();
  await openCropOn(page, scene.file);
  for (const edge of [TOP, BOTTOM]) expect(await placesOutlined(page, scene, edge)).toBe(4);
  const crest = await placeOf(page, 'Top side');
  expect(Math.abs(crest.y - (await onPhoto(page, scene.locate({ x: 105, y: 0 }))).y)).toBeLessThan(1.5);

  const finger = await press(page, crest);
  await finger.moveTo(shifted(crest, 0, 10));
  expect(await placesOutlined(page, scene, TOP, 10)).toBe(4);
  await finger.moveTo(shifted(crest, 0, -45));
  await finger.rest();
  await finger.lift();
  await expect(button(page, 'Undo')).toBeEnabled();
  expect([await placesOutlined(page, scene, TOP), await placesOutlined(page, scene, BOTTOM)]).toEqual([0, 4]);
  const [left, right] = [await placeOf(page, TOP_LEFT), await placeOf(page, 'Top right corner')];
  await expectAt(page, 'Top side', { x: (left.x + right.x) / 2, y: (left.y + right.y) / 2 });

  for (const [index, name] of [TOP_LEFT, 'Top right corner'].entries()) {
    const tip = await onPhoto(page, scene.corners[index]);
    await dragHandle(page, name, shifted(tip, -5, -4));
    await expectAt(page, name, tip, 1.5);
  }
  expect(await placesOutlined(page, scene, TOP)).toBe(4);
  const snapped = await placeOf(page, TOP_LEFT);
  await handle(page, TOP_LEFT).press('ArrowRight');
  expect(await placesOutlined(page, scene, TOP)).toBe(4);
  await expectAt(page, TOP_LEFT, shifted(snapped, 1, 0), 0.2);

  await toPages(page);
  expect((await savedPage(page)).ruleBow).toBeLessThan(2);
});

test('the switch is part of Undo and Reset, and stays off through a move and a recrop', async ({ page }) => {
  const scene = await curled();
  async function expectCurves(checked) {
    await expect(curves(page)).toBeChecked({ checked });
    expect((await placesOutlined(page, scene, TOP)) === 4).toBe(checked);
  }
  await openCropOn(page, scene.file);
  for (const way of ['Undo', 'Reset']) {
    await curves(page).tap();
    await expectCurves(false);
    await tap(page, way);
    await expectCurves(true);
  }
  await curves(page).press('Enter');
  await handle(page, TOP_LEFT).press('ArrowRight');
  await toPages(page);
  await tap(page, 'Recrop page 1');
  await expectCurves(false);
  await curves(page).tap();
  await tap(page, 'Back', 'Discard changes');
  expect((await savedPage(page)).ruleBow).toBeGreaterThan(6);
});

test('a tap shows the flattened page large, and a button, a tap or Back closes it', async ({ page }) => {
  await openCropOn(page, (await curled()).file);
  await expect(button(page, 'Enlarge the preview').getByTestId('flattened-page')).toBeVisible();
  for (const close of [
    () => tap(page, 'Close'),
    () => largePage(page).tap(),
    () => page.keyboard.press('Escape'),
  ]) {
    await tap(page, 'Enlarge the preview');
    const { width, ruleBow } = await seenOn(largePage(page).locator('canvas'));
    expect(width).toBeGreaterThan(0.9 * page.viewportSize().width);
    expect(ruleBow).toBeLessThan(2);
    await close();
    await expect(heading(page, 'Crop')).toBeVisible();
  }
  await curves(page).tap();
  await tap(page, 'Enlarge the preview');
  expect((await seenOn(largePage(page).locator('canvas'))).ruleBow).toBeGreaterThan(6);
});

test('a sideways photo is turned upright with no touch', async ({ page }) => {
  await openCropOn(page, (await curled(90)).file);
  expect(await logoOnPhoto(page)).toBe('top left');
  await expect(text(page, 'Turned upright')).toBeVisible();
  await expect(button(page, 'Undo')).toBeDisabled();
  await toPages(page);
  expect((await savedPage(page)).logoAt).toBe('top left');
});

async function logoOnPhoto(page) {
  await editorReady(page);
  await stillness(page);
  return (await seenOn(page.getByTestId('crop-photo'))).logoAt;
}

/** Opens a sideways photo, and holds a handle from when the corners show until after the turn has answered. */
async function holdThroughTurn(page) {
  await openCropBeforeDetection(page, (await curled(90)).file);
  while (await text(page, 'Looking for the page').isVisible()) await page.clock.runFor(16);
  await expect(text(page, 'Tracing the sides')).toBeVisible();
  const finger = await press(page, await centreOf(handle(page, 'Bottom side')));
  await page.clock.resume();
  expect(await logoOnPhoto(page)).toBe('top right');
  return finger;
}

test('the turn waits for a finger to lift', async ({ page }) => {
  await (await holdThroughTurn(page)).lift();
  await expect.poll(() => logoOnPhoto(page)).toBe('top left');
});

test('Rotate overrides the turn, also one that has yet to show, and Reset returns to it', async ({
  page,
}) => {
  const finger = await holdThroughTurn(page);
  await button(page, 'Rotate 90°').press('Enter');
  await finger.lift();
  await expect.poll(() => logoOnPhoto(page)).toBe('bottom right');
  await tap(page, 'Reset');
  expect(await logoOnPhoto(page)).toBe('top left');

  await tap(page, 'Rotate 90°', 'Rotate 90°');
  await handle(page, TOP_LEFT).press('ArrowRight');
  await toPages(page);
  expect((await savedPage(page)).logoAt).toBe('bottom right');
});
