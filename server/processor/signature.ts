import { createHmac, timingSafeEqual, type KeyObject } from 'node:crypto';

export const SIGNATURE_HEADER = 'processor-signature';

export function sign(body: string | Buffer, serverKey: KeyObject): string {
  // A key of its own, so that a signature can never pass for a session token's.
  const key = createHmac('sha256', serverKey)
    .update('processor events')
    .digest();
  return createHmac('sha256', key).update(body).digest('hex');
}

export function isSigned(
  body: Buffer,
  signature: unknown,
  serverKey: KeyObject,
): boolean {
  const given = Buffer.from(String(signature));
  const expected = Buffer.from(sign(body, serverKey));
  return given.length === expected.length && timingSafeEqual(given, expected);
}
