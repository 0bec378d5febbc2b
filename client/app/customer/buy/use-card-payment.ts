import { fieldMessage, MINUTE, termsOfPlan, type Plan } from '@barbershop/core';
import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSalon } from '@/hooks/use-account';
import { useWrite, type Steps } from '@/hooks/use-write';
import { useLocale } from '@/i18n';
import type { ApiError } from '@/services/http';
import { confirm } from '@/services/payments';
import { useAppDispatch, useAppSelector } from '@/store';
import { membershipsApi } from '@/store/api/memberships';
import { preferencesChanged } from '@/store/preferences';

const PURCHASE_STAYS_OPEN = 15 * MINUTE;

const PURCHASE_IS_GONE: ApiError['code'][] = [
  'payment_cancelled',
  'not_found',
  'already_done',
];

const badCard = (message: string): ApiError => ({
  code: 'invalid',
  message,
  fields: { cardNumber: message },
});

/** One purchase, however many cards are tried. `onPaid` gets the membership that now awaits the server. */
export function useCardPayment(
  chosen: Plan,
  onPaid: (membershipId: string) => void,
) {
  const { t } = useTranslation('customer');
  const locale = useLocale();
  const { currency } = useSalon();
  const dispatch = useAppDispatch();
  const open = useAppSelector((state) => state.preferences.openPurchase);
  const write = useWrite({ inline: true });
  const [plan, setPlan] = useState(chosen);
  const body = {
    salonId: plan.salonId,
    planId: plan.id,
    terms: termsOfPlan(plan, currency),
  };

  /** The same key gives the same intent, which the processor charges once. */
  function purchaseKey() {
    const order = JSON.stringify(body);
    const key =
      open?.order === order && open.until > Date.now() ? open.key : nanoid();
    dispatch(
      preferencesChanged({
        openPurchase: { order, key, until: Date.now() + PURCHASE_STAYS_OPEN },
      }),
    );
    return key;
  }
  const endPurchase = () =>
    dispatch(preferencesChanged({ openPurchase: undefined }));

  async function charge(
    cardNumber: string,
    { send, untilAnswered, hasLeft }: Steps,
  ) {
    if (!cardNumber.trim()) throw badCard(fieldMessage('required', locale));
    const { buyMembership, getMembership } = membershipsApi.endpoints;
    const { membership, clientSecret } = await send(buyMembership, {
      body,
      idempotencyKey: purchaseKey(),
    });
    const membershipId = membership.id;
    const status = await untilAnswered(async () => {
      if (!hasLeft()) return confirm(clientSecret, cardNumber);
      // Closing the sheet withdraws the card, so from then on the app only asks.
      const { status } = await dispatch(
        getMembership.initiate(
          { membershipId },
          { forceRefetch: true, subscribe: false },
        ),
      ).unwrap();
      return status === 'active' ? 'succeeded' : 'unconfirmed';
    });
    if (status === 'failed') throw badCard(t('buy.declined'));
    if (status === 'unconfirmed') return undefined;
    dispatch(preferencesChanged({ paidMembershipId: membershipId }));
    return membershipId;
  }

  const pay = (cardNumber: string) =>
    write.run((steps) => charge(cardNumber, steps), {
      doneAfterLeaving: (paidId) =>
        paidId ? t('buy.paid', { name: plan.name }) : t('buy.unconfirmed'),
      onDone(paidId) {
        endPurchase();
        if (paidId) onPaid(paidId);
      },
      onRefused({ code, current }) {
        if (code === 'terms_changed') setPlan({ ...plan, ...current });
        if (PURCHASE_IS_GONE.includes(code)) endPurchase();
      },
    });

  return { plan, pay, write };
}
