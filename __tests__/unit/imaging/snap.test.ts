import { snapSide } from '@/lib/imaging/detect/refine/snap';
import { mapQuad } from '@/lib/imaging/geometry';
import { drawScene } from '@/scripts/scenes/scene';
import { loadGraphics } from '@/scripts/support/nodeGraphics';

test('a side snaps to the edge of the paper, and not to lines of print', async () => {
  const graphics = await loadGraphics();
  const lines = Array(36).fill('The rent is paid in advance on the first working day of every month.');
  const size = { width: 900, height: 1200 };
  const { image, corners } = drawScene(graphics, { size, paper: { lines, textSize: 13 } });
  const snapTopFrom = (lower) => {
    const dropped = mapQuad(corners, ({ x, y }, index) => ({ x, y: index < 2 ? y + lower : y }));
    return snapSide(graphics, image, dropped, 0, 0.03);
  };
  expect(snapTopFrom(0.015)[0].y).toBeCloseTo(corners[0].y, 2);
  expect([0.2, 0.31, 0.42].map(snapTopFrom)).toEqual([null, null, null]);
});
