import { ITEM_KINDS } from '@iptv-player/sources';
import type { SqlDatabase } from '../model/database';
import { baseKey, closestRelative, type SavedKey } from '../rules/twins';
import type { Generations } from './generations';
import { ITEM_COLUMNS, unpackItem, type ItemRecord, type StoredItem } from './packing';

const MOST_RELATIVES = 32;

/** SQL that selects the keys of an entry and its twins. `base` is an expression for the plain key. */
export const relativesIn = (table: string, base: string): string =>
  `SELECT key FROM ${table} WHERE key = ${base}
   UNION ALL SELECT key FROM ${table} WHERE key > ${base} || '#' AND key < ${base} || '$'
   LIMIT ${MOST_RELATIVES}`;

/** Answers in the order asked, with null for what is missing. */
export async function findItems(
  sql: SqlDatabase,
  generations: Generations,
  sourceId: string,
  wanted: SavedKey[],
): Promise<(StoredItem | null)[]> {
  const candidates = wanted.map((): StoredItem[] => []);
  const keys = JSON.stringify(wanted.map(({ key }) => [key, baseKey(key)]));
  for (const generation of new Set(ITEM_KINDS.map(kind => generations.inSlot(sourceId, kind)))) {
    if (generation === undefined) {
      continue;
    }
    const items = `items_${generation}`;
    const records = await sql.all<ItemRecord & { asked: number }>(
      `SELECT wanted.key AS asked, ${ITEM_COLUMNS}
       FROM json_each(?) wanted CROSS JOIN ${items} item
       WHERE item.key IN (
         SELECT wanted.value ->> 0 UNION ALL ${relativesIn(items, '(wanted.value ->> 1)')}
       )
       ORDER BY item.key`,
      [keys],
    );
    for (const record of records) {
      const item = unpackItem(record);
      if (generations.inSlot(sourceId, item.kind) === generation) {
        candidates[record.asked]?.push(item);
      }
    }
  }
  return wanted.map((saved, index) => closestRelative(saved, candidates[index] ?? []));
}
