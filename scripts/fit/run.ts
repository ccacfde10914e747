import { basename, join } from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { detectOutline, detectPage } from '@/lib/imaging/detect/detector';
import { FEATURE_NAMES } from '@/lib/imaging/detect/score/features';
import { disposing } from '@/lib/imaging/drawing/disposal';
import { runCommand } from '@/scripts/support/command';
import { loadGraphics } from '@/scripts/support/nodeGraphics';
import { writeWeights } from '@/scripts/support/weights';

import { openLabelled, readLabels } from './labels';
import { gatherViews } from './pictures/pictures';
import { fitterOn } from './training/fitter';
import { accuracyOf, dealFolds, isUsable } from './validate';

const USAGE = 'Usage: fit LABELS.json [--validate group|source] [--cache FOLDER]';
const WEIGHTS = join(__dirname, '../../lib/imaging/detect/score/weights.json');
const FOLDS = { group: 5, source: Infinity };

const inPercent = (shares: Record<string, number>) =>
  Object.fromEntries(Object.entries(shares).map(([name, share]) => [name, Number((100 * share).toFixed(1))]));

runCommand(async () => {
  const options = { validate: { type: 'string' }, cache: { type: 'string' } } as const;
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  const { data: by, error } = z.enum(['group', 'source']).optional().safeParse(values.validate);
  if (error || positionals.length !== 1) throw new Error(USAGE);

  const labels = readLabels(positionals[0]);
  const graphics = await loadGraphics();
  const fitWithout = fitterOn(gatherViews(graphics, labels, values.cache));
  if (!by) return writeWeights(WEIGHTS, { features: FEATURE_NAMES, ...fitWithout(new Set()) });

  const results = dealFolds(labels, by, FOLDS[by]).flatMap((fold) => {
    // A scene can span sources: the photos with no document share desks with the receipts.
    const weights = fitWithout(new Set(fold.map(({ group }) => group)));
    return fold.map((label) =>
      disposing((disposeLater) => {
        const photo = disposeLater(openLabelled(graphics, label));
        return {
          full: { ...label, found: detectPage(graphics, photo, weights) },
          live: { ...label, found: detectOutline(graphics, photo, weights) },
        };
      }),
    );
  });
  const [full, live] = [results.map((result) => result.full), results.map((result) => result.live)];
  console.table({ full: inPercent(accuracyOf(full)), live: inPercent(accuracyOf(live)) });
  const missed = full.filter((outcome) => !isUsable(outcome));
  console.log(
    `Missed: ${missed.map(({ path, found }) => basename(path) + (found?.sure ? ' (sure)' : '')).join(', ')}`,
  );
});
