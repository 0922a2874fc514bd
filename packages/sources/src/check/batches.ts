import { enforceLimit } from '../failure';
import { BATCH_ROWS, LIMITS } from '../limits';
import type { Session } from '../net/session';

export interface Batches<Row> {
  add(rows: Row[]): Promise<void>;
  flush(): Promise<void>;
}

/** Gathers rows into batches of one size, each written in a step of its own. */
export function createBatches<Row>(
  session: Session,
  write: (rows: Row[]) => Promise<void>,
): Batches<Row> {
  let waiting: Row[] = [];
  let total = 0;
  const drainTo = async (most: number) => {
    while (waiting.length > most) {
      await session.pace();
      await write(waiting.splice(0, BATCH_ROWS));
    }
  };
  return {
    async add(rows) {
      enforceLimit((total += rows.length), LIMITS.entries);
      waiting = waiting.concat(rows);
      await drainTo(BATCH_ROWS - 1);
    },
    flush: () => drainTo(0),
  };
}
