import { and, eq, isNull } from 'drizzle-orm';
import type { Context, Db } from '../../context';
import { Refusal } from '../../errors';
import { users } from '../../models';
import { transactOnce } from '../writes/keys';
import { atSeenVersion } from '../writes/versions';

/**
 * Runs several `changeSalon` calls as one transaction, and holds their signals
 * until it commits. To stay clear of deadlocks, lock the user first and then
 * the salons in the order of their ids.
 */
export async function inOneTransaction<Result>(
  context: Context,
  work: (context: Context) => Promise<Result>,
): Promise<Result> {
  const topics = new Set<string>();
  const afterCommit: Context['afterCommit'] = [];
  const signals: Context['signals'] = {
    publish: (topic) => topics.add(topic),
    subscribe: (topic, listener) => context.signals.subscribe(topic, listener),
  };
  const result = await transactOnce(context, null, (db, seen) =>
    atSeenVersion(db, seen, () =>
      work({ ...context, db, signals, afterCommit, conditions: undefined }),
    ),
  );
  for (const task of afterCommit) await task(context);
  for (const topic of topics) context.signals.publish(topic);
  return result;
}

export const isLiveUser = (userId: string) =>
  and(eq(users.id, userId), isNull(users.deletedAt));

/** Keeps the account from being changed or deleted until the commit. */
export async function lockUser(tx: Db, userId: string) {
  const [user] = await tx
    .select()
    .from(users)
    .where(isLiveUser(userId))
    .for('no key update');
  if (!user) throw new Refusal('unauthenticated');
  return user;
}
