import { disposing } from '@/lib/imaging/drawing/disposal';
import type { Size } from '@/lib/imaging/geometry';
import type { Pen } from '@/scripts/scenes/pen';
import type { Random } from '@/scripts/scenes/random';

import { FALLBACK_FAMILY, type Typefaces } from './typefaces';
import { vocabularyOf, wordOf } from './words';

/** A white sheet to be filled in black, in pixels. */
export interface Sheet extends Size {
  pen: Pen;
  random: Random;
  typefaces: Typefaces;
}

interface Type {
  family: string;
  size: number;
  letterSpacing?: number;
  heightMultiplier?: number;
}

const UNWRAPPED = 1e4;
const WITHOUT_SPACES = /^(zh|ja|th|lo|km|my)/;

/** Shapes the text, so that Arabic joins and Indic letters combine. Returns its width. */
export function setText({ pen, typefaces }: Sheet, text: string, x: number, y: number, type: Type): number {
  const { family, size, ...spacing } = type;
  return disposing((disposeLater) => {
    const builder = pen.skia.ParagraphBuilder.Make({ disableHinting: true }, typefaces.provider);
    const fontFamilies = [family, FALLBACK_FAMILY];
    builder.pushStyle({ color: pen.skia.Color('black'), fontFamilies, fontSize: size, ...spacing });
    const paragraph = disposeLater(builder.addText(text).build());
    // The builder has this method in Node, though its type does not.
    disposeLater(builder as typeof builder & { dispose(): void });
    paragraph.layout(UNWRAPPED);
    paragraph.paint(pen.canvas, x, y);
    return paragraph.getLongestLine();
  });
}

/** Prose, or a table with or without rules. */
export function print(sheet: Sheet, language: string): void {
  const { pen, random, width, height } = sheet;
  const size = Math.round(random.between(22, 30));
  const type = {
    family: sheet.typefaces.pick(random, language, 'print'),
    size,
    letterSpacing: random.pick([-0.5, 0, 0, 0, 0.5, 2]),
  };
  const isTable = random.chance(0.45);
  const diction = {
    language,
    figures: random.pick(isTable ? [0.05, 0.2, 0.5, 0.9] : [0, 0.03, 0.1]),
    capitals: language === 'ka' ? 0 : random.pick([0, 0, 0, 0.1, 1]),
    initials: language === 'ka' ? 0 : random.pick([0.08, 0.08, 0.9]),
  };
  const pitch = size * random.between(1.05, isTable ? 2.4 : 1.6);
  const cell = isTable ? size * random.between(5, 11) : width;
  const rule = isTable ? random.pick([0, 0, 1, 2]) : 0;
  for (let y = random.between(0, size); y < height; y += pitch) {
    pen.box('black', 0, y + 0.65 * size - pitch / 2, width, rule);
    for (let x = size / 2; x < width;) {
      const words = Array.from({ length: isTable ? random.pick([1, 1, 2, 3]) : width / size / 2 }, () =>
        wordOf(random, diction),
      );
      const used = setText(sheet, words.join(WITHOUT_SPACES.test(language) ? '' : ' '), x, y, type);
      pen.box('black', x - size / 3, y, rule, pitch);
      x += cell * Math.ceil((Math.max(0, used) + size) / cell);
    }
  }
}

/** Short rows of words and sums, some at twice their height, in the narrow letters of a till. */
export function printReceipt(sheet: Sheet, language: string): void {
  const { pen, random, width, height } = sheet;
  const type = { family: sheet.typefaces.pick(random, language, 'till'), size: random.pick([24, 32]) };
  const diction = { language, figures: 0.15, capitals: random.pick([0, 1]), initials: 0.7 };
  const narrowing = random.between(0.7, 1);
  for (let y = 0; y < height;) {
    const stretch = random.pick([1, 1, 1, 2]);
    pen.canvas.save();
    pen.canvas.translate(0, y);
    pen.canvas.scale(narrowing, stretch);
    for (let x = 10; x < width / narrowing; x += type.size * random.between(0.5, 3))
      x += setText(sheet, wordOf(random, x > width / 2 ? { ...diction, figures: 0.8 } : diction), x, 0, type);
    pen.canvas.restore();
    y += type.size * (stretch + random.between(0.2, 0.8));
  }
}

/** Words in a handwritten typeface, each at its own size and slant. */
export function writeByHand(sheet: Sheet): void {
  const { pen, random, width, height } = sheet;
  const type = { family: sheet.typefaces.pick(random, 'en', 'hand'), size: 30 };
  const diction = { language: 'en', figures: random.pick([0, 0.3]), capitals: 0.05, initials: 0.2 };
  const [pitch, rule] = [random.between(36, 64), random.pick([0, 0.5])];
  for (let y = 0; y < height; y += pitch) {
    pen.box('black', 0, y + type.size, width, rule);
    for (let x = random.between(0, 60); x < width; x += random.between(10, 40)) {
      pen.canvas.save();
      pen.canvas.translate(x, y + random.between(-3, 3));
      pen.canvas.skew(random.between(-0.25, 0.15), random.between(-0.06, 0.06));
      pen.canvas.scale(1, random.between(0.8, 1.25));
      x += setText(sheet, wordOf(random, diction), 0, 0, type);
      pen.canvas.restore();
    }
  }
}

/** Upright characters in columns. */
export function printDownwards(sheet: Sheet, language: string): void {
  const { random, width, height } = sheet;
  const type = {
    family: sheet.typefaces.pick(random, language, 'print'),
    size: 26,
    heightMultiplier: random.between(1, 1.15),
  };
  const pitch = type.size * random.between(1.3, 2);
  for (let x = 10; x < width; x += pitch) {
    const words = Array.from({ length: height / type.size / 4 }, () => random.pick(vocabularyOf(language)));
    setText(sheet, [...words.join('').replace(/ー/g, '｜')].join('\n'), x, 10, type);
  }
}
