import {
  LIMITS,
  can,
  views,
  type Page,
  type StaffInput,
  type StaffMember,
} from '@barbershop/core';
import { and, eq } from 'drizzle-orm';
import type { Context, Db } from '../../context';
import { Refusal, found, invalidField } from '../../errors';
import { services, staffMembers } from '../../models';
import { ofSalon } from '../../models/queries/of-salon';
import { type StaffRow } from '../../models/queries/staff';
import { isClient, type Actor, type Caller } from '../access';
import { invitationOutcome, inviteIfNeeded } from '../auth/invitation-mail';
import { changeSalon, type SalonChange } from '../salon-change';
import { requireOwnIds, requireRoom } from '../salons/guards';

export async function listStaff(
  db: Db,
  actor: Actor,
): Promise<Page<StaffMember>> {
  const rows = await db
    .select()
    .from(staffMembers)
    .where(
      and(
        eq(staffMembers.salonId, actor.salonId),
        isClient(actor) ? eq(staffMembers.active, true) : undefined,
      ),
    )
    .orderBy(staffMembers.position);
  if (can(actor.role, 'manageTeam')) return { items: rows };
  return { items: rows.map((row) => views.publicStaffMember.parse(row)) };
}

export async function createStaff(
  context: Context,
  owner: Caller,
  salonId: string,
  input: StaffInput,
): Promise<StaffMember> {
  const member = await changeSalon(context, salonId, async (change) => {
    await requireRoom(change, staffMembers, LIMITS.staffPerSalon);
    await requireOwnIds(change, services, input.serviceIds, 'serviceIds');
    if (input.email) await requireNewAddress(change, input.email);
    const added = found(
      await change.tx
        .insert(staffMembers)
        .values({ ...input, salonId })
        .returning(),
    );
    return inviteIfNeeded(context, change, owner, { after: added });
  });
  return afterSaving(context, member);
}

export async function updateStaff(
  context: Context,
  owner: Caller,
  { salonId, itemId }: { salonId: string; itemId: string },
  input: Partial<StaffInput>,
): Promise<StaffMember> {
  const isMember = ofSalon(staffMembers, salonId, itemId);
  const member = await changeSalon(context, salonId, async (change) => {
    const { tx } = change;
    const before = found(await tx.select().from(staffMembers).where(isMember));
    const after = { ...before, ...input };
    await checkChange(change, before, after);
    const saved = found(
      await tx
        .update(staffMembers)
        .set({ ...input, salonId })
        .where(isMember)
        .returning(),
    );
    return inviteIfNeeded(context, change, owner, { before, after: saved });
  });
  return afterSaving(context, member);
}

async function checkChange(
  change: SalonChange,
  before: StaffRow,
  after: StaffRow,
) {
  if (after.role === 'owner' && !after.active) {
    throw new Refusal('owner_stays_active');
  }
  await requireOwnIds(change, services, after.serviceIds, 'serviceIds');
  if (after.email === before.email) return;
  if (before.userId) throw invalidField('email', 'email_linked');
  if (after.email) await requireNewAddress(change, after.email);
}

async function requireNewAddress({ tx, salon }: SalonChange, email: string) {
  const holders = await tx.$count(
    staffMembers,
    and(eq(staffMembers.salonId, salon.id), eq(staffMembers.email, email)),
  );
  if (holders > 0) throw invalidField('email', 'email_on_team');
}

async function afterSaving(context: Context, member: StaffRow) {
  const mailed =
    member.active && member.email && !member.userId
      ? await invitationOutcome(context, member)
      : undefined;
  return mailed ?? member;
}
