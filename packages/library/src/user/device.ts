import type { DeviceFacts, Journal } from '../model/userData';
import { type UserStore } from './records';
import { NONE } from './rows';

export const MOST_EVENTS = 200;
export const MOST_HOSTS = 200;

export function createFacts({ database }: UserStore): DeviceFacts {
  return {
    async get(name, sourceId = NONE) {
      const [fact] = await database.all<{ value: string }>(
        'SELECT value FROM facts WHERE source_id = ? AND name = ?',
        [sourceId, name],
      );
      return fact?.value ?? null;
    },

    async set(name, value, sourceId = NONE) {
      await database.task(sql =>
        value === null
          ? sql.run('DELETE FROM facts WHERE source_id = ? AND name = ?', [sourceId, name])
          : sql.run('REPLACE INTO facts VALUES (?, ?, ?)', [sourceId, name, value]),
      );
    },
  };
}

export function createJournal({ database, clock, notify }: UserStore): Journal {
  async function append(table: string, most: number, values: (string | number)[]): Promise<void> {
    await database.transaction(async sql => {
      await sql.run(`REPLACE INTO ${table} VALUES (${values.map(() => '?').join()})`, values);
      await sql.run(
        `DELETE FROM ${table} WHERE rowid IN (SELECT rowid FROM ${table} ORDER BY rowid DESC LIMIT -1 OFFSET ${most})`,
      );
    });
    notify('journal');
  }

  return {
    addEvent: body => append('events', MOST_EVENTS, [clock.now(), body]),
    events: () => database.all('SELECT at, body FROM events ORDER BY rowid DESC'),
    noteHost: (host, purpose, sourceId) =>
      append('hosts', MOST_HOSTS, [sourceId ?? NONE, host, purpose, clock.now()]),
    hosts: () =>
      database.all(
        `SELECT host, purpose, max(last_at) AS lastAt FROM hosts
         GROUP BY host, purpose ORDER BY lastAt DESC, rowid DESC`,
      ),
  };
}
