import {
  imageLayer,
  drawToImage,
  shaderLayer,
  warpedLayer,
  type Layer,
  type DrawScope,
} from '@/lib/imaging/drawing/layer';
import { imageFromPixels, readPixels } from '@/lib/imaging/drawing/pixels';
import { scaleToEdge } from '@/lib/imaging/geometry';
import { SKSL_LUMA } from '@/lib/imaging/luma';

import { hiddenPaper } from './hiddenPaper';
import { colorBetween, samplePage, withLuma } from './levels';
import { levelsMatrix } from './tone';
import { hasLightWriting, measureInk, type InkLevels } from './writing';

/** The maps have one size whatever the page's, so a thumbnail and a full page get the same light. */
const MAP_EDGE = 448;
const CELLS_EDGE = 112;
/** In map pixels: strokes up to 4 mm wide on A4 are ink. Anything wider is a block. */
const INK_REACH = 3;
/** Bare paper in the map of shares, which leaves room above it for grain. */
export const PAPER_SHARE = 0.8;

const extremeAlongLine = (pick: 'min' | 'max', reach: number) => `
uniform shader map;
uniform float2 direction;

half4 main(float2 at) {
  half4 extreme = map.eval(at - ${reach} * direction);
  for (int i = ${1 - reach}; i <= ${reach}; i++) extreme = ${pick}(extreme, map.eval(at + float(i) * direction));
  return extreme;
}`;

// A closing erases strokes and leaves a shadow's edge where it was. Shadows are then widened by two pixels:
// paper that is taken for too dark stays white, while the opposite error draws a grey line.
const CLOSING = [extremeAlongLine('max', INK_REACH), extremeAlongLine('min', INK_REACH + 2)];

const PATCHED = `
uniform shader map;
uniform shader hiddenPaper;

half4 main(float2 at) {
  half4 hidden = hiddenPaper.eval(at);
  return hidden + map.eval(at) * (1 - hidden.a);
}`;

const SHARES = `${SKSL_LUMA}
uniform shader page;
uniform shader paper;
uniform shader hidden;

half4 main(float2 at) {
  half share = mix(luma(page.eval(at)) / (luma(paper.eval(at)) + 0.002), 1, hidden.eval(at).a);
  return half4(half3(saturate(${PAPER_SHARE} * share)), 1);
}`;

/** Small maps of a page. Those of a dark board are negatives, so that chalk counts as ink. */
export interface Paper extends InkLevels {
  /** The colour of a board that is darker than its writing, or null for paper. */
  board: number[] | null;
  /** The colour that bare paper has at each place, shadows included. */
  color: Layer;
  /** The brightness of the writing as a share of the paper's. */
  shares: Layer;
  /** Opaque where a picture or a block of colour hides the paper. */
  hidden: Layer;
}

/** Sampled at twice the map's size, which evens out grain and the camera's halos but keeps strokes dark. */
function overviewOf(scope: DrawScope, page: Layer): Layer {
  const size = scaleToEdge(page.size, MAP_EDGE);
  const doubled = drawToImage(scope, page, { width: 2 * size.width, height: 2 * size.height });
  return warpedLayer(scope, doubled, size, [0.5, 0, 0, 0, 0.5, 0, 0, 0, 1], 1);
}

function withoutInk(scope: DrawScope, overview: Layer): Layer {
  const pass = (source: string, map: Layer, direction: number[]) =>
    imageLayer(scope, drawToImage(scope, shaderLayer(scope, source, [map], direction)));
  return CLOSING.reduce((map, source) => pass(source, pass(source, map, [1, 0]), [0, 1]), overview);
}

export function findPaper(scope: DrawScope, page: Layer): Paper {
  const sample = samplePage(scope, page);
  const board = hasLightWriting(sample) ? colorBetween(sample, 0.25, 0.6) : null;
  const overview = overviewOf(scope, board ? { ...page, colorMatrices: [levelsMatrix(-1, 1)] } : page);
  const bare = withoutInk(scope, overview);
  const cells = withLuma(readPixels(drawToImage(scope, bare, scaleToEdge(page.size, CELLS_EDGE))));
  const patch = scope.disposeLater(imageFromPixels(scope.graphics, hiddenPaper(cells)));
  const hidden = imageLayer(scope, patch, overview.size);
  const color = shaderLayer(scope, PATCHED, [bare, hidden]);
  const shares = shaderLayer(scope, SHARES, [overview, color, hidden]);
  const levels = measureInk(samplePage(scope, shares).luma, 255 * PAPER_SHARE, page.size);
  return { ...levels, board, color, shares, hidden };
}
