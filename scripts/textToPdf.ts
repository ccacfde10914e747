import { readFile, stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { buildTextPdf } from '@/lib/pdf/text/textPdf';
import { contentOf } from '@/lib/text/content';
import { readImportedFile } from '@/lib/text/importFile';
import { refuseUnsupportedText } from '@/lib/text/importRules';
import { runCommand } from '@/scripts/support/command';
import { nodeFonts } from '@/scripts/support/nodeFonts';
import { writeOutput } from '@/scripts/support/output';

const loadGraphics = async () => (await import('@/scripts/support/nodeGraphics')).loadGraphics();

runCommand(async () => {
  const { values, positionals } = parseArgs({ options: { out: { type: 'string' } }, allowPositionals: true });
  if (positionals.length !== 1 || !values.out) throw new Error('Usage: text-to-pdf FILE --out FILE.pdf');
  const [path] = positionals;
  if (resolve(path) === resolve(values.out)) throw new Error(`--out would overwrite ${path}`);

  refuseUnsupportedText(basename(path), (await stat(path)).size);
  const file = readImportedFile(basename(path), await readFile(path));
  const options = { title: file.title, pageSize: 'A4', header: null } as const;
  const { pdf } = await buildTextPdf(loadGraphics, await contentOf(file, {}), options, nodeFonts, {});
  await writeOutput(values.out, pdf);
});
