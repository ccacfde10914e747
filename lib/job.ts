import { Cancelled } from '@/lib/errors';

/** How long work reports its progress and learns that it should stop. */
export interface Job {
  signal?: AbortSignal;
  onProgress?: (done: number, total: number) => void;
}

export function stopIfCancelled(job: Job): void {
  if (job.signal?.aborted) throw new Cancelled();
}

export const nextTurn = () => new Promise<void>((resolve) => setTimeout(resolve));

/** Call between steps: reports progress, lets the screen draw and take a tap, and throws after Cancel. */
export async function checkpoint(job: Job, done: number, total: number): Promise<void> {
  job.onProgress?.(done, total);
  await nextTurn();
  stopIfCancelled(job);
}

const MS_BETWEEN_CHECKPOINTS = 80;

/** Returns what runs steps to their end, with a checkpoint whenever the thread has been held for long. */
export function pace(job: Job, progress: () => [done: number, total: number]) {
  let due = 0;
  return async <Result>(steps: Iterator<unknown, Result>): Promise<Result> => {
    for (;;) {
      if (Date.now() >= due) {
        await checkpoint(job, ...progress());
        due = Date.now() + MS_BETWEEN_CHECKPOINTS;
      }
      const step = steps.next();
      if (step.done) return step.value;
    }
  };
}

/** The share of a job's progress, from 0 to 1, that one part of it stands for. */
export function partOf(job: Job, from: number, to: number): Job {
  return {
    signal: job.signal,
    onProgress: (done, total) => job.onProgress?.(from + ((to - from) * done) / (total || 1), 1),
  };
}
