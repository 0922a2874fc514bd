import type { Trouble } from '../detection/StreamWatch';
import { isWrongFormStatus, type Finding } from '../diagnosis/diagnose';
import type { Failure, FailureCode } from '../model/failure';
import type { Candidate, StreamPlan } from '../model/playable';
import type { RecoveryStatus } from '../model/state';
import {
  BUSY_DELAYS_MS,
  FILM_GAIN_SEC,
  RECHECK_DELAY_MS,
  RECONNECT_DELAYS_MS,
  SECOND_TRY_DELAYS_MS,
  STEADY_SEC,
} from '../timings';

export type Step =
  /** `recheck` diagnoses the same trouble again, without opening the stream. */
  | { action: 'open' | 'recheck'; candidate: Candidate; delayMs: number; status: RecoveryStatus }
  | { action: 'give_up'; failure: Failure };

export interface Attempt extends Trouble {
  candidate: Candidate;
  /** The provider may still be counting a stream of ours that has closed. */
  mayLinger: boolean;
}

/** Trying again cannot help with these, and after a 429 it gets addresses banned. */
const FINAL: FailureCode[] = [
  'offline',
  'wrong_credentials',
  'expired',
  'disabled',
  'rate_limited',
];
const SHORT_RUNS_BEFORE_SWITCH = 2;
const WAITS_ON_SUSPICION = 4;

const same = (a: Candidate, b: Candidate): boolean => a.url === b.url && a.format === b.format;

/** Decides what follows each finding. It does no I/O, and every path through it is bounded. */
export class Recovery {
  private untried: Candidate[];
  private readonly tried: Candidate[] = [];
  private readonly failures: Failure[] = [];
  private reconnects = 0;
  private busyWaits = 0;
  private shortRuns = 0;
  private rechecked = false;
  private secondTries = 0;
  private standing: Finding | null = null;
  private furthestSec = 0;

  /** `proven` is a candidate that has played, and so has earned the patience of a reconnection. */
  constructor(
    private readonly plan: StreamPlan,
    private readonly live: boolean,
    private proven: Candidate | null,
  ) {
    this.untried = [...plan.candidates];
  }

  /** Whether the same address is still to be tried as another format. */
  hasOtherReading(candidate: Candidate): boolean {
    return this.untried.some(other => other.url === candidate.url && !same(other, candidate));
  }

  /**
   * While waiting for a connection, an engine that fails with no reason is taken to be refused
   * still. Another probe could take the connection just as it comes free.
   */
  presumed({ started, cause }: Trouble): Finding | null {
    return !started && cause.kind === 'unknown' ? this.standing : null;
  }

  after(attempt: Attempt, finding: Finding): Step {
    const { candidate } = attempt;
    const { failure, reading } = finding;
    this.record(attempt);
    if (FINAL.includes(failure.code)) {
      return { action: 'give_up', failure };
    }
    if (reading && !this.tried.some(other => same(other, reading))) {
      return this.switchTo(reading);
    }
    const patience = this.waitForLine(attempt, finding);
    if (patience) {
      return patience;
    }
    if (failure.code === 'connection_limit') {
      return { action: 'give_up', failure };
    }
    if (finding.probe === 'served' && failure.code !== 'timeout') {
      // What stopped the engine may have passed before the probe came, and the probe's own
      // connection may then stop the next try.
      const delayMs = SECOND_TRY_DELAYS_MS[this.secondTries];
      if (delayMs !== undefined && (this.secondTries === 0 || attempt.mayLinger)) {
        this.secondTries += 1;
        return this.switchTo(candidate, delayMs);
      }
    }
    if (!this.proven || !same(candidate, this.proven)) {
      const other = this.fallBackFrom(candidate, finding);
      if (other) {
        return this.switchTo(other);
      }
    }
    return this.proven
      ? this.reconnect(this.proven, same(candidate, this.proven) ? failure : null)
      : { action: 'give_up', failure: this.mostTelling(failure) };
  }

