import { field, type ResetInput, type Session } from '@barbershop/core';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { Refusal, found, invalidField } from '../../errors';
import { users } from '../../models';
import { mailboxOf } from '../../models/mailbox';
import { inOneTransaction, lockUser } from '../account/transaction';
import type { Asker } from './asker';
import { acceptInvitations } from './invitations';
import { isLongCodeOf } from './long-code';
import { checkCode, spendCode, wrongCode } from './mailed-codes';
import { hashPassword, passwordMatches } from './passwords';
import {
  countAttempt,
  forgetAttempts,
  requireAttemptLeft,
} from './rate-limits';
import { endSessions, startSession } from './sessions';

const wrongPassword = () =>
  new Refusal('unauthenticated', { fields: { password: 'password_wrong' } });

export async function signIn(
  outer: Context,
  { user: checked, id, networkToBlame }: Asker,
  password: string,
): Promise<Session> {
  const counters = {
    wrongPasswordsByNetwork: networkToBlame,
    wrongPasswordsByAsker: id,
  };
  await requireAttemptLeft(outer, counters);
  const matches = await passwordMatches(password, checked?.passwordHash);
  if (!checked || !matches) {
    await countAttempt(outer, counters);
    throw wrongPassword();
  }
  // Again, since guesses sent together all passed the first look.
  await requireAttemptLeft(outer, counters);
  return inOneTransaction(outer, async (context) => {
    const user = await lockUser(context.db, checked.id);
    // A reset may have landed while the old password was being checked.
    if (user.passwordHash !== checked.passwordHash) throw wrongPassword();
    await acceptInvitations(context, user);
    return startSession(context, user);
  });
}

/** Signs every other device out, and lifts a lock that wrong passwords caused. */
export async function resetPassword(
  outer: Context,
  asker: Asker,
  { code, password }: ResetInput,
): Promise<Session> {
  const { user: account, email } = asker;
  const isShort = field.mailedCode.safeParse(code).success;
  if (isShort) await checkCode(outer, asker, code);
  else if (!account || !isLongCodeOf(outer, account, code)) throw wrongCode();
  if (!account) throw invalidField('email', 'email_no_account');
  const passwordHash = await hashPassword(password);
  return inOneTransaction(outer, async (context) => {
    const before = await lockUser(context.db, account.id);
    if (isShort) await spendCode(context, asker, code);
    else if (!isLongCodeOf(context, before, code)) throw wrongCode();
    const user = found(
      await context.db
        .update(users)
        .set({ passwordHash, pushTokens: [] })
        .where(eq(users.id, account.id))
        .returning(),
    );
    await endSessions(context.db, user.id);
    await forgetAttempts(context, { wrongPasswordsByAsker: mailboxOf(email) });
    await acceptInvitations(context, user);
    return startSession(context, user);
  });
}
