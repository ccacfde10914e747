import { CHANNELS } from '@/lib/imaging/detect/candidates/profiles';
import { REGION_CHANNELS } from '@/lib/imaging/detect/candidates/regions';
import { readMaps } from '@/lib/imaging/detect/maps';
import { QUAD_FEATURES, SHAPE_FEATURES, SIDE_FEATURES } from '@/lib/imaging/detect/score/features';
import { checkFeatures } from '@/lib/imaging/detect/score/fittedWeights';
import { contentDescriber } from '@/lib/imaging/detect/score/quadFeatures';
import { describeShape } from '@/lib/imaging/detect/score/shapeFeatures';
import { describeSide } from '@/lib/imaging/detect/score/sideFeatures';
import stored from '@/lib/imaging/detect/score/weights.json';
import { readPixels } from '@/lib/imaging/drawing/pixels';
import { quickMaps } from '@/scripts/fit/pictures/quickMaps';
import { SAMPLE_PAGES } from '@/scripts/scenes/samplePages';
import { drawScene } from '@/scripts/scenes/scene';
import { loadGraphics } from '@/scripts/support/nodeGraphics';

const { side, quad } = stored.features;

test.each([
  [{ side: [side[1], side[0], ...side.slice(2)] }, 'side feature 0 is onFrame, and was fitted as length'],
  [{ quad: quad.slice(0, -1) }, 'is allOutsideBands, and was fitted as nothing'],
  [{ quad: [...quad, 'extra'] }, 'is gone, and was fitted as extra'],
])('weights fitted to other features are refused (%#)', (changes, message) => {
  expect(() => checkFeatures({ ...stored, features: { ...stored.features, ...changes } })).toThrow(message);
});

test('weights of another width are refused', () => {
  expect(() => checkFeatures({ ...stored, side: stored.side.map((unit) => unit.slice(1)) })).toThrow(
    'another width',
  );
});

test('each describer writes exactly as many features as are named', () => {
  const written = [[], [], []];
  const profile = { sums: new Float32Array(30 * CHANNELS), bows: new Float32Array(30), stations: 28 };
  describeSide(profile, 8, 20, 1, {}, written[0], 0);
  describeShape(new Float32Array(8), 0, { width: 9, height: 9 }, written[1], 0);
  const empty = new Float32Array(REGION_CHANNELS);
  contentDescriber(new Float32Array(SIDE_FEATURES), empty, empty, 1)(new Int32Array(4), 0, written[2], 0);
  expect(written.map(({ length }) => length)).toEqual([
    SIDE_FEATURES,
    SHAPE_FEATURES,
    QUAD_FEATURES - SHAPE_FEATURES,
  ]);
});

test('the maps that the fit works out are those that the shaders draw', async () => {
  const graphics = await loadGraphics();
  const { image } = drawScene(graphics, { ...SAMPLE_PAGES['page-1.jpg'], size: { width: 300, height: 400 } });
  const [drawn, workedOut] = [readMaps(graphics, image, 96), quickMaps(readPixels(image), 96)];
  image.dispose();
  for (const name of ['gradient', 'ink', 'color']) {
    // An edge's angle wraps round from 255 to 0.
    const unlike = drawn[name].filter((byte, at) => Math.abs(byte - workedOut[name][at]) % 255 > 1);
    expect(unlike.length / drawn[name].length).toBeLessThan(0.005);
  }
});
