import type { SkImage } from '@shopify/react-native-skia';

import { drawToImage, shaderLayer, warpedLayer, type DrawScope } from '@/lib/imaging/drawing/layer';
import { fromUnitSquare, invert, project } from '@/lib/imaging/flatten/perspective';
import { mapQuad, type Quad, type Size } from '@/lib/imaging/geometry';

import type { Plane } from './plane';

// The samples of a pixel are spread over its whole length, which evens out letters and the grain of a desk.
const SLICES = `
uniform shader photo;

half4 main(float2 at) {
  half4 sum = half4(0);
  for (float tap = 0.5; tap < 8; tap++) sum += photo.eval(at + float2(fract(tap * 0.375), tap / 8) - 0.5);
  return sum / 8;
}`;

/**
 * A part of the plane, cut into thick slices. Each is a row of the picture, which runs finely from the part's
 * first corner to its second. It is transparent where the photo ends.
 */
export function slicesOf(scope: DrawScope, photo: SkImage, plane: Plane, part: Quad, size: Size): SkImage {
  const toPart = invert(fromUnitSquare(mapQuad(part, (corner) => project(plane.toPhoto, corner))));
  const scales = [size.width, size.height, 1];
  const matrix = toPart.map((value, at) => value * scales[Math.floor(at / 3)]);
  return drawToImage(
    scope,
    shaderLayer(scope, SLICES, [warpedLayer(scope, photo, size, matrix, 'bilinear', 'Decal')]),
  );
}
