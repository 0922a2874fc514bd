import { relativesIn } from '../cache/findItems';
import type { Generations } from '../cache/generations';
import { DAY_MS, unpackDay } from '../cache/guideDays';
import type { Guide, NowNext, Programme } from '../model/catalogue';
import { pickNowNext, tidySchedule } from '../rules/schedule';
import { baseKey } from '../rules/twins';

interface DayRecord {
  asked: number;
  shiftMs: number;
  day: number;
  body: string;
}

/**
 * Reads from the day of the last programme that starts by `since` to a day by which two more have
 * started after `until`: the next one, and the one that ends it. Mostly that is a single day.
 * A channel that has gained or lost a twin since the guide came uses the link of a relative
 * with its name.
 */
const daysQuery = (generation: number, list: number): string => {
  const days = `days_${generation}`;
  const links = `links_${generation}`;
  const ofChannel = `${days} WHERE channel = channels.id`;
  return `
    WITH span (since, until) AS (VALUES (?, ?)),
    channels AS MATERIALIZED (
      SELECT wanted.key AS asked, link.channel AS id, round(link.shift * 60000) AS shiftMs
      FROM json_each(?) wanted CROSS JOIN ${links} link
      WHERE link.key = coalesce(
        (SELECT key FROM ${links} WHERE key = wanted.value ->> 0),
        (SELECT key FROM ${links} WHERE key IN (${relativesIn(links, '(wanted.value ->> 1)')})
         AND name = (SELECT body ->> 0 FROM items_${list} WHERE key = wanted.value ->> 0))
      )
    )
    SELECT asked, shiftMs, day, body FROM span CROSS JOIN channels CROSS JOIN ${days} stored
    WHERE stored.channel = channels.id AND stored.day
      BETWEEN (SELECT coalesce(max(day), 0) FROM ${ofChannel} AND day * ${DAY_MS} + first <= since - shiftMs)
      AND coalesce(
        (SELECT min(day) FROM ${ofChannel} AND day * ${DAY_MS} + penultimate > until - shiftMs),
        (SELECT day FROM ${ofChannel} AND day * ${DAY_MS} + first > until - shiftMs
         GROUP BY day, first ORDER BY day, first LIMIT 1 OFFSET 1),
        1e9
      )
    ORDER BY stored.rowid`;
};

export function createGuide(generations: Generations): Guide {
  async function schedules(
    sourceId: string,
    keys: string[],
    from: number,
    to: number,
  ): Promise<Map<string, Programme[]>> {
    const records = await generations.database.task(async sql => {
      const generation = generations.inSlot(sourceId, 'guide');
      const list = generations.inSlot(sourceId, 'live');
      return generation === undefined || list === undefined
        ? []
        : sql.all<DayRecord>(daysQuery(generation, list), [
            from,
            to,
            JSON.stringify(keys.map(key => [key, baseKey(key)])),
          ]);
    });
    const untidy = keys.map((): Programme[][] => []);
    for (const { asked, shiftMs, day, body } of records) {
      untidy[asked]?.push(unpackDay(body, day * DAY_MS + shiftMs));
    }
    const byKey = new Map<string, Programme[]>();
    keys.forEach((key, index) => {
      const programmes = untidy[index]?.flat();
      if (programmes?.length) {
        byKey.set(key, tidySchedule(programmes));
      }
    });
    return byKey;
  }

  return {
    async nowNext(sourceId, keys, at) {
      const answers = new Map<string, NowNext>();
      for (const [key, schedule] of await schedules(sourceId, keys, at, at)) {
        answers.set(key, pickNowNext(schedule, at));
      }
      return answers;
    },

    async between(sourceId, keys, from, to) {
      const answers = await schedules(sourceId, keys, from, to);
      for (const [key, schedule] of answers) {
        answers.set(
          key,
          schedule.filter(({ start, stop }) => stop > from && start < to),
        );
      }
      return answers;
    },
  };
}
