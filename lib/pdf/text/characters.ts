export const REPLACEMENT = '\ufffd';

/** Soft hyphens, joiners, direction marks and variation selectors: they steer shaping and leave no ink. */
const INKLESS = '\xad\u034f\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f\ufeff';
const WIN_ANSI = ' -~\xa0-\xff€‚ƒ„…†‡ˆ‰Š‹ŒŽ‘’“”•–—˜™š›œžŸ';

/** Saved logs are full of these, and without its escape character one would print as "[32m". */
const TERMINAL_COLOUR = /\x1b\[[\d;]*m/g;

const inkless = new RegExp(`[${INKLESS}]`);
const beyondHelvetica = new RegExp(
  `[\ud800-\udbff][\udc00-\udfff]|[^${WIN_ANSI}${INKLESS}${REPLACEMENT}\t\n]`,
  'g',
);

export const isInkless = (character: string): boolean => inkless.test(character);

/** Each character in `text` that needs another font than Helvetica, with repeats. */
export const charactersBeyondHelvetica = (text: string): string[] => text.match(beyondHelvetica) ?? [];

/** Accents joined to their letters, one kind of line break, and no control characters but that and the tab. */
export function printable(text: string): string {
  if (!/[^ -~\t\n]/.test(text)) return text;
  return text
    .replace(TERMINAL_COLOUR, '')
    .replace(/\r\n?|[\v\f\x85\u2028\u2029]/g, '\n')
    .replace(/[\0-\b\x0e-\x1f\x7f-\x9f]/g, '')
    .normalize('NFC');
}
