import { curledPhoto } from '@/__tests__/support/curledPage';
import { bendBetween } from '@/lib/imaging/bend/followPaper';
import { snapOnBentSheet } from '@/lib/imaging/editor/bentSnap';
import { distance, mapQuad } from '@/lib/imaging/geometry';
import { decodeImage } from '@/lib/imaging/import/decode';
import { loadGraphics } from '@/scripts/support/nodeGraphics';

const REACH = 0.033;
let truth, snap;

beforeAll(async () => {
  const graphics = await loadGraphics();
  const { jpeg, corners } = curledPhoto(graphics);
  const photo = decodeImage(graphics, jpeg);
  const bend = bendBetween(graphics, photo, { corners, rotation: 0, focalLength: null });
  truth = corners;
  snap = (handle, moved, by) => {
    const dropped = mapQuad(truth, ({ x, y }, index) =>
      moved.includes(index) ? { x: x + by.x, y: y + by.y } : { x, y },
    );
    return snapOnBentSheet(graphics, photo, dropped, bend, handle, REACH);
  };
});

const worstMiss = (corners) => Math.max(...corners.map((corner, index) => distance(corner, truth[index])));

test.each([0, 1, 2, 3])(
  'corner %d of a curled sheet snaps to the tip of the paper from any way',
  (corner) => {
    for (const x of [-0.015, 0.015]) {
      for (const y of [-0.012, 0.012])
        expect(worstMiss(snap(corner, [corner], { x, y }))).toBeLessThan(0.003);
    }
  },
);

test('a curved side snaps by its ends, and not to the crest of the curve', () => {
  for (const y of [-0.02, 0.02]) {
    expect(worstMiss(snap(4, [0, 1], { x: 0, y }))).toBeLessThan(0.003);
    expect(worstMiss(snap(6, [2, 3], { x: 0, y }))).toBeLessThan(0.003);
  }
});

test('nothing snaps among the print', () => {
  expect([snap(0, [0], { x: 0.15, y: 0.25 }), snap(4, [0, 1], { x: 0, y: 0.25 })]).toEqual([null, null]);
});
