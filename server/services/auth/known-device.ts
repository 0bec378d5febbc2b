/** A device that has signed in to an account has limits of its own there, which no stranger can use up. */
import type { Context } from '../../context';
import type { UserRow } from '../../models/queries/users';
import { isKeyedHash, keyedHash } from '../keyed-hash';

/** Devices that signed in with one password share their limits, so more tokens buy no more guesses. */
export function deviceTokenFor(context: Context, user: UserRow): string {
  const group = keyedHash(context, 'devices', user.id, user.passwordHash ?? '');
  return `${group}.${keyedHash(context, 'device', user.id, group)}`;
}

/** What the device's attempts are counted under; undefined for a stranger's. */
export function deviceGroupOf(
  context: Context,
  user: UserRow | undefined,
  tokens: string[] = [],
) {
  for (const token of tokens) {
    const [group = '', signature = ''] = token.split('.');
    if (isKeyedHash(context, signature, 'device', user?.id ?? '', group))
      return group;
  }
}
