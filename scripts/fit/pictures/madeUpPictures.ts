import { createHash } from 'node:crypto';

import type { SkImage } from '@shopify/react-native-skia';

import type { DrawScope } from '@/lib/imaging/drawing/layer';
import { scaleToEdge } from '@/lib/imaging/geometry';
import { crossEdges, strew } from '@/scripts/scenes/clutter';
import { anySheet, HARD_SCENES } from '@/scripts/scenes/hard/hardScenes';
import { SHEET_MILLIMETRES } from '@/scripts/scenes/paper';
import type { Pen } from '@/scripts/scenes/pen';
import { seededRandom } from '@/scripts/scenes/random';
import { randomScene, randomShadows, sceneAround } from '@/scripts/scenes/randomScene';
import { drawScene, type SceneOptions } from '@/scripts/scenes/scene';
import { drawScreenshot } from '@/scripts/scenes/hard/screenshot';
import { mixLamps, shadeByArm } from '@/scripts/scenes/hard/shading';
import { cover, framedForm, invoice, letterhead } from '@/scripts/scenes/hard/stationery';
import { ink, SUBJECTS } from '@/scripts/scenes/subjects';

import { bareDesk, realBackdrop, realPaper, reframed, type Materials, type Picture } from './borrowed';
import type { Label } from '@/scripts/fit/labels';

type Maker = (materials: Materials) => Picture;

function photographed({ graphics }: Materials, scene: SceneOptions): Picture {
  const { image, corners } = drawScene(graphics, scene);
  return { image, truth: corners, isFlat: false };
}

const anyDocument: Maker = ({ borrow }) => borrow(({ truth }) => truth !== null);
const noDocument: Maker = ({ borrow }) => borrow(({ kind }) => kind === 'none');
const varied: Maker = (materials) => reframed(materials, anyDocument(materials));
const variedNothing: Maker = (materials) => reframed(materials, noDocument(materials));
const disturbed: Maker = (materials) =>
  reframed(
    materials,
    anyDocument(materials),
    materials.random.pick([crossEdges, crossEdges, shadeByArm, mixLamps]),
  );
const drawn: Maker = (materials) =>
  photographed(materials, randomScene(materials.random, materials.longEdge));

const composite: Maker = (materials) => {
  const scene = sceneAround(realPaper(materials), materials.random, materials.longEdge);
  return photographed(materials, materials.random.chance(0.6) ? realBackdrop(materials, scene) : scene);
};

const drawnOnRealDesk: Maker = (materials) => {
  const { random, longEdge } = materials;
  const paper = random.pick([anySheet, anySheet, cover, SUBJECTS.card, SUBJECTS.openBook])(random);
  return photographed(materials, realBackdrop(materials, sceneAround(paper, random, longEdge)));
};

/** As square and even as a screenshot, and still a page on a desk. It may be blank. */
const fromCopyStand: Maker = (materials) => {
  const { random, longEdge } = materials;
  const sheet = random.pick([anySheet, anySheet, SUBJECTS.card])(random);
  const paper = random.chance(0.3) ? { ...sheet, decorate: undefined } : sheet;
  const { seed, size, desk } = sceneAround(paper, random, longEdge);
  return photographed(materials, { seed, size, desk, paper, camera: { fill: random.between(0.55, 0.95) } });
};

const emptyDesk: Maker = (materials) => {
  const { random, longEdge } = materials;
  const paper = { size: SHEET_MILLIMETRES.a4, color: 'transparent', lift: 0 };
  const scene = (random.chance(0.15) ? HARD_SCENES.patternedCloth : HARD_SCENES.armShadow)(random, longEdge);
  const over = random.chance(0.2) ? scene.over : (pen: Pen) => strew(pen, random, paper.size);
  return { ...photographed(materials, { ...scene, paper, over }), truth: null };
};

