import { z } from 'zod';

import { UserError } from '@/lib/errors';
import { say } from '@/lib/i18n';

export const NAME_LIMITS = { document: 80, folder: 60, category: 30, card: 60 } as const;

export const nameRule = (maxLength: number) =>
  z
    .string()
    .trim()
    .min(1, { error: say('name.blank'), abort: true })
    .regex(/[^/\\:*?"<>|\s]/, say('name.onlySymbols'))
    .max(maxLength, say('name.tooLong', { max: maxLength }));

export const documentNameRule = nameRule(NAME_LIMITS.document);

/** The value as its rule cleans it, or the rule's own message as an error. */
export function checked<T>(rule: z.ZodType<T>, value: unknown): T {
  const result = rule.safeParse(value);
  if (!result.success) throw new UserError(result.error.issues[0].message);
  return result.data;
}

/** Shortens a name without splitting an emoji in two. */
export function clipName(name: string, maxLength: number): string {
  return name
    .slice(0, maxLength)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trimEnd();
}

const EXCERPT_LENGTH = 80;

/** The start of a text, on one line. */
export const excerptOf = (text: string) => clipName(text.trimStart(), EXCERPT_LENGTH).replace(/\s+/g, ' ');

/** Names that differ only in case count as the same, as they do in the folders that users save to. */
export const nameKey = (name: string) => name.normalize('NFC').toLowerCase();

/** The name itself if it is free, or else with " (2)", " (3)" and so on, within the limit. */
export function uniqueName(name: string, taken: string[], maxLength: number): string {
  const used = new Set(taken.map(nameKey));
  let candidate = name;
  for (let copy = 2; used.has(nameKey(candidate)); copy++) {
    const suffix = ` (${copy})`;
    candidate = clipName(name, maxLength - suffix.length) + suffix;
  }
  return candidate;
}

// Letters that Unicode does not split into a base letter and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
};

export function foldForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[łøđħıßæœς]/g, (letter) => PLAIN_LETTERS[letter]);
}

/** A file's name without its extension, as a name that a document can have. */
export function nameFromFile(fileName: string): string {
  const stem = clipName(fileName.replace(/\.[^.]*$/, '').trim(), NAME_LIMITS.document);
  return documentNameRule.safeParse(stem).data ?? say('device.unnamedFile');
}
