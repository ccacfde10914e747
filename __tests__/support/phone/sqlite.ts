import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';

import type BetterSqlite from 'better-sqlite3';

import { FOLDERS } from './disk';
import { isIos, nativeError, phone } from './phone';

declare const Sqlite: typeof BetterSqlite;

const connections: BetterSqlite.Database[] = [];

/** Ends every connection as a killed app would: an open transaction is lost. */
export function closeDatabases(): void {
  connections.splice(0).forEach((connection) => connection.close());
  opens = 0;
}

let opens = 0;

/** On Android every open of a path shares one native connection, and collecting any one object closes it. */
export function collectGarbage(): void {
  if (!isIos && opens > 1) connections.forEach((connection) => connection.close());
}

async function call<Result>(work: () => Result): Promise<Result> {
  try {
    return work();
  } catch (error) {
    throw nativeError('ERR_INTERNAL_SQLITE_ERROR', error.message);
  }
}

class NativeStatement {
  statement: BetterSqlite.Statement;
  private rows: unknown[] = [];

  async runAsync(_, values: object, blobs: object, byPosition: boolean) {
    await phone.onSql(this.statement.source);
    const given = Object.entries({ ...values, ...blobs });
    const bound = byPosition
      ? given.map(([, value]) => value)
      : [Object.fromEntries(given.map(([name, value]) => [name.slice(1), value]))];
    return call(() => {
      if (this.statement.reader) this.rows = this.statement.raw().all(...bound);
      else this.statement.run(...bound);
      const counts = this.statement.database.prepare(
        'SELECT last_insert_rowid() AS lastInsertRowId, changes() AS changes',
      );
      return { ...(counts.get() as object), firstRowValues: this.rows.shift() ?? [] };
    });
  }
  stepAsync = async () => this.rows.shift() ?? null;
  getAllAsync = async () => this.rows.splice(0);
  getColumnNamesAsync = async () =>
    this.statement.reader ? this.statement.columns().map(({ name }) => name) : [];
  finalizeAsync = async () => {};
}

class NativeDatabase {
  private connection: BetterSqlite.Database;

  constructor(path: string) {
    this.connection = new Sqlite(path);
    // better-sqlite3 turns these on by itself, and expo-sqlite does not.
    this.connection.pragma('foreign_keys = OFF');
    connections.push(this.connection);
    opens++;
  }
  initAsync = async () => {};
  isInTransactionAsync = async () => this.connection.inTransaction;
  execAsync = (source: string) => call(() => void this.connection.exec(source));
  closeAsync = () => call(() => void this.connection.close());
  prepareAsync = (target: NativeStatement, source: string) =>
    call(() => (target.statement = this.connection.prepare(source)));
}

export const ExpoSQLite = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: join(FOLDERS.documents, 'SQLite'),
  ensureDatabasePathExistsAsync: async (path: string) => void mkdirSync(dirname(path), { recursive: true }),
};