  private record({ candidate, started, playedSec, positionSec }: Attempt): void {
    this.standing = null;
    this.tried.push(candidate);
    this.untried = this.untried.filter(other => !same(other, candidate));
    if (!started) {
      return;
    }
    // A film that cannot seek plays the same stretch each time, which is no progress.
    const gainedSec = positionSec - this.furthestSec;
    const playedLong = playedSec >= STEADY_SEC;
    const steady = this.live
      ? playedLong
      : (playedLong ? Math.abs(gainedSec) : gainedSec) >= FILM_GAIN_SEC;
    this.furthestSec = steady ? positionSec : this.furthestSec;
    this.proven = candidate;
    this.busyWaits = 0;
    this.rechecked = false;
    this.reconnects = steady ? 0 : this.reconnects;
    this.shortRuns = steady ? 0 : this.shortRuns + 1;
  }

  /** How many waits a refusal is worth. Some providers say "too many" with a plain 403 or 503. */
  private patienceFor({ mayLinger, candidate }: Attempt, { failure, hasRoom }: Finding): number {
    if (failure.code === 'connection_limit') {
      return BUSY_DELAYS_MS.length;
    }
    if (!mayLinger || candidate.guessed || ![403, 503].includes(failure.httpStatus ?? 0)) {
      return 0;
    }
    // The panel can have found room in the moment since the refusal, which is worth one more try.
    return hasRoom ? 1 : WAITS_ON_SUSPICION;
  }

  private waitForLine(attempt: Attempt, finding: Finding): Step | null {
    const { candidate } = attempt;
    const attempts = this.patienceFor(attempt, finding);
    const delayMs = BUSY_DELAYS_MS[this.busyWaits];
    if (delayMs !== undefined && this.busyWaits < attempts) {
      this.busyWaits += 1;
      const status = { reason: 'busy', attempt: this.busyWaits, attempts } as const;
      if (finding.engineServed) {
        // It is the probe that needs the line, not the stream.
        return { action: 'recheck', candidate, delayMs, status };
      }
      this.standing = finding.probe ? finding : null;
      return { action: 'open', candidate, delayMs, status };
    }
    if (finding.failure.code === 'connection_limit' && finding.probe && !this.rechecked) {
      // The probe may have been refused only because the engine had just been let in.
      this.rechecked = true;
      this.secondTries = SECOND_TRY_DELAYS_MS.length;
      const status = { reason: 'busy', attempt: attempts, attempts } as const;
      return { action: 'recheck', candidate, delayMs: RECHECK_DELAY_MS, status };
    }
    return null;
  }

  private fallBackFrom(candidate: Candidate, finding: Finding): Candidate | undefined {
    if (!finding.inconclusive) {
      this.failures.push(...(candidate.guessed ? [] : [finding.failure]));
      this.untried = this.untried.filter(other => other.url !== candidate.url);
    }
    return this.untried[0];
  }

  private switchTo(candidate: Candidate, delayMs = 0): Step {
    const attempt = this.tried.length;
    const status = { reason: 'format', attempt, attempts: attempt } as const;
    return { action: 'open', candidate, delayMs, status };
  }

  private reconnect(proven: Candidate, failure: Failure | null): Step {
    const delayMs = RECONNECT_DELAYS_MS[this.reconnects];
    if (delayMs === undefined) {
      return { action: 'give_up', failure: failure ?? { code: 'interrupted' } };
    }
    this.reconnects += 1;
    // Some providers cut raw TS every few seconds and serve HLS well, or the reverse.
    const other =
      this.shortRuns >= SHORT_RUNS_BEFORE_SWITCH &&
      this.untried.find(({ url }) => url !== proven.url);
    const attempts = RECONNECT_DELAYS_MS.length;
    const status = { reason: 'dropped', attempt: this.reconnects, attempts } as const;
    return { action: 'open', candidate: other || proven, delayMs, status };
  }

  /** "Not in this form" and "not found" say least when another form failed in another way. */
  private mostTelling(last: Failure): Failure {
    const answers = this.failures.filter(({ httpStatus }) => !isWrongFormStatus(httpStatus));
    const telling = answers.find(({ code }) => code !== 'gone') ?? answers[0];
    return telling ?? this.plan.refusal ?? this.failures[0] ?? last;
  }
}
