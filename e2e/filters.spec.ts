import { AREAS, drawMarks } from '@/__tests__/support/markedPage';
import { colourAt, renderPage } from '@/__tests__/support/pdfReaders';
import { meanColour } from '@/__tests__/support/scannedScenes';
import { encodeJpeg } from '@/lib/imaging/drawing/jpeg';
import { drawScene } from '@/scripts/scenes/scene';
import { loadGraphics } from '@/scripts/support/nodeGraphics';

import { control, exportAs, importPages, sharedFile, tap, typedFile } from './support/steps';
import { expect, test } from './support/test';

test('with no touch, a photo under a lamp and a shadow has white paper, shaded rows and highlights', async ({
  page,
}) => {
  const { image } = drawScene(await loadGraphics(), {
    paper: { decorate: drawMarks },
    camera: { tilt: 12, spin: -4 },
    shadows: [{ depth: 0.5, softness: 0.2, direction: 30, offset: 0 }],
    lamp: '#F0D2A5',
    noise: 5,
  });
  await page.goto('/');
  await importPages(page, [typedFile('shadowed.jpg', encodeJpeg(image, 90))]);
  await tap(page, 'Save');
  await control(page, 'switch', 'Fill the page').click();
  await exportAs(page, 'Even');

  const sheet = renderPage(await sharedFile(page, 'Even'));
  const colourIn = ({ x, y, width, height }, across = 0.5, down = 0.5) =>
    colourAt(sheet, ((x + across * width) * sheet.width) / 210, ((y + down * height) * sheet.height) / 297);
  for (const across of [0.1, 0.5, 0.9]) {
    expect(Math.min(...AREAS.blank.flatMap((area) => colourIn(area, across)))).toBeGreaterThanOrEqual(245);
    const shading = AREAS.shadedRows.flatMap((row) => colourIn(row, across));
    expect(shading.filter((level) => level < 190 || level > 240)).toEqual([]);
  }
  // Over the whole stroke, since one row's mean depends on which letters it happens to hit.
  const stroke = Array.from({ length: 1000 }, (_, step) =>
    colourIn(AREAS.highlighters[0], step / 1000, (step % 10) / 9),
  );
  const [red, , blue] = meanColour(stroke);
  expect(red - blue).toBeGreaterThan(100);
});
