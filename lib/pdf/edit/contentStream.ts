import { latin1toString } from '@exodus/bytes/single-byte.js';

/** The part of a PDF matrix that scales and turns: where the unit square's two edges go. */
export type Transform = readonly [a: number, b: number, c: number, d: number];

export const IDENTITY: Transform = [1, 0, 0, 1];

export function compose([a, b, c, d]: readonly number[], [e, f, g, h]: Transform): Transform {
  return [a * e + b * g, a * f + b * h, c * e + d * g, c * f + d * h];
}

const COMMENT = /%[^\r\n]*/;
const NAME = /\/[^\s/[\]()<>%]*/;
const INLINE_IMAGE = /ID\s[^]*?\sEI(?=\s|$)/;
const NUMBER_OR_OPERATOR = /[^\s/[\]()<>%]+/;
const TOKEN = [COMMENT, /\(/, NAME, INLINE_IMAGE, NUMBER_OR_OPERATOR].map((part) => part.source).join('|');

function endOfString(content: string, start: number): number {
  let depth = 1;
  let index = start;
  while (depth > 0 && index < content.length) {
    const character = content[index++];
    if (character === '\\') index++;
    else if (character === '(') depth++;
    else if (character === ')') depth--;
  }
  return index;
}

const unescapeName = (token: string) =>
  token.slice(1).replace(/#([\da-f]{2})/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));

/** Each image or form that these content streams draw, by name, with the transform in force. */
export function findDrawn(streams: Uint8Array[]): { name: string; transform: Transform }[] {
  const content = streams.map((bytes) => latin1toString(bytes)).join('\n');
  const tokens = new RegExp(TOKEN, 'g');
  const drawn = [];
  const saved: Transform[] = [];
  let transform = IDENTITY;
  let operands: string[] = [];
  for (let match = tokens.exec(content); match; match = tokens.exec(content)) {
    const [token] = match;
    if (token === '(') tokens.lastIndex = endOfString(content, tokens.lastIndex);
    else if (/^[\d/.+-]/.test(token)) operands.push(token);
    else if (token[0] !== '%') {
      if (token === 'q') saved.push(transform);
      else if (token === 'Q') transform = saved.pop() ?? transform;
      else if (token === 'cm' && operands.length === 6) transform = compose(operands.map(Number), transform);
      else if (token === 'Do' && operands.length === 1)
        drawn.push({ name: unescapeName(operands[0]), transform });
      operands = [];
    }
  }
  return drawn;
}
