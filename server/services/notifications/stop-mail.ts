/** The link in mail to a client with no account. It names the address, so it outlives a merge. */
import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../../context';
import { clientProfiles } from '../../models';
import { isKeyedHash, keyedHash } from '../keyed-hash';
import { NoChange, changeSalon } from '../salon-change';

export const STOP_MAIL_PATH = '/mail/stop';

interface Subscription {
  salonId: string;
  email: string;
}

export function stopToken(context: Context, { salonId, email }: Subscription) {
  const address = Buffer.from(email).toString('base64url');
  return `${salonId}.${address}.${keyedHash(context, 'stop', salonId, address)}`;
}

export function readStopToken(context: Context, token: string) {
  const [salonId = '', address = '', signature = ''] = token.split('.');
  if (!isKeyedHash(context, signature, 'stop', salonId, address)) return null;
  return { salonId, email: Buffer.from(address, 'base64url').toString() };
}

/** Relatives share an address, and whoever reads it speaks for all of them. */
const isMailed = ({ salonId, email }: Subscription) =>
  and(
    eq(clientProfiles.salonId, salonId),
    eq(clientProfiles.email, email),
    isNull(clientProfiles.userId),
    clientProfiles.mail,
  );

export const isSubscribed = async ({ db }: Context, wanted: Subscription) =>
  (await db.$count(clientProfiles, isMailed(wanted))) > 0;

export const stopMail = (context: Context, subscription: Subscription) =>
  changeSalon(context, subscription.salonId, async ({ tx }) => {
    const stopped = await tx
      .update(clientProfiles)
      .set({ mail: false })
      .where(isMailed(subscription))
      .returning({ id: clientProfiles.id });
    if (stopped.length === 0) return new NoChange(undefined);
  });
