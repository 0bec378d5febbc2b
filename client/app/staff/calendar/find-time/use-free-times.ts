import {
  freeStretches,
  staffWindow,
  type FreeStretch,
  type SlotNeed,
} from '@barbershop/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useSalon } from '@/hooks/use-account';
import { useNow } from '@/hooks/use-now';
import { staffBookingApi } from '@/store/api/staff-booking';
import { useCalendarWeek, useSchedule } from '../data/use-calendar';

export interface Search {
  date: string;
  /** Null for anyone. */
  staffId: string | null;
}

/**
 * The gaps of the first day with room. The calendar at hand answers for the day
 * that is asked for, so only a full day costs a request.
 */
export function useFreeTimes(need: SlotNeed, { date, staffId }: Search) {
  const salonId = useSalon().id;
  const window = staffWindow(useNow());
  const week = useCalendarWeek(date);
  const days = useSchedule(week.currentData)
    ?.on(date)
    .filter(({ barber }) => staffId === null || barber.id === staffId);
  const thatDay = days && freeStretches(days, { ...need, window });
  const isFull = thatDay?.length === 0;

  const { serviceId, extraServiceIds = [], durationMin, appointmentId } = need;
  const query = {
    serviceIds: [serviceId, ...extraServiceIds].join(','),
    from: date,
    staffId: staffId ?? undefined,
    durationMin,
    appointmentId,
  };
  const later = staffBookingApi.useFindTimeQuery(
    isFull ? { salonId, query } : skipToken,
    {
      refetchOnMountOrArgChange: true,
    },
  );
  if (!isFull) return { days, date, stretches: thatDay, query: week };

  const stretches = later.currentData?.items.map((item): FreeStretch => ({
    staffId: item.staffId,
    start: Date.parse(item.startAt),
    freeUntil: Date.parse(item.freeUntil),
    starts: item.starts.map((start) => Date.parse(start)),
  }));
  return {
    days,
    date: later.currentData?.date ?? date,
    stretches,
    query: later,
  };
}
