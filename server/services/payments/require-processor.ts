import type { Context } from '../../context';
import { Refusal } from '../../errors';

export function requireProcessor({ processor }: Context) {
  if (!processor) throw new Refusal('card_payments_off');
  return processor;
}
