import type { SkImage } from '@shopify/react-native-skia';

import type { DrawScope } from '@/lib/imaging/drawing/layer';
import { sizeOf } from '@/lib/imaging/drawing/pixels';
import type { Crop } from '@/lib/imaging/edits';
import type { Point } from '@/lib/imaging/geometry';
import { hasCardOutline } from '@/lib/imaging/survey/card';
import { hasLightWriting } from '@/lib/imaging/survey/lightWriting';
import { samplePage, viewOf } from '@/lib/imaging/survey/maps';

import { bendOf, type Bend } from './bend';
import { valueAt, valueBetween } from './curve';
import { tightestSqueeze } from './grid';
import { planeOf, seenFromSide, type Plane } from './plane';
import { ON_SIDE } from './sides/edgeMap';
import { sheetWithin, type Sheet } from './sides/sheet';
import { straightened, type Straightened } from './writing/straighten';

/** How far a side bows, in pages: on a flat sheet, on one that is clearly bent, and where no print confirms it. */
const FLAT_BOW = 0.006;
const CLEAR_BOW = 0.01;
const DEEP_BOW = 0.014;
const WELL_SEEN = 0.85;
/** Of 207 real documents, those of print scatter by 0.005 to 0.027, and most handwritten ones by 0.03 to 0.05. */
const PRINT = { amount: 30, scatter: 0.028 };
const CLOSE_PRINT = { amount: 150, scatter: 0.016 };
const PICTURE_SCATTER = 0.06;
const STRAIGHTER = 1.25;
const CLEAR_SLANT = 0.006;
/** A grid that squeezes any cell to less than this has followed something else than paper. */
const TIGHTEST_SQUEEZE = 0.15;

export interface TracedSide {
  /** In the plane's unit square. */
  points: Point[];
  seen: number;
}

/** How far inside the line between its ends a side lies, at even steps along it. */
function bowOf(plane: Plane, points: Point[], side: number): number[] {
  const seen = points.map((point) => seenFromSide(plane, side, point));
  const [places, values] = [seen.map(({ along }) => along), seen.map(({ inward }) => inward)];
  const bow = Array.from({ length: ON_SIDE + 1 }, (_, at) => valueBetween(places, values, at / ON_SIDE));
  return bow.map((inward, at) => inward - valueAt([bow[0], bow[ON_SIDE]], at / ON_SIDE));
}

const bowedBy = (depth: number, bows: number[][]) =>
  bows.filter((bow) => bow.some((inward) => Math.abs(inward) >= depth)).length;

/** Whether the writing is print that the grid makes straighter. Close print shows a bend that no side does. */
function printConfirms({ amount, slant, scatter }: Straightened, isBowed: boolean): boolean {
  const holds = (print: typeof PRINT) => amount > print.amount && scatter < print.scatter;
  if (holds(CLOSE_PRINT)) return isBowed ? scatter < STRAIGHTER * slant : slant > scatter + CLEAR_SLANT;
  return isBowed && holds(PRINT) && slant > STRAIGHTER * scatter;
}

/** These keep their shape, whatever their edges seem to do. */
function isCardOrChalkBoard(scope: DrawScope, photo: SkImage, plain: Crop): boolean {
  const sample = samplePage(scope, viewOf(scope, photo, plain));
  return hasCardOutline(sample) || hasLightWriting(sample);
}

function clearlyBentSheet(scope: DrawScope, photo: SkImage, plain: Crop, sides: TracedSide[]): Sheet | null {
  const plane = planeOf(sizeOf(photo), plain);
  const bows = sides.map(({ points }, side) => bowOf(plane, points, side));
  if (bowedBy(FLAT_BOW, bows) === 0 && sides.every(({ seen }) => seen > 0)) return null;
  if (isCardOrChalkBoard(scope, photo, plain)) return null;
  const sheet = sheetWithin(plane, bows);
  const writing = straightened(scope, photo, plane, sheet.grid);
  if (printConfirms(writing, bowedBy(CLEAR_BOW, bows) > 0)) return { ...sheet, grid: writing.grid };
  if (writing.amount > PRINT.amount && writing.scatter > PICTURE_SCATTER) return null;
  // With no print to go by, one bowed side alone is as likely to be something that lies across it.
  const sure = bows.map((bow, side) => (sides[side].seen > WELL_SEEN ? bow : bow.map(() => 0)));
  return bowedBy(DEEP_BOW, sure) > 0 && bowedBy(FLAT_BOW, sure) > 1 ? sheetWithin(plane, sure) : null;
}

/** The bend of the sheet that has these sides, unless they and its writing show no clear one. */
export function fitBend(
  scope: DrawScope,
  photo: SkImage,
  plain: Crop,
  sides: TracedSide[],
): Bend | undefined {
  const sheet = clearlyBentSheet(scope, photo, plain, sides);
  return sheet && tightestSqueeze(sheet.grid) > TIGHTEST_SQUEEZE
    ? bendOf(sheet.grid, sheet.widening)
    : undefined;
}
