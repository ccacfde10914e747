import type { SkImage } from '@shopify/react-native-skia';

import {
  drawToImage,
  imageLayer,
  nearestLayer,
  shaderLayer,
  warpedLayer,
  type DrawScope,
} from '@/lib/imaging/drawing/layer';
import { readPixels, sizeOf, type Pixels } from '@/lib/imaging/drawing/pixels';
import { inWholePixels, type Point } from '@/lib/imaging/geometry';

/** In pixels of the page: about two letters, which evens them out. */
export const SLICE_THICKNESS = 8;
/** The level of no change. */
export const STEADY = 128;

// Only what is darker than the paper on both of its hands is ink, so the edge of a shadow is no line.
const INK_CHANGES = `
uniform shader slices;

half level(float2 at, float away) { return dot(slices.eval(at + float2(away, 0)).rgb, half3(1.0 / 3)); }

half4 main(float2 at) {
  half here = level(at, -1), next = level(at, 1);
  half before = max(max(here, level(at, -3)), max(level(at, -8), level(at, -28)));
  half after = max(max(next, level(at, 3)), max(level(at, 8), level(at, 28)));
  half paper = min(before, after);
  half change = (min(next, paper) - min(here, paper)) / (paper + 0.05);
  return half4(saturate(${STEADY / 255} + change), 0, 0, 1);
}`;

/** The mean of each two rows, and of each `columns` columns. */
function paired(scope: DrawScope, image: SkImage, columns = 1): SkImage {
  const size = inWholePixels({ width: image.width() / columns, height: image.height() / 2 });
  return drawToImage(scope, imageLayer(scope, image, size, 'bilinear'));
}

/** The mean of each two columns, as a row. */
function pairedAndTransposed(scope: DrawScope, image: SkImage): SkImage {
  const { width, height } = sizeOf(image);
  return drawToImage(
    scope,
    warpedLayer(scope, image, { width: height, height: width / 2 }, [0, 1, 0, 0.5, 0, 0, 0, 0, 1]),
  );
}

/**
 * The page cut into slices across the lines that run along `axis`, at scales that halve, for ever larger print.
 * A slice is a row of pixels, whose red says how the ink changes along it.
 */
export function readSlices(scope: DrawScope, page: SkImage, axis: keyof Point, scales: number): Pixels[] {
  const thin = axis === 'x' ? pairedAndTransposed(scope, page) : paired(scope, page);
  const pyramid = [paired(scope, paired(scope, thin))];
  while (pyramid.length < scales) pyramid.push(paired(scope, pyramid[pyramid.length - 1], 2));
  return pyramid
    .map((slices) => drawToImage(scope, shaderLayer(scope, INK_CHANGES, [nearestLayer(scope, slices)])))
    .map(readPixels);
}
