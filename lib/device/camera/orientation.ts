import type { Rotation } from '@/lib/imaging/edits';
import type { Size } from '@/lib/imaging/geometry';

// The preview is fixed to the phone, but a still is turned to be upright in the world. A rotation here is the
// clockwise one that lays an upright still over the preview: 90 when the phone's top points to the left.

/** How the phone was last held along each of its axes. */
export interface Grip {
  upright: 0 | 180;
  sideways: 90 | 270;
}

export const USUAL_GRIP: Grip = { upright: 0, sideways: 90 };

/** The back camera's sensor lies a quarter turn from the screen. */
const ROTATION_BY_EXIF: Record<number, Rotation> = { 6: 0, 8: 180, 3: 270 };

/** `down` is gravity, with x to the screen's right and y to its top. */
export function nextGrip(grip: Grip, down: { x: number; y: number; z: number }): Grip {
  'worklet';
  // Android keeps the last orientation while the phone is within 27° of flat.
  if (4 * (down.x ** 2 + down.y ** 2) <= down.z ** 2) return grip;
  if (Math.abs(down.x) > Math.abs(down.y)) return { ...grip, sideways: down.x < 0 ? 90 : 270 };
  return { ...grip, upright: down.y < 0 ? 0 : 180 };
}

/** Some Android phones turn the pixels and leave no tag. Then the still's shape gives the axis, and the grip its end. */
export function rotationOfStill(upright: Size, exifOrientation: number, grip: Grip): Rotation {
  return ROTATION_BY_EXIF[exifOrientation] ?? (upright.width > upright.height ? grip.sideways : grip.upright);
}
