import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { format, resolveConfig } from 'prettier';
import { z } from 'zod';

import { detectPage } from '@/lib/imaging/detect/detector';
import { FEATURE_NAMES } from '@/lib/imaging/detect/score/features';
import type { Weights } from '@/lib/imaging/detect/score/scorer';
import { disposing } from '@/lib/imaging/drawing/disposal';
import { runCommand } from '@/scripts/support/command';
import { loadGraphics } from '@/scripts/support/nodeGraphics';

import { makeExample } from './examples';
import { openLabelled, readLabels, type Label } from './labels';
import { seeLabelled, seeMadeUp, type Seen } from './pictures';
import { train } from './train';
import { accuracyOf, dealFolds } from './validate';

const USAGE = 'Usage: fit LABELS.json [--validate group|source] [--cache FOLDER]';
const WEIGHTS = join(__dirname, '../../lib/imaging/detect/score/weights.json');
const MADE_UP_PICTURES = 5000;
const FOLDS = { group: 5, source: Infinity };
const SEED = 1;

async function writeWeights(weights: Weights): Promise<void> {
  const json = JSON.stringify({ features: FEATURE_NAMES, ...weights }, (_, value) =>
    typeof value === 'number' ? Number(value.toPrecision(4)) : value,
  );
  writeFileSync(WEIGHTS, await format(json, { ...(await resolveConfig(WEIGHTS)), parser: 'json' }));
}

runCommand(async () => {
  const options = { validate: { type: 'string' }, cache: { type: 'string' } } as const;
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  const { data: by, error } = z.enum(['group', 'source']).optional().safeParse(values.validate);
  if (error || positionals.length !== 1) throw new Error(USAGE);

  const labels = readLabels(positionals[0]);
  const graphics = await loadGraphics();
  const digest = ({ maps, truth, used }: Seen) => ({ example: makeExample(maps, truth), used });
  const pictures = [
    ...labels.map((label) => digest(seeLabelled(graphics, label, values.cache))),
    ...Array.from({ length: MADE_UP_PICTURES }, (_, index) =>
      digest(seeMadeUp(graphics, index, labels, values.cache)),
    ),
  ];
  function fitWithout(heldOut: Label[]): Weights {
    // A scene can span sources: the photos with no document share desks with the receipts.
    const groups = new Set(heldOut.map(({ group }) => group));
    const allowed = pictures.filter(({ used }) => !used.some(({ group }) => groups.has(group)));
    return train(
      allowed.map(({ example }) => example),
      SEED,
    );
  }
  if (!by) return writeWeights(fitWithout([]));

  const outcomes = dealFolds(labels, by, FOLDS[by]).flatMap((fold) => {
    const weights = fitWithout(fold);
    return fold.map((label) => ({
      truth: label.truth,
      found: disposing((disposeLater) =>
        detectPage(graphics, disposeLater(openLabelled(graphics, label)), weights),
      ),
    }));
  });
  for (const [name, share] of Object.entries(accuracyOf(outcomes)))
    console.log(`${name}: ${(100 * share).toFixed(1)}%`);
});
