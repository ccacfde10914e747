import type {
  Category,
  Document,
  Folder,
  Note,
  Page,
  Settings,
  ShareRecord,
  TypedExport,
  UnsavedText,
  WalletCard,
} from './records';
import type { SqlConnection, SqlValue } from './sql';
import { openTable } from './table';

/** Conditions that are left out match every document. */
export interface DocumentQuery {
  folderId?: string | null;
  categoryId?: string;
  /** Folded the way `searchName` is. */
  text?: string;
}

export type Repository = ReturnType<typeof createRepository>;

export function createRepository(sql: SqlConnection) {
  const documents = openTable<Document>(sql, 'document', {
    order: 'createdAt DESC',
    booleans: ['isProtected', 'fillPage'],
  });
  const column = async (source: string, ...params: SqlValue[]) =>
    (await sql.getAllAsync<{ value: string }>(source, params)).map((row) => row.value);

  return {
    documents,
    pages: openTable<Page>(sql, 'page', {
      order: '"index"',
      booleans: ['flattensCurves'],
      json: ['corners', 'bend'],
    }),
    folders: openTable<Folder>(sql, 'folder', { order: 'name COLLATE NOCASE' }),
    categories: openTable<Category>(sql, 'category', { order: 'name COLLATE NOCASE' }),
    notes: openTable<Note>(sql, 'note', { order: 'updatedAt DESC' }),
    unsavedTexts: openTable<UnsavedText>(sql, 'unsavedText', { order: 'createdAt DESC' }),
    typedExports: openTable<TypedExport>(sql, 'typedExport', { order: 'id', json: ['fields'] }),
    cards: openTable<WalletCard>(sql, 'walletCard', { order: 'createdAt DESC' }),
    shares: openTable<ShareRecord>(sql, 'shareRecord', { order: 'sharedAt DESC' }),
    settings: openTable<Settings & { id: string }>(sql, 'settings', {
      order: 'id',
      booleans: ['autoBoost', 'torchDefault', 'liveOutline', 'handsFree', 'fillPage'],
    }),

    /** The newest `limit` matches. */
    findDocuments(query: DocumentQuery, limit: number): Promise<Document[]> {
      const conditions = Object.entries({
        'folderId IS ?': query.folderId,
        'categoryId = ?': query.categoryId,
        'instr(searchName, ?)': query.text,
      }).filter((condition): condition is [string, string | null] => condition[1] !== undefined);
      const where = ['1', ...conditions.map(([test]) => test)].join(' AND ');
      const params = conditions.map(([, value]) => value);
      return documents.select(`WHERE ${where} ORDER BY createdAt DESC LIMIT ?`, [...params, limit]);
    },

    documentNames: (folderId: string | null, exceptId: string) =>
      column('SELECT name AS value FROM document WHERE folderId IS ? AND id != ?', folderId, exceptId),
    unmeasuredScanIds: () =>
      column(
        `SELECT id AS value FROM document
         WHERE spaceBytes IS NULL AND EXISTS (SELECT 1 FROM page WHERE documentId = document.id)`,
      ),
    filesOwnedBy: (ownerId: string) =>
      column('SELECT path AS value FROM ownedFile WHERE ownerId = ?', ownerId),
    allOwnedFiles: () => column('SELECT path AS value FROM ownedFile'),
    libraryId: async () => (await column('SELECT id AS value FROM library'))[0],
  };
}
