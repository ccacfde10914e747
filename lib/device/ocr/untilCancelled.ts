import { Cancelled } from '@/lib/errors';
import type { Job } from '@/lib/job';

/** Settles as `work` does, or with `Cancelled` as soon as the job is: for work that has no checkpoints of its own. */
export function untilCancelled<Result>(work: Promise<Result>, { signal }: Job): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancel = () => reject(new Cancelled());
    if (signal?.aborted) cancel();
    signal?.addEventListener('abort', cancel);
    work.then(resolve, reject).finally(() => signal?.removeEventListener('abort', cancel));
  });
}
