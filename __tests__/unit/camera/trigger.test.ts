import * as fc from 'fast-check';

import { createTrigger } from '@/lib/features/camera/trigger';

const placed = (shift = 0) =>
  [
    [0.1, 0.1],
    [0.7, 0.1],
    [0.7, 0.9],
    [0.1, 0.9],
  ].map(([x, y]) => ({ x: x + shift, y }));

// A frame here is what it shows. Its print is the page's name, if it is read within an outline that fits.
const inspect = ({ page, at = 0, sharpness = 0.6, covered = 0 }, corners) => {
  const slip = Math.round((corners[0].x - placed(at)[0].x) / 0.04);
  return { sharpness, covered, print: slip ? `${page}, off by ${slip}` : page };
};
const detect = ({ page, at = 0, foundAt = at, sure = true }) =>
  page ? { corners: placed(foundAt), sure } : null;

function camera(gapMs) {
  const inspector = { inspect: jest.fn(inspect), isSamePrint: (a, b) => a === b };
  const trigger = createTrigger(inspector);
  const taken = [];
  let now = 0;
  const look = (frame) => trigger.look(frame, detect(frame), (now += gapMs));
  /** Shows each frame for that long, and returns the pages taken so far. */
  function show(ms, ...frames) {
    for (const frame of frames) {
      for (let shown = 0; shown < ms; shown += gapMs) {
        if (look(frame) === 'ready' && trigger.acceptPhoto(frame, detect(frame))) taken.push(frame.page);
      }
    }
    return taken.join('');
  }
  return { ...trigger, ...inspector, look, show };
}

const [A, B, DESK] = [{ page: 'A' }, { page: 'B' }, {}];

describe.each([100, 1000, 2400])('with a look every %i ms', (gapMs) => {
  test('each page is taken once, even if no look saw it change', () => {
    expect(camera(gapMs).show(10_000, A, B, A)).toBe('ABA');
  });

  test.each([
    ['a bare desk', DESK],
    ['a drift', { ...A, at: 0.2 }],
    ['a hand', { ...A, covered: 0.2 }],
    ['a blur', { ...A, sharpness: 0.2 }],
    ['an outline that slips', { ...A, foundAt: 0.08 }],
  ])('%s makes no second photo of a page', (_, between) => {
    expect(camera(gapMs).show(10_000, A, between, A)).toBe('A');
  });

  test('nor does a drift while the outline stays slipped', () => {
    expect(camera(gapMs).show(10_000, A, { ...A, foundAt: 0.08 }, { ...A, at: 0.1, foundAt: 0.18 })).toBe(
      'A',
    );
  });

  test.each([
    ['noPage', { sure: false }],
    ['noPage', { at: -0.1 }],
    ['blurred', { sharpness: 0.3 }],
    ['covered', { covered: 0.05 }],
  ])('the verdict is %s for as long as the page has %j', (verdict, fault) => {
    const { show, look } = camera(gapMs);
    expect(show(10_000, { ...A, ...fault })).toBe('');
    expect(look({ ...A, ...fault })).toBe(verdict);
    expect(show(5000, A)).toBe('A');
  });

  test('a page that keeps moving, or keeps changing within a still outline, is never taken', () => {
    const looks = Array.from({ length: 40 }, (_, look) => look);
    expect(camera(gapMs).show(1, ...looks.map((look) => ({ ...A, at: 0.04 * (look % 4) })))).toBe('');
    expect(camera(gapMs).show(1, ...looks.map((look) => ({ page: `turning ${look}` })))).toBe('');
  });

  test('a trembling hand is steady enough', () => {
    const trembling = Array.from({ length: 12 }, (_, look) => ({ ...A, at: 0.009 * (look % 3) }));
    expect(camera(gapMs).show(1, ...trembling)).toBe('A');
  });

  test('whatever passes between them, a stack comes out whole and in order', () => {
    const fault = fc.constantFrom(
      { page: undefined },
      { sure: false },
      { covered: 0.3 },
      { sharpness: 0.25 },
    );
    const stack = fc.array(fc.tuple(fc.array(fault), fc.array(fault)), { maxLength: 10 });
    fc.assert(
      fc.property(stack, (pages) => {
        const frames = pages.flatMap(([before, during], number) =>
          [...before, {}, ...during, {}].map((shown) => ({ page: `${number}`, ...shown })),
        );
        expect(camera(gapMs).show(5000, ...frames)).toBe([...pages.keys()].join(''));
      }),
      { seed: 1, numRuns: 20 },
    );
  });
});

test('at a phone’s rate the second look fires, and video is inspected at most every 400 ms', () => {
  const { look } = camera(1000);
  expect([look(A), look(A)]).toEqual(['moving', 'ready']);
  const video = camera(100);
  expect(Array.from({ length: 8 }, () => video.look(A)).filter((each) => each === 'ready')).toHaveLength(1);
  expect(video.inspect).toHaveBeenCalledTimes(2);
});

test.each([B, DESK, { ...A, sharpness: 0.3 }, { ...A, covered: 0.2 }])(
  'a photo of %j is refused, and the page is taken again',
  (photo) => {
    const { look, acceptPhoto, show, hasMissedPage } = camera(1000);
    [A, A].forEach(look);
    expect(acceptPhoto(photo, detect(photo))).toBe(false);
    expect([show(5000, A), hasMissedPage()]).toEqual(['A', false]);
  },
);

test('a good photo is accepted after a drift, or when the detector fails on it', () => {
  for (const [photo, found] of [
    [{ ...A, at: 0.1 }, detect({ ...A, at: 0.1 })],
    [A, null],
  ]) {
    const { look, acceptPhoto } = camera(1000);
    [A, A].forEach(look);
    expect(acceptPhoto(photo, found)).toBe(true);
  }
});

test('a page that goes before it has a photo is known to be missed', () => {
  const { look, show, hasMissedPage } = camera(1000);
  [A, A].forEach(look);
  expect([show(5000, B), hasMissedPage()]).toEqual(['B', true]);
});

test('a page that the user took is not taken again', () => {
  const { look, notePhoto, show } = camera(1000);
  look(A);
  notePhoto(A, detect(A));
  expect(show(5000, A, B)).toBe('B');
});
