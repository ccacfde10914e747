import { imageLayer, settle, shaderLayer, type Layer, type Studio } from '@/lib/imaging/layer';

import { findPaper } from './paper';

/** As shares of the paper's colour. Grain, and print showing through from the back, lie above the white point. */
const BLACK_POINT = 0.14;
const WHITE_POINT = 0.9;
const BOARD_DIMMING = 0.6;

const EVEN_PAPER = `
uniform shader page;
uniform shader paper;

half4 main(float2 at) {
  half3 share = page.eval(at).rgb / (paper.eval(at).rgb + 0.002);
  half3 level = saturate((share - ${BLACK_POINT}) * ${1 / (WHITE_POINT - BLACK_POINT)});
  return half4(level * (0.7 + 0.3 * level), 1);
}`;

const EVEN_BOARD = `
uniform shader page;
uniform shader negative;
uniform half3 board;

half4 main(float2 at) {
  half3 share = (1 - page.eval(at).rgb) / (negative.eval(at).rgb + 0.002);
  return half4(mix(board, half3(1), saturate((0.96 - share) * 2.2)), 1);
}`;

/** Divides by the local paper colour: shadows go, paper turns white and ink keeps its colour. */
export function color(studio: Studio, page: Layer): Layer {
  const paper = findPaper(studio, page);
  const inputs = [page, imageLayer(studio, settle(studio, paper.color), page.size)];
  if (!paper.board) return shaderLayer(studio, EVEN_PAPER, inputs);
  return shaderLayer(
    studio,
    EVEN_BOARD,
    inputs,
    paper.board.map((level) => level * BOARD_DIMMING),
  );
}
