import {
  mondayOf,
  scheduleOf,
  sundayOf,
  type Calendar,
} from '@barbershop/core';
import { useMemo } from 'react';
import { useSalon } from '@/hooks/use-account';
import { FOLLOWED, calendarApi } from '@/store/api/calendar';

/** Fetches the week around `date`, and keeps it current for as long as it is in use. */
export function useCalendarWeek(date: string) {
  return calendarApi.useGetCalendarQuery(
    {
      salonId: useSalon().id,
      query: { from: mondayOf(date), to: sundayOf(date) },
    },
    // Without `isFetching`, a reload that changes nothing draws nothing.
    {
      ...FOLLOWED,
      selectFromResult: ({ data, currentData, error }) => ({
        data,
        currentData,
        error,
      }),
    },
  );
}

/** How many bookings wait in each of the staff's lists. */
export const useWorkload = () =>
  calendarApi.useGetWorkloadQuery(
    { salonId: useSalon().id },
    { ...FOLLOWED, selectFromResult: ({ data }) => ({ data }) },
  ).data;

/** What the slot check needs, so that the app can answer before the server does. */
export function useSchedule(calendar: Calendar | undefined) {
  const salon = useSalon();
  return useMemo(
    () => calendar && scheduleOf(salon, calendar),
    [salon, calendar],
  );
}
