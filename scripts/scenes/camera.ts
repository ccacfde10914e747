import { FULL_FRAME, mapQuad, toPixels, type Point, type Quad, type Size } from '@/lib/imaging/geometry';

/** A pinhole camera above a desk. Angles are in degrees. */
export interface Camera {
  /** Lean about the photo's horizontal axis: positive puts the top of the page further away. */
  tilt: number;
  /** Lean about the photo's vertical axis. */
  pan: number;
  /** The page's clockwise turn on the desk. */
  spin: number;
  /** Focal length as a fraction of the photo's diagonal. */
  lens: number;
  /** How far a centred page's furthest corner reaches towards the frame: 1 touches it. */
  fill: number;
  /** Where the page's centre lands, as an offset from the photo's centre in fractions of the photo. */
  shift: Point;
}

/** Millimetres along the desk from the flat paper's top left, and above it. */
export interface Place extends Point {
  rise: number;
}

export interface View {
  /** Row-major 3×3, from millimetres on the paper to pixels. */
  matrix: number[];
  /** The paper's corners in pixels, from its own top left. */
  corners: Quad;
  /** The pixel at which a place is seen. */
  project(place: Place): Point;
}

export const radians = (degrees: number) => (degrees * Math.PI) / 180;

function rotate([x, y, z]: number[], { spin, tilt, pan }: Camera): number[] {
  const swing = (a: number, b: number, degrees: number) => {
    const [cos, sin] = [Math.cos(radians(degrees)), Math.sin(radians(degrees))];
    return [a * cos - b * sin, a * sin + b * cos];
  };
  [x, y] = swing(x, y, spin);
  [y, z] = swing(y, z, -tilt);
  [x, z] = swing(x, z, pan);
  return [x, y, z];
}

function viewFrom(range: number, camera: Camera, paper: Size, photo: Size): View {
  const focal = camera.lens * Math.hypot(photo.width, photo.height);
  const [across, down] = [rotate([1, 0, 0], camera), rotate([0, 1, 0], camera)];
  const centre = [(camera.shift.x * photo.width) / focal, (camera.shift.y * photo.height) / focal, 1];
  const origin = centre.map((ray, i) => ray * range - (across[i] * paper.width + down[i] * paper.height) / 2);
  const throughLens = ([x, y, z]: number[]) =>
    [focal * x + (photo.width / 2) * z, focal * y + (photo.height / 2) * z, z].map((value) => value / range);
  const columns = [across, down, origin].map(throughLens);
  const up = throughLens(rotate([0, 0, -1], camera));
  const rows = [0, 1, 2].map((row) => columns.map((column) => column[row]));
  const project = (place: Place) => {
    const [x, y, depth] = rows.map(([a, b, c], row) => a * place.x + b * place.y + c + up[row] * place.rise);
    return { x: x / depth, y: y / depth };
  };
  const corners = mapQuad(toPixels(FULL_FRAME, paper), (corner) => project({ ...corner, rise: 0 }));
  return { matrix: rows.flat(), corners, project };
}

/** Stands the camera at the range that gives the asked fill. */
export function aimCamera(camera: Camera, paper: Size, photo: Size): View {
  const centred = { ...camera, shift: { x: 0, y: 0 } };
  let near = Math.hypot(paper.width, paper.height) / 2;
  let far = near * 100;
  while (far - near > near * 1e-6) {
    const range = (near + far) / 2;
    const reaches = viewFrom(range, centred, paper, photo).corners.flatMap(({ x, y }) => [
      Math.abs((2 * x) / photo.width - 1),
      Math.abs((2 * y) / photo.height - 1),
    ]);
    if (Math.max(...reaches) > camera.fill) near = range;
    else far = range;
  }
  return viewFrom(far, camera, paper, photo);
}
