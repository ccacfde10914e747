import type { SkImage } from '@shopify/react-native-skia';

import { gridOf, type Bend } from '@/lib/imaging/bend/bend';
import { pointAt } from '@/lib/imaging/bend/grid';
import { drawMesh, type Mesh } from '@/lib/imaging/drawing/mesh';
import {
  nearestLayer,
  warpedLayer,
  type DrawScope,
  type Layer,
  type Sampling,
} from '@/lib/imaging/drawing/layer';
import { sizeOf } from '@/lib/imaging/drawing/pixels';
import type { Crop } from '@/lib/imaging/edits';
import { toPixels, type Size } from '@/lib/imaging/geometry';

import { firstCorner, fromUnitSquare, photoToPage, project, trimsOf } from './perspective';

const AS_IT_IS = [1, 0, 0, 0, 1, 0, 0, 0, 1];

/** Where evenly spaced points of the flattened, rotated page are in the photo. */
export function meshOf(photo: Size, crop: Crop, bend: Bend, margin = 0): Mesh {
  const grid = gridOf(bend);
  const first = firstCorner(photo, crop);
  const [columns, rows] = first % 2 ? [grid.rows, grid.columns] : [grid.columns, grid.rows];
  const [top, right, bottom, left] = trimsOf(photo, crop, margin);
  const toPhoto = fromUnitSquare(toPixels(crop.corners, photo));
  const sources = Array.from({ length: columns * rows }, (_, node) => {
    const x = left + ((node % columns) / (columns - 1)) * (1 - left - right);
    const y = top + (Math.floor(node / columns) / (rows - 1)) * (1 - top - bottom);
    const turns = [x, 1 - y, 1 - x, y];
    return project(toPhoto, pointAt(grid, turns[first], turns[(first + 3) % 4]));
  });
  return { columns, rows, sources };
}

/**
 * The page at exactly `size`, resampled once from the photo. With a `margin`, that share of the page is added on
 * each side, and is transparent where the photo ends.
 */
export function warpedPage(
  scope: DrawScope,
  photo: SkImage,
  crop: Crop,
  size: Size,
  sampling: Sampling = 'bilinear',
  margin = 0,
): Layer {
  const through = (matrix: number[]) =>
    warpedLayer(scope, photo, size, matrix, sampling, margin ? 'Decal' : 'Clamp');
  return crop.bend
    ? nearestLayer(
        scope,
        drawMesh(scope, through(AS_IT_IS), meshOf(sizeOf(photo), crop, crop.bend, margin), size),
      )
    : through(photoToPage(sizeOf(photo), crop, size, margin));
}
