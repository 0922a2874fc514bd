import type { NowNext, Programme } from '../model/catalogue';

const LAST_PROGRAMME_MS = 60 * 60 * 1000;

/**
 * Turns one channel's programmes, in the guide's order, into a sorted run with no overlaps. Of
 * those that start together the first is kept. A stop that is not after its start is missing.
 */
export function tidySchedule(programmes: Programme[]): Programme[] {
  const byStart = new Map<number, Programme>();
  for (const programme of programmes) {
    if (!byStart.has(programme.start)) {
      byStart.set(programme.start, programme);
    }
  }
  const sorted = Array.from(byStart.values()).sort((a, b) => a.start - b.start);
  return sorted.map((programme, index) => {
    const nextStart = sorted[index + 1]?.start;
    const stop =
      programme.stop > programme.start
        ? Math.min(programme.stop, nextStart ?? Infinity)
        : (nextStart ?? programme.start + LAST_PROGRAMME_MS);
    return stop === programme.stop ? programme : { ...programme, stop };
  });
}

export function pickNowNext(schedule: Programme[], at: number): NowNext {
  return {
    now: schedule.find(({ start, stop }) => start <= at && at < stop) ?? null,
    next: schedule.find(({ start }) => start > at) ?? null,
  };
}
