import {
  DAY,
  HOUR,
  LIMITS,
  MINUTE,
  toIso,
  type Locale,
} from '@barbershop/core';
import { and, eq, gt, gte, sql } from 'drizzle-orm';
import { ipKeyGenerator } from 'express-rate-limit';
import type { Context } from '../../context';
import { RateLimited } from '../../errors';
import { attempts } from '../../models';
import { keyedHash } from '../keyed-hash';

const QUARTER_HOUR = 15 * MINUTE;

/** An asker is a mailbox, or the devices that have signed in to its account. */
export const RATE_LIMITS = {
  wrongPasswordsByNetwork: { max: 50, window: QUARTER_HOUR },
  wrongPasswordsByAsker: { max: 10, window: QUARTER_HOUR },
  wrongCodesByNetwork: { max: 50, window: QUARTER_HOUR },
  codesByNetwork: { max: 100, window: QUARTER_HOUR },
  codesByAsker: { max: 5, window: QUARTER_HOUR },
  dailyCodesByAsker: { max: 20, window: DAY },
  longCodesByAccount: { max: 1, window: HOUR },
  dailyInvitationsBySender: { max: 30, window: DAY },
  dailyInvitationsByRecipient: { max: 5, window: DAY },
  dailyRequestsByMailbox: { max: LIMITS.dailyRequests, window: DAY },
};

type LimitName = keyof typeof RATE_LIMITS;

/** Each limit with whom it counts, if anyone. They are checked in the order written. */
type Counters = Partial<Record<LimitName, string>>;

/** Whoever is asking, before they have signed in. */
export interface Visitor {
  address: string;
  locale: Locale;
}

export const isLoopback = (address = '') =>
  /^(::ffff:)?127\.|^::1$/.test(address);

/** One IPv6 customer holds a whole subnet, which counts as one address. */
export const networkOf = ({ address }: Visitor) => ipKeyGenerator(address);

/** Behind a proxy that names no caller, loopback is everybody, and one person's failures are not theirs. */
export const networkToBlame = (visitor: Visitor) =>
  isLoopback(visitor.address) ? undefined : networkOf(visitor);

const keysOf = (context: Context, counters: Counters) =>
  Object.entries(counters)
    .filter(([, subject]) => context.rateLimits && subject !== undefined)
    .map(([name, subject]) => ({
      key: keyedHash(context, name, subject),
      ...RATE_LIMITS[name as LimitName],
    }));

async function secondsBarred({ db, clock }: Context, key: string, max: number) {
  const [full] = await db
    .select()
    .from(attempts)
    .where(and(eq(attempts.key, key), gte(attempts.count, max)));
  const left = full ? Date.parse(full.expiresAt) - clock.now() : 0;
  return Math.ceil(left / 1000);
}

/** Refuses once a limit is used up, and counts nothing. */
export async function requireAttemptLeft(context: Context, counters: Counters) {
  for (const { key, max } of keysOf(context, counters)) {
    const seconds = await secondsBarred(context, key, max);
    if (seconds > 0) throw new RateLimited(seconds);
  }
}

/** Call it before the outcome is told, so that parallel attempts cannot slip past. */
export async function countAttempt(context: Context, counters: Counters) {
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
      throw new RateLimited(
        Math.max(1, await secondsBarred(context, key, max)),
      );
  }
}

/** Takes back an attempt that came to nothing through no fault of the caller's. */
export async function uncountAttempt(context: Context, counters: Counters) {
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
