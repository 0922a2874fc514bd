import { and, eq, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { identities, users } from '../db/schema';
import type { ProvenIdentity } from './providers';

const matching = ({ provider, subject }: ProvenIdentity): SQL | undefined =>
  and(eq(identities.provider, provider), eq(identities.subject, subject));

/** The user with this verified address, made if need be. Null always makes a new one. */
export const userWithEmail = async (
  { db, now }: Context,
  email: string | null,
): Promise<string> => {
  const [user] = await db
    .insert(users)
    .values({ email, createdAt: now() })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning({ id: users.id });
  return user!.id;
};

export const findUserByEmail = async ({ db }: Context, email: string): Promise<string | null> => {
  const [user] = await db.select({ id: users.id }).from(users).where(eq(users.email, email));
  return user?.id ?? null;
};

export const findUserByIdentity = async (
  context: Context,
  identity: ProvenIdentity,
): Promise<string | null> => {
  const [linked] = await context.db.select().from(identities).where(matching(identity));
  return linked?.userId ?? (identity.email ? findUserByEmail(context, identity.email) : null);
};

/** The user behind a Google or Apple identity, linked by verified e-mail or made if need be. */
export const userWithIdentity = (context: Context, identity: ProvenIdentity): Promise<string> =>
  context.db.transaction(async db => {
    const { provider, subject, email, revocable } = identity;
    // Two first sign-ins at once must make one user.
    await db.execute(sql`select pg_advisory_xact_lock(hashtext(${subject}))`);
    const inTransaction = { ...context, db };
    const userId =
      (await findUserByIdentity(inTransaction, identity)) ??
      (await userWithEmail(inTransaction, email));
    await db.insert(identities).values({ provider, subject, userId }).onConflictDoNothing();
    if (revocable) {
      const sealedRevocable = context.vault.seal(revocable, userId);
      await db.update(identities).set({ sealedRevocable }).where(matching(identity));
    }
    return userId;
  });
