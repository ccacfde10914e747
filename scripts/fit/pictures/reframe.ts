import type { SkImage } from '@shopify/react-native-skia';

import { clipTo, polygonArea } from '@/lib/imaging/detect/overlap';
import { sizeOf } from '@/lib/imaging/drawing/pixels';
import {
  FULL_FRAME,
  mapQuad,
  quadArea,
  toFractions,
  toPixels,
  type Quad,
  type Size,
} from '@/lib/imaging/geometry';
import type { Pen } from '@/scripts/scenes/pen';
import type { Random } from '@/scripts/scenes/random';

/** Row-major 3×3 with no perspective. */
type Placement = number[];

export const place = (m: Placement, quad: Quad) =>
  mapQuad(quad, ({ x, y }) => ({ x: m[0] * x + m[1] * y + m[2], y: m[3] * x + m[4] * y + m[5] }));

/** Turns, stretches, enlarges and shifts a photo at random, by up to `daring` from 0 to 1, so that it still covers the frame. */
export function randomPlacement(random: Random, photo: Size, frame: Size, daring: number): Placement {
  const angle = random.between(-0.5, 0.5) * daring;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const spanX = frame.width * cos + frame.height * Math.abs(sin);
  const spanY = frame.height * cos + frame.width * Math.abs(sin);
  const zoom =
    Math.max(spanX / photo.width, spanY / photo.height) * (1 + random.between(0, 1) ** 2 * 1.5 * daring);
  const [zoomX, zoomY] = [zoom * random.between(1, 1.1), zoom * random.between(1, 1.1)];
  const left = spanX / 2 + random.between(0, zoomX * photo.width - spanX);
  const top = spanY / 2 + random.between(0, zoomY * photo.height - spanY);
  // prettier-ignore
  return [
    cos * zoomX, -sin * zoomY, frame.width / 2 - cos * left + sin * top,
    sin * zoomX, cos * zoomY, frame.height / 2 - sin * left - cos * top,
    0, 0, 1,
  ];
}

/** Tries placements, ever less daring, until the page stays nearly all in the frame. */
export function placementKeeping(random: Random, truth: Quad, photo: Size, frame: Size) {
  const shareInside = (quad: Quad) => polygonArea(clipTo(FULL_FRAME, quad)) / quadArea(quad);
  const least = shareInside(truth) - random.pick([0.002, 0.002, 0.04]);
  for (let daring = 1; ; daring *= 0.85) {
    const placement = randomPlacement(random, photo, frame, daring);
    const moved = toFractions(place(placement, toPixels(truth, photo)), frame);
    if (shareInside(moved) >= least || daring < 0.01) return { placement, truth: moved };
  }
}

function randomGrade(random: Random): number[] {
  const [contrast, saturation] = [random.between(0.6, 1.3), random.between(0.4, 1.4)];
  const haze = random.between(-0.05, Math.max(0, 1 - contrast) * 0.8);
  const order = random.chance(0.25)
    ? random.pick([
        [2, 1, 0],
        [1, 0, 2],
        [0, 2, 1],
      ])
    : [0, 1, 2];
  const rows = order.flatMap((kept) => {
    const gain = contrast * random.between(0.94, 1.06);
    return [
      ...[0, 1, 2].map((from) => gain * ((1 - saturation) / 3 + (from === kept ? saturation : 0))),
      0,
      haze,
    ];
  });
  return [...rows, 0, 0, 0, 1, 0];
}

/** Draws a photo through a matrix, dimmed and tinted at random. */
export function drawGraded(pen: Pen, random: Random, photo: SkImage, matrix: number[]): void {
  const { skia, canvas } = pen;
  const whole = skia.XYWHRect(0, 0, sizeOf(photo).width, sizeOf(photo).height);
  const filter = skia.ColorFilter.MakeMatrix(randomGrade(random));
  canvas.save();
  canvas.concat(matrix);
  pen.withPaint('black', (paint) => {
    paint.setColorFilter(filter);
    canvas.drawImageRectOptions(photo, whole, whole, 1, 0, paint);
  });
  canvas.restore();
  filter.dispose();
}
