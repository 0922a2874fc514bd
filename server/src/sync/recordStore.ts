import { recordKey, sourceIdOf } from '@iptv-player/contract';
import type { SyncRecord } from '@iptv-player/contract';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { records, users } from '../db/schema';
import { sha256 } from '../security/vault';

export interface Snapshot {
  revision: number;
  recordCount: number;
  /** By `recordKey`. */
  records: Map<string, SyncRecord>;
}

export interface Write {
  records: SyncRecord[];
  /** How many of them the account did not have. */
  added: number;
  deletedSourceIds: string[];
}

export interface RecordStore {
  /** Null once the user is gone. */
  read(userId: string, keys: string[]): Promise<Snapshot | null>;
  /** Writes everything, or nothing when the account has changed since `base` was read. */
  write(userId: string, base: Snapshot, write: Write): Promise<boolean>;
  after(userId: string, since: number, limit: number): Promise<[number, SyncRecord][]>;
}

const value = sql.placeholder;

/** Every device calls this every few seconds, so each step is one prepared statement. */
export const createRecordStore = ({ db, vault, now }: Context): RecordStore => {
  const encode = (record: SyncRecord, userId: string): string =>
    record.type === 'source' ? vault.seal(record, userId) : JSON.stringify(record);
  const decode = (body: string, userId: string): SyncRecord =>
    body.startsWith('{') ? JSON.parse(body) : vault.open(body, userId);
  const ownRecords = eq(records.userId, value('userId'));

  const readRows = db
    .select({ revision: users.revision, recordCount: users.recordCount, body: records.body })
    .from(users)
    .leftJoin(records, and(ownRecords, sql`${records.keyHash} = any(${value('keyHashes')})`))
    .where(eq(users.id, value('userId')))
    .prepare('read_records');

  // The user's row stays locked until the commit, so revisions become visible in order.
  const advanced = db.$with('advanced').as(
    db
      .update(users)
      .set({
        revision: sql`${value('revision')}`,
        recordCount: sql`${users.recordCount} + ${value('added')}`,
      })
      .where(and(eq(users.id, value('userId')), eq(users.revision, value('baseRevision'))))
      .returning({ id: users.id }),
  );
  const orphaned = db
    .$with('orphaned')
    .as(
      db
        .delete(records)
        .where(
          and(
            ownRecords,
            sql`${records.parentId} = any(${value('deletedSourceIds')})`,
            sql`exists (select from advanced)`,
          ),
        ),
    );
  const upsert = (name: string, ...steps: Parameters<typeof db.with>) =>
    db
      .with(...steps)
      .insert(records)
      .select(
        sql`select advanced.id, fresh.* from advanced, unnest(
          ${value('keyHashes')}::text[], ${value('parentIds')}::text[],
          ${value('revisions')}::bigint[], ${value('bodies')}::text[]) as fresh`,
      )
      .onConflictDoUpdate({
        target: [records.userId, records.keyHash],
        set: { revision: sql`excluded.revision`, body: sql`excluded.body` },
      })
      .returning({ revision: records.revision })
      .prepare(name);
  const writeRows = upsert('write_records', advanced);
  const writeAndPrune = upsert('write_and_prune_records', advanced, orphaned);

  const rowsAfter = db
    .select({ revision: records.revision, body: records.body })
    .from(records)
    .where(and(ownRecords, gt(records.revision, value('since'))))
    .orderBy(records.revision)
    .limit(value('limit'))
    .prepare('records_after');

  return {
    async read(userId, keys) {
      const rows = await readRows.execute({ userId, keyHashes: keys.map(sha256) });
      const found = rows.flatMap(({ body }) => (body === null ? [] : [decode(body, userId)]));
      const byKey = new Map(found.map(record => [recordKey(record), record]));
      return rows[0] ? { ...rows[0], records: byKey } : null;
    },

    async write(userId, base, { records: fresh, added, deletedSourceIds }) {
      // Never behind the clock, so that after a restore it is still ahead of every device's cursor.
      const first = Math.max(base.revision + 1, now());
      const prunes = deletedSourceIds.length > 0;
      const written = await (prunes ? writeAndPrune : writeRows).execute({
        userId,
        added,
        deletedSourceIds,
        baseRevision: base.revision,
        revision: first + fresh.length - 1,
        revisions: fresh.map((_, index) => first + index),
        keyHashes: fresh.map(record => sha256(recordKey(record))),
        parentIds: fresh.map(record => (record.type === 'source' ? null : sourceIdOf(record))),
        bodies: fresh.map(record => encode(record, userId)),
      });
      if (prunes) {
        const recordCount = db.$count(records, eq(records.userId, userId));
        await db.update(users).set({ recordCount }).where(eq(users.id, userId));
      }
      return written.length > 0;
    },

    async after(userId, since, limit) {
      const rows = await rowsAfter.execute({ userId, since, limit });
      return rows.map(({ revision, body }) => [revision, decode(body, userId)]);
    },
  };
};
