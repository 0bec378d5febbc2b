import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { deliveries, staffMembers } from '../../models';
import { invitationMail } from '../../services/auth/invitation-mail';
import { NoChange, changeSalon } from '../../services/salon-change';
import { settle, type Delivery } from './deliveries';
import type { Parcel } from './parcel';

/** Undefined for an invitation that has been withdrawn. */
export async function invitationParcel(
  context: Context,
  { id, recipientId }: Delivery,
): Promise<Parcel | undefined> {
  const invitation = await invitationMail(context, recipientId);
  if (!invitation)
    return void (await settle(context, [id], { wasSent: false }));
  return {
    ids: [id],
    send: (signal) => context.mail.send({ ...invitation.mail, id }, signal),
    finish: ({ wasSent }) =>
      changeSalon(context, invitation.salonId, async ({ tx }) => {
        const settled = await tx
          .delete(deliveries)
          .where(eq(deliveries.id, id))
          .returning({ id: deliveries.id });
        // An invitation to a corrected address has replaced this one.
        if (settled.length === 0) return new NoChange(undefined);
        await tx
          .update(staffMembers)
          .set({ invitation: wasSent ? 'sent' : 'refused' })
          .where(eq(staffMembers.id, recipientId));
      }),
  };
}
