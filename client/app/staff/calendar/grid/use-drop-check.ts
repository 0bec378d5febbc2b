import {
  LIMITS,
  checkSlot,
  coversMoveTo,
  instantAt,
  mergeRanges,
  minuteAt,
  needInPlace,
  needOfBooking,
  overtimeNeeded,
  scheduleOf,
  staffStarts,
  staffWindow,
  type Calendar,
  type Membership,
  type Range,
  type Salon,
  type SlotNeed,
} from '@barbershop/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useMemo } from 'react';
import { useSalon } from '@/hooks/use-account';
import { useNow } from '@/hooks/use-now';
import { useOnline } from '@/hooks/use-online';
import { calendarApi } from '@/store/api/calendar';
import { useCalendarT, type CalendarT } from '../booking-label';
import type { Column } from '../data/columns';
import type { BookingGrip, Grip } from './drag';

export interface Verdict {
  /** `late` is a longer booking that would push the next one. */
  kind: 'fits' | 'overtime' | 'late' | 'refused';
  /** In a few words, unless it fits. */
  reason?: string;
}

export interface DropCheck {
  /** For each column, the minutes in which the booking fits. */
  fits: Range[][];
  verdictAt(column: Column, minutes: Range): Verdict;
}

const refused = (reason: string): Verdict => ({ kind: 'refused', reason });

interface Circumstances {
  columns: Column[];
  calendar: Calendar;
  salon: Salon;
  membership: Membership | null | undefined;
  now: number;
  online: boolean;
  t: CalendarT;
}

function dropCheckOf(
  grip: BookingGrip,
  { columns, calendar, salon, membership, now, online, t }: Circumstances,
): DropCheck {
  const booking = grip.booking.record;
  const isResized = grip.kind === 'edge';
  const zone = salon.timeZone;
  const schedule = scheduleOf(salon, calendar);
  const needToMove = needOfBooking(booking, staffWindow(now));
  const isCovered = (start: number) =>
    !membership || coversMoveTo(membership, start);
  const dayOf = ({ barber, date }: Column) =>
    schedule.on(date).find((day) => day.barber.id === barber.id);

  function fitsIn(column: Column) {
    const day = dayOf(column);
    if (!day || !online || isResized) return [];
    return mergeRanges(
      staffStarts(day, needToMove)
        .filter(isCovered)
        .map((start) => minuteAt(start, zone))
        .map((start) => ({ start, end: start + needToMove.durationMin })),
    );
  }

  const canRunLate = (need: SlotNeed) =>
    isResized &&
    booking.status === 'confirmed' &&
    need.durationMin - booking.durationMin <= LIMITS.longestDelayMin;

  function judge(column: Column, need: SlotNeed, start: number): Verdict {
    const day = dayOf(column);
    switch (checkSlot(day, { ...need, overtime: true }, start)) {
      case 'staff_unavailable':
        return refused(
          t('refusals.notOffered', { barber: column.barber.name }),
        );
      case 'outside_window':
        return refused(t(start < now ? 'refusals.past' : 'refusals.tooFar'));
      case 'off_step':
      case 'outside_hours':
        return refused(t('refusals.offHours'));
      case 'slot_taken':
        return canRunLate(need)
          ? { kind: 'late', reason: t('glance:drag.late') }
          : refused(t('refusals.taken'));
      case null:
        if (!isResized && !isCovered(start))
          return refused(t('refusals.membershipEnds'));
        return overtimeNeeded(day, need, start)
          ? { kind: 'overtime', reason: t('glance:drag.overtime') }
          : { kind: 'fits' };
    }
  }

  return {
    fits: columns.map(fitsIn),
    verdictAt(column, { start, end }) {
      if (!online) return refused(t('common:offline.title'));
      return isResized
        ? judge(
            column,
            needInPlace(booking, end - start),
            Date.parse(booking.startAt),
          )
        : judge(column, needToMove, instantAt(column.date, start, zone));
    },
  };
}

/** Asks the slot check that the server will ask, before the drop. */
export function useDropCheck(
  grip: Grip | undefined,
  columns: Column[],
  calendar: Calendar,
) {
  const t = useCalendarT();
  const salon = useSalon();
  const now = useNow();
  const online = useOnline();
  const held = grip && 'booking' in grip ? grip : undefined;
  const { id, membershipId } = held?.booking.record ?? {};
  const membership = calendarApi.useGetBookingQuery(
    id && membershipId ? { appointmentId: id } : skipToken,
  ).currentData?.membership;

  const checkOf = useCallback(
    (grip: BookingGrip) =>
      dropCheckOf(grip, {
        columns,
        calendar,
        salon,
        membership,
        now,
        online,
        t,
      }),
    [columns, calendar, salon, membership, now, online, t],
  );
  // A quick drag can end before it has been drawn, so the drop asks with `checkOf`.
  return {
    checkOf,
    check: useMemo(() => held && checkOf(held), [held, checkOf]),
  };
}
