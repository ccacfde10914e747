import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { detectPage } from '@/lib/imaging/detect/detector';
import { unlessWhole } from '@/lib/imaging/detect/search';
import { disposing } from '@/lib/imaging/drawing/disposal';
import { MAX_TEXTURE_EDGE } from '@/lib/imaging/drawing/graphics';
import { openPhoto, refuseOversizedFile } from '@/lib/imaging/import/photo';
import { runCommand } from '@/scripts/support/command';
import { loadGraphics } from '@/scripts/support/nodeGraphics';

runCommand(async () => {
  const { positionals: files } = parseArgs({ allowPositionals: true });
  if (files.length === 0) throw new Error('Usage: detect PHOTO...');
  for (const file of files) refuseOversizedFile(file, (await stat(file)).size);
  const graphics = await loadGraphics();
  const lines: string[] = [];
  for (const file of files) {
    const { image } = await openPhoto(graphics, await readFile(file), file, MAX_TEXTURE_EDGE);
    const start = performance.now();
    const found = disposing((disposeLater) => unlessWhole(detectPage(graphics, disposeLater(image))));
    const ms = Number((performance.now() - start).toFixed(1));
    const corners = found?.corners.map(({ x, y }) => [x, y].map((value) => Number(value.toFixed(5)))) ?? null;
    lines.push(JSON.stringify({ file, corners, sure: found?.sure ?? false, ms }));
  }
  // Nothing is printed until every photo has been read, so that a failure leaves only its one line.
  console.log(lines.join('\n'));
});
