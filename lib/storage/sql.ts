export type SqlValue = string | number | null;

/** The part of expo-sqlite's connection that the app uses. */
export interface SqlConnection {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
}

export async function inTransaction<T>(sql: SqlConnection, work: () => Promise<T>): Promise<T> {
  await sql.execAsync('BEGIN');
  try {
    const result = await work();
    await sql.execAsync('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and saying so again would hide the real error.
    await sql.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}
