import { MINUTE, toIso } from '@barbershop/core';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { invalidField } from '../../errors';
import { mailedCodes } from '../../models';
import { keyedHash } from '../keyed-hash';
import type { Asker } from './asker';
import { countAttempt, requireAttemptLeft } from './rate-limits';

export const CODE_MINUTES = 10;
const CODE_GUESSES = 5;

export const wrongCode = () => invalidField('code', 'code_wrong');

const hashOf = (context: Context, { email }: Asker, code: string) =>
  keyedHash(context, 'code', email, code);

const isFor = ({ email, isKnown }: Asker) =>
  and(eq(mailedCodes.email, email), eq(mailedCodes.forKnownDevice, isKnown));

export async function storeCode(context: Context, asker: Asker, code: string) {
  const fresh = {
    codeHash: hashOf(context, asker, code),
    guesses: 0,
    expiresAt: toIso(context.clock.now() + CODE_MINUTES * MINUTE),
  };
  await context.db
    .insert(mailedCodes)
    .values({ email: asker.email, forKnownDevice: asker.isKnown, ...fresh })
    .onConflictDoUpdate({
      target: [mailedCodes.email, mailedCodes.forKnownDevice],
      set: fresh,
    });
}

/** Call it outside a transaction: a wrong guess must stay counted. */
export async function checkCode(context: Context, asker: Asker, code: string) {
  const counters = { wrongCodesByNetwork: asker.networkToBlame };
  await requireAttemptLeft(context, counters);
  const isRight = eq(mailedCodes.codeHash, hashOf(context, asker, code));
  const [checked] = await context.db
    .update(mailedCodes)
    .set({ guesses: sql`${mailedCodes.guesses} + (not ${isRight})::int` })
    .where(
      and(
        isFor(asker),
        lt(mailedCodes.guesses, CODE_GUESSES),
        gt(mailedCodes.expiresAt, toIso(context.clock.now())),
      ),
    )
    .returning({ isRight: sql<boolean>`${isRight}` });
  // Again, since guesses sent together all passed the first look.
  if (checked?.isRight) return requireAttemptLeft(context, counters);
  await countAttempt(context, counters);
  throw wrongCode();
}

/** Call it in the transaction that the code allows, so that a refusal keeps it. */
export async function spendCode(context: Context, asker: Asker, code: string) {
  const spent = await context.db
    .delete(mailedCodes)
    .where(
      and(isFor(asker), eq(mailedCodes.codeHash, hashOf(context, asker, code))),
    )
    .returning({ email: mailedCodes.email });
  if (spent.length === 0) throw wrongCode();
}
