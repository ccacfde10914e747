import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { deserialize, serialize } from 'node:v8';

import { readMaps, type Maps } from '@/lib/imaging/detect/maps';
import { disposing } from '@/lib/imaging/drawing/disposal';
import type { Graphics } from '@/lib/imaging/drawing/graphics';
import type { Quad } from '@/lib/imaging/geometry';

import { openLabelled, type Label } from './labels';
import { makeUpPicture } from './madeUpPictures';

/** What the shaders saw in one picture, and the labelled photos that it was made from. */
export interface Seen {
  maps: Maps;
  truth: Quad | null;
  used: Label[];
}

function remembered(folder: string | undefined, name: string, make: () => Seen): Seen {
  if (!folder) return make();
  const path = join(folder, `${name}.bin`);
  if (existsSync(path)) return deserialize(readFileSync(path)) as Seen;
  const seen = make();
  mkdirSync(folder, { recursive: true });
  writeFileSync(path, serialize(seen));
  return seen;
}

export function seeLabelled(graphics: Graphics, label: Label, cache?: string): Seen {
  return remembered(cache, basename(label.path), () =>
    disposing((disposeLater) => ({
      maps: readMaps(graphics, disposeLater(openLabelled(graphics, label))),
      truth: label.truth,
      used: [label],
    })),
  );
}

export function seeMadeUp(graphics: Graphics, index: number, labels: Label[], cache?: string): Seen {
  return remembered(cache, String(index), () =>
    disposing((disposeLater) => {
      const { image, truth, used } = makeUpPicture(graphics, index, labels, (label) =>
        disposeLater(openLabelled(graphics, label)),
      );
      return { maps: readMaps(graphics, disposeLater(image)), truth, used };
    }),
  );
}
