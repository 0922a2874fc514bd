import type { GuideCandidate, GuideWriter, ProgrammeRow } from '@iptv-player/sources';
import { DAY_MS, KIND_NUMBERS, type PackedProgramme } from '../cache/packing';
import { guideIndex } from '../cache/schema';
import { inBatches, unlessClosed, type Stage } from './stage';

const CANDIDATE_PAGE = 2000;

/** The three times are starts, counted from the start of the day; -1 is none. */
interface Day {
  channel: string;
  day: number;
  first: number;
  penultimate: number;
  last: number;
  programmes: PackedProgramme[];
}

/** A channel's day gets a row in each batch that mentions it; reading joins and tidies them. */
function packDays(programmes: ProgrammeRow[]): string {
  const days = new Map<string, Day>();
  let current: Day | undefined;
  programmes.forEach(({ channelId: channel, start, stop, title, description }) => {
    const day = Math.floor(start / DAY_MS);
    const offset = start - day * DAY_MS;
    if (current?.day !== day || current.channel !== channel) {
      const name = `${day} ${channel}`;
      current = days.get(name);
      if (!current) {
        current = { channel, day, first: offset, penultimate: -1, last: -1, programmes: [] };
        days.set(name, current);
      }
    }
    if (offset > current.last) {
      current.penultimate = current.last;
      current.last = offset;
    } else if (offset < current.first) {
      current.first = offset;
    }
    current.programmes.push([offset, stop === null ? 0 : stop - start, title, description]);
  });
  return JSON.stringify(
    Array.from(days.values(), each => [
      each.channel,
      each.day,
      each.first,
      each.penultimate,
      each.programmes,
    ]),
  );
}

/** `channelList` is the generation that holds the channels which the guide is for. */
export function createGuideWriter(
  stage: Stage,
  channelList: () => number | undefined,
): GuideWriter {
  const { generation, step } = stage;
  let programmeCount = 0;
  let linkCount = 0;

  const candidatesAfter = (after: number): Promise<{ page: string; last: number | null }[]> =>
    step(async sql => {
      const list = channelList();
      return list === undefined
        ? []
        : sql.all(
            `SELECT max(id) AS last, json_group_array(json_object(
               'key', key, 'name', body -> 0, 'guideId', body -> 1, 'guideName', body -> 2
             )) AS page
             FROM (SELECT id, key, body FROM items_${list}
                   WHERE id > ? AND kind IN (${KIND_NUMBERS.live}, ${KIND_NUMBERS.radio})
                   ORDER BY id LIMIT ${CANDIDATE_PAGE})`,
            [after],
          );
    });

  return {
    eachCandidatePage: visit =>
      unlessClosed(async () => {
        let [row] = await candidatesAfter(-1);
        while (row && row.last !== null) {
          visit(JSON.parse(row.page) as GuideCandidate[]);
          [row] = await candidatesAfter(row.last);
        }
      }),

    add: programmes =>
      inBatches(programmes, batch => {
        const days = packDays(batch);
        programmeCount += batch.length;
        return step(sql =>
          sql.run(
            `INSERT INTO days_${generation}
             SELECT value ->> 0, value ->> 1, value ->> 2, nullif(value ->> 3, -1), value -> 4
             FROM json_each(?)`,
            [days],
          ),
        );
      }),

    link: matches =>
      inBatches(matches, batch =>
        step(async sql => {
          const list = channelList();
          if (list !== undefined) {
            linkCount += await sql.run(
              `INSERT OR IGNORE INTO links_${generation}
               SELECT item.key, link.value ->> 'channelId', item.body ->> 3
               FROM json_each(?) link CROSS JOIN items_${list} item
               WHERE item.key = link.value ->> 'key'`,
              [JSON.stringify(batch)],
            );
          }
        }),
      ),

    commit: () =>
      unlessClosed(async () => {
        if (programmeCount === 0 || linkCount === 0) {
          return stage.discard();
        }
        await step(sql => sql.exec(guideIndex(generation)));
        await stage.complete(['guide']);
      }),

    discard: stage.discard,
  };
}
