import type { CanvasKit as Kit, Image } from 'canvaskit-wasm';

import { namedSample, sampleJpeg } from '@/__tests__/support/samplePhotos';

import { leaveInCache, pathOf, readPath } from './disk';
import { nativeError } from './phone';

declare const CanvasKit: Kit;

/** Decodes as the system does, upright. CanvasKit has no HEIC, so the first sample stands for any such photo. */
export function decode(bytes: Uint8Array): Image {
  const isHeic = /^ftyp(hei|mif)/.test(String.fromCharCode(...bytes.subarray(4, 12)));
  const image = CanvasKit.MakeImageFromEncoded(isHeic ? sampleJpeg() : bytes);
  if (!image) throw nativeError('ERR_IMAGE_LOADING_FAILED', 'Could not load the image');
  return image;
}

export const decodeUri = (uri: string) => decode(readPath(pathOf(uri)).bytes);

function scaled(image: Image, width: number, height: number): Image {
  const surface = CanvasKit.MakeSurface(Math.round(width), Math.round(height));
  const { FilterMode, MipmapMode } = CanvasKit;
  surface.getCanvas().scale(surface.width() / image.width(), surface.height() / image.height());
  surface.getCanvas().drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear);
  const result = surface.makeImageSnapshot();
  surface.dispose();
  return result;
}

/** A sample at a size that a CPU, standing in for the phone's GPU, takes through the screens quickly. */
export function smallSample(index = 0) {
  const { name, bytes } = namedSample(index);
  const full = decode(bytes);
  const small = scaled(full, 600, 800);
  const jpeg = small.encodeToBytes(CanvasKit.ImageFormat.JPEG, 90);
  [full, small].forEach((image) => image.delete());
  return { name, bytes: jpeg };
}

/** A bitmap that native modules pass to each other. */
export class ImageRef {
  constructor(readonly image: Image) {}
  scale = 1;
  get width() {
    return this.image.width();
  }
  get height() {
    return this.image.height();
  }
  saveIn(folder: string, format: string, quality: number) {
    const bytes = this.image.encodeToBytes(CanvasKit.ImageFormat[format.toUpperCase()], quality * 100);
    return {
      uri: leaveInCache(folder, format === 'jpeg' ? '.jpg' : `.${format}`, bytes),
      width: this.width,
      height: this.height,
    };
  }
  saveAsync = async ({ format = 'jpeg', compress = 1 } = {}) =>
    this.saveIn('ImageManipulator', format, compress);
  savePictureAsync = async ({ quality = 1 } = {}) => this.saveIn('Camera', 'jpeg', quality);
  release() {
    if (!this.image.isDeleted()) this.image.delete();
  }
}

class Context {
  private size: { width?: number; height?: number } = {};
  constructor(private source: string | ImageRef) {}
  resize(size) {
    this.size = size;
    return this;
  }
  async renderAsync() {
    const image = typeof this.source === 'string' ? decodeUri(this.source) : this.source.image;
    const { width, height } = this.size;
    const scale = width ? width / image.width() : (height ?? image.height()) / image.height();
    const result = scaled(image, image.width() * scale, height ?? image.height() * scale);
    if (typeof this.source === 'string') image.delete();
    return new ImageRef(result);
  }
  release() {}
}

export const ExpoImageManipulator = { Context, manipulate: (source) => new Context(source) };

export const ExpoImage = {
  Image: ImageRef,
  async loadAsync({ uri }, { maxWidth = Infinity, maxHeight = Infinity } = {}) {
    const image = decodeUri(uri);
    const scale = Math.min(1, maxWidth / image.width(), maxHeight / image.height());
    const result = scaled(image, image.width() * scale, image.height() * scale);
    image.delete();
    return new ImageRef(result);
  },
  clearMemoryCache: async () => true,
  clearDiskCache: async () => true,
};
