import type { Bend } from './bend/bend';
import { isSameQuad, type Quad } from './geometry';

export const FILTERS = ['original', 'auto', 'color', 'light', 'denoise'] as const;
export type Filter = (typeof FILTERS)[number];

export const ROTATIONS = [0, 90, 180, 270] as const;
export type Rotation = (typeof ROTATIONS)[number];

export const turnedRight = (rotation: Rotation) => ROTATIONS[(rotation / 90 + 1) % 4];

/** Which part of a photo is the page. */
export interface Crop {
  corners: Quad;
  /** Degrees clockwise, applied to the flattened page. */
  rotation: Rotation;
  /** The lens in 35 mm terms, when the photo's EXIF named it. */
  focalLength: number | null;
  /** Absent for a page that is only seen in perspective. */
  bend?: Bend;
}

/** How a flattened page is cleaned up. Brightness and contrast run from -100 to 100. */
export interface Look {
  filter: Filter;
  brightness: number;
  contrast: number;
}

export const isSameCrop = (a: Crop, b: Crop) =>
  a.rotation === b.rotation && a.bend?.shifts === b.bend?.shifts && isSameQuad(a.corners, b.corners);
