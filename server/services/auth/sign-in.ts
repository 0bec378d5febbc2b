import type { ResetInput, Session, SignInInput } from '@barbershop/core';
import type { Context } from '../../context';
import { Refusal, invalidField } from '../../errors';
import { users } from '../../models';
import { findUser, hasEmail } from '../../models/queries/users';
import { inOneTransaction, lockUser } from '../account/transaction';
import { acceptInvitations } from './invitations';
import { checkCode, spendCode } from './mailed-codes';
import { hashPassword, passwordMatches } from './passwords';
import {
  countAttempt,
  forgetAttempts,
  networkOf,
  uncountAttempt,
  type Visitor,
} from './rate-limits';
import { endSessions, startSession } from './sessions';

const wrongPassword = () =>
  new Refusal('unauthenticated', { fields: { password: 'password_wrong' } });

export async function signIn(
  outer: Context,
  visitor: Visitor,
  { email, password }: SignInInput,
): Promise<Session> {
  const byNetwork = { wrongPasswordsByNetwork: networkOf(visitor) };
  const byEmail = { wrongPasswordsByEmail: email };
  await countAttempt(outer, byNetwork);
  const checked = await findUser(outer.db, email);
  const matches = await passwordMatches(password, checked?.passwordHash);
  // After the slow part, or right passwords waiting their turn would fill the count.
  await countAttempt(outer, byEmail);
  if (!checked || !matches) throw wrongPassword();
  await uncountAttempt(outer, { ...byNetwork, ...byEmail });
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
  visitor: Visitor,
  input: ResetInput,
): Promise<Session> {
  await checkCode(outer, visitor, input);
  const passwordHash = await hashPassword(input.password);
  return inOneTransaction(outer, async (context) => {
    const [user] = await context.db
      .update(users)
      .set({ passwordHash, pushTokens: [] })
      .where(hasEmail(input.email))
      .returning();
    if (!user) throw invalidField('email', 'email_no_account');
    await spendCode(context, input);
    await endSessions(context.db, user.id);
    await forgetAttempts(context, { wrongPasswordsByEmail: input.email });
    await acceptInvitations(context, user);
    return startSession(context, user);
  });
}
