import {
  ApiError,
  MAX_RECORDS_PER_CALL,
  isDeletedSource,
  mergeRecord,
  recordKey,
  sourceIdOf,
  sourceKey,
} from '@iptv-player/contract';
import type { SyncRecord } from '@iptv-player/contract';
import type { Context } from '../context';
import type { Handlers } from '../http/api';
import { createRecordStore } from './recordStore';
import type { Snapshot, Write } from './recordStore';

const sourceKeyOf = (record: SyncRecord): string => sourceKey(sourceIdOf(record) ?? '');

const planWrite = (
  base: Snapshot,
  incoming: SyncRecord[],
  now: number,
): { write: Write; winners: SyncRecord[] } => {
  const changed = new Map<string, SyncRecord>();
  const winners = new Set<SyncRecord>();
  const current = (key: string): SyncRecord | undefined =>
    changed.get(key) ?? base.records.get(key);

  // Deletions go first, so that they also beat the children that came with them.
  const deletions = incoming.filter(isDeletedSource);
  for (const record of [...deletions, ...incoming.filter(one => !isDeletedSource(one))]) {
    const source = current(sourceKeyOf(record));
    const stored = source && isDeletedSource(source) ? source : current(recordKey(record));
    const kept = mergeRecord(stored, record, now);
    if (kept === stored) {
      winners.add(kept);
    } else {
      changed.set(recordKey(kept), kept);
    }
  }
  const records = [...changed.values()];
  const write = {
    records,
    added: [...changed.keys()].filter(key => !base.records.has(key)).length,
    deletedSourceIds: records.filter(isDeletedSource).flatMap(one => sourceIdOf(one) ?? []),
  };
  return { write, winners: [...winners] };
};

export const syncHandlers = (context: Context): Handlers<'pullChanges' | 'pushChanges'> => {
  const { now, limits } = context;
  const store = createRecordStore(context);
  return {
    async pullChanges({ since }, { userId }) {
      const page = await store.after(userId, since, MAX_RECORDS_PER_CALL);
      return {
        records: page.map(([, record]) => record),
        cursor: page.at(-1)?.[0] ?? since,
        more: page.length === MAX_RECORDS_PER_CALL,
        serverTime: now(),
      };
    },

    async pushChanges({ records }, { userId }) {
      const keys = [...new Set(records.flatMap(one => [recordKey(one), sourceKeyOf(one)]))];
      // A write fails only because another one of this account succeeded, so the loop ends.
      for (;;) {
        const base = await store.read(userId, keys);
        if (!base) {
          throw new ApiError('account_deleted');
        }
        const { write, winners } = planWrite(base, records, now());
        const grows = write.added > 0 && write.deletedSourceIds.length === 0;
        if (grows && base.recordCount + write.added > limits.recordsPerAccount) {
          throw new ApiError('account_full');
        }
        if (write.records.length === 0 || (await store.write(userId, base, write))) {
          return { winners, serverTime: now() };
        }
      }
    },
  };
};
