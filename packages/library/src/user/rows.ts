import type { SqlDatabase, SqlValue } from '../model/database';

/** The tables that follow the user from device to device, with their primary keys. */
export const KEY_COLUMNS = {
  sources: ['id'],
  list_entries: ['source_id', 'list', 'item_key'],
  progress: ['source_id', 'item_key', 'episode_key'],
  hidden_categories: ['source_id', 'kind', 'category_id'],
  preferences: ['name'],
  subtitle_choices: ['source_id', 'item_key', 'episode_key'],
};
export type SyncedTable = keyof typeof KEY_COLUMNS;

export interface RowAddress {
  table: SyncedTable;
  /** The primary key, by column. */
  key: Record<string, string>;
}

export interface RecordChange extends RowAddress {
  /** The other columns, or null to delete the record. */
  values: Record<string, SqlValue> | null;
}

export type Row = Record<string, SqlValue> & { updated_at: number };

/** Key columns are never null, so a film's episode and a fact of no source are empty text. */
export const NONE = '';

export const keyValues = ({ table, key }: RowAddress): string[] =>
  KEY_COLUMNS[table].map(column => key[column] ?? NONE);

export const addressFrom = (table: SyncedTable, values: unknown[]): RowAddress => ({
  table,
  key: Object.fromEntries(KEY_COLUMNS[table].map((column, at) => [column, String(values[at])])),
});

const byKey = (table: SyncedTable): string =>
  `FROM ${table} WHERE ${KEY_COLUMNS[table].map(column => `${column} = ?`).join(' AND ')}`;

export async function readRow(sql: SqlDatabase, address: RowAddress): Promise<Row | undefined> {
  return (await sql.all<Row>(`SELECT * ${byKey(address.table)}`, keyValues(address)))[0];
}

/** Writes the row and nothing else. A column that `values` leaves out keeps what it had. */
export async function storeRow(
  sql: SqlDatabase,
  change: RecordChange,
  updatedAt: number,
): Promise<void> {
  const { table, key, values } = change;
  if (values === null) {
    await sql.run(`DELETE ${byKey(table)}`, keyValues(change));
    return;
  }
  const row = { ...values, ...key, updated_at: updatedAt };
  const columns = Object.keys(row);
  const updates = columns.map(column => `${column} = excluded.${column}`);
  await sql.run(
    `INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})
     ON CONFLICT (${KEY_COLUMNS[table].join()}) DO UPDATE SET ${updates.join()}`,
    Object.values(row),
  );
}
