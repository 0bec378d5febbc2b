import { MINUTE, toIso } from '@barbershop/core';
import { and, eq, isNull, lte } from 'drizzle-orm';
import type { Context } from '../../context';
import { found } from '../../errors';
import { salons, staffMembers, users } from '../../models';
import { inOneTransaction } from '../account/transaction';
import { findUser, hasEmail } from '../account/user-record';
import { INVITATION_MAIL } from '../auth/mail-texts';
import { changeSalon } from '../salon-change';
import type { StaffRow } from './staff-record';

/** How long a process that is sending an invitation keeps others from it. */
const SENDING_LEASE = 5 * MINUTE;

/** Gives the barber's account at `email`, if there is one, the records that invite it. */
export function linkInvitations(outer: Context, email: string) {
  return inOneTransaction(outer, async (context): Promise<StaffRow[]> => {
    const [barber] = await context.db
      .select({ id: users.id })
      .from(users)
      .where(and(hasEmail(email), eq(users.role, 'staff')))
      .for('no key update');
    if (!barber) return [];
    const isOpen = and(
      eq(staffMembers.email, email),
      isNull(staffMembers.userId),
    );
    const invitations = await context.db
      .select({ id: staffMembers.id, salonId: staffMembers.salonId })
      .from(staffMembers)
      .where(isOpen)
      .orderBy(staffMembers.salonId);
    const linked: StaffRow[] = [];
    for (const { id, salonId } of invitations) {
      const rows = await changeSalon(context, salonId, ({ tx }) =>
        tx
          .update(staffMembers)
          .set({ userId: barber.id })
          .where(and(eq(staffMembers.id, id), isOpen))
          .returning(),
      );
      linked.push(...rows);
    }
    return linked;
  });
}

/** Mails one barber's invitation, or all that are due. One that fails stays due. */
export async function sendInvitations(context: Context, staffId?: string) {
  const now = context.clock.now();
  const claimed = await context.db
    .update(staffMembers)
    .set({ invitationDueAt: toIso(now + SENDING_LEASE) })
    .where(
      and(
        lte(staffMembers.invitationDueAt, toIso(now)),
        staffId ? eq(staffMembers.id, staffId) : undefined,
      ),
    )
    .returning();
  for (const member of claimed) {
    const isSettled = await mailInvitation(context, member);
    await context.db
      .update(staffMembers)
      .set({ invitationDueAt: isSettled ? null : toIso(now) })
      .where(
        and(
          eq(staffMembers.id, member.id),
          eq(staffMembers.invitationDueAt, toIso(now + SENDING_LEASE)),
        ),
      );
  }
}

/** False when it should be tried again. */
async function mailInvitation(
  { db, mail, log }: Context,
  { id, salonId, email, active }: StaffRow,
): Promise<boolean> {
  if (!email || !active) return true;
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
    return true;
  } catch {
    log.warn({ staffId: id }, 'The mail server did not take an invitation');
    return false;
  }
}
