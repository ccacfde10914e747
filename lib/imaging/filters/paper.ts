import {
  imageLayer,
  scaleToEdge,
  settle,
  shaderLayer,
  shrunk,
  type Layer,
  type Studio,
} from '@/lib/imaging/layer';
import { imageFromPixels, readPixels } from '@/lib/imaging/pixels';

import { colorBetween, percentile, samplePage, withLuma, type Sample } from './levels';
import { hiddenPaper } from './paperCells';
import { levelsMatrix } from './tone';

/** The maps have one size whatever the page's, so a thumbnail and a full page get the same light. */
const MAP_EDGE = 448;
const CELLS_EDGE = 112;
/** How much a mark must stand out from both its neighbours, in levels, to count as writing. */
const MARK_CONTRAST = 10;
const BRIGHTEST_BOARD = 170;

// The brightest (sign 1) or darkest (sign -1) pixel along a short line.
const extremeWithin = (reach: number, pick: 'min' | 'max') => `
uniform shader map;
uniform float2 direction;

half4 main(float2 at) {
  half4 extreme = map.eval(at - ${reach}.0 * direction);
  for (int i = ${1 - reach}; i <= ${reach}; i++) extreme = ${pick}(extreme, map.eval(at + float(i) * direction));
  return extreme;
}`;

const PATCHED = `
uniform shader map;
uniform shader patch;

half4 main(float2 at) {
  half4 hidden = patch.eval(at);
  return hidden + map.eval(at) * (1 - hidden.a);
}`;

/** Small maps of a page. Those of a dark board are negatives, so that chalk counts as ink. */
export interface Paper {
  /** The colour of a board that is darker than its writing, or null for paper. */
  board: number[] | null;
  /** The page itself. */
  overview: Layer;
  /** The colour that bare paper has at each place, shadows included. */
  color: Layer;
  /** Opaque where a picture or a block of colour hides the paper. */
  hidden: Layer;
}

function hasLightWriting({ luma }: Sample): boolean {
  let [peaks, pits] = [0, 0];
  for (let i = 2; i < luma.length - 2; i++) {
    const fromLeft = luma[i] - luma[i - 2];
    const fromRight = luma[i] - luma[i + 2];
    if (fromLeft > MARK_CONTRAST && fromRight > MARK_CONTRAST) peaks++;
    else if (fromLeft < -MARK_CONTRAST && fromRight < -MARK_CONTRAST) pits++;
  }
  return peaks > 1.5 * pits && percentile(luma, 0.5) < BRIGHTEST_BOARD;
}

/**
 * A closing, which erases strokes and leaves the edge of a shadow where it was. Shadows are then widened by a
 * pixel: paper that is taken for too dark stays white, while the other error draws a grey line.
 */
function withoutInk(studio: Studio, overview: Layer): Layer {
  let map = overview;
  for (const source of [extremeWithin(3, 'max'), extremeWithin(4, 'min')]) {
    for (const direction of [
      [1, 0],
      [0, 1],
    ]) {
      map = imageLayer(studio, settle(studio, shaderLayer(studio, source, [map], direction)));
    }
  }
  return map;
}

export function findPaper(studio: Studio, page: Layer): Paper {
  const sample = samplePage(studio, page);
  const board = hasLightWriting(sample) ? colorBetween(sample, 0.25, 0.6) : null;
  const positive = { ...page, colorMatrices: board ? [levelsMatrix(-1, 1)] : [] };
  const size = scaleToEdge(page.size, MAP_EDGE);
  const doubled = settle(studio, positive, { width: 2 * size.width, height: 2 * size.height });
  const overview = imageLayer(studio, settle(studio, imageLayer(studio, doubled), size));
  const bare = withoutInk(studio, overview);
  const cells = withLuma(readPixels(shrunk(studio, settle(studio, bare), CELLS_EDGE)));
  const hidden = imageLayer(studio, studio.keep(imageFromPixels(studio.graphics, hiddenPaper(cells))), size);
  return { board, overview, hidden, color: shaderLayer(studio, PATCHED, [bare, hidden]) };
}
