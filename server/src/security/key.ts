import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import { dataDirOf } from '../db/open';
import type { Database } from '../db/open';
import { settings } from '../db/schema';
import type { ServerOptions } from '../options';
import { KEY_BYTES, createVault } from './vault';
import type { Vault } from './vault';

export type KeyOptions = Pick<ServerOptions, 'database' | 'encryptionKey'>;

export const newKey = (): string => randomBytes(KEY_BYTES).toString('base64');

const HOW_TO_MAKE = 'Make one with: openssl rand -base64 32';

const embeddedKey = async (dataDir: string): Promise<string> => {
  const file = join(dataDir, 'encryption.key');
  if (!existsSync(file)) {
    if (existsSync(join(dataDir, 'database'))) {
      throw new Error(`${file} is missing. Put it back, or set ENCRYPTION_KEY to what it held.`);
    }
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    await writeFile(file, `${newKey()}\n`, { mode: 0o600, flag: 'wx', flush: true });
  }
  return readFile(file, 'utf8');
};

const findKey = async ({ database, encryptionKey }: KeyOptions): Promise<string> => {
  const dataDir = dataDirOf(database);
  if (encryptionKey) {
    return encryptionKey;
  }
  if (dataDir !== null) {
    return embeddedKey(dataDir);
  }
  if (database === 'memory') {
    return newKey();
  }
  throw new Error(`With DATABASE_URL, ENCRYPTION_KEY must be set too. ${HOW_TO_MAKE}`);
};

export const loadVault = async (options: KeyOptions): Promise<Vault> => {
  const key = Buffer.from(await findKey(options), 'base64');
  if (key.length !== KEY_BYTES) {
    throw new Error(`ENCRYPTION_KEY must be ${KEY_BYTES} bytes in base64. ${HOW_TO_MAKE}`);
  }
  return createVault(key);
};

/** Running with another key would leave the database half readable by each. */
export const assertSameKey = async (db: Database, vault: Vault): Promise<void> => {
  const name = 'key_check';
  const value = vault.mac(name);
  await db.insert(settings).values({ name, value }).onConflictDoNothing();
  const [stored] = await db.select().from(settings).where(eq(settings.name, name));
  if (stored?.value !== value) {
    throw new Error('The encryption key is not the one that this database was written with.');
  }
};
