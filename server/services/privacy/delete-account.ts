import { toIso } from '@barbershop/core';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { Refusal } from '../../errors';
import {
  clientProfiles,
  inboxMarks,
  mailedCodes,
  memberships,
  notifications,
  users,
} from '../../models';
import { mailboxOf } from '../../models/mailbox';
import { isProfileOf, profilesOfUser } from '../../models/queries/clients';
import { isRunning, ownedBy } from '../../models/queries/memberships';
import { staffRecordsOfUser, type StaffRow } from '../../models/queries/staff';
import type { UserRow } from '../../models/queries/users';
import type { Caller } from '../access';
import { inOneTransaction, lockUser } from '../account/transaction';
import { forgetAttempts } from '../auth/rate-limits';
import { endSessions } from '../auth/sessions';
import { discardUnpaid } from '../memberships/unpaid';
import { deleteNotifications } from '../notifications/forget';
import { changeSalon, type SalonChange } from '../salon-change';
import { forgetUserResults } from '../writes/forget';
import { anonymiseStaff } from './anonymise';
import { leaveAsClient } from './erase-client';
import { findMentions } from './find-mentions';
import { windUpSalons } from './wind-up';

/** All or nothing, however many salons the account belongs to. An owner's salons follow in steps. */
export async function deleteAccount(
  context: Context,
  caller: Caller,
): Promise<void> {
  const profileIds = await inOneTransaction(context, (inner) =>
    leaveEverything(inner, caller.id),
  );
  await discardUnpaid(context, ownedBy(...profileIds));
  await windUpSalons(context, caller.id);
}

/** Gives the ids of the client profiles that the account had. */
async function leaveEverything(context: Context, userId: string) {
  const user = await lockUser(context.db, userId);
  const profileIds: string[] = [];
  for (const { salonId } of await profilesOfUser(context.db, userId)) {
    await changeSalon(context, salonId, async (change) => {
      // Read under the lock, since a merge can move the account to another record.
      const [client] = await change.tx
        .select()
        .from(clientProfiles)
        .where(isProfileOf(userId, salonId));
      if (!client) return;
      await leaveAsClient(change, client, user);
      profileIds.push(client.id);
    });
  }
  for (const member of await staffRecordsOfUser(context.db, userId)) {
    await changeSalon(context, member.salonId, (change) =>
      member.role === 'owner'
        ? requireFinished(change)
        : leaveAsBarber(change, member, user),
    );
  }
  await forgetUser(context, user);
  return profileIds;
}

/** Their bookings stay on the calendar, flagged for the owner to move. */
async function leaveAsBarber(
  change: SalonChange,
  member: StaffRow,
  user: UserRow,
) {
  await anonymiseStaff(change, member.id);
  await findMentions(change, {
    names: [member.name, user.displayName],
    phones: [user.phone],
    emails: [user.email],
  });
}

async function requireFinished({ tx, salon, now }: SalonChange) {
  if (!salon.closedAt) throw new Refusal('salon_still_open');
  const running = await tx.$count(
    memberships,
    and(eq(memberships.salonId, salon.id), isRunning(now)),
  );
  if (running > 0) throw new Refusal('memberships_running');
}

async function forgetUser(context: Context, { id, email }: UserRow) {
  const { db, clock } = context;
  await deleteNotifications(db, eq(notifications.userId, id));
  await db.delete(mailedCodes).where(eq(mailedCodes.email, email));
  await db.delete(inboxMarks).where(eq(inboxMarks.userId, id));
  await endSessions(db, id);
  // Only the counts that guard this mailbox. Those that guard others from it stay.
  const asker = mailboxOf(email);
  await forgetAttempts(context, {
    wrongPasswordsByAsker: asker,
    codesByAsker: asker,
    dailyCodesByAsker: asker,
  });
  await forgetUserResults(db, id);
  await db
    .update(users)
    .set({
      // Unique, as the column demands, and no address that anyone could enter.
      email: id,
      displayName: '',
      phone: null,
      passwordHash: null,
      pushTokens: [],
      deletedAt: toIso(clock.now()),
    })
    .where(eq(users.id, id));
}
