import { ApiError } from '@iptv-player/contract';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { quotas } from '../db/schema';
import type { Limits } from '../options';
import { DAY, HOUR } from '../time';

const WINDOWS = {
  signInStartsPerHourPerAddress: HOUR,
  codesPerHourPerAddress: HOUR,
  codesPerHourPerEmail: HOUR,
  codesPerDayPerEmail: DAY,
  pairingGuessesPerHour: HOUR,
  castsPerHour: HOUR,
  ticketsPerHourPerSender: HOUR,
  eventsPerDay: DAY,
} satisfies Partial<Limits>;

/** Counts in the database, so the limit holds over all instances. Refuses once it is passed. */
export const spendQuota = async (
  { db, vault, limits, now }: Context,
  name: keyof typeof WINDOWS,
  subject: string,
  amount = 1,
): Promise<void> => {
  const time = now();
  const expiresAt = time + WINDOWS[name];
  const lapsed = sql`${quotas.expiresAt} <= ${time}`;
  const [quota] = await db
    .insert(quotas)
    .values({ subjectMac: vault.mac('quota', subject), name, used: amount, expiresAt })
    .onConflictDoUpdate({
      target: [quotas.subjectMac, quotas.name],
      set: {
        used: sql`case when ${lapsed} then 0 else ${quotas.used} end + ${amount}`,
        expiresAt: sql`case when ${lapsed} then ${expiresAt} else ${quotas.expiresAt} end`,
      },
    })
    .returning();
  if (quota && quota.used > limits[name]) {
    throw new ApiError('rate_limited', {
      retryAfterSec: Math.ceil((quota.expiresAt - time) / 1000),
    });
  }
};

export const forgetQuotas = async ({ db, vault }: Context, subject: string): Promise<void> => {
  await db.delete(quotas).where(eq(quotas.subjectMac, vault.mac('quota', subject)));
};
