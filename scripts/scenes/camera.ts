import { FULL_FRAME, mapQuad, type Point, type Quad, type Size } from '@/lib/imaging/geometry';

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

export interface View {
  /** Row-major 3×3, from millimetres on the paper to pixels. */
  matrix: number[];
  /** The paper's corners in pixels, from its own top left. */
  corners: Quad;
}

const radians = (degrees: number) => (degrees * Math.PI) / 180;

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
  const columns = [across, down, origin];
  const m = [
    ...columns.map(([x, , z]) => focal * x + (photo.width / 2) * z),
    ...columns.map(([, y, z]) => focal * y + (photo.height / 2) * z),
    ...columns.map(([, , z]) => z),
  ].map((value) => value / range);
  const corners = mapQuad(FULL_FRAME, (corner) => {
    const [x, y] = [corner.x * paper.width, corner.y * paper.height];
    const depth = m[6] * x + m[7] * y + m[8];
    return { x: (m[0] * x + m[1] * y + m[2]) / depth, y: (m[3] * x + m[4] * y + m[5]) / depth };
  });
  return { matrix: m, corners };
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
