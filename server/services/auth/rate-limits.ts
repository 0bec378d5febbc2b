import { DAY, MINUTE, toIso, type Locale } from '@barbershop/core';
import { and, eq, gt, sql } from 'drizzle-orm';
import { ipKeyGenerator } from 'express-rate-limit';
import type { Context } from '../../context';
import { RateLimited } from '../../errors';
import { attempts } from '../../models';
import { keyedHash } from './keyed-hash';

const QUARTER_HOUR = 15 * MINUTE;

export const RATE_LIMITS = {
  wrongPasswordsByNetwork: { max: 50, window: QUARTER_HOUR },
  wrongPasswordsByEmail: { max: 10, window: QUARTER_HOUR },
  wrongCodesByNetwork: { max: 50, window: QUARTER_HOUR },
  codesByNetwork: { max: 100, window: QUARTER_HOUR },
  codesByEmail: { max: 5, window: QUARTER_HOUR },
  dailyCodesByEmail: { max: 20, window: DAY },
  dailyInvitationsByOwner: { max: 100, window: DAY },
};

type LimitName = keyof typeof RATE_LIMITS;

/** Each limit with whom it counts. They are checked in the order written. */
type Counters = Partial<Record<LimitName, string>>;

/** Whoever is asking, before they have signed in. */
export interface Visitor {
  address: string;
  locale: Locale;
}

/** One IPv6 customer holds a whole subnet, which counts as one address. */
export const networkOf = ({ address }: Visitor) => ipKeyGenerator(address);

const keysOf = (context: Context, counters: Counters) =>
  Object.entries(counters).map(([name, subject]) => ({
    key: keyedHash(context, name, subject),
    ...RATE_LIMITS[name as LimitName],
  }));

async function secondsLeft({ db, clock }: Context, key: string) {
  const [counter] = await db
    .select()
    .from(attempts)
    .where(eq(attempts.key, key));
  const left = counter ? Date.parse(counter.expiresAt) - clock.now() : 0;
  return Math.max(1, Math.ceil(left / 1000));
}

/** Call it before the outcome is told, so that parallel attempts cannot slip past. */
export async function countAttempt(context: Context, counters: Counters) {
  if (!context.rateLimits) return;
  const now = context.clock.now();
  const isRunning = gt(attempts.expiresAt, toIso(now));
  for (const { key, max, window } of keysOf(context, counters)) {
    const counted = await context.db
      .insert(attempts)
      .values({ key, count: 1, expiresAt: toIso(now + window) })
      .onConflictDoUpdate({
        target: attempts.key,
        set: {
          count: sql`case when ${isRunning} then ${attempts.count} + 1 else 1 end`,
          expiresAt: sql`case when ${isRunning} then ${attempts.expiresAt} else excluded.expires_at end`,
        },
        setWhere: sql`not ${isRunning} or ${attempts.count} < ${max}`,
      })
      .returning({ key: attempts.key });
    if (counted.length === 0)
      throw new RateLimited(await secondsLeft(context, key));
  }
}

/** Takes back an attempt that should not count, such as a right password. */
export async function uncountAttempt(context: Context, counters: Counters) {
  if (!context.rateLimits) return;
  for (const { key } of keysOf(context, counters)) {
    await context.db
      .update(attempts)
      .set({ count: sql`${attempts.count} - 1` })
      .where(and(eq(attempts.key, key), gt(attempts.count, 0)));
  }
}

export async function forgetAttempts(context: Context, counters: Counters) {
  for (const { key } of keysOf(context, counters)) {
    await context.db.delete(attempts).where(eq(attempts.key, key));
  }
}
