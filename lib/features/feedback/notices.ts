import { create } from 'zustand';

import { Cancelled, describeError } from '@/lib/errors';

export type Tone = 'info' | 'success' | 'warning' | 'error';

/** The one message that shows under the header of whichever screen is in front. */
export const useNotice = create<{ notice: { tone: Tone; text: string; at: number } | null }>(() => ({
  notice: null,
}));

export const notify = (tone: Tone, text: string) =>
  useNotice.setState({ notice: { tone, text, at: Date.now() } });

export const dismissNotice = () => useNotice.setState({ notice: null });

export function reportError(error: unknown): void {
  if (!(error instanceof Cancelled)) notify('error', describeError(error));
}

export function reportProblems(problems: string[]): void {
  if (problems.length > 0) notify('error', problems.join('\n'));
}

/** Runs an action that nothing else waits for, and shows its failure. */
export async function attempt(action: () => unknown): Promise<void> {
  try {
    await action();
  } catch (error) {
    reportError(error);
  }
}
