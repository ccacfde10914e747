import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { FULL_FRAME, mapQuad, toPixels, type Point, type Quad, type Size } from '@/lib/imaging/geometry';

import { layBentPaper } from './bentPaper';
import { aimCamera, type Camera } from './camera';
import { drawDesk, type Desk } from './desk';
import { addNoise, castShadow, tintByLamp, type Shadow } from './light';
import { SHEET_MILLIMETRES, layPaper, type Paper } from './paper';
import { createPen, type Pen } from './pen';
import { seededRandom } from './random';
import { bendSheet, type SheetBend } from './sheetBend';

export interface SceneOptions {
  seed?: number;
  /** Of the photo, at most 4096 px a side. */
  size?: Size;
  paper?: Partial<Paper>;
  /** Lifts the paper off the desk, print and all. Several bends add up. */
  bends?: SheetBend[];
  camera?: Partial<Camera>;
  desk?: Desk;
  /** Drawn over the desk, in the photo's pixels. */
  backdrop?: (pen: Pen) => void;
  /** What lies under the paper and over it, drawn in millimetres from its top left. */
  under?: (pen: Pen) => void;
  over?: (pen: Pen) => void;
  shadows?: Shadow[];
  /** The colour of the light. */
  lamp?: string;
  /** Sensor grain, in grey levels. */
  noise?: number;
}

export interface Scene {
  /** The caller disposes it. */
  image: SkImage;
  /** Where the paper's corners are, as fractions, clockwise from the paper's own top left. */
  corners: Quad;
  /** Where a point of the paper is, as fractions of the photo. */
  locate(millimetres: Point): Point;
}

const LEVEL_CAMERA: Camera = { tilt: 0, pan: 0, spin: 0, lens: 0.63, fill: 0.8, shift: { x: 0, y: 0 } };

/** Photographs a drawn page on a drawn desk through a pinhole camera. */
export function drawScene(graphics: Graphics, options: SceneOptions = {}): Scene {
  const { size = { width: 1500, height: 2000 }, desk = { pattern: 'wood', color: '#9A6B43' } } = options;
  const paper: Paper = { size: SHEET_MILLIMETRES.a4, color: '#F4F2EC', ...options.paper };
  const random = seededRandom(options.seed ?? 1);
  const view = aimCamera({ ...LEVEL_CAMERA, ...options.camera }, paper.size, size);
  const { bends = [] } = options;
  const surface = bendSheet(paper.size, bends, random);
  const locate = (millimetres: Point) => {
    const { x, y } = view.project(surface(millimetres));
    return { x: x / size.width, y: y / size.height };
  };
  const image = graphics.render(size, (canvas) => {
    const pen = createPen(graphics.skia, canvas);
    const onDesk = (draw?: (pen: Pen) => void) => {
      canvas.save();
      canvas.concat(view.matrix);
      draw?.(pen);
      canvas.restore();
    };
    onDesk(() => drawDesk(pen, desk, paper.size, random));
    options.backdrop?.(pen);
    onDesk(options.under);
    if (bends.length > 0) layBentPaper(graphics, pen, paper, surface, view);
    else onDesk(() => layPaper(pen, paper));
    onDesk(options.over);
    for (const shadow of options.shadows ?? []) castShadow(pen, size, shadow);
    if (options.lamp) tintByLamp(pen, options.lamp);
    if (options.noise) addNoise(pen, options.noise, random);
  });
  return { image, corners: mapQuad(toPixels(FULL_FRAME, paper.size), locate), locate };
}
