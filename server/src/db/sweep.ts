import { lt } from 'drizzle-orm';
import type { Context } from '../context';
import { DAY, HOUR } from '../time';
import { casts, emailCodes, endedSessions, events, grants, pairings, quotas } from './schema';

const EVENTS_KEPT_MS = 90 * DAY;

/** Frees the rows that no request can use any more. Expiry itself never waits for this. */
export const sweep = async ({ db, now }: Pick<Context, 'db' | 'now'>): Promise<void> => {
  for (const table of [emailCodes, endedSessions, grants, pairings, quotas]) {
    await db.delete(table).where(lt(table.expiresAt, now()));
  }
  await db.delete(casts).where(lt(casts.createdAt, now() - HOUR));
  await db.delete(events).where(lt(events.createdAt, now() - EVENTS_KEPT_MS));
};
