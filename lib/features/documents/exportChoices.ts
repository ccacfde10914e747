import dayjs from 'dayjs';
import { z } from 'zod';

import { clipName, documentNameRule, NAME_LIMITS } from '@/lib/features/names';
import { useStoredSettings } from '@/lib/features/settings/settings';
import { say } from '@/lib/i18n';
import { PAGE_SIZES, QUALITIES, type ScanPdfOptions } from '@/lib/pdf/options';
import { headerRule, passwordRule } from '@/lib/pdf/rules';
import { DOCUMENT_FORMATS, type Document, type TypedFields } from '@/lib/storage/records';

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
    fillPage: z.boolean(),
    header: z.string().trim(),
    quality: z.enum(QUALITIES),
    /** One was typed before the form was closed, and is gone, since passwords are never stored. */
    hadPassword: z.boolean(),
  })
  .superRefine((choices, context) => {
    // Images hide the header and the password, and a hidden field must not block Save.
    if (choices.format !== 'pdf') return;
    const problem = headerRule.safeParse(choices.header).error?.issues[0].message;
    if (problem) context.addIssue({ code: 'custom', path: ['header'], message: problem });
    if (choices.password || choices.confirmation) checkPasswords(choices, context);
  });

export type ExportChoices = z.infer<typeof exportRule>;

export function defaultChoices(folderId: string | null, name = ''): ExportChoices {
  const { defaultPageSize, defaultQuality, fillPage } = useStoredSettings.getState();
  return {
    name:
      clipName(name.trim(), NAME_LIMITS.document) ||
      say('export.defaultName', { time: dayjs().format('YYYY-MM-DD HHmm') }),
    folderId,
    categoryId: null,
    format: 'pdf',
    pageSize: defaultPageSize,
    fillPage,
    header: '',
    quality: defaultQuality,
    password: '',
    confirmation: '',
    hadPassword: false,
  };
}

/** The choices that would save a document as it is. */
export function choicesOf(document: Document): ExportChoices {
  const { name, folderId, categoryId, format, pageSize, fillPage, headerText, quality } = document;
  return {
    ...defaultChoices(folderId, name),
    categoryId,
    format,
    pageSize,
    fillPage,
    header: headerText ?? '',
    quality,
  };
}

/** The typed fields in the form that may be stored. */
export function withoutPassword({ password, confirmation, ...others }: TypedFields): TypedFields {
  return password || confirmation ? { ...others, hadPassword: true } : others;
}

/** Why a document that the user meant to protect would be saved readable, if it would. */
export function whyUnprotected({ format, password, confirmation, hadPassword }: ExportChoices) {
  if (format === 'images') return password || confirmation || hadPassword ? 'images' : null;
  return hadPassword && !password ? 'forgotten' : null;
}

export function pdfOptions({ name, pageSize, fillPage, header }: ExportChoices): ScanPdfOptions {
  return { title: name, pageSize, fillPage, header: header || null };
}

/** The columns of a document that come from the Export form. The password is not among them. */
export function documentFields({
  name,
  folderId,
  categoryId,
  format,
  pageSize,
  fillPage,
  header,
  quality,
  password,
}: ExportChoices) {
  const isProtected = format === 'pdf' && password !== '';
  const headerText = format === 'pdf' && !isProtected && header ? header : null;
  return {
    name,
    folderId,
    categoryId,
    format,
    pageSize,
    fillPage: format === 'pdf' && fillPage,
    quality,
    isProtected,
    headerText,
  };
}
