import {
  imageLayer,
  drawToImage,
  shaderLayer,
  type Layer,
  type DrawScope,
} from '@/lib/imaging/drawing/layer';
import { shrinkToEdge } from '@/lib/imaging/geometry';

/** A4 at 175 dpi. A speck of 2 px at 300 dpi is one pixel there, and the strokes of 8 pt print are two. */
const WORKING_EDGE = 2048;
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
  const size = shrinkToEdge(page.size, WORKING_EDGE);
  const reach = Math.max(size.width, size.height) / Math.min(fullEdge, WORKING_EDGE);
  const noisy = imageLayer(scope, drawToImage(scope, page, size));
  const cleaned = drawToImage(scope, shaderLayer(scope, MEDIAN, [noisy], [reach]));
  const blur = 1 + 1.5 * reach;
  const small = { width: Math.ceil(size.width / blur), height: Math.ceil(size.height / blur) };
  const blurred = drawToImage(scope, imageLayer(scope, cleaned), small);
  const inputs = [imageLayer(scope, cleaned), imageLayer(scope, blurred, size)];
  return imageLayer(scope, drawToImage(scope, shaderLayer(scope, UNSHARP_MASK, inputs)), page.size);
}
