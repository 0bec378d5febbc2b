import { fieldMessage, type Plan } from '@barbershop/core';
import { nanoid } from '@reduxjs/toolkit';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useLocale } from '@/i18n';
import { asApiError } from '@/services/http';
import { confirm, createIntent } from '@/services/payments';
import { useAppDispatch } from '@/store';
import { preferencesChanged } from '@/store/preferences';

interface Problem {
  /** Shown on the card field. */
  card?: string;
  other?: string;
}

/** One purchase, however many cards are tried. `onPaid` gets the membership that now awaits the server. */
export function useCardPayment(
  plan: Plan,
  onPaid: (membershipId: string) => void,
) {
  const { t } = useTranslation('customer');
  const locale = useLocale();
  const format = useFormat(useSalon());
  const dispatch = useAppDispatch();
  const idempotencyKey = useRef(nanoid());
  const [priceMinor, setPriceMinor] = useState(plan.priceMinor);
  const [problem, setProblem] = useState<Problem>({});
  const [busy, setBusy] = useState(false);

  async function charge(cardNumber: string): Promise<Problem> {
    if (!cardNumber.trim()) return { card: fieldMessage('required', locale) };
    const { membership, clientSecret } = await dispatch(
      createIntent({
        salonId: plan.salonId,
        planId: plan.id,
        idempotencyKey: idempotencyKey.current,
      }),
    );
    // Nobody pays an amount that the button did not show.
    const due = membership.planSnapshot.priceMinor;
    if (due !== priceMinor) {
      setPriceMinor(due);
      return { other: t('buy.priceChanged', { price: format.price(due) }) };
    }
    if ((await confirm(clientSecret, cardNumber)) === 'failed')
      return { card: t('buy.declined') };
    dispatch(preferencesChanged({ paidMembershipId: membership.id }));
    onPaid(membership.id);
    return {};
  }

  function explain(failure: unknown): Problem {
    const { code, message, fields } = asApiError(failure);
    if (code === 'payment_cancelled') idempotencyKey.current = nanoid();
    return fields?.cardNumber
      ? { card: fields.cardNumber }
      : { other: message };
  }

  async function pay(cardNumber: string) {
    setBusy(true);
    setProblem({});
    setProblem(await charge(cardNumber).catch(explain));
    setBusy(false);
  }

  return { pay, busy, problem, price: format.price(priceMinor) };
}
