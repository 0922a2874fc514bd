import Database from 'better-sqlite3';
import type { SqlDatabase, SqlValue } from '../src/model/database';

export interface NodeDatabase extends SqlDatabase {
  close(): void;
}

/** The library's port on better-sqlite3, for the command and tests. The app never imports it. */
export function openNodeDatabase(file: string = ':memory:'): NodeDatabase {
  const database = new Database(file);
  return {
    async exec(sql) {
      database.exec(sql);
    },
    async run(sql, params = []) {
      return database.prepare(sql).run(params).changes;
    },
    async all<Row>(sql: string, params: SqlValue[] = []) {
      return database.prepare<[SqlValue[]], Row>(sql).all(params);
    },
    close() {
      database.close();
    },
  };
}
