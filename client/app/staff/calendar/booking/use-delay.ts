import {
  handOverOptions,
  planDelay,
  toIso,
  type CalendarAppointment,
  type DelayInput,
  type Place,
} from '@barbershop/core';
import { useState } from 'react';
import { useNow } from '@/hooks/use-now';
import { placeOf, useBarberDay } from '../data/use-barber-day';

/** What made a booking run into the next one. */
export interface Delay {
  minutes: number;
  /** Saved in the same step. */
  extras?: Pick<DelayInput, 'extraServiceIds' | 'terms'>;
  addedName?: string;
}

export interface Moved extends Place {
  booking: CalendarAppointment;
}

/** Who moves if a booking runs late. It is worked out from the calendar at hand, with no request. */
export function useDelay(late: CalendarAppointment, minutes: number) {
  const now = useNow();
  const { date, week, calendar, schedule, day } = useBarberDay(placeOf(late));
  const [agreed, agree] = useState<string>();
  if (!calendar || !schedule || !day) return { week };

  const movedBy = ({ moves }: ReturnType<typeof planDelay>) =>
    moves.flatMap(({ id, start }): Moved[] => {
      const booking = calendar.appointments.find((other) => other.id === id);
      return booking ? [{ booking, start, staffId: late.staffId }] : [];
    });

  const [next] = movedBy(planDelay(day, late, minutes));
  const [colleague] = next
    ? handOverOptions(schedule.on(date), next.booking, next.start, now)
    : [];
  const offer = next && colleague && { booking: next.booking, ...colleague };
  // A yes is for one client, barber and time. If the offer changes, it is asked for again.
  const offerKey =
    offer && [offer.booking.id, offer.staffId, offer.start].join();
  const handOver = offerKey === agreed ? offer : undefined;

  const plan = planDelay(day, late, minutes, handOver?.booking.id);
  const moved = [...(handOver ? [handOver] : []), ...movedBy(plan)];
  const { id: keptBlockId } =
    day.busyTimes
      .filter(({ kind, start }) => kind === 'block' && start >= plan.backOnTime)
      .sort((a, b) => a.start - b.start)[0] ?? {};

  return {
    week,
    toggleHandOver: () => agree(handOver ? undefined : offerKey),
    preview: {
      late,
      plan,
      moved,
      offer,
      isHandedOver: handOver !== undefined,
      blocks: calendar.blocks,
      keptBlock: calendar.blocks.find(({ id }) => id === keptBlockId),
      request: {
        minutes,
        overtime: plan.overtime !== null,
        moves: moved.map(({ booking, start }) => ({
          id: booking.id,
          startAt: toIso(start),
        })),
        handOver: handOver && {
          id: handOver.booking.id,
          staffId: handOver.staffId,
          startAt: toIso(handOver.start),
        },
      },
    },
  };
}

export type DelayPreview = NonNullable<ReturnType<typeof useDelay>['preview']>;
