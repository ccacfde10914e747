import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { inDrawScope, negativeOf } from '@/lib/imaging/drawing/layer';
import { readPixels, type Pixels } from '@/lib/imaging/drawing/pixels';
import type { Crop } from '@/lib/imaging/edits';

import { findBarePaper } from './barePaper';
import { blocksOf } from './hiddenPaper';
import { measureInk } from './ink';
import { measureLamp, type Lamp } from './lamp';
import { hasLightWriting } from './lightWriting';
import { mapPage, overviewOf, sampleOutside, samplePage, viewOf, type PageView } from './maps';
import { isPicture } from './picture';
import { rangeOf } from './range';
import { colorBetween, percentile } from './sample';
import { withoutSlivers } from './slivers';
import { yellowStock } from './stock';
import { whitePointsOf } from './whitePoints';

/** A light design on anything brighter than this is a cover, and not chalk. */
const BRIGHTEST_BOARD = 150;

/** All that the filters need to know about one crop of one photo, at whatever size they draw it. */
export interface Survey extends Lamp {
  /** The long edge of the page at full size. */
  fullEdge: number;
  isPicture: boolean;
  /** The two levels between which a picture is stretched. */
  range: number[];
  /** The colour of a board that is darker than its writing, or null. The levels below are then its negative's. */
  board: number[] | null;
  /** The paper's own colour, where no lamp could have given it, or null. */
  stock: number[] | null;
  /** The level of the ink as a share of the paper's. */
  black: number;
  maps: {
    /** The colour that turns white. */
    white: Pixels;
    /** The darkest stroke nearby in red, and the mean nearby in green, as shares of the paper. */
    ink: Pixels;
    /** Opaque where a picture or a block of colour hides the paper. */
    blocks: Pixels;
  };
}

export function surveyPage(graphics: Graphics, photo: SkImage, crop: Crop): Survey {
  return inDrawScope(graphics, (scope) => {
    const flat = viewOf(scope, photo, crop);
    const { size } = flat;
    const fullEdge = Math.max(size.width, size.height);
    const sample = samplePage(scope, flat);
    const isLightOnDark = hasLightWriting(sample);
    const isBoard = isLightOnDark && percentile(sample.luma, 0.5) < BRIGHTEST_BOARD;
    const page: PageView = isBoard ? { size, at: (each) => negativeOf(scope, flat.at(each)) } : flat;
    const overview = overviewOf(scope, page);
    const samples = {
      sample: isBoard ? samplePage(scope, page) : sample,
      outside: sampleOutside(scope, flat),
    };
    function read(strokes: 'sharp' | 'faint') {
      const { cells, ground } = mapPage(scope, overview, samples, strokes);
      const bare = findBarePaper(cells);
      return { cells, ground, bare, ink: measureInk(cells, bare, fullEdge) };
    }
    const sharp = read('sharp');
    const { cells, ground, bare, ink } = sharp.ink.isFaint ? read('faint') : sharp;
    return {
      ...measureLamp(cells, bare, ink.black),
      fullEdge,
      isPicture: (isLightOnDark && !isBoard) || isPicture(sharp.cells, sharp.bare),
      range: rangeOf(sample),
      board: isBoard ? colorBetween(sample, 0.25, 0.6) : null,
      stock: isBoard ? null : yellowStock(cells.ground),
      black: ink.black,
      maps: {
        white: withoutSlivers(
          whitePointsOf(scope, ground, cells, bare, ink),
          readPixels(overview),
          samples.outside,
        ),
        ink: ink.local,
        blocks: blocksOf(cells.ground, bare),
      },
    };
  });
}
