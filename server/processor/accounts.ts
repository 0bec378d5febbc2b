import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { OnboardingRequest } from '../adapters/payment-processor';
import type { Db } from '../context';
import { found } from '../errors';
import { processorAccounts as accounts } from '../models';
import { recordEvent } from './events';

export const ONBOARDING_PATH = '/processor/onboarding';

export async function startOnboarding(
  db: Db,
  { salonId: reference, origin, locale }: OnboardingRequest,
) {
  const { id, onboardingToken } = found(
    await db
      .insert(accounts)
      .values({ reference, onboardingToken: randomUUID(), status: 'pending' })
      .onConflictDoUpdate({ target: accounts.reference, set: { reference } })
      .returning(),
  );
  return {
    accountId: id,
    url: `${origin}${ONBOARDING_PATH}/${onboardingToken}?lang=${locale}`,
  };
}

export async function onboardingStatus(db: Db, token: string) {
  const [account] = await db
    .select({ status: accounts.status })
    .from(accounts)
    .where(eq(accounts.onboardingToken, token));
  return account?.status ?? 'unknown';
}

export const finishOnboarding = (db: Db, token: string) =>
  db.transaction(async (tx) => {
    const [account] = await tx
      .update(accounts)
      .set({ status: 'active' })
      .where(
        and(
          eq(accounts.onboardingToken, token),
          eq(accounts.status, 'pending'),
        ),
      )
      .returning();
    if (!account) return;
    await recordEvent(tx, {
      type: 'account_activated',
      salonId: account.reference,
      accountId: account.id,
    });
  });
