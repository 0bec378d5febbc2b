import { toIso, type Session, type SignUpInput } from '@barbershop/core';
import type { Context } from '../../context';
import { Refusal } from '../../errors';
import { users } from '../../models';
import { inOneTransaction } from '../account/transaction';
import { acceptInvitations } from './invitations';
import { checkCode, spendCode } from './mailed-codes';
import { hashPassword } from './passwords';
import type { Visitor } from './rate-limits';
import { startSession } from './sessions';

/** The code comes first: only who can read an address's mail learns about it. */
export async function signUp(
  outer: Context,
  visitor: Visitor,
  input: SignUpInput,
): Promise<Session> {
  await checkCode(outer, visitor, input);
  const { email, displayName, role, locale = visitor.locale } = input;
  const passwordHash = await hashPassword(input.password);
  return inOneTransaction(outer, async (context) => {
    await spendCode(context, input);
    const now = toIso(context.clock.now());
    const [user] = await context.db
      .insert(users)
      .values({
        email,
        passwordHash,
        displayName,
        role,
        locale,
        consentAt: now,
        createdAt: now,
      })
      .onConflictDoNothing({ target: users.email })
      .returning();
    if (!user) throw new Refusal('email_taken');
    const records = await acceptInvitations(context, user);
    if (role === 'staff' && !records.some(({ active }) => active))
      throw new Refusal('invitation_needed');
    return startSession(context, user);
  });
}
