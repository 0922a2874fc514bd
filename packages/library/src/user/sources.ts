import { DEFAULT_SOURCE_OPTIONS, type SourceType } from '@iptv-player/sources';
import type { SqlDatabase } from '../model/database';
import type { Source, Sources } from '../model/userData';
import { scrub } from '../sql/housekeeping';
import { disownIfSuspended } from '../sync/ledger';
import { TABLES_OF_A_SOURCE } from './migrations';
import { hasSource, writeRecord, type UserStore } from './records';

interface SourceRecord {
  id: string;
  type: SourceType;
  name: string;
  options: string;
  created_at: number;
  updated_at: number;
  checked_at: number;
  report: string | null;
}

const toSource = (record: SourceRecord): Source => ({
  id: record.id,
  type: record.type,
  name: record.name,
  options: { ...DEFAULT_SOURCE_OPTIONS, ...JSON.parse(record.options) },
  createdAt: record.created_at,
  updatedAt: record.updated_at,
  lastCheck: record.report ? { at: record.checked_at, report: JSON.parse(record.report) } : null,
});

export async function deleteSourceData(sql: SqlDatabase, id: string): Promise<void> {
  for (const table of TABLES_OF_A_SOURCE) {
    await sql.run(`DELETE FROM ${table} WHERE source_id = ?`, [id]);
  }
}

/** `dropCache` removes a source's catalogue and guide, and tells listeners that it has gone. */
export function createSources(
  { database, clock, notify }: UserStore,
  dropCache: (sourceId: string) => Promise<void>,
): Sources {
  return {
    async all() {
      const records = await database.all<SourceRecord>(
        `SELECT sources.*, checked_at, report FROM sources
         LEFT JOIN source_checks ON source_id = id ORDER BY created_at, sources.rowid`,
      );
      return records.map(toSource);
    },

    async save({ id, type, name, options }) {
      await database.transaction(async sql => {
        const [saved] = await sql.all<SourceRecord>('SELECT * FROM sources WHERE id = ?', [id]);
        const created_at = saved?.created_at ?? clock.now();
        await writeRecord(sql, clock.now(), {
          table: 'sources',
          key: { id },
          values: { type, name, options: JSON.stringify(options), created_at },
        });
      });
      notify('sources');
    },

    async recordCheck(id, report) {
      await database.task(async sql => {
        if (await hasSource(sql, id)) {
          await sql.run('REPLACE INTO source_checks VALUES (?, ?, ?)', [
            id,
            clock.now(),
            JSON.stringify(report),
          ]);
        }
      });
      notify('sources');
    },

    async remove(id) {
      await database.transaction(async sql => {
        await disownIfSuspended(sql, id);
        await writeRecord(sql, clock.now(), { table: 'sources', key: { id }, values: null });
        await deleteSourceData(sql, id);
      });
      await dropCache(id);
      await database.task(scrub);
    },
  };
}
