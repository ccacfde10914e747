import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { inDrawScope } from '@/lib/imaging/drawing/layer';
import { imageFromPixels, readPixels } from '@/lib/imaging/drawing/pixels';

import { isCoveredNear } from './cover';
import { VIEW_EDGE } from './pageView';
import type { Print } from './print';
import { matchTiles, TILED_EDGE, type Search, type Turn } from './tileMatch';

/** Lines the words up within 6 px, since two outlines of one page can differ by 2% of it. */
const WORDS: Search = {
  tiles: 5,
  samples: 12,
  shifts: 7,
  spacing: 2,
  sampling: 'nearest',
  ofBlanks: 0,
  score: '(each.b + min(each.r, each.g)) / 2',
};
/** Both directions must agree: two pages of one book have their lines in the same places, but not their letters. */
const LETTERS: Search = {
  tiles: 15,
  samples: 8,
  shifts: 5,
  spacing: 0.75,
  sampling: 'bilinear',
  ofBlanks: 1,
  score: 'min(each.r, each.g)',
};

/** A phone's stills turn with the phone, and a page that was only turned round is no new page. */
const TURNS: Turn[] = [
  [1, 0],
  [0, 1],
  [0, -1],
  [-1, 0],
];

/** Different words in the same place score about 0.4 by chance. */
const CHANGED = 0.5;
/** Drift and hard shadows seldom change more tiles than this. Eight fields of a form change 9, and an invoice 35 or more. */
const STRAY_TILES = 4;
/** In pixels. Fingertips are too thin to fill a cell of the cover. */
const COVER_FRINGE = 8;

/** How alike each tile is, from 0 to 1. */
function readScores(matches: SkImage): number[] {
  const { rgba } = readPixels(matches);
  return Array.from({ length: rgba.length / 4 }, (_, tile) => rgba[4 * tile + 2] / 255);
}

function isHidden(tile: number, { cover }: Print, [cos, sin]: Turn): boolean {
  const { tiles } = LETTERS;
  const edge = TILED_EDGE / tiles;
  const [x, y] = [tile % tiles, Math.floor(tile / tiles)].map((place) => (place + 0.5 - tiles / 2) * edge);
  const centre = { x: VIEW_EDGE / 2 + cos * x - sin * y, y: VIEW_EDGE / 2 + sin * x + cos * y };
  return isCoveredNear(cover, centre, edge / 2 + COVER_FRINGE);
}

/** Whether two views show the same page, however it is lit, placed or turned. */
export function isSamePrint(graphics: Graphics, before: Print, after: Print): boolean {
  return inDrawScope(graphics, (scope) => {
    const marks = [before, after].map((print) => scope.disposeLater(imageFromPixels(graphics, print.marks)));
    let bestFit = -1;
    return TURNS.some((turn) => {
      const words = matchTiles(scope, marks, turn, WORDS);
      const fit = readScores(words).reduce((sum, score) => sum + score);
      if (fit <= bestFit) return false;
      bestFit = fit;
      const changed = readScores(matchTiles(scope, marks, turn, LETTERS, words)).filter(
        (score, tile) => score < CHANGED && !isHidden(tile, before, TURNS[0]) && !isHidden(tile, after, turn),
      );
      return changed.length <= STRAY_TILES;
    });
  });
}
