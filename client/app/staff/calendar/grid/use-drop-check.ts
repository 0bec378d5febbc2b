import {
  MINUTE,
  checkSlot,
  freeStarts,
  instantAt,
  mergeRanges,
  minuteAt,
  coversMoveTo,
  overlaps,
  staffWindow,
  needOfBooking,
  type CalendarAppointment,
  type Range,
  type Schedule,
} from '@barbershop/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/hooks/use-now';
import { useOnline } from '@/hooks/use-online';
import { calendarApi } from '@/store/api/calendar';
import type { Column } from '../data/columns';

export interface DropCheck {
  /** For each column, the minutes in which the booking fits. */
  fits: Range[][];
  /** Why the booking cannot be dropped there, in a few words; null when it can. */
  refusalAt(column: Column, minute: number): string | null;
}

/** Asks the slot check that the server will ask, before the drop. */
export function useDropCheck(
  booking: CalendarAppointment | undefined,
  columns: Column[],
  schedule: Schedule,
): DropCheck | undefined {
  const { t } = useTranslation(['calendar', 'common']);
  const now = useNow();
  const online = useOnline();
  const membership = calendarApi.useGetBookingQuery(
    booking?.membershipId ? { appointmentId: booking.id } : skipToken,
  ).currentData?.membership;

  return useMemo(() => {
    if (!booking) return undefined;
    const zone = schedule.timeZone;
    const need = needOfBooking(booking, staffWindow(now));
    const isCovered = (start: number) =>
      !membership || coversMoveTo(membership, start);
    const dayOf = ({ barber, date }: Column) =>
      schedule.on(date).find((day) => day.barber.id === barber.id);

    const fits = columns.map((column) => {
      const day = dayOf(column);
      const starts =
        day && online ? freeStarts(day, need).filter(isCovered) : [];
      return mergeRanges(
        starts
          .map((start) => minuteAt(start, zone))
          .map((start) => ({ start, end: start + need.durationMin })),
      );
    });

    function refusalAt(column: Column, minute: number) {
      if (!online) return t('common:offline.title');
      const day = dayOf(column);
      const start = instantAt(column.date, minute, zone);
      const range = { start, end: start + need.durationMin * MINUTE };
      switch (checkSlot(day, need, start)) {
        case 'staff_unavailable':
          return t('refusals.notOffered', { barber: column.barber.name });
        case 'outside_window':
          return t(start < now ? 'refusals.past' : 'refusals.tooFar');
        case 'outside_hours':
          return t('refusals.offHours');
        case 'off_step':
        case 'slot_taken':
          return t(
            day?.busyTimes.some(
              (busy) => busy.kind === 'block' && overlaps(busy, range),
            )
              ? 'refusals.blocked'
              : 'refusals.taken',
          );
        case null:
          return isCovered(start) ? null : t('refusals.membershipEnds');
      }
    }

    return { fits, refusalAt };
  }, [booking, columns, schedule, membership, now, online, t]);
}
