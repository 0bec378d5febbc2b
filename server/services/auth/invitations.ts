import { DAY, MINUTE, toIso } from '@barbershop/core';
import { and, eq, inArray, isNull, lte } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { found } from '../../errors';
import { salons, staffMembers, users } from '../../models';
import type { StaffRow } from '../../models/queries/staff';
import { findUser } from '../../models/queries/users';
import type { Caller } from '../access';
import { inOneTransaction, lockUser } from '../account/transaction';
import { changeSalon } from '../salon-change';
import { INVITATION_MAIL } from './mail-texts';

/** How long a process that is sending an invitation keeps others from it. */
const SENDING_LEASE = 5 * MINUTE;
const SENT_AT_ONCE = 5;

/**
 * Gives a barber the staff records that invite their address. Only the barber's
 * own request does this: an owner's would show that the address has an account.
 */
export async function acceptInvitations(
  outer: Context,
  account: Pick<Caller, 'id' | 'role'>,
): Promise<StaffRow[]> {
  if (account.role !== 'staff') return [];
  const isOpen = isNull(staffMembers.userId);
  const invitations = await outer.db
    .select({ id: staffMembers.id, salonId: staffMembers.salonId })
    .from(staffMembers)
    .innerJoin(users, eq(users.email, staffMembers.email))
    .where(and(eq(users.id, account.id), isOpen))
    .orderBy(staffMembers.salonId);
  if (invitations.length === 0) return [];
  return inOneTransaction(outer, async (context) => {
    const user = await lockUser(context.db, account.id);
    const isForUser = and(isOpen, eq(staffMembers.email, user.email));
    const accepted: StaffRow[] = [];
    for (const { id, salonId } of invitations) {
      const rows = await changeSalon(context, salonId, ({ tx }) =>
        tx
          .update(staffMembers)
          .set({ userId: user.id })
          .where(and(eq(staffMembers.id, id), isForUser))
          .returning(),
      );
      accepted.push(...rows);
    }
    return accepted;
  });
}

/** Mails one barber's invitation, or those that are due. One that fails stays due. */
export async function sendInvitations(context: Context, staffId?: string) {
  const { db, clock } = context;
  const { id, invitationDueAt } = staffMembers;
  const now = clock.now();
  const leaseEnd = toIso(now + SENDING_LEASE);
  const due = db
    .select({ id })
    .from(staffMembers)
    .where(
      and(
        lte(invitationDueAt, toIso(now)),
        staffId ? eq(id, staffId) : undefined,
      ),
    )
    .orderBy(invitationDueAt)
    .limit(SENT_AT_ONCE)
    .for('no key update', { skipLocked: true });
  const claimed = await db
    .update(staffMembers)
    .set({ invitationDueAt: leaseEnd })
    .where(inArray(id, due))
    .returning();
  for (const member of claimed) {
    const delay = await mailInvitation(context, member);
    await db
      .update(staffMembers)
      .set({ invitationDueAt: delay === null ? null : toIso(now + delay) })
      .where(and(eq(id, member.id), eq(invitationDueAt, leaseEnd)));
  }
}

/** SMTP's replies for a mailbox that does not exist or takes no mail. */
const refusedMailbox = z.object({ responseCode: z.int().min(550).max(553) });

/** Gives how long to wait before another try, or null when none is needed. */
async function mailInvitation(
  { db, mail, log }: Context,
  { id, salonId, email, active }: StaffRow,
): Promise<number | null> {
  if (!email || !active) return null;
  const salon = found(
    await db
      .select({ salonName: salons.name, locale: users.locale })
      .from(salons)
      .innerJoin(staffMembers, eq(staffMembers.salonId, salons.id))
      .innerJoin(users, eq(users.id, staffMembers.userId))
      .where(and(eq(salons.id, salonId), eq(staffMembers.role, 'owner'))),
  );
  const { locale } = (await findUser(db, email)) ?? salon;
  try {
    await mail.send({ to: email, ...INVITATION_MAIL[locale](salon) });
    return null;
  } catch (error) {
    log.warn({ staffId: id }, 'The mail server did not take an invitation');
    return refusedMailbox.safeParse(error).success ? DAY : 0;
  }
}
