import { colorAt, type Sample } from './sample';

/** ISO/IEC 7810 ID-1, give or take what a crop and a guessed lens do to it. */
const CARD_ASPECT = 85.6 / 53.98;
const ASPECT_TOLERANCE = 0.07;
/** In cells: where a card's round corner has become a straight side. */
const PAST_THE_CORNER = 7;
/** In levels of any channel. */
const OTHER_SURFACE = 25;
const LEAST_DESIGN = 0.12;

function roundCornersOf(sample: Sample): number {
  const { width, height } = sample;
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
  return corners.filter(([corner, across, down]) =>
    [across, down, across + down].every((way) => differs(corner, corner + PAST_THE_CORNER * way)),
  ).length;
}

const hasCardShape = ({ width, height }: Sample) =>
  Math.abs(Math.max(width / height, height / width) / CARD_ASPECT - 1) <= ASPECT_TOLERANCE;

export const hasCardOutline = (sample: Sample) => hasCardShape(sample) && roundCornersOf(sample) >= 3;

/** A card's shape, with round corners, or lying on its long side with a coloured design over the share `design`. */
export const isCard = (sample: Sample, design: number) =>
  hasCardOutline(sample) || (hasCardShape(sample) && sample.width > sample.height && design > LEAST_DESIGN);
