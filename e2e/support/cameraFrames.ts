import { readFileSync } from 'node:fs';

import corners from '@/assets/samples/corners.json';

import { SAMPLES } from './test';

const FRAMES_A_SECOND = 30;
const PHOTO = { width: 600, height: 800 };

/**
 * A video frame of one sample photo, and where the page's corners truly are in it, as 0-1 fractions.
 * `matrix` is a canvas transform of the photo, drawn at 600×800. Without a `sample` the desk is bare.
 */
export async function frameOf(page, { sample, size = PHOTO, matrix = [1, 0, 0, 1, 0, 0] }) {
  const photo = sample && readFileSync(SAMPLES[sample - 1]).toString('base64');
  const url = await page.evaluate(
    async ({ photo, size, matrix, PHOTO }) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = canvas.getContext('2d');
      context.fillStyle = '#6b4f3a';
      context.fillRect(0, 0, size.width, size.height);
      if (photo) {
        const image = Object.assign(new Image(), { src: `data:image/jpeg;base64,${photo}` });
        await image.decode();
        // Stretched, so that the desk runs on past the photo's edges.
        context.drawImage(image, 0, 0, 40, 40, 0, 0, size.width, size.height);
        context.setTransform(...matrix);
        context.drawImage(image, 0, 0, PHOTO.width, PHOTO.height);
      }
      return canvas.toDataURL('image/jpeg', 0.9);
    },
    { photo, size, matrix, PHOTO },
  );
  const [a, b, c, d, e, f] = matrix;
  return {
    jpeg: Buffer.from(url.split(',')[1], 'base64'),
    corners: corners[`page-${sample}.jpg`]?.map(({ x, y }) => ({
      x: (a * x * PHOTO.width + c * y * PHOTO.height + e) / size.width,
      y: (b * x * PHOTO.width + d * y * PHOTO.height + f) / size.height,
    })),
  };
}

export const held = ({ jpeg }, seconds) => Array(seconds * FRAMES_A_SECOND).fill(jpeg);
