import type { Random } from '@/scripts/scenes/random';
import { SAMPLE_PAGES } from '@/scripts/scenes/samplePages';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const PAIRS = LETTERS.flatMap((first) => LETTERS.map((second) => first + second));
const PERIODS = ['year', 'quarter', 'month', 'week', 'day', 'hour', 'minute'] as const;
const FIGURES = [
  '#',
  '##',
  '###',
  '#.##',
  '##.##',
  '##.00',
  '#.00',
  '0.00',
  '1.0',
  '1#.#0',
  '$##.##',
  '#,###.##',
  '##%',
  '(20##)',
  '[##]',
  '#####',
  '0#########',
  '20##-0#-1#',
  '1#/0#/20##',
  '1#:##:##',
  '###-###-####',
];
const PROSE = Object.values(SAMPLE_PAGES).flatMap(({ paper }) => paper?.lines ?? []);

const wordsIn = (phrases: (string | undefined)[]) => phrases.join(' ').match(/[\p{L}\p{M}]+/gu) ?? [];
const PROSE_WORDS = wordsIn(PROSE);
const vocabularies = new Map<string, string[]>();

/** Real words of any language, from the names and phrases that Node has for it. */
export function vocabularyOf(language: string): string[] {
  const known = vocabularies.get(language);
  if (known) return known;
  const named = (type: Intl.DisplayNamesType, codes: string[]) => {
    const names = new Intl.DisplayNames(language, { type, fallback: 'none' });
    return codes.map((code) => names.of(code));
  };
  const times = new Intl.RelativeTimeFormat(language, { numeric: 'auto' });
  const words = wordsIn([
    ...named('language', PAIRS),
    ...named(
      'region',
      PAIRS.map((pair) => pair.toUpperCase()),
    ),
    ...named('currency', Intl.supportedValuesOf('currency')),
    ...Intl.supportedValuesOf('unit').map((unit) =>
      (5).toLocaleString(language, { style: 'unit', unit, unitDisplay: 'long' }),
    ),
    ...PERIODS.flatMap((period) => [-2, -1, 0, 1, 2].map((count) => times.format(count, period))),
  ]);
  vocabularies.set(language, [...new Set(words.map((word) => word.toLowerCase()))]);
  return vocabularyOf(language);
}

/** The shares of a text's words that are figures, all capitals, or begin with a capital. */
export interface Diction {
  language: string;
  figures: number;
  capitals: number;
  initials: number;
}

export function wordOf(random: Random, { language, figures, capitals, initials }: Diction): string {
  if (random.chance(figures)) return random.pick(FIGURES).replace(/#/g, () => random.pick([...'0123456789']));
  const words = language === 'en' && random.chance(0.7) ? PROSE_WORDS : vocabularyOf(language);
  const word = random.pick(words) + (random.chance(0.12) ? random.pick([...',,..:']) : '');
  if (random.chance(capitals)) return word.toUpperCase();
  return random.chance(initials) ? word[0].toUpperCase() + word.slice(1) : word;
}
