import { dateAt, type Place } from '@barbershop/core';
import { useSalon } from '@/hooks/use-account';
import { useNow } from '@/hooks/use-now';
import { useCalendarWeek, useSchedule } from './use-calendar';

/** The week around a place, and its barber's day as the slot check takes it. */
export function useBarberDay(place: Place | undefined) {
  const now = useNow();
  const date = dateAt(place?.start ?? now, useSalon().timeZone);
  const week = useCalendarWeek(date);
  const schedule = useSchedule(week.currentData);
  return {
    date,
    week,
    calendar: week.currentData,
    schedule,
    day: place && schedule?.barberDayAt(place.staffId, place.start),
  };
}

export const placeOf = (booking: {
  staffId: string;
  startAt: string;
}): Place => ({
  staffId: booking.staffId,
  start: Date.parse(booking.startAt),
});
