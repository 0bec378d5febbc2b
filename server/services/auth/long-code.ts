/**
 * A code too long to guess. It needs no limit, so no stranger can spoil it.
 * It is made from the password, and so ends with the reset that it allows.
 */
import { HOUR, MINUTE } from '@barbershop/core';
import type { Context } from '../../context';
import type { UserRow } from '../../models/queries/users';
import { isKeyedHash, keyedHash } from '../keyed-hash';

const HOURS = 2;
const EXPIRY_LENGTH = 8;

const partsOf = ({ id, passwordHash }: UserRow, expiry: string) => [
  'reset',
  id,
  passwordHash ?? '',
  expiry,
];

export function longCodeFor(context: Context, user: UserRow) {
  const { clock, publicUrl } = context;
  const lastMinute = Math.ceil((clock.now() + HOURS * HOUR) / MINUTE);
  const expiry = lastMinute.toString(16).padStart(EXPIRY_LENGTH, '0');
  const code = expiry + keyedHash(context, ...partsOf(user, expiry));
  const query = new URLSearchParams({ email: user.email, code });
  const url = publicUrl && `${publicUrl}/reset-password?${query}`;
  return { code, hours: HOURS, url };
}

export function isLongCodeOf(context: Context, user: UserRow, code: string) {
  const expiry = code.slice(0, EXPIRY_LENGTH);
  return (
    isKeyedHash(context, code.slice(EXPIRY_LENGTH), ...partsOf(user, expiry)) &&
    parseInt(expiry, 16) * MINUTE > context.clock.now()
  );
}
