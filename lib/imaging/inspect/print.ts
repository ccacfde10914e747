import type { SkImage } from '@shopify/react-native-skia';

import {
  drawToImage,
  imageLayer,
  nearestLayer,
  shaderLayer,
  type DrawScope,
  type Layer,
} from '@/lib/imaging/drawing/layer';
import { readPixels, type Pixels } from '@/lib/imaging/drawing/pixels';

import type { Cover } from './cover';

/** What is written on a page, whatever the light. Plain bytes, so it outlives the frame and the GPU's context. */
export interface Print {
  /** Of a view. Red and green: how the ink changes across and down, about 128. Blue: ink at the scale of words. */
  marks: Pixels;
  cover: Cover;
}

const around = (pick: 'min' | 'max') => `
half around(float2 at) {
  half across = ${pick}(source.eval(at + float2(-2, -2)).g, source.eval(at + float2(2, 2)).g);
  half down = ${pick}(source.eval(at + float2(2, -2)).g, source.eval(at + float2(-2, 2)).g);
  return ${pick}(${pick}(across, down), source.eval(at).g);
}`;

const BRIGHTEST = `
uniform shader source;
${around('max')}
half4 main(float2 at) { return half4(half3(around(at)), 1); }`;

// The darkest of the brightest is the paper with its writing removed. It keeps a step, so a shadow's edge is no ink.
const INK = `
uniform shader source;
uniform shader view;
${around('min')}
half4 main(float2 at) {
  half paper = around(at);
  return half4(half3((paper - view.eval(at).g) / (paper + 0.08)), 1);
}`;

// Lines of small print lie 3 or 4 px apart. The blue blurs them out, or one line would be matched with the next.
const MARKS = `
uniform shader ink;
half4 diagonals(float2 at, float reach) {
  float2 rising = float2(reach, -reach);
  return half4(ink.eval(at - reach).g, ink.eval(at + rising).g, ink.eval(at - rising).g, ink.eval(at + reach).g);
}
half4 main(float2 at) {
  half4 near = diagonals(at, 0.67);
  half words = dot(3 * diagonals(at, 0.5) + 2 * diagonals(at, 1.6), half4(0.16));
  return half4(0.5 + dot(near, half4(-0.5, 0.5, -0.5, 0.5)), 0.5 + dot(near, half4(-0.5, -0.5, 0.5, 0.5)), words, 1);
}`;

export function readMarks(scope: DrawScope, view: SkImage): Pixels {
  const pass = (shader: string, ...inputs: Layer[]) => drawToImage(scope, shaderLayer(scope, shader, inputs));
  const plain = nearestLayer(scope, view);
  const ink = pass(INK, nearestLayer(scope, pass(BRIGHTEST, plain)), plain);
  return readPixels(pass(MARKS, imageLayer(scope, ink)));
}
