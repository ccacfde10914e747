import type { CanvasKit as Kit } from 'canvaskit-wasm';

import { system } from './appState';
import { isIos, phone } from './phone';

declare const CanvasKit: Kit;

const fromWeb = (name: string) =>
  jest.requireActual(`@shopify/react-native-skia/lib/module/skia/web/${name}`)[name];

const isDropped = () => (isIos && system.appState === 'background') || phone.droppedDrawings-- > 0;

/**
 * A phone's surfaces have no colour space, so an image's numbers are drawn as they are. CanvasKit always has
 * one, so here an image with a profile is relabelled as sRGB, except on a Display P3 surface.
 */
function ignoreProfiles() {
  const [JsiSkImage, JsiSkPaint] = [fromWeb('JsiSkImage'), fromWeb('JsiSkPaint')];
  const { makeShaderOptions } = JsiSkImage.prototype;
  JsiSkImage.prototype.makeShaderOptions = function (...args) {
    requireTexture(this.width(), this.height());
    const managed = makeShaderOptions.apply(this, args);
    const { SRGB, Equals } = CanvasKit.ColorSpace;
    const colorSpace = this.ref.getColorSpace();
    if (!colorSpace || Equals(colorSpace, SRGB)) return managed;
    const layout = { ...this.ref.getImageInfo(), colorType: CanvasKit.ColorType.RGBA_8888 };
    const numbers = this.ref.readPixels(0, 0, { ...layout, colorSpace });
    const relabelled = CanvasKit.MakeImage({ ...layout, colorSpace: SRGB }, numbers, 4 * layout.width);
    const shader = makeShaderOptions.apply(new JsiSkImage(CanvasKit, relabelled), args);
    relabelled.delete();
    return Object.assign(shader, { managed });
  };
  const { setShader } = JsiSkPaint.prototype;
  JsiSkPaint.prototype.setShader = function (shader) {
    this.managedShader = shader?.managed;
    setShader.call(this, shader);
  };
}

/** A phone's `readPixels` names no colour space, so it gives an image's numbers as they are. */
function readStoredNumbers() {
  const { prototype } = fromWeb('JsiSkImage');
  const { readPixels } = prototype;
  prototype.readPixels = function (x, y, layout) {
    const colorSpace = this.ref.getColorSpace();
    const { ColorSpace, ColorType, AlphaType } = CanvasKit;
    if (!colorSpace || ColorSpace.Equals(colorSpace, ColorSpace.SRGB))
      return readPixels.call(this, x, y, layout);
    const types = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
    return this.ref.readPixels(x, y, { ...layout, ...types, colorSpace });
  };
}

/** The least that a phone's GPU takes. It would draw nothing, where this throws. */
function requireTexture(width: number, height: number) {
  if (Math.max(width, height) > 4096) throw new Error(`No texture can be ${width} × ${height}`);
}

function makeOffscreen(width: number, height: number, options?: { colorSpace: string }) {
  requireTexture(width, height);
  phone.onDraw({ width, height });
  const { ColorSpace, ColorType, AlphaType } = CanvasKit;
  const isP3 = options?.colorSpace === 'display-p3';
  const colorSpace = isP3 ? ColorSpace.DISPLAY_P3 : ColorSpace.SRGB;
  const layout = { width, height, colorSpace, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  const pixels = CanvasKit.Malloc(Uint8Array, 4 * width * height);
  const native = CanvasKit.MakeRasterDirectSurface(layout, pixels, 4 * width);
  const surface = new (fromWeb('JsiSkSurface'))(CanvasKit, native);
  const canvas = surface.getCanvas();
  const [drawPaint, snapshot] = [canvas.drawPaint.bind(canvas), surface.makeImageSnapshot.bind(surface)];
  canvas.drawPaint = (paint) => {
    if (isP3 && paint.managedShader) paint.setShader(paint.managedShader);
    drawPaint(paint);
  };
  return Object.assign(surface, {
    getCanvas: () => canvas,
    makeImageSnapshot() {
      // Work that the GPU refuses raises no error, and leaves the texture as it was made.
      if (isDropped()) canvas.clear(CanvasKit.TRANSPARENT);
      return snapshot();
    },
    dispose() {
      native.delete();
      CanvasKit.Free(pixels);
    },
  });
}

/** The library's JavaScript over CanvasKit, changed to behave as its native side does. */
export function nativeSkia() {
  const skia = jest.requireActual('@shopify/react-native-skia/lib/module/mock').Mock(CanvasKit);
  const { Data, Surface } = skia.Skia;
  const fromBytes = Data.fromBytes.bind(Data);
  // On phones this reads the whole buffer, whatever part of it the array covers.
  Data.fromBytes = (bytes: Uint8Array) => fromBytes(new Uint8Array(bytes.buffer));
  Surface.MakeOffscreen = makeOffscreen;
  ignoreProfiles();
  readStoredNumbers();
  // The views draw nothing here, but the pictures meant for them are really recorded.
  globalThis.SkiaViewApi = { setJsiProperty: (_view, _name, picture) => picture && phone.picturesDrawn++ };
  return skia;
}
