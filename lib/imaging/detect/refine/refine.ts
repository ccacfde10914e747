import {
  distance,
  intersect,
  isConvex,
  mapQuad,
  toFractions,
  toPixels,
  type Point,
  type Quad,
  type Size,
} from '@/lib/imaging/geometry';

import { fitSide, type SideFit } from './sideFit';
import type { ReadStrips, Stretch, Strip } from './strips';

// On the labelled photos, other values tried for these and the side fit moved the mean overlap by under 0.002.
/** As a fraction of the photo's long edge. */
const REACH = 0.05;
const DOUBT = 0.2;
const LEAST_SUPPORT = 0.08;

/** The stretch from one corner to the next. `reach` is a fraction of the photo's long edge. */
export function stretchOf(corners: Quad, side: number, photo: Size, reach: number): Stretch {
  const inPixels = toPixels(corners, photo);
  return {
    from: inPixels[side],
    to: inPixels[(side + 1) % 4],
    reach: reach * Math.max(photo.width, photo.height),
  };
}

function runsAlongFrame({ from, to, photo }: Strip): boolean {
  const offCentre = [(from.x + to.x) / photo.width - 1, (from.y + to.y) / photo.height - 1];
  return Math.max(...offCentre.map(Math.abs)) > 0.999;
}

/** Fits each side afresh at the photo's own detail, and takes the corners from where the sides meet. */
export function refineOutline(outline: Quad, photo: Size, read: ReadStrips): Quad {
  const strips = read(outline.map((_, side) => stretchOf(outline, side, photo, REACH)));
  const sides = strips.map((strip): Pick<SideFit, 'start' | 'end'> => {
    const fit = runsAlongFrame(strip) ? null : fitSide(strip, DOUBT);
    const guess: [Point, Point] = [strip.from, strip.to];
    return fit && fit.support > LEAST_SUPPORT ? fit : { start: guess, end: guess };
  });
  const refined = mapQuad(toPixels(outline, photo), (corner, index) => {
    const meeting = intersect(...sides[(index + 3) % 4].end, ...sides[index].start);
    return meeting && distance(meeting, corner) < 2 * strips[index].reach ? meeting : corner;
  });
  return isConvex(refined) ? toFractions(refined, photo) : outline;
}
