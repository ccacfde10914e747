import type { SkImage } from '@shopify/react-native-skia';

import { graphics } from '@/lib/device/graphics/graphics';
import { decodeWhenAllowed } from '@/lib/imaging/import/decode';
import { readFile } from '@/lib/storage/library';

// A decoded 12 MP photo is 48 MB, so only the latest is kept, and any that is still lent. All share one decode.

interface Slot {
  path: string;
  image: Promise<SkImage>;
  /** The slot itself counts as one while it is the current one. */
  holders: number;
}

let current: Slot | null = null;
const inMemory = new Set<Slot>();

const slotOf = (path: string) => [...inMemory].find((slot) => slot.path === path);

export const isInMemory = (path: string) => slotOf(path) !== undefined;

function letGo(slot: Slot): void {
  if (--slot.holders > 0) return;
  inMemory.delete(slot);
  slot.image.then((image) => image.dispose()).catch(() => {});
}

export function forgetPhoto(): void {
  if (current) letGo(current);
  current = null;
}

/** Takes over a photo that is already decoded. */
export function holdPhoto(path: string, image: SkImage | Promise<SkImage>): Slot {
  forgetPhoto();
  current = { path, image: Promise.resolve(image), holders: 1 };
  inMemory.add(current);
  return current;
}

/** The photo stays valid until `release`, even if another takes the slot meanwhile. */
export async function borrowPhoto(path: string): Promise<{ image: SkImage; release(): void }> {
  const decode = async () => decodeWhenAllowed(graphics, await readFile(path));
  const slot = slotOf(path) ?? holdPhoto(path, decode());
  slot.holders++;
  try {
    return { image: await slot.image, release: () => letGo(slot) };
  } catch (error) {
    inMemory.delete(slot);
    throw error;
  }
}

export async function withPhoto<T>(path: string, work: (photo: SkImage) => T): Promise<T> {
  const { image, release } = await borrowPhoto(path);
  try {
    return await graphics.whileAllowed(() => work(image));
  } finally {
    release();
  }
}
