import type { Bend } from '@/lib/imaging/bend/bend';
import type { Crop, Look } from '@/lib/imaging/edits';
import type { PageSize, Quality } from '@/lib/pdf/options';

// Times are milliseconds since 1970. Paths are relative to the file store's root.

export interface Folder {
  id: string;
  name: string;
  parentId: string | null;
  createdAt: number;
}

export interface Category {
  id: string;
  name: string;
  color: string;
}

export const DOCUMENT_FORMATS = ['pdf', 'images'] as const;

export interface Document {
  id: string;
  name: string;
  /** The name without case or accents, which SQLite cannot work out itself. */
  searchName: string;
  kind: 'scan' | 'ocr' | 'note' | 'import' | 'wallet';
  format: (typeof DOCUMENT_FORMATS)[number];
  folderId: string | null;
  categoryId: string | null;
  /** The PDF, or the first image of an images document. */
  filePath: string;
  thumbnailPath: string | null;
  /** Of what is shared: the PDF, or the images. */
  sizeBytes: number;
  /** Of all the files of a scan that has its originals. Otherwise null, as it is until an older scan is measured. */
  spaceBytes: number | null;
  pageCount: number;
  pageSize: PageSize;
  fillPage: boolean;
  headerText: string | null;
  isProtected: boolean;
  quality: Quality;
  /** For a copy, and a copy of that, the document it all began with. It may have been deleted since. */
  originalId: string | null;
  /** How many edits of its pages have been saved. */
  revision: number;
  createdAt: number;
  updatedAt: number;
}

export const SIDES = ['front', 'back'] as const;

export interface Page extends Omit<Crop, 'bend'>, Look {
  id: string;
  documentId: string;
  index: number;
  originalPath: string;
  processedPath: string;
  side: (typeof SIDES)[number] | null;
  bend: Bend | null;
  /** False if the user turned the bending off for this page. */
  flattensCurves: boolean;
}

export interface Note {
  id: string;
  title: string;
  body: string;
  source: 'typed' | 'ocr' | 'import';
  createdAt: number;
  updatedAt: number;
}

/** An OCR result that is open, or was left for later. */
export interface UnsavedText {
  id: string;
  title: string;
  text: string;
  /** What `text` was when it could last be had again: from its document, a note or a share. */
  safeText: string;
  /** The document that it was read from. */
  documentId: string | null;
  createdAt: number;
}

/** The fields of a form that the user has changed. */
export type TypedFields = Record<string, string | boolean | null>;

/** What was typed on Export for a text. The id is the note's, the OCR result's, or the imported file's name. */
export interface TypedExport {
  id: string;
  fields: TypedFields;
}

export const WALLET_CARD_KINDS = ['id', 'licence', 'certificate', 'degree', 'other'] as const;

export interface WalletCard {
  id: string;
  name: string;
  type: (typeof WALLET_CARD_KINDS)[number];
  frontPath: string;
  backPath: string | null;
  createdAt: number;
}

/** At most one link is set. Deleting what it points at clears the link and keeps the entry. */
export interface ShareRecord {
  id: string;
  documentId: string | null;
  noteId: string | null;
  cardId: string | null;
  /** Text shared straight from OCR, which has no other home. */
  textPath: string | null;
  fileName: string;
  format: 'pdf' | 'txt' | 'images';
  sharedAt: number;
}

export interface Settings {
  defaultPageSize: PageSize;
  defaultQuality: Quality;
  autoBoost: boolean;
  torchDefault: boolean;
  liveOutline: boolean;
  handsFree: boolean;
  /** As the switch on Export was last left. */
  fillPage: boolean;
}
