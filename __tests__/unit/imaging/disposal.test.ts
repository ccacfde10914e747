import { curledPhoto } from '@/__tests__/support/curledPage';
import { paintPicture } from '@/__tests__/support/pictures';
import { followPaper } from '@/lib/imaging/bend/followPaper';
import { reencodeJpeg } from '@/lib/imaging/drawing/jpeg';
import { FILTERS } from '@/lib/imaging/edits';
import { applyLook } from '@/lib/imaging/filters/applyLook';
import { flatten } from '@/lib/imaging/flatten/flatten';
import { FULL_FRAME } from '@/lib/imaging/geometry';
import { decodeImage, importPhoto } from '@/lib/imaging/import/photo';
import { inspectPage } from '@/lib/imaging/inspect/inspection';
import { isSamePrint } from '@/lib/imaging/inspect/printChange';
import { renderPage } from '@/lib/imaging/page';
import { surveyPage } from '@/lib/imaging/survey/survey';
import { uprightRotation } from '@/lib/imaging/upright/upright';
import { PAGE_QUALITY } from '@/lib/pdf/options';
import { loadGraphics } from '@/scripts/support/nodeGraphics';

/** Collects every Skia object that is handed out from now on. */
function watchObjects() {
  const { Image, Surface, Shader, ColorFilter, RuntimeEffect, Vertices } = CanvasKit as any;
  const kinds = [Image, Surface, Shader, ColorFilter, Vertices];
  const made: { isDeleted(): boolean }[] = [];
  for (const owner of [
    CanvasKit,
    ColorFilter,
    Shader,
    Image.prototype,
    Surface.prototype,
    RuntimeEffect.prototype,
  ]) {
    for (const name of Object.keys(owner).filter((key) => /^make/i.test(key))) {
      const make = owner[name];
      owner[name] = function (...args: unknown[]) {
        const object = make.apply(this, args);
        if (kinds.some((kind) => object instanceof kind)) made.push(object);
        return object;
      };
    }
  }
  return made;
}

test('inspecting, importing, previewing and finishing a page leave no Skia object behind', async () => {
  const graphics = await loadGraphics();
  const png = paintPicture(graphics, { width: 200, height: 40 }, (x) => (x % 9 ? 220 : 30)).encodeToBytes();
  const crop = { corners: FULL_FRAME, rotation: 0, focalLength: null } as const;
  const made = watchObjects();

  const { image, jpeg } = await importPhoto(graphics, png, 'page.png');
  const flat = flatten(graphics, image, crop, 100);
  const survey = surveyPage(graphics, image, crop);
  for (const filter of FILTERS) {
    const look = { filter, brightness: 10, contrast: 10 };
    applyLook(graphics, { image: flat, survey }, look).dispose();
    renderPage(graphics, image, crop, look, PAGE_QUALITY.high);
  }
  reencodeJpeg(graphics, jpeg, 50, 60);
  const { print } = inspectPage(graphics, image, FULL_FRAME);
  isSamePrint(graphics, print, print);
  flat.dispose();
  image.dispose();

  expect(made.length).toBeGreaterThan(100);
  expect(made.filter((object) => !object.isDeleted())).toHaveLength(0);
});

test('turning a page upright leaves no Skia object behind', async () => {
  const graphics = await loadGraphics();
  const photo = decodeImage(graphics, curledPhoto(graphics, { spin: 90, edge: 800 }).jpeg);
  const made = watchObjects();

  expect(uprightRotation(graphics, photo, { corners: FULL_FRAME, rotation: 0, focalLength: null })).toBe(270);

  expect(made.length).toBeGreaterThan(20);
  expect(made.filter((object) => !object.isDeleted())).toHaveLength(0);
  photo.dispose();
});

test('following a curled page and finishing it leave no Skia object behind', async () => {
  const graphics = await loadGraphics();
  const { jpeg, corners } = curledPhoto(graphics, { edge: 600 });
  const made = watchObjects();

  const { image } = await importPhoto(graphics, jpeg, 'page.jpg');
  const crop = followPaper(graphics, image, { corners, rotation: 0, focalLength: null });
  renderPage(graphics, image, crop, { filter: 'auto', brightness: 0, contrast: 0 }, PAGE_QUALITY.high);
  image.dispose();

  expect(crop.bend).toBeDefined();
  expect(made.filter((object) => !object.isDeleted())).toHaveLength(0);
});
