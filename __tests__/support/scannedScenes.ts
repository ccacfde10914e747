import type { Graphics } from '@/lib/imaging/drawing/graphics';
import type { Filter } from '@/lib/imaging/edits';
import { lumaOf } from '@/lib/imaging/luma';
import { renderPage } from '@/lib/imaging/page';
import { surveyPage } from '@/lib/imaging/survey/survey';
import { PAGE_QUALITY } from '@/lib/pdf/options';
import type { Area } from '@/scripts/scenes/marks';
import { SHEET_MILLIMETRES } from '@/scripts/scenes/paper';
import { drawScene, type SceneOptions } from '@/scripts/scenes/scene';

import { decodePixels } from './pictures';

/** The colours of a finished page within an area given in millimetres. */
export type Scan = (area: Area) => number[][];

/** A scene's finished page in each of the filters, cropped at its true corners. */
export function scanScene(graphics: Graphics, options: SceneOptions, filters: readonly Filter[]) {
  const { image, corners } = drawScene(graphics, {
    size: { width: 1200, height: 1600 },
    camera: { tilt: 8, spin: 2, fill: 0.9 },
    desk: { pattern: 'plain', color: '#6B4A30' },
    noise: 5,
    ...options,
  });
  const sheet = options.paper?.size ?? SHEET_MILLIMETRES.a4;
  const crop = { corners, rotation: 0, focalLength: null } as const;
  const survey = surveyPage(graphics, image, crop);
  function scanIn(filter: Filter): Scan {
    const look = { filter, brightness: 0, contrast: 0 };
    const { jpeg } = renderPage(graphics, image, crop, look, PAGE_QUALITY.high, survey);
    const { width, height, rgba } = decodePixels(graphics, jpeg);
    const [across, down] = [width / sheet.width, height / sheet.height];
    return (area) => {
      const colours = [];
      for (let y = Math.ceil(area.y * down); y < Math.floor((area.y + area.height) * down); y++) {
        for (let x = Math.ceil(area.x * across); x < Math.floor((area.x + area.width) * across); x++) {
          const at = 4 * (y * width + x);
          colours.push([rgba[at], rgba[at + 1], rgba[at + 2]]);
        }
      }
      return colours;
    };
  }
  const scans = Object.fromEntries(filters.map((filter) => [filter, scanIn(filter)]));
  image.dispose();
  return scans;
}

export const meanColour = (colours: number[][]) =>
  [0, 1, 2].map((channel) => colours.reduce((sum, colour) => sum + colour[channel], 0) / colours.length);

export const chromaOf = (colour: number[]) => Math.max(...colour) - Math.min(...colour);

export const shareOf = (colours: number[][], holds: (colour: number[]) => boolean) =>
  colours.filter(holds).length / colours.length;

export const whiteShare = (colours: number[][]) => shareOf(colours, (colour) => Math.min(...colour) >= 235);

/** The scan's colours at the hearts of the strokes that `truth`, the same page in perfect light, has in the area. */
export function strokesIn(area: Area, scan: Scan, truth: Scan): number[][] {
  const levels = truth(area).map(lumaOf);
  const ground = Float32Array.from(levels).sort()[levels.length >> 1];
  const depths = levels.map((level) => Math.abs(level - ground));
  const deepest = depths.reduce((most, depth) => Math.max(most, depth));
  return scan(area).filter((_, pixel) => depths[pixel] > 0.7 * deepest);
}
