import pLimit from 'p-limit';

import { migrate } from './migrations';
import { createRepository, type Repository } from './repository';
import { inTransaction, type SqlConnection } from './sql';

type Access = <T>(work: (repository: Repository) => Promise<T>) => Promise<T>;

/** One connection and one queue, so that a read never sees half a transaction. Calls cannot nest. */
export interface Database {
  read: Access;
  write: Access;
}

/** `explain` throws the error that a failed transaction should end with. */
export async function openDatabase(
  sql: SqlConnection,
  explain: (failure: unknown) => Promise<never>,
): Promise<Database> {
  // secure_delete wipes what Protect and Delete clear, which would otherwise linger in free pages.
  await sql.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
  await migrate(sql);
  const repository = createRepository(sql);
  const inTurn = pLimit(1);
  return {
    read: (work) => inTurn(() => work(repository)),
    write: (work) => inTurn(() => inTransaction(sql, () => work(repository)).catch(explain)),
  };
}
