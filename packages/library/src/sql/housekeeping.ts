import type { SqlDatabase } from '../model/database';

/** A journal mode that the opener chose, as for a throwaway file, is left alone. */
export async function configure(sql: SqlDatabase, synchronous: 'NORMAL' | 'FULL'): Promise<void> {
  await sql.exec('PRAGMA secure_delete = ON');
  const [row] = await sql.all<{ journal_mode: string }>('PRAGMA journal_mode');
  if (row?.journal_mode === 'delete' || row?.journal_mode === 'wal') {
    await sql.exec(`PRAGMA journal_mode = WAL; PRAGMA synchronous = ${synchronous}`);
  }
}

export async function readVersion(sql: SqlDatabase): Promise<number> {
  const [row] = await sql.all<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}

export async function tableNames(sql: SqlDatabase): Promise<string[]> {
  const rows = await sql.all<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT GLOB 'sqlite_*'",
  );
  return rows.map(row => row.name);
}

/** The write-ahead log keeps old copies of pages until it is cut. */
export async function emptyLog(sql: SqlDatabase): Promise<void> {
  await sql.exec('PRAGMA wal_checkpoint(TRUNCATE)');
}

/** Rewrites the file: `secure_delete` misses the copies that rows leave when they change page. */
export async function scrub(sql: SqlDatabase): Promise<void> {
  await sql.exec('VACUUM');
  await emptyLog(sql);
}
