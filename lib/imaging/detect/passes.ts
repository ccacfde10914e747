import type { SkImage } from '@shopify/react-native-skia';

import { imageLayer, shaderLayer, type DrawScope } from '@/lib/imaging/drawing/layer';
import { readPixels } from '@/lib/imaging/drawing/pixels';
import type { Size } from '@/lib/imaging/geometry';

/** A shader over one image, which it knows as `source`, and its uniforms. */
export interface Panel {
  shader: string;
  uniforms: number[];
}

/** Stacks panels of one size, top to bottom, in one picture: each render and read-back has a fixed cost. */
export function renderPanels(scope: DrawScope, source: SkImage, size: Size, panels: Panel[]): SkImage {
  const { graphics, disposeLater } = scope;
  const input = imageLayer(scope, source);
  const paint = disposeLater(graphics.skia.Paint());
  paint.setAntiAlias(false);
  const picture = graphics.render({ width: size.width, height: size.height * panels.length }, (canvas) => {
    for (const { shader, uniforms } of panels) {
      paint.setShader(shaderLayer(scope, shader, [input], uniforms).shader);
      canvas.drawRect(graphics.skia.XYWHRect(0, 0, size.width, size.height), paint);
      canvas.translate(0, size.height);
    }
  });
  return disposeLater(picture);
}

/** The RGBA bytes of each panel. */
export function readPanels(scope: DrawScope, source: SkImage, size: Size, panels: Panel[]): Uint8Array[] {
  const { rgba } = readPixels(renderPanels(scope, source, size, panels));
  const length = size.width * size.height * 4;
  return panels.map((_, index) => rgba.subarray(index * length, (index + 1) * length));
}
