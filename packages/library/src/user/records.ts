import type { Clock } from '@iptv-player/sources';
import type { SqlDatabase } from '../model/database';
import type { Notify, Topic } from '../model/library';
import type { QueuedDatabase } from '../sql/queuedDatabase';
import { followsAccount, queueEdit } from '../sync/ledger';
import { readRow, storeRow, type RecordChange } from './rows';

export interface UserStore {
  database: QueuedDatabase;
  clock: Clock;
  notify: Notify;
}

export async function hasSource(sql: SqlDatabase, id: string): Promise<boolean> {
  return (await sql.all('SELECT 1 FROM sources WHERE id = ?', [id])).length > 0;
}

/**
 * The one way in which the user changes a synced record; call it inside a transaction.
 * `updated_at` rises with every write, even when the clock has gone back. A late write for a
 * source that has been removed is dropped.
 */
export async function writeRecord(
  sql: SqlDatabase,
  now: number,
  change: RecordChange,
): Promise<void> {
  const { key, values } = change;
  if (values && key.source_id !== undefined && !(await hasSource(sql, key.source_id))) {
    return;
  }
  const before = await readRow(sql, change);
  await storeRow(sql, change, Math.max(now, (before?.updated_at ?? -Infinity) + 1));
  if (await followsAccount(sql, change, before === undefined)) {
    await queueEdit(sql, change, now);
  }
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
