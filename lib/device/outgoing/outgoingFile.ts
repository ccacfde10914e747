import { say } from '@/lib/i18n';

/** A file on its way out of the app. `name` is a display name plus an extension, and may hold any character. */
export interface OutgoingFile {
  name: string;
  mimeType: string;
  read(): Promise<Uint8Array>;
}

// File systems allow 255 bytes, and whoever receives the file may add " (2)".
const MOST_STEM_BYTES = 200;
const KEPT_ENDING = 12;
// Control characters, half surrogate pairs, text-direction overrides, and what Windows and Android's storage refuse.
const REFUSED = /[\u0000-\u001f\u007f-\u009f\ud800-\udfff\u202a-\u202e\u2066-\u2069/\\:*?"<>|]/gu;
// Android cannot parse a file URI with any of these in it.
const URI_STAND_INS: Record<string, string> = { '[': '(', ']': ')', '^': '-' };
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** Cuts from before the last few characters, which is where a page's number or side stands. */
function shorten(stem: string): string {
  const encoder = new TextEncoder();
  const characters = [...stem];
  const ending = characters.splice(-KEPT_ENDING).join('');
  let bytes = encoder.encode(ending).length;
  const fits = (character: string) => (bytes += encoder.encode(character).length) <= MOST_STEM_BYTES;
  return characters.filter(fits).join('') + ending;
}

/** The nearest name that phones, computers and memory cards all accept, with its extension kept. */
export function safeFileName(name: string): string {
  const extension = /\.[a-z0-9]{1,8}$/i.exec(name)?.[0] ?? '';
  const stem = name
    .slice(0, name.length - extension.length)
    .replace(REFUSED, '-')
    .replace(/[[\]^]/g, (character) => URI_STAND_INS[character])
    .replace(/^[\s.]+/, '');
  const short = shorten(stem).replace(/[\s.]+$/, '');
  return (short.replace(WINDOWS_DEVICE, '$1-') || say('device.unnamedFile')) + extension;
}

/** Text as a UTF-8 file. `name` may come with or without its extension. */
export function textFile(name: string, text: string): OutgoingFile {
  return {
    name: name.replace(/(\.txt)?$/i, '.txt'),
    mimeType: 'text/plain',
    read: async () => new TextEncoder().encode(text),
  };
}
