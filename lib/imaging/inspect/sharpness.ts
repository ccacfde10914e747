import type { SkImage } from '@shopify/react-native-skia';

import { drawToImage, nearestLayer, shaderLayer, type DrawScope } from '@/lib/imaging/drawing/layer';
import { readPixels, sizeOf } from '@/lib/imaging/drawing/pixels';
import { fromUnitSquare } from '@/lib/imaging/flatten/perspective';
import { toPixels, type Quad } from '@/lib/imaging/geometry';

const PATCHES = 12;
/** Shake blurs along one direction only, so each is measured alone. */
const DIRECTIONS = 4;

// For one patch of the page and one direction, walks three short lines of the frame's own pixels.
// Red: the largest step between neighbours. Green: the largest range within seven pixels.
const STEEPEST = `
uniform shader frame;
uniform float3x3 toFrame;

half4 main(float2 at) {
  float direction = floor(at.y / ${PATCHES});
  float2 way = direction < 1 ? float2(1, 0) : float2(direction - 2, 1);
  float2 spot = floor(float2(at.x, at.y - direction * ${PATCHES}));
  float2 most = float2(0);
  for (int walk = -1; walk <= 1; walk++) {
    float3 place = float3((spot + float(walk) * float2(0.13, 0.3)) / ${PATCHES - 1}, 1) * toFrame;
    float2 middle = floor(place.xy / place.z) + 0.5;
    float3 recent = float3(frame.eval(middle - 12 * way).g);
    float3 earlier = recent;
    for (int along = -11; along <= 12; along++) {
      float here = frame.eval(middle + float(along) * way).g;
      float3 range = max(abs(recent - here), abs(earlier - here));
      most = max(most, float2(abs(recent.x - here), max(range.x, max(range.y, range.z))));
      // On the CPU, Skia overwrites a vector that is built from its own parts while it still reads them.
      float3 nextEarlier = float3(recent.z, earlier.xy);
      float3 nextRecent = float3(here, recent.xy);
      earlier = nextEarlier;
      recent = nextRecent;
    }
  }
  return half4(most, 0, 1);
}`;

/**
 * How much of an edge's contrast comes within one pixel, in the worst direction: about 1 over the blur's width.
 * The outermost patches lie on the page's sides, so a blank page is judged by those.
 */
export function measureSharpness(scope: DrawScope, frame: SkImage, corners: Quad): number {
  const toFrame = fromUnitSquare(toPixels(corners, sizeOf(frame)));
  const { shader } = shaderLayer(scope, STEEPEST, [nearestLayer(scope, frame)], toFrame);
  const { rgba } = readPixels(
    drawToImage(scope, { shader, size: { width: PATCHES, height: DIRECTIONS * PATCHES } }),
  );
  const byDirection = Array.from({ length: DIRECTIONS }, (_, direction) => {
    let [steps, ranges] = [0, 1];
    for (let patch = direction * PATCHES ** 2; patch < (direction + 1) * PATCHES ** 2; patch++) {
      // Grain is as steep as sharp print, so only strong edges have a say.
      const weight = rgba[4 * patch + 1] ** 2;
      steps += weight * rgba[4 * patch];
      ranges += weight * rgba[4 * patch + 1];
    }
    return steps / ranges;
  });
  return Math.min(...byDirection);
}
