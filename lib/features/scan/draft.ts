import { z } from 'zod';

import { FILTERS, ROTATIONS } from '@/lib/imaging/edits';
import { SIDES } from '@/lib/storage/records';

import { captureOf } from './pageIds';

export const MAX_PAGES = 100;

export const CAPTURE_MODES = ['single', 'batch', 'frontBack'] as const;
export type CaptureMode = (typeof CAPTURE_MODES)[number];

/** What the photos are for: a document, a wallet card, or reading their text. */
export const PURPOSES = ['scan', 'card', 'text'] as const;
export type Purpose = (typeof PURPOSES)[number];

const point = z.object({ x: z.number(), y: z.number() });
const quad = z.tuple([point, point, point, point]).readonly();
const slider = z.int().min(-100).max(100);

const pageSchema = z.object({
  /** Starts with the capture's number, so that the photos alone give the order. */
  id: z.string(),
  crop: z.object({ corners: quad, rotation: z.literal(ROTATIONS), focalLength: z.number().nullable() }),
  look: z.object({ filter: z.enum(FILTERS), brightness: slider, contrast: slider }),
  side: z.enum(SIDES).nullable(),
  /** Absent until the detector has run; null if it found no page. */
  detection: z.object({ corners: quad, sure: z.boolean() }).nullish(),
  /** Fresh while the corners are the detector's to set, and edited once the user has set them. */
  stage: z.enum(['fresh', 'edited', 'confirmed']),
  /** Until the page has been through Enhance. */
  isNew: z.boolean(),
  /** The flattened page at screen size, current while `crop` is the page's own as JSON. */
  preview: z.object({ path: z.string(), crop: z.string() }).optional(),
});

export const draftSchema = z.object({
  version: z.literal(1),
  mode: z.enum(CAPTURE_MODES),
  /** The folder that was open when the scan began. */
  folderId: z.string().nullable(),
  captures: z.int(),
  pages: z.array(pageSchema),
  /** Deleted pages, so that a photo which outlives its deletion is not taken for a lost one. */
  removedIds: z.array(z.string()),
  /** In front/back mode: the front is taken, and the back neither taken nor skipped. */
  awaitsBack: z.boolean(),
  /** The photos of a pick that is being added, so that an interrupted import can name those that are missing. */
  picked: z.array(z.object({ pageId: z.string(), name: z.string() })).default([]),
  /** What was changed on the form that saves the draft. Never a password. */
  typed: z.record(z.string(), z.union([z.string(), z.boolean(), z.null()])).default({}),
});

export type DraftPage = z.infer<typeof pageSchema>;

export type Draft = z.infer<typeof draftSchema> & {
  /** The saved document or card takes this id, which tells a saved draft from an unsaved one. */
  id: string;
  purpose: Purpose;
};

export function emptyDraft(id: string, purpose: Purpose): Draft {
  const mode = purpose === 'card' ? 'frontBack' : 'single';
  return {
    version: 1,
    id,
    purpose,
    mode,
    folderId: null,
    captures: 0,
    pages: [],
    removedIds: [],
    awaitsBack: false,
    picked: [],
    typed: {},
  };
}

const CAPACITY: Record<Purpose, number> = { scan: MAX_PAGES, card: 2, text: 1 };

/** How many more photos the draft takes. */
export const roomLeft = (draft: Draft) => Math.max(0, CAPACITY[draft.purpose] - draft.pages.length);

/** The page, and any others that were cut from the same picture. */
export const pagesOfSamePhoto = ({ pages }: Draft, pageId: string) =>
  pages.filter(({ id }) => captureOf(id) === captureOf(pageId));

export const nextToCrop = (draft: Draft) => draft.pages.find((page) => page.stage !== 'confirmed');

/** The names of the picked photos that are not among `arrivedIds`. */
export const missingFromPick = ({ picked }: Pick<Draft, 'picked'>, arrivedIds: string[]) =>
  picked.filter(({ pageId }) => !arrivedIds.some((id) => captureOf(id) === pageId)).map(({ name }) => name);

/** The page's flattened preview on disk, if it shows the crop that the page has now. */
export const currentPreviewPath = ({ preview, crop }: DraftPage) =>
  preview?.crop === JSON.stringify(crop) ? preview.path : null;
