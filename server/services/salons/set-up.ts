import {
  LIMITS,
  WEEKDAYS,
  minutesOn,
  toIso,
  type HoursRange,
  type JoinedSalon,
  type SalonInput,
} from '@barbershop/core';
import { isCountry } from '@barbershop/core/phone';
import { eq } from 'drizzle-orm';
import { isEqual } from 'es-toolkit/predicate';
import type { Context, Db } from '../../context';
import { Refusal, found, invalidField } from '../../errors';
import { DEFAULT_COUNTRY, salons, staffMembers } from '../../models';
import { storedPhone } from '../../models/queries/clients';
import { requireRole, type Caller, type StaffActor } from '../access';
import { lockUser } from '../account/transaction';
import { changeCurrency } from '../conversions/change-currency';
import { changeZone } from '../conversions/change-zone';
import { changeSalon, type SalonChange, type SalonRow } from '../salon-change';
import { transactOnce } from '../writes/keys';
import { newInviteCode } from './invite-code';
import { searchTextOf, toJoinedSalon } from './salon-record';

function checkCountry({ country }: Partial<SalonInput>) {
  if (country && !isCountry(country)) {
    throw invalidField('country', 'country_format');
  }
}

export function createSalon(
  context: Context,
  caller: Caller,
  input: SalonInput,
): Promise<JoinedSalon> {
  requireRole(caller, 'owner');
  checkCountry(input);
  return transactOnce(context, null, async (tx) => {
    const user = await lockUser(tx, caller.id);
    const owned = await tx.$count(
      staffMembers,
      eq(staffMembers.userId, user.id),
    );
    if (owned >= LIMITS.salonsPerUser) throw new Refusal('limit_reached');
    const salon = await insertSalon(tx, input, context.clock.now());
    const { staffId } = found(
      await tx
        .insert(staffMembers)
        .values({
          salonId: salon.id,
          userId: user.id,
          role: 'owner',
          name: user.displayName,
          email: user.email,
          serviceIds: [],
          workingHours: salon.openingHours,
        })
        .returning({ staffId: staffMembers.id }),
    );
    return toJoinedSalon(salon, { salonId: salon.id, role: 'owner', staffId });
  });
}

/** Draws again when the invite code is taken. */
async function insertSalon(
  tx: Db,
  input: SalonInput,
  now: number,
): Promise<SalonRow> {
  const [salon] = await tx
    .insert(salons)
    .values({
      ...input,
      phone: storedPhone(input.phone, input.country ?? DEFAULT_COUNTRY),
      searchText: searchTextOf(input),
      inviteCode: newInviteCode(),
      createdAt: toIso(now),
    })
    .onConflictDoNothing({ target: salons.inviteCode })
    .returning();
  return salon ?? insertSalon(tx, input, now);
}

export function updateSalon(
  context: Context,
  owner: StaffActor,
  input: Partial<SalonInput>,
): Promise<JoinedSalon> {
  checkCountry(input);
  return changeSalon(context, owner.salonId, async (change) => {
    const { tx, salon: before } = change;
    const conversions = [
      ...(await changeZone(change, input.timeZone ?? before.timeZone)),
      ...(await changeCurrency(change, input.currency ?? before.currency)),
    ];
    const salon = found(
      await tx
        .update(salons)
        .set({
          ...input,
          phone: storedPhone(input.phone, input.country ?? before.country),
          conversions,
          searchText: searchTextOf({ ...before, ...input }),
        })
        .where(eq(salons.id, before.id))
        .returning(),
    );
    if (input.openingHours) {
      await carryOwnerHours(change, owner.staffId, input.openingHours);
    }
    // So that this transaction starts the conversions, which finishes a small salon's.
    change.salon = salon;
    return toJoinedSalon(salon, owner);
  });
}

const minutesByDay = (hours: HoursRange[]) =>
  WEEKDAYS.map((weekday) => minutesOn(hours, weekday));

/** An owner who has not set hours of their own works whenever the salon is open. */
async function carryOwnerHours(
  { tx, salon }: SalonChange,
  staffId: string,
  workingHours: HoursRange[],
) {
  const isOwner = eq(staffMembers.id, staffId);
  const owner = found(await tx.select().from(staffMembers).where(isOwner));
  if (
    isEqual(minutesByDay(owner.workingHours), minutesByDay(salon.openingHours))
  ) {
    await tx.update(staffMembers).set({ workingHours }).where(isOwner);
  }
}
