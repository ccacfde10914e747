import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import startCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import type { CanvasKit } from 'canvaskit-wasm';

import { runCommand } from './support/command';

// The mark, in a 100-unit box about the origin: a written page with a leaf's outline, between two crop corners.
const PAGE = 'M-30 38V-8A30 30 0 0 1 0-38H30V8A30 30 0 0 1 0 38Z';
const WRITING = 'M-12-13H16M-17 0H16M-17 13H4';
const CROP_CORNERS = 'M-41-24V-47H-18M41 24V47H18';

interface Icon {
  pixels: number;
  /** How much of the icon's side the mark spans. */
  span: number;
  page: string;
  corners: string;
  ground?: string;
  groundRadius?: number;
}

const ON_BRAND = { page: '#FFFFFF', corners: '#93C5FD' };
// Android may mask anything outside a circle of 61% of an adaptive icon.
const ADAPTIVE = { pixels: 1024, span: 0.45 };
const SPLASH = { pixels: 640, span: 0.8 };
const ICONS: Record<string, Icon> = {
  app: { pixels: 1024, span: 0.64, ...ON_BRAND, ground: '#1D4ED8' },
  favicon: { pixels: 96, span: 0.74, ...ON_BRAND, ground: '#1D4ED8', groundRadius: 20 },
  adaptive: { ...ADAPTIVE, ...ON_BRAND },
  monochrome: { ...ADAPTIVE, page: '#FFFFFF', corners: '#FFFFFF' },
  'splash-light': { ...SPLASH, page: '#1D4ED8', corners: '#60A5FA' },
  'splash-dark': { ...SPLASH, page: '#3B82F6', corners: '#93C5FD' },
};

function draw(kit: CanvasKit, { pixels, span, page, corners, ground, groundRadius = 0 }: Icon): Uint8Array {
  const surface = kit.MakeSurface(pixels, pixels)!;
  const canvas = surface.getCanvas();
  const paint = (colour: string, strokeWidth?: number) => {
    const pen = new kit.Paint();
    pen.setAntiAlias(true);
    pen.setColor(kit.parseColorString(colour));
    if (strokeWidth) {
      pen.setStyle(kit.PaintStyle.Stroke);
      pen.setStrokeWidth(strokeWidth);
      pen.setStrokeCap(kit.StrokeCap.Round);
      pen.setStrokeJoin(kit.StrokeJoin.Round);
    }
    return pen;
  };
  const path = (outline: string) => kit.Path.MakeFromSVGString(outline)!;
  const eraser = paint(page, 4.5);
  eraser.setBlendMode(kit.BlendMode.Clear);

  canvas.clear(kit.TRANSPARENT);
  if (ground)
    canvas.drawRRect(kit.RRectXY([0, 0, pixels, pixels], groundRadius, groundRadius), paint(ground));
  canvas.translate(pixels / 2, pixels / 2);
  canvas.scale((pixels * span) / 100, (pixels * span) / 100);
  canvas.saveLayer();
  canvas.drawPath(path(PAGE), paint(page));
  canvas.drawPath(path(WRITING), eraser);
  canvas.restore();
  canvas.drawPath(path(CROP_CORNERS), paint(corners, 6));
  return surface.makeImageSnapshot().encodeToBytes()!;
}

runCommand(async () => {
  const kit = await startCanvasKit();
  for (const [name, icon] of Object.entries(ICONS)) {
    writeFileSync(join(__dirname, '../assets/icons', `${name}.png`), draw(kit, icon));
  }
});
