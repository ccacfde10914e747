import { readFileSync } from 'node:fs';

import { frameOf } from './support/cameraFrames';
import {
  button,
  chooseChip,
  confirmCrop,
  control,
  heading,
  pickFiles,
  storedManifest,
  storedOriginals,
  tap,
  text,
} from './support/steps';
import { expect, SAMPLES, test } from './support/test';

async function openCamera(page) {
  await page.goto('/');
  await tap(page, 'Scan');
  await expect(heading(page, 'Camera')).toBeVisible();
}

async function photograph(page) {
  await tap(page, 'Take photo');
  await confirmCrop(page);
}

/** Keeps every stream that the app opens in `window.streams`, and gives each a torch. */
const watchStreams = (page) =>
  page.addInitScript(() => {
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    window.streams = [];
    navigator.mediaDevices.getUserMedia = async (wishes) => {
      const stream = Object.assign(await open(wishes), { torch: false });
      Object.assign(stream.getVideoTracks()[0], {
        getSettings: () => ({ torch: stream.torch }),
        applyConstraints: async ({ advanced }) => void Object.assign(stream, ...advanced),
      });
      window.streams.push(stream);
      return stream;
    };
  });

const failToOpen = (page, name) =>
  page.addInitScript((name) => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', name));
  }, name);

test.beforeEach(async ({ page, aimCamera }) => aimCamera((await frameOf(page, { sample: 1 })).jpeg));

test('a photo is unmirrored and at the camera’s full size, and the camera is then let go', async ({
  page,
  aimCamera,
}) => {
  aimCamera(SAMPLES[0]);
  await watchStreams(page);
  await openCamera(page);
  await tap(page, 'Take photo');
  await expect(heading(page, 'Crop')).toBeVisible();

  const { size, difference } = await page.evaluate(
    async ([path, sample]) => {
      let entry = await navigator.storage.getDirectory();
      for (const name of path.split('/'))
        entry = await (name.endsWith('.jpg') ? entry.getFileHandle(name) : entry.getDirectoryHandle(name));
      const photo = await createImageBitmap(await entry.getFile());
      const scene = await createImageBitmap(await (await fetch(`data:image/jpeg;base64,${sample}`)).blob());
      const [taken, real] = [photo, scene].map((image) => {
        const context = new OffscreenCanvas(60, 80).getContext('2d');
        context.drawImage(image, 0, 0, 60, 80);
        return context.getImageData(0, 0, 60, 80).data;
      });
      const differing = taken.filter((value, at) => Math.abs(value - real[at]) > 40);
      return { size: [photo.width, photo.height], difference: differing.length / taken.length };
    },
    [(await storedOriginals(page))[0], readFileSync(SAMPLES[0]).toString('base64')],
  );
  expect(size).toEqual([1500, 2000]);
  expect(difference).toBeLessThan(0.005);
  await expect.poll(() => page.evaluate(() => window.streams.map(({ active }) => active))).toEqual([false]);
});

test('tapping the shutter again and again makes one page', async ({ page }) => {
  await openCamera(page);
  await chooseChip(page, 'Batch');
  await button(page, 'Take photo').click({ trial: true });
  await button(page, 'Take photo').evaluate(async (shutter) => {
    for (; shutter.isConnected; await new Promise((resolve) => setTimeout(resolve, 10))) shutter.click();
  });
  await confirmCrop(page);
  await expect(text(page, /^1 page$/)).toBeVisible();
  expect(await storedOriginals(page)).toHaveLength(1);
});

test('a batch counts its pages, and keeps the torch as it was left until the scan ends', async ({ page }) => {
  const torchLit = () => page.evaluate(() => window.streams.at(-1).torch);
  await watchStreams(page);
  await openCamera(page);
  await chooseChip(page, 'Batch');
  await expect(button(page, 'Done')).toBeDisabled();
  await control(page, 'switch', 'Torch').click();
  await expect.poll(torchLit).toBe(true);

  await photograph(page);
  await expect(text(page, /^1 page$/)).toBeVisible();
  await expect(control(page, 'switch', 'Torch')).toBeChecked();
  await expect.poll(torchLit).toBe(true);
  await photograph(page);
  await expect(text(page, /^2 pages$/)).toBeVisible();

  await tap(page, 'Done', 'Next');
  await expect(heading(page, 'Pages')).toBeVisible();
  await tap(page, 'Back', 'Discard', 'Scan');
  await expect(control(page, 'switch', 'Torch')).not.toBeChecked();
});

test('front/back asks for each side, and the back can be skipped', async ({ page }) => {
  await openCamera(page);
  await chooseChip(page, 'Front/back');
  await expect(text(page, 'Front side first')).toBeVisible();
  await expect(button(page, 'Skip')).toHaveCount(0);
  await photograph(page);
  await expect(text(page, 'Now the back side')).toBeVisible();
  await photograph(page);
  await tap(page, 'Next', 'Add page');

  await expect(text(page, 'Front side first')).toBeVisible();
  await photograph(page);
  await tap(page, 'Skip', 'Next');
  await expect(text(page, /^3 pages/)).toBeVisible();
  await tap(page, 'Add page');
  await expect(text(page, 'Front side first')).toBeVisible();
});

