import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';

import type { DrawScope } from '@/lib/imaging/drawing/layer';
import type { Random } from '@/scripts/scenes/random';

import { fontsOf } from './fontPackages';
import { vocabularyOf } from './words';

const HANDWRITTEN =
  /^(Because|Breip|Dancing|Delphine|dkg|Ecolier|femke|Humor|Kaushan|Kristi|Rufscript|SteveHand|Z003)/i;
const FIXED_WIDTH = /Mono|^(OCRB|Inconsolata|DotGothic|unifont|gbsn|gkai|uming|ipag|VL-Gothic|PTM)/;
const STYLES = {
  print: (name: string) => !HANDWRITTEN.test(name),
  hand: (name: string) => HANDWRITTEN.test(name),
  till: (name: string) => FIXED_WIDTH.test(name) && !SLANTED.test(name),
};
/** Symbols, outlines and hairlines in the places of letters. */
const NOT_FOR_TEXT = /D050000L|Symbols|Math|OCRB[EFX]|Quran|Initials|Thin|unifont_/;
const SLANTED = /Ital|Oblique|Slanted|^cmun(.*[io]|sl|st|it|bl|tx)\./;
const LEAST_COVERAGE = 0.97;
/** Always at hand: for the figures and stops that a typeface lacks, and for notes. */
export const FALLBACK_FAMILY = 'NotoSans-Regular.ttf';
export const MUSIC_FAMILY = 'NotoMusic-Regular.ttf';

export interface Typefaces {
  provider: SkTypefaceFontProvider;
  /** The name of a typeface that has a language's letters. */
  pick(random: Random, language: string, style: keyof typeof STYLES): string;
}

/** Without the few foreign ones that every language borrows, which its typefaces need not have. */
function lettersOf(language: string): string[] {
  const letters = [...new Set(vocabularyOf(language).join(''))];
  return letters.filter((letter) => /[a-z]/.test(letter) === (language === 'en'));
}

export function loadTypefaces(
  { graphics: { skia }, disposeLater }: DrawScope,
  packages: string[],
  folder: string,
): Typefaces {
  const provider = disposeLater(skia.TypefaceFontProvider.Make());
  function register(path: string) {
    const face = skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(readFileSync(path)));
    if (!face) throw new Error(`${path} is not a font`);
    provider.registerFont(disposeLater(face), basename(path));
    return { name: basename(path), face };
  }
  const paths = packages.flatMap((name) => fontsOf(name, folder));
  const faces = paths.filter((path) => !NOT_FOR_TEXT.test(basename(path))).map(register);
  for (const path of fontsOf('fonts-noto-core', folder))
    if ([FALLBACK_FAMILY, MUSIC_FAMILY].includes(basename(path)) && !paths.includes(path)) register(path);

  const able = new Map<string, string[]>();
  function ableToWrite(language: string): string[] {
    const letters = lettersOf(language);
    const covering = faces.filter(
      ({ face }) =>
        face.getGlyphIDs(letters.join('')).filter(Boolean).length >= LEAST_COVERAGE * letters.length,
    );
    return covering.map(({ name }) => name);
  }
  return {
    provider,
    pick(random, language, style) {
      const names = able.get(language) ?? ableToWrite(language);
      able.set(language, names);
      const choice = names.filter(STYLES[style]);
      if (choice.length === 0)
        throw new Error(`No font in the style "${style}" writes the language "${language}"`);
      const name = random.pick(choice);
      // Half of all typefaces are slanted, and far less of all print.
      return SLANTED.test(name) ? random.pick(choice) : name;
    },
  };
}
