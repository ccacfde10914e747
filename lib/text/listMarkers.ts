import type { Attributes } from './walkHtml';

const ROMAN_DIGITS = Object.entries({
  m: 1000,
  cm: 900,
  d: 500,
  cd: 400,
  c: 100,
  xc: 90,
  l: 50,
  xl: 40,
  x: 10,
  ix: 9,
  v: 5,
  iv: 4,
  i: 1,
});
const LARGEST_ROMAN = 3999;

function roman(count: number): string {
  const [digit, value] = ROMAN_DIGITS.find(([, worth]) => worth <= count) ?? [];
  return value ? digit + roman(count - value) : '';
}

function letters(count: number): string {
  return count > 0
    ? letters(Math.floor((count - 1) / 26)) + String.fromCharCode(97 + ((count - 1) % 26))
    : '';
}

function numeral(count: number, type = '1'): string {
  if (!/^[ai]$/i.test(type) || count < 1 || count > LARGEST_ROMAN) return String(count);
  const lower = /a/i.test(type) ? letters(count) : roman(count);
  return type === type.toLowerCase() ? lower : lower.toUpperCase();
}

export function wholeNumber(attribute: string | undefined, otherwise: number): number {
  const value = parseInt(attribute ?? '', 10);
  return Number.isSafeInteger(value) ? value : otherwise;
}

export type NextMarker = (item: Attributes) => string;

export const bullet: NextMarker = () => '•';

/** Numbers an `ol`'s items as a browser would, since the text around it may refer to them. */
export function numbering(list: Attributes): NextMarker {
  const step = list.reversed !== undefined && list.start !== undefined ? -1 : 1;
  let count = wholeNumber(list.start, 1) - step;
  return (item) => {
    count = wholeNumber(item.value, count + step);
    return `${numeral(count, list.type)}.`;
  };
}
