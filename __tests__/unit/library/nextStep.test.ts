import { emptyDraft, MAX_PAGES } from '@/lib/features/scan/draft';
import { nextStep } from '@/lib/features/scan/nextStep';

// A letter for each page: waiting for Crop, cropped, or through Enhance too. Its id is its number.
const STAGES = {
  w: { isConfirmed: false, isNew: true },
  c: { isConfirmed: true, isNew: true },
  e: { isConfirmed: true, isNew: false },
};
const KINDS = {
  single: {},
  batch: { mode: 'batch' },
  frontTaken: { mode: 'frontBack', awaitsBack: true },
  pairTaken: { mode: 'frontBack' },
  cardFront: { purpose: 'card', mode: 'frontBack', awaitsBack: true },
  card: { purpose: 'card', mode: 'frontBack' },
  text: { purpose: 'text' },
};

// Events and steps are written as: name, page, origin.
test.each([
  ['single', '', 'openCamera', 'camera'],
  ['single', 'ee', 'openCamera', 'camera'],
  ['single', '', 'photosAdded', 'stay'],
  ['single', 'eww', 'photosAdded', 'crop 2'],
  ['single', 'ew', 'photoDiscarded', 'crop 2'],
  ['single', 'e', 'photoDiscarded', 'camera'],
  ['single', '', 'backFromCamera', 'leave'],
  ['batch', 'c', 'backFromCamera', 'pages'],
  ['cardFront', 'c', 'backFromCamera', 'card'],

  ['single', 'c', 'cropClosed 1', 'enhance 1'],
  ['single', 'ecc', 'cropClosed 3', 'enhance 2'],
  ['single', 'cw', 'cropClosed 1', 'crop 2'],
  ['batch', 'cw', 'cropClosed 1', 'crop 2'],
  ['batch', 'cc', 'cropClosed 2', 'camera'],
  ['frontTaken', 'c', 'cropClosed 1', 'camera'],
  ['frontTaken', `${'e'.repeat(MAX_PAGES - 1)}c`, 'cropClosed 100', 'enhance 100'],
  ['pairTaken', 'cc', 'cropClosed 2', 'enhance 1'],
  ['cardFront', 'c', 'cropClosed 1', 'camera'],
  ['card', 'cc', 'cropClosed 2', 'card'],
  ['text', 'c', 'cropClosed 1', 'readText'],
  ['batch', 'cc', 'cropClosed 2 enhance', 'enhance 2'],
  ['batch', 'ee', 'cropClosed 2 review', 'pages'],
  ['card', 'cc', 'cropClosed 1 review', 'card'],

  ['batch', 'ecc', 'captureDone', 'enhance 2'],
  ['batch', 'ee', 'captureDone', 'enhance 1'],
  ['batch', 'cwcw', 'captureDone', 'crop 2 done'],
  ['batch', 'cccw', 'cropClosed 2 done', 'crop 4 done'],
  ['batch', 'cccc', 'cropClosed 4 done', 'enhance 1'],
  ['card', 'c', 'captureDone', 'card'],
  ['text', 'c', 'captureDone', 'readText'],

  ['single', 'cc', 'turnToPage 2', 'enhance 2'],
  ['single', 'ee', 'turnToPage 1 review', 'enhance 1 review'],
  ['single', 'cc', 'backFromEnhance 2', 'crop 2 enhance'],
  ['single', 'ee', 'backFromEnhance 2 review', 'pages'],
  ['single', 'ee', 'enhanceDone', 'pages'],
  ['single', 'ee', 'recrop 2', 'crop 2 review'],
  ['single', 'ee', 'refilter 2', 'enhance 2 review'],
  ['single', 'ee', 'save', 'export'],

  ['single', '', 'resumed', 'camera'],
  ['batch', 'cw', 'resumed', 'crop 2'],
  ['batch', 'cc', 'resumed', 'pages'],
  ['cardFront', 'c', 'resumed', 'card'],
  ['text', 'c', 'resumed', 'crop 1'],
])('%s with pages "%s": %s leads to %s', (kind, letters, event, step) => {
  const pages = [...letters].map((letter, index) => ({ id: `${index + 1}`, ...STAGES[letter] }));
  const read = (words, key) =>
    Object.fromEntries(words.split(' ').map((word, at) => [[key, 'pageId', 'from'][at], word]));
  const draft = { ...emptyDraft('id', 'scan'), ...KINDS[kind], pages };
  expect(nextStep(draft, read(event, 'type'))).toEqual(read(step, 'to'));
});
