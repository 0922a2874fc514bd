import type { Progress } from '../model/userData';

const RESUME_AFTER_SEC = 30;
const FINISHED_PERCENT = 95;
export const CONTINUE_WATCHING_LIMIT = 20;

export function isFinished(positionSec: number, durationSec: number): boolean {
  return durationSec > 0 && positionSec * 100 >= durationSec * FINISHED_PERCENT;
}

/** Where to offer to resume, or null to start from the beginning. */
export function resumePosition(
  progress: Pick<Progress, 'positionSec' | 'finished'> | null | undefined,
): number | null {
  return progress && !progress.finished && progress.positionSec > RESUME_AFTER_SEC
    ? progress.positionSec
    : null;
}
