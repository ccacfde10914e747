import { area, drawLandscape } from '@/__tests__/support/markedPage';
import {
  chromaOf,
  meanColour,
  scanScene,
  shareOf,
  strokesIn,
  whiteShare,
} from '@/__tests__/support/scannedScenes';
import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { lumaOf } from '@/lib/imaging/luma';
import { handwriting, prose } from '@/scripts/scenes/marks';
import { SHEET_MILLIMETRES, type Paper } from '@/scripts/scenes/paper';
import { seededRandom } from '@/scripts/scenes/random';
import { loadGraphics } from '@/scripts/support/nodeGraphics';

const POOR_LIGHT = { lamp: '#F0E0C8', shadows: [{ depth: 0.45, softness: 0.15, direction: 10, offset: 0 }] };
const LANDSCAPE = { width: 1600, height: 1200 };

let graphics: Graphics;
beforeAll(async () => {
  graphics = await loadGraphics();
});

function inPoorLight(paper: Paper) {
  const truth = scanScene(graphics, { paper, noise: 0 }, ['original']).original;
  return { truth, scans: scanScene(graphics, { paper, ...POOR_LIGHT }, ['auto', 'color', 'light']) };
}

describe('a board', () => {
  const [written, blank] = [area(20, 15, 260, 120), area(10, 150, 280, 40)];
  const board = (color: string, ink: string): Paper => ({
    size: { width: 300, height: 200 },
    color,
    decorate: (pen) => handwriting(pen, seededRandom(2), written, ink, 8),
  });

  test('that is white turns white, and keeps its marker', () => {
    const { truth, scans } = inPoorLight(board('#BFC3C4', '#2F6A4A'));
    for (const scan of Object.values(scans)) {
      expect(whiteShare(scan(blank))).toBeGreaterThan(0.998);
      expect(shareOf(strokesIn(written, scan, truth), (ink) => lumaOf(ink) < 130)).toBeGreaterThan(0.98);
    }
  });

  test('that is dark stays dark, with its chalk clear', () => {
    const { truth, scans } = inPoorLight(board('#2F4F43', '#B5C0B8'));
    for (const scan of [scans.auto, scans.color]) {
      expect(shareOf(scan(blank), (slate) => lumaOf(slate) < 70)).toBe(1);
      expect(shareOf(strokesIn(written, scan, truth), (chalk) => lumaOf(chalk) > 140)).toBeGreaterThan(0.98);
    }
  });
});

test('a faded till receipt comes out darker than it was, on white', () => {
  const printed = area(6, 10, 68, 160);
  const { truth, scans } = inPoorLight({
    size: SHEET_MILLIMETRES.receipt,
    color: '#EEEBE2',
    decorate: (pen) => prose(pen, seededRandom(4), printed, '#C4C0BE', 5.5),
  });
  for (const scan of Object.values(scans)) {
    expect(whiteShare(scan(area(4, 180, 72, 54)))).toBeGreaterThan(0.998);
    expect(shareOf(strokesIn(printed, scan, truth), (ink) => lumaOf(ink) < 190)).toBeGreaterThan(0.98);
  }
});

const PICTURES: Record<string, Paper> = {
  photograph: {
    size: { width: 150, height: 100 },
    color: 'white',
    decorate: (pen) => drawLandscape(pen, area(0, 0, 150, 100)),
  },
  card: {
    size: SHEET_MILLIMETRES.card,
    color: '#EBC8D2',
    radius: 3.2,
    decorate(pen) {
      pen.text('#203070', 'DRIVING LICENCE', 30, 9, 4.5, 'bold');
      drawLandscape(pen, area(5, 14, 21, 27));
      prose(pen, seededRandom(1), area(30, 13, 50, 34), '#202020', 4);
    },
  },
  banknote: {
    size: { width: 140, height: 72 },
    color: '#B9D2B0',
    decorate(pen) {
      pen.box('#D9B98A', 45, 0, 30, 72);
      for (let wave = 0; wave < 48; wave++) {
        const points = Array.from({ length: 141 }, (_, x) => ({
          x,
          y: 1.5 * wave + 2 * Math.sin(x / 4 + wave),
        }));
        pen.stroke('#6F9A78', 0.2, points);
      }
      drawLandscape(pen, area(80, 8, 52, 56));
      pen.text('#24502F', '20', 6, 30, 26, 'bold');
    },
  },
  certificate: {
    size: { width: 297, height: 210 },
    color: '#F0E2B9',
    decorate(pen) {
      pen.box('#9A2F35', 10, 10, 277, 190);
      pen.box('#F0E2B9', 14, 14, 269, 182);
      pen.text('#202020', 'Certificate of Merit', 70, 60, 17, 'bold');
      prose(pen, seededRandom(1), area(60, 80, 180, 60), '#202020', 9);
      pen.box('#C9A227', 220, 150, 32, 32, 16);
    },
  },
};

test.each(Object.keys(PICTURES))('Auto boost gives a %s the stretch alone', (name) => {
  const paper = PICTURES[name];
  const scans = scanScene(graphics, { paper, size: LANDSCAPE, lamp: '#D8D8D8' }, ['original', 'auto']);
  const [before, after] = [scans.original, scans.auto].map((scan) => scan({ x: 0, y: 0, ...paper.size }));
  const range = (colours: number[][]) => {
    const levels = Float32Array.from(colours, lumaOf).sort();
    return levels[Math.floor(0.99 * levels.length)] - levels[Math.floor(0.01 * levels.length)];
  };
  expect(range(after)).toBeGreaterThan(1.2 * range(before));
  expect(whiteShare(after)).toBeLessThan(0.02);
  expect(chromaOf(meanColour(after))).toBeGreaterThan(0.7 * chromaOf(meanColour(before)));
});
