import { frameOf, held } from './support/cameraFrames';
import { control, tap } from './support/steps';
import { expect, test } from './support/test';

/** As a fraction of the picture. The live pass works on 224 pixels. */
const ON_THE_PAGE = 0.02;

const outline = (page) => page.getByTestId('live-outline');
const toggle = (page) => control(page, 'switch', 'Live outline');

async function openCamera(page) {
  await page.goto('/');
  await tap(page, 'Scan');
  await expect(toggle(page)).toBeVisible();
}

/** Notes, for every frame that the browser draws, the outline's opacity and its corners within the video's picture. */
async function recordOutline(page) {
  await page.evaluate(() => {
    const video = document.querySelector('video');
    const layer = document.querySelector('[data-testid=live-outline]');
    const path = layer.querySelector('path');
    window.drawn = [];
    (function note() {
      const box = video.getBoundingClientRect();
      const scale = Math.min(box.width / video.videoWidth, box.height / video.videoHeight);
      const numbers = (path.getAttribute('d') ?? '').match(/-?[\d.]+/g) ?? [];
      const corners = [0, 2, 4, 6].map((at) => {
        const { x, y } = new DOMPoint(+numbers[at], +numbers[at + 1]).matrixTransform(path.getScreenCTM());
        return {
          x: 0.5 + (x - box.x - box.width / 2) / (scale * video.videoWidth),
          y: 0.5 + (y - box.y - box.height / 2) / (scale * video.videoHeight),
        };
      });
      window.drawn.push({ corners, opacity: +getComputedStyle(layer).opacity });
      requestAnimationFrame(note);
    })();
  });
  return () => page.evaluate(() => window.drawn);
}

/** How far the worst of the page's corners is from the outline's nearest. */
const miss = ({ corners }, truth) =>
  Math.max(
    ...truth.corners.map((real) =>
      Math.min(...corners.map(({ x, y }) => Math.hypot(x - real.x, y - real.y))),
    ),
  );

const SHAPES = {
  'portrait 3:4': { sample: 1 },
  'landscape 4:3': { sample: 2, size: { width: 800, height: 600 }, matrix: [0, 1, -1, 0, 800, 0] },
  'landscape 16:9': { sample: 3, size: { width: 960, height: 540 }, matrix: [0, -0.9, 1.2, 0, 0, 540] },
};

for (const [name, shape] of Object.entries(SHAPES)) {
  test(`the outline lies on the page in ${name} video, also after the window changes shape`, async ({
    page,
    aimCamera,
  }) => {
    const frame = await frameOf(page, shape);
    aimCamera(frame.jpeg);
    await openCamera(page);
    await expect(outline(page)).toHaveCSS('opacity', '1');
    const drawn = await recordOutline(page);
    const latestMiss = async () => miss((await drawn()).at(-1), frame);
    await expect.poll(latestMiss).toBeLessThan(ON_THE_PAGE);

    await page.setViewportSize({ width: 600, height: 480 });
    await expect.poll(async () => (await page.locator('video').boundingBox()).height).toBeLessThan(280);
    await expect.poll(latestMiss).toBeLessThan(ON_THE_PAGE);
  });
}

test('the outline glides after a page that moves', async ({ page, aimCamera }) => {
  const [left, right] = [await frameOf(page, { sample: 1 }), await frameOf(page, { sample: 2 })];
  aimCamera(...held(left, 3), ...held(right, 3));
  await openCamera(page);
  const drawn = await recordOutline(page);

  // A corner that is on neither page is on its way from one to the other.
  const places = async () =>
    (await drawn())
      .filter(({ opacity }) => opacity === 1)
      .map((seen) => (miss(seen, left) < ON_THE_PAGE ? 'L' : miss(seen, right) < ON_THE_PAGE ? 'R' : '-'))
      .join('');
  await expect.poll(places).toMatch(/L-{2,}R|R-{2,}L/);
});

test('the outline fades where it was when the page leaves, and returns with it', async ({
  page,
  aimCamera,
}) => {
  const frame = await frameOf(page, { sample: 1 });
  aimCamera(...held(frame, 3), ...held(await frameOf(page, {}), 3));
  await openCamera(page);
  const drawn = await recordOutline(page);

  const strengths = async () =>
    (await drawn()).map(({ opacity }) => ({ 0: '0', 1: '1' })[opacity] ?? '-').join('');
  await expect.poll(strengths).toMatch(/1-+0+-*1/);
  const misses = (await drawn()).filter(({ opacity }) => opacity > 0).map((seen) => miss(seen, frame));
  expect(Math.max(...misses)).toBeLessThan(ON_THE_PAGE);
});

test('turning the outline off stops the polling, and is remembered', async ({ page, aimCamera }) => {
  aimCamera((await frameOf(page, { sample: 1 })).jpeg);
  await page.addInitScript(() => {
    const { prototype } = OffscreenCanvasRenderingContext2D;
    const { drawImage } = prototype;
    window.framesRead = 0;
    prototype.drawImage = function (source, ...place) {
      if (source instanceof HTMLVideoElement) window.framesRead++;
      drawImage.call(this, source, ...place);
    };
  });
  await openCamera(page);
  await expect(outline(page)).toHaveCSS('opacity', '1');
  await toggle(page).click();
  await expect(toggle(page)).not.toBeChecked();
  await expect(outline(page)).toHaveCSS('opacity', '0');

  await openCamera(page);
  await expect(toggle(page)).not.toBeChecked();
  await expect.poll(() => page.locator('video').evaluate((video) => video.currentTime)).toBeGreaterThan(2);
  expect(await page.evaluate(() => window.framesRead)).toBe(0);

  await toggle(page).click();
  await expect(outline(page)).toHaveCSS('opacity', '1');
});
