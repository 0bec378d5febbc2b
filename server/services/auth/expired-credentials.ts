import { DAY, toIso } from '@barbershop/core';
import { lte } from 'drizzle-orm';
import { systemClock } from '../../adapters/clock';
import type { Context } from '../../context';
import { attempts, mailedCodes, sessions } from '../../models';
import { SESSION_DAYS } from './sessions';

export async function deleteExpiredCredentials({ db, clock }: Context) {
  const now = toIso(clock.now());
  await db.delete(mailedCodes).where(lte(mailedCodes.expiresAt, now));
  await db.delete(attempts).where(lte(attempts.expiresAt, now));
  const oldestSession = toIso(systemClock.now() - SESSION_DAYS * DAY);
  await db.delete(sessions).where(lte(sessions.createdAt, oldestSession));
}
