import type { Clock } from '@iptv-player/sources';
import type { SqlDatabase, SqlValue } from '../model/database';
import type { Notify, Topic } from '../model/library';
import type { QueuedDatabase } from '../sql/queuedDatabase';

export interface UserStore {
  database: QueuedDatabase;
  clock: Clock;
  notify: Notify;
}

/** The tables that follow the user from device to device. */
export type SyncedTable =
  | 'sources'
  | 'list_entries'
  | 'progress'
  | 'hidden_categories'
  | 'preferences'
  | 'subtitle_choices';

export interface RecordChange {
  table: SyncedTable;
  /** The primary key, by column. */
  key: Record<string, string>;
  /** The other columns, or null to delete the record. */
  values: Record<string, SqlValue> | null;
}

/** Key columns are never null, so a film's episode and a fact of no source are empty text. */
export const NONE = '';

export async function hasSource(sql: SqlDatabase, id: string): Promise<boolean> {
  return (await sql.all('SELECT 1 FROM sources WHERE id = ?', [id])).length > 0;
}

/**
 * The one way in which a synced record changes; call it inside a transaction. `updated_at` rises
 * with every write, even when the clock has gone back. A late write for a source that has been
 * removed is dropped.
 */
export async function writeRecord(
  sql: SqlDatabase,
  now: number,
  { table, key, values }: RecordChange,
): Promise<void> {
  const keyColumns = Object.keys(key);
  if (values === null) {
    const where = keyColumns.map(column => `${column} = ?`).join(' AND ');
    await sql.run(`DELETE FROM ${table} WHERE ${where}`, Object.values(key));
    return;
  }
  if (key.source_id !== undefined && !(await hasSource(sql, key.source_id))) {
    return;
  }
  const record = { ...key, ...values, updated_at: now };
  const columns = Object.keys(record);
  const updates = Object.keys(values).map(column => `${column} = excluded.${column}`);
  updates.push('updated_at = max(excluded.updated_at, updated_at + 1)');
  await sql.run(
    `INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})
     ON CONFLICT (${keyColumns.join()}) DO UPDATE SET ${updates.join()}`,
    Object.values(record),
  );
}

/** Writes all of the changes or none, then tells listeners. */
export async function changeRecords(
  { database, clock, notify }: UserStore,
  topic: Topic,
  changes: RecordChange[],
): Promise<void> {
  await database.transaction(async sql => {
    for (const change of changes) {
      await writeRecord(sql, clock.now(), change);
    }
  });
  notify(topic);
}
