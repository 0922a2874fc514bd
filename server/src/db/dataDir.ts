import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

interface Holder {
  pid: number;
  /** Where the holder answers, once it is listening. */
  url?: string;
}

const lockFile = (dataDir: string): string => join(dataDir, 'server.lock');

/** The live process that has the folder open, if there is one. */
export const holderOf = async (dataDir: string): Promise<Holder | null> => {
  try {
    const holder = JSON.parse(await readFile(lockFile(dataDir), 'utf8')) as Holder;
    process.kill(holder.pid, 0);
    return holder;
  } catch {
    return null;
  }
};

/** Two processes in one embedded database would corrupt it. Resolves to the unlock. */
export const lockDataDir = async (dataDir: string): Promise<() => Promise<void>> => {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const file = lockFile(dataDir);
  if (existsSync(file)) {
    const holder = await holderOf(dataDir);
    // A restarted container gives the new process the old one's id.
    if (holder && holder.pid !== process.pid) {
      throw new Error(`The data folder ${dataDir} is in use by process ${holder.pid}.`);
    }
    await rm(file);
  }
  await writeFile(file, JSON.stringify({ pid: process.pid }), { flag: 'wx' });
  return () => rm(file, { force: true });
};

export const announceUrl = (dataDir: string, url: string): Promise<void> =>
  writeFile(lockFile(dataDir), JSON.stringify({ pid: process.pid, url }));
