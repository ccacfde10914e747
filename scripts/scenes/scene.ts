import type { SkImage } from '@shopify/react-native-skia';

import { toFractions, type Quad, type Size } from '@/lib/imaging/geometry';
import type { Graphics } from '@/lib/imaging/graphics';

import { aimCamera, type Camera } from './camera';
import { drawDesk, type Desk } from './desk';
import { addNoise, castShadow, type Shadow } from './light';
import { PAPER_SIZES, printPaper, type Paper } from './paper';
import { createPen } from './pen';
import { seededRandom } from './random';

export interface SceneOptions {
  seed?: number;
  /** Of the photo, at most 4096 px a side. */
  size?: Size;
  paper?: Partial<Paper>;
  camera?: Partial<Camera>;
  desk?: Desk;
  shadows?: Shadow[];
  /** Sensor grain, in grey levels. */
  noise?: number;
}

export interface Scene {
  /** The caller disposes it. */
  image: SkImage;
  /** Where the paper's corners are, as fractions, clockwise from the paper's own top left. */
  corners: Quad;
}

const LEVEL_CAMERA: Camera = { tilt: 0, pan: 0, spin: 0, lens: 0.63, fill: 0.8, shift: { x: 0, y: 0 } };

/** Photographs a drawn page on a drawn desk through a pinhole camera. */
export function drawScene(graphics: Graphics, options: SceneOptions = {}): Scene {
  const { size = { width: 1500, height: 2000 }, desk = { pattern: 'wood', color: '#9A6B43' } } = options;
  const paper: Paper = { size: PAPER_SIZES.a4, color: '#F4F2EC', ...options.paper };
  const random = seededRandom(options.seed ?? 1);
  const view = aimCamera({ ...LEVEL_CAMERA, ...options.camera }, paper.size, size);
  const { width, height } = paper.size;
  const image = graphics.render(size, (canvas) => {
    const pen = createPen(graphics.skia, canvas);
    canvas.save();
    canvas.concat(view.matrix);
    drawDesk(pen, desk, paper.size, random);
    for (let ring = 1; ring <= 6; ring++) {
      const spread = (ring * width) / 700;
      pen.box('rgba(0,0,0,0.035)', -spread / 3, 0, width + spread * 1.2, height + spread, spread);
    }
    pen.box(paper.color, 0, 0, width, height);
    canvas.clipRect(graphics.skia.XYWHRect(0, 0, width, height), 1, true);
    printPaper(pen, paper);
    canvas.restore();
    for (const shadow of options.shadows ?? []) castShadow(pen, size, shadow);
    if (options.noise) addNoise(pen, options.noise, random);
  });
  return { image, corners: toFractions(view.corners, size) };
}
