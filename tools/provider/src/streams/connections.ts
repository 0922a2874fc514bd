/** An HLS player keeps no connection, so its stream counts as open while it keeps asking. */
const HLS_IDLE_MS = 3000;

interface Hold {
  streamId: number;
  /** When the player last used it; Infinity while a response is being sent. */
  activeAt: number;
  /** When the provider sees it as closed. */
  closedAt: number;
}

export interface Connection {
  /** The player asked for another part of an HLS stream. */
  touch(): void;
  /** A response is being sent until `close`. */
  keepOpen(): void;
  close(): void;
}

/** The account's streams: what counts against its limit, and how many were ever used at once. */
export class Connections {
  peak = 0;
  private holds: Hold[] = [];

  /** Streams that are open, or closed less than `releaseLagMs` ago. */
  count(releaseLagMs = 0, holds = this.holds): number {
    return holds.filter(hold => hold.closedAt + releaseLagMs > performance.now()).length;
  }

  /** What stands in the way of `streamId`. A stream that was left may always be taken up again. */
  countRivals(streamId: number, releaseLagMs: number): number {
    return this.count(releaseLagMs, this.rivalsOf(streamId));
  }

  isSending(): boolean {
    return this.holds.some(hold => hold.activeAt === Infinity);
  }

  /** Notes that a stream was asked for. It holds nothing until it is touched or kept open. */
  ask(streamId: number): Connection {
    const hold: Hold = { streamId, activeAt: performance.now(), closedAt: -Infinity };
    const set = (activeAt: number, closedAt: number): void => {
      Object.assign(hold, { activeAt, closedAt });
    };
    const noteOverlap = (): void => {
      const since = this.rivalsOf(streamId).filter(other => other.activeAt > hold.activeAt);
      this.peak = Math.max(this.peak, 1 + since.length);
    };
    noteOverlap();
    this.holds.push(hold);
    return {
      touch: () => {
        noteOverlap();
        set(performance.now(), performance.now() + HLS_IDLE_MS);
      },
      keepOpen: () => set(Infinity, Infinity),
      close: () => set(performance.now(), performance.now()),
    };
  }

  private rivalsOf(streamId: number): Hold[] {
    return this.holds.filter(hold => hold.streamId !== streamId || hold.activeAt === Infinity);
  }
}
