import { join } from 'node:path';
import { parseArgs } from 'node:util';

import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { inDrawScope } from '@/lib/imaging/drawing/layer';
import { runCommand } from '@/scripts/support/command';
import { loadGraphics } from '@/scripts/support/nodeGraphics';
import { writeWeights } from '@/scripts/support/weights';

import { drawExamples } from './examples';
import { scorePhotos, scoreSheets } from './score';
import { FONT_PACKAGES } from './sheets/fontPackages';
import { loadTypefaces, type Typefaces } from './sheets/typefaces';
import { train } from './train';

const USAGE = 'Usage: upright fit|sheets [--fonts FOLDER], or upright photos PHOTO[@ROTATION]...';
const WEIGHTS = join(__dirname, '../../lib/imaging/upright/weights.json');
const FONTS = join(__dirname, '../../node_modules/.cache/fonts');
const SCRAPS = 4000;
const SEED = 1;

function fit(graphics: Graphics, typefaces: Typefaces) {
  const scraps = Array.from({ length: SCRAPS }, (_, seed) => drawExamples(graphics, typefaces, seed));
  return train(scraps.flat(), SEED);
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { fonts: { type: 'string' } },
    allowPositionals: true,
  });
  const [task, ...photos] = positionals;
  if (!(photos.length > 0 ? ['photos'] : ['fit', 'sheets']).includes(task)) throw new Error(USAGE);

  const graphics = await loadGraphics();
  const withFonts = <Result>(
    packages: string[],
    work: (graphics: Graphics, typefaces: Typefaces) => Result,
  ) =>
    inDrawScope(graphics, (scope) => work(graphics, loadTypefaces(scope, packages, values.fonts ?? FONTS)));
  if (task === 'fit') await writeWeights(WEIGHTS, withFonts(FONT_PACKAGES.fitting, fit));
  else if (task === 'sheets') withFonts(FONT_PACKAGES.scoring, scoreSheets);
  else await scorePhotos(graphics, photos);
});
