import type { Random } from './random';

/** A colour of about this brightness, from 0 to 1, whose channels stray from grey by up to `tint`. */
export function tinted(random: Random, brightness: number, tint: number, opacity = 1): string {
  const channel = () => Math.round(255 * Math.min(1, Math.max(0, brightness + random.between(-tint, tint))));
  return `rgba(${channel()},${channel()},${channel()},${opacity.toFixed(2)})`;
}

export function anyColor(random: Random): string {
  return tinted(random, random.between(0.05, 0.85), random.pick([0.02, 0.05, 0.12, 0.3]));
}

/** A colour made by `tinted`, brighter by about `levels` of grey and a little off its tint. */
export function nearTo(random: Random, color: string, levels: number): string {
  const stray = random.pick([1, 3, 7]);
  const channels = (color.match(/\d+/g) ?? []).slice(0, 3).map((channel) => {
    const shifted = Number(channel) + levels + random.between(-stray, stray);
    return Math.round(Math.min(255, Math.max(0, shifted)));
  });
  return `rgba(${channels.join()},1)`;
}
