import * as fc from 'fast-check';

import { documentNameRule, foldForSearch, nameFromFile, nameKey, uniqueName } from '@/lib/features/names';
import { piecesOf } from '@/lib/text/pieces';

const seeded = { seed: 7, numRuns: 200 };
const anyText = fc.string({ unit: 'grapheme', maxLength: 100, size: 'max' });
const validName = anyText.map((text) => documentNameRule.safeParse(text).data).filter(Boolean);

test('blank names, and names of nothing but reserved characters, are rejected', () => {
  const reserved = fc.string({ unit: fc.constantFrom(...'/\\:*?"<>| \t') });
  fc.assert(
    fc.property(reserved, (name) => !documentNameRule.safeParse(name).success),
    seeded,
  );
});

test('any other name is trimmed and otherwise kept', () => {
  fc.assert(
    fc.property(validName, (name) => documentNameRule.parse(` \n${name}\t`) === name),
    seeded,
  );
  expect(documentNameRule.parse('a/b: c')).toBe('a/b: c');
  expect(documentNameRule.safeParse('x'.repeat(81)).success).toBe(false);
});

test('duplicates get distinct, valid, well-formed names within the limit', () => {
  fc.assert(
    fc.property(validName, (name) => {
      const taken = [];
      while (taken.length < 12) taken.push(uniqueName(name, taken, 80));
      expect(taken[0]).toBe(name);
      expect(taken[1]).toMatch(/ \(2\)$/);
      expect(new Set(taken.map(nameKey)).size).toBe(12);
      for (const each of taken) expect(documentNameRule.parse(each.toWellFormed())).toBe(each);
    }),
    seeded,
  );
});

test('every file name gives a valid document name', () => {
  fc.assert(
    fc.property(anyText, (stem) => documentNameRule.safeParse(nameFromFile(`${stem}.pdf`)).success),
    seeded,
  );
  expect(nameFromFile('v1.2 final.PDF')).toBe('v1.2 final');
});

test('search sees composed and decomposed text alike', () => {
  fc.assert(
    fc.property(
      anyText,
      (text) => foldForSearch(text.normalize('NFC')) === foldForSearch(text.normalize('NFD')),
    ),
    seeded,
  );
  expect(foldForSearch('Straße İÇ ΟΔΟΣ')).toBe(foldForSearch('strasse ic οδοσ'));
});

test('the pieces of a text hold all of it, whole characters only', () => {
  const long = fc.array(fc.tuple(fc.constantFrom('a', '😀', 'word ', 'line\r\n'), fc.nat(1500)), {
    maxLength: 6,
  });
  fc.assert(
    fc.property(long, (runs) => {
      const text = runs.map(([piece, count]) => piece.repeat(count)).join('');
      const passages = [...piecesOf(text, 2000)];
      expect(passages.join('')).toBe(text);
      expect(passages.every((passage) => passage.length <= 2000 && passage.isWellFormed())).toBe(true);
    }),
    seeded,
  );
});
