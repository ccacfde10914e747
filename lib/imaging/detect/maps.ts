import type { SkImage } from '@shopify/react-native-skia';

import type { Size } from '@/lib/imaging/geometry';
import type { Graphics } from '@/lib/imaging/graphics';
import { inStudio, scaleToEdge, shrunk } from '@/lib/imaging/layer';
import { sizeOf } from '@/lib/imaging/pixels';

import { readPanels, renderPanels } from './passes';

/** What the shaders saw, as three small RGBA pictures. Everything after this is plain arithmetic. */
export interface Maps extends Size {
  /** Red: the square root of the edge's strength. Green: its normal's angle, over half a turn. */
  gradient: Uint8Array;
  /** Red: dark marks, such as print. Green: light marks, such as chalk. Blue: brightness without the print. */
  ink: Uint8Array;
  /** Red: brightness. Green and blue: the two colour differences, about 128. */
  color: Uint8Array;
}

export const MAP_EDGE = 192;
/** Beyond this the shaders' samples would miss most pixels, so the photo is first averaged down. */
const LARGEST_SAMPLED = 1280;

const PHOTO = `
uniform shader source;
uniform float2 scale;
const float3 LUMA = float3(0.299, 0.587, 0.114);
float3 photo(float2 at) { return source.eval(at * scale).rgb; }`;

// The brightest, darkest and mean brightness nearby. The brightest is the paper between the letters.
const RANGE = `${PHOTO}
half4 main(float2 at) {
  float high = 0.0;
  float low = 1.0;
  float sum = 0.0;
  for (float y = -0.75; y < 1.0; y += 0.5) {
    for (float x = -0.75; x < 1.0; x += 0.5) {
      float luma = dot(photo(at + float2(x, y)), LUMA);
      high = max(high, luma);
      low = min(low, luma);
      sum += luma;
    }
  }
  return half4(high, low, sum / 16.0, 1.0);
}`;

const COLOR = `${PHOTO}
half4 main(float2 at) {
  float3 rgb = (photo(at + float2(-0.25, -0.25)) + photo(at + float2(0.25, -0.25))
    + photo(at + float2(-0.25, 0.25)) + photo(at + float2(0.25, 0.25))) / 4.0;
  float luma = dot(rgb, LUMA);
  return half4(luma, saturate(rgb.br - luma + 0.5), 1.0);
}`;

const FIRST_PASS = `
uniform shader source;
uniform float2 size;
float2 inside(float2 at) { return clamp(at, float2(0.5), size - 0.5); }
float3 range(float2 at) { return source.eval(inside(at)).rgb; }
float3 color(float2 at) { return source.eval(inside(at) + float2(0.0, size.y)).rgb; }`;

// Four samples between pixels make a Sobel filter. The three channels share one direction.
const GRADIENT = `${FIRST_PASS}
float3 surface(float2 at) { return float3(range(at).z, 2.0 * color(at).gb); }
half4 main(float2 at) {
  float3 falling = surface(at + 0.5) - surface(at - 0.5);
  float3 rising = surface(at + float2(0.5, -0.5)) - surface(at - float2(0.5, -0.5));
  float3 dx = (falling + rising) / 2.0;
  float3 dy = (falling - rising) / 2.0;
  float2 doubled = float2(dot(dx, dx) - dot(dy, dy), 2.0 * dot(dx, dy));
  float angle = atan(doubled.y, doubled.x + 1e-9) / 6.2831853;
  return half4(pow(length(doubled) + 1e-12, 0.25), fract(angle), 0.0, 1.0);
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
  float luma = color(at).r;
  float2 marks = max(float2(closed - luma, luma - opened), 0.0) / (0.15 + closed);
  return half4(marks / (marks + 0.1), max(closed, luma), 1.0);
}`;

const COPY_COLOR = `${FIRST_PASS}
half4 main(float2 at) { return half4(color(at), 1.0); }`;

export function readMaps(graphics: Graphics, photo: SkImage): Maps {
  const size = scaleToEdge(sizeOf(photo), MAP_EDGE);
  const panels = (shaders: string[], uniforms: number[]) => shaders.map((shader) => ({ shader, uniforms }));
  return inStudio(graphics, (studio) => {
    const isLarge = Math.max(photo.width(), photo.height()) > LARGEST_SAMPLED;
    const source = isLarge ? shrunk(studio, photo, 4 * MAP_EDGE) : photo;
    const scale = [source.width() / size.width, source.height() / size.height];
    const first = renderPanels(studio, source, size, panels([RANGE, COLOR], scale));
    const second = panels([GRADIENT, INK, COPY_COLOR], [size.width, size.height]);
    const [gradient, ink, color] = readPanels(studio, first, size, second);
    return { ...size, gradient, ink, color };
  });
}
