import { bindWithWire, leafOfBook, stackSheets, tapedNotebook, thicken, windSpiral } from './books';
import { furnishWall, seatClass } from './classroom';
import { CLOTHS, spreadCloth } from './cloths';
import { crossEdges, strew } from '@/scripts/scenes/clutter';
import { anyColor, nearTo, tinted } from '@/scripts/scenes/colors';
import type { Paper } from '@/scripts/scenes/paper';
import type { Pen } from '@/scripts/scenes/pen';
import type { Random } from '@/scripts/scenes/random';
import { randomPhotoSize, sceneAround } from '@/scripts/scenes/randomScene';
import type { SceneOptions } from '@/scripts/scenes/scene';
import { crumple, dropShadow, mixLamps, shadeByArm } from './shading';
import type { SheetBend } from '@/scripts/scenes/sheetBend';
import { cover, framedForm, invoice, letterhead } from './stationery';
import { SUBJECTS } from '@/scripts/scenes/subjects';

export const anySheet = (random: Random): Paper =>
  random.pick([SUBJECTS.page, SUBJECTS.page, SUBJECTS.page, invoice, invoice, SUBJECTS.receipt])(random);

/** The scene with more drawn under the paper or over it. */
function adding(scene: SceneOptions, layer: 'under' | 'over', draw: (pen: Pen) => void): SceneOptions {
  return { ...scene, [layer]: (pen: Pen) => [scene[layer], draw].forEach((part) => part?.(pen)) };
}

/** From 6 to 30 grey levels off the paper, and usually darker. */
const nearlyAsPale = (random: Random, { color }: Paper) =>
  nearTo(random, color, random.between(6, 30) * (random.chance(0.85) ? -1 : 1));

function onPaleDesk(paper: Paper, random: Random, longEdge: number): SceneOptions {
  const scene = sceneAround({ lift: random.pick([0, 0.1, 0.25]), ...paper }, random, longEdge);
  const pattern = random.pick(['plain', 'plain', 'plain', 'stone', 'wood'] as const);
  return { ...scene, desk: { pattern, color: nearlyAsPale(random, paper) } };
}

function anyBend(random: Random): SheetBend {
  return {
    shape: random.pick(['arch', 'liftedEnd', 'folded', 'folded', 'rumpled'] as const),
    slope: random.between(6, 24) * random.pick([1, 1, -1]),
    direction: random.pick([0, 90, 90, 270, random.between(0, 360)]),
    creases: random.pick([[0.5], [1 / 3, 2 / 3], [random.between(0.15, 0.85)]]),
  };
}

function bent(scene: SceneOptions, random: Random, paper: Paper): SceneOptions {
  function decorate(pen: Pen): void {
    pen.canvas.save();
    paper.decorate?.(pen);
    pen.canvas.restore();
    if (random.chance(0.35)) crumple(pen, random, paper.size.height, 200);
  }
  const bends = Array.from({ length: random.pick([1, 1, 2]) }, () => anyBend(random));
  return { ...scene, bends, paper: { ...scene.paper, curl: undefined, decorate } };
}

