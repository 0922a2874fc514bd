import type { SqlDatabase } from '../model/database';
import type { Topic } from '../model/library';
import type { SourceEvent, SyncPorts } from '../model/sync';
import { scrub } from '../sql/housekeeping';
import type { UserStore } from '../user/records';
import { storeRow } from '../user/rows';
import { deleteSourceData } from '../user/sources';
import { sourceAddress } from './ledger';

export interface SyncParts extends UserStore, SyncPorts {
  dropCache(sourceId: string): Promise<void>;
}

/** One transaction, and what is to be told once it has been committed. */
export interface Step {
  sql: SqlDatabase;
  connections: SyncPorts['connections'];
  topics: Set<Topic>;
  events: SourceEvent[];
}

export async function runStep<Result>(
  { database, connections, notify, dropCache, onSource }: SyncParts,
  work: (step: Step) => Promise<Result>,
): Promise<Result> {
  const topics = new Set<Topic>();
  const events: SourceEvent[] = [];
  const result = await database.transaction(sql => work({ sql, connections, topics, events }));
  topics.forEach(topic => notify(topic));
  events.forEach(event => onSource?.(event));
  const gone = events.filter(({ type }) => type === 'removed' || type === 'merged');
  for (const { sourceId } of gone) {
    await dropCache(sourceId);
  }
  if (gone.length > 0) {
    await database.task(scrub);
  }
  return result;
}

/** Removes a source from this device without telling the account. */
export async function forgetSource({ sql, connections }: Step, id: string): Promise<void> {
  await storeRow(sql, { ...sourceAddress(id), values: null }, 0);
  await deleteSourceData(sql, id);
  await connections.remove(id);
}
