import { arrayContains, eq, or, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { sessions, users } from '../../models';
import type { Caller } from '../access';
import { isLiveUser } from '../account/transaction';

export const TOKENS_PER_USER = 10;

/** A token leaves any account that had it, and pushes out this one's oldest. */
export const registerPushToken = (
  { db }: Context,
  caller: Caller,
  token: string,
) =>
  db.transaction(async (tx) => {
    // The first lock settles two accounts that claim one token; the second, in
    // a fixed order, two that claim each other's.
    await tx.execute(
      sql`select pg_advisory_xact_lock(hashtextextended(${token}, 0))`,
    );
    const holders = await tx
      .select({ id: users.id, pushTokens: users.pushTokens })
      .from(users)
      .where(
        or(isLiveUser(caller.id), arrayContains(users.pushTokens, [token])),
      )
      .orderBy(users.id)
      .for('no key update');
    for (const { id, pushTokens } of holders) {
      const kept = pushTokens.filter((other) => other !== token);
      if (id === caller.id) kept.push(token);
      await tx
        .update(users)
        .set({ pushTokens: kept.slice(-TOKENS_PER_USER) })
        .where(eq(users.id, id));
    }
    // Signing out then takes the token off the account.
    await tx
      .update(sessions)
      .set({ pushToken: token })
      .where(eq(sessions.id, caller.sessionId));
  });
