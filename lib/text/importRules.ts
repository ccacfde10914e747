import { UserError } from '@/lib/errors';
import { say } from '@/lib/i18n';

const MAX_MEGABYTES = 5;

export const TEXT_EXTENSION = /\.(txt|html?)$/i;

export function refuseUnsupportedText(name: string, sizeBytes: number): void {
  if (!TEXT_EXTENSION.test(name)) throw new UserError(say('text.unsupportedType', { name }));
  if (sizeBytes > MAX_MEGABYTES * 2 ** 20)
    throw new UserError(say('text.tooLarge', { name, limit: MAX_MEGABYTES }));
}
