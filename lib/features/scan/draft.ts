import { z } from 'zod';

import { bendSchema } from '@/lib/imaging/bend/bend';
import { FILTERS, ROTATIONS, type Crop } from '@/lib/imaging/edits';
import { QUALITIES } from '@/lib/pdf/options';
import { SIDES } from '@/lib/storage/records';

import { upgradePage } from './draftUpgrade';
import { captureOf } from './pageIds';

export const MAX_PAGES = 100;

export const CAPTURE_MODES = ['single', 'batch', 'frontBack'] as const;
export type CaptureMode = (typeof CAPTURE_MODES)[number];

/** What the photos are for: a document, a wallet card, or reading their text. */
export const PURPOSES = ['scan', 'card', 'text'] as const;
export type Purpose = (typeof PURPOSES)[number];

/** The parts of a crop that the app works out, in their order. */
export const CROP_STEPS = ['corners', 'bend', 'turn'] as const;
export type CropStep = (typeof CROP_STEPS)[number];

const point = z.object({ x: z.number(), y: z.number() });
const quad = z.tuple([point, point, point, point]).readonly();
const slider = z.int().min(-100).max(100);
/** A file that is current while `crop` is the page's `cropKey`. */
const keptForCrop = z.object({ path: z.string(), crop: z.string() });
/** A file that is current while `edits` is the page's `editsKey`. */
const keptForEdits = z.object({ path: z.string(), edits: z.string() });

const pageSchema = z.object({
  /** Starts with the capture's number, so that the photos alone give the order. */
  id: z.string(),
  crop: z.object({
    corners: quad,
    rotation: z.literal(ROTATIONS),
    focalLength: z.number().nullable(),
    bend: bendSchema.optional(),
  }),
  look: z.object({ filter: z.enum(FILTERS), brightness: slider, contrast: slider }),
  side: z.enum(SIDES).nullable(),
  /** Absent until the detector has run; null if it found no page. */
  detection: z.object({ corners: quad, sure: z.boolean() }).nullish(),
  /** The parts of the crop that the app must leave as they are. */
  setByUser: z.object({ corners: z.boolean(), rotation: z.boolean() }),
  /** The switch on Crop. While it is off, the crop has no bend. */
  flattensCurves: z.boolean(),
  /** Stored, so that a kill only puts these steps off. */
  pending: z.array(z.enum(CROP_STEPS)),
  isConfirmed: z.boolean(),
  /** Until the page has been confirmed and has reached Pages, or a card's form. */
  isNew: z.boolean(),
  /** The flattened page at screen size, with no filter. */
  preview: keptForCrop.optional(),
  survey: keptForCrop.optional(),
  /** The page as Save will want it. */
  finished: keptForEdits.extend({ quality: z.enum(QUALITIES) }).optional(),
  thumbnail: keptForEdits.extend({ rotation: z.literal(ROTATIONS) }).optional(),
  /** Of a page of the document being edited. The files are that document's, and the draft only reads them. */
  saved: z
    .object({
      originalPath: z.string(),
      processedPath: z.string(),
      /** The `editsKey` and the quality that the finished image was made with. Null if that is not known. */
      edits: z.string(),
      quality: z.enum(QUALITIES).nullable(),
    })
    .optional(),
});

export const draftSchema = z.object({
  version: z.literal(1),
  mode: z.enum(CAPTURE_MODES),
  /** The folder that was open when the scan began. */
  folderId: z.string().nullable(),
  /** The saved scan whose pages are being edited, and that Save replaces. */
  editOf: z.object({ documentId: z.string(), pageCount: z.int() }).optional(),
  captures: z.int(),
  pages: z.array(z.preprocess(upgradePage, pageSchema)),
  /** Deleted pages, so that a photo which outlives its deletion is not taken for a lost one. */
  removedIds: z.array(z.string()),
  /** In front/back mode: the front is taken, and the back neither taken nor skipped. */
  awaitsBack: z.boolean(),
  /** While the camera is open for a retake: the page that the next photo replaces. */
  retakeOf: z.string().nullable().default(null),
  /** The photos of a pick that is being added, so that an interrupted import can name those that are missing. */
  picked: z.array(z.object({ pageId: z.string(), name: z.string() })).default([]),
  /** What was changed on the form that saves the draft. Never a password. */
  typed: z.record(z.string(), z.union([z.string(), z.boolean(), z.null()])).default({}),
});

export type DraftPage = z.infer<typeof pageSchema>;

export type Draft = z.infer<typeof draftSchema> & {
  /** A new document or card takes this id, which tells a saved draft from an unsaved one. See also `editName`. */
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
    retakeOf: null,
    picked: [],
    typed: {},
  };
}

const CAPACITY: Record<Purpose, number> = { scan: MAX_PAGES, card: 2, text: 1 };

export const pageToRetake = ({ pages, retakeOf }: Draft) => pages.find(({ id }) => id === retakeOf);

/** How many more photos the draft takes. */
export const roomLeft = (draft: Draft) =>
  Math.max(0, CAPACITY[draft.purpose] - draft.pages.length) + (pageToRetake(draft) ? 1 : 0);

/** A card whose front has yet to be taken, or was discarded. */
export const lacksFront = ({ purpose, pages }: Draft) =>
  purpose === 'card' && pages.length < 2 && pages[0]?.side !== 'front';

/** The page, and any others that were cut from the same picture. */
export const pagesOfSamePhoto = ({ pages }: Draft, pageId: string) =>
  pages.filter(({ id }) => captureOf(id) === captureOf(pageId));

export const nextToCrop = (draft: Draft) => draft.pages.find((page) => !page.isConfirmed);

/** The names of the picked photos that are not among `arrivedIds`. */
export const missingFromPick = ({ picked }: Pick<Draft, 'picked'>, arrivedIds: string[]) =>
  picked.filter(({ pageId }) => !arrivedIds.some((id) => captureOf(id) === pageId)).map(({ name }) => name);

const checksum = (text: string) =>
  [...text].reduce((sum, letter) => (31 * sum + letter.charCodeAt(0)) | 0, 0);

/** Tells one crop from another without repeating the kilobytes of its bend. */
export const cropKey = ({ corners, rotation, focalLength, bend }: Crop) =>
  JSON.stringify({ corners, rotation, focalLength, bend: bend && checksum(bend.shifts) });

export const editsKey = ({ crop, look }: Pick<DraftPage, 'crop' | 'look'>) =>
  [cropKey(crop), look.filter, look.brightness, look.contrast].join();
