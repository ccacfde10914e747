import * as fc from 'fast-check';

import { safeFileName, textFile } from '@/lib/device/outgoing/outgoingFile';

describe('safeFileName', () => {
  it.each([
    ['Lease (2).pdf', 'Lease (2).pdf'],
    ['Łódź ₹500 Привет 📄.pdf', 'Łódź ₹500 Привет 📄.pdf'],
    ['Rent 1/2: "May".pdf', 'Rent 1-2- -May-.pdf'],
    ['Scan [old].jpg', 'Scan (old).jpg'],
    ['../../secret.pdf', '-..-secret.pdf'],
    ['v1.2 final. .pdf', 'v1.2 final.pdf'],
    ['....pdf', 'Document.pdf'],
    ['con.pdf', 'con-.pdf'],
  ])('turns %s into %s', (name, expected) => expect(safeFileName(name)).toBe(expected));

  it('keeps the page number at the end of a name that is too long', () => {
    expect(safeFileName(`${'文'.repeat(80)} 017.jpg`)).toMatch(/^文+ 017\.jpg$/);
  });

  it('gives any name one short, visible path segment with its extension', () => {
    const awkward = fc.constantFrom(...'/\\:*?"<>|[]^. \n\0%#文📄', '\ud83d', '\u202e', 'nul');
    const stems = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 300, size: 'max' }),
      fc.string({ unit: awkward, maxLength: 200, size: 'medium' }),
    );
    fc.assert(
      fc.property(stems, fc.constantFrom('.pdf', '.jpg', '.txt'), (stem, extension) => {
        const name = safeFileName(stem + extension);
        expect(name.endsWith(extension)).toBe(true);
        expect(name).not.toMatch(/^[.\s]|[/\\:*?"<>|[\]^\p{Cc}\p{Cs}\u202e]/u);
        expect(Buffer.byteLength(name)).toBeLessThan(240);
        expect(safeFileName(name)).toBe(name);
      }),
      { seed: 57, numRuns: 2000 },
    );
  });
});

it.each(['Note', 'Note.txt', 'Note.TXT'])('names the text of %s Note.txt, in UTF-8', async (name) => {
  const file = textFile(name, 'Łódź');
  expect(file.name).toBe('Note.txt');
  expect(Buffer.from(await file.read()).toString()).toBe('Łódź');
});
