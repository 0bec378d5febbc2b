import type { Context } from '../../context';
import { mailboxOf } from '../../models/mailbox';
import { findUser } from '../../models/queries/users';
import { deviceGroupOf } from './known-device';
import { networkOf, networkToBlame, type Visitor } from './rate-limits';

interface Attempt extends Visitor {
  context: Context;
  body: { email: string; deviceTokens?: string[] };
}

/** Who wants into an address's account, as the limits see them. */
export async function findAsker(visitor: Attempt) {
  const { context, body } = visitor;
  const { email, deviceTokens } = body;
  const user = await findUser(context.db, email);
  const devices = deviceGroupOf(context, user, deviceTokens);
  return {
    email,
    user,
    locale: (user ?? visitor).locale,
    isKnown: devices !== undefined,
    id: devices ?? mailboxOf(email),
    network: devices ? undefined : networkOf(visitor),
    networkToBlame: devices ? undefined : networkToBlame(visitor),
  };
}

export type Asker = Awaited<ReturnType<typeof findAsker>>;
