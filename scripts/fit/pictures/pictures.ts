import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';

import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { encodeJpeg } from '@/lib/imaging/drawing/jpeg';
import { inDrawScope } from '@/lib/imaging/drawing/layer';

import { openLabelled, type Label } from '@/scripts/fit/labels';
import { makeUpPicture, randomFor, RECIPES, type Recipe } from './madeUpPictures';
import { viewsOf, type View } from './views';

const QUALITY = 90;

/** Draws every recipe and looks at it, or reads from the folder `cache` what was seen before. */
export function gatherViews(graphics: Graphics, labels: Label[], cache?: string): View[] {
  const opened = new Map<Label, SkImage>();
  function open(label: Label): SkImage {
    const image = opened.get(label) ?? openLabelled(graphics, label);
    opened.set(label, image);
    return image;
  }
  const see = (recipe: Recipe) =>
    inDrawScope(graphics, (scope) => {
      const { image, truth, isFlat, used } = makeUpPicture(scope, recipe, labels, open);
      const jpeg = encodeJpeg(scope.disposeLater(image), QUALITY);
      const groups = used.map(({ group }) => group);
      return viewsOf(graphics, { jpeg, truth, isFlat, groups }, randomFor(`views of ${recipe.name}`));
    });

  if (cache) mkdirSync(cache, { recursive: true });
  const views = RECIPES.flatMap((recipe) => {
    if (!cache) return see(recipe);
    const path = join(cache, `${recipe.name}.bin`);
    if (!existsSync(path)) writeFileSync(path, serialize(see(recipe)));
    return deserialize(readFileSync(path)) as View[];
  });
  for (const image of opened.values()) image.dispose();
  return views;
}
