import { say } from '@/lib/i18n';

/** A failure whose message is written for the user. */
export class UserError extends Error {}

/** A failure of the device and not of the file at hand, so the same work may succeed later. */
export class TransientError extends UserError {}

/** The user stopped the work; there is nothing to report. */
export class Cancelled extends Error {}

export function describeError(
  error: unknown,
  otherwise: 'error.unexpected' | 'error.notLoaded' = 'error.unexpected',
): string {
  if (error instanceof UserError) return error.message;
  return say(otherwise, { reason: error instanceof Error ? error.message : String(error) });
}
