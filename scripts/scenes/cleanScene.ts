import { distance, toPixels, type Quad } from '@/lib/imaging/geometry';

import type { Random } from './random';
import { SAMPLE_PAGES } from './samplePages';
import type { SceneOptions } from './scene';

const TWELVE_MEGAPIXELS = { width: 3024, height: 4032 };

/** A flat page, wholly in view on an uncluttered desk, at a random slant. */
export function cleanScene(random: Random): SceneOptions {
  const camera = {
    tilt: random.between(0, 30),
    pan: random.between(-12, 12),
    spin: random.between(-20, 20),
    fill: random.between(0.55, 0.75),
  };
  return { ...random.pick(Object.values(SAMPLE_PAGES)), size: TWELVE_MEGAPIXELS, camera };
}

/** How far the worst corner found in a clean scene is from the true one, in pixels. */
export function cornerError(truth: Quad, found: Quad | undefined): number {
  if (!found) return Infinity;
  const [expected, actual] = [truth, found].map((quad) => toPixels(quad, TWELVE_MEGAPIXELS));
  return Math.max(...expected.map((corner, index) => distance(corner, actual[index])));
}
