import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { drawToImage, imageLayer, inDrawScope } from '@/lib/imaging/drawing/layer';
import { sizeOf } from '@/lib/imaging/drawing/pixels';
import { scaleToEdge, type Size } from '@/lib/imaging/geometry';
import { LUMA } from '@/lib/imaging/luma';

import { readPanels, renderPanels } from './passes';

/** What the shaders saw, as three small RGBA pictures. Everything after this is plain arithmetic. */
export interface Maps extends Size {
  /** Red: the square root of the edge's strength. Green: its normal's angle, over half a turn. Blue: grain. */
  gradient: Uint8Array;
  /** Red: dark marks, such as print. Green: light marks, such as chalk. Blue: brightness without the print. */
  ink: Uint8Array;
  /** Red: brightness. Green and blue: the two colour differences, about 128. */
  color: Uint8Array;
}

/** Beyond this the shaders' samples would miss most pixels, so the photo is first averaged down. */
const LARGEST_SAMPLED = 1280;

const PHOTO = `
uniform shader source;
uniform float2 scale;
const float3 LUMA = float3(${LUMA.join()});
float3 photo(float2 at, float x, float y) { return source.eval((at + float2(x, y)) * scale).rgb; }`;

// The brightest and darkest nearby, and the grain: the change in the direction that changes least.
// The brightest is the paper between the letters. Letters have grain, and lines and edges have little.
const RANGE = `${PHOTO}
float3 row(float2 at, float y) {
  return LUMA * float3x3(photo(at, -0.7, y - 0.15), photo(at, 0.0, y), photo(at, 0.7, y + 0.15));
}
float mean(float3 a, float3 b) { return dot(abs(a) + abs(b), float3(1.0 / 6.0)); }
float mean(float2 a, float2 b) { return dot(abs(a) + abs(b), float2(0.25)); }
half4 main(float2 at) {
  float3 a = row(at, -0.6);
  float3 b = row(at, 0.0);
  float3 c = row(at, 0.6);
  float3 high = max(max(a, b), c);
  float3 low = min(min(a, b), c);
  float3 middle = float3(a.y, b.y, c.y);
  float square = min(mean(a - b, b - c), mean(float3(a.x, b.x, c.x) - middle, float3(a.z, b.z, c.z) - middle));
  float slanted = min(mean(a.xy - b.yz, b.xy - c.yz), mean(a.yz - b.xy, b.yz - c.xy));
  float brightest = max(max(high.x, high.y), high.z);
  float grain = min(square, slanted) / (0.15 + brightest);
  return half4(brightest, min(min(low.x, low.y), low.z), grain / (grain + 0.08), 1.0);
}`;

// A turned grid, so that four samples cover four rows and four columns.
const COLOR = `${PHOTO}
half4 main(float2 at) {
  float3 rgb = (photo(at, -0.45, -0.15) + photo(at, 0.15, -0.45) + photo(at, 0.45, 0.15) + photo(at, -0.15, 0.45)) / 4.0;
  float luma = dot(rgb, LUMA);
  return half4(luma, saturate(rgb.br - luma + 0.5), 1.0);
}`;

const FIRST_PASS = `
uniform shader source;
uniform float2 size;
float3 range(float2 at) { return source.eval(min(at, size - 0.5)).rgb; }
float3 color(float2 at) { return source.eval(float2(at.x, max(at.y, 0.5) + size.y)).rgb; }`;

// Four samples between pixels make a Sobel filter. Tint counts double: paper on a pale desk may differ in nothing else.
const GRADIENT = `${FIRST_PASS}
half4 main(float2 at) {
  float3 falling = color(at + 0.5) - color(at - 0.5);
  float3 rising = color(at + float2(0.5, -0.5)) - color(at - float2(0.5, -0.5));
  float3 dx = (falling + rising) * float3(0.5, 1.0, 1.0);
  float3 dy = (falling - rising) * float3(0.5, 1.0, 1.0);
  float2 doubled = float2(dot(dx, dx) - dot(dy, dy) + 1e-9, 2.0 * dot(dx, dy));
  return half4(sqrt(sqrt(length(doubled))), fract(atan(doubled.y, doubled.x) / 6.2831853), range(at).z, 1.0);
}`;

// Shrinking the range again is a closing and an opening: what they remove is writing, never a step.
const INK = `${FIRST_PASS}
half4 main(float2 at) {
  float3 a = range(at + float2(-1.0, -1.0));
  float3 b = range(at + float2(1.0, -1.0));
  float3 c = range(at + float2(-1.0, 1.0));
  float3 d = range(at + float2(1.0, 1.0));
  float3 here = range(at);
  float closed = min(min(min(a, b), min(c, d)), here).x;
  float opened = max(max(max(a, b), max(c, d)), here).y;
  float luma = color(at).x;
  float2 marks = max(float2(closed - luma, luma - opened), 0.0) / (0.15 + closed);
  return half4(marks / (marks + 0.08), max(closed, luma), 1.0);
}`;

const COPY_COLOR = `${FIRST_PASS}
half4 main(float2 at) { return half4(color(at), 1.0); }`;

export function readMaps(graphics: Graphics, photo: SkImage, longEdge: number): Maps {
  const size = scaleToEdge(sizeOf(photo), longEdge);
  const panels = (shaders: string[], uniforms: number[]) => shaders.map((shader) => ({ shader, uniforms }));
  return inDrawScope(graphics, (scope) => {
    const isLarge = Math.max(photo.width(), photo.height()) > LARGEST_SAMPLED;
    const source = isLarge
      ? drawToImage(scope, imageLayer(scope, photo, scaleToEdge(sizeOf(photo), 4 * longEdge)))
      : photo;
    const scale = [source.width() / size.width, source.height() / size.height];
    const first = renderPanels(scope, source, size, panels([RANGE, COLOR], scale));
    const second = panels([GRADIENT, INK, COPY_COLOR], [size.width, size.height]);
    const [gradient, ink, color] = readPanels(scope, first, size, second);
    return { ...size, gradient, ink, color };
  });
}
