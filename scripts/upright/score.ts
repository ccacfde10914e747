import { readFileSync } from 'node:fs';

import type { SkImage } from '@shopify/react-native-skia';

import { followPaper } from '@/lib/imaging/bend/followPaper';
import { detectPage } from '@/lib/imaging/detect/detector';
import { MAX_TEXTURE_EDGE, type Graphics } from '@/lib/imaging/drawing/graphics';
import { inDrawScope } from '@/lib/imaging/drawing/layer';
import { ROTATIONS, type Crop } from '@/lib/imaging/edits';
import { FULL_FRAME } from '@/lib/imaging/geometry';
import { openPhoto } from '@/lib/imaging/import/photo';
import { uprightRotation } from '@/lib/imaging/upright/upright';
import { seededRandom } from '@/scripts/scenes/random';

import { KINDS } from './sheets/kinds';
import { photograph } from './sheets/photograph';
import type { Typefaces } from './sheets/typefaces';
import { turned } from './turned';

const OUTCOMES = [
  'upright, kept',
  'upright, turned',
  'set upright',
  'left turned',
  'turned wrongly',
] as const;
type Outcome = (typeof OUTCOMES)[number];

const SHEET = { width: 900, height: 700 };
const SHEETS_A_KIND = 40;
const WHOLE: Crop = { corners: FULL_FRAME, rotation: 0, focalLength: null };

const counted = (outcomes: Outcome[]) =>
  Object.fromEntries(OUTCOMES.map((name) => [name, outcomes.filter((outcome) => outcome === name).length]));

/** What becomes of a picture in each of its four turns. As it is, it `needs` this rotation. */
function outcomesOf(
  graphics: Graphics,
  image: SkImage,
  needs: number,
  cropOf: (photo: SkImage) => Crop,
): Outcome[] {
  return ROTATIONS.map((turn) => {
    const rotation = inDrawScope(graphics, (scope) => {
      const photo = turned(scope, image, turn);
      return uprightRotation(graphics, photo, cropOf(photo));
    });
    if (turn === needs) return rotation === 0 ? 'upright, kept' : 'upright, turned';
    if (rotation === 0) return 'left turned';
    return (turn + rotation) % 360 === needs ? 'set upright' : 'turned wrongly';
  });
}

export function scoreSheets(graphics: Graphics, typefaces: Typefaces): void {
  const rows = Object.entries(KINDS).map(([name, { fill }], kind) => {
    // Seeds that neither the fit nor the choice of the vote's constants has seen.
    const random = seededRandom(-101 - kind);
    const outcomes = Array.from({ length: SHEETS_A_KIND }, () =>
      inDrawScope(graphics, (scope) =>
        outcomesOf(graphics, photograph(scope, typefaces, random, SHEET, fill), 0, () => WHOLE),
      ),
    );
    return [name, counted(outcomes.flat())];
  });
  console.table(Object.fromEntries(rows));
}

/** Each is a path, followed by `@90`, `@180` or `@270` if its page needs that rotation. */
export async function scorePhotos(graphics: Graphics, photos: string[]): Promise<void> {
  const all: Outcome[] = [];
  for (const photo of photos) {
    const [path, needs = 0] = photo.split(/@(?=(?:90|180|270)$)/);
    const { image, focalLength } = await openPhoto(graphics, readFileSync(path), path, MAX_TEXTURE_EDGE);
    const outcomes = outcomesOf(graphics, image, Number(needs), (seen) =>
      followPaper(graphics, seen, {
        corners: detectPage(graphics, seen)?.corners ?? FULL_FRAME,
        rotation: 0,
        focalLength,
      }),
    );
    image.dispose();
    if (outcomes.some((outcome) => outcome.includes('turned')))
      console.log(`${path}: ${outcomes.join('; ')}`);
    all.push(...outcomes);
  }
  console.table(counted(all));
}
