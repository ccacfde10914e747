import { REGION_CHANNELS } from './regions';

/** What is measured on the line itself. Steps are positive when the right-hand side is brighter. */
export const ON_LINE = {
  visible: 0,
  edge: 1,
  looseEdge: 2,
  strength: 3,
  ridge: 4,
  step: 5,
  stepSize: 6,
  tintStep: 7,
  farStep: 8,
  rim: 9,
  looseRim: 10,
};
/** What is measured in the band along each side of it. */
export const BAND = {
  luma: 0,
  blue: 1,
  red: 2,
  print: 3,
  chalk: 4,
  farPrint: 5,
  clutter: 6,
  drift: 7,
  writing: 8,
  farWriting: 9,
  unlikeAcross: 10,
  blur: 11,
};
export const BAND_CHANNELS = 12;
export const RIGHT_BAND = 11;
export const LEFT_BAND = RIGHT_BAND + BAND_CHANNELS;
export const ENCLOSED = LEFT_BAND + BAND_CHANNELS;
export const CHANNELS = ENCLOSED + REGION_CHANNELS;

/** Pixels between stations on a line. */
export const STRIDE = 4;
/** How far outside the frame a corner may lie, in pixels. */
export const OVERHANG = 30;

/** Running sums along a line, so that a side costs the same whatever its length. */
export interface Profile {
  /** Indexed by station boundary, then channel. */
  sums: Float32Array;
  /** The position along the line of the first boundary. */
  start: number;
  stations: number;
  /** How far the line lies off its chord at each boundary. */
  bows: Float32Array;
}

export function bowAt({ bows, start, stations }: Profile, along: number): number {
  const place = (along - start) / STRIDE;
  if (place <= 0 || place >= stations) return bows[place <= 0 ? 0 : stations];
  const whole = place | 0;
  return bows[whole] + (place - whole) * (bows[whole + 1] - bows[whole]);
}

/** One channel's running sum at a position given in stations, which may lie between or beyond them. */
export function sumUpTo({ sums, stations }: Profile, position: number, channel: number): number {
  if (position <= 0) return 0;
  if (position >= stations) return sums[stations * CHANNELS + channel];
  const whole = position | 0;
  const at = whole * CHANNELS + channel;
  return sums[at] + (position - whole) * (sums[at + CHANNELS] - sums[at]);
}
