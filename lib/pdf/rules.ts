import { z } from 'zod';

import { UserError } from '@/lib/errors';
import { say } from '@/lib/i18n';

import type { Quality } from './options';

const PASSWORD_LENGTH = { min: 4, max: 32 };
const MAX_HEADER_LENGTH = 60;
const MAX_PDF_MEGABYTES = 100;

const countCharacters = (text: string) => [...text].length;

export const passwordRule = z
  .string()
  .refine(
    (typed) => countCharacters(typed) >= PASSWORD_LENGTH.min && countCharacters(typed) <= PASSWORD_LENGTH.max,
    say('pdf.passwordLength', PASSWORD_LENGTH),
  );

export const headerRule = z
  .string()
  .trim()
  .refine(
    (typed) => countCharacters(typed) <= MAX_HEADER_LENGTH,
    say('pdf.headerTooLong', { max: MAX_HEADER_LENGTH }),
  );

export class WrongPassword extends UserError {
  constructor() {
    super(say('pdf.wrongPassword'));
  }
}

export const COMPRESSION_DPI: Record<Quality, number> = { high: 150, medium: 110, low: 80 };

export function refuseOversizedPdf(name: string, sizeBytes: number): void {
  if (sizeBytes > MAX_PDF_MEGABYTES * 2 ** 20) {
    throw new UserError(say('pdf.tooLarge', { name, limit: MAX_PDF_MEGABYTES }));
  }
}
