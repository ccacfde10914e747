import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { imageLayer, inDrawScope, type DrawScope } from '@/lib/imaging/drawing/layer';
import { distance, inWholePixels, scaled, type Point, type Size } from '@/lib/imaging/geometry';

import type { View } from './camera';
import { drawSheet, outlineOf, USUAL_LIFT, type Paper } from './paper';
import { createPen, type Pen } from './pen';
import { gridOver, type Surface } from './sheetBend';

const CELLS = 120;
/** Clear millimetres around the sheet. A mesh's own edge is jagged, so the paper's edge lies inside it. */
const RIM = 1;
/** How far a shadow falls from what casts it, for each millimetre of height. */
const SHADOW_FALL = { x: 0.25, y: 0.35 };
/** The share of the light that comes from the lamp. The rest comes from all sides. */
const DIRECT_LIGHT = 0.45;
const TRIANGLE_STRIP = 1;
const MODULATE = 13;
const NORMAL_BLUR = 0;

function lightAt(surface: Surface, { x, y }: Point): number {
  const here = surface({ x, y });
  const [a, b] = [surface({ x: x + 1, y }), surface({ x, y: y + 1 })].map((next) => [
    next.x - here.x,
    next.y - here.y,
    next.rise - here.rise,
  ]);
  const normal = [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
  const facing =
    (normal[2] - normal[0] * SHADOW_FALL.x - normal[1] * SHADOW_FALL.y) /
    (Math.hypot(...normal) * Math.hypot(SHADOW_FALL.x, SHADOW_FALL.y, 1));
  return 1 - DIRECT_LIGHT * (1 - Math.max(0, facing));
}

function shadeDesk({ disposeLater }: DrawScope, pen: Pen, paper: Paper, surface: Surface, view: View): void {
  const outline = outlineOf(paper)
    .map(surface)
    .map(({ x, y, rise }) =>
      view.project({ x: x + (rise + 1) * SHADOW_FALL.x, y: y + (rise + 1) * SHADOW_FALL.y, rise: 0 }),
    );
  const softness = distance(view.corners[0], view.corners[2]) / 250;
  pen.withPaint(`rgba(0,0,0,${Math.min(1, 1.5 * (paper.lift ?? USUAL_LIFT)).toFixed(3)})`, (paint) => {
    paint.setMaskFilter(disposeLater(pen.skia.MaskFilter.MakeBlur(NORMAL_BLUR, softness, false)));
    pen.canvas.drawPath(disposeLater(pen.skia.Path.Polygon(outline, true)), paint);
  });
}

/** The flat sheet within its rim, with as much detail as its nearest side has in the photo. */
function flatSheet(scope: DrawScope, paper: Paper, rimmed: Size, { corners }: View) {
  const { graphics, disposeLater } = scope;
  const { width, height } = paper.size;
  const detail = corners.map(
    (from, side) => distance(from, corners[(side + 1) % 4]) / (side % 2 ? height : width),
  );
  const size = inWholePixels(scaled(rimmed, Math.max(...detail)));
  const image = graphics.render(size, (canvas) => {
    canvas.scale(size.width / rimmed.width, size.height / rimmed.height);
    canvas.translate(RIM, RIM);
    drawSheet(createPen(graphics.skia, canvas), paper);
  });
  return imageLayer(scope, disposeLater(image), rimmed, 'bilinear');
}

/** Draws the bent paper, its shadow and its print, in the photo's pixels. No part may hide another. */
export function layBentPaper(graphics: Graphics, pen: Pen, paper: Paper, surface: Surface, view: View): void {
  const rimmed = { width: paper.size.width + 2 * RIM, height: paper.size.height + 2 * RIM };
  const nodes = gridOver(rimmed, CELLS).map((inPicture) => {
    const onPaper = { x: inPicture.x - RIM, y: inPicture.y - RIM };
    const light = lightAt(surface, onPaper);
    return {
      inPicture,
      inPhoto: view.project(surface(onPaper)),
      shade: Float32Array.of(light, light, light, 1),
    };
  });
  inDrawScope(graphics, (scope) => {
    shadeDesk(scope, pen, paper, surface, view);
    const paint = scope.disposeLater(pen.skia.Paint());
    paint.setShader(flatSheet(scope, paper, rimmed, view).shader);
    for (let row = 0; row < CELLS; row++) {
      const strip = Array.from(
        { length: 2 * (CELLS + 1) },
        (_, at) => nodes[(row + (at % 2)) * (CELLS + 1) + Math.floor(at / 2)],
      );
      const mesh = pen.skia.MakeVertices(
        TRIANGLE_STRIP,
        strip.map(({ inPhoto }) => inPhoto),
        strip.map(({ inPicture }) => inPicture),
        strip.map(({ shade }) => shade),
      );
      pen.canvas.drawVertices(scope.disposeLater(mesh), MODULATE, paint);
    }
  });
}
