import type { SkImage } from '@shopify/react-native-skia';

import { overlap } from '@/lib/imaging/detect/overlap';
import type { DrawScope } from '@/lib/imaging/drawing/layer';
import { readPixels, sizeOf } from '@/lib/imaging/drawing/pixels';
import { FilterMode, MipmapMode } from '@/lib/imaging/drawing/skiaEnums';
import { fromUnitSquare, photoToPage, trueAspect } from '@/lib/imaging/flatten/perspective';
import {
  FULL_FRAME,
  mapQuad,
  quadArea,
  scaleToEdge,
  shrinkToEdge,
  toPixels,
  type Quad,
  type Size,
} from '@/lib/imaging/geometry';
import { castShadow } from '@/scripts/scenes/light';
import { SHEET_MILLIMETRES, type Paper } from '@/scripts/scenes/paper';
import { createPen, type Pen } from '@/scripts/scenes/pen';
import type { Random } from '@/scripts/scenes/random';
import { randomPhotoSize, randomShadows } from '@/scripts/scenes/randomScene';
import type { SceneOptions } from '@/scripts/scenes/scene';

import type { Label, Truth } from '@/scripts/fit/labels';
import { drawGraded, placementKeeping, randomPlacement } from './reframe';

/** A picture to fit on. */
export interface Picture extends Truth {
  image: SkImage;
}

export interface Materials extends DrawScope {
  random: Random;
  longEdge: number;
  /** One of the labelled photos that pass the test. */
  borrow(test: (label: Label) => boolean): Picture;
}

/** Draws on and around a page, in millimetres from its top left. */
export type Overlay = (pen: Pen, random: Random, paper: Size) => void;

/** The photo as if taken again, from another place and in other light. */
export function reframed(
  { graphics, random, longEdge }: Materials,
  photo: Picture,
  overlay?: Overlay,
): Picture {
  const size = sizeOf(photo.image);
  const narrowed = {
    width: size.width * random.between(0.85, 1),
    height: size.height * random.between(0.85, 1),
  };
  const frame = shrinkToEdge(random.chance(0.5) ? narrowed : size, longEdge);
  const { placement, truth } = photo.truth
    ? placementKeeping(random, photo.truth, size, frame)
    : { placement: randomPlacement(random, size, frame, random.between(0, 1)), truth: null };
  const image = graphics.render(frame, (canvas) => {
    const pen = createPen(graphics.skia, canvas);
    drawGraded(pen, random, photo.image, placement);
    for (const shadow of randomShadows(random)) castShadow(pen, frame, shadow);
    if (!overlay || !truth) return;
    const { a4 } = SHEET_MILLIMETRES;
    canvas.concat(fromUnitSquare(toPixels(truth, frame)));
    canvas.scale(1 / a4.width, 1 / a4.height);
    overlay(pen, random, a4);
  });
  return { image, truth, isFlat: false };
}

function paperColorOf(page: SkImage): number[] {
  const { rgba } = readPixels(page);
  const places = Array.from({ length: 199 }, (_, at) => 4 * Math.floor((at * rgba.length) / 4 / 199));
  const bright = places.sort((a, b) => rgba[a + 1] - rgba[b + 1])[130];
  return [...rgba.subarray(bright, bright + 3)];
}

/** A real page, cut out of its photo and flattened. */
export function realPaper({ graphics, disposeLater, random, longEdge, borrow }: Materials): Paper {
  const isWhole = (quad: Quad) => quad.every(({ x, y }) => Math.min(x, y) >= 0 && Math.max(x, y) <= 1);
  const { image, truth } = borrow(
    (label) => label.isFlat || (label.kind !== 'board' && !!label.truth && isWhole(label.truth)),
  );
  const crop = { corners: truth ?? FULL_FRAME, rotation: 0, focalLength: null } as const;
  const size = { width: 250 * trueAspect(sizeOf(image), crop), height: 250 };
  const pixels = scaleToEdge(size, 0.8 * longEdge);
  const page = graphics.render(pixels, (canvas) => {
    // A little enlarged, to leave the old desk behind.
    canvas.translate(-0.02 * pixels.width, -0.02 * pixels.height);
    canvas.scale(1.04, 1.04);
    drawGraded(createPen(graphics.skia, canvas), random, image, photoToPage(sizeOf(image), crop, pixels));
  });
  const [from, to] = [pixels, size].map(({ width, height }) => graphics.skia.XYWHRect(0, 0, width, height));
  // The page was in shade once already, and its new scene has shadows of its own.
  const color = paperColorOf(disposeLater(page));
  const gain = Math.min(2, random.between(185, 245) / Math.max(...color));
  const matrix = [gain, 0, 0, 0, 0, 0, gain, 0, 0, 0, 0, 0, gain, 0, 0, 0, 0, 0, 1, 0];
  return {
    size,
    color: `rgba(${color.map((channel) => Math.round(gain * channel)).join()},1)`,
    decorate: (pen) =>
      pen.withPaint('black', (paint) => {
        paint.setColorFilter(disposeLater(graphics.skia.ColorFilter.MakeMatrix(matrix)));
        pen.canvas.drawImageRectOptions(page, from, to, FilterMode.Linear, MipmapMode.None, paint);
      }),
  };
}

export function realBackdrop({ random, borrow }: Materials, scene: SceneOptions): SceneOptions {
  const { image } = borrow(({ kind }) => kind === 'none');
  const backdrop = (pen: Pen) =>
    drawGraded(pen, random, image, randomPlacement(random, sizeOf(image), scene.size as Size, 1));
  return { ...scene, desk: { pattern: 'plain', color: 'black' }, backdrop, under: undefined };
}

/** As large a piece of a photo as can be found beside its page. */
export function bareDesk(materials: Materials): Picture {
  const { graphics, random, longEdge, borrow } = materials;
  const { image, truth } = borrow((label) => !!label.truth && quadArea(label.truth) < 0.4);
  const frame = randomPhotoSize(random, longEdge, random.chance(0.3));
  for (let share = 0.7; ; share *= 0.995) {
    const [width, height] = [share * random.between(0.5, 1), share * random.between(0.5, 1)];
    const [left, top] = [random.between(0, 1 - width), random.between(0, 1 - height)];
    const piece = mapQuad(FULL_FRAME, ({ x, y }) => ({ x: left + x * width, y: top + y * height }));
    if (truth && overlap(piece, truth) > 0) continue;
    const [across, down] = [frame.width / width, frame.height / height];
    const matrix = [
      across / image.width(),
      0,
      -left * across,
      0,
      down / image.height(),
      -top * down,
      0,
      0,
      1,
    ];
    const drawn = graphics.render(frame, (canvas) =>
      drawGraded(createPen(graphics.skia, canvas), random, image, matrix),
    );
    return { image: drawn, truth: null, isFlat: false };
  }
}
