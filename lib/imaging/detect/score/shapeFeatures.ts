import { USUAL_LENS } from '@/lib/imaging/flatten/perspective';
import type { Size } from '@/lib/imaging/geometry';

/** How much a candidate looks like a photographed rectangle, and where it sits. */
export function describeShape(
  corners: Float32Array,
  from: number,
  { width, height }: Size,
  out: Float32Array,
  at: number,
): void {
  const x0 = corners[from];
  const y0 = corners[from + 1];
  const x1 = corners[from + 2];
  const y1 = corners[from + 3];
  const x2 = corners[from + 4];
  const y2 = corners[from + 5];
  const x3 = corners[from + 6];
  const y3 = corners[from + 7];
  // If the four are a parallelogram in space, each corner's depth is in proportion to the triangle facing it.
  const depth0 = (x2 - x1) * (y3 - y1) - (y2 - y1) * (x3 - x1);
  const depth1 = (x2 - x0) * (y3 - y0) - (y2 - y0) * (x3 - x0);
  const depth3 = (x1 - x0) * (y2 - y0) - (y1 - y0) * (x2 - x0);
  const focal = USUAL_LENS * Math.sqrt(width * width + height * height);
  const ux = depth1 * x1 - depth0 * x0;
  const uy = depth1 * y1 - depth0 * y0;
  const uz = (depth1 - depth0) * focal;
  const vx = depth3 * x3 - depth0 * x0;
  const vy = depth3 * y3 - depth0 * y0;
  const vz = (depth3 - depth0) * focal;
  const uu = ux * ux + uy * uy + uz * uz;
  const vv = vx * vx + vy * vy + vz * vz;
  const uv = ux * vx + uy * vy + uz * vz;
  const facing = ux * vy - uy * vx;
  const skew = Math.sqrt((uv * uv) / (uu * vv));
  const share = (depth1 + depth3) / (2 * width * height);
  const centreX = (x0 + x1 + x2 + x3) / (2 * width);
  const centreY = (y0 + y1 + y2 + y3) / (2 * height);
  const squareness = Math.sqrt(uu < vv ? uu / vv : vv / uu);
  out[at++] = share;
  out[at++] = Math.log(share);
  out[at++] = Math.sqrt(centreX * centreX + centreY * centreY);
  out[at++] = skew;
  out[at++] = skew / (skew + 0.05);
  out[at++] = 1 - (facing * facing) / (uu * vv - uv * uv);
  out[at++] = squareness;
  out[at] = squareness > 0.7 ? squareness - 0.7 : 0.7 - squareness;
}
