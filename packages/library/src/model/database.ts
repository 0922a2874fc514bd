export type SqlValue = string | number | null;

/** One SQLite connection. The library queues its own transactions. */
export interface SqlDatabase {
  exec(sql: string): Promise<void>;
  /** Resolves to the number of rows changed. */
  run(sql: string, params?: SqlValue[]): Promise<number>;
  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
}

export interface Databases {
  /** What the user made. Migrated, never dropped. */
  user: SqlDatabase;
  /** What sources sent. It can be rebuilt, and the system may purge it. */
  catalogue: SqlDatabase;
}
