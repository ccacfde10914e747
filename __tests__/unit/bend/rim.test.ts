import { area } from '@/__tests__/support/markedPage';
import { scanScene, shareOf, strokesIn, whiteShare } from '@/__tests__/support/scannedScenes';
import { lumaOf } from '@/lib/imaging/luma';
import { loadGraphics } from '@/scripts/support/nodeGraphics';

const WHITENING = ['auto', 'color', 'light'] as const;
const lines = Array(12).fill('Read the lease before signing it, and keep a copy.');

let graphics;
beforeAll(async () => {
  graphics = await loadGraphics();
});

const LEFT_OVER = {
  'the desk beside a bent side': [area(0, 110, 3, 80), { paper: { lines, curl: [0, 0, 0, -7] } }],
  'a sliver of a black desk': [
    area(0, 125, 0.8, 50),
    { paper: { lines, curl: [0, 0, 0, -2] }, desk: { pattern: 'plain', color: '#000000' } },
  ],
  'a fingertip': [
    area(0, 134, 8, 12),
    { paper: { lines }, over: (pen) => pen.box('#D9A585', -28, 130, 40, 20, 10) },
  ],
  'a dark fingertip across a corner': [
    area(200, 287, 10, 10),
    { paper: { lines }, over: (pen) => pen.box('#7C4F36', 194, 281, 20, 50, 10) },
  ],
};

test.each(Object.keys(LEFT_OVER))('%s becomes paper', (name) => {
  const [place, scene] = LEFT_OVER[name];
  const around = area(Math.max(0, place.x - 15), place.y - 15, 15, place.height + 15);
  const scans = scanScene(graphics, scene, ['original', ...WHITENING]);
  expect(whiteShare(scans.original(place))).toBe(0);
  for (const filter of WHITENING)
    for (const part of [place, around]) expect(whiteShare(scans[filter](part))).toBeGreaterThan(0.99);
});

test("a band that is printed to the edge stays, though it has the desk's colour", () => {
  const decorate = (pen) => pen.box('#6B4A30', 0, 272, 210, 25);
  const { auto } = scanScene(graphics, { paper: { lines, decorate } }, ['auto']);
  expect(shareOf(auto(area(0, 276, 210, 21)), (band) => lumaOf(band) < 110)).toBe(1);
});

test("writing that runs off the paper, or touches a sliver, stays, though it has the desk's colour", () => {
  const decorate = (pen) => {
    pen.text('#202020', 'Paid in full on 3 March', -1, 200, 6, 'bold');
    pen.text('#202020', 'Terms and conditions overleaf', 70, 294.5, 4);
  };
  const desk = { pattern: 'plain', color: '#202020' };
  const truth = scanScene(graphics, { paper: { lines, decorate }, noise: 0 }, ['original']).original;
  const scans = scanScene(graphics, { paper: { lines, decorate, curl: [0, 0, -2.5, 0] }, desk }, WHITENING);
  for (const scan of Object.values(scans)) {
    for (const place of [area(0, 193, 12, 9), area(68, 288, 64, 7)])
      expect(shareOf(strokesIn(place, scan, truth), (ink) => lumaOf(ink) < 130)).toBeGreaterThan(0.97);
  }
});
