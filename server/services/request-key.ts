import { createHash } from 'node:crypto';
import { Refusal } from '../errors';

/** Too short to tell anything about a name or a phone in the request. */
export const fingerprintOf = (request: unknown) =>
  createHash('sha256')
    .update(JSON.stringify(request))
    .digest('hex')
    .slice(0, 8);

/** The record that an earlier request with the same key made, if there was one. */
export function earlierResult<
  Row extends { requestFingerprint: string | null },
>([row]: Row[], request: unknown): Row | undefined {
  if (row && row.requestFingerprint !== fingerprintOf(request)) {
    throw new Refusal('key_reused');
  }
  return row;
}

/** The row of an insert that gives way to a key taken meanwhile in another salon. */
export function insertedOnce<Row>([row]: Row[]): Row {
  if (!row) throw new Refusal('key_reused');
  return row;
}
