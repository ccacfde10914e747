import {
  imageLayer,
  drawToImage,
  shaderLayer,
  type Layer,
  type DrawScope,
} from '@/lib/imaging/drawing/layer';
import { MAX_PAGE_EDGE } from '@/lib/imaging/flatten/flatten';

/** In pixels of an A4 page at 300 dpi: it takes out specks up to 2 px wide, and 8 pt print has strokes of 3. */
const REACH = 2;
const SHARPENING = 0.8;

// The median of a pixel and four around it in a cross, which spares the hairlines of rules and serifs.
const MEDIAN = `
uniform shader page;
uniform float reach;

half4 main(float2 at) {
  half4 a = page.eval(at + float2(-reach, 0));
  half4 b = page.eval(at + float2(reach, 0));
  half4 c = page.eval(at + float2(0, -reach));
  half4 d = page.eval(at + float2(0, reach));
  half4 second = max(min(a, b), min(c, d));
  half4 third = min(max(a, b), max(c, d));
  return clamp(page.eval(at), min(second, third), max(second, third));
}`;

const UNSHARP_MASK = `
uniform shader page;
uniform shader blurred;

half4 main(float2 at) {
  return saturate(mix(page.eval(at), blurred.eval(at), ${-SHARPENING}));
}`;

/** A median filter, then sharpening. A preview of a page that will be `fullEdge` long reaches less far. */
export function denoise(scope: DrawScope, page: Layer, fullEdge: number): Layer {
  const { width, height } = page.size;
  const fullReach = Math.max(1, (REACH * fullEdge) / MAX_PAGE_EDGE);
  const reach = (fullReach * Math.max(width, height)) / fullEdge;
  const cleaned = drawToImage(scope, shaderLayer(scope, MEDIAN, [page], [reach]));
  const blur = 1 + 1.5 * reach;
  const small = { width: Math.ceil(width / blur), height: Math.ceil(height / blur) };
  const blurred = drawToImage(scope, imageLayer(scope, cleaned, small));
  return shaderLayer(scope, UNSHARP_MASK, [
    imageLayer(scope, cleaned),
    imageLayer(scope, blurred, page.size),
  ]);
}
