import type { ItemRef } from '../model/catalogue';
import type { ItemLookup } from '../queries/items';
import { baseKey } from '../rules/twins';

/** Matches the `item_key` of an item and of its twins, given `relativesParams`. */
export const RELATIVES = 'source_id = ? AND item_key >= ? AND item_key < ?';

export function relativesParams({ sourceId, key }: ItemRef): string[] {
  const base = baseKey(key);
  return [sourceId, base, `${base}$`];
}

/** Keeps the records that mean this item, also those saved before it gained or lost a twin. */
export async function recordsOf<Row extends { item_key: string; title?: string }>(
  lookup: ItemLookup,
  ref: ItemRef,
  records: Row[],
): Promise<Row[]> {
  if (records.every(record => record.item_key === ref.key)) {
    return records;
  }
  const saved = records.map(record => ({ key: record.item_key, name: record.title }));
  const [asked, ...items] = await lookup.items(ref.sourceId, [{ key: ref.key }, ...saved]);
  return records.filter(
    (record, index) => record.item_key === ref.key || (asked && items[index]?.key === asked.key),
  );
}
