import type { DrawScope, Layer } from '@/lib/imaging/drawing/layer';
import type { Survey } from '@/lib/imaging/survey/survey';

import { evenPaper } from './evenPaper';
import { groundMatrix } from './tone';

/** The black point stays below dark ink, or blue and red would turn black too. Faint ink needs all of the gain. */
export const BELOW_INK = 'ink * (0.85 + 0.2 * ink)';
const BOARD_DIMMING = 0.6;

/** Divides by the local paper colour: shadows go, paper turns white and ink keeps its colour. */
export function color(scope: DrawScope, page: Layer, survey: Survey, blackOf = BELOW_INK): Layer {
  const even = evenPaper(scope, page, survey, blackOf);
  const board = survey.board?.map((level) => level * BOARD_DIMMING);
  return board ? { ...even, colorMatrices: [groundMatrix(board, 1)] } : even;
}
