import { readFileSync } from 'node:fs';

import type { SkCanvas, SkPaint, SkPath, SkTypeface } from '@shopify/react-native-skia';

import type { SkiaApi } from '@/lib/imaging/drawing/graphics';
import type { Point } from '@/lib/imaging/geometry';

const FONT_FILES = {
  regular: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  bold: '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
};
export type Weight = keyof typeof FONT_FILES;
const STROKE_STYLE = 1;
const ROUND_CAP = 1;
const INTERSECT = 1;
/** Glyphs are shaped at this size and scaled, because Skia rounds the advances of tiny text. */
const SHAPING_SIZE = 100;

const typefaces = new WeakMap<SkiaApi, Partial<Record<Weight, SkTypeface>>>();

function typeface(skia: SkiaApi, weight: Weight): SkTypeface | undefined {
  const loaded = typefaces.get(skia) ?? {};
  typefaces.set(skia, loaded);
  const data = () => skia.Data.fromBytes(new Uint8Array(readFileSync(require.resolve(FONT_FILES[weight]))));
  return (loaded[weight] ??= skia.Typeface.MakeFreeTypeFaceFromData(data()) ?? undefined);
}

export type Pen = ReturnType<typeof createPen>;

/** Short drawing calls that free what they allocate. Colours are CSS colours. */
export function createPen(skia: SkiaApi, canvas: SkCanvas) {
  function withPaint(color: string, draw: (paint: SkPaint) => void): void {
    const paint = skia.Paint();
    paint.setAntiAlias(true);
    paint.setColor(skia.Color(color));
    draw(paint);
    paint.dispose();
  }
  function withPath(points: readonly Point[], draw: (path: SkPath) => void): void {
    const path = skia.Path.MakeFromSVGString(
      `M${points.map(({ x, y }) => `${x.toFixed(4)} ${y.toFixed(4)}`).join('L')}`,
    );
    if (path) draw(path);
    path?.dispose();
  }
  return {
    skia,
    canvas,
    withPaint,
    box(color: string, x: number, y: number, width: number, height: number, radius = 0) {
      const shape = skia.RRectXY(skia.XYWHRect(x, y, width, height), radius, radius);
      withPaint(color, (paint) => canvas.drawRRect(shape, paint));
    },
    shape(color: string, points: readonly Point[]) {
      withPaint(color, (paint) => withPath(points, (path) => canvas.drawPath(path, paint)));
    },
    within(outline: readonly Point[], draw: () => void) {
      canvas.save();
      withPath(outline, (path) => canvas.clipPath(path, INTERSECT, true));
      draw();
      canvas.restore();
    },
    stroke(color: string, width: number, points: readonly Point[]) {
      withPaint(color, (paint) => {
        paint.setStyle(STROKE_STYLE);
        paint.setStrokeCap(ROUND_CAP);
        paint.setStrokeWidth(width);
        withPath(points, (path) => canvas.drawPath(path, paint));
      });
    },
    text(color: string, text: string, x: number, baseline: number, size: number, weight: Weight = 'regular') {
      const font = skia.Font(typeface(skia, weight), SHAPING_SIZE);
      canvas.save();
      canvas.translate(x, baseline);
      canvas.scale(size / SHAPING_SIZE, size / SHAPING_SIZE);
      withPaint(color, (paint) => canvas.drawText(text, 0, 0, paint, font));
      canvas.restore();
      font.dispose();
    },
  };
}