const flatScan: Maker = (materials) => {
  const { random, longEdge } = materials;
  const real = () => realPaper(materials);
  const headed = () => letterhead(random, ink(random));
  const paper = {
    ...random.pick([real, real, SUBJECTS.page, SUBJECTS.page, invoice, framedForm, headed])(random),
    curl: undefined,
  };
  const scene: SceneOptions = {
    size: scaleToEdge(paper.size, longEdge),
    paper,
    camera: { fill: random.between(1.01, 1.06), spin: random.between(-0.5, 0.5) },
    shadows: random.chance(0.2) ? randomShadows(random) : [],
    desk: { pattern: 'plain', color: 'white' },
  };
  return { ...photographed(materials, scene), truth: null, isFlat: true };
};

const screenshot: Maker = ({ graphics, random, longEdge }) => ({
  image: drawScreenshot(graphics, random, longEdge),
  truth: null,
  isFlat: true,
});

const hard =
  (kind: keyof typeof HARD_SCENES, shareReal = 0.4): Maker =>
  (materials) => {
    const { random, longEdge } = materials;
    const paper = random.chance(shareReal) ? realPaper(materials) : undefined;
    return photographed(materials, HARD_SCENES[kind](random, longEdge, paper));
  };

/** Each kind's maker, and how many pictures it makes. */
const KINDS = {
  varied: [varied, 1800],
  disturbed: [disturbed, 400],
  composite: [composite, 400],
  drawn: [drawn, 500],
  drawnOnRealDesk: [drawnOnRealDesk, 200],
  fromCopyStand: [fromCopyStand, 200],
  variedNothing: [variedNothing, 300],
  bareDesk: [bareDesk, 200],
  emptyDesk: [emptyDesk, 400],
  flatScan: [flatScan, 300],
  screenshot: [screenshot, 200],
  darkLetterhead: [hard('darkLetterhead', 0), 200],
  framedForm: [hard('framedForm', 0), 200],
  pageOfBook: [hard('pageOfBook', 0), 200],
  smallTable: [hard('smallTable'), 200],
  whiteOnWhite: [hard('whiteOnWhite'), 200],
  patternedCloth: [hard('patternedCloth'), 400],
  bentSheet: [hard('bentSheet'), 400],
  bedsheet: [hard('bedsheet'), 200],
  armShadow: [hard('armShadow'), 200],
  deepShadow: [hard('deepShadow'), 200],
  farAway: [hard('farAway'), 200],
  pad: [hard('pad'), 200],
  clutterAcross: [hard('clutterAcross'), 200],
  stackedSheets: [hard('stackedSheets'), 200],
  classroom: [hard('classroom', 0), 400],
  spiralPad: [hard('spiralPad', 0.2), 200],
  paleSpine: [hard('paleSpine', 0), 150],
  untidyPile: [hard('untidyPile', 0.2), 150],
} satisfies Record<string, [Maker, number]>;

export interface Recipe {
  /** Also its seed, so that adding a kind leaves the other pictures as they were. */
  name: string;
  make: Maker;
}

export const RECIPES: Recipe[] = Object.entries(KINDS).flatMap(([kind, [make, count]]) =>
  Array.from({ length: count }, (_, number) => ({ name: `${kind}-${number}`, make })),
);

export const randomFor = (name: string) =>
  seededRandom(createHash('sha1').update(name).digest().readInt32LE());

/** Draws a picture, and says which labelled photos went into it. The caller disposes the image. */
export function makeUpPicture(
  scope: DrawScope,
  { name, make }: Recipe,
  labels: Label[],
  open: (label: Label) => SkImage,
) {
  const random = randomFor(name);
  const used: Label[] = [];
  function borrow(test: (label: Label) => boolean): Picture {
    const label = random.pick(labels.filter(test));
    // A scene with many photos would otherwise drown out those with one.
    if (!random.chance(labels.filter(({ group }) => group === label.group).length ** -0.4))
      return borrow(test);
    used.push(label);
    return { ...label, image: open(label) };
  }
  const longEdge = random.pick([448, 560, 640, 768]);
  return { ...make({ ...scope, random, longEdge, borrow }), used };
}