/** Scenes of the kinds that mislead a detector. Those that suit any sheet can be given one. */
export const HARD_SCENES = {
  darkLetterhead(random, longEdge) {
    const band = tinted(random, random.between(0.08, 0.3), random.pick([0.02, 0.06, 0.2]));
    const scene = sceneAround({ ...letterhead(random, band), lift: random.pick([0, 0.3]) }, random, longEdge);
    if (random.chance(0.3)) return scene;
    const color = nearTo(random, band, random.between(1, 25) * random.pick([-1, 1, 1]));
    return { ...scene, desk: { pattern: random.pick(['plain', 'plain', 'wood'] as const), color } };
  },
  framedForm: (random, longEdge) =>
    (random.chance(0.7) ? onPaleDesk : sceneAround)(framedForm(random), random, longEdge),
  smallTable(random, longEdge, paper = anySheet(random)) {
    const scene = sceneAround({ lift: random.pick([0, 0.1, 0.3]), ...paper }, random, longEdge);
    const { width, height } = paper.size;
    const [left, top, right, bottom] = [0, 1, 2, 3].map(() => random.between(0.2, 0.75));
    const color = random.chance(0.75) ? nearlyAsPale(random, paper) : anyColor(random);
    return {
      ...scene,
      camera: {
        ...scene.camera,
        fill: random.between(0.3, 0.55),
        shift: { x: 0, y: random.between(-0.1, 0.1) },
      },
      under: (pen) =>
        pen.box(color, -left * width, -top * height, (1 + left + right) * width, (1 + top + bottom) * height),
    };
  },
  whiteOnWhite: (random, longEdge, paper = anySheet(random)) => onPaleDesk(paper, random, longEdge),
  patternedCloth(random, longEdge, paper = anySheet(random)) {
    const { checked, striped, flowered } = CLOTHS;
    const color = random.chance(0.7) ? nearlyAsPale(random, paper) : anyColor(random);
    return {
      ...sceneAround(paper, random, longEdge),
      desk: { pattern: 'plain', color },
      under: (pen) =>
        spreadCloth(pen, random, random.pick([checked, checked, checked, striped, flowered]), paper.size),
    };
  },
  bentSheet: (random, longEdge, paper = anySheet(random)) =>
    bent(sceneAround(paper, random, longEdge), random, paper),
  bedsheet(random, longEdge, paper = anySheet(random)) {
    const scene: SceneOptions = {
      ...sceneAround(paper, random, longEdge),
      desk: { pattern: 'plain', color: nearlyAsPale(random, paper) },
      under: (pen) => spreadCloth(pen, random, CLOTHS.crumpled, paper.size),
      over: random.chance(0.6) ? (pen) => mixLamps(pen, random, paper.size) : undefined,
    };
    return random.chance(0.6) ? bent(scene, random, paper) : scene;
  },
  armShadow: (random, longEdge, paper = anySheet(random)) =>
    adding(sceneAround(paper, random, longEdge), 'over', (pen) => shadeByArm(pen, random, paper.size)),
  pageOfBook(random, longEdge) {
    const { paper, rest } = leafOfBook(random);
    const scene = adding(sceneAround(paper, random, longEdge), 'under', rest);
    // The frame cuts the facing page. With both in view, the spread would be the document.
    const shift = { x: random.between(-0.05, 0.05), y: random.between(-0.03, 0.03) };
    const camera = { ...scene.camera, spin: random.between(-8, 8), fill: random.between(0.72, 1), shift };
    return { ...scene, size: randomPhotoSize(random, longEdge, false), camera };
  },
  pad(random, longEdge, paper = random.pick([cover, SUBJECTS.page])(random)) {
    const scene = sceneAround({ ...paper, curl: undefined }, random, longEdge);
    const thick = adding(scene, 'under', (pen) => thicken(pen, random, paper.size));
    return random.chance(0.4) ? adding(thick, 'over', (pen) => bindWithWire(pen, random, paper.size)) : thick;
  },
  deepShadow: (random, longEdge, paper = anySheet(random)) =>
    adding(sceneAround(paper, random, longEdge), 'under', (pen) => dropShadow(pen, random, paper.size)),
  farAway(random, longEdge, paper = random.pick([anySheet, anySheet, cover, SUBJECTS.card])(random)) {
    const scene = (random.chance(0.3) ? onPaleDesk : sceneAround)(paper, random, longEdge);
    const shift = { x: random.between(-0.22, 0.22), y: random.between(-0.25, 0.2) };
    const pose = {
      tilt: random.between(0, 62),
      spin: random.between(-90, 90),
      fill: random.between(0.35, 0.55),
    };
    return { ...scene, camera: { ...scene.camera, ...pose, shift } };
  },
  clutterAcross(random, longEdge, paper = anySheet(random)) {
    const scene = (random.chance(0.3) ? onPaleDesk : sceneAround)(paper, random, longEdge);
    return { ...scene, over: (pen) => crossEdges(pen, random, paper.size) };
  },
  classroom(random, longEdge) {
    const board = SUBJECTS.board(random);
    const scene = sceneAround(board, random, longEdge);
    const pose = { tilt: random.between(-12, 12), pan: random.between(-30, 30), spin: random.between(-4, 4) };
    return {
      ...scene,
      camera: { ...scene.camera, ...pose, fill: random.between(0.55, 1.05) },
      desk: { pattern: 'plain', color: tinted(random, random.between(0.55, 0.9), 0.05) },
      under: (pen) => furnishWall(pen, random, board),
      over: (pen) => seatClass(pen, random, board),
    };
  },
  spiralPad(random, longEdge, paper = SUBJECTS.page(random)) {
    const scene = sceneAround({ ...paper, curl: undefined }, random, longEdge);
    const raised = adding(scene, 'under', (pen) => thicken(pen, random, paper.size));
    return adding(raised, 'over', (pen) => windSpiral(pen, random, paper.size));
  },
  paleSpine(random, longEdge) {
    const color = tinted(random, random.between(0.5, 0.85), 0.04);
    const notebook = tapedNotebook(
      random,
      nearTo(random, color, random.between(8, 35) * random.pick([-1, 1])),
    );
    return { ...sceneAround(notebook, random, longEdge), desk: { pattern: 'plain', color } };
  },
  untidyPile(random, longEdge, paper = SUBJECTS.page(random)) {
    const scene = onPaleDesk(paper, random, longEdge);
    function under(pen: Pen): void {
      strew(pen, random, paper.size);
      stackSheets(pen, random, paper);
    }
    const camera = { ...scene.camera, fill: random.between(0.45, 0.7) };
    return { ...scene, camera, under, over: (pen) => crossEdges(pen, random, paper.size) };
  },
  stackedSheets: (random, longEdge, paper = anySheet(random)) =>
    adding(sceneAround(paper, random, longEdge), 'under', (pen) => stackSheets(pen, random, paper)),
} satisfies Record<string, (random: Random, longEdge: number, paper?: Paper) => SceneOptions>;
