import {
  MINUTE,
  checkSlot,
  dateAt,
  distinctTimes,
  nearestPlaces,
  staffWindow,
  subtractRanges,
  walkInWindow,
  weekOf,
  type Place,
  type Service,
} from '@barbershop/core';
import { useSalon } from '@/hooks/use-account';
import { useNow } from '@/hooks/use-now';
import { useCalendarWeek, useSchedule } from '../data/use-calendar';

const ALTERNATIVES = 4;

/** How services fit at a place, by the same check that the server makes. */
export function useFit({ start, staffId }: Place) {
  const { timeZone } = useSalon();
  const now = useNow();
  const date = dateAt(start, timeZone);
  const schedule = useSchedule(useCalendarWeek(date).currentData);
  const day = schedule?.barberDayAt(staffId, start);
  const gap =
    day &&
    subtractRanges(day.working, day.busyTimes).find(
      (free) => free.start <= start && start < free.end,
    );

  return {
    /** Undefined when the start itself is not free. */
    freeMinutes: gap && (gap.end - start) / MINUTE,

    refusalOf: ({ id, durationMin }: Service) =>
      day
        ? checkSlot(
            day,
            { serviceId: id, durationMin, window: walkInWindow(now, timeZone) },
            start,
          )
        : null,

    /** The nearest free times, each with the best barber for it. */
    alternativesFor({ id, durationMin }: Service): Place[] {
      if (!schedule) return [];
      const places = nearestPlaces(
        schedule,
        { serviceId: id, durationMin, window: staffWindow(now) },
        { start, staffId },
        weekOf(date),
      );
      return distinctTimes(places).slice(0, ALTERNATIVES);
    },
  };
}
