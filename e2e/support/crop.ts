import { renderPage } from '@/__tests__/support/pdfReaders';
import { distance } from '@/lib/imaging/geometry';

import {
  chooseChip,
  confirmCrop,
  control,
  exportAs,
  heading,
  openTab,
  openTool,
  pickFiles,
  row,
  sharedFile,
  tap,
  text,
} from './steps';
import { expect } from './test';
import { centreOf, drag } from './touch';
import { stillnessOf } from './waits';

export const CORNERS = ['Top left corner', 'Top right corner', 'Bottom right corner', 'Bottom left corner'];
export const WHOLE = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];
/** Where the paper lies in the chart, as fractions. */
export const PAPER = [
  { x: 0.2, y: 0.18 },
  { x: 0.82, y: 0.21 },
  { x: 0.85, y: 0.84 },
  { x: 0.15, y: 0.82 },
];
/** A patch of stripes two pixels wide, which only the full-size photo can show. */
export const STRIPES = { x: 0.36, y: 0.36 };

/** A photo of paper on a dark desk, with a red, green, blue and yellow square near its corners. */
export async function chart(page, { width = 900, paper = PAPER } = {}) {
  const url = await page.evaluate(
    ([width, paper, stripes]) => {
      const height = (width * 4) / 3;
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const pen = canvas.getContext('2d');
      pen.fillStyle = '#30343a';
      pen.fillRect(0, 0, width, height);
      pen.fillStyle = '#f4f4f0';
      paper.forEach(({ x, y }) => pen.lineTo(x * width, y * height));
      pen.fill();
      paper.forEach(({ x, y }, index) => {
        pen.fillStyle = ['#e01010', '#10b010', '#1010e0', '#e0d010'][index];
        const [across, down] = [x, y].map((fraction) => fraction + (0.5 - fraction) * 0.3);
        pen.fillRect((across - 0.04) * width, (down - 0.03) * height, 0.08 * width, 0.06 * height);
      });
      if (paper.length > 0) {
        pen.fillStyle = '#000';
        const left = Math.round((stripes.x - 0.03) * width);
        for (let x = left; x < left + 0.06 * width; x += 4)
          pen.fillRect(x, (stripes.y - 0.02) * height, 2, 0.04 * height);
        pen.font = `${width / 60}px sans-serif`;
        for (let y = 0.44; y < 0.66; y += 0.025)
          pen.fillText('The quick brown fox jumps over the lazy dog', 0.32 * width, y * height);
      }
      return canvas.toDataURL('image/jpeg', 0.95);
    },
    [width, paper, STRIPES],
  );
  return { name: 'chart.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(url.split(',')[1], 'base64') };
}

export const shifted = ({ x, y }, right, down) => ({ x: x + right, y: y + down });
export const handle = (page, name) => control(page, 'slider', name);
export const editorReady = (page) =>
  expect(page.getByTestId('crop-editor')).toHaveAttribute('aria-busy', 'false');

export async function openCropOn(page, file) {
  await page.goto('/');
  await openTool(page, 'Images to PDF', [file]);
  await editorReady(page);
}

export const openCrop = async (page, options) => openCropOn(page, await chart(page, options));

/** Leaves the page's clock paused, with the photo on show and the detector yet to run. */
export async function openCropBeforeDetection(page, file) {
  await page.clock.install();
  await page.goto('/');
  await openTab(page, 'Tools');
  await page.clock.pauseAt(Date.now() + 60_000);
  await pickFiles(page, { click: () => row(page, 'Images to PDF').click({ force: true }) }, [file]);
  while ((await page.getByTestId('crop-photo').count()) === 0) await page.clock.runFor(16);
  await expect(text(page, 'Looking for the page')).toBeVisible();
}

/** Waits out glides and turns. */
export const stillness = (page) => stillnessOf(page.getByTestId('crop-editor'));

export async function placeOf(page, name) {
  await stillness(page);
  return centreOf(handle(page, name));
}

/** From fractions of the photo as shown to a point of the viewport, shifted by some points. */
export async function onPhoto(page, fraction, right = 0, down = 0) {
  await stillness(page);
  const { x, y, width, height } = await page.getByTestId('crop-photo').boundingBox();
  return { x: x + fraction.x * width + right, y: y + fraction.y * height + down };
}

export const dragHandle = async (page, name, to) => drag(page, await placeOf(page, name), to);

export async function expectAt(page, name, point, within = 1) {
  await expect
    .poll(async () => distance(await placeOf(page, name), point), { message: name, timeout: 15_000 })
    .toBeLessThan(within);
}

export async function expectCorners(page, fractions, within = 1.5) {
  for (const [index, name] of CORNERS.entries())
    await expectAt(page, name, await onPhoto(page, fractions[index]), within);
}

function nameColour([red, green, blue]) {
  const bright = [red, green, blue].map((value) => Number(value > 128)).join('');
  return { '000': 'desk', 100: 'red', '010': 'green', '001': 'blue', 110: 'yellow', 111: 'paper' }[bright];
}

/** Names the chart's colour at fractions of a picture that has `channels` bytes to a pixel. */
export function colourNamer({ width, height }, bytes, channels) {
  return (x, y) =>
    nameColour(bytes.slice(channels * (Math.floor(y * height) * width + Math.floor(x * width))));
}

export async function toPages(page) {
  await confirmCrop(page);
  await tap(page, 'Next');
  await expect(heading(page, 'Pages')).toBeVisible();
}

/** From Pages: saves, and gives the picture inside the PDF's margins as poppler renders it. */
export async function savedPicture(page) {
  await tap(page, 'Save');
  await chooseChip(page, 'Fit to image');
  await exportAs(page, 'Cropped');
  const sheet = renderPage(await sharedFile(page, 'Cropped'));
  const aspect = sheet.width / sheet.height;
  const scale = Math.min(1 - 48 / sheet.width, 1 - 48 / sheet.height);
  const onSheet = colourNamer(sheet, sheet.rgb, 3);
  return { sheet, aspect, colourAt: (x, y) => onSheet(0.5 + (x - 0.5) * scale, 0.5 + (y - 0.5) * scale) };
}
