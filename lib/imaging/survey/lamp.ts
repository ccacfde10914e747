import type { Cells } from './maps';
import { colorBetween, percentile } from './sample';

/** A channel that gets less of the light than this, beside the strongest, holds more noise than colour. */
const WEAKEST_CHANNEL = 0.6;
const MOST_GREYING = 0.8;
const DARKER_THAN_PAPER = 0.65;
/** Added to the square of each tint, so that a nearly white lamp explains nothing and blue ink stays blue. */
const SLIGHT_TINT = 0.02;
const MOST_CAST = 0.6;
/** From candlelight to blue shade, green stays this near to midway between red and blue. */
const NATURAL_TINT = 0.08;
const DEEPEST_DYE = 0.06;

/** What a tinted lamp has done to the page, beyond what dividing by the paper's colour undoes. */
export interface Lamp {
  /** How far the page must move towards grey, from 0 to 1, for every channel to show the ink. */
  greying: number;
  /** The share of the lamp's tint that black ink still has after that. */
  cast: number;
}

/** From 0 to 1: how badly one channel is starved of light. */
function starvation({ ground: { rgba } }: Cells, bare: Uint8Array): number {
  const balance = new Uint8Array(bare.length).fill(255);
  for (let cell = 0, at = 0; cell < bare.length; cell++, at += 4) {
    if (!bare[cell]) continue;
    const weakest = Math.min(rgba[at], rgba[at + 1], rgba[at + 2]);
    balance[cell] = (255 * (weakest + 8)) / (Math.max(rgba[at], rgba[at + 1], rgba[at + 2]) + 8);
  }
  const lack = WEAKEST_CHANNEL - percentile(balance, 0.05) / 255;
  return Math.min(1, Math.max(0, 2 * lack));
}

function castOnInk({ sample, ground }: Cells, bare: Uint8Array, black: number, greying: number): number {
  // Greying weakens every tint, but makes the lamp no whiter.
  const slightTint = SLIGHT_TINT * (1 - greying) ** 2;
  let [together, tints] = [0, slightTint];
  for (let cell = 0; cell < bare.length; cell++) {
    const inkLuma = sample.luma[cell] + 1;
    const paperLuma = ground.luma[cell] + 1;
    if (!bare[cell] || inkLuma > DARKER_THAN_PAPER * paperLuma) continue;
    // A pixel at a stroke's edge is partly paper, and shows only a part of the cast.
    const cover = (1 - inkLuma / paperLuma) / (1 - Math.min(black, DARKER_THAN_PAPER));
    tints += slightTint * cover ** 2;
    for (let at = 4 * cell; at < 4 * cell + 3; at++) {
      const ink = (1 - greying) * (sample.rgba[at] + 1) + greying * inkLuma;
      const paper = (1 - greying) * (ground.rgba[at] + 1) + greying * paperLuma;
      const tint = cover * (paper / paperLuma - 1);
      together += tint * (ink / paper - inkLuma / paperLuma);
      tints += tint * tint;
    }
  }
  return Math.min(MOST_CAST, Math.max(-MOST_CAST, together / tints));
}

/** From 0 to 1: how deeply a magenta or green lamp has dyed the ink. Pink paper in white light has not. */
function dyeing(cells: Cells, bare: Uint8Array, black: number): number {
  const [red, green, blue] = colorBetween(cells.ground, 0.3, 0.9);
  const excess = Math.abs(green - (red + blue) / 2) / Math.max(red, green, blue) - NATURAL_TINT;
  return excess > 0 ? Math.min(1, (excess * castOnInk(cells, bare, black, 0)) / DEEPEST_DYE) : 0;
}

export function measureLamp(cells: Cells, bare: Uint8Array, black: number): Lamp {
  const greying = MOST_GREYING * Math.max(starvation(cells, bare), dyeing(cells, bare, black));
  return { greying, cast: castOnInk(cells, bare, black, greying) };
}
