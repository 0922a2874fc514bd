import { type HttpResponse, StorageFullError } from '@iptv-player/sources';

import { Backlog } from './backlog';

const running = new Map<(reason: unknown) => void, string>();

/** Ends the running downloads of one source, or of all, and deletes their files. */
export const stopDownloads = (sourceId?: string): void =>
  running.forEach((owner, stop) => {
    if (sourceId === undefined || sourceId === owner) {
      stop(new Error('The download was stopped.'));
    }
  });

/**
 * expo/fetch has no backpressure: what a slow reader leaves would pile up in memory. This takes
 * the body as fast as it comes, and hands it on at the reader's pace.
 */
export const spooled = (
  response: HttpResponse,
  signal: AbortSignal,
  owner: string,
): HttpResponse => {
  const backlog = new Backlog();
  let ending: 'whole' | { error: unknown } | null = null;
  let wakeReader = (): void => {};

  const stop = (error: unknown): void => {
    ending = { error };
    running.delete(stop);
    backlog.discard();
    wakeReader();
  };

  const receive = async (): Promise<void> => {
    for (let chunk = await response.read(); ending === null; chunk = await response.read()) {
      if (chunk === null) {
        ending = 'whole';
        break;
      }
      backlog.add(chunk);
      wakeReader();
    }
  };

  running.set(stop, owner);
  signal.addEventListener('abort', () => stop(new Error('The download was aborted.')));
  receive()
    .catch((error: unknown) => {
      if (error instanceof StorageFullError || signal.aborted) {
        stop(error);
      }
      // What came before a broken connection is still read.
      ending ??= { error };
    })
    .finally(() => wakeReader());

  return {
    ...response,
    async read() {
      let chunk = backlog.take();
      while (chunk === null && ending === null) {
        await new Promise<void>(resolve => (wakeReader = resolve));
        chunk = backlog.take();
      }
      if (chunk === null) {
        running.delete(stop);
        backlog.discard();
        if (ending !== 'whole') {
          throw ending?.error;
        }
      }
      return chunk;
    },
  };
};
