import { createSecretKey, randomBytes } from 'node:crypto';
import type { Db } from '../context';
import { found } from '../errors';
import { secrets } from '../models';

/** Made on the first start and kept in the database, so every process has the same one. */
export async function loadSigningKey(db: Db) {
  const name = 'signing-key';
  const { value } = found(
    await db
      .insert(secrets)
      .values({ name, value: randomBytes(32).toString('hex') })
      .onConflictDoUpdate({ target: secrets.name, set: { name } })
      .returning(),
  );
  return createSecretKey(value, 'hex');
}
