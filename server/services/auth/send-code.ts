import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { MailRefused, type Mail } from '../../adapters/mail';
import type { Context } from '../../context';
import { RateLimited, Refusal, invalidField } from '../../errors';
import type { Asker } from './asker';
import { longCodeFor } from './long-code';
import { codeText } from './mail-texts';
import { CODE_MINUTES, storeCode } from './mailed-codes';
import { countAttempt, uncountAttempt } from './rate-limits';

/** Shorter than the app's own patience. A slower mail goes on after the answer. */
export const MAIL_WAIT_MS = 5000;

/** Notes that a long code is going out. False if one has gone within the hour. */
async function noteLongCode(context: Context, { user }: Asker) {
  if (!user) return false;
  const longCodesByAccount = user.id + user.passwordHash;
  try {
    await countAttempt(context, { longCodesByAccount });
    return true;
  } catch (error) {
    if (error instanceof RateLimited) return false;
    throw error;
  }
}

/** A stranger can use up an address's codes, but its mailbox then always holds a long one that works. */
async function keepWayIn(
  context: Context,
  asker: Asker,
  stopping: AbortSignal,
) {
  const { user, email, locale } = asker;
  if (!user || !(await noteLongCode(context, asker))) return;
  const text = codeText(locale, { long: longCodeFor(context, user) });
  // Not awaited, or the answer's timing would show that the address has an account.
  context.mail
    .send({ to: email, ...text }, stopping)
    .catch(() => context.log.warn('The mail server did not take a code'));
}

const sendBriefly = (context: Context, mail: Mail, stopping: AbortSignal) =>
  Promise.race([
    context.mail.send(mail, stopping),
    sleep(MAIL_WAIT_MS, undefined, { ref: false }),
  ]);

/** Answers in the same way whether or not the address has an account. */
export async function sendCode(
  context: Context,
  asker: Asker,
  stopping: AbortSignal,
): Promise<void> {
  const counters = {
    codesByNetwork: asker.network,
    codesByAsker: asker.id,
    dailyCodesByAsker: asker.id,
  };
  await countAttempt(context, counters).catch(async (error: unknown) => {
    if (error instanceof RateLimited) await keepWayIn(context, asker, stopping);
    throw error;
  });
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const text = codeText(asker.locale, {
    short: { code, minutes: CODE_MINUTES },
    long: asker.user && longCodeFor(context, asker.user),
  });
  try {
    await sendBriefly(context, { to: asker.email, ...text }, stopping);
  } catch (error) {
    if (error instanceof MailRefused)
      throw invalidField('email', 'email_refused');
    await uncountAttempt(context, counters);
    throw new Refusal('unavailable');
  }
  // Stored only once it stays counted, or failed sends would give unlimited guesses.
  await storeCode(context, asker, code);
  await noteLongCode(context, asker);
}
