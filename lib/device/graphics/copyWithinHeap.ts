import type { CanvasKit, Image } from 'canvaskit-wasm';

/** The image's pixels in CanvasKit's memory. Skia's own copy goes by a JavaScript array, 48 MB for a photo. */
export function copyWithinHeap(canvasKit: CanvasKit, image: Image): Image {
  const layout = { ...image.getImageInfo(), colorSpace: image.getColorSpace() };
  const rowBytes = 4 * layout.width;
  const pixels = canvasKit.Malloc(Uint8Array, rowBytes * layout.height);
  const surface = canvasKit.MakeRasterDirectSurface(layout, pixels, rowBytes);
  try {
    if (!surface || !image.readPixels(0, 0, layout, pixels)) throw new Error('Skia could not read an image');
    return surface.makeImageSnapshot();
  } finally {
    surface?.delete();
    layout.colorSpace?.delete();
    canvasKit.Free(pixels);
  }
}
