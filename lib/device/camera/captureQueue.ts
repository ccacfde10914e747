import pLimit from 'p-limit';

export const PROBE_TIMEOUT_MS = 3000;
/** A dark room makes for long exposures. */
export const PHOTO_TIMEOUT_MS = 15_000;

/**
 * Runs one capture at a time, since iOS throws on a second, and gives up on one that never settles, as happens
 * on Android. A still that arrives after that goes to `discard`.
 */
export function createCaptureQueue<Still>(discard: (still: Still) => unknown) {
  const inTurn = pLimit(1);
  let unsettled = 0;

  async function withinTime(capture: () => Promise<Still>, limitMs: number): Promise<Still> {
    const still = capture();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const overdue = new Promise<never>((_, reject) => {
      timer = setTimeout(() => {
        still.then(discard).catch(() => {});
        reject(new Error('The camera did not answer'));
      }, limitMs);
    });
    return Promise.race([still, overdue]).finally(() => clearTimeout(timer));
  }

  function enqueue(capture: () => Promise<Still>, limitMs: number): Promise<Still> {
    unsettled++;
    return inTurn(withinTime, capture, limitMs).finally(() => unsettled--);
  }

  return {
    photo: (capture: () => Promise<Still>) => enqueue(capture, PHOTO_TIMEOUT_MS),
    /** Null when the camera is busy. A probe never queues, so the shutter waits for at most one. */
    probe: async (capture: () => Promise<Still>) =>
      unsettled > 0 ? null : enqueue(capture, PROBE_TIMEOUT_MS),
  };
}
