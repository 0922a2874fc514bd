import type { SqlDatabase } from '../model/database';
import { addressFrom, keyValues, NONE, type RowAddress, type SyncedTable } from '../user/rows';

/** The account that this device's synced data belongs to. */
export interface Attachment {
  user_id: string;
  attached_at: number;
  cursor: number;
  /** 1 while the session has expired, and whoever uses the device is a guest. */
  suspended: number;
}

/**
 * A record of the account, deleted ones included. Those with unsent edits are the outbox. It holds
 * keys only: values and secrets are read when they are sent.
 */
export interface Entry {
  table_name: SyncedTable;
  record_key: string;
  /** The `updatedAt`, by the server's clock, of the newest version seen or sent here. */
  version: number;
  unsent_edits: number;
  /** By this device's clock. Null once the edit has been given its `version`. */
  edited_at: number | null;
}

const BY_KEY = 'WHERE table_name = ? AND record_key = ?';
const INSERT = 'INSERT INTO account_records (table_name, record_key, source_id,';

const keyOf = (address: RowAddress): string[] => [
  address.table,
  JSON.stringify(keyValues(address)),
];

export const sourceAddress = (id: string): RowAddress => ({ table: 'sources', key: { id } });

export const addressOf = (entry: Entry): RowAddress =>
  addressFrom(entry.table_name, JSON.parse(entry.record_key));

export async function readAttachment(sql: SqlDatabase): Promise<Attachment | undefined> {
  return (await sql.all<Attachment>('SELECT * FROM account'))[0];
}

export async function readEntry(sql: SqlDatabase, address: RowAddress): Promise<Entry | undefined> {
  return (await sql.all<Entry>(`SELECT * FROM account_records ${BY_KEY}`, keyOf(address)))[0];
}

/** Sources come first, so that another device seldom hears of a child before its source. */
export function readOutbox(sql: SqlDatabase): Promise<Entry[]> {
  return sql.all(
    "SELECT * FROM account_records WHERE unsent_edits > 0 ORDER BY table_name <> 'sources', edited_at",
  );
}

/** A source from before sign-in, and all that is in it, stays out of the account. */
export async function followsAccount(
  sql: SqlDatabase,
  { table, key }: RowAddress,
  isNew: boolean,
): Promise<boolean> {
  if (table === 'sources' && isNew) {
    return (await readAttachment(sql))?.suspended === 0;
  }
  const sourceId = table === 'sources' ? key.id : key.source_id;
  const proof =
    sourceId === undefined ? readAttachment(sql) : readEntry(sql, sourceAddress(sourceId));
  return (await proof) !== undefined;
}

/** A guest deletes from this device only. The source returns with its owner's next sign-in. */
export async function disownIfSuspended(sql: SqlDatabase, sourceId: string): Promise<void> {
  await sql.run(
    `DELETE FROM account_records ${BY_KEY} AND EXISTS (SELECT 1 FROM account WHERE suspended)`,
    keyOf(sourceAddress(sourceId)),
  );
}

export async function queueEdit(
  sql: SqlDatabase,
  address: RowAddress,
  editedAt: number,
): Promise<void> {
  await sql.run(
    `${INSERT} unsent_edits, edited_at) VALUES (?, ?, ?, 1, ?) ON CONFLICT (table_name, record_key)
     DO UPDATE SET unsent_edits = unsent_edits + 1, edited_at = excluded.edited_at`,
    [...keyOf(address), address.key.source_id ?? NONE, editedAt],
  );
}

export async function setVersion(
  sql: SqlDatabase,
  address: RowAddress,
  version: number,
  unsentEdits: number,
): Promise<void> {
  await sql.run(
    `${INSERT} version, unsent_edits) VALUES (?, ?, ?, ?, ?) ON CONFLICT (table_name, record_key)
     DO UPDATE SET version = excluded.version, unsent_edits = excluded.unsent_edits, edited_at = NULL`,
    [...keyOf(address), address.key.source_id ?? NONE, version, unsentEdits],
  );
}

/** An entry that was edited again while it was on its way stays in the outbox. */
export async function markSent(sql: SqlDatabase, entry: Entry): Promise<void> {
  await sql.run(`UPDATE account_records SET unsent_edits = 0 ${BY_KEY} AND unsent_edits = ?`, [
    entry.table_name,
    entry.record_key,
    entry.unsent_edits,
  ]);
}
