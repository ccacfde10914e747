// The sample lease, arched from side to side, with a red logo at its top left and a blue rule along its foot.
import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { encodeJpeg } from '@/lib/imaging/drawing/jpeg';
import type { Size } from '@/lib/imaging/geometry';
import { SAMPLE_PAGES } from '@/scripts/scenes/samplePages';
import { drawScene } from '@/scripts/scenes/scene';

/** `spin` is the page's clockwise turn on the desk, and `edge` the photo's longer one. */
export function curledPhoto(graphics: Graphics, { spin = 0, edge = 1600 } = {}) {
  const [width, height] = spin % 180 ? [edge, 0.75 * edge] : [0.75 * edge, edge];
  const { image, corners, locate } = drawScene(graphics, {
    size: { width, height },
    paper: { ...SAMPLE_PAGES['page-1.jpg'].paper, decorate: (pen) => pen.box('#1010E0', 15, 278, 180, 2) },
    bends: [{ shape: 'arch', slope: 30, direction: 0 }],
    camera: { tilt: 4, spin: spin + 2, fill: 0.76 },
    desk: { pattern: 'plain', color: '#4A3828' },
    noise: 3,
  });
  const jpeg = encodeJpeg(image, 90);
  image.dispose();
  return { jpeg, corners, locate };
}

/** What became of that page in a picture of it that has `channels` bytes to a pixel. */
export function inspectPage({ width, height }: Size, bytes: ArrayLike<number>, channels: number) {
  const [logo, ruleTops] = [[], new Map<number, number>()];
  for (let pixel = 0; pixel < width * height; pixel++) {
    const [x, y] = [(pixel % width) / width, Math.floor(pixel / width) / height];
    const redOverBlue = bytes[channels * pixel] - bytes[channels * pixel + 2];
    if (redOverBlue > 100) logo.push({ x, y });
    if (redOverBlue < -60 && !ruleTops.has(x)) ruleTops.set(x, y);
  }
  const middle = logo[logo.length >> 1];
  return {
    logoAt: middle && `${middle.y < 0.5 ? 'top' : 'bottom'} ${middle.x < 0.5 ? 'left' : 'right'}`,
    /** How far the rule is from level, in millimetres. */
    ruleBow:
      ruleTops.size > 0 ? 297 * (Math.max(...ruleTops.values()) - Math.min(...ruleTops.values())) : NaN,
  };
}
