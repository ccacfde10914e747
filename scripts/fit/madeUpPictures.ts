import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { sizeOf } from '@/lib/imaging/drawing/pixels';
import { photoToPage, trueAspect } from '@/lib/imaging/flatten/perspective';
import { FULL_FRAME, shrinkToEdge, type Quad, type Size } from '@/lib/imaging/geometry';
import { castShadow } from '@/scripts/scenes/light';
import type { Paper } from '@/scripts/scenes/paper';
import { createPen, type Pen } from '@/scripts/scenes/pen';
import { seededRandom, type Random } from '@/scripts/scenes/random';
import { randomScene, randomShadows, sceneAround } from '@/scripts/scenes/randomScene';
import { drawScene, type SceneOptions } from '@/scripts/scenes/scene';
import { SUBJECTS } from '@/scripts/scenes/subjects';

import type { Label } from './labels';
import { drawGraded, placementKeeping, randomPlacement } from './reframe';

/** A picture to fit on. The caller disposes the image. */
export interface Picture {
  image: SkImage;
  truth: Quad | null;
}

interface Materials {
  graphics: Graphics;
  random: Random;
  longEdge: number;
  /** One of the labelled photos that pass the test. */
  borrow(test: (label: Label) => boolean): Picture;
}

function reframed({ graphics, random, longEdge }: Materials, photo: Picture): Picture {
  const size = sizeOf(photo.image);
  const narrowed = {
    width: size.width * random.between(0.85, 1),
    height: size.height * random.between(0.85, 1),
  };
  const frame = shrinkToEdge(random.chance(0.5) ? narrowed : size, longEdge);
  const { placement, truth } = photo.truth
    ? placementKeeping(random, photo.truth, size, frame)
    : { placement: randomPlacement(random, size, frame, random.between(0, 1)), truth: null };
  const image = graphics.render(frame, (canvas) => {
    const pen = createPen(graphics.skia, canvas);
    drawGraded(pen, random, photo.image, placement);
    for (const shadow of randomShadows(random)) castShadow(pen, frame, shadow);
  });
  return { image, truth };
}

/** A real page, cut out of its photo and flattened. */
function realPaper({ random, borrow }: Materials): Paper {
  const isWhole = (quad: Quad) => quad.every(({ x, y }) => Math.min(x, y) >= 0 && Math.max(x, y) <= 1);
  const { image, truth } = borrow(
    (label) => label.kind === 'flat' || (label.kind !== 'board' && !!label.truth && isWhole(label.truth)),
  );
  const crop = { corners: truth ?? FULL_FRAME, rotation: 0, focalLength: null } as const;
  const size = { width: 250 * trueAspect(sizeOf(image), crop), height: 250 };
  return {
    size,
    color: 'white',
    decorate(pen) {
      // A little enlarged, to leave the old desk behind.
      pen.canvas.translate(-0.02 * size.width, -0.02 * size.height);
      pen.canvas.scale(1.04, 1.04);
      drawGraded(pen, random, image, photoToPage(sizeOf(image), crop, size));
    },
  };
}

function realBackdrop({ random, borrow }: Materials, scene: SceneOptions): SceneOptions {
  const { image } = borrow(({ kind }) => kind === 'none');
  const backdrop = (pen: Pen) =>
    drawGraded(pen, random, image, randomPlacement(random, sizeOf(image), scene.size as Size, 1));
  return { ...scene, desk: { pattern: 'plain', color: 'black' }, backdrop, under: undefined };
}

const anyPaper = (materials: Materials) =>
  materials.random.chance(0.5) ? realPaper(materials) : SUBJECTS.page(materials.random);

function photographed({ graphics }: Materials, scene: SceneOptions): Picture {
  const { image, corners } = drawScene(graphics, scene);
  return { image, truth: corners };
}

const varied = (materials: Materials) =>
  reframed(
    materials,
    materials.borrow(({ truth }) => truth !== null),
  );
const variedNothing = (materials: Materials) =>
  reframed(
    materials,
    materials.borrow(({ kind }) => kind === 'none'),
  );
const drawn = (materials: Materials) =>
  photographed(materials, randomScene(materials.random, materials.longEdge));

function composite(materials: Materials): Picture {
  const scene = sceneAround(realPaper(materials), materials.random, materials.longEdge);
  return photographed(materials, materials.random.chance(0.6) ? realBackdrop(materials, scene) : scene);
}

function drawnOnRealDesk(materials: Materials): Picture {
  const { random, longEdge } = materials;
  const paper = SUBJECTS[random.pick(['page', 'page', 'card', 'receipt', 'openBook'] as const)](random);
  return photographed(materials, realBackdrop(materials, sceneAround(paper, random, longEdge)));
}

function emptyDesk(materials: Materials): Picture {
  const { random, longEdge } = materials;
  const unseen = { size: { width: 210, height: 297 }, color: 'transparent', lift: 0 };
  return { ...photographed(materials, sceneAround(unseen, random, longEdge)), truth: null };
}

function flatScan(materials: Materials): Picture {
  const { random, longEdge } = materials;
  const paper = { ...anyPaper(materials), curl: undefined };
  const size = shrinkToEdge({ width: paper.size.width * 100, height: paper.size.height * 100 }, longEdge);
  const camera = { fill: random.between(1.01, 1.1), spin: random.between(-0.5, 0.5) };
  const shadows = random.chance(0.3) ? randomShadows(random) : [];
  return {
    ...photographed(materials, { size, paper, camera, shadows, desk: { pattern: 'plain', color: 'white' } }),
    truth: null,
  };
}

/** Pictures take their makers from this list in turn. */
const MAKERS = [
  ...[varied, composite, drawn, varied, variedNothing, drawnOnRealDesk, varied, drawn, flatScan, varied],
  ...[varied, composite, drawn, varied, variedNothing, composite, varied, drawn, emptyDesk, varied],
];

/** Draws picture number `index`, and says which labelled photos went into it. */
export function makeUpPicture(
  graphics: Graphics,
  index: number,
  labels: Label[],
  open: (label: Label) => SkImage,
) {
  const random = seededRandom(index);
  const used: Label[] = [];
  function borrow(test: (label: Label) => boolean): Picture {
    const label = random.pick(labels.filter(test));
    // A scene with many photos would otherwise drown out those with one.
    if (!random.chance(labels.filter(({ group }) => group === label.group).length ** -0.4))
      return borrow(test);
    used.push(label);
    return { image: open(label), truth: label.truth };
  }
  const longEdge = random.pick([320, 480, 560, 640]);
  return { ...MAKERS[index % MAKERS.length]({ graphics, random, longEdge, borrow }), used };
}
