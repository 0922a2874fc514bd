import { libraryIfOpen } from '../library/current';

export type HostPurpose = 'source' | 'image' | 'stream' | 'subtitle' | 'backend';

// A grid of posters asks hundreds of times a second, so a host is written once a minute.
const NOTE_EVERY_MS = 60_000;
// Cheaper than URL, which is JavaScript on Hermes. It skips a login before the host.
const WEB_HOST =
  /^https?:\/\/(?:[^/\\?#]*@)?([^/\\?#:@\s[]+|\[[\da-f:.]+\])(?::\d*)?(?:[/\\?#]|$)/i;

const notedAt = new Map<string, number>();

/** The host of an http(s) address; null for anything else. */
export const hostOf = (address: string): string | null =>
  WEB_HOST.exec(address)?.[1]?.toLowerCase() ?? null;

/** Adds an address's host, and nothing else of it, to the list that Privacy shows. */
export const noteHost = (address: string, purpose: HostPurpose, sourceId: string | null): void => {
  const host = hostOf(address);
  const library = libraryIfOpen();
  if (host === null || library === null) {
    return;
  }
  const key = `${host} ${purpose} ${sourceId}`;
  const now = Date.now();
  if (now - (notedAt.get(key) ?? -Infinity) >= NOTE_EVERY_MS) {
    notedAt.set(key, now);
    library.journal.noteHost(host, purpose, sourceId).catch(() => notedAt.delete(key));
  }
};

/** For after the journal has lost rows: the next contact with each host is written again. */
export const forgetNotedHosts = (): void => notedAt.clear();
