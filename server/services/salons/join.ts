import { LIMITS, toIso, type JoinInput } from '@barbershop/core';
import { eq } from 'drizzle-orm';
import type { Context, Db } from '../../context';
import { Refusal, found } from '../../errors';
import { clientProfiles, salons } from '../../models';
import {
  nameColumns,
  profilesOfUser,
  toClientProfile,
} from '../../models/queries/clients';
import type { UserRow } from '../../models/queries/users';
import { requireRole, type Caller } from '../access';
import { inOneTransaction, lockUser } from '../account/transaction';
import { isMailboxBlocked } from '../clients/blocked-mailboxes';
import { changeSalon, type SalonChange } from '../salon-change';
import { toJoinedSalon } from './salon-record';

export async function joinSalon(
  outer: Context,
  caller: Caller,
  input: JoinInput,
) {
  requireRole(caller, 'client');
  const salonId = input.salonId ?? (await salonWithCode(outer.db, input));
  return inOneTransaction(outer, async (context) => {
    const user = await lockUser(context.db, caller.id);
    return changeSalon(context, salonId, async (change) => {
      const profile = await profileOf(change, user);
      const { notes, ...clientProfile } = toClientProfile(profile);
      const salon = toJoinedSalon(change.salon, {
        salonId,
        role: 'client',
        clientProfileId: profile.id,
      });
      return { salon, clientProfile };
    });
  });
}

async function salonWithCode(db: Db, { inviteCode = '' }: JoinInput) {
  const [salon] = await db
    .select({ id: salons.id })
    .from(salons)
    .where(eq(salons.inviteCode, inviteCode));
  if (salon) return salon.id;
  throw new Refusal('not_found', {
    fields: { inviteCode: 'invite_code_unknown' },
  });
}

/** Never adopts an offline record with the same details: relatives share them. */
async function profileOf(change: SalonChange, user: UserRow) {
  const { tx, salon, now } = change;
  const profiles = await profilesOfUser(tx, user.id);
  const existing = profiles.find(({ salonId }) => salonId === salon.id);
  if (existing) return existing;
  if (salon.closedAt) throw new Refusal('salon_closed');
  if (profiles.length >= LIMITS.salonsPerUser) {
    throw new Refusal('limit_reached');
  }
  return found(
    await tx
      .insert(clientProfiles)
      .values({
        ...nameColumns(user.displayName),
        salonId: salon.id,
        userId: user.id,
        phone: user.phone,
        email: user.email,
        blocked: await isMailboxBlocked(change, user.email),
        createdAt: toIso(now),
      })
      .returning(),
  );
}
