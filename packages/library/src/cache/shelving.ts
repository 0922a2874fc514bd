import { insertRows } from '../sql/insertRows';
import type { Work } from '../sql/queuedDatabase';
import { orUncategorised } from './packing';

/**
 * A shelf is a list of item ids in the provider's order, stored in runs of equal length, so that
 * any offset is one index lookup away.
 */
export const RUN_LENGTH = 128;
const SCAN_STEP = 5000;

/** The first shelves of a generation: every item of a kind, then the visible ones of a kind. */
export const wholeShelfId = (kind: number): number => kind;
export const visibleShelfId = (kind: number): number => 4 + kind;
export const FIRST_CATEGORY_SHELF_ID = 8;

export interface OpenShelf {
  id: number;
  size: number;
  run: number[];
}

export const openShelf = (id: number): OpenShelf => ({ id, size: 0, run: [] });

export type Step = <Result>(work: Work<Result>) => Promise<Result>;
type Placement = [item: number, kind: number, categories: string[]];
type Run = [shelf: number, position: number, first: number | undefined, items: number[]];

export type Put = (shelf: OpenShelf, item: number) => void;

/** Walks a generation's items in order, and stores the shelves that `place` puts them on. */
export async function shelve(
  step: Step,
  generation: number,
  place: (item: number, kind: number, categories: string[], put: Put) => void,
): Promise<void> {
  const used: OpenShelf[] = [];
  let runs: Run[] = [];
  const closeRun = (shelf: OpenShelf): void => {
    runs.push([shelf.id, shelf.size - shelf.run.length, shelf.run[0], shelf.run]);
    shelf.run = [];
  };
  const flush = async (): Promise<void> => {
    await step(sql => insertRows(sql, `runs_${generation}`, runs));
    runs = [];
  };
  const put: Put = (shelf, item) => {
    if (shelf.size++ === 0) {
      used.push(shelf);
    }
    if (shelf.run.push(item) === RUN_LENGTH) {
      closeRun(shelf);
    }
  };

  for (let after = -1; ;) {
    const [row] = await step(sql =>
      sql.all<{ page: string | null; last: number }>(
        `SELECT group_concat('[' || id || ',' || kind || ',' || categories || ']') AS page, max(id) AS last
         FROM (SELECT id, kind, categories FROM items_${generation} WHERE id > ? ORDER BY id LIMIT ${SCAN_STEP})`,
        [after],
      ),
    );
    if (!row?.page) {
      break;
    }
    const placements: Placement[] = JSON.parse(`[${row.page}]`);
    placements.forEach(each => place(each[0], each[1], orUncategorised(each[2]), put));
    await flush();
    after = row.last;
  }
  for (const shelf of used) {
    if (shelf.run.length) {
      closeRun(shelf);
    }
    if (runs.length === SCAN_STEP) {
      await flush();
    }
  }
  await flush();
}
