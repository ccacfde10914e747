import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { UserError } from '@/lib/errors';
import { say } from '@/lib/i18n';

import { refuseUnsupportedText, TEXT_EXTENSION } from './importRules';

export interface ImportedFile {
  name: string;
  title: string;
  kind: 'text' | 'html';
  source: string;
}

// One stray NUL is a bad byte. Several among the letters are a picture, an archive or unmarked UTF-16.
const NOT_TEXT = /\0[^\0]{1,16}\0+[^\0]{1,16}\0/;

/** Reads UTF-8, or UTF-16 with a byte-order mark. Undecodable bytes become U+FFFD. */
export function readImportedFile(name: string, bytes: Uint8Array): ImportedFile {
  refuseUnsupportedText(name, bytes.length);
  const source = legacyHookDecode(bytes);
  if (NOT_TEXT.test(source.slice(0, 1024))) throw new UserError(say('text.notText', { name }));
  return {
    name,
    title: name.replace(TEXT_EXTENSION, '').trim() || name,
    kind: /\.txt$/i.test(name) ? 'text' : 'html',
    source: source.replace(/\r\n?/g, '\n'),
  };
}
