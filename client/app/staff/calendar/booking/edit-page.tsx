import {
  fieldMessage,
  parsePrice,
  reviseBooking,
  type ChangeOf,
} from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { priceToEdit } from '@/components/price-field';
import { NoData } from '@/components/query-state';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { useSalon } from '@/hooks/use-account';
import { useLocale } from '@/i18n';
import { colors } from '@/theme/tokens';
import { listTermsOf } from '../choices/booking-terms';
import { PaymentChoice } from '../choices/payment-choice';
import { ServiceChips, servicesWithIds } from '../choices/service-chips';
import { useClientCard } from '../choices/use-client-card';
import { usePayment } from '../choices/use-payment';
import { ActionPage } from './action-page';
import type { PageProps } from './page-props';
import { RunningLatePage } from './running-late-page';
import type { Delay } from './use-delay';
import { useServicesFor } from './use-quick-edits';
import { useRoom } from './use-room';

interface Props extends PageProps<ChangeOf<'edit'>> {
  onDelayed: (booking: { version: number }) => void;
}

/** Changes a booking's services, its membership and the amount to pay. */
export function EditPage({
  booking,
  notices,
  onSubmit,
  onDelayed,
  ...page
}: Props) {
  const { t } = useTranslation('booking');
  const { currency } = useSalon();
  const locale = useLocale();
  const room = useRoom(booking);
  const card = useClientCard(booking.clientProfileId);
  const isLoaded = card.isUninitialized || card.currentData !== undefined;
  const { ownIds, services } = useServicesFor(booking);

  // Only what the user touched is kept and sent, so that the rest follows another device's edit.
  const [touched, setTouched] = useState<Record<string, boolean>>({});
  const [typedAmount, setTypedAmount] = useState<string>();
  const [delay, setDelay] = useState<Delay>();
  const chosenIds = [...new Set([...ownIds, ...Object.keys(touched)])].filter(
    (id) => touched[id] ?? true,
  );
  const payment = usePayment({
    memberships: card.currentData?.memberships,
    serviceIds: chosenIds,
    start: Date.parse(booking.startAt),
    expectedId: booking.membershipId,
    membershipId: booking.membershipId,
  });
  const membershipId = isLoaded ? payment.membershipId : booking.membershipId;
  const chosen = servicesWithIds(services, payment.serviceIds);
  const [main, ...extras] = chosen;
  const newExtras = {
    extraServiceIds: extras.map(({ id }) => id),
    terms: { ...listTermsOf(chosen), currency },
  };
  const revised = reviseBooking(booking, {
    main,
    extras,
    isPrepaid: membershipId !== null,
  });
  const amount =
    typedAmount === undefined ? undefined : parsePrice(typedAmount, currency);
  const amountError =
    amount && 'problem' in amount
      ? fieldMessage(amount.problem, locale)
      : undefined;
  const minutes = page.busy ? undefined : room.delayFor(revised.durationMin);

  const save = () =>
    room.proceed(revised.durationMin, (overtime) =>
      onSubmit({
        action: 'edit',
        ...(payment.serviceIds.join() !== ownIds.join() && {
          serviceId: main?.id,
          ...newExtras,
        }),
        ...(membershipId !== booking.membershipId && { membershipId }),
        ...(amount && 'minor' in amount && { toPayMinor: amount.minor }),
        overtime,
      }),
    );

  return (
    <ActionPage
      {...page}
      title={t('edit.title')}
      dirty={typedAmount !== undefined}
      notices={
        <>
          {notices}
          {minutes && (
            <Notice tone="warning" message={t('late.noRoom')}>
              <Button
                compact
                kind="outlined"
                icon="clock"
                label={t('late.action')}
                onPress={() =>
                  setDelay({
                    minutes,
                    ...(main?.id === booking.serviceId && {
                      extras: newExtras,
                    }),
                  })
                }
              />
            </Notice>
          )}
          {room.question}
          {delay && (
            <RunningLatePage
              booking={booking}
              cause={delay}
              onClose={() => setDelay(undefined)}
              onDelayed={(delayed) => {
                onDelayed(delayed);
                setDelay(undefined);
              }}
            />
          )}
        </>
      }
      button={{
        disabled:
          !isLoaded ||
          !main ||
          payment.needsChoice ||
          Boolean(minutes ?? amountError),
        onPress: save,
      }}
    >
      <ServiceChips
        {...{ services, chosenIds }}
        isCovered={payment.isCovered}
        onToggle={(id) =>
          setTouched({ ...touched, [id]: !chosenIds.includes(id) })
        }
      />
      {isLoaded ? (
        <PaymentChoice payment={payment} busy={page.busy} />
      ) : (
        <NoData query={card} />
      )}
      <TextField
        label={t('edit.toPay')}
        inputMode="decimal"
        autoComplete="off"
        selectTextOnFocus
        value={typedAmount ?? priceToEdit(revised.toPayMinor, currency)}
        error={amountError}
        trailing={<Text color={colors.secondary}>{currency}</Text>}
        onChangeText={setTypedAmount}
      />
    </ActionPage>
  );
}
