import dayjs from 'dayjs';
import { z } from 'zod';

import { clipName, documentNameRule, NAME_LIMITS } from '@/lib/features/names';
import { useSettings } from '@/lib/features/settings/settings';
import { say } from '@/lib/i18n';
import { PAGE_SIZES, QUALITIES, type PdfOptions } from '@/lib/pdf/options';
import { headerRule, passwordRule } from '@/lib/pdf/rules';
import { DOCUMENT_FORMATS } from '@/lib/storage/records';

const typedPasswords = z.object({ password: z.string(), confirmation: z.string() });

function checkPasswords(
  { password, confirmation }: z.infer<typeof typedPasswords>,
  context: z.RefinementCtx,
): void {
  const problem = passwordRule.safeParse(password).error?.issues[0].message;
  if (problem) context.addIssue({ code: 'custom', path: ['password'], message: problem });
  else if (password !== confirmation) {
    context.addIssue({ code: 'custom', path: ['confirmation'], message: say('password.mismatch') });
  }
}

export const newPasswordRule = typedPasswords.superRefine(checkPasswords);

export const exportRule = typedPasswords
  .extend({
    name: documentNameRule,
    folderId: z.string().nullable(),
    categoryId: z.string().nullable(),
    format: z.enum(DOCUMENT_FORMATS),
    pageSize: z.enum(PAGE_SIZES),
    header: headerRule,
    quality: z.enum(QUALITIES),
  })
  .superRefine((choices, context) => {
    if (choices.password || choices.confirmation) checkPasswords(choices, context);
  });

export type ExportChoices = z.infer<typeof exportRule>;

export function defaultChoices(folderId: string | null, name = ''): ExportChoices {
  const { defaultPageSize, defaultQuality } = useSettings.getState();
  return {
    name:
      clipName(name.trim(), NAME_LIMITS.document) ||
      say('export.defaultName', { time: dayjs().format('YYYY-MM-DD HHmm') }),
    folderId,
    categoryId: null,
    format: 'pdf',
    pageSize: defaultPageSize,
    header: '',
    quality: defaultQuality,
    password: '',
    confirmation: '',
  };
}

export function pdfOptions({ name, pageSize, header }: ExportChoices): PdfOptions {
  return { title: name, pageSize, header: header || null };
}

/** The columns of a document that come from the Export form. The password is not among them. */
export function documentFields({
  name,
  folderId,
  categoryId,
  format,
  pageSize,
  header,
  quality,
  password,
}: ExportChoices) {
  const isProtected = format === 'pdf' && password !== '';
  const headerText = format === 'pdf' && !isProtected && header ? header : null;
  return { name, folderId, categoryId, format, pageSize, quality, isProtected, headerText };
}
