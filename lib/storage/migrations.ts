import { UserError } from '@/lib/errors';
import { say } from '@/lib/i18n';

import { inTransaction, type SqlConnection } from './sql';

/** Entry n turns format n into format n + 1. A released entry never changes. */
const MIGRATIONS = [
  `
  CREATE TABLE library (id TEXT NOT NULL);
  INSERT INTO library VALUES (lower(hex(randomblob(8))));

  CREATE TABLE settings (
    id TEXT PRIMARY KEY,
    defaultPageSize TEXT NOT NULL,
    defaultQuality TEXT NOT NULL,
    autoBoost INTEGER NOT NULL,
    torchDefault INTEGER NOT NULL,
    liveOutline INTEGER NOT NULL
  );
  INSERT INTO settings VALUES ('app', 'A4', 'high', 1, 0, 1);

  CREATE TABLE folder (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    parentId TEXT REFERENCES folder ON DELETE CASCADE,
    createdAt INTEGER NOT NULL
  );
  CREATE INDEX folderByParent ON folder (parentId);

  CREATE TABLE category (id TEXT PRIMARY KEY, name TEXT NOT NULL UNIQUE, color TEXT NOT NULL);

  CREATE TABLE document (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    searchName TEXT NOT NULL,
    kind TEXT NOT NULL,
    format TEXT NOT NULL,
    folderId TEXT REFERENCES folder ON DELETE CASCADE,
    categoryId TEXT REFERENCES category ON DELETE SET NULL,
    filePath TEXT NOT NULL,
    thumbnailPath TEXT,
    sizeBytes INTEGER NOT NULL,
    pageCount INTEGER NOT NULL,
    pageSize TEXT NOT NULL,
    headerText TEXT,
    isProtected INTEGER NOT NULL,
    quality TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  );
  CREATE INDEX documentByFolder ON document (folderId, createdAt);
  CREATE INDEX documentByCategory ON document (categoryId, createdAt);
  CREATE INDEX documentByDate ON document (createdAt, searchName);

  CREATE TABLE page (
    id TEXT PRIMARY KEY,
    documentId TEXT NOT NULL REFERENCES document ON DELETE CASCADE,
    "index" INTEGER NOT NULL,
    originalPath TEXT NOT NULL,
    processedPath TEXT NOT NULL,
    corners TEXT NOT NULL,
    rotation INTEGER NOT NULL,
    focalLength REAL,
    "filter" TEXT NOT NULL,
    brightness INTEGER NOT NULL,
    contrast INTEGER NOT NULL,
    side TEXT,
    UNIQUE (documentId, "index")
  );

  CREATE TABLE note (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    body TEXT NOT NULL,
    source TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  );

  CREATE TABLE walletCard (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    type TEXT NOT NULL,
    frontPath TEXT NOT NULL,
    backPath TEXT,
    createdAt INTEGER NOT NULL
  );

  CREATE TABLE shareRecord (
    id TEXT PRIMARY KEY,
    documentId TEXT REFERENCES document ON DELETE SET NULL,
    noteId TEXT REFERENCES note ON DELETE SET NULL,
    cardId TEXT REFERENCES walletCard ON DELETE SET NULL,
    textPath TEXT,
    fileName TEXT NOT NULL,
    format TEXT NOT NULL,
    sharedAt INTEGER NOT NULL
  );
  CREATE INDEX shareByDocument ON shareRecord (documentId);

  CREATE VIEW ownedFile (ownerId, path) AS
    SELECT id, filePath FROM document
    UNION ALL SELECT id, thumbnailPath FROM document WHERE thumbnailPath NOT NULL
    UNION ALL SELECT documentId, originalPath FROM page
    UNION ALL SELECT documentId, processedPath FROM page
    UNION ALL SELECT id, frontPath FROM walletCard
    UNION ALL SELECT id, backPath FROM walletCard WHERE backPath NOT NULL
    UNION ALL SELECT id, textPath FROM shareRecord WHERE textPath NOT NULL;
  `,
  // Format 1 did not link a compressed copy to its original. A copy has no pages of its own, and was given
  // the original's name with a number. An added PDF is known to be compressed only by a lower quality.
  `
  ALTER TABLE document ADD COLUMN originalId TEXT;
  CREATE INDEX documentByOriginal ON document (originalId);
  UPDATE document AS copy SET originalId = (
    SELECT original.id FROM document AS original
    WHERE original.kind = copy.kind AND original.pageCount = copy.pageCount
      AND original.createdAt <= copy.createdAt
      AND substr(copy.name, 1, length(original.name) + 2) = original.name || ' ('
      AND CASE copy.kind
        WHEN 'scan' THEN original.id IN (SELECT documentId FROM page)
        ELSE original.quality = 'high'
      END
    ORDER BY length(original.name) DESC, original.createdAt DESC
  )
  WHERE format = 'pdf' AND name GLOB '* ([0-9]*)' AND CASE kind
    WHEN 'scan' THEN NOT isProtected AND id NOT IN (SELECT documentId FROM page)
    ELSE kind = 'import' AND quality != 'high'
  END;

  CREATE TABLE unsavedText (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    text TEXT NOT NULL,
    safeText TEXT NOT NULL,
    documentId TEXT REFERENCES document ON DELETE SET NULL,
    createdAt INTEGER NOT NULL
  );

  CREATE TABLE typedExport (id TEXT PRIMARY KEY, fields TEXT NOT NULL);
  `,
  `
  ALTER TABLE settings ADD COLUMN fillPage INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE document ADD COLUMN fillPage INTEGER NOT NULL DEFAULT 0;
  `,
  `
  ALTER TABLE document ADD COLUMN spaceBytes INTEGER;
  ALTER TABLE document ADD COLUMN revision INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE page ADD COLUMN bend TEXT;
  ALTER TABLE page ADD COLUMN flattensCurves INTEGER NOT NULL DEFAULT 1;
  ALTER TABLE settings ADD COLUMN handsFree INTEGER NOT NULL DEFAULT 0;
  `,
];

export async function migrate(sql: SqlConnection, migrations = MIGRATIONS): Promise<void> {
  const [{ user_version: stored }] = await sql.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  if (stored > migrations.length) throw new UserError(say('storage.newerFormat'));
  for (let version = stored; version < migrations.length; version++) {
    await inTransaction(sql, () =>
      sql.execAsync(`${migrations[version]}; PRAGMA user_version = ${version + 1}`),
    );
  }
}