test('the hundredth page stops Hands-free and the shutter, with a notice', async ({ page, aimCamera }) => {
  await openCamera(page);
  await chooseChip(page, 'Batch');
  await photograph(page);
  await expect(text(page, /^1 page$/)).toBeVisible();
  await expect.poll(() => storedManifest(page)).toContain('"finished"');
  await page.evaluate(async () => {
    const drafts = await (await navigator.storage.getDirectory()).getDirectoryHandle('drafts');
    const [folder] = await Array.fromAsync(drafts.values());
    const read = async (name) => (await folder.getFileHandle(name)).getFile();
    async function write(name, content) {
      const stream = await (await folder.getFileHandle(name, { create: true })).createWritable();
      await stream.write(content);
      await stream.close();
    }
    const manifest = (await Array.fromAsync(folder.keys())).find((name) => name.endsWith('.json'));
    const draft = JSON.parse(await (await read(manifest)).text());
    const [first] = draft.pages;
    for (draft.captures = 1; draft.captures < 99;) {
      const id = `${++draft.captures}-copy`;
      draft.pages.push({ ...first, id });
      await write(`${id}.jpg`, await read(`${first.id}.jpg`));
    }
    await write(manifest, JSON.stringify(draft));
  });
  aimCamera((await frameOf(page, { sample: 2 })).jpeg);
  await page.goto('/');
  await tap(page, 'Resume', 'Add page');
  await expect(text(page, /^99 pages$/)).toBeVisible();
  await control(page, 'switch', 'Hands-free').click();

  await expect(text(page, 'A document holds at most 100 pages. Tap Done to finish this one.')).toBeVisible();
  await expect(control(page, 'switch', 'Live outline')).toBeVisible();
  await expect(button(page, 'Take photo')).toBeDisabled();
  await expect(button(page, 'Gallery')).toBeDisabled();
  await tap(page, 'Done');
  await expect(heading(page, 'Enhance')).toBeVisible();
});

test.describe('with the camera denied', () => {
  test.use({ permissions: [] });

  test('check 12: the screen explains, and offers Open Settings and Gallery', async ({ page }) => {
    await openCamera(page);
    await expect(heading(page, 'Camera access is off')).toBeVisible();
    await expect(text(page, /needs the camera to photograph pages/)).toBeVisible();
    await expect(button(page, 'Take photo')).toBeDisabled();
    await tap(page, 'Open Settings');
    await expect(text(page, /site settings/)).toBeVisible();
    await pickFiles(page, button(page, 'Gallery'), [SAMPLES[1]]);
    await expect(heading(page, 'Crop')).toBeVisible();
  });

  test('Skip, the counter and Done work with photos from the gallery', async ({ page }) => {
    await openCamera(page);
    await chooseChip(page, 'Front/back');
    await pickFiles(page, button(page, 'Gallery'), [SAMPLES[1]]);
    await confirmCrop(page);
    await expect(heading(page, 'Camera access is off')).toBeVisible();
    await expect(button(page, 'Skip')).toBeEnabled();

    await chooseChip(page, 'Batch');
    await expect(text(page, /^1 page$/)).toBeVisible();
    await tap(page, 'Done');
    await expect(heading(page, 'Enhance')).toBeVisible();
  });
});

test('with no camera, the sample photos make a scan', async ({ page }) => {
  await failToOpen(page, 'NotFoundError');
  await openCamera(page);
  await expect(heading(page, 'No camera found')).toBeVisible();
  await expect(button(page, 'Open Settings')).toHaveCount(0);
  await tap(page, 'Try sample photos');
  for (let left = 3; left > 0; left--) await confirmCrop(page);
  await tap(page, 'Next');
  await expect(text(page, /^3 pages/)).toBeVisible();
});

test('a camera that another app holds can be tried again', async ({ page }) => {
  await failToOpen(page, 'NotReadableError');
  await openCamera(page);
  await expect(heading(page, 'The camera could not start')).toBeVisible();
  await page.evaluate(() => delete navigator.mediaDevices.getUserMedia);
  await tap(page, 'Try again');
  await expect(button(page, 'Take photo')).toBeEnabled();
});

test('a camera that never answers is reported, and shows if it starts after all', async ({ page }) => {
  await page.addInitScript(() => {
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = (wishes) =>
      new Promise((resolve) => (window.answer = () => resolve(open(wishes))));
  });
  await openCamera(page);
  await expect(heading(page, 'The camera has not started')).toBeVisible();
  await expect(button(page, 'Try again')).toBeEnabled();
  await expect(button(page, 'Gallery')).toBeEnabled();
  await page.evaluate(() => window.answer());
  await expect(button(page, 'Take photo')).toBeEnabled();
  await expect(heading(page, 'The camera has not started')).toHaveCount(0);
});
