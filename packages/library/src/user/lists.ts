import type { ItemKind } from '@iptv-player/sources';
import type { ItemRef } from '../model/catalogue';
import type { ListKind, Lists, Remembered } from '../model/userData';
import type { ItemLookup } from '../queries/items';
import { changeRecords, type UserStore } from './records';
import { recordsOf, RELATIVES, relativesParams } from './savedKeys';

interface EntryRecord {
  item_key: string;
  kind: ItemKind;
  title: string;
}

/** Joins saved records to today's items. Of several that now mean one item, the first is kept. */
export async function remember<Row extends EntryRecord>(
  lookup: ItemLookup,
  sourceId: string,
  records: Row[],
): Promise<{ record: Row; entry: Remembered }[]> {
  const items = await lookup.items(
    sourceId,
    records.map(record => ({ key: record.item_key, name: record.title })),
  );
  const byKey = new Map<string, { record: Row; entry: Remembered }>();
  records.forEach((record, index) => {
    const item = items[index] ?? null;
    const key = item?.key ?? record.item_key;
    if (!byKey.has(key)) {
      const title = item?.name ?? record.title;
      byKey.set(key, { record, entry: { sourceId, key, kind: record.kind, title, item } });
    }
  });
  return Array.from(byKey.values());
}

export function createLists(store: UserStore, lookup: ItemLookup): Lists {
  async function savedFor(list: ListKind, ref: ItemRef): Promise<EntryRecord[]> {
    const records = await store.database.all<EntryRecord>(
      `SELECT * FROM list_entries WHERE list = ? AND ${RELATIVES}`,
      [list, ...relativesParams(ref)],
    );
    return recordsOf(lookup, ref, records);
  }

  return {
    async entries(list, sourceId) {
      const records = await store.database.all<EntryRecord>(
        `SELECT * FROM list_entries WHERE source_id = ? AND list = ?
         ORDER BY updated_at DESC, rowid DESC`,
        [sourceId, list],
      );
      return (await remember(lookup, sourceId, records)).map(({ entry }) => entry);
    },

    has: async (list, ref) => (await savedFor(list, ref)).length > 0,

    add: (list, { sourceId, key, kind, name }) =>
      changeRecords(store, 'lists', [
        {
          table: 'list_entries',
          key: { source_id: sourceId, list, item_key: key },
          values: { kind, title: name },
        },
      ]),

    async remove(list, ref) {
      const records = await savedFor(list, ref);
      await changeRecords(
        store,
        'lists',
        records.map(({ item_key }) => ({
          table: 'list_entries',
          key: { source_id: ref.sourceId, list, item_key },
          values: null,
        })),
      );
    },
  };
}
