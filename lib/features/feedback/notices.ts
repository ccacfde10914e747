import { create } from 'zustand';

import { Cancelled, describeError } from '@/lib/errors';

export type Tone = 'info' | 'success' | 'warning' | 'error';

/** What a message offers to do next. It then stays until it is dismissed, or its screen is left. */
interface Offer {
  label: string;
  'aria-label': string;
  onPress(): unknown;
}

interface Notice {
  tone: Tone;
  text: string;
  offer?: Offer;
  at: number;
}

/** The one message that shows under the header of whichever screen is in front. */
export const useNotice = create<{ notice: Notice | null }>(() => ({ notice: null }));

export const notify = (tone: Tone, text: string, offer?: Offer) =>
  useNotice.setState({ notice: { tone, text, offer, at: Date.now() } });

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
