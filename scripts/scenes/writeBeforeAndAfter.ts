import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { encodeJpeg } from '@/lib/imaging/drawing/jpeg';
import { decodeImage } from '@/lib/imaging/import/decode';
import { renderPage } from '@/lib/imaging/page';
import { PAGE_QUALITY } from '@/lib/pdf/options';
import { automaticCrop } from '@/scripts/support/automaticCrop';
import { runCommand } from '@/scripts/support/command';
import { loadGraphics } from '@/scripts/support/nodeGraphics';

import { SAMPLE_PAGES } from './samplePages';
import { drawScene } from './scene';

const FILE = join(__dirname, '../../docs/photo-and-page.jpg');
const HEIGHT = 900;
const GAP = 24;

runCommand(async () => {
  const graphics = await loadGraphics();
  const { image } = drawScene(graphics, {
    ...SAMPLE_PAGES['page-3.jpg'],
    size: { width: 3024, height: 4032 },
    bends: [{ shape: 'arch', slope: 28, direction: 15 }],
    camera: { tilt: 16, pan: -6, spin: 4, fill: 0.8 },
    shadows: [{ depth: 0.58, softness: 0.04, direction: 35, offset: 0.01 }],
    lamp: '#F0D2A5',
  });
  const look = { filter: 'auto', brightness: 0, contrast: 0 } as const;
  const { jpeg } = renderPage(graphics, image, automaticCrop(graphics, image), look, PAGE_QUALITY.high);
  const [photo, page] = [encodeJpeg(image, 95), jpeg].map((bytes) => decodeImage(graphics, bytes, HEIGHT));
  const size = { width: photo.width() + page.width() + 3 * GAP, height: HEIGHT + 2 * GAP };
  const pair = graphics.render(size, (canvas) => {
    canvas.clear(graphics.skia.Color('#D9DDE3'));
    canvas.drawImage(photo, GAP, GAP);
    canvas.drawImage(page, photo.width() + 2 * GAP, GAP);
  });
  writeFileSync(FILE, encodeJpeg(pair, 82));
});
