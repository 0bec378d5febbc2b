import { staffWindow, toIso, type CalendarAppointment } from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '@/components/chip';
import { NoData } from '@/components/query-state';
import { Text } from '@/components/text';
import { WriteNotice } from '@/components/write-notice';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useBookedTwice } from '../choices/booked-twice';
import { listTermsOf, needOfServices } from '../choices/booking-terms';
import { PaymentChoice } from '../choices/payment-choice';
import {
  ServiceChips,
  servicesWithIds,
  toggled,
} from '../choices/service-chips';
import { useClientCard } from '../choices/use-client-card';
import { usePayment } from '../choices/use-payment';
import { useBook } from '../data/use-book';
import { useTeam } from '../data/use-team';
import { ActionPage } from './action-page';
import { useServicesFor } from './use-quick-edits';
import { useTimesAgain } from './use-times-again';

const WEEKS = [2, 3, 4, 6];

interface Props {
  booking: CalendarAppointment;
  onBooked: () => void;
  onClose: () => void;
}

/** The same client, services and barber some weeks on, at the same time or the nearest free one. */
export function BookAgainPage({ booking, onBooked, onClose }: Props) {
  const { t } = useTranslation('booking');
  const salon = useSalon();
  const format = useFormat(salon);
  const write = useBook(onBooked);
  const { staffId, clientProfileId, clientName } = booking;
  const barber = useTeam().nameOf(staffId);
  const { ownIds, services } = useServicesFor(booking);
  const [chosenIds, setChosenIds] = useState(ownIds);
  const chosen = servicesWithIds(services, chosenIds);
  const need = needOfServices(chosen, staffWindow(useNow()));

  const [weeks, setWeeks] = useState(4);
  const { wanted, free, query } = useTimesAgain(booking, need, weeks);
  // Settled once for each choice, so that someone else's booking never swaps the time unasked.
  const [settled, settle] = useState<number>();
  if (settled === undefined && free?.[0]) settle(free[0]);
  const start = write.busy
    ? settled
    : free?.find((option) => option === settled);

  const card = useClientCard(clientProfileId);
  const twice = useBookedTwice(clientProfileId, start);
  const payment = usePayment({
    memberships: card.currentData?.memberships,
    serviceIds: chosenIds,
    start: start ?? wanted,
    expectedId: booking.membershipId ?? undefined,
  });
  const [serviceId, ...extraServiceIds] = payment.serviceIds;
  const request = start &&
    serviceId &&
    card.currentData && {
      serviceId,
      extraServiceIds,
      staffId,
      clientProfileId: card.currentData.id,
      startAt: toIso(start),
      membershipId: payment.membershipId,
      terms: { ...listTermsOf(chosen), currency: salon.currency },
    };

  return (
    <ActionPage
      title={t('again.title')}
      busy={write.busy}
      onClose={onClose}
      notices={
        <>
          {!write.busy && twice.notice}
          <WriteNotice write={write} />
        </>
      }
      button={{
        label: start
          ? t('again.book', { when: format.moment(start) })
          : t('find.choose'),
        disabled: !request || payment.needsChoice || twice.isChecking,
        onPress: () => request && write.book(request, clientName),
      }}
    >
      <Text>
        {clientName} · {barber}
      </Text>
      <ServiceChips
        services={servicesWithIds(services, ownIds)}
        chosenIds={chosenIds}
        isCovered={payment.isCovered}
        onToggle={(id) => {
          const next = toggled(chosenIds, id);
          if (next.length > 0) setChosenIds(next);
          settle(undefined);
        }}
      />
      <ChipGroup label={t('again.when')}>
        {WEEKS.map((count) => (
          <Chip
            key={count}
            label={t('again.weeks', { count })}
            selected={count === weeks}
            onPress={() => {
              setWeeks(count);
              settle(undefined);
            }}
          />
        ))}
      </ChipGroup>
      {free ? (
        <ChipGroup
          label={t(free[0] === wanted ? 'again.sameTime' : 'again.nearest', {
            when: format.moment(wanted),
          })}
        >
          {[...free]
            .sort((a, b) => a - b)
            .map((option) => (
              <Chip
                key={option}
                label={format.moment(option)}
                selected={option === start}
                onPress={() => settle(option)}
              />
            ))}
          {free.length === 0 && <Text>{t('again.none')}</Text>}
        </ChipGroup>
      ) : (
        <NoData query={query} />
      )}
      {card.error ? (
        <NoData query={card} />
      ) : (
        <PaymentChoice payment={payment} busy={write.busy} />
      )}
    </ActionPage>
  );
}
