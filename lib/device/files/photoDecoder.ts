import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { imageMeta } from 'image-meta';

import type { PlatformDecoder } from '@/lib/imaging/import/photo';

import { withCacheCopy } from './cache';
import { readWhole } from './wholeFiles';

const QUALITY = 0.95;

async function convert(uri: string, maxEdge: number, format: SaveFormat): Promise<string> {
  const held: { release(): void }[] = [];
  try {
    // The manipulator would decode at full size; expo-image's loader shrinks while it decodes.
    const loaded = await Image.loadAsync(uri, { maxWidth: maxEdge, maxHeight: maxEdge });
    held.push(loaded);
    const context = ImageManipulator.manipulate(loaded);
    held.push(context);
    const upright = await context.renderAsync();
    held.push(upright);
    return (await upright.saveAsync({ format, compress: QUALITY })).uri;
  } finally {
    held.forEach((native) => native.release());
    // That loader always leaves a copy in its disk cache.
    await Image.clearDiskCache();
  }
}

/** A picture on disk as upright bytes that Skia can read. Only the small result passes through JavaScript. */
export async function shrinkAtUri(
  uri: string,
  maxEdge: number,
  format = SaveFormat.JPEG,
): Promise<Uint8Array> {
  const converted = new File(await convert(uri, maxEdge, format));
  try {
    return await readWhole(converted);
  } finally {
    converted.delete();
  }
}

export const decodeOnDevice: PlatformDecoder = async (bytes, maxEdge) => {
  const { type } = imageMeta(bytes);
  // Android's JPEG encoder turns transparency black.
  const format = type === 'png' || type === 'webp' ? SaveFormat.PNG : SaveFormat.JPEG;
  const source = { name: `photo.${type}`, read: async () => bytes };
  return withCacheCopy(source, (uri) => shrinkAtUri(uri, maxEdge, format));
};
