import { MAX_LENGTH, syncRecordSchema, type SyncRecord } from '@iptv-player/contract';
import { DEFAULT_SOURCE_OPTIONS, type Connection } from '@iptv-player/sources';
import type { Topic } from '../model/library';
import { isFinished } from '../rules/progress';
import {
  addressFrom,
  NONE,
  type RecordChange,
  type Row,
  type RowAddress,
  type SyncedTable,
} from '../user/rows';

export const TOPIC_OF: Record<SyncedTable, Topic> = {
  sources: 'sources',
  list_entries: 'lists',
  progress: 'progress',
  hidden_categories: 'catalogue',
  preferences: 'preferences',
  subtitle_choices: 'subtitles',
};

/** A provider's title can be of any length. */
export const clip = (title: unknown): string => String(title).slice(0, MAX_LENGTH.title);

function draft({ table, key }: RowAddress, row: Row | undefined, connection: Connection | null) {
  const ofItem = { sourceId: key.source_id, itemKey: key.item_key };
  const ofPlayable = { ...ofItem, episodeKey: key.episode_key || null };
  switch (table) {
    case 'sources': {
      const value = row && {
        type: row.type,
        name: clip(row.name),
        options: { ...DEFAULT_SOURCE_OPTIONS, ...JSON.parse(String(row.options)) },
        createdAt: Math.max(0, Math.round(Number(row.created_at))),
        connection,
      };
      return { type: 'source', sourceId: key.id, value };
    }
    case 'list_entries': {
      const value = row && { itemKind: row.kind, title: clip(row.title) };
      return { type: 'listEntry', ...ofItem, list: key.list, value };
    }
    case 'progress': {
      const value = row && {
        title: clip(row.title),
        positionSec: row.position_sec,
        durationSec: row.duration_sec,
      };
      return { type: 'progress', ...ofPlayable, value };
    }
    case 'hidden_categories': {
      const category = { sourceId: key.source_id, itemKind: key.kind, categoryId: key.category_id };
      return { type: 'hiddenCategory', ...category, value: row !== undefined };
    }
    case 'preferences':
      return { type: 'preference', name: key.name, value: row && JSON.parse(String(row.value)) };
    case 'subtitle_choices': {
      const value = row && {
        label: clip(row.label),
        onlineId: row.online_id,
        delayMs: row.delay_ms,
      };
      return { type: 'subtitleChoice', ...ofPlayable, value };
    }
  }
}

/** A row, or its absence, as the server takes it. Null when the server would refuse it. */
export function toRecord(
  address: RowAddress,
  row: Row | undefined,
  connection: Connection | null,
  updatedAt: number,
): SyncRecord | null {
  const { value = null, ...identity } = draft(address, row, connection);
  return syncRecordSchema.safeParse({ ...identity, value, updatedAt }).data ?? null;
}

/** The row for a record. A source's connection has no part in it. */
export function toChange(record: SyncRecord): RecordChange {
  switch (record.type) {
    case 'source':
      return {
        ...addressFrom('sources', [record.sourceId]),
        values: record.value && {
          type: record.value.type,
          name: record.value.name,
          options: JSON.stringify(record.value.options),
          created_at: record.value.createdAt,
        },
      };
    case 'listEntry':
      return {
        ...addressFrom('list_entries', [record.sourceId, record.list, record.itemKey]),
        values: record.value && { kind: record.value.itemKind, title: record.value.title },
      };
    case 'progress': {
      const { title, positionSec, durationSec } = record.value;
      return {
        ...addressFrom('progress', [record.sourceId, record.itemKey, record.episodeKey ?? NONE]),
        values: {
          title,
          position_sec: positionSec,
          duration_sec: durationSec,
          finished: Number(isFinished(positionSec, durationSec)),
        },
      };
    }
    case 'hiddenCategory':
      return {
        ...addressFrom('hidden_categories', [record.sourceId, record.itemKind, record.categoryId]),
        values: record.value ? {} : null,
      };
    case 'preference':
      return {
        ...addressFrom('preferences', [record.name]),
        values: { value: JSON.stringify(record.value) },
      };
    case 'subtitleChoice': {
      const { sourceId, itemKey, episodeKey, value } = record;
      return {
        ...addressFrom('subtitle_choices', [sourceId, itemKey, episodeKey ?? NONE]),
        values: value && { label: value.label, online_id: value.onlineId, delay_ms: value.delayMs },
      };
    }
  }
}
