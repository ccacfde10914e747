import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { encodeJpeg } from '@/lib/imaging/drawing/jpeg';
import { mapQuad, type Quad } from '@/lib/imaging/geometry';
import { runCommand } from '@/scripts/support/command';
import { loadGraphics } from '@/scripts/support/nodeGraphics';

import { SAMPLE_PAGES } from './samplePages';
import { drawScene } from './scene';

const FOLDER = join(__dirname, '../../assets/samples');

runCommand(async () => {
  const graphics = await loadGraphics();
  const truth: Record<string, Quad> = {};
  for (const [name, options] of Object.entries(SAMPLE_PAGES)) {
    const { image, corners } = drawScene(graphics, options);
    writeFileSync(join(FOLDER, name), encodeJpeg(image, 72));
    truth[name] = mapQuad(corners, ({ x, y }) => ({ x: Number(x.toFixed(5)), y: Number(y.toFixed(5)) }));
    image.dispose();
  }
  writeFileSync(join(FOLDER, 'corners.json'), `${JSON.stringify(truth, null, 2)}\n`);
});
