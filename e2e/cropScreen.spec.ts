import {
  chart,
  CORNERS,
  dragHandle,
  editorReady,
  expectAt,
  expectCorners,
  onPhoto,
  openCrop,
  openCropBeforeDetection,
  openCropOn,
  PAPER,
  placeOf,
  savedPicture,
  toPages,
  WHOLE,
} from './support/crop';
import {
  button,
  confirmCrop,
  heading,
  openTab,
  pickFiles,
  row,
  storedFiles,
  tap,
  text,
  typedFile,
} from './support/steps';
import { expect, test } from './support/test';
import { centreOf, press } from './support/touch';

const [TOP_LEFT] = CORNERS;
const ON_DESK = { x: 0.08, y: 0.06 };
const TURNED_PAPER = [3, 0, 1, 2].map((index) => ({ x: 1 - PAPER[index].y, y: PAPER[index].x }));
const nearCorners = ({ colourAt }, inset) =>
  WHOLE.map(({ x, y }) => colourAt(Math.abs(x - inset), Math.abs(y - inset)));

test('four rough drags put the paper, and no desk, in the saved PDF', async ({ page }) => {
  await openCrop(page);
  await tap(page, 'Full image');
  for (const [index, name] of CORNERS.entries())
    await dragHandle(page, name, await onPhoto(page, PAPER[index], -5, 4));
  await toPages(page);

  const picture = await savedPicture(page);
  expect(nearCorners(picture, 0.005)).toEqual(['paper', 'paper', 'paper', 'paper']);
  expect(nearCorners(picture, 0.15)).toEqual(['red', 'green', 'blue', 'yellow']);
});

test('Rotate keeps the crop, and a side dragged outwards takes the desk into the PDF', async ({ page }) => {
  await openCrop(page);
  await tap(page, 'Rotate 90°');
  await expectCorners(page, TURNED_PAPER);
  await dragHandle(page, 'Top side', await onPhoto(page, { x: 0.5, y: 0.05 }));
  await toPages(page);

  const { aspect, colourAt } = await savedPicture(page);
  expect(aspect).toBeGreaterThan(1);
  expect([colourAt(0.5, 0.05), colourAt(0.5, 0.99)]).toEqual(['desk', 'paper']);
  expect([colourAt(0.15, 0.87), colourAt(0.85, 0.87)]).toEqual(['blue', 'green']);
});

