import { totalSize } from '@/lib/features/documents/space';
import { query } from '@/lib/storage/library';
import type { Document, Page } from '@/lib/storage/records';

import { emptyDraft, type Draft } from './draft';
import type { DraftName } from './draftFolder';
import { withoutKeptFiles } from './keptFiles';
import { pageFromRow } from './savedPages';

const EDIT_ID = /^(.+)_(\d+)$/;

/**
 * The draft in which a saved scan is edited. Naming it after the document means that there is only ever one, that
 * it can be rebuilt without its manifest, and that the commit which saves it also marks it as saved.
 */
export const editName = ({ id, revision }: Document): DraftName => ({
  purpose: 'scan',
  id: `${id}_${revision}`,
});

/** The document that a draft was opened from, if it was and the document is still there. */
export async function editedDocument({ id }: DraftName): Promise<Document | null> {
  const documentId = EDIT_ID.exec(id)?.[1];
  return documentId ? query(({ documents }) => documents.get(documentId)) : null;
}

/** Before format 4, Compress with Replace changed a document's quality and left its larger page images behind. */
async function qualityOfImages({ quality, sizeBytes }: Document, rows: Page[]) {
  return (await totalSize(rows.map(({ processedPath }) => processedPath))) <= sizeBytes ? quality : null;
}

/** A document's edit before any change, or null if it has no originals. No photo is read or copied. */
export async function freshEdit(document: Document): Promise<Draft | null> {
  const rows = await query(({ pages }) => pages.list({ documentId: document.id }));
  if (rows.length === 0) return null;
  const quality = await qualityOfImages(document, rows);
  return {
    ...emptyDraft(editName(document).id, 'scan'),
    folderId: document.folderId,
    editOf: { documentId: document.id, pageCount: rows.length },
    captures: rows.length,
    pages: rows.map((row) => pageFromRow(row, quality)),
  };
}

/** An edit whose document was deleted goes on as a new scan, of the pages that were added to it. */
export const withoutDocument = (draft: Draft): Draft => ({
  ...draft,
  editOf: undefined,
  pages: draft.pages.filter(({ saved }) => !saved).map(withoutKeptFiles),
});
