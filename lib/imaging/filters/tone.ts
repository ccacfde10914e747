/** Brightness at either end of its slider moves every level by this share of the range. */
const MOST_BRIGHTNESS = 0.4;
/** Contrast at either end of its slider multiplies or divides differences by this. */
const MOST_CONTRAST = 2.5;

/** The 4×5 colour matrix for `gain × channel + offset`, with levels from 0 to 1. */
function levelsMatrix(gain: number, offset: number): number[] {
  'worklet';
  return [gain, 0, 0, 0, offset, 0, gain, 0, 0, offset, 0, 0, gain, 0, offset, 0, 0, 0, 1, 0];
}

/** The 4×5 colour matrix of the two sliders, each from -100 to 100. It is applied after the filter. */
export function toneMatrix(brightness: number, contrast: number): number[] {
  'worklet';
  const gain = MOST_CONTRAST ** (contrast / 100);
  return levelsMatrix(gain, (1 - gain) / 2 + (MOST_BRIGHTNESS * brightness) / 100);
}

/** The 4×5 colour matrix that turns white into the colour `ground`, and black into the level `ink`. */
export function groundMatrix(ground: number[], ink: number): number[] {
  const [red, green, blue] = ground.map((level) => level - ink);
  return [red, 0, 0, 0, ink, 0, green, 0, 0, ink, 0, 0, blue, 0, ink, 0, 0, 0, 1, 0];
}
