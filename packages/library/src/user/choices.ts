import {
  DEFAULT_PREFERENCES,
  type HiddenCategories,
  type PlayRef,
  type PreferenceStore,
  type SubtitleChoice,
  type SubtitleChoices,
} from '../model/userData';
import type { HiddenIds } from '../queries/shelves';
import { changeRecords, type UserStore } from './records';
import { NONE } from './rows';

export function createHiddenCategories(store: UserStore): HiddenCategories {
  return {
    set: (categories, hidden) =>
      changeRecords(
        store,
        'catalogue',
        categories.map(({ sourceId, kind, id }) => ({
          table: 'hidden_categories',
          key: { source_id: sourceId, kind, category_id: id },
          values: hidden ? {} : null,
        })),
      ),
  };
}

export function createHiddenIds({ database }: UserStore): HiddenIds {
  return async (sourceId, kind) => {
    const records = await database.all<{ id: string }>(
      'SELECT category_id AS id FROM hidden_categories WHERE source_id = ? AND kind = ? ORDER BY id',
      [sourceId, kind],
    );
    return records.map(record => record.id);
  };
}

export function createPreferences(store: UserStore): PreferenceStore {
  return {
    async get() {
      const records = await store.database.all<{ name: string; value: string }>(
        'SELECT name, value FROM preferences',
      );
      const chosen = records.map(({ name, value }) => [name, JSON.parse(value)]);
      return { ...DEFAULT_PREFERENCES, ...Object.fromEntries(chosen) };
    },

    change: changes =>
      changeRecords(
        store,
        'preferences',
        Object.entries(changes)
          .filter(([, value]) => value !== undefined)
          .map(([name, value]) => ({
            table: 'preferences',
            key: { name },
            values: { value: JSON.stringify(value) },
          })),
      ),
  };
}

export function createSubtitleChoices(store: UserStore): SubtitleChoices {
  const keyOf = (ref: PlayRef): Record<string, string> => ({
    source_id: ref.sourceId,
    item_key: ref.key,
    episode_key: ref.episodeKey ?? NONE,
  });
  return {
    async get(ref) {
      const [choice] = await store.database.all<SubtitleChoice>(
        `SELECT label, online_id AS onlineId, text, delay_ms AS delayMs FROM subtitle_choices
         WHERE source_id = ? AND item_key = ? AND episode_key = ?`,
        Object.values(keyOf(ref)),
      );
      return choice ?? null;
    },

    set: (ref, choice) =>
      changeRecords(store, 'subtitles', [
        {
          table: 'subtitle_choices',
          key: keyOf(ref),
          values: choice && {
            label: choice.label,
            online_id: choice.onlineId,
            delay_ms: choice.delayMs,
            text: choice.text,
          },
        },
      ]),
  };
}
