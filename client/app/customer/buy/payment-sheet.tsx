import type { Plan } from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { inputKinds } from '@/components/input-kinds';
import { Notice } from '@/components/notice';
import { PlanCard } from '@/components/plan-card';
import { Sheet } from '@/components/sheet';
import { TestPaymentsNotice } from '@/components/test-payments-notice';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { TEST_CARDS } from '@/services/payments';
import { useCardPayment } from './use-card-payment';

interface Props {
  plan: Plan;
  onPaid: (membershipId: string) => void;
  onClose: () => void;
}

/** Stands where a real processor's own sheet would. The card number lives only as long as it is open. */
export function PaymentSheet({ plan, onPaid, onClose }: Props) {
  const { t } = useTranslation('customer');
  const [cardNumber, setCardNumber] = useState('');
  const { pay, busy, problem, price } = useCardPayment(plan, onPaid);
  const submit = () => !busy && void pay(cardNumber);
  return (
    <Sheet
      title={t('buy.payment')}
      onClose={onClose}
      dirty={cardNumber !== ''}
      footer={
        <>
          <Notice message={problem.other} />
          <Button
            label={t('buy.pay', { price })}
            icon="lock"
            needsConnection
            busy={busy}
            onPress={submit}
          />
        </>
      }
    >
      <PlanCard plan={plan} />
      <TestPaymentsNotice />
      <TextField
        {...inputKinds.number}
        icon="credit-card"
        label={t('buy.cardNumber')}
        error={problem.card}
        value={cardNumber}
        onChangeText={setCardNumber}
        onSubmitEditing={submit}
      />
      <Text variant="caption">{t('buy.cardHint', TEST_CARDS)}</Text>
    </Sheet>
  );
}
