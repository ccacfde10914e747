import type { Rotation } from '@/lib/imaging/edits';
import {
  fitInside,
  inWholePixels,
  distance,
  mapQuad,
  toFractions,
  toPixels,
  type Point,
  type Quad,
  type Size,
} from '@/lib/imaging/geometry';

import type { Handle } from './handles';

/** The photo as the editor shows it: turned, and fitted into the stage. */
export interface PhotoView extends Size {
  left: number;
  top: number;
  rotation: Rotation;
}

/** A touch nearer than this to the side of the screen may start the system's Back gesture. */
const SIDE_INSET = 36;
/** Room for half a handle. The header and the buttons keep the system's other gestures away. */
const END_INSET = 22;

export const LENS_RADIUS = 58;
const LENS_MARGIN = 8;
const FINGER_CLEARANCE = 44;

export function fitPhoto(photo: Size, rotation: Rotation, stage: Size): PhotoView {
  const shown = rotation % 180 ? { width: photo.height, height: photo.width } : photo;
  const room = { width: stage.width - 2 * SIDE_INSET, height: stage.height - 2 * END_INSET };
  const { width, height } = inWholePixels(fitInside(shown, room));
  return {
    left: Math.round((stage.width - width) / 2),
    top: Math.round((stage.height - height) / 2),
    width,
    height,
    rotation,
  };
}

/** Turns fractions of a photo clockwise, and renumbers them so that the first is still at the top left. */
function turned(corners: Quad, degrees: number): Quad {
  'worklet';
  let quad = corners;
  for (let left = degrees % 360; left > 0; left -= 90) {
    quad = mapQuad([quad[3], quad[0], quad[1], quad[2]], ({ x, y }) => ({ x: 1 - y, y: x }));
  }
  return quad;
}

/** From stored corners to screen points, measured from the top left of the photo as shown. */
export function toView(corners: Quad, view: PhotoView): Quad {
  'worklet';
  return toPixels(turned(corners, view.rotation), view);
}

export function fromView(quad: Quad, view: PhotoView): Quad {
  'worklet';
  return mapQuad(turned(toFractions(quad, view), 360 - view.rotation), ({ x, y }) => ({
    x: Math.min(Math.max(x, 0), 1),
    y: Math.min(Math.max(y, 0), 1),
  }));
}

/** The number that a handle on screen has in the stored, unturned photo. */
export function storedHandle(handle: Handle, view: PhotoView): number {
  return handle - (handle % 4) + ((handle + 4 - view.rotation / 90) % 4);
}

/** Row-major 3×3, from an image's pixels to the view, enlarged `zoom` times and then shifted. */
export function imageToView(image: Size, view: PhotoView, zoom: number, shift: Point): number[] {
  'worklet';
  const { rotation } = view;
  const [width, height] = [view.width * zoom, view.height * zoom];
  const cos = Math.round(Math.cos((rotation * Math.PI) / 180));
  const sin = Math.round(Math.sin((rotation * Math.PI) / 180));
  // prettier-ignore
  return [
    (cos * width) / image.width, (-sin * width) / image.height, shift.x + (width * (1 - cos + sin)) / 2,
    (sin * height) / image.width, (cos * height) / image.height, shift.y + (height * (1 - cos - sin)) / 2,
    0, 0, 1,
  ];
}

/** The magnifier's centre: in a top corner of the stage, where no hand covers it, until the finger comes near. */
export function placeLens(finger: Point, stage: Size, current: Point | null): Point {
  'worklet';
  if (current && distance(current, finger) > LENS_RADIUS + FINGER_CLEARANCE) return current;
  const inset = LENS_RADIUS + LENS_MARGIN;
  return { x: finger.x > stage.width / 2 ? inset : stage.width - inset, y: inset };
}
