import {
  freeStretches,
  shiftDate,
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
 * A day's gaps, worked out from the calendar at hand. Only when there are fewer
 * than `wanted` is the server asked for the next day with room.
 */
export function useFreeTimes(
  need: SlotNeed,
  { date, staffId }: Search,
  wanted: number,
) {
  const salonId = useSalon().id;
  const window = staffWindow(useNow());
  const week = useCalendarWeek(date);
  const days = useSchedule(week.currentData)
    ?.on(date)
    .filter(({ barber }) => staffId === null || barber.id === staffId);
  const thatDay = days ? freeStretches(days, { ...need, window }) : [];
  const isFull = thatDay.length === 0;

  const { serviceId, extraServiceIds = [], durationMin, appointmentId } = need;
  const query = {
    serviceIds: [serviceId, ...extraServiceIds].join(','),
    from: shiftDate(date, 1),
    staffId: staffId ?? undefined,
    durationMin,
    appointmentId,
  };
  const later = staffBookingApi.useFindTimeQuery(
    days && thatDay.length < wanted ? { salonId, query } : skipToken,
    {
      refetchOnMountOrArgChange: true,
    },
  );
  const nextDay = (later.currentData?.items ?? []).map((item): FreeStretch => ({
    staffId: item.staffId,
    start: Date.parse(item.startAt),
    freeUntil: Date.parse(item.freeUntil),
    starts: item.starts.map((start) => Date.parse(start)),
  }));

  return {
    days,
    stretches: [...thatDay, ...nextDay],
    /** Set when the day itself has no room. */
    nextDate: isFull ? later.currentData?.date : undefined,
    /** The query that must answer before there is anything to list. */
    missing: isFull
      ? [week, later].find(({ currentData }) => !currentData)
      : undefined,
  };
}
