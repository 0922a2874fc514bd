import type { SyncRecord } from './records';

/** Equal for every version of the same thing, and for nothing else. */
export const recordKey = (record: SyncRecord): string => {
  switch (record.type) {
    case 'source':
      return sourceKey(record.sourceId);
    case 'listEntry':
      return JSON.stringify([record.type, record.sourceId, record.list, record.itemKey]);
    case 'progress':
    case 'subtitleChoice':
      return JSON.stringify([record.type, record.sourceId, record.itemKey, record.episodeKey]);
    case 'hiddenCategory':
      return JSON.stringify([record.type, record.sourceId, record.itemKind, record.categoryId]);
    case 'preference':
      return JSON.stringify([record.type, record.name]);
  }
};

export const sourceKey = (sourceId: string): string => JSON.stringify(['source', sourceId]);

export const sourceIdOf = (record: SyncRecord): string | null =>
  record.type === 'preference' ? null : record.sourceId;

export const isDeletedSource = (record: SyncRecord): boolean =>
  record.type === 'source' && record.value === null;

/**
 * The version to keep, which is `stored` itself when `incoming` loses. The latest time wins and a
 * tie changes nothing, so a repeat is harmless. Deleting a source is final, whatever the clocks say.
 */
export const mergeRecord = (
  stored: SyncRecord | undefined,
  incoming: SyncRecord,
  now: number,
): SyncRecord => {
  if (stored) {
    const loses = incoming.updatedAt <= stored.updatedAt && !isDeletedSource(incoming);
    if (loses || isDeletedSource(stored)) {
      return stored;
    }
  }
  // A time in the future would shut out every other device until that time came.
  const updatedAt = Math.max(Math.min(incoming.updatedAt, now), (stored?.updatedAt ?? -1) + 1);
  if (incoming.type === 'source' && stored?.type === 'source' && incoming.value) {
    const kept = stored.value?.type === incoming.value.type ? stored.value.connection : null;
    const connection = incoming.value.connection ?? kept;
    return { ...incoming, updatedAt, value: { ...incoming.value, connection } };
  }
  return { ...incoming, updatedAt };
};
