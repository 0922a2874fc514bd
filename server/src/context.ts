import type { IdentityProvider } from '@iptv-player/contract';
import type { Mailer } from './auth/mailer';
import type { Provider } from './auth/providers';
import type { Database } from './db/open';
import type { Log } from './log';
import type { Limits } from './options';
import type { Vault } from './security/vault';

/** What every part of a running server shares. */
export interface Context {
  db: Database;
  vault: Vault;
  mailer: Mailer;
  providers: Partial<Record<IdentityProvider, Provider>>;
  limits: Limits;
  log: Log;
  now(): number;
  origin(): string;
}
