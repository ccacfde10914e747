import { encodeJpeg } from '@/lib/imaging/drawing/jpeg';
import { addNoise } from '@/scripts/scenes/light';
import { drawSheet, SHEET_MILLIMETRES } from '@/scripts/scenes/paper';
import { createPen } from '@/scripts/scenes/pen';
import { seededRandom } from '@/scripts/scenes/random';
import { drawScene } from '@/scripts/scenes/scene';

const SIZE = { width: 672, height: 896 };
const WORDS = 'the rent is paid on first day of each month and tenant keeps all rooms in good order'.split(
  ' ',
);

/** Pages differ only in their words: the heading and the lines are in the same places. The first `shared` lines are alike. */
function paperOf(number, { shared = 0, lineCount = 36 } = {}) {
  const lines = Array.from({ length: lineCount }, (_, row) => {
    const random = seededRandom(row + (row < shared ? 0 : 100 * number));
    return Array.from({ length: 30 }, () => random.pick(WORDS))
      .join(' ')
      .slice(0, 86);
  });
  return { size: SHEET_MILLIMETRES.a4, color: '#F4F2EC', heading: lineCount ? 'Lease' : undefined, lines };
}

export const hand =
  (skin = '#D9A585') =>
  (pen) => {
    pen.box(skin, 90, 200, 80, 300, 25);
    for (const finger of [0, 1, 2, 3]) pen.box(skin, 90 + 21 * finger, 140, 17, 100, 8);
  };

/** Another page, on its way off the top of this one. */
export const slidingOff = (number, millimetres) => (pen) => {
  pen.canvas.clipRect(pen.skia.XYWHRect(0, 0, 210, 297), 1, true);
  pen.canvas.translate(-millimetres, 0);
  drawSheet(pen, paperOf(number));
};

/** A camera's frame of a numbered page, and its true corners. `blur` is across and down, in pixels. */
export function pageOnDesk(graphics, number, { blur, print, camera, ...options } = {}) {
  const scene = drawScene(graphics, {
    size: SIZE,
    desk: { pattern: 'plain', color: '#4B4038' },
    paper: paperOf(number, print),
    camera: { tilt: 8, spin: 2, ...camera },
    ...options,
  });
  const image = graphics.render(SIZE, (canvas) => {
    const pen = createPen(graphics.skia, canvas);
    pen.withPaint('black', (paint) => {
      if (blur) paint.setImageFilter(graphics.skia.ImageFilter.MakeBlur(...blur, 0, null));
      canvas.drawImage(scene.image, 0, 0, paint);
    });
    addNoise(pen, 5, seededRandom(JSON.stringify([camera, options]).length + number));
  });
  scene.image.dispose();
  return { image, corners: scene.corners };
}

export function stillOfPage(graphics, number, options?) {
  const { image } = pageOnDesk(graphics, number, options);
  const jpeg = encodeJpeg(image, 90);
  image.dispose();
  return jpeg;
}
