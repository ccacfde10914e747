import type { JsiSkImage } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkImage';
import { useLayoutEffect, useRef } from 'react';
import { startMapper, stopMapper } from 'react-native-reanimated';

import type { LiveImageProps } from './liveImageProps';

const DENSITY = 2;

/**
 * Draws in software, straight from the image's pixels. Skia's own Canvas would open a WebGL context, upload
 * the whole photo to it, and keep the photo alive in pictures that it never frees.
 */
export function LiveImage({ image, size: { width, height }, matrix, clip }: LiveImageProps) {
  const element = useRef<HTMLCanvasElement>(null);

  useLayoutEffect(() => {
    const surface = element.current && CanvasKit.MakeSWCanvasSurface(element.current);
    if (!surface) return;
    const canvas = surface.getCanvas();
    const draw = () => {
      canvas.clear(CanvasKit.TRANSPARENT);
      canvas.save();
      canvas.scale(DENSITY, DENSITY);
      const area = clip?.get() ?? { x: 0, y: 0, width, height };
      canvas.clipRect(
        CanvasKit.XYWHRect(area.x, area.y, area.width, area.height),
        CanvasKit.ClipOp.Intersect,
        true,
      );
      canvas.concat(matrix.get());
      const pixels = (image as JsiSkImage).ref;
      canvas.drawImageOptions(pixels, 0, 0, CanvasKit.FilterMode.Linear, CanvasKit.MipmapMode.None);
      canvas.restore();
      surface.flush();
    };
    const mapper = startMapper(draw, [matrix, clip]);
    return () => {
      stopMapper(mapper);
      surface.dispose();
    };
  }, [image, width, height, matrix, clip]);

  return <canvas ref={element} width={width * DENSITY} height={height * DENSITY} style={{ width, height }} />;
}
