import { LIMITS, type JoinInput } from '@barbershop/core';
import { eq } from 'drizzle-orm';
import type { Context, Db } from '../../context';
import { Refusal } from '../../errors';
import { salons } from '../../models';
import { profilesOfUser } from '../../models/queries/clients';
import type { UserRow } from '../../models/queries/users';
import { requireRole, type Caller } from '../access';
import { inOneTransaction, lockUser } from '../account/transaction';
import { enrol } from '../clients/enrol';
import { changeSalon, type SalonChange } from '../salon-change';
import { toJoinedSalon } from './salon-record';

export async function joinSalon(
  outer: Context,
  caller: Caller,
  input: JoinInput,
) {
  requireRole(caller, 'client');
  const salonId =
    input.salonId ?? (await salonWithCode(outer.db, input.inviteCode)).id;
  return inOneTransaction(outer, async (context) => {
    const user = await lockUser(context.db, caller.id);
    return changeSalon(context, salonId, async (change) => {
      const profile = await profileOf(change, user);
      const salon = toJoinedSalon(change.salon, {
        salonId,
        role: 'client',
        clientProfileId: profile.id,
      });
      return { salon, clientProfile: profile };
    });
  });
}

async function salonWithCode(db: Db, inviteCode = '') {
  const [salon] = await db
    .select()
    .from(salons)
    .where(eq(salons.inviteCode, inviteCode));
  if (salon) return salon;
  throw new Refusal('not_found', {
    fields: { inviteCode: 'invite_code_unknown' },
  });
}

export async function getInvite(db: Db, inviteCode: string) {
  const salon = await salonWithCode(db, inviteCode);
  if (salon.closedAt) throw new Refusal('salon_closed');
  return salon;
}

async function profileOf(change: SalonChange, user: UserRow) {
  const { tx, salon } = change;
  const profiles = await profilesOfUser(tx, user.id);
  const existing = profiles.find(({ salonId }) => salonId === salon.id);
  if (existing) return existing;
  if (salon.closedAt) throw new Refusal('salon_closed');
  if (profiles.length >= LIMITS.salonsPerUser) {
    throw new Refusal('limit_reached');
  }
  return enrol(change, user);
}
