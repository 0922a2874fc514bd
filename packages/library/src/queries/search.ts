import { ITEM_KINDS } from '@iptv-player/sources';
import Fuse from 'fuse.js/basic';
import type { Generations } from '../cache/generations';
import { findInPage, readNamePage, type NamePage } from '../cache/namePages';
import { ITEM_COLUMNS, toItem, unpackItem, type ItemRecord } from '../cache/packing';
import type { Catalogue } from '../model/catalogue';
import type { SqlDatabase } from '../model/database';
import { foldText } from '../rules/foldText';
import { withAllWords, withOneTypo, type NamePattern } from './namePatterns';
import type { HiddenIds } from './shelves';

const MOST_CANDIDATES = 200;
const MOST_RESULTS = 100;
/** With this many names that match as typed, near misses would only be noise. */
const enoughMatches = (text: string): number => (text.length > 3 ? 10 : 1);
const LONGEST_QUERY = 64;

interface Candidate {
  name: string;
  record: ItemRecord;
}

/** One list to search: the kinds that it serves, and the hidden `kind + id`s as JSON. */
interface Scope {
  sql: SqlDatabase;
  generation: number;
  kinds: number[];
  hidden: string;
}

/** Adds the page's visible matches to `candidates`, while there is room. */
async function collect(
  { sql, generation, kinds, hidden }: Scope,
  page: NamePage,
  pattern: NamePattern,
  candidates: Candidate[],
): Promise<void> {
  const room = MOST_CANDIDATES - candidates.length;
  const hits = room > 0 ? findInPage(page, pattern.clues, pattern.test) : [];
  if (hits.length === 0) {
    return;
  }
  const records = await sql.all<ItemRecord & { hit: number }>(
    `SELECT hit.key AS hit, ${ITEM_COLUMNS} FROM json_each(?) hit CROSS JOIN items_${generation} item
     WHERE item.id = hit.value AND item.kind IN (${kinds.join()}) AND EXISTS (
       SELECT 1 FROM json_each(iif(item.categories = '[]', '[""]', item.categories))
       WHERE item.kind || value NOT IN (SELECT value FROM json_each(?))
     )
     LIMIT ${room}`,
    [JSON.stringify(hits.map(hit => hit.item)), hidden],
  );
  candidates.push(...records.map(record => ({ name: hits[record.hit]?.name ?? '', record })));
}

async function searchList(
  scope: Scope,
  asTyped: NamePattern,
  nearly: NamePattern | null,
  enough: number,
): Promise<Record<'matches' | 'nearMisses', Candidate[]>> {
  const matches: Candidate[] = [];
  const nearMisses: Candidate[] = [];
  let page: NamePage | undefined;
  while (
    matches.length < MOST_CANDIDATES &&
    (page = await readNamePage(scope.sql, scope.generation, page?.last))
  ) {
    await collect(scope, page, asTyped, matches);
    if (nearly && matches.length < enough) {
      const test = (name: string): boolean => nearly.test(name) && !asTyped.test(name);
      await collect(scope, page, { clues: nearly.clues, test }, nearMisses);
    }
  }
  return { matches, nearMisses };
}

/** Best first. Fuse only orders: every candidate has already been found to match. */
function rank(candidates: Candidate[], text: string): Candidate[] {
  const shortest = candidates
    .sort((a, b) => a.name.length - b.name.length)
    .slice(0, MOST_CANDIDATES);
  const fuse = new Fuse(
    shortest.map(candidate => candidate.name),
    { isCaseSensitive: true },
  );
  const ranked = fuse.search(text).map(result => shortest[result.refIndex] as Candidate);
  return Array.from(new Set([...ranked, ...shortest]));
}

export function createSearch(generations: Generations, hiddenIds: HiddenIds): Catalogue['search'] {
  return async (sourceId, query) => {
    const words = foldText(query).trim().slice(0, LONGEST_QUERY).split(/\s+/).filter(Boolean);
    if (words.length === 0) {
      return [];
    }
    const text = words.join(' ');
    const [asTyped, nearly] = [withAllWords(words), withOneTypo(text)];
    const hiddenByKind = await Promise.all(ITEM_KINDS.map(kind => hiddenIds(sourceId, kind)));
    const hidden = JSON.stringify(hiddenByKind.flatMap((ids, kind) => ids.map(id => kind + id)));

    const matches: Candidate[] = [];
    const nearMisses: Candidate[] = [];
    await generations.database.task(async sql => {
      const byKind = ITEM_KINDS.map(kind => generations.inSlot(sourceId, kind));
      for (const generation of new Set(byKind)) {
        if (generation !== undefined) {
          const kinds = byKind.flatMap((each, kind) => (each === generation ? [kind] : []));
          const scope = { sql, generation, kinds, hidden };
          const found = await searchList(scope, asTyped, nearly, enoughMatches(text));
          matches.push(...found.matches);
          nearMisses.push(...found.nearMisses);
        }
      }
    });

    const extras = matches.length < enoughMatches(text) ? rank(nearMisses, text) : [];
    return [...rank(matches, text), ...extras]
      .slice(0, MOST_RESULTS)
      .map(({ record }) => toItem(sourceId, unpackItem(record)));
  };
}
