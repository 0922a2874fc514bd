import { enforceLimit } from '../failure';
import { LIMITS } from '../limits';
import type { CategoryRow, ItemRow } from '../model/rows';
import type { ListName } from '../model/sink';
import { describeStream } from '../stream/streamFormat';
import { createBatches } from './batches';
import { staging, type CheckContext } from './context';
import { addCounts, noCounts, totalOf } from './findings';

export interface ListIntake {
  add(rows: ItemRow[], skipped: number): Promise<void>;
  /** Starts the tallies again, before rows that were already added come a second time. */
  recount(): void;
}

/** Stages what `fill` reads, and commits it only if that ends well and found something. */
export async function importList(
  context: CheckContext,
  list: ListName,
  categories: CategoryRow[],
  fill: (intake: ListIntake) => Promise<void>,
): Promise<void> {
  const { session, findings } = context;
  const formats = findings.account?.outputFormats ?? [];
  const liveExtension = formats.includes('ts') && !formats.includes('m3u8') ? 'ts' : undefined;
  const extension = list === 'live' ? liveExtension : undefined;
  const newTally = () => ({ counts: noCounts(), rows: 0, skipped: 0, unplayable: 0, show: '' });
  let tally = newTally();

  function count({ kind, stream, episode, guideShiftMinutes }: ItemRow): void {
    // Close enough while it runs: the sink gives the exact number of shows at the end.
    if (!episode || episode.showKey !== tally.show) {
      tally.counts[kind]++;
      tally.show = episode?.showKey ?? '';
    }
    if (stream && !describeStream(stream, session.network.platform, extension).playable) {
      tally.unplayable++;
    }
    if (guideShiftMinutes > findings.largestShiftMinutes) {
      findings.largestShiftMinutes = guideShiftMinutes;
    }
  }

  const writer = await context.sink.openList(list, categories);
  const batches = createBatches<ItemRow>(session, rows => writer.add(rows));
  const counts = await staging(context, writer, async () => {
    await fill({
      add(rows, skipped) {
        rows.forEach(count);
        tally.rows += rows.length;
        tally.skipped += skipped;
        enforceLimit(totalOf(findings.counts) + tally.rows + tally.skipped, LIMITS.entries);
        findings.showRunning(tally.counts);
        return batches.add(rows);
      },
      recount() {
        tally = newTally();
      },
    });
    await batches.flush();
    return tally.rows > 0;
  });
  findings.counts = addCounts(findings.counts, counts ?? noCounts());
  findings.skippedRows += tally.skipped;
  findings.unplayableRows += tally.unplayable;
}
