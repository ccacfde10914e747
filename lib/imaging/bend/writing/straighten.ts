import type { SkImage } from '@shopify/react-native-skia';

import { placeAt, resampled, type Grid } from '@/lib/imaging/bend/grid';
import type { Plane } from '@/lib/imaging/bend/plane';
import { drawToImage, halvedLayer, nearestLayer, type DrawScope } from '@/lib/imaging/drawing/layer';
import { drawMesh } from '@/lib/imaging/drawing/mesh';
import { project } from '@/lib/imaging/flatten/perspective';
import { inWholePixels, scaled } from '@/lib/imaging/geometry';

import { noSag, refitted, sagAt } from './sag';
import { SLICE_THICKNESS, readSlices } from './slices';
import { amountOf, findStrokes, meanSlope, type Stroke } from './strokes';

/** A slanted line is smeared in its slice, so a coarse reading comes first, and a fine one looks through its grid. */
const READINGS = [
  { pixelsToAPage: 260, worths: [1.5, 2.25], usualScatter: Infinity },
  { pixelsToAPage: 520, worths: [1, 1.5, 2.25], usualScatter: 0.025 },
];
type Reading = (typeof READINGS)[number];

/** The strokes that run along the page's rows, and those that run down its columns. */
type Strokes = Stroke[][];

export interface Straightened {
  grid: Grid;
  /** The weight of all strokes. A page of print has several hundred. */
  amount: number;
  /** Their mean slope under the plain perspective warp, and through the grid. */
  slant: number;
  scatter: number;
}

function readStrokes(
  scope: DrawScope,
  photo: SkImage,
  plane: Plane,
  grid: Grid,
  { pixelsToAPage, worths }: Reading,
): Strokes {
  const sources = Array.from(grid.x, (x, node) => project(plane.toPhoto, { x, y: grid.y[node] }));
  const slices = inWholePixels(scaled(plane, pixelsToAPage / SLICE_THICKNESS));
  const samples = drawMesh(
    scope,
    nearestLayer(scope, photo),
    { ...grid, sources },
    scaled(slices, 2 * SLICE_THICKNESS),
  );
  const page = drawToImage(scope, halvedLayer(scope, samples));
  return (['x', 'y'] as const).map((axis) =>
    readSlices(scope, page, axis, worths.length).flatMap((each, scale) => findStrokes(each, worths[scale])),
  );
}

function plainSlant({ width, height }: Plane, grid: Grid, [inRows, inColumns]: Strokes): number {
  const { columns, x, y } = grid;
  const ofRows = meanSlope(inRows, ({ along, across, slope }) => {
    const { node } = placeAt(grid, along, across);
    return slope + ((y[node + 1] - y[node]) * height) / ((x[node + 1] - x[node]) * width);
  });
  const ofColumns = meanSlope(inColumns, ({ along, across, slope }) => {
    const { node } = placeAt(grid, across, along);
    return slope + ((x[node + columns] - x[node]) * width) / ((y[node + columns] - y[node]) * height);
  });
  return amountOf(inRows) >= amountOf(inColumns) ? ofRows : ofColumns;
}

/** The grid with its inside moved so that the lines of the writing, and ruled lines, run along it. */
export function straightened(scope: DrawScope, photo: SkImage, plane: Plane, bySides: Grid): Straightened {
  const { width, height } = plane;
  let sags = [noSag(width, height), noSag(height, width)];
  let [grid, amount, slant, scatter] = [bySides, 0, 0, 0];
  for (const reading of READINGS) {
    const strokes = readStrokes(scope, photo, plane, grid, reading);
    const amounts = strokes.map(amountOf);
    amount = Math.max(...amounts);
    if (amount === 0) continue;
    const scatters = strokes.map((each) => meanSlope(each));
    scatter = scatters[amounts.indexOf(amount)];
    slant = plainSlant(plane, grid, strokes);
    // A few strokes across the writing are as likely to be creases as rules.
    const trustIn = (way: number) =>
      (amounts[way] / amount) ** 1.5 * Math.min(1, reading.usualScatter / scatters[way]) ** 2;
    sags = sags.map((sag, way) => refitted(sag, strokes[way], trustIn(way)));
    const [ofRows, ofColumns] = sags;
    grid = resampled(bySides, (x, y) => ({
      x: x + sagAt(ofColumns, y, x) / width,
      y: y + sagAt(ofRows, x, y) / height,
    }));
  }
  return { grid, amount, slant, scatter };
}
