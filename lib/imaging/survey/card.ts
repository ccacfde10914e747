import type { Cells } from './maps';
import { colorAt } from './sample';

/** ISO/IEC 7810 ID-1, give or take what a crop and a guessed lens do to it. */
const CARD_ASPECT = 85.6 / 53.98;
const ASPECT_TOLERANCE = 0.07;
/** In cells: where a card's round corner has become a straight side. */
const PAST_THE_CORNER = 7;
/** In levels of any channel. */
const OTHER_SURFACE = 25;
const LEAST_DESIGN = 0.12;

function roundCornersOf({ width, height, sample }: Cells): number {
  const differs = (a: number, b: number) =>
    colorAt(sample, a).some(
      (level, channel) => Math.abs(level - sample.rgba[4 * b + channel]) > OTHER_SURFACE,
    );
  const corners = [
    [0, 1, width],
    [width - 1, -1, width],
    [width * (height - 1), 1, -width],
    [width * height - 1, -1, -width],
  ];
  return corners.filter(([corner, ...ways]) =>
    ways.every((way) => differs(corner, corner + PAST_THE_CORNER * way)),
  ).length;
}

/** A card's shape, with round corners, or lying on its long side with a coloured design over the share `design`. */
export function isCard(cells: Cells, design: number): boolean {
  const { width, height } = cells;
  if (Math.abs(Math.max(width / height, height / width) / CARD_ASPECT - 1) > ASPECT_TOLERANCE) return false;
  return roundCornersOf(cells) >= 3 || (width > height && design > LEAST_DESIGN);
}
