import type { SqlDatabase } from '@iptv-player/library';
import { getRandomBytes } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';

import { SECRET_NAMES } from './secretNames';
import { secrets } from './secrets';
import { CATALOGUE_DATABASE, hasTables, openDatabaseFile, USER_DATABASE } from './sqlite';

const KEY_BYTES = 32;
const UNREADABLE = /not a database|malformed/i;

// Neither system backs up the cache folder.
const catalogueFolder = (): Directory => new Directory(Paths.cache, 'catalogue');

const unlockCatalogue = async (key: string): Promise<SqlDatabase> => {
  const database = await openDatabaseFile(CATALOGUE_DATABASE, catalogueFolder().uri);
  try {
    // A raw key skips the slow derivation that a passphrase needs.
    await database.exec(`PRAGMA key = "x'${key}'"`);
    // Plain SQLite ignores the key without a word.
    if ((await database.all('PRAGMA cipher_version')).length === 0) {
      throw new Error('This build lacks SQLCipher: set useSQLCipher for expo-sqlite.');
    }
    await hasTables(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
};

const createCatalogue = async (): Promise<SqlDatabase> => {
  const folder = catalogueFolder();
  if (folder.exists) {
    folder.delete();
  }
  const key = Array.from(getRandomBytes(KEY_BYTES), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
  await secrets.set(SECRET_NAMES.catalogueKey, key);
  return unlockCatalogue(key);
};

export const openUserDatabase = (): Promise<SqlDatabase> => openDatabaseFile(USER_DATABASE);

/** The catalogue is only a cache: one whose key is lost, or that is damaged, starts afresh. */
export const openCatalogueDatabase = async (): Promise<SqlDatabase> => {
  const key = await secrets.get(SECRET_NAMES.catalogueKey);
  if (key === null) {
    return createCatalogue();
  }
  return unlockCatalogue(key).catch((error: Error) =>
    UNREADABLE.test(error.message) ? createCatalogue() : Promise.reject(error),
  );
};
