import { colorBetween, type Sample } from './sample';

/** Under a warm lamp, green lies about midway between red and blue. On yellow paper it is this much higher. */
const YELLOWER_THAN_A_LAMP = 0.18;

/** The colour of a legal pad or a sticky note in full light, or null. Any other tint could be the light's. */
export function yellowStock(ground: Sample): number[] | null {
  const [red, green, blue] = colorBetween(ground, 0.5, 0.9);
  const isYellow = green < 1.05 * red && green - (red + blue) / 2 > YELLOWER_THAN_A_LAMP * red;
  return isYellow ? [red, green, blue].map((level) => level / Math.max(red, green)) : null;
}
