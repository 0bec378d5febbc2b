/** The free time of a column that a booking could still use. */
import {
  LIMITS,
  MINUTES_PER_DAY,
  dateAt,
  isOpen,
  minuteAt,
  subtractRanges,
  type Range,
  type Service,
} from '@barbershop/core';
import { useSalon } from '@/hooks/use-account';
import { useNow } from '@/hooks/use-now';
import type { Column } from './columns';

const STEP = LIMITS.slotStepMin;

export interface Gap extends Range {
  /** Where a booking in it starts: a quarter hour, or the minute at which something else ends. */
  firstStart: number;
}

/** How many of a date's minutes have passed on the salon's clock. */
export function useMinutesPassed() {
  const { timeZone } = useSalon();
  const now = useNow();
  const today = dateAt(now, timeZone);
  return (date: string) => {
    if (date === today) return minuteAt(now, timeZone);
    return date < today ? MINUTES_PER_DAY : 0;
  };
}

const gapsAround =
  (bookingsOf: (column: Column) => Range[]) =>
  (column: Column, passed: number, services: Service[]): Gap[] => {
    const shortestService = Math.min(
      ...services
        .filter(
          ({ id, active }) => active && column.barber.serviceIds.includes(id),
        )
        .map(({ durationMin }) => durationMin),
    );
    const taken = [...bookingsOf(column), ...column.blocks];
    const runningQuarter = Math.floor(passed / STEP) * STEP;
    return subtractRanges(column.working, taken)
      .map(({ start, end }) => {
        const isFlush = taken.some((range) => range.end === start);
        const firstStart = Math.max(
          isFlush ? start : Math.ceil(start / STEP) * STEP,
          runningQuarter,
        );
        return { start: Math.max(firstStart, passed), end, firstStart };
      })
      .filter(({ start, end }) => end - start >= shortestService);
  };

/** A no-show or a finished booking leaves its time free. */
export const freeTimeIn = gapsAround(({ bookings }) =>
  bookings.filter(({ record }) => isOpen(record)),
);

/** The free time that no card is drawn over. */
export const gapsBetweenCards = gapsAround(({ bookings }) => bookings);
