import type { Random } from './random';

/** A colour of about this brightness, from 0 to 1, whose channels stray from grey by up to `tint`. */
export function tinted(random: Random, brightness: number, tint: number, opacity = 1): string {
  const channel = () => Math.round(255 * Math.min(1, Math.max(0, brightness + random.between(-tint, tint))));
  return `rgba(${channel()},${channel()},${channel()},${opacity.toFixed(2)})`;
}

export function anyColor(random: Random): string {
  return tinted(random, random.between(0.05, 0.85), random.pick([0.02, 0.05, 0.12, 0.3]));
}
