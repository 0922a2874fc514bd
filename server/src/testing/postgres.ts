import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chmod, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { serveOnLoopback } from './loopback';

const DEBIAN_HOME = '/usr/lib/postgresql';

export interface Disposable {
  url: string;
  remove(): Promise<void>;
}

/** Makes an empty database beside the one that `serverUrl` names. */
export const createDatabase = async (serverUrl: string): Promise<Disposable> => {
  const name = `iptv_test_${randomUUID().replaceAll('-', '')}`;
  const run = async (statement: string) => {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  };
  await run(`create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, remove: () => run(`drop database ${name} with (force)`) };
};

/** A private cluster on loopback with default settings, from Debian's package or the PATH. */
export const startCluster = async (): Promise<Disposable> => {
  const version = (await readdir(DEBIAN_HOME).catch(() => [])).sort().at(-1);
  const folder = await mkdtemp(join(tmpdir(), 'iptv-postgres-'));
  const data = join(folder, 'data');
  // PostgreSQL refuses to run as root.
  const asOwner = process.getuid?.() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];
  const run = (tool: string, ...args: string[]) => {
    const path = version ? join(DEBIAN_HOME, version, 'bin', tool) : tool;
    const [command, ...rest] = [...asOwner, path, '-D', data, ...args];
    return promisify(execFile)(command!, rest, { cwd: folder });
  };
  if (asOwner.length > 0) {
    await chmod(folder, 0o1777);
  }
  await run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync');
  const spare = await serveOnLoopback(async () => 404);
  await spare.close();
  const { port } = new URL(spare.url);
  const settings = `-h 127.0.0.1 -p ${port} -c unix_socket_directories=''`;
  await run('pg_ctl', 'start', '--log', join(folder, 'log'), '--options', settings);
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    async remove() {
      await run('pg_ctl', 'stop', '--mode=immediate');
      await rm(folder, { recursive: true });
    },
  };
};
