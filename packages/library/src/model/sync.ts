import type { ApiClient } from '@iptv-player/contract';
import type { Connection } from '@iptv-player/sources';

/** What sync did to a source. `reconnected` means that its connection, type or options changed. */
export type SourceEvent =
  | { type: 'added' | 'reconnected' | 'removed'; sourceId: string }
  | { type: 'merged'; sourceId: string; into: string };

export interface SyncPorts {
  api: Pick<ApiClient, 'pullChanges' | 'pushChanges'>;
  /** The secure store. Save a source's connection before its row, since the row sets off a push. */
  connections: {
    load(sourceId: string): Promise<Connection | null>;
    save(sourceId: string, connection: Connection): Promise<void>;
    remove(sourceId: string): Promise<void>;
  };
  onSource?(event: SourceEvent): void;
}

/** The calls that reach the server run one at a time, and reject with the client's own errors. */
export interface AccountSync {
  /** The user whose data and outbox this device holds. It outlasts an expired session. */
  owner(): Promise<string | null>;
  /** Call at sign-in, before the new session is used. Another user's data is wiped first. */
  attach(userId: string): Promise<void>;
  /** Call when the session expires. Until the next `attach`, sources added or deleted are a guest's. */
  suspend(): Promise<void>;
  pull(): Promise<void>;
  /** Sends the outbox. With nothing to send it makes no request. */
  push(): Promise<void>;
  /** Pulls, then pushes. */
  sync(): Promise<void>;
  unsentCount(): Promise<number>;
  /** The sources from before sign-in. They stay on this device until they are uploaded. */
  localSourceIds(): Promise<string[]>;
  /** Moves those into the account with all that belongs to them, merging any that it already has. */
  uploadLocal(): Promise<void>;
  /** Removes the account's data, outbox and secrets from this device. It needs no network. */
  wipe(): Promise<void>;
}
