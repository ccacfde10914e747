import type { Pixels } from '@/lib/imaging/drawing/pixels';
import type { Size } from '@/lib/imaging/geometry';
import { LUMA } from '@/lib/imaging/luma';

import { IN_SHADOW, isAlike } from './desk';
import { seesOutside } from './maps';
import { colorAt } from './sample';

// In pixels of the overview, which are 0.3 mm on A4.
const DEEPEST = 22;
/** A sliver goes on for this far to both hands. A stroke that runs off the paper does not. */
const HALF_LENGTH = 4;
/** Where desk and paper mix, and how far beyond that a camera smears the desk's colour. */
const BLUR = 3;
const FRINGE = 8;
/** As shares of the white point: a pixel below the first is dark, and one with a channel below the second is tinted. */
const DARK = 0.9;
const TINTED = 0.97;
const SAME_PAPER = { shading: 1.12, tint: 0.02 };
/** A stripe along this share of a side is printed. */
const WHOLE_SIDE = 0.95;

const lumaAt = ({ rgba }: Pixels, pixel: number) =>
  LUMA[0] * rgba[4 * pixel] + LUMA[1] * rgba[4 * pixel + 1] + LUMA[2] * rgba[4 * pixel + 2];

/** One side of a map: its length, and its pixels by their places along it and in from it. */
function rimOf({ width, height }: Size, side: number) {
  const [first, onward, inward] = [
    [0, 1, width],
    [width - 1, width, -1],
    [width * (height - 1), 1, -width],
    [0, width, 1],
  ][side];
  return {
    length: side % 2 ? height : width,
    at: (along: number, depth: number) => first + along * onward + depth * inward,
  };
}

function nearby(values: number[], pick: (a: number, b: number) => number): number[] {
  return values.map((own, at) => {
    let picked = own;
    for (
      let other = Math.max(0, at - HALF_LENGTH);
      other <= at + HALF_LENGTH && other < values.length;
      other++
    )
      picked = pick(picked, values[other]);
    return picked;
  });
}

/** For each place along a side, how many pixels in from it are desk, or paper that the desk has tinted. */
function sliverDepths(page: Pixels, white: Pixels, outside: Pixels, side: number): number[] {
  const [fine, coarse, beyond] = [page, white, outside].map((map) => rimOf(map, side));
  const whiteAt = (along: number, depth: number) => coarse.at(along >> 1, depth >> 1);
  const isDark = (along: number, depth: number) =>
    lumaAt(page, fine.at(along, depth)) < DARK * lumaAt(white, whiteAt(along, depth));
  function isTinted(along: number, depth: number): boolean {
    const own = 4 * fine.at(along, depth);
    const point = 4 * whiteAt(along, depth);
    return (
      page.rgba[own] < TINTED * white.rgba[point] ||
      page.rgba[own + 1] < TINTED * white.rgba[point + 1] ||
      page.rgba[own + 2] < TINTED * white.rgba[point + 2]
    );
  }
  const seen = Array.from({ length: beyond.length }, (_, cell) => cell).filter((cell) =>
    seesOutside({ outside }, beyond.at(cell, 0)),
  );
  if (seen.length === 0) return [];
  const scale = fine.length / beyond.length;
  let next = 0;
  const desks = Array.from({ length: beyond.length }, (_, cell) => {
    if (seen[next] < cell && next < seen.length - 1) next++;
    const [desk, paper] = [beyond.at(seen[next], 0), fine.at(cell * scale, DEEPEST)];
    const color = colorAt(outside, desk);
    return isAlike(color, colorAt(page, paper), SAME_PAPER)
      ? null
      : { color, halfway: (lumaAt(outside, desk) + lumaAt(page, paper)) / 2 };
  });
  const deskAt = (along: number) => desks[Math.floor(along / scale)];

  const runs = Array.from({ length: fine.length }, (_, along) => {
    const desk = deskAt(along);
    if (!desk) return 0;
    let run = 0;
    while (run < DEEPEST && isDark(along, run)) run++;
    if (run <= BLUR) return run;
    for (let depth = 0; depth < run - 2 * BLUR + 1; depth++)
      if (lumaAt(page, fine.at(along, depth)) > desk.halfway) return 0;
    return run < DEEPEST && isAlike(colorAt(page, fine.at(along, 0)), desk.color, IN_SHADOW) ? run : 0;
  });
  if (runs.filter((run) => run > 2 * BLUR).length > WHOLE_SIDE * runs.length) return [];
  return nearby(nearby(runs, Math.min), Math.max).map((broad, along) => {
    const run = runs[along] <= broad + BLUR ? runs[along] : 0;
    if (!deskAt(along)) return 0;
    for (let depth = run; depth < run + FRINGE && !isDark(along, depth); depth++)
      if (!isTinted(along, depth) && !isTinted(along, depth + 1)) return depth + 2;
    return run;
  });
}

/** Makes the white map whiten what is left of the desk along the rim, where it is too thin for the cells to show. */
export function withoutSlivers(white: Pixels, overview: Pixels, outside: Pixels): Pixels {
  if (Math.min(overview.width, overview.height) <= DEEPEST + FRINGE) return white;
  const rgba = new Uint8Array(white.rgba);
  for (const side of [0, 1, 2, 3]) {
    const { at } = rimOf(white, side);
    const depths = sliverDepths(overview, white, outside, side);
    for (let along = 0; 2 * along < depths.length; along++) {
      const deepest = Math.min(depths[2 * along], depths[2 * along + 1]);
      for (let depth = 0; 2 * depth < deepest; depth++)
        rgba.fill(0, 4 * at(along, depth), 4 * at(along, depth) + 3);
    }
  }
  return { ...white, rgba };
}
