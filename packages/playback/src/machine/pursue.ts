import type { Trouble } from '../detection/StreamWatch';
import { askAccount } from '../diagnosis/account';
import { diagnose } from '../diagnosis/diagnose';
import { probe } from '../diagnosis/probe';
import type { Failure } from '../model/failure';
import type { Candidate, Playable } from '../model/playable';
import { isLiveKind, type RecoveryStatus } from '../model/state';
import { Recovery } from '../recovery/Recovery';
import { wait } from '../waiting';
import type { Line } from './Line';

export interface Pursuit {
  playable: Playable;
  line: Line;
  signal: AbortSignal;
  first: Candidate;
  /** `first` has played before, so it is reconnected to and not merely tried. */
  proven: boolean;
  /** Plays until the stream breaks. Null when nothing needs mending. */
  watch(candidate: Candidate): Promise<Trouble | null>;
  recovering(status: RecoveryStatus): void;
}

/** Opens, diagnoses and recovers until a failure is final. Null when it ended any other way. */
export async function pursue(pursuit: Pursuit): Promise<Failure | null> {
  const { playable, line, signal, first } = pursuit;
  const { network } = playable;
  const live = isLiveKind(playable.kind);
  const recovery = new Recovery(playable.plan, live, pursuit.proven ? first : null);
  let candidate = first;
  let trouble: Trouble | null = null;

  while (network.isOnline()) {
    trouble ??= await line.take(signal, () => pursuit.watch(candidate));
    if (!trouble || signal.aborted) {
      return null;
    }
    const finding =
      recovery.presumed(trouble) ??
      (await diagnose(trouble, candidate, playable, {
        hasOtherReading: recovery.hasOtherReading(candidate),
        probe: () =>
          line.take(signal, () => probe(network, candidate.url, playable.headers, signal)),
        askAccount: () => askAccount(playable, signal),
      }));
    if (signal.aborted) {
      return null;
    }
    const step = recovery.after({ ...trouble, candidate, mayLinger: line.mayLinger() }, finding);
    if (step.action === 'give_up') {
      // An expired account's channels can be a short notice, which plays and ends each time.
      const account = step.failure.code === 'interrupted' && (await askAccount(playable, signal));
      return (account && account.failure) || step.failure;
    }
    pursuit.recovering(step.status);
    await wait(network.clock, step.delayMs, signal);
    candidate = step.candidate;
    trouble = step.action === 'recheck' ? trouble : null;
  }
  return { code: 'offline' };
}
