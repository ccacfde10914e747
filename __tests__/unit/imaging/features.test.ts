import { CHANNELS } from '@/lib/imaging/detect/candidates/profiles';
import { REGION_CHANNELS } from '@/lib/imaging/detect/candidates/regions';
import { QUAD_FEATURES, SHAPE_FEATURES, SIDE_FEATURES } from '@/lib/imaging/detect/score/features';
import { checkFeatures } from '@/lib/imaging/detect/score/fittedWeights';
import { contentDescriber } from '@/lib/imaging/detect/score/quadFeatures';
import { describeShape } from '@/lib/imaging/detect/score/shapeFeatures';
import { describeSide } from '@/lib/imaging/detect/score/sideFeatures';
import stored from '@/lib/imaging/detect/score/weights.json';

const { side, quad } = stored.features;

test.each([
  [{ side: [side[1], side[0], ...side.slice(2)] }, 'side feature 0 is onFrame, and was fitted as length'],
  [{ quad: quad.slice(0, -1) }, 'is allOutsideBands, and was fitted as nothing'],
  [{ quad: [...quad, 'extra'] }, 'is gone, and was fitted as extra'],
])('weights fitted to other features are refused (%#)', (changes, message) => {
  expect(() => checkFeatures({ ...stored, features: { side, quad, ...changes } })).toThrow(message);
});

test('weights of another width are refused', () => {
  expect(() => checkFeatures({ ...stored, side: stored.side.map((unit) => unit.slice(1)) })).toThrow(
    'another width',
  );
});

test('each describer writes exactly as many features as are named', () => {
  const written = [[], [], []];
  describeSide({ sums: new Float32Array(30 * CHANNELS), stations: 28 }, 8, 20, 1, false, written[0], 0);
  describeShape(new Float32Array(8), 0, { width: 9, height: 9 }, written[1], 0);
  const empty = new Float32Array(REGION_CHANNELS);
  contentDescriber(new Float32Array(SIDE_FEATURES), empty, empty)(new Int32Array(4), 0, written[2], 0);
  expect(written.map(({ length }) => length)).toEqual([
    SIDE_FEATURES,
    SHAPE_FEATURES,
    QUAD_FEATURES - SHAPE_FEATURES,
  ]);
});
