import {
  drawToImage,
  halvedLayer,
  imageLayer,
  shaderLayer,
  type DrawScope,
  type Layer,
} from '@/lib/imaging/drawing/layer';
import { MAX_PAGE_EDGE } from '@/lib/imaging/flatten/flatten';
import { inWholePixels, scaled } from '@/lib/imaging/geometry';

/** In pixels of an A4 page at 300 dpi: it takes out specks up to 2 px wide, and 8 pt print has strokes of 3. */
const REACH = 2;
const SHARPENING = 1;
/** A pixel whose colour is this near to the mean around it is grain. */
const GRAIN = 0.05;

// The median is of a cross, which spares the hairlines of rules and serifs. The mean still holds the specks, so
// sharpening goes no lighter than the cross, and stops where the median has overruled the pixel.
// On even ground the median would only halve the grain, as the mean does. `noinline` lets the CPU skip it there.
const DENOISED = `
uniform shader page;
uniform shader blurred;
uniform float reach;

noinline half4 sharpenedMedian(float2 at, half4 here, half4 mean) {
  half4 a = page.eval(at - float2(reach, 0));
  half4 b = page.eval(at + float2(reach, 0));
  half4 c = page.eval(at - float2(0, reach));
  half4 d = page.eval(at + float2(0, reach));
  half4 highAcross = max(a, b);
  half4 highDown = max(c, d);
  half4 second = max(min(a, b), min(c, d));
  half4 third = min(highAcross, highDown);
  half4 median = clamp(here, min(second, third), max(second, third));
  half4 detail = median - mean;
  half gain = half(dot(detail, here - mean) > 0) * ${SHARPENING};
  return min(median + gain * detail, max(highAcross, highDown));
}

half4 main(float2 at) {
  half4 here = page.eval(at);
  half4 mean = blurred.eval(at);
  return distance(here, mean) > ${GRAIN} ? sharpenedMedian(at, here, mean) : mix(here, mean, 0.5);
}`;

/** A median filter, then sharpening. A preview of a page that will be `fullEdge` long reaches less far. */
export function denoise(scope: DrawScope, flat: Layer, fullEdge: number): Layer {
  const page = flat.hasMipmaps ? imageLayer(scope, drawToImage(scope, flat)) : flat;
  const fullReach = Math.max(1, (REACH * fullEdge) / MAX_PAGE_EDGE);
  const reach = (fullReach * Math.max(page.size.width, page.size.height)) / fullEdge;
  const small = inWholePixels(scaled(page.size, 1 / Math.max(2, 1 + 1.5 * reach)));
  const sampled = drawToImage(scope, page, scaled(small, 2));
  const blurred = imageLayer(scope, drawToImage(scope, halvedLayer(scope, sampled)), page.size);
  return shaderLayer(scope, DENOISED, [page, blurred], [reach]);
}
