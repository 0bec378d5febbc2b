/** A stored result goes with the people in it. Its key stays, so that a repeat still changes nothing. */
import { HOUR, LIMITS, toIso } from '@barbershop/core';
import {
  and,
  eq,
  inArray,
  isNotNull,
  isNull,
  lt,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Context, Db } from '../../context';
import { requestKeys } from '../../models';

const PRUNED_PER_RUN = 2000;

const isOfAnAccount = isNull(requestKeys.salonId);
const isOf = (salonId: string) => eq(requestKeys.salonId, salonId);
const holds = (text: string) => sql`strpos(${requestKeys.result}, ${text}) > 0`;

const forget = (tx: Db, where: SQL | undefined) =>
  tx
    .update(requestKeys)
    .set({ result: null })
    .where(and(where, isNotNull(requestKeys.result)));

export const forgetUserResults = (tx: Db, userId: string) =>
  forget(tx, and(isOfAnAccount, holds(userId)));

export const forgetClientResults = (
  tx: Db,
  salonId: string,
  clientProfileId: string,
) => forget(tx, and(or(isOf(salonId), isOfAnAccount), holds(clientProfileId)));

export const forgetSalonResults = (tx: Db, salonId: string) =>
  forget(tx, or(isOf(salonId), and(isOfAnAccount, holds(salonId))));

export const forgetResultsQuoting = (tx: Db, salonId: string, text: string) =>
  forget(tx, and(isOf(salonId), holds(JSON.stringify(text))));

export async function pruneRequestKeys({ db, clock }: Context): Promise<void> {
  const limit = clock.now() - LIMITS.requestKeyHours * HOUR;
  const old = db
    .select({ key: requestKeys.key })
    .from(requestKeys)
    .where(lt(requestKeys.createdAt, toIso(limit)))
    .orderBy(requestKeys.createdAt)
    .limit(PRUNED_PER_RUN)
    .for('update', { skipLocked: true });
  await db.delete(requestKeys).where(inArray(requestKeys.key, old));
}
