import type { Clock } from '@iptv-player/sources';
import { LINGER_MS, RELEASE_GAP_MS } from '../timings';
import { wait } from '../waiting';

/** The one connection that an account may have. Streams and probes take turns on it. */
export class Line {
  private free: Promise<void> = Promise.resolve();
  private streamClosedAt = -Infinity;

  constructor(private readonly clock: Clock) {}

  /** `use` must settle only after closing what it opened. Null if aborted before its turn. */
  take<Result>(signal: AbortSignal, use: () => Promise<Result>): Promise<Result | null> {
    let used = false;
    const turn = this.free.then(() => {
      used = !signal.aborted;
      return used ? use() : null;
    });
    const rest = (): Promise<void> => wait(this.clock, used ? RELEASE_GAP_MS : 0);
    this.free = turn.then(rest, rest);
    return turn;
  }

  /** Resolves when everything that has asked for the line so far has let go of it. */
  released(): Promise<void> {
    return this.free;
  }

  noteStreamClosed(): void {
    this.streamClosedAt = this.clock.now();
  }

  /** Whether the provider may still be counting a stream that we closed. */
  mayLinger(): boolean {
    return this.clock.now() - this.streamClosedAt < LINGER_MS;
  }
}
