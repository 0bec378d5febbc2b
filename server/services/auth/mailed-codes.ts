import { randomInt } from 'node:crypto';
import { MINUTE, toIso } from '@barbershop/core';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { Refusal, invalidField } from '../../errors';
import { mailedCodes } from '../../models';
import { findUser } from '../../models/queries/users';
import { keyedHash } from './keyed-hash';
import { CODE_MAIL } from './mail-texts';
import {
  countAttempt,
  networkOf,
  uncountAttempt,
  type Visitor,
} from './rate-limits';

const CODE_MINUTES = 10;
const CODE_GUESSES = 5;

interface Guess {
  email: string;
  code: string;
}

const hashOf = (context: Context, { email, code }: Guess) =>
  keyedHash(context, 'code', email, code);

/** Does the same work, and fails in the same way, for every address. */
export async function sendCode(
  context: Context,
  visitor: Visitor,
  email: string,
): Promise<void> {
  const counters = {
    codesByNetwork: networkOf(visitor),
    codesByEmail: email,
    dailyCodesByEmail: email,
  };
  await countAttempt(context, counters);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const { locale } = (await findUser(context.db, email)) ?? visitor;
  const wording = CODE_MAIL[locale]({ code, minutes: CODE_MINUTES });
  try {
    await context.mail.send({ to: email, ...wording });
  } catch {
    // The error is left out of the log: it can quote the address.
    context.log.warn('The mail server did not take a code');
    await uncountAttempt(context, counters);
    throw new Refusal('unavailable');
  }
  // Stored only once it is sent, or failed sends would give unlimited guesses.
  await storeCode(context, { email, code });
}

async function storeCode(context: Context, guess: Guess) {
  const fresh = {
    codeHash: hashOf(context, guess),
    guesses: 0,
    expiresAt: toIso(context.clock.now() + CODE_MINUTES * MINUTE),
  };
  await context.db
    .insert(mailedCodes)
    .values({ email: guess.email, ...fresh })
    .onConflictDoUpdate({ target: mailedCodes.email, set: fresh });
}

/** Call it outside a transaction: a wrong guess must stay counted. */
export async function checkCode(
  context: Context,
  visitor: Visitor,
  guess: Guess,
): Promise<void> {
  const counters = { wrongCodesByNetwork: networkOf(visitor) };
  await countAttempt(context, counters);
  const isRight = eq(mailedCodes.codeHash, hashOf(context, guess));
  const [checked] = await context.db
    .update(mailedCodes)
    .set({ guesses: sql`${mailedCodes.guesses} + (not ${isRight})::int` })
    .where(
      and(
        eq(mailedCodes.email, guess.email),
        lt(mailedCodes.guesses, CODE_GUESSES),
        gt(mailedCodes.expiresAt, toIso(context.clock.now())),
      ),
    )
    .returning({ isRight: sql<boolean>`${isRight}` });
  if (!checked?.isRight) throw invalidField('code', 'code_wrong');
  await uncountAttempt(context, counters);
}

/** Call it in the transaction that the code allows, so that a refusal keeps it. */
export async function spendCode(context: Context, guess: Guess) {
  const spent = await context.db
    .delete(mailedCodes)
    .where(
      and(
        eq(mailedCodes.email, guess.email),
        eq(mailedCodes.codeHash, hashOf(context, guess)),
      ),
    )
    .returning({ email: mailedCodes.email });
  if (spent.length === 0) throw invalidField('code', 'code_wrong');
}
