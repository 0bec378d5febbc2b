import {
  clockOfMinute,
  type Block,
  type CalendarAppointment,
  type Range,
} from '@barbershop/core';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { serviceNamesOf } from '@/hooks/use-bill-wording';
import { translationMemory } from '@/i18n/remembered';
import { offeredIn, type Column, type Timed } from './data/columns';

export type CalendarT = TFunction<['calendar', 'common', 'glance']>;

const remembering = translationMemory();

export function useCalendarT(): CalendarT {
  const { t } = useTranslation(['calendar', 'common', 'glance']);
  return useMemo(() => remembering(t), [t]);
}

export const clocksOf = ({ start, end }: Range) =>
  `${clockOfMinute(start)}–${clockOfMinute(end)}`;

/** "75 min", "2 h" and "3 h 30". */
export function lengthLabel(
  t: CalendarT,
  length: number,
  hoursFrom = 120,
): string {
  if (length < hoursFrom)
    return t('glance:length.minutes', { minutes: String(length) });
  const [hours, minutes] = [Math.floor(length / 60), length % 60];
  const rest = minutes > 0 ? ` ${String(minutes).padStart(2, '0')}` : '';
  return t('glance:length.hours', { hours: String(hours) }) + rest;
}

export const hasArrived = ({ status, arrivedAt }: CalendarAppointment) =>
  arrivedAt !== null && (status === 'confirmed' || status === 'pending');

/** All that colour and icons say about a booking, for a screen reader. */
export function bookingLabel(
  t: CalendarT,
  booking: CalendarAppointment,
  times: string,
  barber: string,
): string {
  return [
    booking.clientName,
    serviceNamesOf(booking),
    t('withBarber', { when: times, barber }),
    t(`common:status.${booking.status}`),
    hasArrived(booking) && t('glance:arrived'),
    booking.membershipId && t('onMembership'),
    booking.note && t('glance:hasNote'),
    booking.needsAttention && t('needsAttention'),
  ]
    .filter(Boolean)
    .join(', ');
}

export const blockNote = (t: CalendarT, block: Block | undefined) =>
  block?.note ?? t('block.blocked');

export const blockLabel = (t: CalendarT, block: Timed<Block>, barber: string) =>
  t('block.label', {
    note: blockNote(t, block.record),
    when: clocksOf(block),
    barber,
  });

/** Why a barber cannot be booked all day, if so. The longest block gives the reason. */
export function absenceLabel(t: CalendarT, column: Column): string | undefined {
  if (offeredIn(column).length > 0) return undefined;
  if (column.working.length === 0)
    return t(column.salonIsOpen ? 'grid.dayOff' : 'grid.closed');
  const [longest] = [...column.blocks].sort(
    (a, b) => b.end - b.start - (a.end - a.start),
  );
  return blockNote(t, longest?.record);
}
