import { AREAS, drawMarks } from '@/__tests__/support/markedPage';
import {
  chromaOf,
  meanColour,
  scanScene,
  shareOf,
  strokesIn,
  whiteShare,
  type Scan,
} from '@/__tests__/support/scannedScenes';
import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { lumaOf } from '@/lib/imaging/luma';
import { addGlare, shadeFold } from '@/scripts/scenes/light';
import type { SceneOptions } from '@/scripts/scenes/scene';
import { loadGraphics } from '@/scripts/support/nodeGraphics';

const PAPER_FILTERS = ['auto', 'color', 'light'] as const;
const IN_COLOUR = ['auto', 'color'] as const;
/** The lightest that the heart of a stroke may come out. */
const [SOLID, FAINT] = [110, 170];
const paper = { decorate: drawMarks };
const LIGHTS: Record<string, SceneOptions> = {
  'a soft shadow': { shadows: [{ depth: 0.55, softness: 0.2, direction: 30, offset: 0 }] },
  'a hard shadow': { shadows: [{ depth: 0.55, softness: 0.002, direction: -70, offset: 0.2 }] },
  'the shading of folds': { over: (pen) => [50, 182].forEach((y) => shadeFold(pen, y, 70, 0.25)) },
  'a warm lamp': { lamp: '#EBC48C' },
  'blue shade': { lamp: '#91AAD7' },
  glare: { lamp: '#D0D0D0', over: (pen) => addGlare(pen, { x: 110, y: 35 }, 55, 0.7) },
};

let graphics: Graphics;
let truth: Scan;
beforeAll(async () => {
  graphics = await loadGraphics();
  truth = scanScene(graphics, { paper, noise: 0 }, ['original']).original;
});

const darkShare = (colours: number[][], level: number) =>
  shareOf(colours, (colour) => lumaOf(colour) < level);

describe.each(Object.keys(LIGHTS))('under %s', (light) => {
  let scans: Record<string, Scan>;
  beforeAll(() => {
    scans = scanScene(graphics, { paper, ...LIGHTS[light] }, PAPER_FILTERS);
  });

  describe.each(PAPER_FILTERS)('%s', (filter) => {
    test('whitens the paper', () => {
      expect(whiteShare(AREAS.blank.flatMap(scans[filter]))).toBeGreaterThan(0.998);
    });

    test.each([
      ['print', SOLID],
      ['highlighted', SOLID],
      ['table', SOLID],
      ['pencil', FAINT],
      ['stamp', FAINT],
    ])('keeps the strokes of the %s area', (mark, level) => {
      expect(darkShare(strokesIn(AREAS[mark], scans[filter], truth), level)).toBeGreaterThan(0.98);
    });

    test('keeps shaded rows', () => {
      for (const row of AREAS.shadedRows) {
        const isShaded = (colour: number[]) => lumaOf(colour) > 130 && lumaOf(colour) < 240;
        expect(shareOf(scans[filter](row), isShaded)).toBeGreaterThan(0.98);
      }
    });

    test("keeps a photograph's tones", () => {
      const [got, printed] = [scans[filter], truth].map((scan) => scan(AREAS.photograph).map(lumaOf));
      expect(
        got.filter((level, pixel) => Math.abs(level - printed[pixel]) < 40).length / got.length,
      ).toBeGreaterThan(0.97);
    });
  });

  describe.each(IN_COLOUR)('%s', (filter) => {
    test('leaves black ink black', () => {
      expect(chromaOf(meanColour(strokesIn(AREAS.print, scans[filter], truth)))).toBeLessThan(15);
    });

    test('keeps the colours of highlighters and of a stamp', () => {
      for (const stroke of AREAS.highlighters) {
        const [got, drawn] = [scans[filter], truth].map((scan) => meanColour(scan(stroke)));
        expect(chromaOf(got.map((level, channel) => level - drawn[channel]))).toBeLessThan(
          chromaOf(drawn) / 2,
        );
      }
      const [red, green, blue] = meanColour(strokesIn(AREAS.stamp, scans[filter], truth));
      expect(red - Math.max(green, blue)).toBeGreaterThan(70);
    });
  });
});

test.each([
  ['magenta', '#E696C8', '#5A1450'],
  ['blue', '#5AAAF0', '#0A3264'],
])('ink that shines under a %s lamp comes out black', (_, lamp, sheen) => {
  // Toner mirrors the lamp, and a camera's tone curve deepens the colour of what is dark.
  const decorate = (pen) => {
    for (let row = 0; row < 20; row++)
      pen.text(sheen, 'Rent is due monthly by bank transfer, with water and heating', 20, 24 + 7 * row, 5);
  };
  const scans = scanScene(graphics, { paper: { decorate }, lamp }, IN_COLOUR);
  for (const scan of Object.values(scans)) {
    const ink = scan(AREAS.print).filter((colour) => lumaOf(colour) < 140);
    expect(chromaOf(meanColour(ink))).toBeLessThan(15);
    expect(whiteShare(AREAS.blank.flatMap(scan))).toBeGreaterThan(0.998);
  }
});
