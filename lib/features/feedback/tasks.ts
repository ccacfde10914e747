import { create } from 'zustand';

import { keepAwake } from '@/lib/device/system/keepAwake';
import { Cancelled } from '@/lib/errors';
import type { Job } from '@/lib/job';

import { dismissNotice } from './notices';

interface Task {
  label: string;
  progress?: { done: number; total: number };
  cancel(): void;
}

/** The work that the user is waiting for. The screen takes no taps meanwhile. */
export const useTask = create<{ task: Task | null }>(() => ({ task: null }));

/** Runs `work` behind a progress card with Cancel. A second task, which is a double tap, counts as cancelled. */
export async function runTask<T>(label: string, work: (job: Job) => Promise<T>): Promise<T> {
  if (useTask.getState().task) throw new Cancelled();
  const stop = new AbortController();
  const task = { label, cancel: () => stop.abort() };
  dismissNotice();
  useTask.setState({ task });
  const letSleep = keepAwake();
  try {
    // The card must be on screen before work that holds the JavaScript thread begins.
    await new Promise((resolve) => setTimeout(resolve, 20));
    return await work({
      signal: stop.signal,
      onProgress: (done, total) => useTask.setState({ task: { ...task, progress: { done, total } } }),
    });
  } finally {
    letSleep();
    useTask.setState({ task: null });
  }
}
