import type { SqlConnection, SqlValue } from './sql';

export interface Table<Row extends { id: string }> {
  /** The rows whose columns equal `where`, in the table's usual order. */
  list(where?: Partial<Row>, limit?: number): Promise<Row[]>;
  get(id: string): Promise<Row | null>;
  insert(row: Row): Promise<void>;
  update(id: string, changes: Partial<Row>): Promise<void>;
  delete(id: string): Promise<void>;
  /** For this folder's own queries; `clauses` never holds a user's text. */
  select(clauses: string, params: SqlValue[]): Promise<Row[]>;
}

interface TableShape<Row> {
  order: string;
  booleans?: (keyof Row & string)[];
  json?: (keyof Row & string)[];
}

function toSql(value: unknown): SqlValue {
  if (typeof value === 'boolean') return Number(value);
  if (typeof value === 'string' || typeof value === 'number' || value === null) return value;
  return JSON.stringify(value);
}

export function openTable<Row extends { id: string }>(
  sql: SqlConnection,
  name: string,
  { order, booleans = [], json = [] }: TableShape<Row>,
): Table<Row> {
  const columns = (row: object, suffix = '') => Object.keys(row).map((column) => `"${column}"${suffix}`);
  const values = (row: object) => Object.values(row).map(toSql);

  async function select(clauses: string, params: SqlValue[]): Promise<Row[]> {
    const rows = await sql.getAllAsync<Record<string, unknown>>(`SELECT * FROM ${name} ${clauses}`, params);
    for (const row of rows) {
      for (const column of booleans) row[column] = row[column] === 1;
      for (const column of json) row[column] = JSON.parse(String(row[column]));
    }
    return rows as Row[];
  }

  return {
    select,
    list: (where = {}, limit = -1) =>
      select(`WHERE ${['1', ...columns(where, ' IS ?')].join(' AND ')} ORDER BY ${order} LIMIT ?`, [
        ...values(where),
        limit,
      ]),
    get: async (id) => (await select('WHERE id = ?', [id]))[0] ?? null,
    async insert(row) {
      const slots = columns(row).fill('?');
      await sql.runAsync(
        `INSERT INTO ${name} (${columns(row).join()}) VALUES (${slots.join()})`,
        values(row),
      );
    },
    async update(id, changes) {
      await sql.runAsync(`UPDATE ${name} SET ${columns(changes, ' = ?').join()} WHERE id = ?`, [
        ...values(changes),
        id,
      ]);
    },
    async delete(id) {
      await sql.runAsync(`DELETE FROM ${name} WHERE id = ?`, [id]);
    },
  };
}
