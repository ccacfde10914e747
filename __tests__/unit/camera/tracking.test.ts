import { trackOutline } from '@/lib/features/camera/tracking';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const PAGE = [
  { x: 0.125, y: 0.25 },
  { x: 0.5, y: 0.25 },
  { x: 0.5, y: 0.875 },
  { x: 0.125, y: 0.875 },
];
const PACE = { restMs: 100, briskMs: 500, slowMs: 2000 };

const wait = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

/** `grabMs` gives the time that each grab takes, and may throw. */
function track({ grabMs = (_look: number) => 50, detectMs = 0, rotation = 0, pace = PACE } = {}) {
  const images = [];
  const grabFrame = jest.fn(async () => {
    await wait(grabMs(grabFrame.mock.calls.length));
    images.push({ dispose: jest.fn() });
    return { image: images.at(-1), rotation };
  });
  const tracker = {
    detect: jest.fn(() => {
      jest.setSystemTime(Date.now() + detectMs);
      return { corners: PAGE, sure: true };
    }),
    onOutline: jest.fn(),
    onTooSlow: jest.fn(),
  };
  return { ...tracker, grabFrame, images, stop: trackOutline({ pace, grabFrame }, tracker) };
}

test('a still page is reported once, turned to lie over the preview', async () => {
  const { onOutline, detect } = track({ rotation: 90 });
  await jest.advanceTimersByTimeAsync(3000);
  expect(detect.mock.calls.length).toBeGreaterThan(10);
  expect(onOutline).toHaveBeenCalledTimes(1);
  expect(onOutline.mock.calls[0][0][0]).toEqual({ x: 0.75, y: 0.125 });
});

test('stopping in the middle of a look frees its frame, and nothing follows', async () => {
  const { stop, grabFrame, detect, images } = track({ grabMs: () => 1000 });
  await jest.advanceTimersByTimeAsync(500);
  stop();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(grabFrame).toHaveBeenCalledTimes(1);
  expect(detect).not.toHaveBeenCalled();
  expect(images[0].dispose).toHaveBeenCalledTimes(1);
});

test('stopping between looks leaves no timer', async () => {
  const { stop } = track();
  await jest.advanceTimersByTimeAsync(500);
  stop();
  expect(jest.getTimerCount()).toBe(0);
});

test('three slow looks in a row end the polling', async () => {
  const { grabFrame, onTooSlow } = track({ grabMs: () => PACE.slowMs + 1 });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(grabFrame).toHaveBeenCalledTimes(3);
  expect(onTooSlow).toHaveBeenCalledTimes(1);
});

test('slow looks with quick ones between them do not', async () => {
  const { grabFrame, onTooSlow } = track({
    grabMs: (look) => (look % 3 ? PACE.slowMs + 1 : 50),
    // The longer pauses of a slow camera have their own test.
    pace: { ...PACE, briskMs: Infinity },
  });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(grabFrame.mock.calls.length).toBeGreaterThan(20);
  expect(onTooSlow).not.toHaveBeenCalled();
});

test.each([1000, 1900])(
  'a camera that takes %i ms is left free for the shutter most of the time',
  async (ms) => {
    const { grabFrame, onTooSlow } = track({ grabMs: () => ms });
    await jest.advanceTimersByTimeAsync(120_000);
    expect((grabFrame.mock.calls.length * ms) / 120_000).toBeLessThan(0.41);
    expect(onTooSlow).not.toHaveBeenCalled();
  },
);

test('a camera that keeps failing is left alone', async () => {
  const { grabFrame, onTooSlow } = track({
    grabMs(look) {
      if (look > 1) throw new Error('Capture failed');
      return 50;
    },
  });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(grabFrame).toHaveBeenCalledTimes(4);
  expect(onTooSlow).toHaveBeenCalledTimes(1);
});

test('a costly detector gets a quarter of the thread, and every frame is freed', async () => {
  const began = Date.now();
  const { detect, images } = track({ grabMs: () => 0, detectMs: 300 });
  await jest.advanceTimersByTimeAsync(60_000);
  expect((detect.mock.calls.length * 300) / (Date.now() - began)).toBeCloseTo(0.25, 1);
  expect(images.every(({ dispose }) => dispose.mock.calls.length === 1)).toBe(true);
});
