import type { SqlDatabase } from '@iptv-player/library';

import { InsecurePageError, StorageBusyError } from './errors';
import { CATALOGUE_DATABASE, openDatabaseFile, USER_DATABASE } from './sqlite';

// Long enough for the page that a reload replaces to let go.
const LOCK_WAIT_MS = 2000;

let ownsDatabases = false;

// expo-sqlite never recovers from meeting another tab's open files, so ask before trying.
const claimDatabases = (): Promise<void> =>
  new Promise((resolve, reject) => {
    navigator.locks
      .request('databases', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        ownsDatabases = true;
        resolve();
        return new Promise<never>(() => {});
      })
      .catch(() => reject(new StorageBusyError()));
  });

export const openUserDatabase = async (): Promise<SqlDatabase> => {
  if (!isSecureContext) {
    throw new InsecurePageError();
  }
  if (!ownsDatabases) {
    await claimDatabases();
  }
  return openDatabaseFile(USER_DATABASE);
};

export const openCatalogueDatabase = (): Promise<SqlDatabase> =>
  openDatabaseFile(CATALOGUE_DATABASE);
