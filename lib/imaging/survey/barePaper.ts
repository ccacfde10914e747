import { lumaOf } from '@/lib/imaging/luma';

import { cellBeyond, depthOf, eachNeighbor, regionsOf } from './grid';
import type { Cells } from './maps';
import { findShadedRows } from './shadedRows';
import { grownToSteps, isDarker, smoothCells } from './steps';

/** A sunlit shadow leaves about a quarter of the paper's brightness. Anything darker is printed. */
const DEEPEST_SHADOW = 0.22;
/** In cells. A grainy desk falls into regions smaller than this. */
const SMALLEST_SHADOW = 20;
/** A sheet that fills this share of the picture can be the paper, though desk or a frame lies all round it. */
const SMALLEST_SHEET = 0.15;

/** The colours on the two hands of the steps that lead down into a region, and whether most of them do. */
function stepsAround(cells: Cells, smooth: Uint8Array, region: number[]) {
  const { rgba } = cells.ground;
  const below = [1, 1, 1];
  const above = [1, 1, 1];
  let balance = 0;
  const visit = (next: number, cell: number) => {
    if (smooth[next]) return;
    const far = cellBeyond(cells, cell, next, 3);
    if (!isDarker(cells, cell, far)) {
      if (isDarker(cells, far, cell)) balance--;
      return;
    }
    balance++;
    for (let channel = 0; channel < 3; channel++) {
      below[channel] += rgba[4 * cell + channel];
      above[channel] += rgba[4 * far + channel];
    }
  };
  for (let at = 0; at < region.length; at++) eachNeighbor(cells, region[at], visit);
  return { below, above, isSunken: balance > 0 };
}

/** Whether less light alone could turn one colour into the other. */
function isShadeOf(shade: number[], lit: number[]): boolean {
  const light = lumaOf(shade) / lumaOf(lit);
  const strongest = Math.max(...lit);
  const tint = Math.max(...shade.map((level, channel) => Math.abs(level / light - lit[channel]))) / strongest;
  // A deep shadow, or a coloured lamp's, shows the colour of whatever other light there is.
  const otherLight = Math.max(1 - light, 1 - Math.min(...lit) / strongest);
  return light > DEEPEST_SHADOW && tint < 0.04 + 0.4 * otherLight;
}

/**
 * The cells where the paper shows. Sharp steps divide the page into regions. The paper is the largest and
 * brightest, with every shadow that comes in over the border. A picture or a block of colour lies behind a step.
 */
export function findBarePaper(cells: Cells): Uint8Array {
  const { luma } = cells.ground;
  const smooth = smoothCells(cells);
  const shaded = findShadedRows(cells, smooth);
  for (const cell of shaded) smooth[cell] = 0;
  const canBePaper = (region: number[]) =>
    region.some((cell) => depthOf(cells, cell) === 0)
      ? region.length > SMALLEST_SHADOW
      : region.length > SMALLEST_SHEET * luma.length && !stepsAround(cells, smooth, region).isSunken;
  const [chief, ...others] = regionsOf(cells, smooth)
    .filter(canBePaper)
    .map((region) => ({ region, weight: region.reduce((sum, cell) => sum + luma[cell] ** 2, 0) }))
    .sort((a, b) => b.weight - a.weight)
    .map(({ region }) => region);
  const shadows = others.filter((region) => {
    const { below, above } = stepsAround(cells, smooth, region);
    return isShadeOf(below, above);
  });
  const bare = new Uint8Array(luma.length);
  for (const region of [chief ?? [], ...shadows]) region.forEach((cell) => (bare[cell] = 1));
  const grown = grownToSteps(cells, grownToSteps(cells, bare));
  for (const cell of shaded) grown[cell] = 0;
  return grown;
}
