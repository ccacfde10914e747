import { MAX_PAGE_EDGE } from '@/lib/imaging/flatten';
import { imageLayer, settle, shaderLayer, type Layer, type Studio } from '@/lib/imaging/layer';

/** In pixels of a full-size page: it takes out specks up to 3 px wide and spares the 4 px strokes of 8 pt print. */
const REACH = 1.5;
const SHARPENING = 0.7;

// The median of a pixel and four around it. Each of the four falls between pixels, and so averages a few.
const MEDIAN = `
uniform shader page;
uniform float reach;

half4 main(float2 at) {
  half4 a = page.eval(at + float2(-reach, -reach));
  half4 b = page.eval(at + float2(reach, reach));
  half4 c = page.eval(at + float2(reach, -reach));
  half4 d = page.eval(at + float2(-reach, reach));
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

/** A median filter, then sharpening. */
export function denoise(studio: Studio, page: Layer): Layer {
  const { width, height } = page.size;
  const reach = (REACH * Math.max(width, height)) / MAX_PAGE_EDGE;
  const cleaned = settle(studio, shaderLayer(studio, MEDIAN, [page], [reach]));
  const blur = 1 + 2 * reach;
  const small = { width: Math.ceil(width / blur), height: Math.ceil(height / blur) };
  const blurred = settle(studio, imageLayer(studio, cleaned, small));
  return shaderLayer(studio, UNSHARP_MASK, [
    imageLayer(studio, cleaned),
    imageLayer(studio, blurred, page.size),
  ]);
}
