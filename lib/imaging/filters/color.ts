import {
  imageLayer,
  drawToImage,
  shaderLayer,
  type Layer,
  type DrawScope,
} from '@/lib/imaging/drawing/layer';

import { findPaper } from './paper';

/** The black point stays below the ink, or dark blue and dark red would turn black too. */
const BLACK_SHARE_OF_INK = 0.85;
const BLACK_IN_PICTURES = 0.12;
const BOARD_DIMMING = 0.6;
const LARGEST_OFFSET = 4;

// The full-size pass reads one map and does one division: colour holds the divisor and alpha the offset.
// The divisor is rounded down, so that what eight bits lose turns paper whiter and never grey.
const DIVISOR_AND_OFFSET = `
uniform shader paper;
uniform shader hidden;
uniform half inkBlack;
uniform half white;

half4 main(float2 at) {
  half black = mix(inkBlack, ${BLACK_IN_PICTURES}, hidden.eval(at).a);
  half3 divisor = max(paper.eval(at).rgb * (white - black) - 0.002, 0.004);
  return half4(divisor, 1 - black / (white - black) / ${LARGEST_OFFSET});
}`;

const levelOf = (color: string) => `saturate(${color} / paper.rgb + (paper.a - 1) * ${LARGEST_OFFSET})`;

const EVEN_PAPER = `
uniform shader page;
uniform shader map;

half4 main(float2 at) {
  half4 paper = map.eval(at);
  return half4(${levelOf('page.eval(at).rgb')}, 1);
}`;

const EVEN_BOARD = `
uniform shader page;
uniform shader map;
uniform half3 board;

half4 main(float2 at) {
  half4 paper = map.eval(at);
  return half4(mix(half3(1), board, ${levelOf('(1 - page.eval(at).rgb)')}), 1);
}`;

/** Divides by the local paper colour: shadows go, paper turns white and ink keeps its colour. */
export function color(scope: DrawScope, page: Layer): Layer {
  const { board, color: paper, hidden, ink, white } = findPaper(scope, page);
  const map = shaderLayer(scope, DIVISOR_AND_OFFSET, [paper, hidden], [ink * BLACK_SHARE_OF_INK, white]);
  const inputs = [page, imageLayer(scope, drawToImage(scope, map), page.size)];
  if (!board) return shaderLayer(scope, EVEN_PAPER, inputs);
  const ground = board.map((level) => level * BOARD_DIMMING);
  return shaderLayer(scope, EVEN_BOARD, inputs, ground);
}
