import { imageLayer, settle, shaderLayer, type Layer, type Studio } from '@/lib/imaging/layer';

import { findPaper } from './paper';

/** The black point stays below the ink, or dark blue and dark red would turn black too. */
const BLACK_SHARE_OF_INK = 0.7;
const BLACK_IN_PICTURES = 0.08;
const BOARD_DIMMING = 0.6;

// Alpha carries one minus the black point, so that the full-size pass reads a single map.
const PAPER_AND_BLACK = `
uniform shader paper;
uniform shader hidden;
uniform half black;

half4 main(float2 at) {
  return paper.eval(at) * (1 - mix(black, ${BLACK_IN_PICTURES}, hidden.eval(at).a));
}`;

const LEVELS = `
uniform shader page;
uniform shader map;
uniform half margin;

half3 levelOf(half3 color, half4 paper) {
  return saturate(((color * paper.a / (paper.rgb + 0.002) - 1) + paper.a) / (paper.a - margin));
}`;

const EVEN_PAPER = `${LEVELS}
half4 main(float2 at) {
  half3 level = levelOf(page.eval(at).rgb, map.eval(at));
  return half4(level * (0.75 + 0.25 * level), 1);
}`;

const EVEN_BOARD = `${LEVELS}
uniform half3 board;

half4 main(float2 at) {
  return half4(mix(half3(1), board, levelOf(1 - page.eval(at).rgb, map.eval(at))), 1);
}`;

/** Divides by the local paper colour: shadows go, paper turns white and ink keeps its colour. */
export function color(studio: Studio, page: Layer): Layer {
  const { board, color: paper, hidden, ink, white } = findPaper(studio, page);
  const black = board ? ink : ink * BLACK_SHARE_OF_INK;
  const map = settle(studio, shaderLayer(studio, PAPER_AND_BLACK, [paper, hidden], [black]));
  const uniforms = [1 - white, ...(board ?? []).map((level) => level * BOARD_DIMMING)];
  return shaderLayer(
    studio,
    board ? EVEN_BOARD : EVEN_PAPER,
    [page, imageLayer(studio, map, page.size)],
    uniforms,
  );
}
