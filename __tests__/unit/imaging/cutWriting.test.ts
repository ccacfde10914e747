import { cutsOffWriting } from '@/lib/imaging/detect/refine/cutWriting';
import { readStrips } from '@/lib/imaging/detect/refine/strips';
import { FULL_FRAME, mapQuad } from '@/lib/imaging/geometry';
import { SAMPLE_PAGES } from '@/scripts/scenes/samplePages';
import { drawScene } from '@/scripts/scenes/scene';
import { loadGraphics } from '@/scripts/support/nodeGraphics';

test('a side that runs through the starts of the lines cuts off writing, and one in the margin or on the desk does not', async () => {
  const graphics = await loadGraphics();
  const size = { width: 900, height: 1200 };
  const { image, locate } = drawScene(graphics, { ...SAMPLE_PAGES['page-1.jpg'], size });
  const cutsAt = (left) =>
    cutsOffWriting(
      mapQuad(FULL_FRAME, ({ x, y }) => locate({ x: x ? 210 : left, y: 297 * y })),
      size,
      (stretches, shader) => readStrips(graphics, image, stretches, shader),
    );
  expect([-10, 0, 12, 27, 32].map(cutsAt)).toEqual([false, false, false, true, true]);
});
