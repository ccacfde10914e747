import { Cancelled } from '@/lib/errors';

/** How long work reports its progress and learns that it should stop. */
export interface Job {
  signal?: AbortSignal;
  onProgress?: (done: number, total: number) => void;
}

export function stopIfCancelled(job: Job): void {
  if (job.signal?.aborted) throw new Cancelled();
}

/** Call between steps: reports progress, lets the screen draw and take a tap, and throws after Cancel. */
export async function checkpoint(job: Job, done: number, total: number): Promise<void> {
  job.onProgress?.(done, total);
  await new Promise((resolve) => setTimeout(resolve));
  stopIfCancelled(job);
}
