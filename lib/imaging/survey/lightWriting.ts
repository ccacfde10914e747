import type { Sample } from './sample';

const TILE = 8;
/** In levels: less than this is grain. */
const LEAST_SKEW = 6;
/** Of 162 labelled documents, chalk boards scored 5 or more, and no page with dark writing above 1.8. */
const LIGHT_TO_DARK_TILES = 3;

/** Whether the writing is lighter than its ground. Writing is the minority in its tile, so it skews the tile its own way. */
export function hasLightWriting({ width, height, luma }: Sample): boolean {
  const tile = new Uint8Array(TILE * TILE);
  let [light, dark] = [2, 2];
  for (let top = 0; top + TILE <= height; top += TILE) {
    for (let left = 0; left + TILE <= width; left += TILE) {
      for (let row = 0; row < TILE; row++) {
        const start = (top + row) * width + left;
        tile.set(luma.subarray(start, start + TILE), row * TILE);
      }
      tile.sort();
      const skew = tile[tile.length - 2] + tile[1] - 2 * tile[tile.length / 2];
      if (skew > LEAST_SKEW) light++;
      else if (skew < -LEAST_SKEW) dark++;
    }
  }
  return light > LIGHT_TO_DARK_TILES * dark;
}