test('Undo takes back each change in turn, and Reset returns to the detected corners', async ({ page }) => {
  await openCrop(page);
  await expectCorners(page, PAPER);
  await expect(button(page, 'Undo')).toBeDisabled();
  await dragHandle(page, TOP_LEFT, await onPhoto(page, ON_DESK));
  await tap(page, 'Full image', 'Rotate 90°', 'Reset');
  await expectCorners(page, PAPER);

  await tap(page, 'Undo', 'Undo');
  await expectCorners(page, WHOLE);
  await tap(page, 'Undo');
  await expectCorners(page, [ON_DESK, ...PAPER.slice(1)]);
  await tap(page, 'Undo');
  await expectCorners(page, PAPER);
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('Recrop reopens the original with the last corners, and Back can drop what was changed', async ({
  page,
}) => {
  const edited = [ON_DESK, ...PAPER.slice(1)];
  await openCrop(page);
  await dragHandle(page, TOP_LEFT, await onPhoto(page, ON_DESK));
  await toPages(page);

  await tap(page, 'Recrop page 1');
  await editorReady(page);
  await expectCorners(page, edited);
  await tap(page, 'Full image', 'Rotate 90°', 'Back', 'Discard changes', 'Recrop page 1');
  await editorReady(page);
  await expectCorners(page, edited);
  await tap(page, 'Full image');
  await confirmCrop(page);
  expect(nearCorners(await savedPicture(page), 0.05)).toEqual(['desk', 'desk', 'desk', 'desk']);
});

test('a photo with no page opens on the full frame, and says so', async ({ page }) => {
  await openCrop(page, { paper: [] });
  await expect(text(page, 'No page edges found')).toBeVisible();
  await expectCorners(page, WHOLE);
});

test('a screenshot is kept whole, and is told so calmly', async ({ page }) => {
  const paragraph = '<p>The tenant shall keep every room in good order, and return all keys before noon.</p>';
  await page.setContent(
    `<body style="font: 16px sans-serif; margin: 24px"><h1>Lease</h1>${paragraph.repeat(12)}`,
  );
  await openCropOn(page, typedFile('screenshot.png', await page.screenshot()));
  await expect(text(page, 'This picture is already flat, so it is kept whole.')).toBeVisible();
  await expect(text(page, 'None found')).toBeVisible();
  await expectCorners(page, WHOLE);
});

test('a result that arrives during a touch moves nothing, and Reset goes to it', async ({ page }) => {
  await openCropBeforeDetection(page, await chart(page));
  const finger = await press(page, await centreOf(page.getByRole('slider', { name: TOP_LEFT })));

  await page.clock.resume();
  await editorReady(page);
  await expectCorners(page, WHOLE);
  await finger.moveTo(await onPhoto(page, ON_DESK));
  await finger.rest();
  await finger.lift();
  await expectCorners(page, [ON_DESK, ...WHOLE.slice(1)]);
  await tap(page, 'Undo');
  await expectCorners(page, WHOLE);
  await tap(page, 'Reset');
  await expectCorners(page, PAPER);
});

test('a move survives a reload', async ({ page }) => {
  await openCrop(page);
  const manifests = async () => (await storedFiles(page)).filter((path) => path.endsWith('.json')).join();
  await placeOf(page, TOP_LEFT);
  const before = await manifests();
  await dragHandle(page, TOP_LEFT, await onPhoto(page, ON_DESK));
  await expect.poll(manifests).not.toContain(before);

  await page.reload();
  await tap(page, 'Resume');
  await editorReady(page);
  await expectAt(page, TOP_LEFT, await onPhoto(page, ON_DESK));
});

test('a photo that cannot be read gets a message, and Back still works', async ({ page }) => {
  await openCrop(page);
  const photo = (await storedFiles(page)).find((path) => /^drafts\/.*\.jpg$/.test(path));
  await page.evaluate(async (path) => {
    const names = path.split('/');
    let folder = await navigator.storage.getDirectory();
    for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name);
    const file = await (await folder.getFileHandle(names.at(-1))).createWritable();
    await file.write('not a photo');
    await file.close();
  }, photo);

  await page.reload();
  await tap(page, 'Resume');
  await expect(heading(page, 'This photo cannot be read')).toBeVisible();
  await expect(button(page, 'Retake')).toBeVisible();
  await tap(page, 'Back', 'Discard photo');
  await expect(heading(page, 'No documents yet')).toBeVisible();
});

test('one Crop screen after another takes no more memory and no more WebGL contexts', async ({ page }) => {
  await page.addInitScript(() => {
    window.contexts = new Set();
    for (const { prototype } of [HTMLCanvasElement, OffscreenCanvas]) {
      const { getContext } = prototype;
      prototype.getContext = function (kind, ...rest) {
        if (kind.startsWith('webgl')) window.contexts.add(this);
        return getContext.call(this, kind, ...rest);
      };
    }
  });
  const usage = () =>
    page.evaluate(() => ({ contexts: window.contexts.size, heap: CanvasKit.HEAPU8.length }));
  await page.goto('/');
  await openTab(page, 'Tools');
  await pickFiles(page, row(page, 'Images to PDF'), Array(18).fill(await chart(page, { width: 1500 })));
  for (let left = 3; left > 0; left--) await confirmCrop(page);
  await editorReady(page);
  const early = await usage();
  for (let left = 14; left > 0; left--) await confirmCrop(page);
  await editorReady(page);
  expect(await usage()).toEqual(early);
});
