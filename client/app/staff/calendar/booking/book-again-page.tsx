import {
  coveringMemberships,
  datesBetween,
  daysBetween,
  nearestPlaces,
  shiftDate,
  shiftWallDays,
  staffWindow,
  toIso,
  type CalendarAppointment,
} from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Chip, ChipGroup } from '@/components/chip';
import { NoData } from '@/components/query-state';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { WriteNotice } from '@/components/write-notice';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { calendarApi } from '@/store/api/calendar';
import { clientsApi } from '@/store/api/clients';
import { useBook } from '../data/use-book';
import { useSchedule } from '../data/use-calendar';
import { useServices, useTeam } from '../data/use-team';
import { MembershipChoice, useMembershipChoice } from '../membership-choice';

const WEEKS = [2, 3, 4, 6];
const DAYS_SEARCHED = 3;
const TIMES_OFFERED = 4;

interface Props {
  booking: CalendarAppointment;
  onBooked: () => void;
  onClose: () => void;
}

/** The same client, service and barber some weeks on, at the same time or the nearest free one. */
export function BookAgainPage({ booking, onBooked, onClose }: Props) {
  const { t } = useTranslation('calendar');
  const salon = useSalon();
  const format = useFormat(salon);
  const now = useNow();
  const { nameOf } = useTeam();
  const write = useBook(onBooked);
  const { book, busy } = write;
  const [weeks, setWeeks] = useState(4);
  const [pickedStart, setPickedStart] = useState<number>();
  const { serviceId, staffId } = booking;
  const clientProfileId = booking.clientProfileId ?? '';

  // From an old booking, the weeks count from its weekday's last coming.
  const weeksAgo = Math.max(
    0,
    Math.floor(daysBetween(format.dateOf(booking.startAt), format.today) / 7),
  );
  const wanted = shiftWallDays(
    Date.parse(booking.startAt),
    7 * (weeksAgo + weeks),
    salon.timeZone,
  );
  const [from, to] = [
    shiftDate(format.dateOf(wanted), -DAYS_SEARCHED),
    shiftDate(format.dateOf(wanted), DAYS_SEARCHED),
  ];
  const calendar = calendarApi.useGetCalendarQuery({
    salonId: salon.id,
    query: { from, to },
  });
  const card = clientsApi.useGetClientQuery({
    salonId: salon.id,
    itemId: clientProfileId,
  });
  const schedule = useSchedule(calendar.currentData);
  const durationMin = useServices().find(
    ({ id }) => id === serviceId,
  )?.durationMin;
  const free =
    schedule && durationMin
      ? nearestPlaces(
          schedule,
          { serviceId, durationMin, window: staffWindow(now) },
          { start: wanted },
          datesBetween(from, to),
        )
          .filter((place) => place.staffId === staffId)
          .map((place) => place.start)
          .slice(0, TIMES_OFFERED)
      : [];
  const start = free.find((candidate) => candidate === pickedStart) ?? free[0];
  const payment = useMembershipChoice(
    coveringMemberships(
      card.currentData?.memberships ?? [],
      { serviceId, start: start ?? wanted },
      now,
    ),
  );

  const request =
    start && card.currentData
      ? {
          serviceId,
          staffId,
          clientProfileId,
          startAt: toIso(start),
          membershipId: payment.chosenId,
        }
      : undefined;

  return (
    <Sheet
      title={t('again.title')}
      onClose={onClose}
      footer={
        <>
          <WriteNotice write={write} />
          <Button
            label={
              request
                ? t('new.book', { when: format.moment(request.startAt) })
                : t('again.title')
            }
            needsConnection
            busy={busy}
            disabled={!request}
            onPress={() => request && book(request, booking.clientName)}
          />
        </>
      }
    >
      <Text>
        {booking.clientName} · {booking.serviceName} · {nameOf(staffId)}
      </Text>
      {!write.unknown && (
        <>
          <ChipGroup label={t('again.when')}>
            {WEEKS.map((count) => (
              <Chip
                key={count}
                label={t('again.weeks', { count })}
                selected={count === weeks}
                onPress={() => setWeeks(count)}
              />
            ))}
          </ChipGroup>
          {schedule ? (
            <ChipGroup
              label={t(
                free[0] === wanted ? 'again.sameTime' : 'again.nearest',
                { when: format.moment(wanted) },
              )}
            >
              {[...free]
                .sort((a, b) => a - b)
                .map((option) => (
                  <Chip
                    key={option}
                    label={format.moment(option)}
                    selected={option === start}
                    onPress={() => setPickedStart(option)}
                  />
                ))}
              {free.length === 0 && <Text>{t('again.none')}</Text>}
            </ChipGroup>
          ) : (
            <NoData query={calendar} />
          )}
          <MembershipChoice {...payment} />
        </>
      )}
    </Sheet>
  );
}
