import { decodePixels } from '@/__tests__/support/pictures';
import { loadGraphics } from '@/scripts/support/nodeGraphics';

/** What the user sees of a page or a locator, a pixel to a point. */
export async function screenPixels(subject) {
  const pixels = decodePixels(await loadGraphics(), new Uint8Array(await subject.screenshot()));
  const colourAt = ({ x, y }) => {
    const start = 4 * (Math.floor(y) * pixels.width + Math.floor(x));
    return [...pixels.rgba.subarray(start, start + 3)];
  };
  return { ...pixels, colourAt };
}
