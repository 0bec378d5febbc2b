import {
  coversMoveTo,
  needOfBooking,
  staffWindow,
  toIso,
  type ChangeOf,
  type MembershipStatus,
  type Place,
} from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { placeOf } from '../data/use-barber-day';
import { useTeam } from '../data/use-team';
import { TimeFinder } from '../find-time/time-finder';
import { useFit } from '../find-time/use-fit';
import { ActionPage } from './action-page';
import type { PageProps } from './page-props';
import { useSummary } from './use-summary';

interface Props extends PageProps<
  ChangeOf<'reschedule'> & { staffId: string }
> {
  membershipExpiresAt: string | null;
  membershipStatus?: MembershipStatus;
}

const differenceOf = (
  { start, staffId }: Place,
  from: Place,
): Partial<Place> => ({
  ...(start !== from.start && { start }),
  ...(staffId !== from.staffId && { staffId }),
});

export function ReschedulePage({
  booking,
  membershipExpiresAt,
  membershipStatus = 'active',
  notices,
  onSubmit,
  ...page
}: Props) {
  const { t } = useTranslation(['booking', 'calendar']);
  const format = useFormat(useSalon());
  const { nameOf } = useTeam();
  const summary = useSummary(booking);
  const need = needOfBooking(booking, staffWindow(useNow()));
  const current = placeOf(booking);
  // Only what the user changed is kept, so that the rest follows another device's move.
  const [move, setMove] = useState<Partial<Place>>();
  const place = move && { ...current, ...move };
  const fit = useFit(place);
  const problem = page.busy ? undefined : fit.problemOf(need);
  const membership = {
    status: membershipStatus,
    expiresAt: membershipExpiresAt,
  };
  const payInSalon =
    place !== undefined &&
    membershipExpiresAt !== null &&
    !coversMoveTo(membership, place.start);

  const lapse = membershipStatus === 'refunded' ? 'refunded' : 'pastExpiry';

  const submit = ({ start, staffId }: Place) =>
    fit.proceed(need, (overtime) =>
      onSubmit({
        action: 'reschedule',
        startAt: toIso(start),
        staffId,
        payInSalon,
        overtime,
      }),
    );

  return (
    <ActionPage
      {...page}
      title={t('calendar:actions.reschedule')}
      notices={
        <>
          {notices}
          <Notice tone="warning" message={problem} />
          {payInSalon && (
            <Notice
              tone="warning"
              icon="award"
              message={t(`reschedule.${lapse}`, {
                date: format.lastDay(membershipExpiresAt),
              })}
            />
          )}
          {fit.question}
        </>
      }
      button={{
        label: place
          ? t('reschedule.moveTo', {
              when: format.moment(place.start),
              barber: nameOf(place.staffId),
            })
          : t('find.choose'),
        disabled: !place || problem !== undefined,
        onPress: place && (() => submit(place)),
      }}
    >
      <Text>
        {booking.clientName} · {summary}
      </Text>
      <TimeFinder
        opensOnEvery
        need={need}
        // The barber of a flagged booking is seldom the one to look at.
        from={{
          date: format.dateOf(current.start),
          staffId: booking.needsAttention ? null : current.staffId,
        }}
        place={place}
        onPick={(picked) => setMove(picked && differenceOf(picked, current))}
      />
    </ActionPage>
  );
}
