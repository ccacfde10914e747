import type { SkImage } from '@shopify/react-native-skia';

import { scaled, shrinkToEdge } from '@/lib/imaging/geometry';

import { MAX_TEXTURE_EDGE } from './graphics';
import { drawToImage, halvedLayer, imageLayer, shaderLayer, type DrawScope, type Layer } from './layer';
import { sizeOf } from './pixels';

/** Mipmaps are plain means of four pixels. Beyond this, the bands that they make of a fine pattern show. */
const MOST_SHRINKING_BY_MIPMAPS = 3;

// Four bilinear samples weigh the rows and columns of the larger picture 1, 3, 3, 1.
const TENT = `
uniform shader picture;

half4 main(float2 at) {
  const float2 down = float2(0.375, 0.375);
  const float2 up = float2(0.375, -0.375);
  return (picture.eval(at - down) + picture.eval(at + down) + picture.eval(at - up) + picture.eval(at + up)) / 4;
}`;

export const smoothlyHalved = (scope: DrawScope, layer: Layer) =>
  shaderLayer(scope, TENT, [halvedLayer(scope, drawToImage(scope, layer))]);

/** The image, averaged down so that fine patterns leave no moiré. Never larger than it was. */
export function shrunkLayer(scope: DrawScope, image: SkImage, maxEdge: number): Layer {
  const size = shrinkToEdge(sizeOf(image), maxEdge);
  const needsTent = image.width() > MOST_SHRINKING_BY_MIPMAPS * size.width && 2 * maxEdge <= MAX_TEXTURE_EDGE;
  return needsTent
    ? smoothlyHalved(scope, imageLayer(scope, image, scaled(size, 2)))
    : imageLayer(scope, image, size);
}

export const shrunk = (scope: DrawScope, image: SkImage, maxEdge: number) =>
  drawToImage(scope, shrunkLayer(scope, image, maxEdge));
