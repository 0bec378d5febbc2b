import type { Context } from '../../context';
import { Refusal } from '../../errors';

export function requireProcessor({ processor }: Context) {
  if (!processor) throw new Refusal('card_payments_off');
  return processor;
}

/** Answers a processor's failure as an outage, which the caller may retry. */
export const asOutage =
  ({ log }: Context) =>
  (err: unknown): never => {
    log.error({ err }, 'The payment processor failed');
    throw new Refusal('unavailable');
  };
