import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Context } from '../context';

/** 128 bits in hex, which survives being clicked or copied in any mail program. */
export const keyedHash = ({ signingKey }: Context, ...parts: string[]) =>
  createHmac('sha256', signingKey)
    .update(JSON.stringify(parts))
    .digest('hex')
    .slice(0, 32);

export function isKeyedHash(
  context: Context,
  hash: string,
  ...parts: string[]
) {
  const given = Buffer.from(hash);
  const right = Buffer.from(keyedHash(context, ...parts));
  return given.length === right.length && timingSafeEqual(given, right);
}
