import type { Membership } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '@/components/chip';
import { Notice } from '@/components/notice';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import type { Payment } from './use-payment';

/** Nothing is shown for a client who has no membership to pay with, and expects none. */
export function PaymentChoice({
  payment,
  busy,
}: {
  payment: Payment;
  busy: boolean | undefined;
}) {
  const { t } = useTranslation(['booking', 'common']);
  const format = useFormat(useSalon());
  const { covering, membershipId, unusable, needsChoice, choose } = payment;
  // While it is being saved, the booking itself may be what took the last visit.
  if (covering.length === 0 && (!unusable || busy)) return null;

  function reasonOf({
    status,
    visitsLeft,
    expiresAt,
    planSnapshot: { name },
  }: Membership) {
    if (payment.isOtherService) return t('payment.lost.service', { name });
    if (status === 'refunded') return t('payment.lost.refunded', { name });
    return visitsLeft > 0 && expiresAt
      ? t('payment.lost.ends', { name, date: format.lastDay(expiresAt) })
      : t('payment.lost.spent', { name });
  }

  return (
    <>
      <Notice
        tone="warning"
        icon="award"
        message={unusable && reasonOf(unusable)}
        detail={t(needsChoice ? 'payment.choose' : 'payment.paysInSalon')}
      />
      <ChipGroup hideLabel label={t('payment.label')}>
        {covering.map(({ id, planSnapshot, visitsLeft }) => (
          <Chip
            key={id}
            icon="award"
            label={t('payment.use', {
              name: planSnapshot.name,
              left: visitsLeft,
            })}
            selected={id === membershipId}
            onPress={() => choose(id)}
          />
        ))}
        <Chip
          label={t('common:payInSalon')}
          selected={membershipId === null && !needsChoice}
          onPress={() => choose(null)}
        />
      </ChipGroup>
    </>
  );
}
