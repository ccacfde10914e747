import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { inDrawScope } from '@/lib/imaging/drawing/layer';
import { readPixels } from '@/lib/imaging/drawing/pixels';
import { findMarks } from '@/lib/imaging/upright/marks';
import { cutPatches } from '@/lib/imaging/upright/patches';
import { findSnippets } from '@/lib/imaging/upright/snippets';
import { seededRandom } from '@/scripts/scenes/random';

import { KINDS } from './sheets/kinds';
import { photograph } from './sheets/photograph';
import type { Typefaces } from './sheets/typefaces';

/** No example is upside down: the network reads each one both ways. */
export interface Example {
  patch: Uint8Array;
  /** The belief in "upright" that it should get. */
  belief: number;
}

const SCRAP = { width: 520, height: 340 };
/** Of the patches along the lines, about a third are poorly cut ones. */
const GOOD_PATCHES = 20;
const PATCHES_ALONG = 30;
const PATCHES_ACROSS = 4;
const DECK = Object.values(KINDS).flatMap((kind) => Array<typeof kind>(kind.share).fill(kind));

/** What the app's own search cuts from one drawn scrap of a page, its mistakes included. */
export function drawExamples(graphics: Graphics, typefaces: Typefaces, seed: number): Example[] {
  const { belief, runsDown = false, fill } = DECK[seed % DECK.length];
  return inDrawScope(graphics, (scope) => {
    const page = photograph(scope, typefaces, seededRandom(seed), SCRAP, fill);
    const pixels = readPixels(page);
    const marks = findMarks(pixels);
    const snippets = [false, true].flatMap((isSideways) =>
      findSnippets(pixels, marks, isSideways, GOOD_PATCHES).slice(
        0,
        isSideways === runsDown ? PATCHES_ALONG : PATCHES_ACROSS,
      ),
    );
    return cutPatches(scope, page, snippets).map((patch, at) => ({
      patch,
      belief: snippets[at].isSideways ? 0 : belief,
    }));
  });
}
