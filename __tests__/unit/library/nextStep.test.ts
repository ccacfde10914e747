import * as fc from 'fast-check';

import { emptyDraft, MAX_PAGES } from '@/lib/features/scan/draft';
import { nextStep, NOTHING_PASSED, passedAfter } from '@/lib/features/scan/nextStep';

// A letter for each page: waiting for Crop, cropped, or seen on Pages too. Its id is its number.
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
  retaking: { retakeOf: '2' },
  cardFront: { purpose: 'card', mode: 'frontBack', awaitsBack: true },
  card: { purpose: 'card', mode: 'frontBack' },
  cardBack: { purpose: 'card', mode: 'frontBack', firstSide: 'back' },
  text: { purpose: 'text' },
};

function draftOf(kind, letters) {
  const { firstSide = 'front', ...draft } = KINDS[kind];
  const pages = [...letters].map((letter, index) => ({
    id: `${index + 1}`,
    side: index === 0 ? firstSide : null,
    ...STAGES[letter],
  }));
  return { ...emptyDraft('id', 'scan'), ...draft, pages };
}

// After the kind come the steps that were passed. Events and steps are written as: name, page, origin.
test.each([
  ['single', '', 'openCamera', 'camera'],
  ['single', 'ee', 'openCamera', 'camera'],
  ['single', '', 'photosAdded', 'stay'],
  ['single', 'eww', 'photosAdded', 'crop 2'],
  ['single', 'ew', 'photoDiscarded', 'crop 2'],
  ['single review camera', 'e', 'photoDiscarded', 'camera'],
  ['batch camera', 'c', 'photoDiscarded', 'camera'],
  ['batch camera done', 'c', 'photoDiscarded', 'enhance 1'],
  ['single', 'c', 'photoDiscarded', 'enhance 1'],
  ['single', 'e', 'photoDiscarded', 'pages'],
  ['single', '', 'photoDiscarded', 'leave'],
  ['single camera', '', 'backFromCamera', 'leave'],
  ['batch camera', 'c', 'backFromCamera', 'leave'],
  ['batch review camera', 'ec', 'backFromCamera', 'pages'],
  ['cardFront review camera', 'e', 'backFromCamera', 'card'],
  ['cardBack review camera', 'e', 'backFromCamera', 'leave'],

  ['retaking', 'cww', 'backFromCamera', 'crop 2'],
  ['retaking review', 'ee', 'backFromCamera', 'crop 2 review'],
  ['single', 'cw', 'turnToPhoto 1', 'crop 1'],
  ['single', 'cc', 'turnToPhoto 1 enhance', 'crop 1 enhance'],
  ['single', 'c', 'backFromCrop', 'leave'],
  ['single camera', 'c', 'backFromCrop', 'camera'],
  ['single review', 'e', 'backFromCrop', 'pages'],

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
  ['cardBack', 'c', 'cropClosed 1', 'camera'],
  ['text', 'c', 'cropClosed 1', 'readText'],
  ['batch', 'cc', 'cropClosed 2 enhance', 'enhance 2'],
  ['batch', 'ee', 'cropClosed 2 review', 'pages'],
  ['card', 'cc', 'cropClosed 1 review', 'card'],

  ['batch', 'ecc', 'captureDone', 'enhance 2'],
  ['batch', 'ee', 'captureDone', 'pages'],
  ['batch', 'cwcw', 'captureDone', 'crop 2'],
  ['batch done', 'cccw', 'cropClosed 2', 'crop 4'],
  ['batch done', 'cccc', 'cropClosed 4', 'enhance 1'],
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
  ['batch', 'ew', 'save', 'crop 2'],

  ['single', '', 'resumed', 'camera'],
  ['batch', 'cw', 'resumed', 'crop 2'],
  ['batch', 'cc', 'resumed', 'pages'],
  ['frontTaken', 'c', 'resumed', 'camera'],
  ['cardFront', 'c', 'resumed', 'card'],
  ['text', 'c', 'resumed', 'crop 1'],
])('%s with pages "%s": %s leads to %s', (words, letters, event, step) => {
  const [kind, ...steps] = words.split(' ');
  const passed = { ...NOTHING_PASSED, ...Object.fromEntries(steps.map((name) => [name, true])) };
  const read = (line, key) =>
    Object.fromEntries(line.split(' ').map((word, at) => [[key, 'pageId', 'from'][at], word]));
  expect(nextStep(draftOf(kind, letters), read(event, 'type'), passed)).toEqual(read(step, 'to'));
});

const BACK = { camera: 'backFromCamera', crop: 'backFromCrop', enhance: 'backFromEnhance' };
const ONWARD = {
  camera: ['captureDone'],
  crop: ['cropClosed', 'turnToPhoto'],
  enhance: ['enhanceDone', 'turnToPage'],
  pages: ['openCamera', 'recrop', 'refilter'],
};

test('after any walk through a scan, Back reaches Pages or the way out with no screen twice', () => {
  const walks = [fc.constantFrom('single', 'batch'), fc.constantFrom('openCamera', 'cropClosed', 'resumed')];
  fc.assert(
    fc.property(...walks, fc.array(fc.nat()), (kind, first, choices) => {
      const draft = draftOf(kind, 'ecc');
      let [passed, step] = [NOTHING_PASSED, {}];
      function take(type) {
        const event = { type, pageId: '2', from: step.from };
        step = nextStep(draft, event, passed);
        passed = passedAfter(passed, draft, event, step);
      }
      take(first);
      for (const choice of choices) {
        const events = step.to === 'leave' ? [] : ONWARD[step.to].concat(BACK[step.to] ?? []);
        if (events.length > 0) take(events[choice % events.length]);
      }
      for (const seen = []; BACK[step.to]; take(BACK[step.to])) {
        expect(seen).not.toContain(step.to);
        seen.push(step.to);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});
