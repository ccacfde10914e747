import type { SkImage } from '@shopify/react-native-skia';

import {
  blendedLayer,
  drawToImage,
  halvedLayer,
  nearestLayer,
  shaderLayer,
  shiftedLayer,
  type DrawScope,
  type Layer,
} from '@/lib/imaging/drawing/layer';
import { readPixels, sizeOf, type Pixels } from '@/lib/imaging/drawing/pixels';
import type { Crop } from '@/lib/imaging/edits';
import { flattenedSize } from '@/lib/imaging/flatten/flatten';
import { warpedPage } from '@/lib/imaging/flatten/warp';
import { scaled, shrinkToEdge, type Size } from '@/lib/imaging/geometry';
import { SKSL_LUMA } from '@/lib/imaging/luma';

import { withLuma, type Sample } from './sample';

/** Cells of about 2 mm on A4: three to a shaded row, and few enough to loop over without a JIT. */
const CELLS_EDGE = 160;
const MAP_PIXELS_TO_A_CELL = 3;
/** How far outside the crop the desk is looked at, as a share of the page. */
const DESK_DISTANCE = 0.01;
/** Bare paper in a map of shares, which leaves room above it for grain. */
export const PAPER_LEVEL = 200;

/** Out of 255. The palest shading that a photo of a table shows is a step of about 12. */
export const LEAST_STEP = 9;

type Spread = [mode: 'Lighten' | 'Darken', offsets: number[]];

// A closing erases strokes and leaves a shadow's edge where it was. Shadows are then widened by two pixels:
// paper that is taken for too dark stays white, while the opposite error draws a grey line.
const OVER_INK: Spread[] = [
  ['Lighten', [-1, 0, 1]],
  ['Lighten', [-1, 1]],
];
const BACK: Spread[] = [
  ['Darken', [-3, 0, 3]],
  ['Darken', [-1, 0, 1]],
];

/** Sharp strokes up to 2.5 mm wide on A4 are ink. Faint or blurred ones run together, so there it is 9 mm. */
const CLOSINGS = {
  sharp: [...OVER_INK, ...BACK],
  faint: [...OVER_INK, ['Lighten', [-5, 0, 5]], ['Darken', [-5, 0, 5]], ...BACK],
} satisfies Record<string, Spread[]>;

// A step counts for what it rises beyond the slopes before and after it, so a shadow's soft edge counts for nothing.
const CELL_MEASURES = `${SKSL_LUMA}
uniform shader ground;
uniform shader page;

half stepUp(half3 behind, half3 here, half3 near, half3 far) {
  half3 rise = near - here - max(here - behind, 0) - max(far - near, 0);
  return max(rise.r, max(rise.g, rise.b)) / (max(near.r, max(near.g, near.b)) + 0.1);
}

half stepAlong(float2 at, float2 way, half3 here) {
  half3 before = ground.eval(at - way).rgb;
  half3 after = ground.eval(at + way).rgb;
  return max(
    stepUp(before, here, after, ground.eval(at + 2 * way).rgb),
    stepUp(after, here, before, ground.eval(at - 2 * way).rgb));
}

half4 main(float2 at) {
  half4 here = ground.eval(at);
  half darkest = 1;
  half sum = 0;
  for (int x = -1; x <= 1; x++) {
    for (int y = -1; y <= 1; y++) {
      half level = luma(page.eval(at + float2(x, y) + 0.25));
      darkest = min(darkest, level);
      sum += level;
    }
  }
  half rise = max(stepAlong(at, float2(4, 0), here.rgb), stepAlong(at, float2(0, 4), here.rgb));
  return saturate(half4(rise, half2(darkest, sum / 9) * ${PAPER_LEVEL / 255} / (luma(here) + 0.002), 1));
}`;

/** What a page shows in each of its cells. */
export interface Cells extends Size {
  /** One pixel of the page. */
  sample: Sample;
  /** The page without its ink. */
  ground: Sample;
  /** The height of a sharp step that the cell lies at the foot of, where 255 is from black to white. */
  step: Uint8Array;
  /** The darkest and the mean of the cell's pixels, where its ground is `PAPER_LEVEL`. */
  darkest: Uint8Array;
  mean: Uint8Array;
  /** In the cells of the border, what lies just outside the crop. Transparent where the photo ends. */
  outside: Pixels;
}

export const seesOutside = ({ outside }: Pick<Cells, 'outside'>, cell: number) =>
  outside.rgba[4 * cell + 3] === 255;

const gridOf = (page: Size) => shrinkToEdge(page, CELLS_EDGE);

/** The page's pixels picked at any size, with a margin if asked. Averaging would turn thin black strokes grey. */
export interface PageView {
  size: Size;
  at(size: Size, margin?: number): Layer;
}

export const viewOf = (scope: DrawScope, photo: SkImage, crop: Crop): PageView => ({
  size: flattenedSize(sizeOf(photo), crop),
  at: (size, margin) => warpedPage(scope, photo, crop, size, 'bilinear', margin),
});

export const samplePage = (scope: DrawScope, page: PageView) =>
  withLuma(readPixels(drawToImage(scope, page.at(gridOf(page.size)))));

export const sampleOutside = (scope: DrawScope, page: PageView) =>
  readPixels(drawToImage(scope, page.at(gridOf(page.size), DESK_DISTANCE)));

/** The page at twice the size of its maps, where strokes are still dark. */
export const overviewOf = (scope: DrawScope, page: PageView) =>
  drawToImage(scope, page.at(scaled(gridOf(page.size), 2 * MAP_PIXELS_TO_A_CELL)));

function spread(scope: DrawScope, map: SkImage, [mode, offsets]: Spread): SkImage {
  function along(image: SkImage, x: number, y: number): SkImage {
    const copies = offsets.map((offset) => shiftedLayer(scope, image, offset * x, offset * y));
    return drawToImage(
      scope,
      copies.reduce((all, copy) => blendedLayer(scope, all, mode, copy)),
    );
  }
  return along(along(map, 1, 0), 0, 1);
}

function channelOf({ rgba }: Pixels, channel: number): Uint8Array {
  const values = new Uint8Array(rgba.length / 4);
  for (let cell = 0; cell < values.length; cell++) values[cell] = rgba[4 * cell + channel];
  return values;
}

/** The page's cells, and the finer map of its ground. */
export function mapPage(
  scope: DrawScope,
  overview: SkImage,
  samples: Pick<Cells, 'sample' | 'outside'>,
  strokes: keyof typeof CLOSINGS,
): { cells: Cells; ground: Layer } {
  const grid = { width: samples.sample.width, height: samples.sample.height };
  const read = (layer: Layer) => readPixels(drawToImage(scope, layer, grid));
  // Four samples to a pixel even out grain and the camera's halos.
  const page = halvedLayer(scope, overview);
  const ground = nearestLayer(
    scope,
    CLOSINGS[strokes].reduce((map, each) => spread(scope, map, each), drawToImage(scope, page)),
  );
  const measures = read(
    shaderLayer(scope, CELL_MEASURES, [ground, nearestLayer(scope, overview, page.size)]),
  );
  const [step, darkest, mean] = [0, 1, 2].map((channel) => channelOf(measures, channel));
  return { ground, cells: { ...grid, ...samples, ground: withLuma(read(ground)), step, darkest, mean } };
}
