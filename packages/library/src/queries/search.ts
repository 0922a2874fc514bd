import { ITEM_KINDS } from '@iptv-player/sources';
import Fuse from 'fuse.js';
import type { Generations } from '../cache/generations';
import { ITEM_COLUMNS, toItem, unpackItem, type ItemRecord } from '../cache/packing';
import type { Catalogue } from '../model/catalogue';
import type { SqlDatabase } from '../model/database';
import { foldText } from '../rules/foldText';
import { either, withAllWords, withOneTypo, type NameFilter } from './nameFilters';
import type { HiddenIds } from './shelves';

const MOST_CANDIDATES = 200;
const MOST_RESULTS = 100;
/** With this many names that match as typed, near misses would only be noise. */
const ENOUGH_MATCHES = 10;
const LONGEST_QUERY = 64;

interface Candidate extends ItemRecord {
  folded: string;
}

/** Names are stored shortest first, so those that the limit cuts off are the least alike. */
function readCandidates(
  sql: SqlDatabase,
  generation: number,
  kinds: number[],
  hidden: string,
  filter: NameFilter,
): Promise<Candidate[]> {
  return sql.all<Candidate>(
    `SELECT folded, ${ITEM_COLUMNS} FROM names_${generation} name CROSS JOIN items_${generation} item
     WHERE ${filter.where} AND item.id = name.item AND item.kind IN (${kinds.join()}) AND EXISTS (
       SELECT 1 FROM json_each(iif(item.categories = '[]', '[""]', item.categories))
       WHERE item.kind || value NOT IN (SELECT value FROM json_each(?))
     )
     ORDER BY name.length, name.item LIMIT ${MOST_CANDIDATES}`,
    [...filter.params, hidden],
  );
}

/** Best first. Fuse only orders: every candidate has already been found to match. */
function rank(candidates: Candidate[], text: string): Candidate[] {
  const shortest = candidates
    .sort((a, b) => a.folded.length - b.folded.length)
    .slice(0, MOST_CANDIDATES);
  const fuse = new Fuse(
    shortest.map(candidate => candidate.folded),
    { isCaseSensitive: true, threshold: 0.6 },
  );
  const ranked = fuse.search(text).map(result => shortest[result.refIndex] as Candidate);
  return Array.from(new Set([...ranked, ...shortest]));
}

export function createSearch(generations: Generations, hiddenIds: HiddenIds): Catalogue['search'] {
  return async (sourceId, query) => {
    const typed = Array.from(foldText(query).trim()).slice(0, LONGEST_QUERY).join('');
    const words = typed.split(/[\s\0]+/).filter(Boolean);
    if (words.length === 0) {
      return [];
    }
    const text = words.join(' ');
    const asTyped = withAllWords(words);
    const nearly = withOneTypo(text);
    const matchesAsTyped = ({ folded }: Candidate): boolean =>
      words.every(word => folded.includes(word));

    const hiddenByKind = await Promise.all(ITEM_KINDS.map(kind => hiddenIds(sourceId, kind)));
    const hidden = JSON.stringify(hiddenByKind.flatMap((ids, kind) => ids.map(id => kind + id)));

    const matches: Candidate[] = [];
    const nearMisses: Candidate[] = [];
    await generations.database.task(async sql => {
      const byKind = ITEM_KINDS.map(kind => generations.inSlot(sourceId, kind));
      for (const generation of new Set(byKind)) {
        if (generation === undefined) {
          continue;
        }
        const kinds = byKind.flatMap((each, kind) => (each === generation ? [kind] : []));
        const read = (filter: NameFilter): Promise<Candidate[]> =>
          readCandidates(sql, generation, kinds, hidden, filter);
        // One scan finds both sorts, unless near misses have crowded the matches out.
        const found = await read(nearly ? either(asTyped, nearly) : asTyped);
        const isCrowded = nearly && found.length === MOST_CANDIDATES;
        matches.push(...(isCrowded ? await read(asTyped) : found.filter(matchesAsTyped)));
        nearMisses.push(...found.filter(candidate => !matchesAsTyped(candidate)));
      }
    });

    const extras = matches.length < ENOUGH_MATCHES ? rank(nearMisses, text) : [];
    return [...rank(matches, text), ...extras]
      .slice(0, MOST_RESULTS)
      .map(record => toItem(sourceId, unpackItem(record)));
  };
}
