import type { Plan } from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { inputKinds } from '@/components/input-kinds';
import { PlanCard } from '@/components/plan-card';
import { Sheet } from '@/components/sheet';
import { TestPaymentsNotice } from '@/components/test-payments-notice';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { WriteNotice } from '@/components/write-notice';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { TEST_CARDS } from '@/services/payments';
import { useCardPayment } from './use-card-payment';

interface Props {
  plan: Plan;
  onPaid: (membershipId: string) => void;
  onClose: () => void;
}

/** Stands where a real processor's own sheet would. The card number lives only as long as it is open. */
export function PaymentSheet({ plan: chosen, onPaid, onClose }: Props) {
  const { t } = useTranslation('customer');
  const [cardNumber, setCardNumber] = useState('');
  const format = useFormat(useSalon());
  const { plan, pay, write } = useCardPayment(chosen, onPaid);
  const cardError = write.error?.fields?.cardNumber;
  const submit = () => void pay(cardNumber);
  return (
    <Sheet
      title={t('buy.payment')}
      onClose={onClose}
      dirty={cardNumber !== ''}
      busy={write.busy}
      footer={
        <>
          {!cardError && <WriteNotice write={write} />}
          <Button
            label={t('buy.pay', { price: format.price(plan.priceMinor) })}
            icon="lock"
            needsConnection
            busy={write.busy}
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
        error={cardError}
        value={cardNumber}
        onChangeText={setCardNumber}
        onSubmitEditing={submit}
      />
      <Text variant="caption">{t('buy.cardHint', TEST_CARDS)}</Text>
    </Sheet>
  );
}
