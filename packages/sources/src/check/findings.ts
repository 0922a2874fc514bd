import type { SourceFailure } from '../failure';
import { DAY } from '../limits';
import type { Account, SourceType } from '../model/connection';
import {
  CHECK_STEPS,
  WARNINGS,
  type CheckProgress,
  type CheckReport,
  type CheckStep,
  type GuideReport,
  type StepState,
  type Warning,
} from '../model/report';
import type { KindCounts } from '../model/sink';
import type { Session } from '../net/session';

const PROGRESS_INTERVAL = 150;
const EXPIRY_NOTICE = 7 * DAY;

export const noCounts = (): KindCounts => ({ live: 0, movie: 0, series: 0, radio: 0 });

export const totalOf = ({ live, movie, series, radio }: KindCounts): number =>
  live + movie + series + radio;

export const addCounts = (a: KindCounts, b: KindCounts): KindCounts => ({
  live: a.live + b.live,
  movie: a.movie + b.movie,
  series: a.series + b.series,
  radio: a.radio + b.radio,
});

/** What a check has found so far. Its parts write here, and reports are read from here. */
export interface Findings {
  type: SourceType;
  /** Of the lists that were committed. */
  counts: KindCounts;
  skippedRows: number;
  unplayableRows: number;
  /** The largest `tvg-shift` ahead, which brings that much of a guide's past into view. */
  largestShiftMinutes: number;
  account: Account | null;
  guide: GuideReport | null;
  hasFailedList: boolean;
  hasSucceeded: boolean;
  mark(states: Partial<Record<CheckStep, StepState>>): void;
  /** Shows the counts of the list being read, a few times a second at most. */
  showRunning(counts: KindCounts): void;
  /** Settles the steps still open, and gives the final report. */
  conclude(failure: SourceFailure | null): CheckReport;
}

export function createFindings(
  session: Session,
  type: SourceType,
  onProgress?: (progress: CheckProgress) => void,
): Findings {
  const { clock } = session.network;
  let steps = Object.fromEntries(
    CHECK_STEPS.map(step => [step, 'waiting']),
  ) as CheckProgress['steps'];
  let lastShown = -Infinity;

  function report(failure: SourceFailure | null): CheckReport {
    const { counts, skippedRows, unplayableRows, account, guide } = findings;
    const applies: Record<Warning, boolean> = {
      no_guide: Boolean(guide?.problem) && guide?.problem !== 'none_named',
      list_failed: findings.hasFailedList,
      rows_skipped: skippedRows > 0,
      text_encoding: session.garbled,
      connections_in_use:
        (account?.activeConnections ?? 0) >= (account?.maxConnections ?? Infinity),
      expires_soon: (account?.expiresAt ?? Infinity) - clock.now() <= EXPIRY_NOTICE,
      unplayable_here: unplayableRows > 0,
    };
    return {
      verdict: failure?.verdict ?? 'ok',
      type: findings.type,
      httpStatus: failure?.httpStatus ?? null,
      warnings: totalOf(counts) ? WARNINGS.filter(warning => applies[warning]) : [],
      counts,
      skippedRows,
      unplayableRows,
      account,
      guide,
    };
  }

  function show(running: KindCounts): void {
    if (!session.signal.aborted) {
      onProgress?.({
        steps,
        counts: addCounts(findings.counts, running),
        success: findings.hasSucceeded ? report(null) : null,
      });
    }
  }

  const findings: Findings = {
    type,
    counts: noCounts(),
    skippedRows: 0,
    unplayableRows: 0,
    largestShiftMinutes: 0,
    account: null,
    guide: null,
    hasFailedList: false,
    hasSucceeded: false,
    mark(states) {
      steps = { ...steps, ...states };
      show(noCounts());
    },
    showRunning(counts) {
      if (Math.abs(clock.now() - lastShown) >= PROGRESS_INTERVAL) {
        lastShown = clock.now();
        show(counts);
      }
    },
    conclude(failure) {
      const settled = { running: 'failed', waiting: 'skipped' } as Record<StepState, StepState>;
      findings.mark(
        Object.fromEntries(CHECK_STEPS.map(step => [step, settled[steps[step]] ?? steps[step]])),
      );
      return report(failure);
    },
  };
  return findings;
}
