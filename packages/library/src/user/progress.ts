import type { EpisodeRow, ItemKind } from '@iptv-player/sources';
import type { ItemRef } from '../model/catalogue';
import type { ContinueEntry, Progress, ProgressLog, UpNext } from '../model/userData';
import { findEpisode, type ItemLookup } from '../queries/items';
import { CONTINUE_WATCHING_LIMIT, isFinished } from '../rules/progress';
import { episodeAfter } from './episodeAfter';
import { remember } from './lists';
import { changeRecords, type UserStore } from './records';
import { NONE } from './rows';
import { recordsOf, RELATIVES, relativesParams } from './savedKeys';

interface ProgressRecord {
  item_key: string;
  episode_key: string;
  title: string;
  position_sec: number;
  duration_sec: number;
  finished: number;
  updated_at: number;
}

/** What has been watched of one film or show, newest first and under today's keys. */
interface History {
  watched: Progress[];
  episodes: EpisodeRow[];
}

/** A panel's episodes are fetched on demand, so a show watched elsewhere has none here at first. */
const NOT_YET_KNOWN: UpNext = {
  episodeKey: null,
  episode: null,
  positionSec: 0,
  durationSec: null,
};

function continueFrom({ watched, episodes }: History): UpNext | null {
  const [latest] = watched;
  if (!latest) {
    return null;
  }
  const byEpisode = new Map(watched.map(progress => [progress.episodeKey, progress]));
  const index = episodes.findIndex(({ key }) => key === latest.episodeKey);
  let episode = episodes[index];
  let progress: Progress | undefined = latest;
  if (latest.finished) {
    if (!episode) {
      return latest.episodeKey === null ? null : NOT_YET_KNOWN;
    }
    episode = episodeAfter(episodes, episode);
    if (!episode) {
      return null;
    }
    const earlier = byEpisode.get(episode.key);
    progress = earlier?.finished ? undefined : earlier;
  }
  return {
    episodeKey: episode?.key ?? latest.episodeKey,
    episode: episode ? { season: episode.season, number: episode.number } : null,
    positionSec: progress?.positionSec ?? 0,
    durationSec: progress?.durationSec ?? episode?.durationSec ?? null,
  };
}

export function createProgressLog(store: UserStore, lookup: ItemLookup): ProgressLog {
  async function historyOf(ref: ItemRef): Promise<History> {
    const relatives = await store.database.all<ProgressRecord>(
      `SELECT * FROM progress WHERE ${RELATIVES} ORDER BY updated_at DESC, rowid DESC`,
      relativesParams(ref),
    );
    const records = await recordsOf(lookup, ref, relatives);
    const isShow = records.some(record => record.episode_key !== NONE);
    const episodes = isShow ? await lookup.episodes(ref) : [];
    const byEpisode = new Map<string, Progress>();
    for (const record of records) {
      const episodeKey = findEpisode(episodes, record.episode_key)?.key ?? record.episode_key;
      if (!byEpisode.has(episodeKey)) {
        byEpisode.set(episodeKey, {
          sourceId: ref.sourceId,
          key: ref.key,
          episodeKey: episodeKey === NONE ? null : episodeKey,
          positionSec: record.position_sec,
          durationSec: record.duration_sec,
          finished: record.finished === 1,
          updatedAt: record.updated_at,
        });
      }
    }
    return { watched: Array.from(byEpisode.values()), episodes };
  }

  return {
    async get(ref) {
      const { watched, episodes } = await historyOf(ref);
      const key = ref.episodeKey && (findEpisode(episodes, ref.episodeKey)?.key ?? ref.episodeKey);
      return watched.find(progress => progress.episodeKey === key) ?? null;
    },

    ofShow: async show => (await historyOf(show)).watched,

    upNext: async show => continueFrom(await historyOf(show)),

    async save({ sourceId, key, episodeKey }, title, positionSec, durationSec) {
      // A player that does not know where it is must not overwrite what is saved.
      if (!(positionSec >= 0 && durationSec > 0 && Number.isFinite(positionSec + durationSec))) {
        return;
      }
      await changeRecords(store, 'progress', [
        {
          table: 'progress',
          key: { source_id: sourceId, item_key: key, episode_key: episodeKey ?? NONE },
          values: {
            title,
            position_sec: Math.min(positionSec, durationSec),
            duration_sec: durationSec,
            finished: Number(isFinished(positionSec, durationSec)),
          },
        },
      ]);
    },

    async continueWatching(sourceId) {
      const latest = await store.database.all<{ item_key: string; title: string; kind: ItemKind }>(
        `SELECT item_key, title, iif(episode_key = '', 'movie', 'series') AS kind, max(updated_at) AS at
         FROM progress WHERE source_id = ? AND (episode_key <> '' OR NOT finished)
         GROUP BY item_key ORDER BY at DESC, rowid DESC`,
        [sourceId],
      );
      const entries: ContinueEntry[] = [];
      for (const { entry } of await remember(lookup, sourceId, latest)) {
        const next = continueFrom(await historyOf(entry));
        const hasGone = next === NOT_YET_KNOWN && !entry.item;
        if (next && !hasGone && entries.push({ ...entry, ...next }) === CONTINUE_WATCHING_LIMIT) {
          break;
        }
      }
      return entries;
    },
  };
}
