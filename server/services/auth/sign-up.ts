import { toIso, type Session, type SignUpInput } from '@barbershop/core';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { Refusal } from '../../errors';
import { users } from '../../models';
import type { UserRow } from '../../models/queries/users';
import { inOneTransaction } from '../account/transaction';
import type { Asker } from './asker';
import { acceptInvitations } from './invitations';
import { checkCode, spendCode } from './mailed-codes';
import { hashPassword } from './passwords';
import { startSession } from './sessions';

/** Deleted owners count, or the first one's leaving would open the server to anyone. */
async function requireMayOwn({ db, owners }: Context, { id, email }: UserRow) {
  if (owners === 'anyone' || owners.includes(email)) return;
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('first owner'))`);
  const isOtherOwner = and(eq(users.role, 'owner'), ne(users.id, id));
  if (await db.$count(users, isOtherOwner))
    throw new Refusal('owner_not_listed');
}

/** The code comes first: only who can read an address's mail learns about it. */
export async function signUp(
  outer: Context,
  asker: Asker,
  input: SignUpInput,
): Promise<Session> {
  await checkCode(outer, asker, input.code);
  const { email, displayName, role, locale = asker.locale } = input;
  if (role === 'staff' && asker.user && asker.user.role !== role)
    throw new Refusal('cannot_join_team');
  const passwordHash = await hashPassword(input.password);
  return inOneTransaction(outer, async (context) => {
    await spendCode(context, asker, input.code);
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
    if (role === 'owner') await requireMayOwn(context, user);
    const records = await acceptInvitations(context, user);
    if (role === 'staff' && !records.some(({ active }) => active))
      throw new Refusal('invitation_needed');
    return startSession(context, user);
  });
}
