import { JsiSkCanvas } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkCanvas';
import { useLayoutEffect, useRef } from 'react';
import { startMapper, stopMapper } from 'react-native-reanimated';

import { drawPlaced, type LiveImageProps } from './liveDrawing';
import { afterUiThread } from './uiThread';

const DENSITY = 2;

/**
 * Draws in software, straight from the image's pixels. Skia's Canvas would open a WebGL context, upload the
 * whole photo to it, and keep the photo alive in pictures that it never frees.
 */
export function LiveImage({ image, size: { width, height }, placement }: LiveImageProps) {
  const element = useRef<HTMLCanvasElement>(null);

  useLayoutEffect(() => {
    const surface = element.current && CanvasKit.MakeSWCanvasSurface(element.current);
    if (!surface) return;
    const canvas = new JsiSkCanvas(CanvasKit, surface.getCanvas());
    canvas.scale(DENSITY, DENSITY);
    const mapper = startMapper(() => {
      canvas.clear(CanvasKit.TRANSPARENT);
      drawPlaced(canvas, image, placement.get());
      surface.flush();
    }, [placement]);

    return () => {
      stopMapper(mapper);
      afterUiThread(() => surface.dispose());
    };
  }, [image, width, height, placement]);

  return <canvas ref={element} width={width * DENSITY} height={height * DENSITY} style={{ width, height }} />;
}
