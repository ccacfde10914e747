import type { SkImage } from '@shopify/react-native-skia';

import { encodeJpeg } from '@/lib/imaging/drawing/jpeg';
import { drawToImage, imageLayer, type DrawScope } from '@/lib/imaging/drawing/layer';
import { imageFromPixels, readPixels, type Pixels } from '@/lib/imaging/drawing/pixels';
import { inWholePixels, scaled, type Size } from '@/lib/imaging/geometry';
import { decodeImage } from '@/lib/imaging/import/photo';
import { createPen } from '@/scripts/scenes/pen';
import type { Random } from '@/scripts/scenes/random';

import type { Typefaces } from './typefaces';
import type { Sheet } from './writing';

/** Mixes `share` of each neighbour into each value, `step` apart. A negative share sharpens. */
function soften(values: Float32Array, step: number, share: number): Float32Array {
  const soft = values.slice();
  for (let at = step; at < values.length - step; at++)
    soft[at] += share * (values[at - step] + values[at + step] - 2 * values[at]);
  return soft;
}

/** What a lens, a sensor and a phone's sharpening do to black print on white. */
function expose({ rgba, width, height }: Pixels, random: Random): Pixels {
  let greys: Float32Array = new Float32Array(width * height).map((_, at) => rgba[4 * at] / 255);
  const weight = 2 ** random.between(-1.2, 1.5);
  greys = greys.map((grey) => grey / (grey + weight * (1 - grey)));
  for (let pass = random.pick([0, 0, 1, 1, 2]); pass > 0; pass--)
    for (const step of [1, width]) greys = soften(greys, step, random.between(0, 0.3));
  const [paper, depth, shade, grain] = [
    random.between(100, 250),
    random.between(0.3, 0.95),
    random.between(0, 0.3),
    random.pick([1, 2, 4, 8]),
  ];
  const light = Array.from(
    { length: width + height },
    (_, at) => paper * (1 - shade * Math.sin(at / 70) ** 2),
  );
  greys = greys.map(
    (grey, at) =>
      light[(at % width) + Math.floor(at / width)] * (1 - depth * (1 - grey)) + random.between(-grain, grain),
  );
  const sharpening = random.pick([0, 0.15, 0.4]);
  for (const step of [1, width]) greys = soften(greys, step, -sharpening);
  const exposed = new Uint8ClampedArray(rgba.length).fill(255);
  greys.forEach((grey, at) => (exposed[4 * at] = exposed[4 * at + 1] = exposed[4 * at + 2] = grey));
  return { width, height, rgba: new Uint8Array(exposed.buffer) };
}

/** The pale streaks of a worn till printer. */
function wear({ pen, random, width, height }: Sheet): void {
  for (let x = 0; x < width; x += random.between(2, 14))
    pen.box(`rgba(255,255,255,${random.between(0.2, 0.9).toFixed(2)})`, x, 0, random.between(0.5, 3), height);
}

/** An upright sheet as it comes out of a photo: askew, small, soft and grainy. It lasts as long as the scope. */
export function photograph(
  scope: DrawScope,
  typefaces: Typefaces,
  random: Random,
  size: Size,
  fill: (sheet: Sheet) => void,
): SkImage {
  const { graphics, disposeLater } = scope;
  const drawn = graphics.render(size, (canvas) => {
    const sheet = { ...size, pen: createPen(graphics.skia, canvas), random, typefaces };
    const askew = random.pick([0.01, 0.04, 0.15]);
    canvas.drawColor(graphics.skia.Color('white'));
    canvas.translate(size.width / 2, size.height / 2);
    canvas.skew(random.between(-askew, askew), random.between(-askew, askew));
    canvas.translate(-size.width / 2, -size.height / 2);
    fill(sheet);
    if (random.chance(0.1)) wear(sheet);
  });
  const resized = (image: SkImage, to: Size) =>
    drawToImage(scope, imageLayer(scope, disposeLater(image), inWholePixels(to)));
  const seen = scaled(
    { ...size, width: size.width * random.between(0.75, 1.15) },
    0.25 * 4 ** random.between(0, 1),
  );
  const exposed = disposeLater(imageFromPixels(graphics, expose(readPixels(resized(drawn, seen)), random)));
  const photo = decodeImage(graphics, encodeJpeg(exposed, Math.round(random.between(55, 95))));
  return resized(photo, scaled(seen, random.between(0.9, 1.2)));
}
