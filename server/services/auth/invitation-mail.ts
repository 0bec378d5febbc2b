import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../../context';
import { found } from '../../errors';
import { deliveries, salons, staffMembers, users } from '../../models';
import { mailboxOf } from '../../models/mailbox';
import { ownerLocale } from '../../models/queries/owner-locale';
import type { StaffRow } from '../../models/queries/staff';
import type { Caller } from '../access';
import { salonTopic, type SalonChange } from '../salon-change';
import { waitFor } from '../wait-for';
import { invitationText } from './mail-texts';
import { countAttempt } from './rate-limits';

/** Published when someone waits to hear how a mail fared. */
export const URGENT_MAIL_TOPIC = 'urgent-mail';
const OUTCOME_WAIT_MS = 3000;

/** Invites a barber who has a new address or is active again, in place of any invitation still queued. */
export async function inviteIfNeeded(
  context: Context,
  { tx }: SalonChange,
  owner: Caller,
  { before, after }: { before?: StaffRow; after: StaffRow },
): Promise<StaffRow> {
  const { id, email, userId, active } = after;
  const wasInvited = before?.active && before.email === email;
  if (!email || userId || !active || wasInvited) return after;
  await countAttempt(
    { ...context, db: tx },
    {
      dailyInvitationsBySender: mailboxOf(owner.email),
      dailyInvitationsByRecipient: mailboxOf(email),
    },
  );
  await tx.delete(deliveries).where(eq(deliveries.recipientId, id));
  await tx.insert(deliveries).values({ channel: 'mail', recipientId: id });
  return found(
    await tx
      .update(staffMembers)
      .set({ invitation: 'queued' })
      .where(eq(staffMembers.id, id))
      .returning(),
  );
}

/** The barber once the mail server has answered; undefined if it is slow or down. */
export function invitationOutcome(context: Context, { id, salonId }: StaffRow) {
  context.signals.publish(URGENT_MAIL_TOPIC);
  const patience = AbortSignal.timeout(OUTCOME_WAIT_MS);
  return waitFor(context, salonTopic(salonId), patience, async () => {
    const [member] = await context.db
      .select()
      .from(staffMembers)
      .where(eq(staffMembers.id, id));
    return member?.invitation === 'queued' ? undefined : member;
  });
}

/** Undefined once the barber has joined, been deactivated or lost their address. */
export async function invitationMail(context: Context, staffId: string) {
  const { id, salonId, email, active, userId } = staffMembers;
  const [invited] = await context.db
    .select({
      salonId,
      email,
      salonName: salons.name,
      locale: ownerLocale(salonId),
      account: { locale: users.locale, role: users.role },
    })
    .from(staffMembers)
    .innerJoin(salons, eq(salons.id, salonId))
    .leftJoin(users, eq(users.email, email))
    .where(and(eq(id, staffId), active, isNull(userId)));
  if (!invited?.email) return undefined;
  const { account, salonName } = invited;
  const text = invitationText((account ?? invited).locale, {
    salonName,
    role: account?.role,
    publicUrl: context.publicUrl,
  });
  return { salonId: invited.salonId, mail: { to: invited.email, ...text } };
}
