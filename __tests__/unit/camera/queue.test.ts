import { createCaptureQueue, PHOTO_TIMEOUT_MS, PROBE_TIMEOUT_MS } from '@/lib/device/camera/captureQueue';

jest.useFakeTimers();

function setUp() {
  const started: string[] = [];
  const discard = jest.fn();
  const capture = (name: string, ms: number) => () => {
    started.push(name);
    return new Promise<string>((resolve) => setTimeout(resolve, ms, name));
  };
  return { queue: createCaptureQueue<string>(discard), capture, started, discard };
}

test('the shutter waits for the one probe under way, and for no other', async () => {
  const { queue, capture, started } = setUp();
  const first = queue.probe(capture('first probe', 500));
  const second = queue.probe(capture('second probe', 500));
  const photo = queue.photo(capture('photo', 500));

  await jest.advanceTimersByTimeAsync(499);
  expect(started).toEqual(['first probe']);
  await jest.advanceTimersByTimeAsync(2);
  const third = queue.probe(capture('third probe', 500));
  await jest.advanceTimersByTimeAsync(500);

  expect(await Promise.all([first, second, photo, third])).toEqual(['first probe', null, 'photo', null]);
  expect(started).toEqual(['first probe', 'photo']);
  expect(jest.getTimerCount()).toBe(0);
});

test('a probe that hangs gives way to the shutter, and its late still is discarded', async () => {
  const { queue, capture, discard } = setUp();
  const probe = queue.probe(capture('late', 60_000)).catch(() => 'gave up');
  const photo = queue.photo(capture('photo', 100));

  await jest.advanceTimersByTimeAsync(PROBE_TIMEOUT_MS + 101);
  expect(await Promise.all([probe, photo])).toEqual(['gave up', 'photo']);
  await jest.runAllTimersAsync();
  expect(discard.mock.calls).toEqual([['late']]);
});

test('a photo that never comes is an error, and the camera can be used again', async () => {
  const { queue, capture } = setUp();
  const lost = queue.photo(() => new Promise(() => {})).catch((error) => error.message);
  await jest.advanceTimersByTimeAsync(PHOTO_TIMEOUT_MS);
  expect(await lost).toBe('The camera did not answer');

  const next = queue.probe(capture('probe', 100));
  await jest.runAllTimersAsync();
  expect(await next).toBe('probe');
});

test('a failed probe does not fail the photo behind it', async () => {
  const { queue, capture } = setUp();
  const probe = queue.probe(() => Promise.reject(new Error('busy'))).catch((error) => error.message);
  const photo = queue.photo(capture('photo', 100));
  await jest.runAllTimersAsync();
  expect(await Promise.all([probe, photo])).toEqual(['busy', 'photo']);
});
