import type { ItemRow } from '@iptv-player/sources';
import { packEpisode, packItem, type PackedEpisode, type PackedItem } from '../cache/packing';
import type { SqlDatabase } from '../model/database';
import { foldText } from '../rules/foldText';
import { inTransaction } from '../sql/queuedDatabase';

export interface ItemBatch {
  size: number;
  items: string;
  names: string;
  episodes: string;
}

interface Show {
  categories: string[];
  episodes: PackedEpisode[];
}

export function addMissing(ids: string[], more: string[]): void {
  more.forEach(id => ids.includes(id) || ids.push(id));
}

/**
 * A show gets one item and one row of episodes in each batch that mentions it. Its items collapse
 * later, as any identical rows do.
 */
export function packBatch(rows: ItemRow[], isCategory: (id: string) => boolean): ItemBatch {
  const items: PackedItem[] = [];
  const names: string[] = [];
  const shows = new Map<string, Show>();
  rows.forEach(row => {
    const ids = row.categoryIds;
    const categories =
      ids.length === 1 && isCategory(ids[0] as string)
        ? ids
        : Array.from(new Set(ids)).filter(isCategory);
    const { episode, stream } = row;
    if (!episode || !stream) {
      items.push(packItem(row, categories));
      names.push(row.name);
      return;
    }
    let show = shows.get(episode.showKey);
    if (!show) {
      show = { categories: [], episodes: [] };
      shows.set(episode.showKey, show);
      const asShow = { ...row, key: episode.showKey, name: episode.showName, stream: null };
      items.push(packItem(asShow, show.categories));
      names.push(episode.showName);
    }
    addMissing(show.categories, categories);
    show.episodes.push(packEpisode(row, episode.season, episode.number, stream));
  });
  return {
    size: items.length,
    items: JSON.stringify(items),
    names: foldText(JSON.stringify(names)),
    episodes: JSON.stringify(Array.from(shows, ([key, show]) => [key, show.episodes])),
  };
}

export function insertBatch(
  sql: SqlDatabase,
  generation: number,
  firstId: number,
  batch: ItemBatch,
): Promise<void> {
  return inTransaction(sql, async () => {
    await sql.run(
      `INSERT INTO items_${generation} (id, key, kind, categories, body)
       SELECT ? + key, value ->> 0, value ->> 1, value -> 2, value -> 3 FROM json_each(?)`,
      [firstId, batch.items],
    );
    await sql.run(
      `INSERT INTO names_${generation} SELECT length(value), ? + key, value FROM json_each(?)`,
      [firstId, batch.names],
    );
    if (batch.episodes !== '[]') {
      await sql.run(
        `INSERT INTO episodes_${generation} SELECT value ->> 0, value -> 1 FROM json_each(?)`,
        [batch.episodes],
      );
    }
  });
}
