import type { Size } from '@/lib/imaging/geometry';

import type { Camera } from './camera';
import { clutterDesk, clutterPaper, frameBoard } from './clutter';
import { anyColor, tinted } from './colors';
import { DESK_PATTERNS } from './desk';
import type { Shadow } from './light';
import type { Paper } from './paper';
import type { Random } from './random';
import type { SceneOptions } from './scene';
import { SUBJECTS } from './subjects';

export function randomShadows(random: Random): Shadow[] {
  const shadow = (depth: number, softness: number) => ({
    depth,
    softness,
    direction: random.between(0, 360),
    offset: random.between(-0.1, 0.3),
  });
  const uneven = shadow(random.between(0, 0.4), 1);
  return random.chance(0.3)
    ? [uneven, shadow(random.between(0.15, 0.55), random.pick([0.01, 0.04, 0.15]))]
    : [uneven];
}

export function randomPhotoSize(random: Random, longEdge: number, isWide: boolean): Size {
  const shortEdge = Math.round(longEdge * random.pick([0.75, 0.75, 0.75, 0.5625]));
  return isWide ? { width: longEdge, height: shortEdge } : { width: shortEdge, height: longEdge };
}

function randomCamera(random: Random): Camera {
  const fill = random.chance(0.65) ? random.between(0.75, 1.03) : random.between(0.4, 0.75);
  const slack = (1.08 - fill) * 0.35;
  return {
    tilt: random.between(-8, random.pick([15, 30, 50])),
    pan: random.between(-1, 1) * random.pick([5, 12, 25]),
    spin: random.between(-1, 1) * random.pick([3, 8, 15, 45]),
    lens: random.between(0.58, 0.8),
    fill,
    shift: { x: random.between(-slack, slack), y: random.between(-slack, slack) },
  };
}

/** Some way that this paper might lie on an untidy desk. */
export function sceneAround(paper: Paper, random: Random, longEdge: number): SceneOptions {
  const deskColor = random.chance(0.3) ? tinted(random, random.between(0.65, 0.9), 0.03) : anyColor(random);
  return {
    seed: random.between(0, 2 ** 30) | 0,
    size: randomPhotoSize(random, longEdge, paper.size.width > paper.size.height === random.chance(0.8)),
    paper: { lift: random.between(0.1, 0.5), ...paper },
    camera: randomCamera(random),
    desk: { pattern: random.pick(['plain', ...DESK_PATTERNS]), color: deskColor },
    under: (pen) => clutterDesk(pen, random, paper.size),
    over: (pen) => clutterPaper(pen, random, paper.size),
    shadows: randomShadows(random),
    noise: random.between(0, 10),
  };
}

/** A page, receipt, card, open book or class board, as someone might photograph it. */
export function randomScene(random: Random, longEdge: number): SceneOptions {
  const kind = random.pick([
    'page',
    'page',
    'page',
    'receipt',
    'card',
    'openBook',
    'board',
    'board',
  ] as const);
  const paper = SUBJECTS[kind](random);
  const scene = sceneAround(paper, random, longEdge);
  if (kind !== 'board') return scene;
  return {
    ...scene,
    camera: { ...scene.camera, tilt: random.between(-12, 12), spin: random.between(-4, 4) },
    desk: { pattern: 'plain', color: tinted(random, random.between(0.55, 0.9), 0.05) },
    under: (pen) => frameBoard(pen, random, paper.size),
  };
}
