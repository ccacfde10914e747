import { toBase64 } from '@exodus/bytes/base64.js';

import { graphics } from '@/lib/device/graphics/graphics';
import { encodeJpeg } from '@/lib/imaging/drawing/jpeg';
import type { Preview } from '@/lib/imaging/filters/applyLook';
import { flatten } from '@/lib/imaging/flatten/flatten';
import { decodeImage } from '@/lib/imaging/import/photo';
import { surveyPage, type Survey } from '@/lib/imaging/survey/survey';
import { decodeSurvey, encodeSurvey } from '@/lib/imaging/survey/surveyFile';

import { completeCrop } from './cropSteps';
import { cropKey, type DraftPage } from './draft';
import { originalPath } from './draftFolder';
import { currentDraft } from './draftStore';
import { keep, keptPath, readKept, type FilesToKeep } from './keptFiles';
import { withPhoto } from './photoSlot';

const PREVIEW_EDGE = 1280;
const PREVIEW_QUALITY = 90;

const sourceOf = ({ crop }: DraftPage) => ({ crop: cropKey(crop) });

/** The survey that the page's previews were drawn from, if it is on disk and of the crop that the page has now. */
export const keptSurvey = (page: DraftPage): Promise<Survey | undefined> =>
  readKept(keptPath(page, 'survey', sourceOf(page)))
    .then((bytes) => (bytes ? decodeSurvey(bytes) : undefined))
    .catch(() => undefined);

/** With its file, if that has yet to be kept. */
export async function surveyOf(page: DraftPage): Promise<[Survey, FilesToKeep]> {
  const kept = await keptSurvey(page);
  if (kept) return [kept, {}];
  const survey = await withPhoto(originalPath(currentDraft(), page.id), (photo) =>
    surveyPage(graphics, photo, page.crop),
  );
  return [survey, { survey: { ...sourceOf(page), bytes: encodeSurvey(survey) } }];
}

export const previewPath = (page: DraftPage) => keptPath(page, 'preview', sourceOf(page));

/** The caller disposes its image. */
export async function flatPreview(pageId: string): Promise<Preview> {
  const page = await completeCrop(pageId);
  const [survey, files] = await surveyOf(page);
  let image = await readKept(previewPath(page))
    .then((bytes) => bytes && decodeImage(graphics, bytes))
    .catch(() => null);
  if (!image) {
    const path = originalPath(currentDraft(), pageId);
    image = await withPhoto(path, (photo) => flatten(graphics, photo, page.crop, PREVIEW_EDGE));
    files.preview = { ...sourceOf(page), bytes: encodeJpeg(image, PREVIEW_QUALITY) };
  }
  if (files.preview || files.survey) await keep(pageId, files);
  return { image, survey };
}

export const asDataUri = (jpeg: Uint8Array) => `data:image/jpeg;base64,${toBase64(jpeg)}`;
