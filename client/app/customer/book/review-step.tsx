import { MINUTE, toIso, type Membership } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { ChoiceCard } from '@/components/choice-card';
import { IconLine } from '@/components/icon-line';
import { Stack } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { useSalon } from '@/hooks/use-account';
import { useCancellingUsesVisit } from '@/hooks/use-cancelling-uses-visit';
import { useFormat } from '@/hooks/use-format';
import { cutoffOf } from '../appointments/cancellation';
import type { StepProps } from './choice-steps';
import { SameDayNotice } from './same-day-notice';

function PaymentChoice({ offer, booking }: StepProps) {
  const { t } = useTranslation(['customer', 'common', 'memberships']);
  const format = useFormat(useSalon());
  const { options, payment, hasLostCover, choose } = booking;
  const endOf = ({ expiresAt }: Membership) =>
    expiresAt ? format.lastDay(expiresAt) : '';
  const wording = (membership: Membership | null) =>
    membership
      ? {
          title: membership.planSnapshot.name,
          subtitle: t('book.usesVisit', {
            left: t('memberships:card.left', {
              left: membership.visitsLeft,
              total: membership.visitsTotal,
            }),
            date: endOf(membership),
          }),
        }
      : {
          title: t('common:payInSalon'),
          value: format.price(offer.service.priceMinor),
        };
  const endingBefore = offer.memberships.filter(
    (membership) => !options.includes(membership),
  );

  return (
    <>
      <Text variant="label">{t('book.payment')}</Text>
      {hasLostCover && (
        <Notice tone="warning" icon="award" message={t('book.lostCover')} />
      )}
      <Stack gap="sm" role="radiogroup" aria-label={t('book.payment')}>
        {options.map((option) => (
          <ChoiceCard
            key={option?.id ?? 'in-salon'}
            {...wording(option)}
            selected={option === payment}
            onPress={() => choose({ membershipId: option?.id ?? null })}
          />
        ))}
      </Stack>
      {options.length === 0 && (
        <Notice tone="warning" message={t('book.needsMembership')} />
      )}
      {!payment &&
        endingBefore.map((membership) => (
          <IconLine
            key={membership.id}
            icon="award"
            text={t('book.endsBefore', {
              plan: membership.planSnapshot.name,
              date: endOf(membership),
            })}
          />
        ))}
    </>
  );
}

export function ReviewStep({
  startAt,
  ...props
}: StepProps & { startAt: string }) {
  const { t } = useTranslation('customer');
  const salon = useSalon();
  const format = useFormat(salon);
  const isLate = useCancellingUsesVisit(
    { startAt, status: 'pending', freeCancellation: false },
    salon.cancelCutoffHours,
  );
  const { service } = props.offer;
  const { barber, payment } = props.booking;
  const endAt = toIso(Date.parse(startAt) + service.durationMin * MINUTE);
  const cutoff = format.moment(cutoffOf(startAt, salon.cancelCutoffHours));

  return (
    <>
      {!props.booking.write.busy && <SameDayNotice startAt={startAt} />}
      <Card>
        <Text variant="name">{service.name}</Text>
        <IconLine
          icon="calendar"
          text={`${format.day(format.dateOf(startAt))}, ${format.span({ startAt, endAt })}`}
        />
        <IconLine
          icon="user"
          text={
            barber
              ? t('appointments.with', { name: barber.name })
              : t('book.anyBarber')
          }
        />
        <IconLine icon="map-pin" text={`${salon.name}, ${salon.city}`} />
      </Card>
      <PaymentChoice {...props} />
      <IconLine icon="clock" text={t('book.confirmation')} />
      {payment && (
        <IconLine
          icon="info"
          text={
            isLate
              ? t('book.alreadyLate')
              : t('book.freeUntil', { when: cutoff })
          }
        />
      )}
    </>
  );
}
